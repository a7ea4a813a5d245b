import type { Sentence } from "@/packages/types/speech";

import type { Sql, Transaction } from "../db/database";
import { indexSentences, reindexMemory } from "../search/indexing";

export function readSentences(sql: Sql, memoryId: string): Promise<Sentence[]> {
  return sql.all(
    `SELECT startMs, endMs, text, confidence FROM transcript_segments
     WHERE memoryId = ? ORDER BY position`,
    memoryId,
  );
}

/** Drops the sentences of a transcription that was never finished. */
export async function clearSentences(tx: Transaction, memoryId: string): Promise<void> {
  if (!(await tx.first("SELECT 1 FROM transcript_segments WHERE memoryId = ? LIMIT 1", memoryId)))
    return;
  await tx.run("DELETE FROM transcript_segments WHERE memoryId = ?", memoryId);
  await reindexMemory(tx, memoryId);
  tx.touch("transcript", memoryId);
  tx.erases();
}

export async function appendSentences(
  tx: Transaction,
  memoryId: string,
  sentences: Sentence[],
): Promise<void> {
  const [{ next }] = await tx.all<{ next: number }>(
    "SELECT coalesce(max(position) + 1, 0) AS next FROM transcript_segments WHERE memoryId = ?",
    memoryId,
  );
  const segments = sentences.map(({ startMs, endMs, text, confidence }, place) => ({
    ...{ id: tx.newId(), memoryId, position: next + place },
    ...{ startMs, endMs, text, confidence },
  }));
  for (const segment of segments) await tx.insert("transcript_segments", segment);
  await indexSentences(tx, memoryId, segments);
  tx.touch("transcript", memoryId);
}
