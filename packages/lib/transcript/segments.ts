import type { Sentence } from "@/packages/types/speech";

import type { Sql, Transaction } from "../db/database";
import { indexSentences, reindexMemory } from "../search/indexing";

/** As one JSON value, which crosses from SQLite far faster than thousands of rows. */
export async function readSentences(sql: Sql, memoryId: string): Promise<Sentence[]> {
  const [{ sentences }] = await sql.all<{ sentences: string }>(
    `SELECT json_group_array(
       json_object('startMs', startMs, 'endMs', endMs, 'text', text, 'confidence', confidence)
       ORDER BY position) AS sentences
     FROM transcript_segments WHERE memoryId = ?`,
    memoryId,
  );
  return JSON.parse(sentences);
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
