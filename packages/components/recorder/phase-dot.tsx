import { cx } from "class-variance-authority";
import type { ReactNode } from "react";
import { View } from "react-native";
import Animated, { useReducedMotion, type CSSAnimationProperties } from "react-native-reanimated";

import type { ActivePhase } from "@/packages/lib/capture/recording";

import { FILLS } from "../ui/tones";
import { isBusy } from "./phases";

const PULSE = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0.3 } },
  animationDuration: 800,
  animationDirection: "alternate",
  animationIterationCount: "infinite",
} satisfies CSSAnimationProperties;

export function PhaseDot({ phase }: { phase: ActivePhase }): ReactNode {
  const isStill = useReducedMotion() || phase !== "recording";
  const tone = phase === "recording" ? "good" : isBusy(phase) ? "soft" : "caution";
  const dot = <View className={cx("size-2.5 rounded-full", FILLS[tone])} />;
  return isStill ? dot : <Animated.View style={PULSE}>{dot}</Animated.View>;
}
