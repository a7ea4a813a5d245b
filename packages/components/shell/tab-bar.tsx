import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import { cx } from "class-variance-authority";
import type { ReactNode } from "react";
import { View } from "react-native";

import { measures } from "@/packages/constants/theme";
import type { IconName } from "@/packages/types/icon";
import type { TabRoutes } from "@/packages/types/routes";

import { Icon } from "../ui/icon";
import { Text } from "../ui/text";
import { Touchable } from "../ui/touchable";

const ICONS: Record<string, IconName> = {
  Timeline: "view-agenda",
  Search: "search",
  Graph: "hub",
  Settings: "settings",
} satisfies Record<keyof TabRoutes, IconName>;

export function TabBar({
  state,
  navigation,
  insets,
  isSidebar,
}: BottomTabBarProps & { isSidebar: boolean }): ReactNode {
  const tabs = state.routes.map(({ key, name }, place) => {
    const isCurrent = place === state.index;
    const tone = isCurrent ? "accent" : "soft";

    function open(): void {
      const press = navigation.emit({ type: "tabPress", target: key, canPreventDefault: true });
      if (!isCurrent && !press.defaultPrevented) navigation.navigate(name);
    }

    return (
      <Touchable
        key={key}
        role="tab"
        label={name}
        aria-selected={isCurrent}
        haptic="light"
        onPress={open}
        className={cx(
          "items-center",
          isSidebar ? "flex-row gap-3 rounded-lg px-3" : "flex-1 gap-0.5 py-2",
          isSidebar && isCurrent ? "bg-accent/12" : "bg-accent/0",
        )}
      >
        <Icon name={ICONS[name]} size={24} tone={tone} />
        <Text variant={isSidebar ? "strong" : "badge"} tone={tone} maxFontSizeMultiplier={1.4}>
          {name}
        </Text>
      </Touchable>
    );
  });

  if (!isSidebar) {
    return (
      <View
        role="tablist"
        className="flex-row border-t border-line bg-page"
        style={{ paddingBottom: insets.bottom }}
      >
        {tabs}
      </View>
    );
  }

  const { top: paddingTop, bottom: paddingBottom, left: paddingLeft } = insets;
  return (
    <View
      className="border-r border-line bg-panel"
      style={{ width: measures.sidebar + paddingLeft, paddingTop, paddingBottom, paddingLeft }}
    >
      <Text variant="heading" className="px-6 pb-5 pt-7">
        Wrenkeep
      </Text>
      <View role="tablist" className="flex-1 gap-1 px-3">
        {tabs}
      </View>
      <View className="flex-row items-center gap-2 px-6 py-5">
        <Icon name="lock" size={14} tone="soft" />
        <Text variant="meta" tone="soft">
          Only on this device
        </Text>
      </View>
    </View>
  );
}
