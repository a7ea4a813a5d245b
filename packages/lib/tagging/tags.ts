import { MAX_TAG_CHARS } from "@/packages/constants/limits";
import type { Entity } from "@/packages/types/analyzer";
import type { TagOrigin } from "@/packages/types/model";

import type { Core } from "../core";
import type { Sql, Transaction } from "../db/database";
import { Refusal } from "../errors";
import { insertMissing } from "../insert-missing";
import { enqueueJob } from "../jobs/queue";
import { reindexTags } from "../search/indexing";
import { storable } from "../text/storable";
import { readSubject } from "./subject";
import { fitsInTag, spellAsTag, toTagName } from "./tag-name";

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

/**
 * An owner's tag takes over an auto tag of its name, and undoes an earlier removal. A hashtag is an
 * owner's tag, but gives way to one that is added by hand.
 */
export async function addTags(
  tx: Transaction,
  memoryId: string,
  names: string[],
  source: TagOrigin | "hashtag",
): Promise<void> {
  const spelled = names.map(toTagName).filter(Boolean);
  if (spelled.length === 0) return;
  const origin = source === "auto" ? source : "user";
  await insertMissing(
    tx,
    "tags",
    spelled.map((name) => ({ id: tx.newId(), name })),
  );
  await tx.run(
    `INSERT INTO memory_tags (memoryKey, tagKey, origin, isFromHashtag)
     SELECT ${MEMORY_KEY}, key, ?3, ?4 FROM tags WHERE name IN (SELECT value FROM json_each(?2))
     ON CONFLICT DO UPDATE SET origin = ?3, isFromHashtag = ?4
     WHERE ?3 = 'user' AND (origin = 'auto' OR isFromHashtag)`,
    memoryId,
    JSON.stringify(spelled),
    origin,
    Number(source === "hashtag"),
  );
  if (origin === "user") {
    await tx.run(
      `DELETE FROM removed_tags
       WHERE memoryKey = ${MEMORY_KEY} AND name IN (SELECT value FROM json_each(?2))`,
      memoryId,
      JSON.stringify(spelled),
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
  const name = spellAsTag(storable(typed));
  if (!name) throw new Refusal("Type a name for the tag.");
  if (!fitsInTag(name)) {
    throw new Refusal(
      `A tag can hold ${MAX_TAG_CHARS} characters, and this one has ${Array.from(name).length}.`,
    );
  }
  await db.write((tx) => addTags(tx, memoryId, [name], "user"));
}

async function taggingMightAdd(sql: Sql, memoryId: string, name: string): Promise<boolean> {
  const wasFound = await sql.first(
    `SELECT 1 FROM memory_entities JOIN entities ON key = entityKey
     WHERE memoryKey = ${MEMORY_KEY} AND tagName = ?2
     UNION ALL SELECT 1 FROM memory_tags JOIN tags ON key = tagKey
     WHERE memoryKey = ${MEMORY_KEY} AND name = ?2 AND origin = 'auto'`,
    memoryId,
    name,
  );
  if (wasFound) return true;
  return spellAsTag((await readSubject(sql, memoryId))?.text ?? "").includes(name);
}

/** Tagging never brings the name back to this memory. One that only the owner knew leaves no trace. */
export function removeTag({ db }: Core, memoryId: string, name: string): Promise<void> {
  return db.write(async (tx) => {
    if (await taggingMightAdd(tx, memoryId, name)) {
      await tx.run(`INSERT OR IGNORE INTO removed_tags VALUES (${MEMORY_KEY}, ?2)`, memoryId, name);
    }
    await unlinkTags(tx, memoryId, [name]);
  });
}

/** Works whether or not auto-tagging is on. */
export function rerunTagging({ db }: Core, memoryId: string): Promise<void> {
  return db.write((tx) => enqueueJob(tx, memoryId, { kind: "tag" }));
}
