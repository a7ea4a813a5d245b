import type { Instant } from "@/packages/types/model";

import type { Sql } from "../db/database";
import {
  FORMAT,
  FORMAT_VERSION,
  headerSchema,
  type ArchivedMemory,
  type ArchiveHeader,
} from "./format";

const named = (columns: string) => columns.replace(/\w+/g, "'$&', $&");
const flag = (column: string) => `'${column}', json(iif(${column}, 'true', 'false'))`;
const one = (fields: string, from: string) => `json((SELECT json_object(${fields}) FROM ${from}))`;
const each = (fields: string, from: string, order: string) =>
  `json((SELECT json_group_array(json_object(${fields}) ORDER BY ${order}) FROM ${from}))`;

const BY_ID = "WHERE memoryId = m.id";
const BY_KEY = "WHERE memoryKey = m.key";
const POSITION = `${named("x, y, settledLinks")}, ${flag("isPinned")}`;

const ASSET = `'file', localPath, 'thumbnail', thumbnailPath,
  ${named("originalName, mimeType, sizeBytes, durationMs, width, height")},
  'waveform', json(waveform)`;
const VERSION = `${named("kind, language, modelId, sourceItems, createdAt")}, ${flag("isShown")}, 'text', text`;
const TAG = `${named("name, origin")}, ${flag("isFromHashtag")}`;
// A job with no checkpoint starts over, so its progress is not kept.
const JOB = `${named("kind, createdAt, language, effort, checkpoint, error")},
  'state', iif(state = 'failed', state, 'queued'), 'progress', iif(checkpoint IS NULL, 0, progress),
  'sourceVersion', (
    SELECT (SELECT count(*) FROM text_versions ${BY_ID} AND key < source.key)
    FROM text_versions source WHERE source.id = sourceVersionId)`;

const MEMORY = `json_object(
  ${named("id, type, title, capturedAt, utcOffsetMinutes, createdAt, updatedAt")},
  ${named("notice, sentiment, sentimentScore")},
  'asset', ${one(ASSET, `assets ${BY_ID}`)},
  'recognition', ${one(named("source, language, createdAt"), `recognized_texts ${BY_ID}`)},
  'versions', ${each(VERSION, `text_versions ${BY_ID}`, "key")},
  'sentences',
    ${each(named("startMs, endMs, confidence, text"), `transcript_segments ${BY_ID}`, "position")},
  'checklist', ${each(`'text', text, ${flag("done")}`, `checklist_items ${BY_ID}`, "position")},
  'tags', ${each(TAG, `memory_tags JOIN tags ON key = tagKey ${BY_KEY}`, "name")},
  'removedTags', json((SELECT json_group_array(name) FROM removed_tags ${BY_KEY})),
  'entities', ${each(
    named("name, tagName, kind"),
    `memory_entities JOIN entities ON key = entityKey ${BY_KEY}`,
    "tagName, kind",
  )},
  'jobs', ${each(JOB, `jobs ${BY_ID} AND state != 'done'`, "key")},
  'position', ${one(POSITION, `memory_positions ${BY_KEY}`)})`;

/** The memories after this key. Their assets still name files by their paths in the file store. */
export async function readMemories(
  sql: Sql,
  afterKey: number,
  limit: number,
): Promise<{ key: number; memory: ArchivedMemory }[]> {
  const rows = await sql.all<{ key: number; memory: string }>(
    `SELECT key, ${MEMORY} AS memory FROM memories m WHERE key > ? ORDER BY key LIMIT ?`,
    afterKey,
    limit,
  );
  return rows.map(({ key, memory }) => ({ key, memory: JSON.parse(memory) }));
}

export async function readHeader(sql: Sql, exportedAt: Instant): Promise<ArchiveHeader> {
  const [{ rest }] = await sql.all<{ rest: string }>(
    `SELECT json_object(
       'settings', json((SELECT json_group_object(name, json(value)) FROM settings)),
       'namePositions', ${each(`'name', name, ${POSITION}`, "name_positions", "name")}) AS rest`,
  );
  const identity = { format: FORMAT, version: FORMAT_VERSION };
  return headerSchema.parse({ ...identity, exportedAt, ...JSON.parse(rest) });
}
