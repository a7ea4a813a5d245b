import type { ReactNode } from "react";
import { View } from "react-native";

import type { Tone } from "@/packages/constants/theme";
import type { IconName } from "@/packages/types/icon";

import { Icon } from "./icon";
import { Text } from "./text";
import { Touchable, type TouchableProps } from "./touchable";

/** A caption over a panel of rows, as in Settings. */
export function Group({ caption, children }: { caption: string; children: ReactNode }): ReactNode {
  return (
    <View className="gap-2">
      <Text role="heading" variant="caption" tone="soft" className="px-1">
        {caption}
      </Text>
      <View className="rounded-xl bg-panel py-1">{children}</View>
    </View>
  );
}

interface RowProps extends Omit<TouchableProps, "children"> {
  hint?: string;
  icon?: IconName;
  tone?: Tone;
  /** Shown at the far end: a value, a chevron, a tick. */
  children?: ReactNode;
}

export function Row({ hint, icon, tone, children, ...props }: RowProps): ReactNode {
  return (
    <Touchable
      accessibilityHint={hint}
      className="flex-row items-center gap-3 px-4 py-3"
      {...props}
    >
      {icon && <Icon name={icon} size={24} tone={tone ?? "accent"} />}
      <View className="flex-1">
        <Text variant="row" tone={tone === "danger" ? tone : "ink"}>
          {props.label}
        </Text>
        {hint !== undefined && (
          <Text variant="meta" tone="soft">
            {hint}
          </Text>
        )}
      </View>
      {children}
    </Touchable>
  );
}
