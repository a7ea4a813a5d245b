import type { Transaction } from "../db/database";
import { findHashtags } from "./find-hashtags";
import { addTags, MEMORY_KEY, unlinkTags } from "./tags";

const without = (names: Iterable<string>, others: Set<string>) =>
  [...names].filter((name) => !others.has(name));

/** Follows only what the edit changed, so a hashtag whose tag was removed by hand stays removed. */
export async function syncHashtags(
  tx: Transaction,
  memoryId: string,
  previousBody: string,
  body: string,
): Promise<void> {
  const before = findHashtags(previousBody);
  const after = findHashtags(body);
  if (before.size > 0) {
    const held = await tx.all<{ name: string }>(
      `SELECT name FROM memory_tags JOIN tags ON key = tagKey
       WHERE memoryKey = ${MEMORY_KEY} AND isFromHashtag`,
      memoryId,
    );
    await unlinkTags(
      tx,
      memoryId,
      without(
        held.map(({ name }) => name),
        after,
      ),
    );
  }
  await addTags(tx, memoryId, without(after, before), "hashtag");
}
