import { lookUp, type Entry } from "./dictionary";

export interface Word extends Entry {
  /** As written, without an ending such as 's or 'll. */
  text: string;
  /** In lower case. */
  key: string;
  /** The spaces and marks between this word and the one before. */
  gap: string;
  ending: string;
  isCapitalised: boolean;
  /** Stands where any word would take a capital. */
  opens: boolean;
}

const WORD =
  /(?:\p{L}\.)+\p{L}(?![\p{L}\p{N}])|[\p{L}\p{N}][\p{L}\p{M}\p{N}]*(?:['&-][\p{L}\p{M}\p{N}]+)*/gu;
const ENDING = /(?:'(?:s|d|m|ll|re|ve)|n't)$/i;
const OPENING_MARK = /[:!?"“‘([|•*>–—…]|\s[-']|--|\.\.|[\u2600-\u27BF\uD83C-\uD83E]/;
const FUNCTION_PART = /^(?:CC|DT|EX|IN|MD|PDT|PRP|TO|UH|W)/;
const INFLECTED = /..(?:ed|ing|ly|est|ous|ful|less|able|ish|ive|ize|ise)$/;

/** "US" is not "us", and what is left of "won't" is not "won". */
function headwordOf(text: string, key: string, ending: string): string {
  if (text === "US" || key === "u.s" || key === "u.s.a") return "usa";
  return /^n/i.test(ending) ? "would" : key;
}

/** "Lisbon-Porto" and "Lisbon-based" hold a place; "Jean-Luc" is one word. */
const partRoutes = (prose: string) =>
  prose.replace(/\p{Lu}\p{Ll}{3,20}-(?!(?:up)?on-)/gu, (start) =>
    lookUp(start.slice(0, -1).toLowerCase()).kind === "place" ? start.replace("-", ", ") : start,
  );

export function wordsOf(prose: string): Word[] {
  const words: Word[] = [];
  const sentence = prose.includes("-") ? partRoutes(prose) : prose;
  let end = 0;
  for (const { 0: written, index } of sentence.matchAll(WORD)) {
    const gap = sentence.slice(end, index);
    end = index + written.length;
    const ending = written.includes("'") ? (ENDING.exec(written)?.[0] ?? "") : "";
    const text = written.slice(0, written.length - ending.length);
    const key = text.toLowerCase();
    const { parts, classes, kind } = lookUp(headwordOf(text, key, ending));
    const opens = words.length === 0 || (gap !== " " && OPENING_MARK.test(gap));
    words.push({
      parts,
      classes,
      kind,
      text,
      key,
      gap,
      ending,
      isCapitalised: text !== key,
      opens,
    });
  }
  return words;
}

export const isOrdinary = ({ parts }: Entry): boolean => parts.length > 0;

/** "The", "of", "she", "would" and their like. */
export const isFunctionWord = ({ parts }: Word): boolean => FUNCTION_PART.test(parts[0] ?? "");

export const isDeterminer = (word: Word | undefined): boolean =>
  word?.parts[0] === "DT" || word?.parts[0] === "PRP$";

/** Ends as verbs, adverbs and adjectives do, which is all there is to go on for an unknown word. */
export const looksInflected = ({ key }: Word): boolean => INFLECTED.test(key);

export const isInitial = ({ text, kind }: Word): boolean =>
  !kind && text !== "I" && /^(?:\p{Lu}\.)*\p{Lu}$/u.test(text);

export const isAcronym = ({ text, isCapitalised }: Word): boolean =>
  isCapitalised && text.length > 1 && text === text.toUpperCase();

/** The word before this one, if only a space parts them. */
export const wordBefore = (words: Word[], at: number): Word | undefined =>
  words[at]?.gap === " " ? words[at - 1] : undefined;

export const wordAfter = (words: Word[], at: number): Word | undefined =>
  words[at + 1]?.gap === " " ? words[at + 1] : undefined;
