import type { TranscriptSegment } from "@/packages/types/model";

import type { Sql, Transaction } from "../db/database";
import { MULTIPLES, toBeginnings } from "./beginnings";
import { finishRemoval } from "./page-keys";
import {
  LAST_PART,
  packParts,
  readParts,
  readTagPart,
  spoken,
  TAG_PART,
  type Parts,
  type Passage,
  type Wanted,
} from "./passages";
import { toTerms } from "./tokens";

export const INDEX_COLUMNS = ["heading", "tags", "text", ...MULTIPLES.map((times) => `x${times}`)];
const OF_PART = "WHERE memoryKey = ? AND part = ?";

async function readIndexedParts(sql: Sql, key: number, from = 0, to = LAST_PART): Promise<Parts> {
  const rows = await sql.all<{ part: number; passages: string }>(
    `SELECT part, json_group_array(json_array(field, segment, content) ORDER BY line) AS passages
     FROM search_rows WHERE memoryKey = ? AND part BETWEEN ? AND ? GROUP BY part`,
    key,
    from,
    to,
  );
  return new Map(rows.map(({ part, passages }) => [part, JSON.parse(passages)]));
}

/** Gives the terms that it took out. */
async function removePart(tx: Transaction, key: number, part: number): Promise<string> {
  const [{ terms }] = await tx.all<{ terms: string }>(
    `SELECT concat_ws(' ', '', ${INDEX_COLUMNS}) AS terms FROM search_parts ${OF_PART}`,
    key,
    part,
  );
  for (const statement of [
    `INSERT INTO search_index (search_index, rowid, ${INDEX_COLUMNS})
     SELECT 'delete', id, ${INDEX_COLUMNS} FROM search_parts`,
    "DELETE FROM search_rows",
    "DELETE FROM search_beginnings",
  ]) {
    await tx.run(`${statement} ${OF_PART}`, key, part);
  }
  return terms;
}

function foldPart(part: number, passages: Passage[] = []) {
  const rows = passages.map(([field, segment, content]) => {
    return { field, segment, ...toTerms(content), content };
  });
  return { part, rows, beginnings: toBeginnings(rows) };
}

async function addPart(tx: Transaction, key: number, folded: ReturnType<typeof foldPart>) {
  const { part, rows, beginnings } = folded;
  await tx.run(
    `INSERT INTO search_rows
     SELECT ?, ?, key, value ->> 'field', value ->> 'segment', value ->> 'terms',
       value ->> 'variants', value ->> 'content'
     FROM json_each(?)`,
    key,
    part,
    JSON.stringify(rows),
  );
  const values = [key, part, ...beginnings];
  await tx.run(`INSERT INTO search_beginnings VALUES (${values.map(() => "?")})`, ...values);
  await tx.run(
    `INSERT INTO search_index (rowid, ${INDEX_COLUMNS})
     SELECT id, ${INDEX_COLUMNS} FROM search_parts ${OF_PART}`,
    key,
    part,
  );
}

function partsOnlyIn(parts: Parts, others: Parts): number[] {
  const differs = (part: number) =>
    JSON.stringify(parts.get(part)) !== JSON.stringify(others.get(part));
  return [...parts.keys()].filter((part) => parts.get(part)?.length && differs(part));
}

/** Rewrites only the parts that differ, since taking words out of the index is the costly step. */
async function replaceParts(tx: Transaction, indexed: Parts, wanted: Wanted): Promise<void> {
  const { key, parts } = wanted;
  const added = partsOnlyIn(parts, indexed).map((part) => foldPart(part, parts.get(part)));

  let removed = "";
  for (const part of partsOnlyIn(indexed, parts)) removed += await removePart(tx, key, part);
  if (removed !== "") {
    const returning = added.flatMap(({ rows, beginnings }) => [
      ...rows.map(({ terms }) => terms),
      ...beginnings.slice(1),
    ]);
    const kept = new Set(["", ...returning.join(" ").split(" ")]);
    const gone = [...new Set(removed.split(" "))].filter((term) => !kept.has(term));
    // This must come first: a term that returns while its deletion is pending can never be erased.
    await finishRemoval(tx, gone);
  }
  for (const folded of added) await addPart(tx, key, folded);
}

/** Makes the index agree with the memory's rows. */
export async function reindexMemory(tx: Transaction, memoryId: string): Promise<void> {
  const wanted = await readParts(tx, memoryId);
  if (wanted) await replaceParts(tx, await readIndexedParts(tx, wanted.key), wanted);
}

/** The same where only tags have changed; it reads none of the memory's text. */
export async function reindexTags(tx: Transaction, memoryId: string): Promise<void> {
  const wanted = await readTagPart(tx, memoryId);
  if (!wanted) return;
  await replaceParts(tx, await readIndexedParts(tx, wanted.key, TAG_PART, TAG_PART), wanted);
}

/** Indexes sentences that were just appended to a transcript, rewriting its last part at most. */
export async function indexSentences(
  tx: Transaction,
  memoryId: string,
  sentences: TranscriptSegment[],
): Promise<void> {
  if (sentences.length === 0) return;
  const last = await tx.first<{ key: number; part: number; segment: number | null }>(
    `SELECT memoryKey AS key, part, segment FROM search_rows
     WHERE memoryKey = (SELECT key FROM memories WHERE id = ?) AND part % 2 = 1
     ORDER BY part DESC, line DESC LIMIT 1`,
    memoryId,
  );
  // The first sentences take the place of the main text.
  if (last?.segment !== sentences[0].position - 1) return reindexMemory(tx, memoryId);

  const { key, part } = last;
  const indexed = await readIndexedParts(tx, key, part, part);
  const passages = [...indexed.values(), sentences.map(spoken)].flat();
  await replaceParts(tx, indexed, { key, parts: packParts(part, passages) });
}

/** Call it while the memory's rows still exist. */
export async function unindexMemory(tx: Transaction, memoryId: string): Promise<void> {
  const row = await tx.first<{ key: number }>("SELECT key FROM memories WHERE id = ?", memoryId);
  if (row)
    await replaceParts(tx, await readIndexedParts(tx, row.key), { ...row, parts: new Map() });
}
