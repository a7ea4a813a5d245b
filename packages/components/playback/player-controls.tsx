import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { useStore } from "zustand";

import { formatDuration } from "@/packages/lib/text/format";
import { SKIP_MS, type Playback } from "@/packages/lib/transcript/playback";

import { Icon } from "../ui/icon";
import { IconButton } from "../ui/icon-button";
import { Text } from "../ui/text";
import { Touchable } from "../ui/touchable";
import { Scrubber } from "./scrubber";

function SkipButton({ playback, way }: { playback: Playback; way: "Back" | "Forward" }): ReactNode {
  const seconds = SKIP_MS / 1000;
  const sign = way === "Back" ? -1 : 1;
  return (
    <Touchable
      label={`${way} ${seconds} seconds`}
      haptic="light"
      className="items-center justify-center"
      onPress={() => playback.skip(sign * SKIP_MS)}
    >
      <View style={{ transform: [{ scaleX: -sign }] }}>
        <Icon name="replay" size={38} tone="soft" />
      </View>
      <Text variant="badge" tone="soft" maxFontSizeMultiplier={1} className="absolute pt-[3px]">
        {seconds}
      </Text>
    </Touchable>
  );
}

interface Props {
  playback: Playback;
  waveform: string | null;
}

export function PlayerControls({ playback, waveform }: Props): ReactNode {
  const [draggedMs, setDraggedMs] = useState<number | null>(null);
  const { state } = playback;
  const clock = useStore(state, ({ positionMs }) => formatDuration(draggedMs ?? positionMs));
  const length = useStore(state, ({ durationMs }) => formatDuration(durationMs));
  const isPlaying = useStore(state, (now) => now.isPlaying);
  const speed = useStore(state, ({ rate }) => `${rate}×`);

  return (
    <View className="px-4 pb-3 pt-2">
      <Scrubber {...{ playback, waveform, draggedMs }} onDrag={setDraggedMs} />
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <Text fixedDigits variant="strong" maxFontSizeMultiplier={1.2}>
            {clock}
          </Text>
          <Text fixedDigits variant="meta" tone="soft" maxFontSizeMultiplier={1.2}>
            {length}
          </Text>
        </View>
        <SkipButton playback={playback} way="Back" />
        <IconButton
          label={isPlaying ? "Pause" : "Play"}
          icon={isPlaying ? "pause" : "play-arrow"}
          variant="solid"
          tone="accent"
          size={56}
          haptic="light"
          onPress={isPlaying ? playback.pause : playback.play}
        />
        <SkipButton playback={playback} way="Forward" />
        <View className="flex-1 items-end">
          <Touchable
            label={`Speed ${speed}`}
            haptic="light"
            className="justify-center"
            onPress={playback.nextRate}
          >
            <View className="items-center rounded-full bg-accent/12 px-2 py-1.5">
              <Text variant="chip" tone="accent" numberOfLines={1} maxFontSizeMultiplier={1.2}>
                {speed}
              </Text>
            </View>
          </Touchable>
        </View>
      </View>
    </View>
  );
}
