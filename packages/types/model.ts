/** Milliseconds since 1970 in UTC; negative before then. */
export type Instant = number;

/** A moment with the UTC offset where it happened, so it keeps its day after a flight. */
export interface LocalMoment {
  capturedAt: Instant;
  utcOffsetMinutes: number;
}

export type MemoryType = "text" | "audio" | "photo" | "video" | "file";
export type MemoryStatus = "ready" | "queued" | "processing" | "failed";
export type Sentiment = "positive" | "neutral" | "negative";

export interface Memory extends LocalMoment {
  id: string;
  type: MemoryType;
  title: string | null;
  /** The latest text that the owner typed. */
  body: string | null;
  /** The start of the shown version without markup, so lists read no long text. */
  preview: string;
  createdAt: Instant;
  updatedAt: Instant;
  status: MemoryStatus;
  errorMessage: string | null;
  /** Why a ready memory has no text, such as "No speech found". */
  notice: string | null;
  sentiment: Sentiment | null;
  sentimentScore: number | null;
}

export interface Asset {
  id: string;
  memoryId: string;
  /** Relative to the document directory, which moves when iOS updates the app. */
  localPath: string;
  originalName: string | null;
  mimeType: string;
  sizeBytes: number;
  durationMs: number | null;
  width: number | null;
  height: number | null;
  thumbnailPath: string | null;
  /** A JSON array of loudness levels, for the player's scrubber. */
  waveform: string | null;
}

export interface ChecklistItem {
  id: string;
  memoryId: string;
  text: string;
  done: boolean;
  position: number;
}

export interface TranscriptSegment {
  id: string;
  memoryId: string;
  position: number;
  startMs: number;
  endMs: number;
  text: string;
  confidence: number | null;
}

export type RecognitionSource = "ocr" | "speech" | "pdf";
type VersionKind = "original" | "polish" | "translation" | "edit";

export interface TextVersion {
  id: string;
  memoryId: string;
  kind: VersionKind;
  /** A BCP 47 tag; "und" where nobody has said. */
  language: string;
  text: string;
  modelId: string | null;
  /** For a reworded checklist: each item in the owner's words, a line each. Ticks go by these. */
  sourceItems: string | null;
  createdAt: Instant;
  isShown: boolean;
}

export type TagOrigin = "auto" | "user";
export type EntityKind = "person" | "place" | "organization" | "topic";

export type JobKind = "transcribe" | "ocr" | "pdf" | "tag" | "polish" | "translate";
type JobState = "queued" | "running" | "done" | "failed";

export interface Job {
  id: string;
  memoryId: string;
  kind: JobKind;
  state: JobState;
  attempts: number;
  createdAt: Instant;
  language: string | null;
  sourceVersionId: string | null;
  /** A rough length in milliseconds. The job with the least left goes first. */
  effort: number;
  /** From 0 to 1. */
  progress: number;
  /** Where the handler goes on from; only the handler reads it. */
  checkpoint: string | null;
  error: string | null;
}

export interface Settings {
  speechLanguage: string;
  translationLanguage: string;
  autoTranscribe: boolean;
  autoTagging: boolean;
  lastExportAt: Instant | null;
}

/** A stretch of a string in UTF-16 units, end excluded. */
export interface TextRange {
  start: number;
  end: number;
}
