import { cx } from "class-variance-authority";
import type { ReactNode } from "react";
import { View } from "react-native";

import type { Tone } from "@/packages/constants/theme";

import { FILLS } from "./tones";

interface Props {
  label: string;
  /** From 0 to 1. */
  progress: number;
  tone?: Tone;
}

export function Meter({ label, progress, tone = "accent" }: Props): ReactNode {
  const percent = Math.floor(progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-2 overflow-hidden rounded-full bg-soft/25"
    >
      <View className={cx("h-full rounded-full", FILLS[tone])} style={{ width: `${percent}%` }} />
    </View>
  );
}
