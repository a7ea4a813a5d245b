import { cx } from "class-variance-authority";
import type { ReactNode } from "react";
import { View } from "react-native";

import type { Tone } from "@/packages/constants/theme";
import type { IconName } from "@/packages/types/icon";

import { Icon } from "./icon";
import { Text } from "./text";
import { TINTS } from "./tones";

interface Props {
  message: string;
  tone?: Tone;
  icon?: IconName;
  /** Shown under the message: buttons or a meter. */
  children?: ReactNode;
}

export function Notice({ message, tone = "soft", icon = "info", children }: Props): ReactNode {
  return (
    <View className={cx("gap-3 rounded-lg p-3", TINTS[tone])}>
      <View className="flex-row gap-2">
        <Icon name={icon} tone={tone} />
        <Text tone={tone} className="flex-1">
          {message}
        </Text>
      </View>
      {children}
    </View>
  );
}
