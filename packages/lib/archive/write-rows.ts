import { TOPICS, type Transaction } from "../db/database";
import { insertMissing, type JsonRow } from "../insert-missing";
import { refreshStatus } from "../jobs/queue";
import { previewOf } from "../memories/preview";
import { reindexMemory } from "../search/indexing";
import { linkEntities } from "../tagging/entities";
import type { ArchivedMemory, ArchiveHeader } from "./format";

/** Where a restored memory's files lie in the file store. */
export interface StoredPaths {
  localPath: string;
  thumbnailPath: string | null;
}

async function insertLinks(tx: Transaction, memoryKey: number, memory: ArchivedMemory) {
  const { tags, removedTags, entities, position } = memory;
  if (tags.length > 0) {
    const rows = tags.map(({ name }) => ({ id: tx.newId(), name }));
    await insertMissing(tx, "tags", rows);
    await tx.run(
      `INSERT OR IGNORE INTO memory_tags (memoryKey, tagKey, origin, isFromHashtag)
       SELECT ?, tags.key, value ->> 'origin', value ->> 'isFromHashtag'
       FROM json_each(?) CROSS JOIN tags ON name = value ->> 'name'`,
      memoryKey,
      JSON.stringify(tags),
    );
  }
  await linkEntities(tx, memory.id, entities);
  const removed = removedTags.map((name) => ({ memoryKey, name }));
  await insertMissing(tx, "removed_tags", removed);
  if (position) await insertMissing(tx, "memory_positions", [{ memoryKey, ...position }]);
}

/** Its keys go into statements. They are ours, as the schema drops any that it does not know. */
export async function insertArchivedMemory(
  tx: Transaction,
  memory: ArchivedMemory,
  paths: StoredPaths | undefined,
): Promise<void> {
  const { asset, recognition, versions, sentences, checklist, jobs, ...rest } = memory;
  const { tags, removedTags, entities, position, ...columns } = rest;
  const owned = <Given extends JsonRow>(row: Given) => ({
    id: tx.newId(),
    memoryId: memory.id,
    ...row,
  });
  const inOrder = (rows: JsonRow[]) => rows.map((row, at) => owned({ position: at, ...row }));

  const original = versions.find(({ kind }) => kind === "original");
  const lastEdit = versions.filter(({ kind }) => kind === "edit").at(-1);
  const body = (lastEdit ?? (memory.type === "text" ? original : undefined))?.text ?? null;
  const preview = previewOf(versions.find(({ isShown }) => isShown)?.text ?? "");
  await tx.insert("memories", { ...columns, body, preview });
  const [{ key }] = await tx.all<{ key: number }>("SELECT last_insert_rowid() AS key");

  if (asset) {
    const { file, thumbnail, waveform, ...facts } = asset;
    const levels = waveform && JSON.stringify(waveform);
    await tx.insert("assets", owned({ ...facts, ...paths, waveform: levels }));
  }
  if (recognition && original) {
    await tx.insert("recognized_texts", owned({ ...recognition, text: original.text }));
  }
  const versionRows = versions.map(owned);
  const jobRows = jobs.map(({ sourceVersion: at, ...job }) =>
    owned({ ...job, sourceVersionId: at === null ? null : versionRows[at].id }),
  );
  await insertMissing(tx, "text_versions", versionRows);
  await insertMissing(tx, "transcript_segments", inOrder(sentences));
  await insertMissing(tx, "checklist_items", inOrder(checklist));
  await insertMissing(tx, "jobs", jobRows);
  await insertLinks(tx, key, memory);

  if (jobs.length > 0) await refreshStatus(tx, memory.id);
  await reindexMemory(tx, memory.id);
}

/** Adds the settings that the owner has not chosen here, and the places of names that have none. */
export async function insertHeader(tx: Transaction, header: ArchiveHeader): Promise<void> {
  const settings = Object.entries({ ...header.settings, lastExportAt: header.exportedAt }).map(
    ([name, value]) => ({ name, value: JSON.stringify(value) }),
  );
  await insertMissing(tx, "settings", settings);
  await tx.run(
    `INSERT OR IGNORE INTO name_positions (name, x, y, isPinned, settledLinks)
     SELECT value ->> 'name', value ->> 'x', value ->> 'y', value ->> 'isPinned',
       value ->> 'settledLinks'
     FROM json_each(?)
     WHERE value ->> 'name' IN (SELECT name FROM tags UNION ALL SELECT tagName FROM entities)`,
    JSON.stringify(header.namePositions),
  );
  for (const topic of TOPICS) tx.touch(topic);
}
