import type { TextRange } from "@/packages/types/model";

import { KANA_AND_HAN } from "./scripts";
import { wordSet } from "./word-set";

// A line break, or a run of stops with the quotes and brackets that close after it.
const POSSIBLE_END = /[\n\r\u2028\u2029]|([.!?…؟۔։።。！？｡।॥]+)["'”’»)\]*_」』）】]*/g;
// These scripts put no space after a sentence.
const UNSPACED_STOP = /[。！？｡।॥]/;
const UNSPACED_LETTER = new RegExp(`[${KANA_AND_HAN}]`);
const SPACE = /\s/;

// How far a decision looks each way, which keeps the work linear.
const REACH = 24;

/** Always followed by more of the same sentence. */
const LEADING_ABBREVIATIONS = wordSet(
  "mr mrs ms mx messrs dr prof rev hon capt col gen lt sgt gov sen mt vs cf viz approx incl " +
    "e.g i.e sra srta dra mme mlle z.b bzw",
);
/** Abbreviations only where a number follows; several are words too. */
const BEFORE_NUMBERS = wordSet(
  "no nos nr p pp vol ch fig art sec ext tel apt ca est " +
    "jan feb mar apr jun jul aug sep sept oct nov dec mon tue tues wed thu thur thurs fri sat sun",
);
/** May stand within a sentence or end it, as initials may. */
const LOOSE_ABBREVIATIONS = wordSet("st jr sr ave rd blvd inc ltd co corp dept etc ph.d");
const INITIALS = /^(?:\p{Lu}|(?:\p{L}\.)+\p{L})$/u;
const USUAL_OPENERS = wordSet(
  "A An And After At But He Her His How I If In It My Now On Our She So That The Then There " +
    "These They This We What When Why You",
);

/** Whether the stop that spans `start` to `end` closes its sentence. */
function closesSentence(text: string, stop: string, { start, end }: TextRange, from: number) {
  if (UNSPACED_STOP.test(stop)) return true;
  const following = text.slice(end, end + REACH);
  if (following && !SPACE.test(following[0])) {
    return stop !== "." && UNSPACED_LETTER.test(following[0]);
  }

  const next = following.trimStart();
  const isBare = end - start === stop.length;
  // An ellipsis or a quoted stop is often followed by the rest: "Why?" she asked.
  if (!isBare || /\.\.|…/.test(stop)) return !/^\p{Ll}/u.test(next);
  if (stop !== ".") return true;

  const before = text.slice(Math.max(start - REACH, from), start);
  const isListNumber = start - from <= REACH && /^\s*\d{1,3}$/.test(before);
  const [word] = /[\p{L}\p{N}.'’]*$/u.exec(before) ?? [""];
  const folded = word.toLowerCase();
  if (isListNumber || LEADING_ABBREVIATIONS.has(folded)) return false;
  if (BEFORE_NUMBERS.has(folded) && /^\d/.test(next)) return false;
  if (LOOSE_ABBREVIATIONS.has(folded) || INITIALS.test(word)) {
    return USUAL_OPENERS.has(/^\p{L}+(?![\p{L}.])/u.exec(next)?.[0] ?? "");
  }
  return true;
}

/** The sentences of a text, in order. Only white space lies outside them, and none spans two lines. */
export function sentenceRanges(text: string): TextRange[] {
  const ranges: TextRange[] = [];
  let from = 0;

  function cutAt(to: number): void {
    const piece = text.slice(from, to).trimStart();
    const start = to - piece.length;
    if (piece) ranges.push({ start, end: start + piece.trimEnd().length });
    from = to;
  }

  for (const { 0: match, 1: stop, index: start } of text.matchAll(POSSIBLE_END)) {
    const end = start + match.length;
    if (!stop || closesSentence(text, stop, { start, end }, from)) cutAt(end);
  }
  cutAt(text.length);
  return ranges;
}
