import { cx } from "class-variance-authority";
import { useState, type ReactNode } from "react";
import { View, type NativeSyntheticEvent } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { useStore } from "zustand";

import { formatDuration } from "@/packages/lib/text/format";
import type { Playback } from "@/packages/lib/transcript/playback";
import { waveformBars } from "@/packages/lib/transcript/waveform";

const BAR_PITCH = 5;
const BAR_HEIGHTS = { least: 3, most: 32 };
const STEP_MS = 5000;
// A screen reader's actions, then the keys of a keyboard.
const STEPS: Partial<Record<string, number>> = {
  ...{ increment: 1, decrement: -1 },
  ...{ ArrowRight: 1, ArrowUp: 1, ArrowLeft: -1, ArrowDown: -1 },
};

interface BarsProps {
  waveform: string | null;
  width: number;
  fill: string;
}

function Bars({ waveform, width, fill }: BarsProps): ReactNode {
  return (
    <View className="h-full flex-row items-center justify-between" style={{ width }}>
      {waveformBars(waveform, Math.floor(width / BAR_PITCH)).map((level, place) => (
        <View
          key={place}
          className={cx("w-[3px] rounded-full", fill)}
          style={{ height: Math.max(BAR_HEIGHTS.least, Math.round(level * BAR_HEIGHTS.most)) }}
        />
      ))}
    </View>
  );
}

interface Props {
  playback: Playback;
  waveform: string | null;
  /** Where the finger is, until it lifts. */
  draggedMs: number | null;
  onDrag(ms: number | null): void;
}

export function Scrubber({ playback, waveform, draggedMs, onDrag }: Props): ReactNode {
  const [width, setWidth] = useState(0);
  const durationMs = useStore(playback.state, (state) => state.durationMs);
  const playedMs = useStore(playback.state, (state) => state.positionMs);
  const positionMs = Math.min(draggedMs ?? playedMs, durationMs);

  const momentAt = (x: number) => Math.max(0, Math.min(x / width, 1)) * durationMs;
  const seekTo = ({ x }: { x: number }, isMeant: boolean) => isMeant && playback.seek(momentAt(x));
  const drag = Gesture.Pan()
    .runOnJS(true)
    .minDistance(2)
    .onUpdate(({ x }) => onDrag(momentAt(x)))
    .onEnd(seekTo)
    .onFinalize(() => onDrag(null));
  const gesture = Gesture.Race(drag, Gesture.Tap().runOnJS(true).onEnd(seekTo));
  const step = (name: string) => STEPS[name] && playback.skip(STEPS[name] * STEP_MS);
  // Views take this prop, but React Native's types do not list it yet.
  const keys = {
    onKeyDown: (event: NativeSyntheticEvent<{ key: string }>) => step(event.nativeEvent.key),
  };

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        focusable
        // iOS has no trait for role="slider", so VoiceOver could not move it.
        accessibilityRole="adjustable"
        aria-label="Position"
        aria-valuemin={0}
        aria-valuemax={Math.floor(durationMs / 1000)}
        aria-valuenow={Math.floor(positionMs / 1000)}
        aria-valuetext={`${formatDuration(positionMs)} of ${formatDuration(durationMs)}`}
        accessibilityActions={[{ name: "increment" }, { name: "decrement" }]}
        onAccessibilityAction={({ nativeEvent }) => step(nativeEvent.actionName)}
        {...keys}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        className="h-11"
      >
        <View className="absolute inset-0 overflow-hidden">
          <Bars waveform={waveform} width={width} fill="bg-edge/50" />
        </View>
        <View
          className="absolute inset-y-0 left-0 overflow-hidden"
          style={{ width: durationMs && (width * positionMs) / durationMs }}
        >
          <Bars waveform={waveform} width={width} fill="bg-accent" />
        </View>
      </View>
    </GestureDetector>
  );
}
