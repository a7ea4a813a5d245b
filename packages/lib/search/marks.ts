import type { TextRange } from "@/packages/types/model";

import { fold, JOINER, unfoldRanges } from "./fold";
import { parseQuery, type Clause } from "./query";
import { tokenize, variantsOf, type Token } from "./tokens";

/** A place where the clause with this index matches. */
export interface Match extends TextRange {
  clause: number;
}

function findSpelling(tokens: Token[], terms: string[], isPrefix: boolean): TextRange[] {
  const last = terms.length - 1;
  const found: TextRange[] = [];
  for (let at = last; at < tokens.length; at++) {
    const { term, end } = tokens[at];
    if (isPrefix ? !term.startsWith(terms[last]) : term !== terms[last]) continue;
    const first = at - last;
    if (terms.every((wanted, place) => place === last || tokens[first + place].term === wanted)) {
      found.push({ start: tokens[first].start, end });
    }
  }
  return found;
}

/** The whole words that match, in order. They may overlap. */
export function findMatches(text: string, clauses: Clause[]): Match[] {
  if (clauses.length === 0) return [];
  const folded = fold(text);
  // Most lines of a long text hold no match, and this rules them out without cutting them up.
  const letters = folded.replaceAll(JOINER, "");
  const mayMatch = ({ spellings }: Clause) => letters.includes(spellings[0][0]);
  if (!clauses.some(mayMatch)) return [];

  const tokens = tokenize(folded);
  const variants = variantsOf(folded, tokens);
  const matches = clauses.flatMap(({ spellings, isPrefix }, clause) =>
    spellings
      .flatMap((terms) =>
        findSpelling(terms.length === 1 ? tokens.concat(variants) : tokens, terms, isPrefix),
      )
      .map(({ start, end }) => ({ start, end, clause })),
  );
  return unfoldRanges(text, matches)
    .map(({ start, end }, at) => ({ start, end, clause: matches[at].clause }))
    .sort((a, b) => a.start - b.start);
}

export function mergeRanges(ordered: TextRange[]): TextRange[] {
  const merged: TextRange[] = [];
  for (const { start, end } of ordered) {
    const before = merged.at(-1);
    if (before && start <= before.end) before.end = Math.max(before.end, end);
    else merged.push({ start, end });
  }
  return merged;
}

// A screen marks each of its lines with the same query.
let latest = { query: "", clauses: [] as Clause[] };

/** Where the query's words stand in the text, in order and without overlap. */
export function findMarks(text: string, query: string): TextRange[] {
  if (latest.query !== query) latest = { query, clauses: parseQuery(query) };
  return mergeRanges(findMatches(text, latest.clauses));
}
