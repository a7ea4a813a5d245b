import Sentiment from "sentiment";

const afinn = new Sentiment();

const STRONGEST_WORD = 5;
// The list gives 1 or -1 to errand words such as "pay", "cancel" and "want".
const WEAKEST_FEELING = 2;

/** An English sentence's score from -1 to 1, or null if it has no word of feeling. */
export function feelingOf(sentence: string): number | null {
  const weights = afinn.analyze(sentence).calculation.flatMap((word) => Object.values(word));
  if (!weights.some((weight) => Math.abs(weight) >= WEAKEST_FEELING)) return null;
  return Math.tanh((2 * weights.reduce((sum, weight) => sum + weight)) / STRONGEST_WORD);
}
