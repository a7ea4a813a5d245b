import { cx } from "class-variance-authority";
import type { ReactNode } from "react";
import { KeyboardAvoidingView, View, type ViewProps } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useIsWide } from "@/packages/hooks/use-is-wide";
import { useScreens } from "@/packages/hooks/use-screens";

import { IconButton } from "./icon-button";
import { Text } from "./text";

interface PageProps {
  /** The tab bar already keeps a tab clear of the home bar. */
  inTabs?: boolean;
  children: ReactNode;
}

/** A whole screen, clear of the system's bars and of the keyboard. */
export function Page({ inTabs, children }: PageProps): ReactNode {
  const { top, left, right, bottom } = useSafeAreaInsets();
  const isBesideSidebar = useIsWide() && inTabs;
  const paddingBottom = inTabs ? 0 : bottom;
  const clear = { paddingTop: top, paddingLeft: isBesideSidebar ? 0 : left, paddingRight: right };
  return (
    // Android draws edge to edge too, so on both platforms the keyboard covers the window.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-paddingBottom}
      className="flex-1 bg-page"
    >
      <View className="flex-1" style={{ ...clear, paddingBottom }}>
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}

/** Stops at a readable width on wide screens. */
export function Column({ className, ...props }: ViewProps): ReactNode {
  return <View className={cx("w-full max-w-column self-center", className)} {...props} />;
}

interface HeadProps {
  title: string;
  subtitle?: string;
  /** Controls at the far end. */
  children?: ReactNode;
}

export function TabTitle({ title, subtitle, children }: HeadProps): ReactNode {
  return (
    <View className="flex-row items-center gap-2 px-5 pb-2 pt-5">
      <View className="flex-1">
        <Text role="heading" variant="tabTitle">
          {title}
        </Text>
        {subtitle !== undefined && <Text tone="soft">{subtitle}</Text>}
      </View>
      {children}
    </View>
  );
}

/** The top of a screen that lies over the tabs. */
export function TopBar({ title, subtitle, children }: HeadProps): ReactNode {
  const screens = useScreens();
  return (
    <Column className="flex-row items-center gap-1 px-[18px] py-3">
      <IconButton label="Back" icon="arrow-back" onPress={screens.goBack} />
      <View className="flex-1 items-start px-2">
        <Text role="heading" variant="title" numberOfLines={2} className="max-w-full">
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="meta" tone="soft">
            {subtitle}
          </Text>
        )}
      </View>
      {children}
    </Column>
  );
}
