import { TITLES } from "./cues";
import { singularOf } from "./dictionary";
import { isDeterminer, looksInflected, wordAfter, wordBefore, type Word } from "./words";

const SHORTEST_NOUN = 3;
const BEFORE_VERBS = ["TO", "MD", "PRP"];

const isNounPart = (part: string | undefined) => part === "NN" || part === "NNS";

/** Takes a word's likeliest part of speech, unless a neighbour says otherwise: "to water", "a run", "go home". */
function isNoun(words: Word[], at: number): boolean {
  const word = words[at];
  const { parts, key } = word;
  if (key.length < SHORTEST_NOUN || (word.isCapitalised && TITLES.has(key))) return false;
  if (parts.length === 0) return !looksInflected(word) && !/[\d.'&-]/.test(key);
  if (!parts.some(isNounPart)) return false;

  const before = wordBefore(words, at);
  const after = wordAfter(words, at);
  const isIntroduced = isDeterminer(before) || before?.parts[0] === "JJ";
  if (isNounPart(parts[0])) {
    if (parts.includes("RB")) return isIntroduced;
    if (!parts.includes("VB")) return true;
    return before ? !BEFORE_VERBS.includes(before.parts[0]) : !isDeterminer(after);
  }
  return isIntroduced && /^VB[PZ]?$/.test(parts[0]);
}

export function nounAt(words: Word[], at: number): string | undefined {
  return isNoun(words, at) ? singularOf(words[at].key) : undefined;
}
