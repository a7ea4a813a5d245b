import type { EntityKind } from "@/packages/types/model";

import {
  AFTER_ORGANIZATIONS,
  AFTER_PEOPLE,
  AREAS,
  BEFORE_PEOPLE,
  BEFORE_PLACES,
  JOBS,
  JOURNEYS,
  ORGANIZATION_HEADS,
  PLACE_HEADS,
  PLACE_OPENERS,
} from "./cues";
import { isPersonOrPlace, kindOfName } from "./dictionary";
import type { Span } from "./name-spans";
import { isInitial, isOrdinary, wordAfter, wordBefore, type Word } from "./words";

type Guess = EntityKind | undefined;

const PERSONAL_PRONOUN = /^(?:s?he|his|her|him)$/;
const PRONOUN_REACH = 5;
const PLACE_ENDING = /..(?:abad|borough|burgh?|bury|chester|mouth|polis|shire|stan|town|ville)$/;
const LAW_COURT = /(?:crown|district|high|superior|supreme) court|court of/;
const SURNAME = /^(?:mc|o').|..(?:son|sen|stein|sk[iy]|ez|ov|ova)$/;

/** With capitals inside, as in "UNHCR" or "WaterAid" but not "McRae". */
const isCoined = ({ text }: Word) => /(?<!^Ma?)\p{L}\p{Lu}/u.test(text);

/** What the words of a longer name say that it is. */
function kindFromWords(name: Word[]): Guess {
  const whole = name.map(({ key }) => key).join(" ");
  const known = kindOfName(whole);
  if (known) return known;
  const [first] = name;
  const of = name.findIndex(({ key }) => key === "of");
  const head = name[(of > 0 ? of : name.length) - 1];
  if (first.kind === "person" && head.kind === "person") return "person";
  if (ORGANIZATION_HEADS.has(head.key) || LAW_COURT.test(whole)) return "organization";
  if (PLACE_HEADS.has(head.key) || PLACE_OPENERS.has(first.key)) return "place";
  if (first.kind === "person" || head.kind === "person" || name.some(isInitial)) return "person";
  return first.kind === "organization" ? first.kind : head.kind;
}

/** Cues that hold even for a name made of ordinary words: "train to Bath", "works at Monzo". */
function kindFromFirmCues(words: Word[], { from, to }: Span): Guess {
  if (words[to - 1].ending) return undefined;
  const link = wordBefore(words, from)?.key ?? "";
  const cue = wordBefore(words, from - 1)?.key ?? "";
  if (/^(?:to|from|at|in)$/.test(link) && JOURNEYS.has(cue)) return "place";
  if (/^(?:of|called)$/.test(link) && AREAS.has(cue)) return "place";
  return /^(?:at|for|of)$/.test(link) && JOBS.has(cue) ? "organization" : undefined;
}

function kindFromNeighbours(words: Word[], { from, to }: Span): Guess {
  const name = words.slice(from, to);
  const before = wordBefore(words, from);
  const after = wordAfter(words, to - 1);
  const endsPhrase = !words[to - 1].ending && !after?.parts[0]?.startsWith("NN");
  if (AFTER_ORGANIZATIONS.has(after?.key ?? "")) return "organization";
  if (name.some(isCoined)) {
    const isBody = words[to - 1].ending || (endsPhrase && /^(?:the|at)$/.test(before?.key ?? ""));
    return isBody || AFTER_PEOPLE.has(after?.key ?? "") ? "organization" : undefined;
  }
  if (endsPhrase && BEFORE_PLACES.has(before?.key ?? "")) return "place";
  if (!words[to - 1].ending && AREAS.has(after?.key ?? "")) return "place";
  if (before?.parts[0] === "DT" || isOrdinary(name[0])) return undefined;
  if (before && (BEFORE_PEOPLE.has(before.key) || before.classes[0] === "Actor")) return "person";
  if (AFTER_PEOPLE.has(after?.key ?? "")) return "person";
  // "Tamsyn lost her keys": the pronoun has nobody else to stand for.
  const isSubject = !/^(?:IN|TO)$/.test(before?.parts[0] ?? "") || before?.key === "that";
  const pronoun = words.findIndex(
    ({ key, kind }) => kind === "person" || PERSONAL_PRONOUN.test(key),
  );
  const isNear = pronoun >= to && pronoun - to < PRONOUN_REACH;
  return isSubject && isNear && !words[pronoun].kind ? "person" : undefined;
}

function kindFromSpelling(name: Word[]): Guess {
  if (name.some(isOrdinary) || name.some(isCoined)) return undefined;
  if (name.length > 1 || SURNAME.test(name[0].key)) return "person";
  return PLACE_ENDING.test(name[0].key) ? "place" : undefined;
}

/** The strongest evidence decides: the dictionary, then the words around, then the spelling. */
export function kindOfSpan(words: Word[], span: Span): Guess {
  const name = words.slice(span.from, span.to);
  const [first] = name;
  const listed = name.length > 1 ? kindFromWords(name) : first.kind;
  if (listed && !(name.length === 1 && isPersonOrPlace(first.key))) return listed;
  return (
    kindFromFirmCues(words, span) ??
    (name.every(isOrdinary) ? undefined : kindFromNeighbours(words, span)) ??
    listed ??
    kindFromSpelling(name)
  );
}
