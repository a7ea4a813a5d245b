/**
 * Outside text in a form that every SQLite driver gives back unchanged. Some stop at a NUL, some drop
 * a byte-order mark, and each garbles half a surrogate pair in its own way.
 */
export function storable(text: string): string {
  return text
    .replace(/\r\n?/g, "\n")
    .replaceAll("\0", " ")
    .replaceAll("\ufeff", "")
    .replace(/\p{Cs}/gu, "\ufffd");
}
