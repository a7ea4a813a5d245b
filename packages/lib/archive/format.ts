import { z } from "zod";

import { MAX_TAG_CHARS } from "@/packages/constants/limits";

export const FORMAT = "wrenkeep";
export const FORMAT_VERSION = 1;
export const DATA_FILE = "notebook.json";

/** The only names under which an archive's files are read. None can leave its folder. */
export const ARCHIVED_FILE = /^(originals-[\d+-]+|thumbnails)\/[\w-]+(\.\w{1,16})?$/;

const LAST_DATE_MS = 8e15;
const instant = z.number().min(-LAST_DATE_MS).max(LAST_DATE_MS);
const amount = z.number().nonnegative();
const text = z.string();
const archivedFile = z.string().regex(ARCHIVED_FILE).nullable();
const tagName = z.string().regex(new RegExp(`^[^\\0]{1,${MAX_TAG_CHARS}}$`, "u"));
const position = z.object({
  x: z.number(),
  y: z.number(),
  isPinned: z.boolean(),
  settledLinks: z.int(),
});

/** What every version of the format opens with. */
export const identitySchema = z.object({ format: z.literal(FORMAT), version: z.int().positive() });

export const headerSchema = identitySchema.extend({
  exportedAt: instant,
  settings: z
    .object({
      speechLanguage: text,
      translationLanguage: text,
      autoTranscribe: z.boolean(),
      autoTagging: z.boolean(),
    })
    .partial(),
  namePositions: z.array(position.extend({ name: text })),
});

const asset = z.object({
  file: archivedFile,
  thumbnail: archivedFile,
  originalName: text.nullable(),
  mimeType: text,
  sizeBytes: amount,
  durationMs: amount.nullable(),
  width: amount.nullable(),
  height: amount.nullable(),
  waveform: z.array(z.number()).nullable(),
});

const version = z.object({
  kind: z.enum(["original", "polish", "translation", "edit"]),
  language: text,
  modelId: text.nullable(),
  sourceItems: text.nullable(),
  createdAt: instant,
  isShown: z.boolean(),
  text,
});

const sentence = z
  .object({ startMs: amount, endMs: amount, confidence: z.number().nullable(), text })
  .refine(({ startMs, endMs }) => startMs < endMs);

const job = z.object({
  kind: z.enum(["transcribe", "ocr", "pdf", "tag", "polish", "translate"]),
  state: z.enum(["queued", "failed"]),
  createdAt: instant,
  language: text.nullable(),
  /** A place in the memory's `versions`. */
  sourceVersion: z.int().nonnegative().nullable(),
  effort: amount,
  progress: amount,
  checkpoint: text.nullable(),
  error: text.nullable(),
});

export const memorySchema = z
  .object({
    id: z.string().regex(/^[\w-]{1,64}$/),
    type: z.enum(["text", "audio", "photo", "video", "file"]),
    title: text.nullable(),
    capturedAt: instant,
    utcOffsetMinutes: z.number().min(-6000).max(6000),
    createdAt: instant,
    updatedAt: instant,
    notice: text.nullable(),
    sentiment: z.enum(["positive", "neutral", "negative"]).nullable(),
    sentimentScore: z.number().min(-1).max(1).nullable(),
    asset: asset.nullable(),
    /** Where the original version's text came from, if it was not typed. */
    recognition: z
      .object({ source: z.enum(["ocr", "speech", "pdf"]), language: text, createdAt: instant })
      .nullable(),
    versions: z.array(version),
    sentences: z.array(sentence),
    checklist: z.array(z.object({ text, done: z.boolean() })),
    tags: z.array(
      z.object({ name: tagName, origin: z.enum(["auto", "user"]), isFromHashtag: z.boolean() }),
    ),
    removedTags: z.array(text),
    entities: z.array(
      z.object({
        name: text,
        tagName: text,
        kind: z.enum(["person", "place", "organization", "topic"]),
      }),
    ),
    jobs: z.array(job),
    position: position.nullable(),
  })
  .refine(({ type, asset, recognition, versions, jobs }) => {
    const originals = versions.filter(({ kind }) => kind === "original").length;
    return (
      (type === "text") === (asset === null) &&
      (recognition || type === "text" ? originals === 1 : originals <= 1) &&
      versions.filter(({ isShown }) => isShown).length === Math.min(versions.length, 1) &&
      jobs.every(({ sourceVersion }) => sourceVersion === null || sourceVersion < versions.length)
    );
  });

export type ArchiveHeader = z.infer<typeof headerSchema>;
export type ArchivedMemory = z.infer<typeof memorySchema>;
