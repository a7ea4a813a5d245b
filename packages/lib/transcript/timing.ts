import type { TextRange } from "@/packages/types/model";
import type { Heard, HeardWord, Sentence, TimeSpan } from "@/packages/types/speech";

import { clamp } from "../clamp";
import { sentenceRanges } from "../text/sentences";
import { totalLength, type SpeechWindow } from "./windows";

/** A word with its place in the text, and its times on the window's own clock. */
type PlacedWord = HeardWord & TextRange;

// What engines write for sounds that are not words: [BLANK_AUDIO], <unk>, ♪.
const SOUND_LABEL = /\[[^[\]]*\]|<[^<>\s]*>|[♪♫]/g;
const WORD_CHARACTER = /[\p{L}\p{N}]/u;
// Where an engine does not punctuate, a pause this long ends a sentence.
const SENTENCE_PAUSE_MS = 400;
// How many milliseconds of distance a pause makes up for with each one of its length.
const PAUSE_PULL = 4;
const NEAR_ENOUGH_MS = 500;
// A voice is noticed a moment after it begins, and playing from there would clip the first word.
const LEAD_IN_MS = 80;

const pausesIn = (voiced: TimeSpan[]): TimeSpan[] =>
  voiced.slice(1).map((next, at) => ({ startMs: voiced[at].endMs, endMs: next.startMs }));

/** Skips words that the text spells another way, as "five" in "5 pm". */
function placeWords(text: string, words: HeardWord[], offsetMs: number): PlacedWord[] {
  // A dotted capital I would grow by a character, and move every place after it.
  const fold = (value: string) => value.replaceAll("İ", "i").toLowerCase();
  const folded = fold(text);
  let from = 0;
  // How much text may lie before the next word: punctuation, and the words that were skipped.
  let reach = 0;
  return words.flatMap(({ text: spelling, startMs, endMs }) => {
    const word = fold(spelling.trim());
    const start = word ? folded.indexOf(word, from) : -1;
    reach += 4;
    if (start < 0 || text.slice(from, start).trim().length > reach) {
      reach += word.length;
      return [];
    }
    [from, reach] = [start + word.length, 0];
    const times = { startMs: offsetMs + startMs, endMs: endMs ? offsetMs + endMs : undefined };
    return { text: spelling, start, end: from, ...times };
  });
}

/** The pause just before a word: by the engine's times where it has both, else by the voice. */
function pauseBefore(word: PlacedWord, previous: PlacedWord, voiced: TimeSpan[]): TimeSpan {
  const heard = pausesIn(voiced).findLast(
    ({ startMs }) => startMs > previous.startMs && startMs < word.startMs,
  );
  return { startMs: previous.endMs ?? heard?.startMs ?? word.startMs, endMs: word.startMs };
}

/** The pause that best fits a break after this share of the words, taking speech as steady. */
function likelyPause(voiced: TimeSpan[], share: number): TimeSpan {
  let leftMs = totalLength(voiced) * share;
  const candidates = voiced.flatMap((stretch, at) => {
    const atMs = stretch.startMs + leftMs;
    leftMs = atMs - stretch.endMs;
    const isInside = atMs >= stretch.startMs && atMs <= stretch.endMs;
    const inside = isInside ? [{ startMs: atMs, endMs: atMs, cost: NEAR_ENOUGH_MS }] : [];
    const endMs = voiced.at(at + 1)?.startMs;
    if (endMs === undefined) return inside;
    const cost = Math.abs(leftMs) - PAUSE_PULL * (endMs - stretch.endMs);
    return [...inside, { startMs: stretch.endMs, endMs: endMs - LEAD_IN_MS, cost }];
  });
  return candidates.reduce((best, next) => (next.cost < best.cost ? next : best));
}

function findSentences(text: string, words: PlacedWord[], voiced: TimeSpan[]): TextRange[] {
  const isAfterPause = (word: PlacedWord, at: number) =>
    at > 0 && totalLength([pauseBefore(word, words[at - 1], voiced)]) >= SENTENCE_PAUSE_MS;
  const starts = [0, ...words.filter(isAfterPause).map(({ start }) => start)];
  const ranges = /[.,!?](\s|$)|[。、，！？।؟،]/.test(text)
    ? sentenceRanges(text)
    : starts.map((start, at) => ({ start, end: starts.at(at + 1) ?? text.length }));
  return ranges.filter(({ start, end }) => WORD_CHARACTER.test(text.slice(start, end)));
}

/** Turns what was heard into sentences that lie in order inside the window. */
export function timeSentences(heard: Heard, window: SpeechWindow): Sentence[] {
  const { voiced } = window;
  const text = heard.text.replace(SOUND_LABEL, (label) => " ".repeat(label.length));
  const hasTimes = heard.words.some(({ startMs }) => startMs > 0);
  const words = placeWords(text, hasTimes ? heard.words : [], window.startMs);
  const ranges = findSentences(text, words, voiced);

  const breaks = ranges.slice(1).map(({ start, end }) => {
    const at = words.findIndex((word) => word.start >= start && word.start < end);
    return at > 0 && !WORD_CHARACTER.test(text.slice(start, words[at].start))
      ? pauseBefore(words[at], words[at - 1], voiced)
      : likelyPause(voiced, start / text.length);
  });
  const opening = words.slice(0, 1).find(({ start }) => !WORD_CHARACTER.test(text.slice(0, start)));
  const firstMs = opening?.startMs ?? voiced[0].startMs - LEAD_IN_MS;
  const starts = [firstMs, ...breaks.map(({ endMs }) => endMs)];
  const lastMs = words.at(-1)?.endMs ?? voiced[voiced.length - 1].endMs;

  let reachedMs = window.startMs;
  return ranges.map(({ start, end }, at) => {
    // Engines overshoot; every sentence still gets a millisecond of its own.
    const latestMs = window.endMs - (ranges.length - 1 - at);
    const startMs = clamp(Math.round(starts[at]), reachedMs, latestMs - 1);
    const endMs = Math.round(breaks.at(at)?.startMs ?? lastMs);
    reachedMs = clamp(endMs, startMs + 1, latestMs);
    const sentence = text.slice(start, end).trim().replace(/\s+/g, " ");
    return { startMs, endMs: reachedMs, text: sentence, confidence: heard.confidence };
  });
}
