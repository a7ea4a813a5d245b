// Ranges for character classes.
export const KANA_AND_HAN = "\\u3040-\\u30ff\\u3400-\\u9fff";
export const HANGUL = "\\uac00-\\ud7af";
export const THAI_AND_LAO = "\\u0e00-\\u0eff";
/** The stops and brackets of Chinese and Japanese, and the full-width forms. */
export const WIDE_FORMS = "\\u3000-\\u303f\\uff00-\\uffef";

/** Thai, Lao, Myanmar, Khmer, kana and Han, which put no spaces between words. Needs the `u` flag. */
export const UNSPACED_SCRIPTS = `${THAI_AND_LAO}\\u1000-\\u109f\\u1780-\\u17ff\\u3005-\\u3007${KANA_AND_HAN}\\u{20000}-\\u{3ffff}`;

const WIDE = new RegExp(`[${KANA_AND_HAN}${WIDE_FORMS}]`);

/** What joins a text to the next sentence: nothing in Chinese and Japanese. */
export function spaceAfter(text: string): string {
  return WIDE.test(text.slice(-1)) ? "" : " ";
}
