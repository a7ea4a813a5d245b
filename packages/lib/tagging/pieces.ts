import { parseBlocks, parseSpans } from "../text/markdown";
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
  return prose.replace(/\S+/g, (word) => (ADDRESS.test(word) ? "," : word));
}

/** Capitals throughout, as on a receipt, say nothing of what is a name. */
const unshout = (text: string) => (text === text.toUpperCase() ? text.toLowerCase() : text);

/** A piece's sentences without markup, code, hashtags or addresses. */
export function sentencesOf(piece: string): Sentence[] {
  return parseBlocks(piece.normalize("NFC").replaceAll("’", "'")).flatMap(({ kind, text }) => {
    const prose = proseOf(text);
    const isListed = kind === "task" || kind === "bullet" || kind === "numbered";
    return sentenceRanges(prose)
      .map(({ start, end }) => ({ text: unshout(prose.slice(start, end)), isListed }))
      .filter((sentence) => /[\p{L}\p{So}]/u.test(sentence.text));
  });
}
