import { fold } from "./fold";
import { closeUp, GAP, tokenize, type Token } from "./tokens";

/** One word or quoted phrase of a query. A memory must hold every clause, in any of its spellings. */
export interface Clause {
  /** Each is a run of terms that must stand side by side. */
  spellings: string[][];
  /** Whether the last term may be the start of a longer one. */
  isPrefix: boolean;
}

const QUOTES = /["“”„‟«»＂]/;
const BETWEEN_WORDS = /[^\S\ufeff]|[;、。，；،]|,(?!\d)/;

function termsOf(tokens: Token[]): string[] {
  const terms = tokens.map(({ term }) => term);
  return terms.at(-1) === GAP ? terms.slice(0, -1) : terms;
}

function toClause(text: string, isPrefix: boolean): Clause {
  const folded = fold(text);
  const tokens = tokenize(folded);
  const closed = closeUp(folded, tokens);
  const spellings = closed.length < tokens.length ? [tokens, closed] : [tokens];
  return { spellings: spellings.map(termsOf), isPrefix };
}

/** Closed quotes are the only syntax. All else is words to find, or punctuation to pass over. */
export function parseQuery(query: string): Clause[] {
  const clauses = query.split(QUOTES).flatMap((stretch, at, { length }) => {
    const isQuoted = at % 2 === 1 && at < length - 1;
    if (isQuoted) return toClause(stretch, false);
    return stretch.split(BETWEEN_WORDS).map((word) => toClause(word, true));
  });
  const distinct = new Map(clauses.map((clause) => [JSON.stringify(clause), clause]));
  return [...distinct.values()].filter(({ spellings }) => spellings[0].length > 0);
}
