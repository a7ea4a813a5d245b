import type { MemoryType } from "@/packages/types/model";
import type { FileStore } from "@/packages/types/storage";

import type { Sql } from "../db/database";
import { Refusal } from "../errors";
import { formatBytes } from "../text/format";

/** Bytes by kind. "text" is the database: every note, transcript and tag, with the search index. */
export type StorageUse = Record<MemoryType | "models", number>;

// So that an export or a restore never leaves too little to save a note.
const SPARE_BYTES = 20_000_000;

export async function readStorageUse(sql: Sql): Promise<StorageUse> {
  const rows = await sql.all<{ kind: keyof StorageUse; bytes: number }>(
    `SELECT type AS kind, total(sizeBytes) AS bytes
     FROM assets JOIN memories ON memories.id = memoryId GROUP BY type
     UNION ALL SELECT 'models', total(receivedBytes) FROM local_models
     UNION ALL SELECT 'text', (page_count - freelist_count) * page_size
     FROM pragma_page_count, pragma_freelist_count, pragma_page_size
     WHERE EXISTS (SELECT 1 FROM memories)`,
  );
  const use: StorageUse = { text: 0, audio: 0, photo: 0, video: 0, file: 0, models: 0 };
  for (const { kind, bytes } of rows) use[kind] = bytes;
  return use;
}

export async function requireRoom(files: FileStore, bytes: number): Promise<void> {
  const lacking = bytes + SPARE_BYTES - (await files.freeBytes());
  if (lacking <= 0) return;
  throw new Refusal(
    `There isn’t enough room. Free at least ${formatBytes(lacking)} and try again.`,
  );
}
