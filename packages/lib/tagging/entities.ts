import type { Entity } from "@/packages/types/analyzer";

import type { Transaction } from "../db/database";
import { insertMissing } from "../insert-missing";
import { MEMORY_KEY } from "./tags";

const WANTED_KEYS = `SELECT entities.key FROM json_each(?2)
  CROSS JOIN entities ON tagName = value ->> 'tagName' AND kind = value ->> 'kind'`;

type SpelledEntity = Entity & { tagName: string };

export async function linkEntities(
  tx: Transaction,
  memoryId: string,
  entities: SpelledEntity[],
): Promise<void> {
  if (entities.length === 0) return;
  const rows = entities.map(({ kind, name, tagName }) => ({ id: tx.newId(), kind, name, tagName }));
  await insertMissing(tx, "entities", rows);
  await tx.run(
    `INSERT OR IGNORE INTO memory_entities SELECT ${MEMORY_KEY}, key FROM (${WANTED_KEYS})`,
    memoryId,
    JSON.stringify(entities),
  );
}

/** Links that still hold are left alone, so their entities keep their places in the graph. */
export async function replaceEntities(
  tx: Transaction,
  memoryId: string,
  entities: SpelledEntity[],
): Promise<void> {
  await linkEntities(tx, memoryId, entities);
  const dropped = await tx.first(
    `DELETE FROM memory_entities WHERE memoryKey = ${MEMORY_KEY} AND entityKey NOT IN (${WANTED_KEYS})
     RETURNING entityKey`,
    memoryId,
    JSON.stringify(entities),
  );
  if (dropped) tx.erases();
}
