import type { TranscriptSegment } from "./model";

export interface TimeSpan {
  startMs: number;
  endMs: number;
}

export type Sentence = Pick<TranscriptSegment, "startMs" | "endMs" | "text" | "confidence">;

/** Times count from the start of the window. Android says only where a word starts. */
export interface HeardWord {
  text: string;
  startMs: number;
  endMs?: number;
}

/** What an engine made of one window. */
export interface Heard {
  text: string;
  /** From 0 to 1. */
  confidence: number | null;
  /** Empty where the engine gives no times. */
  words: HeardWord[];
}

/** "unavailable" also covers a language that the engine could serve only over the network. */
type SpeechReadiness = "ready" | "unavailable" | "denied";

/** The parts of transcription that differ by platform. Samples are 16 kHz mono. */
export interface Speech {
  /** The length of the sound in milliseconds, or null where a sound track is lacking. */
  measure(uri: string): Promise<number | null>;
  /** Gives fewer samples where the sound ends sooner. */
  decode(uri: string, span: TimeSpan): Promise<Int16Array>;
  /** How likely each frame of 512 samples is to hold a voice, from 0 to 1. */
  detectVoice(samples: Int16Array): Promise<Float32Array>;
  /** May ask the owner for permission. */
  prepare(language: string): Promise<SpeechReadiness>;
  recognize(samples: Int16Array, language: string): Promise<Heard>;
}

/** All that was learnt between the previous step and `untilMs`. */
export interface TranscriptStep {
  sentences: Sentence[];
  /** The loudness of each frame, from 0 to 1. */
  levels: number[];
  /** A later run that starts here neither repeats nor misses a word. */
  untilMs: number;
  durationMs: number;
}

export interface TranscribeOptions {
  fromMs?: number;
  onWindow?(step: TranscriptStep): Promise<void>;
  signal?: AbortSignal;
}

export interface Transcriber {
  transcribe(
    uri: string,
    language: string,
    options?: TranscribeOptions,
  ): Promise<{ segments: Sentence[] }>;
}
