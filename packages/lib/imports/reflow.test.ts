import * as fc from "fast-check";
import { expect, test } from "vitest";

import { reflow } from "./reflow";

// In each text, "|" is a line break that should become a space and "^" one that should vanish.
test.each([
  [
    "a paragraph under a heading",
    "Mooring\nThe owner keeps the boat tied up at the pontoon in|Falmouth and shows the papers to the warden there.|Fees are due in March.\nVisitors report to the office before they come ashore.",
  ],
  [
    "a list",
    "Before you leave the harbour, see to all of these\n• check the oil and the level of the coolant first\n2. tell somebody when you expect to be back",
  ],
  ["short lines", "eggs\nflour\nbrown sugar"],
  [
    "a receipt",
    "NORTH PIER CHANDLERY AND FUEL\n-SALES RECEIPT NUMBER FOUR-\nRope 12 mm Blue 4 x 3.10 12.40\nShackle Steel Small 2 x 1.95 3.90",
  ],
  [
    "whole sentences, one to a line",
    "The tide turns at a quarter past four.\nThe lock gates open about an hour later.",
  ],
  ["paragraphs", "The first one ends here.\n\nThe second one follows."],
  ["Japanese", "明日の朝は七時に港へ行って北の島へ^渡る船に乗ります。"],
  ["a name with a hyphen", "The second boat belongs to Anna Berg-^Lindqvist."],
  ["a compound that the text spells elsewhere", "Use one-half of the tin now and one-^half later."],
])("%s", (_kind, text) => {
  expect(reflow(text.replace(/[|^]/g, "\n"))).toBe(text.replaceAll("|", " ").replaceAll("^", ""));
});

test.each([
  ["insur- \r\n ance", "insurance"],
  ["insur\u00ad\nance", "insurance"],
  ["insur-\n\nance", "insurance"],
  ["страхо-\nвание", "страхование"],
  ["ملفPDFاألول", "ملف PDF الأول"],
  ["\uf0b7 Flag \u{f03d9}", "• Flag"],
  [
    "The boat lies at the far end of the\n\npontoon.",
    "The boat lies at the far end of the pontoon.",
  ],
  ["pages 4-\n9", "pages 4-\n9"],
  ["o\ufb03ce \0of 5 m²", "office of 5 m²"],
])("%j reads %j", (printed, text) => {
  expect(reflow(printed)).toBe(text);
});

test("only spaces and hyphens ever change", () => {
  const piece = fc.constantFrom(
    "the long harbour wall ",
    "Pier",
    "4.20",
    "港",
    ".",
    "-",
    "-\n",
    "\n",
  );
  const marks = (text) => text.replace(/[\s-]/g, "");
  fc.assert(
    fc.property(fc.string({ unit: piece, size: "medium" }), (text) => {
      expect(marks(reflow(text))).toBe(marks(text));
    }),
  );
});
