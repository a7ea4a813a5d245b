import * as fc from "fast-check";
import { expect, test } from "vitest";

import { transcriptText } from "./joining";
import { timeSentences } from "./timing";

function rows(text, words, stretches = [[1000, 9000]]) {
  const heard = words.map(([word, startMs, endMs]) => ({ text: word, startMs, endMs }));
  const voiced = stretches.map(([startMs, endMs]) => ({ startMs, endMs }));
  const window = { startMs: 1000, endMs: 9000, voiced, runsOn: false };
  const sentences = timeSentences({ text, confidence: null, words: heard }, window);
  return sentences.map((sentence) => [sentence.startMs, sentence.endMs, sentence.text]);
}

test("word times place the sentences, even where the text spells a word another way", () => {
  const words = [
    ["at", 100, 300],
    ["five", 300, 700],
    ["take", 2000, 2300],
    ["five", 2300, 2800],
  ];
  expect(rows("At 5. Take five.", words)).toEqual([
    [1100, expect.any(Number), "At 5."],
    [3000, 3800, "Take five."],
  ]);
});

test("with no word times, a sentence ends at a real pause rather than the nearest dip", () => {
  const voiced = [
    [1200, 3000],
    [3032, 3600],
    [4100, 5500],
  ];
  expect(rows("Buy some rope. Fix the gate.", [], voiced)).toEqual([
    [1120, 3600, "Buy some rope."],
    [4020, 5500, "Fix the gate."],
  ]);
});

test("an engine that neither punctuates nor times word ends is split where the voice pauses", () => {
  const words = [
    ["buy", 100],
    ["rope", 700],
    ["fix", 1800],
    ["it", 2100],
  ];
  expect(
    rows("buy rope fix it", words, [
      [1100, 2200],
      [2780, 3400],
    ]),
  ).toEqual([
    [1100, 2200, "buy rope"],
    [2800, 3400, "fix it"],
  ]);
});

test("labels for sounds are not words", () => {
  expect(rows("[Music] ♪ ...", [])).toEqual([]);
  expect(rows("Hello <unk> there.", [])).toEqual([[1000, 9000, "Hello there."]]);
});

test("whatever an engine says, no word is lost and rows lie in order inside the window", () => {
  const time = fc.double({ min: -2000, max: 20_000, noNaN: true });
  const spelling = fc.constantFrom("go", "Stop.", "Why?", "İz", "好。", "…", "3.5", "");
  const word = fc.tuple(spelling, time, fc.option(time, { nil: undefined }));
  const letters = (text) => text.replace(/[^\p{L}\p{N}]/gu, "");
  fc.assert(
    fc.property(fc.array(word), fc.nat(10), (words, untimed) => {
      const text = words.map(([spelt]) => spelt).join(" ");
      const found = rows(text, words.slice(untimed), [
        [1200, 4000],
        [4500, 8000],
      ]);
      expect(letters(found.map((row) => row[2]).join(""))).toBe(letters(text));
      const times = [1000, ...found.flatMap(([start, end]) => [start, start + 1, end]), 9000];
      expect(times).toEqual(times.map(Math.round).sort((a, b) => a - b));
    }),
    { numRuns: 500 },
  );
});

test("running text has a paragraph for each long pause, and spaces where the script has them", () => {
  const spoken = [
    ["One.", 0],
    ["two", 1000],
    ["好。", 2000],
    ["走。", 3000],
    ["Later.", 9000],
  ];
  const sentences = spoken.map(([text, startMs]) => ({ text, startMs, endMs: startMs + 500 }));
  expect(transcriptText(sentences)).toBe("One. two\n好。走。\n\nLater.");
});
