import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import type { Choice, Dialog } from "@/packages/hooks/dialog";

import { Row } from "../ui/group";
import { Icon } from "../ui/icon";
import { IconButton } from "../ui/icon-button";
import { Text } from "../ui/text";

interface Props {
  choice: Choice;
  onAnswer: Dialog["answer"];
}

export function ChoiceSheet({ choice: { title, options }, onAnswer }: Props): ReactNode {
  return (
    <View
      className="z-10 mt-auto max-h-[80%] w-full rounded-t-2xl border border-line bg-page wide:mt-0 wide:max-w-md wide:rounded-2xl"
      style={{ paddingBottom: useSafeAreaInsets().bottom }}
    >
      <View className="flex-row items-center py-2 pl-5 pr-2">
        <Text role="heading" variant="title" className="flex-1">
          {title}
        </Text>
        <IconButton label="Close" icon="close" variant="plain" onPress={() => onAnswer(null)} />
      </View>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="px-1 pb-3">
        {options.map(({ label, hint, icon, tone, isChosen }, place) => (
          <Row
            key={place}
            {...{ label, hint, icon, tone }}
            role={isChosen === undefined ? "button" : "radio"}
            aria-checked={isChosen}
            haptic="light"
            onPress={() => onAnswer(place)}
          >
            {isChosen && <Icon name="check" tone="accent" />}
          </Row>
        ))}
      </ScrollView>
    </View>
  );
}
