import { MAX_TAG_CHARS } from "@/packages/constants/limits";
import type { Entity } from "@/packages/types/analyzer";
import type { TagOrigin } from "@/packages/types/model";

import type { Core } from "../core";
import type { Sql, Transaction } from "../db/database";
import { Refusal } from "../errors";
import { enqueueJob } from "../jobs/queue";
import { reindexTags } from "../search/indexing";
import { fitsInTag, spellAsTag, toTagName } from "./tag-name";

export { toTagName };

export interface MemoryTag {
  name: string;
  origin: TagOrigin;
}

export interface Tagging {
  /** The owner's first. */
  tags: MemoryTag[];
  /** Without those whose tag the owner has removed. */
  entities: (Entity & { tagName: string })[];
}

/** The key of the memory whose id is the first parameter. */
export const MEMORY_KEY = "(SELECT key FROM memories WHERE id = ?1)";

const SUGGESTIONS = 8;

export function readTags(sql: Sql, memoryId: string): Promise<MemoryTag[]> {
  return sql.all<MemoryTag>(
    `SELECT name, origin FROM memory_tags JOIN tags ON key = tagKey
     WHERE memoryKey = ${MEMORY_KEY} ORDER BY origin DESC, name`,
    memoryId,
  );
}

export function readTagging({ db }: Core, memoryId: string): Promise<Tagging> {
  return db.read(async (sql) => {
    const [tags, entities] = await Promise.all([
      readTags(sql, memoryId),
      sql.all<Tagging["entities"][number]>(
        `SELECT kind, name, tagName FROM memory_entities JOIN entities ON key = entityKey
         WHERE memoryKey = ${MEMORY_KEY}
           AND tagName NOT IN (SELECT name FROM removed_tags WHERE memoryKey = ${MEMORY_KEY})
         ORDER BY tagName`,
        memoryId,
      ),
    ]);
    return { tags, entities };
  });
}

/** Tags of other memories that hold what was typed: those that start with it, then the most used. */
export async function suggestTags(
  { db }: Core,
  memoryId: string,
  typed: string,
): Promise<string[]> {
  const rows = await db.all<{ name: string }>(
    `SELECT name FROM tags JOIN tag_uses ON tagKey = key
     WHERE instr(name, ?2) AND key NOT IN (SELECT tagKey FROM memory_tags WHERE memoryKey = ${MEMORY_KEY})
     ORDER BY instr(name, ?2) > 1, uses DESC, name LIMIT ?3`,
    memoryId,
    toTagName(typed),
    SUGGESTIONS,
  );
  return rows.map(({ name }) => name);
}

/** An owner's tag takes over an auto tag of its name, and undoes an earlier removal. */
export async function addTags(
  tx: Transaction,
  memoryId: string,
  names: string[],
  origin: TagOrigin,
): Promise<void> {
  const spelled = names.map(toTagName).filter(Boolean);
  if (spelled.length === 0) return;
  const byNewId = JSON.stringify(Object.fromEntries(spelled.map((name) => [tx.newId(), name])));
  await tx.run(
    "INSERT OR IGNORE INTO tags (id, name) SELECT key, value FROM json_each(?)",
    byNewId,
  );
  await tx.run(
    `INSERT INTO memory_tags (memoryKey, tagKey, origin)
     SELECT ${MEMORY_KEY}, key, ?3 FROM tags WHERE name IN (SELECT value FROM json_each(?2))
     ON CONFLICT DO UPDATE SET origin = 'user' WHERE excluded.origin = 'user'`,
    memoryId,
    byNewId,
    origin,
  );
  if (origin === "user") {
    await tx.run(
      `DELETE FROM removed_tags
       WHERE memoryKey = ${MEMORY_KEY} AND name IN (SELECT value FROM json_each(?2))`,
      memoryId,
      byNewId,
    );
  }
  await reindexTags(tx, memoryId);
  tx.touch("tags", memoryId);
}

export async function unlinkTags(
  tx: Transaction,
  memoryId: string,
  names: string[],
): Promise<void> {
  if (names.length === 0) return;
  await tx.run(
    `DELETE FROM memory_tags WHERE memoryKey = ${MEMORY_KEY}
       AND tagKey IN (SELECT key FROM tags WHERE name IN (SELECT value FROM json_each(?2)))`,
    memoryId,
    JSON.stringify(names),
  );
  await reindexTags(tx, memoryId);
  tx.touch("tags", memoryId);
  tx.erases();
}

export async function addTag({ db }: Core, memoryId: string, typed: string): Promise<void> {
  const name = spellAsTag(typed);
  if (!name) throw new Refusal("Type a name for the tag.");
  if (!fitsInTag(name)) {
    throw new Refusal(
      `A tag can hold ${MAX_TAG_CHARS} characters, and this one has ${Array.from(name).length}.`,
    );
  }
  await db.write((tx) => addTags(tx, memoryId, [name], "user"));
}

/** Remembers the removal, so that tagging never brings this name back to this memory. */
export function removeTag({ db }: Core, memoryId: string, name: string): Promise<void> {
  return db.write(async (tx) => {
    await tx.run(
      "INSERT OR IGNORE INTO removed_tags SELECT key, ?2 FROM memories WHERE id = ?1",
      memoryId,
      name,
    );
    await unlinkTags(tx, memoryId, [name]);
  });
}

/** Works whether or not auto-tagging is on. */
export function rerunTagging({ db }: Core, memoryId: string): Promise<void> {
  return db.write((tx) => enqueueJob(tx, memoryId, { kind: "tag" }));
}
