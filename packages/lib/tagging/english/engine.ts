import { detect } from "tinyld/light";

import { UNKNOWN_LANGUAGE } from "@/packages/constants/languages";
import type { LanguageEngine, SentenceReading } from "@/packages/types/analyzer";

import { ENGLISH } from "../analyzer";
import { feelingOf } from "../feeling";
import { findNames } from "./names";
import { nounAt } from "./nouns";
import { isOrdinary, wordsOf } from "./words";

const SAMPLE_CHARS = 400;
// Shares of a text's words that are in the dictionary. Between the two, letter patterns decide.
const SURELY_ENGLISH = 0.75;
const SURELY_NOT_ENGLISH = 0.4;
const FEW_WORDS = 4;
const OTHER_SCRIPT = /(?![A-\u024F])\p{L}/u;

function languageOf(text: string): string | null {
  const sample = text.slice(0, SAMPLE_CHARS);
  // Names and numbers belong to no language.
  const words = wordsOf(sample).filter(
    (word) => !/\d/.test(word.key) && (isOrdinary(word) || !(word.isCapitalised || word.kind)),
  );
  if (words.length === 0) return null;
  const known = words.filter((word) => isOrdinary(word) || word.classes.length > 0);
  const share = known.length / words.length;
  if (share >= SURELY_ENGLISH) return ENGLISH;
  // A shopping list has few words that any dictionary holds.
  const mayBeJotting = words.length === 1 || known.some(({ key }) => key.length > 2);
  if (words.length <= FEW_WORDS && mayBeJotting && !OTHER_SCRIPT.test(sample)) return null;
  return share < SURELY_NOT_ENGLISH ? UNKNOWN_LANGUAGE : detect(sample) || null;
}

function readEnglish(sentence: string): SentenceReading {
  const words = wordsOf(sentence);
  const names = findNames(words);
  const nouns = words.map((_, at) => nounAt(words, at));
  for (const { from, to } of names) nouns.fill(undefined, from, to);
  return {
    names,
    nouns: nouns.filter((noun) => noun !== undefined),
    sentimentScore: feelingOf(sentence) ?? 0,
  };
}

/** Keeps to listed names. Many first names are words elsewhere, so one that opens a sentence is passed over. */
function readOtherLanguage(sentence: string): SentenceReading {
  const names = wordsOf(sentence).flatMap((word) => {
    const { kind, text, isCapitalised, opens } = word;
    if (!kind || !isCapitalised || isOrdinary(word) || (opens && kind === "person")) return [];
    return [{ kind, name: text, isGuess: false }];
  });
  return { names, nouns: [], sentimentScore: null };
}

export const englishEngine: LanguageEngine = {
  languageOf: async (text) => languageOf(text),
  read: async (sentences, language) =>
    sentences.map(language === ENGLISH ? readEnglish : readOtherLanguage),
};
