import type { TranscriptSegment } from "@/packages/types/model";

import type { Transaction } from "../db/database";

/** Makes the index agree with the memory's rows. */
export async function reindexMemory(_tx: Transaction, _memoryId: string): Promise<void> {}

/** Indexes sentences that were just appended to a transcript. */
export async function indexSentences(
  _tx: Transaction,
  _memoryId: string,
  _sentences: TranscriptSegment[],
): Promise<void> {}

/** Call it while the memory's rows still exist. */
export async function unindexMemory(_tx: Transaction, _memoryId: string): Promise<void> {}
