import { UNKNOWN_LANGUAGE } from "@/packages/constants/languages";
import type { PhotoView, ReadPiece, TextEngine, TextRecognizer } from "@/packages/types/media";

import { AS_IT_IS, findLevelling, SKETCH_SIDE } from "./levelling";
import { reflow } from "./reflow";

// A full page of small print is still legible at this size; more only takes longer.
const MAX_PIXELS = 4_000_000;
// Shares of the letters that the engine is sure of.
const RIGHT_WAY_UP = 0.5;
const HARD_TO_BETTER = 0.9;
// Bark and gravel yield scraps of two or three letters, some of them with confidence.
const REAL_WORD_LETTERS = 4;

interface Reading {
  view: PhotoView;
  lines: ReadPiece[][];
  sureLetters: number;
  sureShare: number;
}

const lettersOf = ({ text }: ReadPiece) => text.match(/[\p{L}\p{N}]/gu)?.length ?? 0;
const lettersIn = (pieces: ReadPiece[]) => pieces.reduce((sum, piece) => sum + lettersOf(piece), 0);
const better = (first: Reading, second: Reading) =>
  second.sureLetters > first.sureLetters ? second : first;

export function createTextRecognizer(engine: TextEngine): TextRecognizer {
  const isSure = ({ confidence }: ReadPiece) => confidence >= engine.sureFrom;
  const isLikely = ({ confidence }: ReadPiece) => confidence >= engine.sureFrom / 2;
  const isWordLong = (piece: ReadPiece) => lettersOf(piece) >= REAL_WORD_LETTERS;

  function withoutNoise(line: ReadPiece[]): ReadPiece[] {
    const kept = line.filter(
      (piece) => lettersOf(piece) > 2 || (lettersOf(piece) > 0 ? isLikely(piece) : isSure(piece)),
    );
    const isText = kept.some((piece) =>
      isWordLong(piece) ? isLikely(piece) : isSure(piece) && lettersOf(piece) > 0,
    );
    return isText ? kept : [];
  }

  async function read(uri: string, view: PhotoView): Promise<Reading> {
    const lines = await engine.read(uri, view);
    const pieces = lines.flat();
    const sure = pieces.filter(isSure);
    const sureLetters = lettersIn(sure);
    const sureShare = sureLetters / lettersIn(pieces);
    // A short label such as "B42" counts only where nothing doubtful was seen beside it.
    const hasText = sure.some(isWordLong) || (sureLetters > 2 && sureShare >= HARD_TO_BETTER);
    return hasText
      ? { view, lines, sureLetters, sureShare }
      : { view, lines: [], sureLetters: 0, sureShare: 0 };
  }

  return {
    async recognize(uri) {
      const level = findLevelling(await engine.sketch(uri, SKETCH_SIDE));
      const upsideDown = { degrees: level.degrees + 180, taper: -level.taper };
      const usual = { maxPixels: MAX_PIXELS, unevenLight: true };

      let best = await read(uri, { ...usual, ...level });
      // Stripes or shelves may have been taken for lines, so the photo gets a try as it is too.
      for (const other of level === AS_IT_IS ? [upsideDown] : [upsideDown, AS_IT_IS]) {
        if (best.sureShare >= RIGHT_WAY_UP) break;
        best = better(best, await read(uri, { ...usual, ...other }));
      }
      // One threshold for the whole photo does better on faint print and on large letters.
      if (best.sureShare < HARD_TO_BETTER) {
        const view = best.sureLetters > 0 ? best.view : { ...usual, ...AS_IT_IS };
        best = better(best, await read(uri, { ...view, unevenLight: false }));
      }

      const lines = best.lines.map((line) =>
        withoutNoise(line)
          .map(({ text }) => text)
          .join(" "),
      );
      // Neither engine names the language; tagging and translation work it out from the text.
      return { lang: UNKNOWN_LANGUAGE, text: reflow(lines.join("\n")) };
    },
  };
}
