import type { TranscriptSegment } from "@/packages/types/model";

import type { Transaction } from "../db/database";
import { indexSentences } from "../search/indexing";

export type Sentence = Pick<TranscriptSegment, "startMs" | "endMs" | "text" | "confidence">;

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
