import type { TextRange } from "@/packages/types/model";

import { findMatches, mergeRanges, type Match } from "./marks";
import type { Clause } from "./query";

export interface Snippet {
  text: string;
  marks: TextRange[];
}

// A card shows three short lines, so a match must come early to be seen on a small phone.
const LEAD_CHARS = 24;
const CHARS_IN_VIEW = 64;
const SNIPPET_CHARS = 200;
const ANCHORS_TRIED = 200;
const CONTINUES_A_CHARACTER = /^[\p{M}\u200d\udc00-\udfff]/u;

/** The first match from which the most clauses are in view. */
function anchorOf(matches: Match[]): Match | undefined {
  let best = { anchor: matches.at(0), clauses: 1 };
  matches.slice(0, ANCHORS_TRIED).forEach((anchor, from) => {
    const seen = new Set<number>();
    for (let at = from; matches[at]?.start < anchor.start + CHARS_IN_VIEW; at++) {
      seen.add(matches[at].clause);
    }
    if (seen.size > best.clauses) best = { anchor, clauses: seen.size };
  });
  return best.anchor;
}

/** The start of the next word if that is near, or else of the next character. */
function cutAfter(text: string, from: number): number {
  const space = text.slice(from, from + LEAD_CHARS).indexOf(" ");
  if (space >= 0) return from + space + 1;
  let cut = from;
  while (CONTINUES_A_CHARACTER.test(text.charAt(cut))) cut++;
  return Math.min(cut, text.length);
}

/** The stretch of the text around its matches, exactly as it was written. */
export function cutSnippet(text: string, clauses: Clause[]): Snippet {
  const matches = findMatches(text, clauses);
  const anchor = clauses.length > 1 ? anchorOf(matches) : matches.at(0);
  const isInView = !anchor || anchor.start <= LEAD_CHARS || anchor.end <= CHARS_IN_VIEW;
  const from = isInView ? 0 : cutAfter(text, anchor.start - LEAD_CHARS);
  const to = cutAfter(text, from + SNIPPET_CHARS);

  const opening = from > 0 ? "…" : "";
  const shown = opening + text.slice(from, to).trimEnd();
  const shift = opening.length - from;
  const marks = mergeRanges(matches)
    .filter(({ start, end }) => end > from && start + shift < shown.length)
    .map(({ start, end }) => ({
      start: Math.max(start, from) + shift,
      end: Math.min(end + shift, shown.length),
    }));
  return { text: to < text.length ? `${shown}…` : shown, marks };
}
