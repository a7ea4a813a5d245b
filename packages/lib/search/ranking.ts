import { MAX_SEARCH_RESULTS } from "@/packages/constants/limits";

import type { Sql } from "../db/database";
import { asBeginning, LONGEST_BEGINNING, MULTIPLES } from "./beginnings";
import type { Clause } from "./query";

/** A memory's key, its best part, and that part's BM25 score, where lower is better. */
export type Ranked = [key: number, part: number, score: number];

// Enough parts that the memories behind them nearly always fill the results, ties included.
const SHORTLIST = MAX_SEARCH_RESULTS * 3;
const EVERY_PART = -1;
// One or two letters are a word on its way, not one to prefer.
const SHORTEST_WHOLE_WORD = 3;

// The weights are for heading, tags and text. Tags score high already, from their part being short.
const RANK = `
  WITH shortlist AS MATERIALIZED (
    SELECT rowid AS id, bm25(search_index, 10, 0.5, 1, ${MULTIPLES}) AS score
    FROM search_index(?1)
    WHERE ?2 IS NULL OR rowid >> 16 IN (SELECT value FROM json_each(?2))
    ORDER BY score LIMIT ?3
  ), best AS (
    SELECT key, shortlist.id & 0xffff AS part, min(score) AS score, capturedAt
    FROM shortlist CROSS JOIN memories ON key = shortlist.id >> 16
    GROUP BY key ORDER BY 3, capturedAt DESC, key DESC LIMIT ${MAX_SEARCH_RESULTS}
  )
  SELECT json_group_array(json_array(key, part, score) ORDER BY score, capturedAt DESC, key DESC)
      AS ranked,
    (SELECT count(*) FROM shortlist) != ?3
      OR count(*) = ${MAX_SEARCH_RESULTS} AND max(score) < (SELECT max(score) FROM shortlist)
      AS isSettled
  FROM best`;

/** Terms hold no quotes, so nothing that the owner types can become FTS5 syntax. */
function toExpression({ spellings, isPrefix }: Clause): string {
  const phrases = spellings.flatMap((terms, at) => {
    const phrase = `"${terms.join(" ")}"`;
    if (!isPrefix) return phrase;
    const letters = Array.from(terms[terms.length - 1]).length;
    if (terms.length > 1) {
      // The "t" of "don't" would gather every word in t, and the closed-up spelling covers the rest.
      const isCovered = letters < LONGEST_BEGINNING && at < spellings.length - 1;
      return isCovered ? phrase : `${phrase}*`;
    }
    const prefix = letters > LONGEST_BEGINNING ? `${phrase}*` : `"${asBeginning(terms[0])}"`;
    // A whole word scores twice, so "cat" is not buried under every "catalogue".
    return letters >= SHORTEST_WHOLE_WORD ? [phrase, prefix] : prefix;
  });
  return `(${phrases.join(" OR ")})`;
}

/** Dates are looked up for a shortlist only, unless a part beyond it could still earn a place. */
async function rank(
  sql: Sql,
  expression: string,
  keys: string | null,
  limit = SHORTLIST,
): Promise<Ranked[]> {
  const [{ ranked, isSettled }] = await sql.all<{ ranked: string; isSettled: number }>(
    RANK,
    expression,
    keys,
    limit,
  );
  return isSettled ? JSON.parse(ranked) : rank(sql, expression, keys, EVERY_PART);
}

/** The other memories that hold every clause somewhere, as a JSON array of keys, or null for none. */
async function findScattered(sql: Sql, expressions: string[], found: number[]) {
  let keys = JSON.stringify(found);
  // The longest is likely the rarest, which keeps the list short from the start.
  for (const [at, expression] of [...expressions].sort((a, b) => b.length - a.length).entries()) {
    [{ keys }] = await sql.all<{ keys: string }>(
      `SELECT json_group_array(DISTINCT rowid >> 16) AS keys FROM search_index(?)
       WHERE rowid >> 16 ${at === 0 ? "NOT IN" : "IN"} (SELECT value FROM json_each(?))`,
      expression,
      keys,
    );
    if (keys === "[]") return null;
  }
  return keys;
}

/**
 * The best memories: those with every clause in their title or file name, then in one part, then
 * anywhere, such as one word in the text and another in a tag. Each tier goes by BM25, then recency.
 */
export async function rankMemories(sql: Sql, clauses: Clause[]): Promise<Ranked[]> {
  const expressions = clauses.map(toExpression);
  const everyClause = expressions.join(" AND ");
  const found = new Map<number, Ranked>();
  const hasRoom = () => found.size < MAX_SEARCH_RESULTS;
  async function addTier(expression: string, keys: string | null = null): Promise<void> {
    for (const ranked of await rank(sql, expression, keys)) {
      if (hasRoom() && !found.has(ranked[0])) found.set(ranked[0], ranked);
    }
  }

  await addTier(`heading: (${everyClause})`);
  if (hasRoom()) await addTier(everyClause);
  if (hasRoom() && clauses.length > 1) {
    const scattered = await findScattered(sql, expressions, [...found.keys()]);
    if (scattered) await addTier(expressions.join(" OR "), scattered);
  }
  return [...found.values()];
}
