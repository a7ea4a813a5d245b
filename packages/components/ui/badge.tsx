import { cx } from "class-variance-authority";
import type { ReactNode } from "react";
import { View } from "react-native";

import type { Tone } from "@/packages/constants/theme";
import type { IconName } from "@/packages/types/icon";

import { Icon } from "./icon";
import { Text } from "./text";
import { TINTS } from "./tones";

interface Props {
  label: string;
  tone?: Tone;
  icon?: IconName;
  className?: string;
}

export function Badge({ label, tone = "accent", icon, className }: Props): ReactNode {
  return (
    <View
      className={cx("flex-row items-center gap-1 rounded-full px-2 py-1", TINTS[tone], className)}
    >
      {icon && <Icon name={icon} size={12} tone={tone} />}
      <Text variant="badge" tone={tone} numberOfLines={1} className="shrink">
        {label}
      </Text>
    </View>
  );
}
