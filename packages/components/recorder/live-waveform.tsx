import { useEffect, type ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from "react-native-reanimated";

import { useNotebook } from "@/packages/hooks/use-notebook";
import {
  READ_EVERY_MS,
  RECENT_LEVELS,
  type MeterState,
} from "@/packages/lib/capture/recording-meter";

const PITCH = 8;
const SHORTEST = 3;
const TALLEST = 96;
const GLIDE = { duration: READ_EVERY_MS, easing: Easing.linear };

function Bar({ age, levels }: { age: number; levels: SharedValue<MeterState> }): ReactNode {
  const size = useAnimatedStyle(() => {
    const { recent } = levels.get();
    return age < recent.length
      ? { height: SHORTEST + recent[age] * (TALLEST - SHORTEST), opacity: 1 }
      : { height: SHORTEST, opacity: 0.3 };
  });
  return (
    <Animated.View testID="level" style={size}>
      <View className="ml-[5px] w-[3px] flex-1 rounded-full bg-vivid" />
    </Animated.View>
  );
}

/** Levels go from the meter straight to shared values, so nothing here renders while it moves. */
export function LiveWaveform(): ReactNode {
  const { meter } = useNotebook().recording;
  const bars = Math.min(Math.ceil(useWindowDimensions().width / PITCH), RECENT_LEVELS);
  const levels = useSharedValue(meter.getState());
  const glidedTo = useSharedValue(meter.getState().count);

  useEffect(
    () =>
      meter.subscribe((next) => {
        levels.set(next);
        glidedTo.set(withTiming(next.count, GLIDE));
      }),
    [meter, levels, glidedTo],
  );

  // A new level moves every height one bar along. The row steps back by as much, and glides on.
  const glide = useAnimatedStyle(() => ({
    transform: [{ translateX: (levels.get().count - glidedTo.get()) * PITCH }],
  }));

  return (
    <View
      accessible
      role="img"
      aria-label="Live waveform"
      className="h-[120px] w-full rounded-lg border border-line bg-panel px-4"
    >
      <View className="flex-1 justify-center overflow-hidden">
        <Animated.View style={glide}>
          <View className="h-24 flex-row-reverse items-center">
            {Array.from({ length: bars }, (_, age) => (
              <Bar key={age} age={age} levels={levels} />
            ))}
          </View>
        </Animated.View>
      </View>
    </View>
  );
}
