import type { TextRange } from "@/packages/types/model";

/** Where the query's words stand in the text, in order and without overlap. */
export function findMarks(_text: string, _query: string): TextRange[] {
  return [];
}
