import { useAudioPlayer, type AudioPlayer } from "expo-audio";
import { useLayoutEffect } from "react";

import type { Playback, Transport } from "@/packages/lib/transcript/playback";

function connect(player: AudioPlayer, playback: Playback): () => void {
  player.shouldCorrectPitch = true;
  const transport: Transport = {
    play(rate) {
      player.setPlaybackRate(rate, "high");
      player.play();
    },
    pause: () => player.pause(),
    // With any tolerance, iOS lands wherever is quickest.
    seek: (ms) => void player.seekTo(ms / 1000, 0, 0).catch(playback.failed),
  };
  const watch = player.addListener("playbackStatusUpdate", (status) => {
    if (status.error) return playback.failed();
    if (status.didJustFinish) return playback.ended();
    playback.moved(status.currentTime * 1000, status.isBuffering ? null : player.playing);
    if (status.isLoaded) playback.loaded(transport, status.duration * 1000);
  });
  if (player.isLoaded) playback.loaded(transport, player.duration * 1000);
  return () => {
    watch.remove();
    playback.unloaded();
  };
}

/** Gives a playback its sound for as long as it is mounted. */
export function AudioOutput({ uri, playback }: { uri: string; playback: Playback }): null {
  const player = useAudioPlayer(uri, { updateInterval: 100 });
  useLayoutEffect(() => connect(player, playback), [player, playback]);
  return null;
}
