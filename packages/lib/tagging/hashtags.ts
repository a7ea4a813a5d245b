import type { Transaction } from "../db/database";

export async function syncHashtags(
  _tx: Transaction,
  _memoryId: string,
  _previousBody: string,
  _body: string,
): Promise<void> {}
