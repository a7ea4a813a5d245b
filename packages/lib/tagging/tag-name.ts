import { MAX_TAG_CHARS } from "@/packages/constants/limits";

// Pasted text brings these along unseen. Joiners stay, as emoji and Persian need them.
const INVISIBLE = /[\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060\u2066-\u2069]/g;
// No tag holds more, and normalising a run of marks takes time by its square.
const SURPLUS_MARKS = new RegExp(`(\\p{M}{${MAX_TAG_CHARS * 2}})\\p{M}+`, "gu");

/** The one spelling of a tag, at any length. */
export function spellAsTag(text: string): string {
  return text
    .replace(INVISIBLE, "")
    .replace(SURPLUS_MARKS, "$1")
    .replace(/[\s\p{Cc}]+/gu, " ")
    .replace(/^[ #]+/, "")
    .trimEnd()
    .replaceAll("’", "'")
    .toLowerCase()
    .replaceAll("i\u0307", "i") // What "İ" leaves behind.
    .normalize("NFC");
}

export function fitsInTag(name: string): boolean {
  return name.length <= MAX_TAG_CHARS || Array.from(name).length <= MAX_TAG_CHARS;
}

export function toTagName(text: string): string {
  return Array.from(spellAsTag(text)).slice(0, MAX_TAG_CHARS).join("").trimEnd();
}
