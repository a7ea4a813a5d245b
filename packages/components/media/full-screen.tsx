import type { ReactNode } from "react";
import { View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";

import { IconButton } from "../ui/icon-button";
import { Overlay } from "../ui/overlay";
import { Page } from "../ui/page";
import { Text } from "../ui/text";

interface Props {
  title: string;
  onClose(): void;
  /** At the far end of the bar. */
  controls?: ReactNode;
  children: ReactNode;
}

export function FullScreen({ title, onClose, controls, children }: Props): ReactNode {
  return (
    <Overlay aria-label={title} onRequestClose={onClose}>
      <Page>
        <View className="flex-row items-center gap-3 border-b border-line px-[18px] py-3">
          <IconButton label="Close" icon="close" onPress={onClose} />
          <Text role="heading" variant="title" numberOfLines={1} className="flex-1">
            {title}
          </Text>
          {controls}
        </View>
        <View className="flex-1 overflow-hidden bg-soft/12">
          {/* On Android a modal lies outside the app's own root. */}
          <GestureHandlerRootView>{children}</GestureHandlerRootView>
        </View>
      </Page>
    </Overlay>
  );
}
