import type { TextRange } from "@/packages/types/model";

import { parseLine } from "./markdown";

export interface Editing {
  text: string;
  selection: TextRange;
}

const LINE_MARKERS = { task: "- [ ] ", bullet: "- ", heading: "## " };
export type LineStyle = keyof typeof LINE_MARKERS;

const caretAt = (place: number): TextRange => ({ start: place, end: place });

const splice = (text: string, { start, end }: TextRange, middle: string) =>
  text.slice(0, start) + middle + text.slice(end);

/** The whole lines that a selection touches. */
function linesAround(text: string, { start, end }: TextRange): TextRange {
  const lineEnd = text.indexOf("\n", end);
  return {
    start: start === 0 ? 0 : text.lastIndexOf("\n", start - 1) + 1,
    end: lineEnd === -1 ? text.length : lineEnd,
  };
}

/** Gives the selected lines a style, or takes it off where they all have it. */
export function toggleLineStyle({ text, selection }: Editing, style: LineStyle): Editing {
  const lines = linesAround(text, selection);
  const blocks = text.slice(lines.start, lines.end).split("\n").map(parseLine);
  const marker = blocks.every(({ kind }) => kind === style) ? "" : LINE_MARKERS[style];
  const styled = blocks.map((block) => marker + block.text).join("\n");
  return { text: splice(text, lines, styled), selection: caretAt(lines.start + styled.length) };
}

/** Puts a fence such as ** around the selected words, or takes it away. */
export function toggleFence({ text, selection }: Editing, fence: string): Editing {
  const selected = text.slice(selection.start, selection.end);
  const words = selected.trim();
  const start = selection.start + selected.indexOf(words);
  const end = start + words.length;
  const isFenced = text.endsWith(fence, start) && text.startsWith(fence, end);
  const shift = isFenced ? -fence.length : fence.length;
  return {
    text: isFenced
      ? splice(text, { start: start + shift, end: end - shift }, words)
      : splice(text, { start, end }, fence + words + fence),
    selection: { start: start + shift, end: end + shift },
  };
}

/** After Return in a list: starts the next item, or ends the list at an empty one. Null for other typing. */
export function continueList(before: Editing, typed: string): Editing | null {
  if (typed.length !== before.text.length + 1) return null;
  // Some keyboards report the caret's move before the new text, others after it.
  const caret = [before.selection.start, before.selection.start - 1].find(
    (place) => typed[place] === "\n" && typed === splice(before.text, caretAt(place), "\n"),
  );
  if (caret === undefined) return null;

  const line = linesAround(before.text, caretAt(caret));
  const { kind, marker, text } = parseLine(before.text.slice(line.start, line.end));
  if (kind === "paragraph" || kind === "heading" || caret < line.start + marker.length) return null;
  if (text === "") return { text: splice(before.text, line, ""), selection: caretAt(line.start) };

  const next = marker.replace(/x/i, " ").replace(/\d+/, (number) => String(Number(number) + 1));
  return {
    text: splice(before.text, caretAt(caret), `\n${next}`),
    selection: caretAt(caret + 1 + next.length),
  };
}
