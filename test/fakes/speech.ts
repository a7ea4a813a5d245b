import { Refusal } from "@/packages/lib/errors";
import { detectVoiceByLoudness, SAMPLES_PER_MS } from "@/packages/lib/transcript/frames";
import { UNREADABLE_SOUND } from "@/packages/lib/transcript/transcriber";
import type { Speech, TimeSpan } from "@/packages/types/speech";
import type { FileStore } from "@/packages/types/storage";

/** What a file sounds like. A null length is a video with no sound track. */
export interface Script {
  durationMs: number | null;
  lines: (TimeSpan & { text: string })[];
}

export interface FakeSpeech extends Speech {
  /** Heard in every file that `soundFile` did not make. */
  script: Script;
  languages: string[];
}

const MARK = "sound:";
const FIRST_LEVEL = 8000;

/** The bytes of a file in which the fake hears this script. */
export const soundFile = (script: Script): Uint8Array =>
  new TextEncoder().encode(MARK + JSON.stringify(script));

/** Each line sounds as a steady level of its own, so a window is known by its samples alone. */
export function createFakeSpeech(files: FileStore): FakeSpeech {
  let playing: Script;

  async function open(uri: string): Promise<Script> {
    const bytes = await files.read(uri.replace(await files.uriOf(""), ""), 0, Infinity);
    if (bytes.length === 0) throw new Refusal(UNREADABLE_SOUND);
    const text = new TextDecoder().decode(bytes);
    return text.startsWith(MARK) ? JSON.parse(text.slice(MARK.length)) : speech.script;
  }

  const speech: FakeSpeech = {
    // Short, since a sentence that ends later than a memo's stated length makes the memo longer.
    script: {
      durationMs: 200,
      lines: [{ startMs: 0, endMs: 200, text: "Buy rope. Fix the gate." }],
    },
    languages: ["en"],
    measure: async (uri) => (await open(uri)).durationMs,
    async decode(uri, { startMs, endMs }) {
      playing = await open(uri);
      const sampleAt = (ms: number) => Math.max(ms - startMs, 0) * SAMPLES_PER_MS;
      const samples = new Int16Array(sampleAt(endMs));
      playing.lines.forEach((line, at) =>
        samples.fill(FIRST_LEVEL + at, sampleAt(line.startMs), sampleAt(line.endMs)),
      );
      return samples;
    },
    detectVoice: async (samples) => detectVoiceByLoudness(samples),
    prepare: async (language) =>
      speech.languages.includes(language.split("-")[0]) ? "ready" : "unavailable",
    async recognize(samples) {
      const levels = new Set<number>();
      for (let at = 0; at < samples.length; at += SAMPLES_PER_MS) levels.add(samples[at]);
      const lines = [...levels].flatMap((level) => playing.lines[level - FIRST_LEVEL] ?? []);
      return { text: lines.map(({ text }) => text).join(" "), confidence: 0.9, words: [] };
    },
  };
  return speech;
}
