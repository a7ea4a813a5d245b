import { useVideoPlayer, VideoView, type VideoPlayer, type VideoPlayerStatus } from "expo-video";
import { useLayoutEffect, useRef, type ReactNode } from "react";

import { attempt } from "@/packages/hooks/toast";
import type { Playback, Transport } from "@/packages/lib/transcript/playback";

import { IconButton } from "../ui/icon-button";

function connect(player: VideoPlayer, playback: Playback): () => void {
  const transport: Transport = {
    play(rate) {
      player.playbackRate = rate;
      player.play();
    },
    pause: () => player.pause(),
    seek: (ms) => void (player.currentTime = ms / 1000),
  };
  function tellStatus({ status }: { status: VideoPlayerStatus }): void {
    if (status === "error") playback.failed();
    if (status === "readyToPlay") playback.loaded(transport, player.duration * 1000);
  }
  const tellPlace = (isPlaying: boolean) =>
    playback.moved(player.currentTime * 1000, player.status === "loading" ? null : isPlaying);

  const watches = [
    player.addListener("statusChange", tellStatus),
    player.addListener("timeUpdate", () => tellPlace(player.playing)),
    player.addListener("playingChange", ({ isPlaying }) => tellPlace(isPlaying)),
    player.addListener("playToEnd", playback.ended),
  ];
  player.preservesPitch = true;
  player.timeUpdateEventInterval = 0.1;
  tellStatus(player);
  return () => {
    watches.forEach((watch) => watch.remove());
    player.timeUpdateEventInterval = 0;
    playback.unloaded();
  };
}

/** Gives a playback its picture and sound, and fills its parent. */
export function VideoOutput({ uri, playback }: { uri: string; playback: Playback }): ReactNode {
  const player = useVideoPlayer(uri);
  const view = useRef<VideoView>(null);
  // A layout effect, so that it lets go before the hook above releases the player.
  useLayoutEffect(() => connect(player, playback), [player, playback]);

  return (
    <>
      <VideoView
        ref={view}
        player={player}
        nativeControls={false}
        playsInline
        contentFit="contain"
        // Android's default surface ignores rounded corners and screen transitions.
        surfaceType="textureView"
        style={{ width: "100%", height: "100%" }}
      />
      <IconButton
        label="Full screen"
        icon="fullscreen"
        className="absolute bottom-1 right-1"
        onPress={() => view.current && attempt(view.current.enterFullscreen())}
      />
    </>
  );
}
