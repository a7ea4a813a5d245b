import { wrap } from "comlink";

import { FOLDERS } from "@/packages/constants/folders";
import { Refusal } from "@/packages/lib/errors";
import type { Recorder } from "@/packages/types/recorder";
import type { FileStore } from "@/packages/types/storage";

import { openTake, WEBM } from "./take";

const REFUSALS: Partial<Record<string, string>> = {
  NotFoundError: "No microphone was found. Connect one, then try again.",
  NotReadableError: "The microphone is busy. Close the app that is using it, then try again.",
};

// The browser's own clean-up is made for calls, and swallows the start of words.
const UNPROCESSED = { echoCancellation: false, noiseSuppression: false, autoGainControl: false };

function nullIfDenied(error: DOMException): null {
  if (error.name === "NotAllowedError") return null;
  throw new Refusal(REFUSALS[error.name] ?? error.message);
}

function startRepackager(): Recorder["repackage"] {
  const worker = new Worker(new URL("./repackage-worker", window.location.href));
  const failure = new Promise((resolve) => (worker.onerror = resolve));
  const repackage = wrap<Recorder["repackage"]>(worker);
  return (from, to) =>
    Promise.race([repackage(from, to), failure.then((cause) => Promise.reject(cause))]);
}

/** expo-audio's web recorder holds all audio in memory until Stop, so a closed tab would lose it. */
export function createBrowserRecorder(files: FileStore): Recorder {
  let repackage: Recorder["repackage"] | undefined;
  return {
    folder: FOLDERS.recordings,
    raw: WEBM,
    packaged: { extension: "ogg", mimeType: "audio/ogg" },
    isAllowed: async () =>
      (await navigator.permissions.query({ name: "microphone" })).state === "granted",
    async prepare(request) {
      // Started now, so that Stop does not wait for it.
      repackage ??= startRepackager();
      const asked = navigator.mediaDevices.getUserMedia({ audio: UNPROCESSED });
      const microphone = await asked.catch(nullIfDenied);
      return microphone && openTake(files, microphone, request);
    },
    repackage: (from, to) => (repackage ??= startRepackager())(from, to),
  };
}
