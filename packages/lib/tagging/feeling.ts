import Sentiment from "sentiment";

const afinn = new Sentiment();

const STRONGEST_WORD = 5;
// The list gives 1 or -1 to errand words such as "pay", "cancel" and "want".
const WEAKEST_FEELING = 2;
// The library turns a word around only directly after one of a few negations.
const NEGATION =
  /\b(?:not|never|cannot|no longer|(?:[a-z]{2,6})n't)(?: (?:a|all|at|be|even|feel|really|so|that|too|very)\b){0,3}/gi;
const LIKE_AS_COMPARISON = /(?<!\b(?:i|we|you|they|not|really|do|did) )\blike\b/gi;

/** An English sentence's score from -1 to 1, or null if it has no word of feeling. */
export function feelingOf(sentence: string): number | null {
  const plain = sentence.replace(NEGATION, "not").replace(LIKE_AS_COMPARISON, "as");
  const weights = afinn.analyze(plain).calculation.flatMap((word) => Object.values(word));
  if (!weights.some((weight) => Math.abs(weight) >= WEAKEST_FEELING)) return null;
  return Math.tanh((1.3 * weights.reduce((sum, weight) => sum + weight)) / STRONGEST_WORD);
}
