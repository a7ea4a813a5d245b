import * as fc from "fast-check";
import { expect, test } from "vitest";

import { parseBlocks, parseSpans, toPlainText } from "./markdown";

const markup = fc.constantFrom(..."** * _ ` ~~ # - [ ] > 1.".split(" "), "- [ ] ", " ", "\n");
const anyNote = fc
  .array(fc.oneof(markup, fc.string({ unit: "binary", maxLength: 4 }), fc.lorem()), {
    maxLength: 40,
  })
  .map((parts) => parts.join("").replaceAll("\r", ""));

test("blocks give back every character of any text", () => {
  fc.assert(
    fc.property(anyNote, (note) => {
      const lines = parseBlocks(note).map(({ marker, text }) => marker + text);
      expect(lines.join("\n")).toBe(note);
    }),
    { numRuns: 1000 },
  );
});

test("spans drop nothing from any text but their fences", () => {
  const withoutFences = (text) => text.replace(/[*_`~]/g, "");
  fc.assert(
    fc.property(anyNote, (note) => {
      const words = parseSpans(note).map(({ text }) => text);
      expect(withoutFences(words.join(""))).toBe(withoutFences(note));
    }),
    { numRuns: 1000 },
  );
});

test("each kind of line is told apart", () => {
  const note = "## Plan\n- [x] dig\n[] sow\n* water\n2) wait\n> patience\n#garden\n-5 degrees";
  expect(
    parseBlocks(note)
      .map(({ kind }) => kind)
      .join(" "),
  ).toBe("heading task task bullet numbered quote paragraph paragraph");
});

test("emphasis is read where it is meant", () => {
  expect(parseSpans("**a** _b_ *c* `d` ~~e~~").filter(({ text }) => text !== " ")).toEqual([
    { style: "bold", text: "a" },
    { style: "italic", text: "b" },
    { style: "italic", text: "c" },
    { style: "code", text: "d" },
    { style: "struck", text: "e" },
  ]);
});

test.each(["2*3*4 and 2 * 3 * 4", "snake_case_name", "example.org/_a_/b", "*unclosed", "<i>x</i>"])(
  "%s stays as typed",
  (text) => expect(toPlainText(text)).toBe(text),
);
