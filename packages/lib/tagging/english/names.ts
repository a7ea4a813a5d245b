import type { Mention } from "@/packages/types/analyzer";
import type { EntityKind } from "@/packages/types/model";

import {
  AFTER_PEOPLE,
  BEFORE_PEOPLE,
  BEFORE_PLACES,
  JOURNEYS,
  ORGANIZATION_HEADS,
  PLACE_HEADS,
  PLACE_OPENERS,
  RELATIVES,
  TITLES,
} from "./cues";
import { kindOfName } from "./dictionary";
import { keyOf, type Span } from "./name-spans";
import {
  isAcronym,
  isDeterminer,
  isInitial,
  isOrdinary,
  wordAfter,
  wordBefore,
  type Word,
} from "./words";

const LONGEST_NAME_WORDS = 6;

/** What the name's own words say that it is. */
function kindFromWords(name: Word[]): EntityKind | undefined {
  const [first] = name;
  if (name.length === 1) {
    return first.text === "US"
      ? "place"
      : (first.kind ?? kindOfName(first.key.replaceAll(".", "")));
  }
  const known = kindOfName(keyOf(name));
  if (known) return known;
  const of = name.findIndex(({ key }) => key === "of");
  const head = name[(of > 0 ? of : name.length) - 1];
  if (first.kind === "person" && head.kind === "person") return "person";
  if (ORGANIZATION_HEADS.has(head.key)) return "organization";
  if (PLACE_HEADS.has(head.key) || PLACE_OPENERS.has(first.key)) return "place";
  if (first.kind === "person" || head.kind === "person" || name.some(isInitial)) return "person";
  return first.kind === "organization" ? first.kind : head.kind;
}

/** What the words around a name say that it is. */
function kindFromContext(words: Word[], { from, to }: Span): EntityKind | undefined {
  const before = wordBefore(words, from)?.key ?? "";
  if (BEFORE_PLACES.has(before) && !words[to - 1].ending) return "place";
  if (/^(?:to|from|at)$/.test(before) && JOURNEYS.has(words[from - 2]?.key)) return "place";
  if (BEFORE_PEOPLE.has(before)) return "person";
  return AFTER_PEOPLE.has(wordAfter(words, to - 1)?.key ?? "") ? "person" : undefined;
}

function kindOfUnlisted(words: Word[], span: Span, name: Word[]): EntityKind | undefined {
  if (name.some(isAcronym)) return undefined;
  const isFullName = name.length > 1 && !name.some(isOrdinary);
  return kindFromContext(words, span) ?? (isFullName ? "person" : undefined);
}

/** A word alone that has its capital for another reason: "the Office", "so GOOD", "French". */
function isPlainWord(word: Word, before: Word | undefined): boolean {
  if (word.key.length < 2 || TITLES.has(word.key) || word.classes.includes("Demonym")) return true;
  if (word.text === "US") return false;
  if (!isOrdinary(word) || (word.kind && word.kind !== "person")) return false;
  return isDeterminer(before) || isAcronym(word) || (!word.kind && word.parts[0] !== "NN");
}

function spell(name: Word[]): string {
  return name
    .map(({ text, gap, ending }, at) => {
      const cased = name[0].isCapitalised ? text : text[0].toUpperCase() + text.slice(1);
      return (at > 0 ? gap : "") + cased + (at < name.length - 1 ? ending : "");
    })
    .join("");
}

/** The name in a span, if it holds one. */
export function readName(words: Word[], span: Span, inTitle: boolean): Mention | undefined {
  const whole = words.slice(span.from, span.to);
  const [first] = whole;
  const before = wordBefore(words, span.from);
  if (whole.length > LONGEST_NAME_WORDS) return undefined;
  if (whole.length === 1) {
    if (RELATIVES.has(first.key)) return { kind: "person", name: first.text, isGuess: false };
    if (isPlainWord(first, before)) return undefined;
  }

  const ownKind = kindFromWords(whole);
  const titled = whole.slice(whole.findLastIndex(({ key }) => TITLES.has(key)) + 1);
  if (titled.length === 0) return undefined;
  const isNamedAfter = isOrdinary(whole[whole.length - 1]) && ownKind && ownKind !== "person";
  if (titled.length < whole.length && !isNamedAfter) {
    return { kind: "person", name: spell(titled), isGuess: false };
  }

  const kind = ownKind ?? kindOfUnlisted(words, span, whole);
  const isGuess = whole.length === 1 && (first.opens || inTitle) && (!kind || isOrdinary(first));
  return { kind: kind ?? "topic", name: spell(whole), isGuess };
}
