import { REWRITE_CHUNK_TOKENS } from "@/packages/constants/limits";
import type { TextRange } from "@/packages/types/model";

import { parseLine } from "../text/markdown";
import { sentenceRanges } from "../text/sentences";

/** Sentences in order. What lies between lines (breaks, list markers) never goes to the model. */
export type Chunk = TextRange[];

// No ordinary text has this many characters to a token, so anything longer need not be counted.
const LONGEST_CHUNK_CHARS = REWRITE_CHUNK_TOKENS * 8;

/** Rules, figures and bare links are not words, and are kept as they are. */
const isWorded = (line: string) => /\p{L}/u.test(line) && !/^\s*https?:\/\/\S+\s*$/.test(line);

export function hasWords(text: string): boolean {
  for (const [line] of text.matchAll(/.+/g)) if (isWorded(parseLine(line).text)) return true;
  return false;
}

/** The sentences to rewrite from `from` on, without their lines' markers. */
export function sentencesFrom(text: string, from: number): TextRange[] {
  return Array.from(text.matchAll(/.+/g)).flatMap(({ 0: line, index }) => {
    const block = parseLine(line);
    if (!isWorded(block.text)) return [];
    const offset = Math.max(index + block.marker.length, from);
    const sentences = sentenceRanges(text.slice(offset, index + line.length));
    return sentences.map(({ start, end }) => ({ start: start + offset, end: end + offset }));
  });
}

/** Joins the sentences that share a line. */
function lineRanges(text: string, chunk: Chunk): TextRange[] {
  const lines: TextRange[] = [];
  for (const { start, end } of chunk) {
    const line = lines.at(-1);
    if (line && /^.*$/.test(text.slice(line.end, start))) line.end = end;
    else lines.push({ start, end });
  }
  return lines;
}

export function linesOf(text: string, chunk: Chunk): string[] {
  return lineRanges(text, chunk).map(({ start, end }) => text.slice(start, end));
}

/** The text from `from` to the chunk's end, with the given lines in place of the chunk's own. */
export function withLines(text: string, from: number, chunk: Chunk, lines: string[]): string {
  const ranges = lineRanges(text, chunk);
  return ranges
    .map(({ start }, at) => text.slice(ranges[at - 1]?.end ?? from, start) + lines[at])
    .join("");
}

/** Cuts an overlong sentence near its middle: at a space, or else between two whole characters. */
function halves(text: string, { start, end }: TextRange): TextRange[] {
  const middle = Math.floor((start + end) / 2);
  const ahead = text.slice(middle, (middle + end) / 2);
  const place = /\s/.exec(ahead) ?? /[^\p{M}\p{Cs}]/u.exec(ahead);
  const cut = middle + (place?.index ?? 0);
  return [
    { start, end: start + text.slice(start, cut).trimEnd().length },
    { start: end - text.slice(cut, end).trimStart().length, end },
  ];
}

/** Takes from the front of `sentences` as many as fit in one chunk, and at least a part of one. */
export async function takeChunk(
  text: string,
  sentences: TextRange[],
  countTokens: (text: string) => Promise<number>,
): Promise<Chunk> {
  const fits = async (count: number) =>
    sentences[count - 1].end - sentences[0].start <= LONGEST_CHUNK_CHARS &&
    (await countTokens(linesOf(text, sentences.slice(0, count)).join("\n"))) <=
      REWRITE_CHUNK_TOKENS;

  if (await fits(sentences.length)) return sentences.splice(0);
  while (!(await fits(1))) sentences.splice(0, 1, ...halves(text, sentences[0]));

  let [fitting, tooMany] = [1, sentences.length];
  while (tooMany - fitting > 1) {
    const count = Math.floor((fitting + tooMany) / 2);
    if (await fits(count)) fitting = count;
    else tooMany = count;
  }
  return sentences.splice(0, fitting);
}
