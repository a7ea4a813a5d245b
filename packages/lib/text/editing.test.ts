import { expect, test } from "vitest";

import { continueList, toggleFence, toggleLineStyle } from "./editing";

// A bar is the caret, and two bars are a selection.
const read = (shown) => ({
  text: shown.replaceAll("|", ""),
  selection: {
    start: shown.indexOf("|"),
    end: Math.max(shown.indexOf("|"), shown.lastIndexOf("|") - 1),
  },
});
const show = ({ text, selection: { start, end } }) =>
  `${text.slice(0, start)}|${text.slice(start, end)}${end > start ? "|" : ""}${text.slice(end)}`;

test.each([
  ["|", "- [ ] |"],
  ["a\nm|ilk\nb", "a\n- [ ] milk|\nb"],
  ["- [x] mi|lk", "milk|"],
  ["|- milk\neggs|", "- [ ] milk\n- [ ] eggs|"],
  ["|\nb", "- [ ] |\nb"],
])("the checklist toggle turns %j into %j", (before, after) => {
  expect(show(toggleLineStyle(read(before), "task"))).toBe(after);
});

test.each([
  ["go |early |now", "go **|early|** now"],
  ["go **|early|** now", "go |early| now"],
  ["go |", "go **|**"],
])("bold turns %j into %j", (before, after) => {
  expect(show(toggleFence(read(before), "**"))).toBe(after);
});

test.each([
  ["- [x] milk|", "- [x] milk\n- [ ] |"],
  ["9. dig|\nend", "9. dig\n10. |\nend"],
  ["- milk\n- |", "- milk\n|"],
  ["plain|", null],
  ["|- milk", null],
])("Return turns %j into %j", (before, after) => {
  const continued = continueList(read(before), before.replace("|", "\n"));
  expect(continued && show(continued)).toBe(after);
});
