import { expect, test } from "vitest";

import { parseLine } from "@/packages/lib/text/markdown";

import { rowsOf } from "./note-rows";

const rows = (text) => rowsOf({ block: parseLine(text) });

test("an ordinary paragraph, and a checklist item of any length, keep one row", () => {
  expect(rows("The tide turned. ".repeat(100))).toHaveLength(1);
  expect(rows(`- [ ] ${"Coil the rope. ".repeat(500)}`)).toHaveLength(1);
});

test.each(["The tide turned. ", "潮が変わった。", "tide "])(
  "a wall of “%s” is cut between its parts, and loses nothing",
  (part) => {
    const texts = rows(part.repeat(3000)).map(({ block }) => block.text);
    expect(texts.join("")).toBe(part.repeat(3000));
    expect(texts.filter((text) => text.length > 3100 || !text.startsWith(part))).toEqual([]);
  },
);

test("emphasis goes on across a cut", () => {
  const spans = rows("Then **we rowed. We rested.** ".repeat(200)).flatMap((row) => row.spans);
  const bold = spans.filter(({ style }) => style === "bold").map(({ text }) => text);
  expect(bold.length).toBeGreaterThan(200);
  expect(bold.join("")).toBe("we rowed. We rested.".repeat(200));
});
