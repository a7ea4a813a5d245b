import { MAX_HASHTAGS } from "@/packages/constants/limits";

import { fitsInTag, spellAsTag } from "./tag-name";

/** It follows a space or an opening mark, so "C#" and an address's "/#top" are not hashtags. */
export const HASHTAG =
  /(?<![^\s([{"“‘*_~,;，。、])#([\p{L}\p{N}](?:[\p{L}\p{M}\p{N}_/\u200C-]*[\p{L}\p{M}\p{N}])?)/gu;

const CODE = /`[^`\n]{1,500}`/g;
const COLOUR = /^(?=.*\d)[\da-f]{6}$/;

/** As tags spell them. "#2" is a number and "#4f46e5" a colour. */
export function findHashtags(body: string): Set<string> {
  if (!body.includes("#")) return new Set();
  const names = Array.from(body.replace(CODE, " ").matchAll(HASHTAG), ([tag]) => spellAsTag(tag));
  const tags = new Set(
    names.filter((name) => /\p{L}/u.test(name) && !COLOUR.test(name) && fitsInTag(name)),
  );
  return new Set([...tags].slice(0, MAX_HASHTAGS));
}
