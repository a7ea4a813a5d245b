import type { Asset, Instant, LocalMoment, Memory } from "@/packages/types/model";
import type { System } from "@/packages/types/system";

import type { Transaction } from "../db/database";
import { enqueueJob } from "../jobs/queue";
import { reindexMemory } from "../search/indexing";
import { readSettings } from "../settings";

export type NewMemory = LocalMoment &
  Pick<Memory, "type"> &
  Partial<Pick<Memory, "title" | "notice">>;

export type NewAsset = Pick<Asset, "localPath" | "mimeType" | "sizeBytes"> &
  Partial<Omit<Asset, "id" | "memoryId">>;

export function localMoment(system: System, capturedAt: Instant = system.now()): LocalMoment {
  return { capturedAt, utcOffsetMinutes: system.utcOffsetMinutes(capturedAt) };
}

export async function insertMemory(
  tx: Transaction,
  { type, capturedAt, utcOffsetMinutes, title = null, notice = null }: NewMemory,
): Promise<string> {
  const id = tx.newId();
  const times = { capturedAt, utcOffsetMinutes, createdAt: tx.now, updatedAt: tx.now };
  await tx.insert("memories", { id, type, title, notice, ...times });
  tx.touch("memories", id);
  return id;
}

/** Writes the rows for a file that is already in place, and so claims it. */
export async function insertMediaMemory(
  tx: Transaction,
  memory: NewMemory,
  asset: NewAsset,
): Promise<string> {
  const memoryId = await insertMemory(tx, memory);
  const given = Object.entries(asset).filter(([, value]) => value !== undefined);
  await tx.insert("assets", { ...Object.fromEntries(given), id: tx.newId(), memoryId });
  await reindexMemory(tx, memoryId);
  return memoryId;
}

export async function queueAutoTranscription(
  tx: Transaction,
  system: System,
  memoryId: string,
  durationMs: number | null,
): Promise<void> {
  const { autoTranscribe, speechLanguage: language } = await readSettings(tx, system);
  if (!autoTranscribe) return;
  await enqueueJob(tx, memoryId, { kind: "transcribe", language, effort: durationMs ?? 0 });
}
