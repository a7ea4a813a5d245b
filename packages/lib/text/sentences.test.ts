import * as fc from "fast-check";
import { expect, test } from "vitest";

import { sentenceRanges } from "./sentences";

const split = (text) => sentenceRanges(text).map(({ start, end }) => text.slice(start, end));

test.each([
  ["Buy rope. |Fix the gate! |Is it Friday?"],
  ["went for a run. |felt good"],
  ["Dr. Okafor met Mrs. Lind on Elm St. today. |They talked."],
  ["We live on Elm St. |The bus stops there."],
  ["St. Ives was full. |J. R. Hale drove."],
  ["It starts at 9 a.m. sharp. |We left at 5 p.m. |It rained."],
  ["The U.S. Navy came, e.g. Tom. |See fig. 3 and No. 12."],
  ["I said no. |Ada agreed."],
  ["It cost 3.50 at shop.example.org. |Cheap."],
  ["1. Soak the beans. |Then boil them."],
  ["“Why?” she asked. |“Because.” |He left."],
  ["Well... maybe not… |Later, then."],
  ["The house is Ada's. |Ben rents it."],
  ["今天下雨。|明天呢？|「不知道。」|好!|走吧"],
  ["आज बारिश है। |कल धूप होगी।"],
  ["هل وصلت؟ |نعم."],
  ["Seeds\r\n\r\n|dill\n|basil"],
])("splits %j", (marked) => {
  expect(split(marked.replaceAll("|", ""))).toEqual(marked.split("|").map((part) => part.trim()));
});

test("blank text has no sentences", () => {
  expect(split(" \n\t")).toEqual([]);
});

test("no input throws or loses text", () => {
  const unit = fc.oneof(
    fc.constantFrom(..." \n.!?…”)。1aA", "Dr", "e.g", "The", "😀", "雨"),
    fc.string({ unit: "binary", maxLength: 2 }),
  );
  const inked = (text) => text.replace(/\s/g, "");
  fc.assert(
    fc.property(fc.string({ unit, maxLength: 80, size: "max" }), (text) => {
      const sentences = split(text);
      expect(inked(sentences.join(""))).toBe(inked(text));
      for (const sentence of sentences) expect(sentence).toMatch(/^\S(.*\S)?$/);
    }),
  );
});

test.each([".", "a.", "A. ", " ", "Dr. ", "”"])("a very long run of %j is one pass", (unit) => {
  expect(sentenceRanges(`x${unit.repeat(200_000)}`).length).toBeLessThan(3);
});
