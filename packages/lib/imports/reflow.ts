import { KANA_AND_HAN, THAI_AND_LAO, WIDE_FORMS } from "../text/scripts";
import { plainLines } from "./plain-lines";

// How many lines each way show how wide the column is.
const NEIGHBOURS = 3;
// Narrower than this it is a list or a sign, whose line breaks are meant.
const MIN_COLUMN = 28;

const UNSPACED = new RegExp(`[${THAI_AND_LAO}${KANA_AND_HAN}${WIDE_FORMS}]`);
const DOUBLE_WIDTH = /[\u3000-\u9fff\uac00-\ud7af\uff00-\uff60]/g;
const LIST_ITEM = /^(?:[-*+•●○◦▪■–—]\s|\(?(?:\d{1,3}|[a-z])[.)]\s)/;
const SENTENCE_END = /[.!?:。！？؟]["'”’»)」]?$/;

const widthOf = (line: string) => line.length + (line.match(DOUBLE_WIDTH)?.length ?? 0);

/** Tells "well-/known" from "insur-/ance" by how the rest of the text spells its words. */
function compoundJudge(lines: string[]): (head: string, tail: string) => boolean {
  let words: Set<string> | undefined;
  return (head, tail) => {
    if (!words) {
      words = new Set();
      for (const [at, line] of lines.entries()) {
        const found = line.toLowerCase().match(/\p{L}+(?:-\p{L}+)*/gu) ?? [];
        const whole = found.slice(
          lines[at - 1]?.endsWith("-") ? 1 : 0,
          line.endsWith("-") ? -1 : undefined,
        );
        for (const word of whole) words.add(word);
      }
    }
    return !words.has(head + tail) && words.has(`${head}-${tail}`);
  };
}

/** Receipts, tables and headings are mostly capitals and figures. */
function isProse(line: string): boolean {
  const words = line.split(" ").length;
  const plainWords = line.match(/(?:^| )[\p{Ll}\p{Lo}]/gu)?.length ?? 0;
  return (words > 3 && plainWords * 2 >= words) || UNSPACED.test(line);
}

/** Whether the line stops only because the next word did not fit. */
function wraps(line: string, next: string, column: number, isInParagraph: boolean): boolean {
  if (column < MIN_COLUMN || LIST_ITEM.test(next)) return false;
  const nextWord = UNSPACED.test(next[0]) ? 2 : next.split(" ", 1)[0].length + 1;
  const fill = (widthOf(line) + nextWord) / column;
  if (SENTENCE_END.test(line.slice(-2))) return fill > 0.95 && isInParagraph && isProse(line);
  const runsOn = /^\p{Ll}/u.test(next) && !/\d/.test(line.slice(-1));
  return runsOn ? fill > 0.75 && (isInParagraph || isProse(line)) : fill > 0.85 && isProse(line);
}

/** Turns printed lines into paragraphs: mends words split at a line's end, and keeps the breaks that are meant. */
export function reflow(text: string): string {
  const lines = plainLines(text);
  const widths = lines.map(widthOf);
  const isCompound = compoundJudge(lines);
  let isInParagraph = false;

  function withEnding(line: string, at: number): string {
    const [below = "", further = ""] = lines.slice(at + 1, at + 3);
    // A sentence may run on over a page or a column, which leaves an empty line.
    const next = below || (/^\p{Ll}/u.test(further) ? further : "");
    const head = line.endsWith("-") && /\p{L}+(?=-$)/u.exec(line.slice(-40))?.[0];
    const tail = head && /^\p{Ll}\p{L}*/u.exec(next)?.[0];
    if (head && tail) return isCompound(head.toLowerCase(), tail) ? line : line.slice(0, -1);
    if (!next) return `${line}\n\n`;

    const column = Math.max(...widths.slice(Math.max(at - NEIGHBOURS, 0), at + NEIGHBOURS + 1));
    // Before a capital the hyphen may be meant, and search finds the word either way.
    if (head && !line.startsWith("-") && widths[at] > column * 0.75) return line;
    if (!wraps(line, next, column, isInParagraph)) return line + (below ? "\n" : "\n\n");
    return UNSPACED.test(line.slice(-1)) && UNSPACED.test(next[0]) ? line : `${line} `;
  }

  const pieces = lines.map((line, at) => {
    const piece = line && withEnding(line, at);
    if (line) isInParagraph = !piece.endsWith("\n");
    return piece;
  });
  return pieces.join("").trim();
}
