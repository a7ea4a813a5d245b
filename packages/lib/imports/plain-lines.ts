// Ligatures, letter shapes and radicals, which fonts give in place of plain letters.
const GLYPH_FORMS = /[\u2f00-\u2fdf\ufb00-\ufdff\ufe10-\ufe4f\ufe70-\ufefc]+/g;
const SYMBOL_FONT_BULLETS = /[\uf0a7\uf0b7]/g;
const UNPRINTABLE = /[\0-\x08\x0e-\x1f\xad\u200b\ufeff\ufffc-\uffff\p{Co}\p{Cs}]/gu;
// Engines lose the space where the direction of writing turns.
const TURNS = /[\u05d0-\u06ff](?=[a-z])|[a-z](?=[\u05d0-\u06ff])/gi;
// They also reverse the lam-alef ligature, which after the article gives a pair that no word has.
const REVERSED_LAM_ALEF = /\u0627([\u0622\u0623\u0625\u0627])\u0644/g;

function toPlainLetters(line: string): string {
  return line
    .replace(GLYPH_FORMS, (forms) => forms.normalize("NFKC"))
    .replace(SYMBOL_FONT_BULLETS, "•")
    .replace(/[\xad\u2010]$/, "-")
    .replace(UNPRINTABLE, "")
    .replace(TURNS, "$& ")
    .replace(REVERSED_LAM_ALEF, "\u0627\u0644$1")
    .replace(/\s+/g, " ")
    .trim();
}

/** The lines of an engine's text, in the characters that someone would type to find them. */
export function plainLines(text: string): string[] {
  return text
    .split(/\r\n|[\r\n\f\u2028\u2029]/)
    .map((line) => line.trim())
    .map((line) => (/[^ -~]/.test(line) || line.includes("  ") ? toPlainLetters(line) : line));
}
