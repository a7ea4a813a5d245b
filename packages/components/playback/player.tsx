import { cx } from "class-variance-authority";
import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { useStore } from "zustand";

import { useLive } from "@/packages/hooks/use-live";
import type { Playback } from "@/packages/lib/transcript/playback";
import type { Asset } from "@/packages/types/model";

import { Notice } from "../ui/notice";
import { AudioOutput } from "./audio-output";
import { PlayerControls } from "./player-controls";
import { VideoOutput } from "./video-output";

const UNPLAYABLE =
  "This file can’t be played here. It is kept as it was; share it to try another app.";
// The picture leaves most of the screen to the transcript.
const PICTURE_SHARE = 0.28;
// On a phone held sideways, the controls stand beside the picture.
const LOW_SCREEN = 500;

interface Props {
  asset: Asset;
  isVideo: boolean;
  playback: Playback;
}

export function Player({ asset, isVideo, playback }: Props): ReactNode {
  const { localPath, waveform } = asset;
  const { height } = useWindowDimensions();
  const hasFailed = useStore(playback.state, (state) => state.hasFailed);
  const { value: uri, error } = useLive(({ device }) => device.files.uriOf(localPath), {
    topics: [],
  });
  if (hasFailed || error) return <Notice tone="caution" icon="volume-off" message={UNPLAYABLE} />;

  const isSideBySide = isVideo && height < LOW_SCREEN;
  return (
    <View
      className={cx(
        "overflow-hidden rounded-lg border border-line bg-panel",
        isSideBySide && "flex-row",
      )}
    >
      {isVideo ? (
        <View
          className={cx("bg-black", isSideBySide && "w-1/3")}
          style={{ minHeight: height * PICTURE_SHARE }}
        >
          <View className="absolute inset-0">
            {uri !== undefined && <VideoOutput uri={uri} playback={playback} />}
          </View>
        </View>
      ) : (
        uri !== undefined && <AudioOutput uri={uri} playback={playback} />
      )}
      <View className={cx(isSideBySide && "flex-1")}>
        <PlayerControls playback={playback} waveform={waveform} />
      </View>
    </View>
  );
}
