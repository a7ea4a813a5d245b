const MAX_STEM_CHARS = 56;

/** With its dot; empty where there is none. */
export function suffixOf(name: string): string {
  return /\.\w{1,16}$/.exec(name)?.[0] ?? "";
}

/** The owner's words as one file name that every system accepts, extension kept. */
export function safeFileName(name: string): string {
  const plain = name.replace(/[\\/:*?"<>|\p{Cc}]+/gu, " ").replace(/^[\s.]+|[\s.]+$/g, "");
  const extension = suffixOf(plain);
  // At four bytes a character this stays under the 255 that file systems allow.
  const stem = Array.from(plain.slice(0, plain.length - extension.length)).slice(0, MAX_STEM_CHARS);
  return (stem.join("").replace(/[\s.]+$/, "") || "Untitled") + extension;
}
