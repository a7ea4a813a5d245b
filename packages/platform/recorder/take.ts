import {
  AudioModule,
  AudioQuality,
  IOSOutputFormat,
  type AudioRecorder,
  type RecordingOptionsAndroid,
  type RecordingOptionsIos,
  type RecordingStatus,
} from "expo-audio";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { Platform } from "react-native";

import { Refusal } from "@/packages/lib/errors";
import type { Recorder, Take, TakeEnd, TakeRequest } from "@/packages/types/recorder";

import { enterPlaybackMode, enterRecordingMode } from "./audio-mode";

const IS_ANDROID = Platform.OS === "android";
const SAMPLE_RATE = 44_100;
const BIT_RATE = 64_000;
const SILENCE_DB = -160;
// Android meters peaks, which in speech lie about this far above the average that iOS meters.
const PEAK_DB = IS_ANDROID ? 10 : 0;
const AWAKE_TAG = "recording";
const BUSY =
  "The microphone is busy. End the call or close the app that is using it, then try again.";

/** expo-audio chooses the folder and the file's name. */
export const TAKES_FOLDER: string = IS_ANDROID ? "Audio" : "ExpoAudio";

export const ADTS: Recorder["raw"] = {
  extension: "aac",
  mimeType: "audio/aac",
  // Each frame of 1,024 samples has a header of 7 bytes.
  bytesPerSecond: BIT_RATE / 8 + (SAMPLE_RATE / 1024) * 7,
};

function createRecorder(maxFileSize: number): AudioRecorder {
  const encoding: RecordingOptionsAndroid | RecordingOptionsIos = IS_ANDROID
    ? { outputFormat: "aac_adts", audioEncoder: "aac", maxFileSize }
    : { outputFormat: IOSOutputFormat.MPEG4AAC, audioQuality: AudioQuality.HIGH };
  // Unlike the hook, the constructor takes the platform's options at the top level.
  // eslint-disable-next-line import/namespace -- The rule takes this native object for a namespace.
  return new AudioModule.AudioRecorder({
    extension: `.${ADTS.extension}`,
    directory: "document",
    sampleRate: SAMPLE_RATE,
    bitRate: BIT_RATE,
    numberOfChannels: 1,
    isMeteringEnabled: true,
    ...encoding,
  });
}

function endOf({ hasError, error, url }: RecordingStatus): TakeEnd {
  if (error || !url) return new Error(error ?? "The system reset its audio.");
  // Android reports a file that reached its largest size as an error with no message.
  return hasError ? "maxBytes" : "stopped";
}

export async function openTake(request: TakeRequest, worksInBackground: boolean): Promise<Take> {
  const recorder = createRecorder(request.maxBytes);

  async function release(): Promise<void> {
    recorder.release();
    await Promise.allSettled([deactivateKeepAwake(AWAKE_TAG), enterPlaybackMode()]);
  }

  /**
   * `isRecording` is the system's word, the status the library's. When iOS halts the recorder they
   * can differ, and then the library's clock runs on and it refuses to resume until it is paused.
   */
  function settledStatus() {
    const status = recorder.getStatus();
    if (status.isRecording && !recorder.isRecording) recorder.pause();
    return status;
  }

  try {
    await enterRecordingMode(worksInBackground);
    await recorder.prepareToRecordAsync();
  } catch (cause) {
    await release();
    throw new Refusal(BUSY, { cause });
  }

  const ending = recorder.addListener("recordingStatusUpdate", (status) => {
    if (status.isFinished) request.onEnd(endOf(status));
  });
  const readings = setInterval(() => {
    const { durationMillis: elapsedMs, metering = SILENCE_DB } = settledStatus();
    const isCapturing = recorder.isRecording;
    request.onReading({ isCapturing, elapsedMs, decibels: metering - PEAK_DB });
  }, request.readEveryMs);

  return {
    path: `${TAKES_FOLDER}/${recorder.uri?.split("/").at(-1)}`,
    worksInBackground,
    async record() {
      try {
        // Again at each resume: on iOS a video player switches the whole app to playback.
        await enterRecordingMode(worksInBackground);
        settledStatus();
        if (!recorder.isRecording) recorder.record();
      } catch (cause) {
        throw new Refusal(BUSY, { cause });
      }
      // iOS fails without a word.
      if (!recorder.isRecording) throw new Refusal(BUSY);
      void Promise.allSettled([activateKeepAwakeAsync(AWAKE_TAG)]);
    },
    pause() {
      if (recorder.isRecording) recorder.pause();
      void Promise.allSettled([deactivateKeepAwake(AWAKE_TAG)]);
    },
    async stop() {
      clearInterval(readings);
      ending.remove();
      await recorder.stop().finally(release);
    },
  };
}
