import { FOLDERS } from "@/packages/constants/folders";
import type { Recorder, Take, TakeRequest } from "@/packages/types/recorder";
import type { FileStore } from "@/packages/types/storage";

const WRITE_EVERY_MS = 500;

// A constant rate, so that a file's size tells its length.
const ENCODING = {
  mimeType: "audio/webm;codecs=opus",
  audioBitsPerSecond: 48_000,
  audioBitrateMode: "constant",
};

export const WEBM: Recorder["raw"] = {
  extension: "webm",
  mimeType: "audio/webm",
  // Each packet of 60 ms has a header of 7 bytes.
  bytesPerSecond: ENCODING.audioBitsPerSecond / 8 + 7 / 0.06,
};

function openLevelMeter(microphone: MediaStream) {
  const context = new AudioContext();
  const analyser = new AnalyserNode(context, { fftSize: 4096 });
  context.createMediaStreamSource(microphone).connect(analyser);
  const samples = new Float32Array(analyser.fftSize);
  return {
    decibels(): number {
      analyser.getFloatTimeDomainData(samples);
      const energy = samples.reduce((sum, sample) => sum + sample * sample, 0);
      return 10 * Math.log10(energy / samples.length);
    },
    close: () => context.close(),
  };
}

/** Appends the audio to its file as it comes, so memory stays flat and a closed tab loses little. */
export function openTake(files: FileStore, microphone: MediaStream, request: TakeRequest): Take {
  const path = `${FOLDERS.recordings}/${crypto.randomUUID()}.${WEBM.extension}`;
  const levels = openLevelMeter(microphone);
  const recorder = new MediaRecorder(microphone, ENCODING);
  let isOpen = true;
  let earlierMs = 0;
  let resumedAt = 0;
  const isCapturing = () => recorder.state === "recording";
  const elapsedMs = () => earlierMs + (isCapturing() ? performance.now() - resumedAt : 0);
  const end = (cause: Error) => isOpen && request.onEnd(cause);

  // After a failed write the chain stays rejected, so no audio is appended past a hole.
  let written = Promise.resolve();
  recorder.ondataavailable = ({ data }) => {
    written = written.then(async () =>
      files.append(path, new Uint8Array(await data.arrayBuffer())),
    );
    written.catch(end);
  };
  const stopped = new Promise((resolve) => (recorder.onstop = resolve));
  void stopped.then(() => end(new Error("The microphone went away.")));

  const readings = setInterval(() => {
    const decibels = levels.decibels();
    request.onReading({ isCapturing: isCapturing(), elapsedMs: elapsedMs(), decibels });
  }, request.readEveryMs);

  return {
    path,
    worksInBackground: true,
    async record() {
      if (isCapturing()) return;
      resumedAt = performance.now();
      if (recorder.state === "paused") recorder.resume();
      else recorder.start(WRITE_EVERY_MS);
    },
    pause() {
      if (!isCapturing()) return;
      earlierMs = elapsedMs();
      recorder.pause();
      recorder.requestData();
    },
    async stop() {
      isOpen = false;
      clearInterval(readings);
      if (recorder.state !== "inactive") {
        recorder.stop();
        await stopped;
      }
      microphone.getTracks().forEach((track) => track.stop());
      await Promise.all([written, levels.close()]);
    },
  };
}
