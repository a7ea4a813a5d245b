import type { Entity } from "@/packages/types/analyzer";

import type { Sql, Transaction } from "../db/database";
import { insertMissing } from "../insert-missing";
import type { JobHandler } from "../jobs/handler";
import { readKnownNames } from "./known-names";
import { sentimentOf } from "./rule";
import { readSubject } from "./subject";
import { toTagName } from "./tag-name";
import { addTags, MEMORY_KEY, readTags, unlinkTags } from "./tags";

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
  const named = entities.map(({ kind, name }) => ({
    id: tx.newId(),
    kind,
    name,
    tagName: toTagName(name),
  }));
  await insertMissing(tx, "entities", named);
  const rows = JSON.stringify(named);
  const keys = `SELECT entities.key FROM json_each(?2)
    CROSS JOIN entities ON tagName = value ->> 'tagName' AND kind = value ->> 'kind'`;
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
  const subject = await readSubject(db, memoryId);
  if (!subject) return async () => {};
  const { tags, entities, sentimentScore } = await device.analyzer.tag(subject.text, {
    likelyLanguage: subject.language ?? device.system.language(),
    knownNames: await readKnownNames(db, subject.key, subject.text),
    settledTags: await readSettledTags(db, memoryId),
  });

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
