import { FOLDERS } from "@/packages/constants/folders";
import type { Recorder, TakeEnd, TakeRequest } from "@/packages/types/recorder";
import type { FileStore } from "@/packages/types/storage";

interface FakeTake extends TakeRequest {
  path: string;
  elapsedMs: number;
  /** Set it to act as the system does around a call. */
  isCapturing: boolean;
}

export interface FakeRecorder extends Recorder {
  isMicrophoneAllowed: boolean;
  /** Undefined while the microphone is free. */
  take?: FakeTake;
  /** Lets time pass with no reading, as under a locked screen. A millisecond of audio is one byte. */
  speakUnmetered(ms: number): Promise<void>;
  /** Lets time pass, then gives one reading. */
  speak(ms: number, decibels?: number): Promise<void>;
}

export function createFakeRecorder(files: FileStore): FakeRecorder {
  let takes = 0;

  function end(take: FakeTake, cause: TakeEnd): void {
    take.isCapturing = false;
    take.onEnd(cause);
  }

  const recorder: FakeRecorder = {
    folder: FOLDERS.recordings,
    raw: { extension: "aac", mimeType: "audio/aac", bytesPerSecond: 1000 },
    packaged: { extension: "m4a", mimeType: "audio/mp4" },
    isMicrophoneAllowed: true,
    isAllowed: async () => recorder.isMicrophoneAllowed,

    async prepare(request) {
      if (!recorder.isMicrophoneAllowed) return null;
      const path = `${recorder.folder}/take-${++takes}.aac`;
      await files.append(path, new Uint8Array());
      const take = { ...request, path, elapsedMs: 0, isCapturing: false };
      recorder.take = take;
      return {
        path,
        worksInBackground: true,
        record: async () => void (take.isCapturing = true),
        pause: () => void (take.isCapturing = false),
        stop: async () => void (recorder.take = undefined),
      };
    },

    async repackage(from, to) {
      await files.copyIn(await files.uriOf(from), to);
      return (await files.sizeOf(to)) ?? 0;
    },

    async speakUnmetered(ms) {
      const { take } = recorder;
      if (!take?.isCapturing) return;
      const audio = new Uint8Array(Math.min(ms, take.maxBytes - take.elapsedMs)).fill(1);
      take.elapsedMs += audio.length;
      await files.append(take.path, audio).catch((error: Error) => end(take, error));
      if (audio.length < ms) end(take, "maxBytes");
    },

    async speak(ms, decibels = -20) {
      await recorder.speakUnmetered(ms);
      recorder.take?.onReading({ ...recorder.take, decibels });
    },
  };
  return recorder;
}
