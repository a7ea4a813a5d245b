import type { Transaction } from "../db/database";

// A key is "0" and then the first bytes of a term.
const STALE_KEYS = `
  WITH RECURSIVE prefixes (bytes) AS (
    SELECT CAST('0' || value AS BLOB) FROM json_each(?)
    WHERE NOT EXISTS (SELECT 1 FROM search_index('"' || value || '"'))
    UNION SELECT substr(bytes, 1, length(bytes) - 1) FROM prefixes WHERE length(bytes) > 2
  ), segments (id) AS (
    SELECT min(segid) FROM search_index_idx
    UNION SELECT (SELECT min(segid) FROM search_index_idx WHERE segid > id) FROM segments
  ), suspects AS MATERIALIZED (
    SELECT segid, term AS stale, (
      SELECT CAST('0' || term AS BLOB) FROM search_vocabulary
      WHERE term >= CAST(substr(page.term, 2) AS TEXT) LIMIT 1) AS successor
    FROM search_index_idx page WHERE segid IN segments AND term IN prefixes
  )
  SELECT segid, hex(stale) AS stale, hex(successor) AS successor,
    successor IS NULL OR EXISTS (
      SELECT 1 FROM search_index_idx later
      WHERE later.segid = suspects.segid AND term > stale AND term <= successor) AS isSpare
  FROM suspects WHERE substr(successor, 1, length(stale)) IS NOT stale`;

interface StaleKey {
  segid: number;
  stale: string;
  successor: string;
  /** No term is left that this key would lead to. */
  isSpare: number;
}

/**
 * FTS5 finds each page of its index by a key: the start of the page's first term, at times all of
 * it. Its secure-delete erases a term but keeps that key. This moves each such key up to the next
 * term still in the notebook, which leads to the same page. The table is described under "FTS5
 * Data Structures" in SQLite's manual.
 */
export async function finishRemoval(tx: Transaction, removedTerms: string[]): Promise<void> {
  // FTS5 holds deletions back until a savepoint or the commit, and needs the old keys to make them.
  await tx.run("SAVEPOINT scrub");
  const keys = await tx.all<StaleKey>(STALE_KEYS, JSON.stringify(removedTerms));
  for (const { segid, stale, successor, isSpare } of keys) {
    const where = "WHERE segid = ?1 AND term = unhex(?2)";
    await (isSpare
      ? tx.run(`DELETE FROM search_index_idx ${where}`, segid, stale)
      : tx.run(`UPDATE search_index_idx SET term = unhex(?3) ${where}`, segid, stale, successor));
  }
  await tx.run("RELEASE scrub");
}
