import type { NoteLine } from "@/packages/lib/memories/checklist";
import { parseSpans, type Span } from "@/packages/lib/text/markdown";
import { sentenceRanges } from "@/packages/lib/text/sentences";

// A row is drawn whole, so a pasted wall of text is spread over rows of about a screenful.
const LONGEST_ROW_CHARS = 3000;
const SCREENFUL_CHARS = 600;

export interface NoteRow extends NoteLine {
  /** Set on a piece of a long paragraph, whose emphasis may have begun in the piece before. */
  spans?: Span[];
}

/** Cuts between sentences, or between words where no sentence ends. */
function cutParagraph(paragraph: string): Span[][] {
  const pieces: Span[][] = [];
  let piece: Span[] = [];
  let length = 0;
  for (const { style, text } of parseSpans(paragraph)) {
    const [, ...laterSentences] = sentenceRanges(text);
    const starts = new Set(laterSentences.map(({ start }) => start));
    let from = 0;
    for (let at = 0; at < text.length; at++, length++) {
      if (length < SCREENFUL_CHARS) continue;
      if (starts.has(at) || (length >= LONGEST_ROW_CHARS && text[at - 1] === " ")) {
        pieces.push([...piece, { style, text: text.slice(from, at) }]);
        [piece, length, from] = [[], 0, at];
      }
    }
    piece.push({ style, text: text.slice(from) });
  }
  return [...pieces, piece];
}

export function rowsOf(line: NoteLine): NoteRow[] {
  const { block } = line;
  if (block.kind !== "paragraph" || block.text.length <= LONGEST_ROW_CHARS) return [line];
  return cutParagraph(block.text).map((spans) => ({
    block: { ...block, text: spans.map(({ text }) => text).join("") },
    spans,
  }));
}
