import { parseBlocks, parseSpans, type BlockKind } from "../text/markdown";
import { sentenceRanges } from "../text/sentences";
import { HASHTAG } from "./find-hashtags";

export interface Sentence {
  text: string;
  isListed: boolean;
}

// A few milliseconds of work on a phone.
const PIECE_CHARS = 2000;
const CUTS = ["\n", ". ", "。", " "];

const ADDRESS = /:\/\/|www\.|@\w|\w\.(?:com|org|net|gov|edu|io|co|pdf|docx?|xlsx?|jpe?g|png)\b/i;
const SPACES = /[ \u00A0\u202F]{2,}|[\u00A0\u202F]/g;
const BRIEF_LINE = /^\S+(?: \S+){0,2}$/;
const LIST_KINDS: BlockKind[] = ["task", "bullet", "numbered"];
const LINK_TARGET = /\]\([^\s)]{0,500}\)/g;

/** Cuts at a line, or failing that at a sentence or a word. */
export function cutIntoPieces(text: string): string[] {
  const pieces: string[] = [];
  for (let from = 0; from < text.length;) {
    let piece = text.slice(from, from + PIECE_CHARS);
    if (from + PIECE_CHARS < text.length) {
      const cut = CUTS.map((mark) => piece.lastIndexOf(mark)).find((at) => at > PIECE_CHARS / 2);
      if (cut) piece = piece.slice(0, cut + 1);
    }
    pieces.push(piece);
    from += piece.length;
  }
  return pieces;
}

// A comma takes the place of what goes, so that the words either side do not become one name.
function proseOf(line: string): string {
  const spans = parseSpans(line.replace(LINK_TARGET, "]"));
  const text = spans.map((span) => (span.style === "code" ? "," : span.text)).join("");
  const prose = text.includes("#") ? text.replace(HASHTAG, ",") : text;
  if (!ADDRESS.test(prose)) return prose;
  return prose.replace(/[^\s<>"“”()]+/g, (word) => (ADDRESS.test(word) ? "," : word));
}

/** Capitals throughout, as on a receipt, say nothing of what is a name. */
const unshout = (text: string) => (text === text.toUpperCase() ? text.toLowerCase() : text);

/** A piece's sentences without markup, code, hashtags or addresses. */
export function sentencesOf(piece: string): Sentence[] {
  const blocks = parseBlocks(piece.normalize("NFC").replaceAll("’", "'").replace(SPACES, " "));
  const isBrief = blocks.map(({ text }) => BRIEF_LINE.test(text.trim()));
  return blocks.flatMap(({ kind, text }, at) => {
    const prose = proseOf(text);
    // Brief lines in a row are a list too, but the first line of all may be a title.
    const isListed =
      LIST_KINDS.includes(kind) ||
      (at > 0 && isBrief[at] && (isBrief[at - 1] || !!isBrief[at + 1]));
    return sentenceRanges(prose)
      .map(({ start, end }) => ({ text: unshout(prose.slice(start, end)), isListed }))
      .filter((sentence) => /[\p{L}\p{So}]/u.test(sentence.text));
  });
}
