import { MAX_TAG_CHARS } from "@/packages/constants/limits";
import type { TagOrigin } from "@/packages/types/model";

import type { Transaction } from "../db/database";
import { reindexMemory } from "../search/indexing";

export function toTagName(text: string): string {
  return Array.from(text.trim().toLowerCase().normalize("NFC")).slice(0, MAX_TAG_CHARS).join("");
}

export async function addTags(
  tx: Transaction,
  memoryId: string,
  names: string[],
  origin: TagOrigin,
): Promise<void> {
  for (const name of names.map(toTagName).filter(Boolean)) {
    await tx.run("INSERT OR IGNORE INTO tags (id, name) VALUES (?, ?)", tx.newId(), name);
    await tx.run(
      `INSERT OR IGNORE INTO memory_tags
       SELECT memories.key, tags.key, ? FROM memories, tags WHERE memories.id = ? AND name = ?`,
      origin,
      memoryId,
      name,
    );
  }
  await reindexMemory(tx, memoryId);
  tx.touch("tags", memoryId);
}
