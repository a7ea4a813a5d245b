import { HANGUL, UNSPACED_SCRIPTS } from "../text/scripts";

// Korean has spaces, but where they go is one of the things that a polish corrects.
const BY_CHARACTER = `[${UNSPACED_SCRIPTS}${HANGUL}]`;
const WORD = new RegExp(`${BY_CHARACTER}|(?:(?!${BY_CHARACTER})[\\p{L}\\p{N}])+`, "gu");

/** A text's words without case, accents or apostrophes, which a polish is free to change. */
export function wordsOf(text: string): string[] {
  const bare = text.normalize("NFKD").replace(/[\p{M}'’]/gu, "");
  return bare.normalize("NFC").toLowerCase().match(WORD) ?? [];
}

// A word is still the same word with another ending, other vowels, or its letters put in order.
const LIKENESSES: ((word: string) => string)[] = [
  (word) => word,
  (word) => word.slice(0, 3),
  (word) => word[0] + word.slice(1).replace(/[aeiouy]|(.)(?=\1)/g, ""),
  (word) => [...word].sort().join(""),
];

/** For each of `words`, whether it comes from `source`. A word of the source serves only once. */
export function traceWords(words: string[], source: string[]): boolean[] {
  const isTraced = words.map(() => false);
  let unused = source;
  for (const likeness of LIKENESSES) {
    const waiting = new Map(unused.map((word): [string, string[]] => [likeness(word), []]));
    for (const word of unused) waiting.get(likeness(word))?.push(word);
    words.forEach((word, at) => {
      isTraced[at] ||= waiting.get(likeness(word))?.pop() !== undefined;
    });
    unused = [...waiting.values()].flat();
  }
  return isTraced;
}

export function countShared(words: string[], source: string[]): number {
  return traceWords(words, source).filter(Boolean).length;
}
