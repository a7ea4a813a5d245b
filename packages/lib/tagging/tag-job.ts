import type { Sql, Transaction } from "../db/database";
import type { JobHandler } from "../jobs/handler";
import { replaceEntities } from "./entities";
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

export const tagJob: JobHandler = async ({ db, device, job: { memoryId } }) => {
  const subject = await readSubject(db, memoryId);
  if (!subject) return async () => {};
  const { tags, entities, sentimentScore } = await device.analyzer.tag(subject.text, {
    likelyLanguage: subject.language ?? device.system.language(),
    knownNames: await readKnownNames(db, subject.key, subject.text),
    settledTags: await readSettledTags(db, memoryId),
  });

  return async (tx) => {
    const spelled = entities.map((entity) => ({ ...entity, tagName: toTagName(entity.name) }));
    await replaceEntities(tx, memoryId, spelled);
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
