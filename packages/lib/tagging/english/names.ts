import type { Mention } from "@/packages/types/analyzer";
import type { EntityKind } from "@/packages/types/model";

import { RELATIVES, TITLES } from "./cues";
import { usualPartOf } from "./dictionary";
import { kindOfSpan } from "./kinds";
import { findNameSpans, isTitleCase, type Span } from "./name-spans";
import { isAcronym, isDeterminer, isOrdinary, wordBefore, type Word } from "./words";

type KindedSpan = Span & { kind: EntityKind };

const LONGEST_NAME_WORDS = 6;
const FIRST_NAME = /^(?:Male|Female|First)Name$/;

/** A word alone that has its capital for another reason: "the Office", "so GOOD", "French". */
function isPlainWord(word: Word, before: Word | undefined): boolean {
  if (word.key.length < 2 || TITLES.has(word.key) || word.classes.includes("Demonym")) return true;
  if (!word.kind && /(?:ish|ese)$/.test(word.key) && usualPartOf(word.text)) return true;
  if (word.kind) return word.kind === "person" && isOrdinary(word) && isDeterminer(before);
  if (!isOrdinary(word)) return /^(?:JJ|NNP?S)$/.test(usualPartOf(word.text));
  return isDeterminer(before) || isAcronym(word) || word.parts[0] !== "NN";
}

/** Where a person's name starts in "Dr Ana Reis" or "Designer Ana Reis"; 0 if nothing leads it. */
function startAfterTitle(name: Word[], kind: EntityKind | undefined): number {
  const title = name.findLastIndex(({ key }) => TITLES.has(key));
  const last = name[name.length - 1];
  // "King Street" is named after someone; "Mr Street" is someone.
  if (kind && kind !== "person" && isOrdinary(last)) {
    return name[title]?.classes.includes("Abbreviation") ? title + 1 : 0;
  }
  if (title >= 0) return title + 1;
  const start = name.findIndex((word) => word.kind || !isOrdinary(word) || word.key.length < 4);
  return kind !== "place" && FIRST_NAME.test(name[start]?.classes[0]) ? start : 0;
}

function namesIn(words: Word[], span: Span): KindedSpan[] {
  const { from, to } = span;
  const name = words.slice(from, to);
  const [first] = name;
  if (name.length > LONGEST_NAME_WORDS) return [];
  if (name.length === 1 && RELATIVES.has(first.key)) return [{ from, to, kind: "person" }];
  if (name.length === 1 && isPlainWord(first, wordBefore(words, from))) return [];

  const kind = kindOfSpan(words, span);
  const start = startAfterTitle(name, kind);
  if (start === name.length) return [];
  if (start > 0) return [{ from: from + start, to, kind: "person" }];

  // A note about "Lisbon Airport" or the "Lisbon Marathon" is about Lisbon too.
  const isInCity =
    first.classes[0] === "City" && name.length > 1 && name.slice(1).every(isOrdinary);
  const whole: KindedSpan = { from, to, kind: kind ?? "topic" };
  return isInCity && kind !== "organization" && kind !== "person"
    ? [{ from, to: from + 1, kind: "place" }, whole]
    : [whole];
}

/** Names in one list are of one kind: "Porto and Sintra". */
function shareKinds(words: Word[], spans: KindedSpan[]): void {
  for (let at = 1; at < spans.length; at++) {
    const [left, right] = [spans[at - 1], spans[at]];
    const between = words.slice(left.to, right.from).map(({ key }) => key);
    if (!/^(?:,|and|or) $/.test(between.join() + words[right.from].gap)) continue;
    const [unknown, known] = left.kind === "topic" ? [left, right] : [right, left];
    if (unknown.kind === "topic" && !isOrdinary(words[unknown.from])) unknown.kind = known.kind;
  }
}

function spell(name: Word[]): string {
  const spelled = name.map(({ text, gap, ending }, at) => {
    const cased = name[0].isCapitalised ? text : text[0].toUpperCase() + text.slice(1);
    const close = at < name.length - 1 ? ending : text.includes(".") ? "." : "";
    return (at > 0 ? gap : "") + cased + close;
  });
  return spelled.join("");
}

export function findNames(words: Word[]): (Mention & Span)[] {
  const inTitle = isTitleCase(words);
  const spans = findNameSpans(words, inTitle).flatMap((span) => namesIn(words, span));
  shareKinds(words, spans);
  return spans.map(({ from, to, kind }) => {
    const first = words[from];
    const isDoubtful =
      kind === "topic"
        ? first.opens || inTitle || isOrdinary(first)
        : first.opens && isOrdinary(first);
    const isGuess = to - from === 1 && isDoubtful;
    return { from, to, kind, name: spell(words.slice(from, to)), isGuess };
  });
}
