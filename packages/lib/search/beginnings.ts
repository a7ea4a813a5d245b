import type { SearchField } from "./passages";

/** A prefix of up to this many letters is looked up as a term of its own. */
export const LONGEST_BEGINNING = 3;

/** How many mentions a beginning stands for in each of the index's counting columns. */
export const MULTIPLES = [32, 16, 8, 4, 2, 1];

/** No text folds to a caret, so this is never taken for a word. */
export function asBeginning(letters: string): string {
  return `^${letters}`;
}

interface FoldedRow {
  field: SearchField;
  terms: string;
  variants: string;
}

function countBeginnings(terms: string[]): Map<string, number> {
  const mentions = new Map<string, number>();
  for (const term of terms) mentions.set(term, (mentions.get(term) ?? 0) + 1);

  const counts = new Map<string, number>();
  mentions.forEach((count, term) => {
    let letters = "";
    for (const letter of Array.from(term).slice(0, LONGEST_BEGINNING)) {
      letters += letter;
      counts.set(letters, (counts.get(letters) ?? 0) + count);
    }
  });
  return counts;
}

/**
 * A part's row of `search_beginnings`. Ranking "th" would otherwise visit every "the" and "that" in
 * the notebook. So a beginning is counted once here and spelled in binary across columns that BM25
 * weighs by `MULTIPLES`: the same score from two or three visits a part. The padding keeps a part's
 * length, which BM25 also weighs, in proportion to its words.
 */
export function toBeginnings(rows: FoldedRow[]): [padding: number, ...columns: string[]] {
  let padding = 0;
  function spell(fields: SearchField[], multiples: number[]): string[] {
    const texts = rows.map((row) => (fields.includes(row.field) ? row.terms + row.variants : ""));
    const terms = texts.join("").split(" ").filter(Boolean);
    const columns = multiples.map(() => "");
    padding += terms.length * LONGEST_BEGINNING;
    countBeginnings(terms).forEach((count, letters) => {
      for (let at = 0, left = count; left > 0; left -= multiples[at], padding--) {
        while (multiples[at] > left) at++;
        columns[at] += ` ${asBeginning(letters)}`;
      }
    });
    return columns;
  }

  const columns = [
    ...spell(["title", "name"], [1]),
    ...spell(["tag"], [1]),
    ...spell(["body", "ocr", "transcript", "pdf"], MULTIPLES),
  ];
  return [padding, ...columns];
}
