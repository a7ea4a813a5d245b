import { MAX_QUERY_CHARS } from "@/packages/constants/limits";

import type { Core } from "../core";
import type { Sql } from "../db/database";
import { Refusal } from "../errors";
import { readCards, type MemoryCard } from "../memories/cards";
import { LAST_PART, type SearchField } from "./passages";
import { parseQuery, type Clause } from "./query";
import { rankMemories, type Ranked } from "./ranking";
import { cutSnippet, type Snippet } from "./snippet";

export interface SearchHit {
  card: MemoryCard;
  field: SearchField;
  snippet: Snippet;
  /** When the sentence is spoken, for a hit in a transcript. */
  startMs: number | null;
}

export const SOURCE_LABELS: Record<SearchField, string> = {
  title: "Note",
  body: "Note",
  ocr: "Photo text",
  transcript: "Transcript",
  tag: "Tag",
  name: "File",
  pdf: "File",
};

type BestRow = [field: SearchField, content: string, startMs: number | null];

/**
 * Each memory's row with the most clauses. Text beats a title, which the card shows anyway, and
 * both beat a tag; then whole words beat prefixes, and the main text beats other versions.
 * A file may be a whole book, so only its best part is read.
 */
async function readBestRows(sql: Sql, ranked: Ranked[], clauses: Clause[]): Promise<BestRow[]> {
  const parameters = [JSON.stringify(ranked)];
  function countClauses(wholeWordsOnly: boolean): string {
    const tests = clauses.map(({ spellings, isPrefix }) =>
      spellings.map((terms) => {
        const slot = parameters.push(
          ` ${terms.join(" ")}${isPrefix && !wholeWordsOnly ? "" : " "}`,
        );
        return `instr(terms, ?${slot}) OR instr(variants, ?${slot})`;
      }),
    );
    return tests.map((spellings) => `(${spellings.join(" OR ")})`).join(" + ");
  }

  const statement = `
    SELECT json_group_array(json_array(field, content, (
        SELECT startMs FROM transcript_segments WHERE memoryId = m.id AND position = best.segment))
      ORDER BY hit.key) AS found
    FROM json_each(?1) hit CROSS JOIN memories m ON m.key = hit.value ->> 0
    CROSS JOIN search_rows best
    WHERE (best.memoryKey, best.part, best.line) = (
      SELECT memoryKey, part, line FROM search_rows
      WHERE memoryKey = m.key AND part >= iif(m.type = 'file', hit.value ->> 1, 0)
        AND part <= iif(m.type = 'file', hit.value ->> 1, ${LAST_PART})
      ORDER BY ${countClauses(false)} DESC, field = 'tag', field = 'name', field = 'title',
        ${countClauses(true)} DESC, part % 2 DESC, part, line
      LIMIT 1)`;
  const [{ found }] = await sql.all<{ found: string }>(statement, ...parameters);
  return JSON.parse(found);
}

/** One hit for each of the best memories that hold every word of the query. */
export async function searchMemories(
  { db }: Pick<Core, "db">,
  query: string,
): Promise<SearchHit[]> {
  if (query.trim().length > MAX_QUERY_CHARS) {
    throw new Refusal(`A search can hold ${MAX_QUERY_CHARS} characters. Try a few words of this.`);
  }
  const clauses = parseQuery(query);
  if (clauses.length === 0) return [];

  const [cards, rows] = await db.read(async (sql) => {
    const ranked = await rankMemories(sql, clauses);
    const keys = ranked.map(([key]) => key);
    return Promise.all([readCards(sql, keys), readBestRows(sql, ranked, clauses)]);
  });
  return rows.map(([field, content, startMs], at) => ({
    card: cards[at],
    field,
    snippet: cutSnippet(content, clauses),
    startMs,
  }));
}
