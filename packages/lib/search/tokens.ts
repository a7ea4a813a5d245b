import type { TextRange } from "@/packages/types/model";

import { UNSPACED_SCRIPTS } from "../text/scripts";
import { fold, JOINER } from "./fold";

/** A term, with its place in the folded text. */
export interface Token extends TextRange {
  term: string;
}

/** A term that no text folds to. It keeps a phrase from matching across the place where it stands. */
export const GAP = "|";

// Folding has taken Hangul apart, so a syllable that is still being typed is a prefix of the whole one.
const JAMO = "\\u1100-\\u11ff";
const SYLLABLE = `[\\u1100-\\u115f][\\u1160-\\u11ff]*|[${JAMO}]`;
const LETTER = "[\\p{L}\\p{M}\\p{N}]";
const FLAG = "[\\u{1f1e6}-\\u{1f1ff}]{2}";

// Once folded, Latin text is ASCII but for its quotes and dashes, and a plain pattern is far faster.
const NEEDS_UNICODE = /[^\0-\x7f\u2000-\u206f]/;
const ASCII_TOKEN = /[a-z0-9]+/g;
const ANY_TOKEN = new RegExp(
  `(?:[a-z0-9]|(?![\\0-\\x7f${UNSPACED_SCRIPTS}${JAMO}])${LETTER})+|(${SYLLABLE}|${LETTER})|${FLAG}|\\p{So}|[\\u{1f300}-\\u{1faff}]`,
  "gu",
);

// Arabic and Hebrew write "the", "and" and some prepositions as the first letters of the next word.
const CLITICS = [
  /^[\u0648\u0641]?(?:[\u0628\u0643]?\u0627\u0644|\u0644\u0644)(?=..)/,
  /^[\u0648\u0641]?[\u0628\u0643]?(?=\u0627\u0644..)/,
  /^[\u0648\u05d5](?=...)/,
  /^\u05d5?[\u05d1\u05d4\u05dc](?=...)/,
];
const ARABIC_OR_HEBREW = /[\u05d0-\u064a]/;
const JOINED_DIGITS = /^\d-\d$/;

// A pasted key or hash is known by its start, and erasing a term costs the square of its length.
const LONGEST_TERM = 64;

function toTerm(word: string): string {
  return word.length > LONGEST_TERM ? Array.from(word).slice(0, LONGEST_TERM).join("") : word;
}

/**
 * Cuts folded text into words and emoji. A script with no spaces between its words gives a token
 * for each character, so that a word is a phrase of them, and a gap where the run ends.
 */
export function tokenize(folded: string): Token[] {
  const tokens: Token[] = [];
  const pattern = NEEDS_UNICODE.test(folded) ? ANY_TOKEN : ASCII_TOKEN;
  let runEnd: number | null = null;
  for (let match = pattern.exec(folded); match; match = pattern.exec(folded)) {
    const isUnspaced = match[1] !== undefined;
    if (runEnd !== null) {
      const between = folded.slice(runEnd, match.index);
      const goesOn = isUnspaced && (between === "" || between === JOINER);
      if (!goesOn) tokens.push({ term: GAP, start: runEnd, end: runEnd });
    }
    tokens.push({ term: toTerm(match[0]), start: match.index, end: pattern.lastIndex });
    runEnd = isUnspaced ? pattern.lastIndex : null;
  }
  if (runEnd !== null) tokens.push({ term: GAP, start: runEnd, end: runEnd });
  return tokens;
}

/** The same tokens with "wi-fi" and "don't" closed up. Numbers stay apart: 2-3 is not 23. */
export function closeUp(folded: string, tokens: Token[]): Token[] {
  const closed: Token[] = [];
  tokens.forEach((token, at) => {
    const before = closed.at(-1);
    const isJoined =
      before?.end === token.start - 1 &&
      folded[before.end] === JOINER &&
      before.term !== GAP &&
      !JOINED_DIGITS.test(folded.slice(before.end - 1, token.start + 1)) &&
      tokenize(tokens[at - 1].term + token.term).length === 1;
    if (!isJoined) return void closed.push(token);
    closed[closed.length - 1] = {
      ...before,
      term: toTerm(before.term + token.term),
      end: token.end,
    };
  });
  return closed;
}

/** The other spellings under which these words are found. */
export function variantsOf(folded: string, tokens: Token[]): Token[] {
  const closed = folded.includes(JOINER) ? closeUp(folded, tokens) : [];
  const variants = closed.filter(({ term, start, end }) => term.length < end - start);
  if (!ARABIC_OR_HEBREW.test(folded)) return variants;
  for (const token of tokens) {
    for (const term of new Set(CLITICS.map((clitic) => token.term.replace(clitic, "")))) {
      if (term !== token.term) variants.push({ ...token, term });
    }
  }
  return variants;
}

/** A text as the index holds it. Every term has a space on each side, so `instr` can find one too. */
export function toTerms(text: string): { terms: string; variants: string } {
  const folded = fold(text);
  if (!NEEDS_UNICODE.test(folded) && !folded.includes(JOINER)) {
    return { terms: ` ${folded.match(ASCII_TOKEN)?.map(toTerm).join(" ") ?? ""} `, variants: "" };
  }
  const tokens = tokenize(folded);
  const variants = variantsOf(folded, tokens).map(({ term }) => ` ${GAP} ${term} `);
  return { terms: ` ${tokens.map(({ term }) => term).join(" ")} `, variants: variants.join("") };
}
