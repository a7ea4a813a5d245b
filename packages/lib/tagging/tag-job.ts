import { UNKNOWN_LANGUAGE } from "@/packages/constants/languages";
import type { AnalysisHints, Entity } from "@/packages/types/analyzer";

import type { Sql, Transaction } from "../db/database";
import type { JobHandler } from "../jobs/handler";
import { MAX_ANALYZED_CHARS } from "./analyzer";
import { readKnownNames } from "./known-names";
import { sentimentOf } from "./rule";
import { addTags, MEMORY_KEY, readTags, toTagName, unlinkTags } from "./tags";

async function readSettledTags(sql: Sql, memoryId: string): Promise<string[]> {
  const rows = await sql.all<{ name: string }>(
    `SELECT name FROM removed_tags WHERE memoryKey = ${MEMORY_KEY}
     UNION ALL
     SELECT name FROM memory_tags JOIN tags ON key = tagKey
     WHERE memoryKey = ${MEMORY_KEY} AND origin = 'user'`,
    memoryId,
  );
  return rows.map(({ name }) => name);
}

/** The title and the owner's latest text, else the original. A model's words are never tagged. */
async function readSubject(sql: Sql, memoryId: string, deviceLanguage: string) {
  const [{ key, text, language }] = await sql.all<{ key: number; text: string; language: string }>(
    `SELECT m.key, concat_ws(char(10), title, substr(text, 1, ?2)) AS text,
       coalesce(nullif(language, ?3), ?4) AS language
     FROM memories m LEFT JOIN text_versions v ON v.key = (
       SELECT key FROM text_versions WHERE memoryId = ?1 AND kind IN ('edit', 'original')
       ORDER BY kind = 'edit' DESC, key DESC LIMIT 1)
     WHERE m.id = ?1`,
    memoryId,
    MAX_ANALYZED_CHARS,
    UNKNOWN_LANGUAGE,
    deviceLanguage,
  );
  const hints: AnalysisHints = {
    likelyLanguage: language,
    knownNames: await readKnownNames(sql, key, text),
    settledTags: await readSettledTags(sql, memoryId),
  };
  return { text, hints };
}

async function replaceAutoTags(tx: Transaction, memoryId: string, chosen: string[]) {
  // The owner may have added or removed a tag while the analyzer was reading.
  const settled = await readSettledTags(tx, memoryId);
  const current = (await readTags(tx, memoryId)).map(({ name }) => name);
  const missingFrom = (names: string[]) => (name: string) =>
    !names.includes(name) && !settled.includes(name);
  await unlinkTags(tx, memoryId, current.filter(missingFrom(chosen)));
  await addTags(tx, memoryId, chosen.filter(missingFrom(current)), "auto");
}

/** Links that still hold are left alone, so their entities keep their places in the graph. */
async function replaceEntities(tx: Transaction, memoryId: string, entities: Entity[]) {
  const rows = JSON.stringify(
    entities.map(({ kind, name }) => ({ id: tx.newId(), kind, name, tagName: toTagName(name) })),
  );
  const keys = `SELECT entities.key FROM json_each(?2)
    CROSS JOIN entities ON tagName = value ->> 'tagName' AND kind = value ->> 'kind'`;
  await tx.run(
    `INSERT OR IGNORE INTO entities (id, kind, name, tagName)
     SELECT value ->> 'id', value ->> 'kind', value ->> 'name', value ->> 'tagName' FROM json_each(?)`,
    rows,
  );
  await tx.run(
    `INSERT OR IGNORE INTO memory_entities SELECT ${MEMORY_KEY}, key FROM (${keys})`,
    memoryId,
    rows,
  );
  const dropped = await tx.first(
    `DELETE FROM memory_entities WHERE memoryKey = ${MEMORY_KEY} AND entityKey NOT IN (${keys})
     RETURNING entityKey`,
    memoryId,
    rows,
  );
  if (dropped) tx.erases();
}

export const tagJob: JobHandler = async ({ db, device, job: { memoryId } }) => {
  const { text, hints } = await db.read((sql) =>
    readSubject(sql, memoryId, device.system.language()),
  );
  const { tags, entities, sentimentScore } = await device.analyzer.tag(text, hints);

  return async (tx) => {
    await replaceEntities(tx, memoryId, entities);
    await replaceAutoTags(tx, memoryId, tags);
    await tx.run(
      "UPDATE memories SET sentiment = ?, sentimentScore = ? WHERE id = ?",
      sentimentOf(sentimentScore),
      sentimentScore,
      memoryId,
    );
    tx.touch("tags", memoryId);
  };
};
