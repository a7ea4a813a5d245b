import { HANGUL, KANA_AND_HAN } from "../text/scripts";
import { sentenceRanges } from "../text/sentences";
import { countShared, traceWords, wordsOf } from "./words";

const QUESTION_MARK = /[?？؟]/;
const ASKING = "how|whats?|when|wheres?|which|whos?|whose|why";
const HELPING = "is|are|was|were|do|does|did|can|could|should|would|will|has|have";
const PRONOUN = "i|you|he|she|it|we|they";
/** "How long do", "what is". */
const INVERTED = new RegExp(`^(?:${ASKING})(?: (?!(?:${PRONOUN}) )\\w+)? (?:${HELPING}) `);
const MAY_ASK = new RegExp(`^(${ASKING}|${HELPING}) \\S+`);

/** A question that comes back as a statement has been answered. */
function answersIt(source: string, polished: string): boolean {
  if (QUESTION_MARK.test(polished)) return false;
  if (QUESTION_MARK.test(source.slice(-1))) return true;
  // "Did the laundry" and "what a day" only look like questions, and keep their order of words.
  const [before, after] = [source, polished].map((text) => wordsOf(text).join(" "));
  const inverted = INVERTED.exec(before);
  if (inverted) return !after.includes(inverted[0]);
  const opening = MAY_ASK.exec(before);
  return opening !== null && !after.includes(opening[0]) && !after.startsWith(opening[1]);
}

/** Where `text` has more sentences than `other`, the words of those that `other` hardly shares. */
function extraSentences(text: string, other: string): string[][] {
  const sentences = sentenceRanges(text).map(({ start, end }) => wordsOf(text.slice(start, end)));
  if (sentences.length <= sentenceRanges(other).length) return [];
  const isTraced = traceWords(sentences.flat(), wordsOf(other));
  return sentences.filter(
    ({ length }) => isTraced.splice(0, length).filter(Boolean).length < length / 3,
  );
}

const addsSentence = (source: string, polished: string) =>
  extraSentences(polished, source).length > 0;

/** An "Um, okay." may go. */
const dropsSentence = (source: string, polished: string) =>
  extraSentences(source, polished).some(({ length }) => length > 3);

/** A short line may change by a few words, a long one by about a third. */
function changesTooMuch(source: string, polished: string): boolean {
  const [before, after] = [wordsOf(source), wordsOf(polished)];
  const changed = Math.max(before.length, after.length) - countShared(after, before);
  return changed > 3 + before.length / 3;
}

/** Whether each polished line still says what its source did, as far as words can tell. */
export function isFaithfulPolish(source: string[], polished: string[]): boolean {
  const before = source.flatMap(wordsOf);
  if (countShared(polished.flatMap(wordsOf), before) < before.length / 2) return false;
  const faults = [answersIt, addsSentence, dropsSentence, changesTooMuch];
  return !source.some((line, at) => faults.some((fault) => fault(line, polished[at])));
}

// A Chinese, Japanese or Korean character says about as much as three letters.
const DENSE = new RegExp(`[${KANA_AND_HAN}${HANGUL}]`, "g");
const bulkOf = (text: string) => text.replace(DENSE, "...").length;

/** No words can be compared across languages, but a summary or an essay shows in its length. */
export function isLikelyTranslation(source: string[], translated: string[]): boolean {
  return source.every((line, at) => {
    const bulks = [bulkOf(line), bulkOf(translated[at])];
    return Math.max(...bulks) <= 30 + 2.5 * Math.min(...bulks);
  });
}
