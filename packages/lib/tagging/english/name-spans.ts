import {
  BEFORE_PEOPLE,
  JOURNEYS,
  ORGANIZATION_HEADS,
  PARTICLES,
  PLACE_HEADS,
  PLACE_OPENERS,
  RELATIVES,
  TITLES,
} from "./cues";
import { kindOfName, lookUp, usualPartOf } from "./dictionary";
import {
  isAcronym,
  isFunctionWord,
  isInitial,
  isOrdinary,
  looksInflected,
  wordAfter,
  wordBefore,
  type Word,
} from "./words";

/** Words `from` up to `to`, which is left out. */
export interface Span {
  from: number;
  to: number;
}

const CALENDAR = ["WeekDay", "Month", "Date", "Timezone"];
const VERB_AFTER_SUBJECT = /^(?:VB[DZN]|MD|CC)$/;
const LONGEST_KNOWN_NAME = 3;
// Shorter words in lower case are more often slips or slang than the names that they spell.
const SHORTEST_LOWER_CASE_NAME = 4;

const isUsuallyProper = ({ text }: Word) => usualPartOf(text) === "NNP";

const isHead = ({ key }: Word) => PLACE_HEADS.has(key) || ORGANIZATION_HEADS.has(key);

const leadsName = (word: Word) => isInitial(word) || TITLES.has(word.key) || word.key === "st";

/** In a Title Written Like This, a capital marks nothing. */
export function isTitleCase(words: Word[]): boolean {
  return words.every((word) => word.isCapitalised || isFunctionWord(word) || /^\d/.test(word.key));
}

/** Dates, numbers, "I" and "The" are capitalised or stand among capitals without being names. */
function isNeverName(word: Word): boolean {
  if (word.classes.some((name) => CALENDAR.includes(name))) return true;
  return /^\d|\d\d|^.\d$/.test(word.key) || (isFunctionWord(word) && !word.kind);
}

/** How many words from here make a name that the dictionary lists whole, such as "new york". */
function knownLengthAt(words: Word[], at: number): number {
  let { key } = words[at];
  let length = 0;
  for (let taken = 1; taken < LONGEST_KNOWN_NAME && words[at + taken]?.gap === " "; taken++) {
    key += ` ${words[at + taken].key}`;
    const kind = kindOfName(key);
    if (kind && (kind === "place" || words[at + taken].isCapitalised || !isOrdinary(words[at]))) {
      length = taken + 1;
    }
  }
  return length;
}

/** Whether capitalised words run from here to one such as "Market" or "Bank". */
function leadsToHead(words: Word[], at: number): boolean {
  const following = words.slice(at + 1, at + 1 + LONGEST_KNOWN_NAME);
  const end = following.find(
    (word) => word.gap !== " " || !word.isCapitalised || isFunctionWord(word) || isHead(word),
  );
  return end?.gap === " " && end.isCapitalised && isHead(end);
}

/** For a word whose capital proves nothing: is it a name all the same? */
function standsAsName(words: Word[], at: number, inTitle: boolean): boolean {
  const word = words[at];
  const next = wordAfter(words, at);
  if (leadsName(word) || RELATIVES.has(word.key)) return true;
  if (!isOrdinary(word)) {
    if (word.kind || isAcronym(word) || isUsuallyProper(word)) return true;
    return !looksInflected(word) && !word.key.split("-").some((part) => isOrdinary(lookUp(part)));
  }
  if (next?.isCapitalised && !isNeverName(next)) {
    if (PLACE_OPENERS.has(word.key)) return true;
    if (word.kind === "person" && !isOrdinary(next)) return true;
    if (!inTitle && isUsuallyProper(word) && leadsToHead(words, at)) return word.parts[0] !== "VB";
  }
  // "Mark called" and "Trip to China", but not "Mark the date" or "Gas Bill".
  if (!word.kind || !isUsuallyProper(word)) return false;
  if (word.ending) return true;
  if (next && !isFunctionWord(next)) return VERB_AFTER_SUBJECT.test(next.parts[0]);
  const before = wordBefore(words, at);
  if (!before) return !next || VERB_AFTER_SUBJECT.test(next.parts[0]);
  return BEFORE_PEOPLE.has(before.key) || isFunctionWord(before);
}

function startsName(words: Word[], at: number, inTitle: boolean): boolean {
  const word = words[at];
  if (!word.isCapitalised) {
    if (isOrdinary(word) || word.key.length < SHORTEST_LOWER_CASE_NAME) return false;
    const isDestination = words[at - 1]?.key === "to" && JOURNEYS.has(words[at - 2]?.key);
    return !!word.kind || (isDestination && /^\p{L}+$/u.test(word.key) && !looksInflected(word));
  }
  if (isNeverName(word)) return false;
  return word.opens || inTitle ? standsAsName(words, at, inTitle) : true;
}

/** How many words from `at` carry on the name that ends just before it. */
function continuation(words: Word[], at: number, inTitle: boolean): number {
  const [last, word, next] = [words[at - 1], words.at(at), wordAfter(words, at)];
  if (!word) return 0;
  const isShortened = leadsName(last);
  if (word.gap === " & ") return word.isCapitalised && !last.kind && !word.kind ? 1 : 0;
  if (word.gap !== " " && !(isShortened && /^\. ?$/.test(word.gap))) return 0;
  if (last.ending) return word.isCapitalised && isHead(word) ? 1 : 0;

  if (!word.isCapitalised) {
    if (!last.isCapitalised)
      return last.kind === "person" && word.kind === "person" && !isOrdinary(word) ? 1 : 0;
    const links = PARTICLES.has(word.key) || (word.key === "of" && isHead(last));
    return links && next?.isCapitalised && !isNeverName(next) ? 2 : 0;
  }
  if (isInitial(word)) return next?.isCapitalised || words[at + 1]?.gap.startsWith(".") ? 1 : 0;
  if (isNeverName(word) || (last.kind === "place" && word.kind === "place" && !isHead(word)))
    return 0;
  if (!inTitle || !isOrdinary(word) || isHead(word) || isShortened) return 1;
  const isSurname = last.kind === "person" && !next && isUsuallyProper(word);
  return isSurname || PLACE_OPENERS.has(last.key) || leadsToHead(words, at) ? 1 : 0;
}

/** The stretches of a sentence that are written like names. */
export function findNameSpans(words: Word[], inTitle: boolean): Span[] {
  const spans: Span[] = [];
  for (let from = 0; from < words.length; from++) {
    const length = knownLengthAt(words, from) || Number(startsName(words, from, inTitle));
    if (length === 0) continue;
    let to = from;
    for (let step = length; step > 0; step = continuation(words, to, inTitle)) to += step;
    spans.push({ from, to });
    from = to - 1;
  }
  return spans;
}
