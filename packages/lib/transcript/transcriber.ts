import type {
  Sentence,
  Speech,
  TimeSpan,
  TranscribeOptions,
  Transcriber,
} from "@/packages/types/speech";

import { Refusal } from "../errors";
import { FRAME_MS, frameLevels, SAMPLES_PER_MS } from "./frames";
import { continueSentences, isFinished } from "./joining";
import { timeSentences } from "./timing";
import { cutWindows, unsettledFrom } from "./windows";

export const LANGUAGE_UNAVAILABLE = "Language not available offline";
export const SPEECH_DENIED =
  "Allow Wrenkeep to use speech recognition and the microphone in your device’s settings.";
export const UNREADABLE_SOUND = "This file is damaged, or in a format that this device can’t read.";
export const EMPTY_SOUND = "This recording is empty.";

/** How much is decoded at once, however long the recording. A whole number of frames. */
export const RANGE_MS = 2000 * FRAME_MS;

async function transcribe(
  speech: Speech,
  uri: string,
  language: string,
  { fromMs = 0, onWindow, signal }: TranscribeOptions,
): Promise<Sentence[]> {
  const measuredMs = await speech.measure(uri);
  if (measuredMs === null) return [];
  const durationMs = Math.floor(measuredMs);
  if (durationMs <= 0) throw new Refusal(EMPTY_SOUND);
  const readiness = await speech.prepare(language);
  if (readiness === "denied") throw new Refusal(SPEECH_DENIED);
  if (readiness === "unavailable") throw new Refusal(LANGUAGE_UNAVAILABLE);

  const segments: Sentence[] = [];
  function stopIfAsked(): void {
    if (signal?.aborted) throw new Error("Transcription was stopped.");
  }

  /** Gives the moment at which the next range starts. Times inside count from `offsetMs`. */
  async function transcribeRange(offsetMs: number): Promise<number> {
    const lengthMs = Math.min(RANGE_MS, durationMs - offsetMs);
    const samples = await speech.decode(uri, { startMs: offsetMs, endMs: offsetMs + lengthMs });
    const soundOf = ({ startMs, endMs }: TimeSpan) =>
      samples.slice(startMs * SAMPLES_PER_MS, endMs * SAMPLES_PER_MS);
    const levels = frameLevels(samples);
    const windows = cutWindows(await speech.detectVoice(soundOf({ startMs: 0, endMs: lengthMs })));
    const isLast = offsetMs + lengthMs === durationMs;
    const settledMs = isLast ? lengthMs : unsettledFrom(windows, lengthMs);

    let held: Sentence[] = [];
    let reportedMs = 0;
    async function report(untilMs: number): Promise<void> {
      const sentences = held.map((sentence) => ({
        ...sentence,
        startMs: offsetMs + sentence.startMs,
        endMs: offsetMs + sentence.endMs,
      }));
      const passed = Array.from(levels.subarray(reportedMs / FRAME_MS, untilMs / FRAME_MS));
      [held, reportedMs] = [[], untilMs];
      segments.push(...sentences);
      await onWindow?.({ sentences, levels: passed, untilMs: offsetMs + untilMs, durationMs });
    }

    for (const cut of windows.filter(({ startMs }) => startMs < settledMs)) {
      stopIfAsked();
      const window = { ...cut, endMs: Math.min(cut.endMs, lengthMs) };
      const sentences = timeSentences(await speech.recognize(soundOf(window), language), window);
      held = continueSentences(held, sentences);
      const isMidSentence = window.runsOn && sentences.slice(-1).some((last) => !isFinished(last));
      if (!isMidSentence) await report(window.endMs);
    }
    if (reportedMs < settledMs) await report(settledMs);
    return offsetMs + settledMs;
  }

  for (let atMs = fromMs; atMs < durationMs; atMs = await transcribeRange(atMs)) stopIfAsked();
  return segments;
}

/** The one pipeline: decode a range, cut it at pauses, recognise each window, time its sentences. */
export function createTranscriber(speech: Speech): Transcriber {
  return {
    transcribe: async (uri, language, options = {}) => ({
      segments: await transcribe(speech, uri, language, options),
    }),
  };
}
