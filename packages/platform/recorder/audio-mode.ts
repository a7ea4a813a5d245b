import { setAudioModeAsync, type AudioMode } from "expo-audio";

// Always given whole: iOS resets each field that is left out.
const PLAYBACK: AudioMode = {
  playsInSilentMode: true,
  shouldRouteThroughEarpiece: false,
  shouldPlayInBackground: false,
  interruptionMode: "doNotMix",
  allowsRecording: false,
  allowsBackgroundRecording: false,
};

export function enterPlaybackMode(): Promise<void> {
  return setAudioModeAsync(PLAYBACK);
}

export function enterRecordingMode(allowsBackgroundRecording: boolean): Promise<void> {
  return setAudioModeAsync({ ...PLAYBACK, allowsRecording: true, allowsBackgroundRecording });
}
