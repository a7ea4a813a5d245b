import type { Transaction } from "../db/database";

// A key is one digit (0 for whole terms, N for the index of N-letter prefixes), then a term's first bytes.
// The three indexes share pages, so the start of the next one follows an index's last term.
const STALE_KEYS = `
  WITH RECURSIVE vanished AS MATERIALIZED (
    SELECT value AS term FROM json_each(?)
    WHERE NOT EXISTS (SELECT 1 FROM search_index('"' || value || '"'))
  ), beginnings (bytes) AS (
    SELECT CAST(size.value || iif(size.value, substr(term, 1, size.value), term) AS BLOB)
    FROM vanished, json_each('[0, 1, 2]') size
    UNION SELECT substr(bytes, 1, length(bytes) - 1) FROM beginnings WHERE length(bytes) > 2
  ), segments (id) AS (
    SELECT min(segid) FROM search_index_idx
    UNION SELECT (SELECT min(segid) FROM search_index_idx WHERE segid > id) FROM segments
  ), suspects AS MATERIALIZED (
    SELECT segid, term AS stale, CAST(substr(term, 1, 1) AS INTEGER) AS size
    FROM search_index_idx WHERE segid IN segments AND term IN beginnings
  ), successors AS MATERIALIZED (
    SELECT segid, stale, CAST(coalesce((
      SELECT size || iif(size, substr(term, 1, size), term) FROM search_vocabulary
      WHERE term >= CAST(substr(stale, 2) AS TEXT) LIMIT 1), size + 1) AS BLOB) AS successor
    FROM suspects
  )
  SELECT segid, hex(stale) AS stale, hex(successor) AS successor,
    EXISTS (
      SELECT 1 FROM search_index_idx later
      WHERE later.segid = successors.segid AND term > stale AND term <= successor) AS isSpare
  FROM successors WHERE substr(successor, 1, length(stale)) IS NOT stale`;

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
