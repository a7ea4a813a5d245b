import type { Transaction } from "../db/database";
import { findHashtags } from "./find-hashtags";
import { addTags, unlinkTags } from "./tags";

const without = (names: Set<string>, others: Set<string>) =>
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
  await unlinkTags(tx, memoryId, without(before, after));
  await addTags(tx, memoryId, without(after, before), "user");
}
