import type { TextRange } from "@/packages/types/model";

/** What every hyphen and apostrophe folds to. */
export const JOINER = "-";

const BEYOND_ASCII = /[^\0-\x7f]/;
const EACH_BEYOND_ASCII = /[^\0-\x7f]/g;

// A character with the marks, half-width voicing signs and skin tone that belong to it.
const CLUSTER = /[^\0-\x7f][\p{M}\uff9e\uff9f\u{1f3fb}-\u{1f3ff}]{0,30}/gu;
const PART_OF_A_CLUSTER = /[\p{M}\p{Cs}\uff9e\uff9f]/u;

const JOINERS = /[´ʹʻ-ʿ\u058a\u05be\u05f3\u05f4\u200b\u200c\u2010\u2011‘’′]/g;

// Accents, Hebrew and Arabic points, the tatweel, the nukta, emoji styles and invisible controls.
// The vowel and tone marks of Indic scripts and Thai stay, since they tell words apart.
const IGNORED =
  /[\u0300-\u036f\u0483-\u0489\u0591-\u05bd\u05bf\u05c1\u05c2\u05c4\u05c5\u05c7\u0610-\u061a\u0640\u064b-\u065f\u0670\u06d6-\u06ed\u093c\u1ab0-\u1aff\u1dc0-\u1dff\u20d0-\u20ff\ufe00-\ufe0f\ufe20-\ufe2f\u{1f3fb}-\u{1f3ff}\u{e0100}-\u{e01ef}\p{Cf}]/gu;

// Й, ї, ў and the voiced kana are letters in their own right, not accented ones.
const OWN_LETTERS = /[иу]\u0306|і\u0308|[\u3041-\u30fe][\u3099\u309a]/g;

// Letters that Unicode does not decompose, and forms that depend on the keyboard or the place in a word.
// prettier-ignore
const LETTERS: Record<string, string> = {
  ß: "ss", æ: "ae", œ: "oe", þ: "th", ø: "o", ł: "l", đ: "d", ð: "d", ħ: "h", ŧ: "t", ı: "i",
  ŋ: "n", ə: "e", ɛ: "e", ɔ: "o", ɓ: "b", ɗ: "d", ƙ: "k", ƀ: "b", ǥ: "g", ɨ: "i", ʉ: "u", ƶ: "z",
  ς: "σ",
  "\u05da": "\u05db", "\u05dd": "\u05de", "\u05df": "\u05e0", "\u05e3": "\u05e4", "\u05e5": "\u05e6",
  "\u0671": "\u0627", "\u0629": "\u0647", "\u0649": "\u064a", "\u06cc": "\u064a", "\u06a9": "\u0643",
  "\u0901": "\u0902",
};

// Each of these runs of ten starts at a code that ends in 0, or in 6 for the Indic scripts.
const DIGITS = /(?=\p{Nd})[\u0660-\u17e9]/gu;

function toAsciiDigit(digit: string): string {
  const isIndic = digit >= "\u0966" && digit <= "\u0def";
  return String((digit.charCodeAt(0) % 16) - (isIndic ? 6 : 0));
}

const foldedClusters = new Map<string, string>();

function foldCluster(cluster: string): string {
  let folded = foldedClusters.get(cluster);
  if (folded === undefined) {
    const bare = cluster
      .replace(JOINERS, JOINER)
      .normalize("NFKD")
      .toLowerCase()
      .replace(OWN_LETTERS, (letter) => letter.normalize("NFC"))
      .replace(IGNORED, "")
      .replace(DIGITS, toAsciiDigit);
    folded = Array.from(bare, (letter) => LETTERS[letter] ?? letter).join("");
    foldedClusters.set(cluster, folded);
  }
  return folded;
}

/** Text with the differences that search ignores taken out. The index and the query both use it. */
export function fold(text: string): string {
  const plain = BEYOND_ASCII.test(text) ? text.replace(CLUSTER, foldCluster) : text;
  return plain.toLowerCase().replaceAll("'", JOINER);
}

function keepsItsPlace(unit: string): boolean {
  return !PART_OF_A_CLUSTER.test(unit) && foldCluster(unit).length === 1;
}

/** Turns ranges of `fold(text)` into ranges of `text`, widened to whole characters. */
export function unfoldRanges(text: string, ranges: TextRange[]): TextRange[] {
  if (ranges.length === 0 || (text.match(EACH_BEYOND_ASCII) ?? []).every(keepsItsPlace)) {
    return ranges;
  }

  const origins: number[] = [];
  let next = 0;
  for (const { 0: cluster, index } of text.matchAll(CLUSTER)) {
    while (next < index) origins.push(next++);
    for (let left = foldCluster(cluster).length; left > 0; left--) origins.push(index);
    next += cluster.length;
  }
  while (next <= text.length) origins.push(next++);

  return ranges.map(({ start, end }) => {
    let after = end;
    while (origins[after] === origins[end - 1]) after++;
    return { start: origins[start], end: origins[after] };
  });
}
