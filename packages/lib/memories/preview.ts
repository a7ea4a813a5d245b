import { toPlainText } from "../text/markdown";

const PREVIEW_CHARS = 280;

/** The start of a text without its markup, cut between whole characters. */
export function previewOf(text: string): string {
  const start = text
    .trimStart()
    .slice(0, PREVIEW_CHARS * 2)
    .replace(/[\ud800-\udbff]$/, "");
  const lines = toPlainText(start).split("\n");
  const opening = lines.map((line) => line.trim()).filter(Boolean);
  return Array.from(opening.join("\n")).slice(0, PREVIEW_CHARS).join("");
}
