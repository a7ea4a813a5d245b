/** Notes are read a line at a time, so a line break is always a line break and nothing is markup by accident. */
export type BlockKind = "heading" | "task" | "bullet" | "numbered" | "quote" | "paragraph";

/** One line: `marker + text` is that line exactly. */
export interface Block {
  kind: BlockKind;
  marker: string;
  text: string;
}

export type SpanStyle = "plain" | "bold" | "italic" | "code" | "struck";

export interface Span {
  style: SpanStyle;
  text: string;
}

const MARKERS: [BlockKind, RegExp][] = [
  ["heading", /^#{1,6}\s+/],
  ["task", /^\s*(?:[-*+•–]\s?)?\[[ xX]?\](?:\s+|$)/],
  ["bullet", /^\s*[-*+•]\s+/],
  ["numbered", /^\s*\d{1,3}[.)]\s+/],
  ["quote", /^>\s+/],
];

const FENCES: Record<string, SpanStyle> = {
  "**": "bold",
  "~~": "struck",
  "*": "italic",
  _: "italic",
  "`": "code",
};

// A fence must hug its words and stand clear of others, so 2*3*4 and snake_case_name stay as typed.
// The bound on its length keeps a line of unmatched fences from taking quadratic time.
const EMPHASIS =
  /(?<![\p{L}\p{N}*_/])(\*\*|~~|[*_`])(?![\s*_])(.{1,500}?)(?<!\s)\1(?![\p{L}\p{N}*_])/gu;

export function parseLine(line: string): Block {
  for (const [kind, pattern] of MARKERS) {
    const marker = pattern.exec(line)?.[0];
    if (marker) return { kind, marker, text: line.slice(marker.length) };
  }
  return { kind: "paragraph", marker: "", text: line };
}

export function parseBlocks(text: string): Block[] {
  return text.split(/\r\n?|\n/).map(parseLine);
}

export function parseSpans(text: string): Span[] {
  const spans: Span[] = [];
  let from = 0;
  for (const match of text.matchAll(EMPHASIS)) {
    spans.push({ style: "plain", text: text.slice(from, match.index) });
    spans.push({ style: FENCES[match[1]], text: match[2] });
    from = match.index + match[0].length;
  }
  spans.push({ style: "plain", text: text.slice(from) });
  return spans.filter((span) => span.text !== "");
}

export function isChecklistItem({ kind, text }: Block): boolean {
  return kind === "task" && text.trim() !== "";
}

export function isTicked({ marker }: Block): boolean {
  return /x/i.test(marker);
}

/** The words of a note without its markup, line for line. */
export function toPlainText(text: string): string {
  return parseBlocks(text)
    .map((block) => {
      const words = parseSpans(block.text).map((span) => span.text);
      return (block.kind === "numbered" ? block.marker : "") + words.join("");
    })
    .join("\n");
}
