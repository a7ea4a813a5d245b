import type { Heard, Sentence } from "@/packages/types/speech";

import { spaceAfter } from "../text/scripts";

const PARAGRAPH_PAUSE_MS = 2000;
const PARAGRAPH_CHARS = 600;

export function isFinished({ text }: Sentence): boolean {
  return /[.!?…؟。！？।]["'”’»)」]*$/.test(text);
}

/** An engine that reports at each pause gives either what is new, or all that it has heard so far. */
export function joinUtterances(utterances: Heard[]): Heard {
  const spoken = utterances.filter(({ text }) => text.trim());
  const kept = spoken.filter(({ words }, at) => {
    const [last, next] = [words.at(-1), spoken.at(at + 1)?.words.at(0)];
    return !last?.endMs || !next || next.startMs >= (words[0].startMs + last.endMs) / 2;
  });
  // Engines write 0 or -1 for a confidence that they do not know.
  const known = kept.map(({ confidence }) => confidence ?? 0).filter((chance) => chance > 0);
  return {
    text: kept.reduce((text, next) => text + spaceAfter(text) + next.text.trim(), "").trim(),
    confidence: known.length > 0 ? Math.min(...known) : null,
    words: kept.flatMap(({ words }) => words),
  };
}

/** Makes one sentence of an unfinished last one and the first that follows it. */
export function continueSentences(earlier: Sentence[], later: Sentence[]): Sentence[] {
  const [head, tail] = [earlier.at(-1), later.at(0)];
  if (!head || !tail) return [...earlier, ...later];
  const text = head.text + spaceAfter(head.text) + tail.text;
  return [...earlier.slice(0, -1), { ...head, endMs: tail.endMs, text }, ...later.slice(1)];
}

/** The transcript as running text, with a new paragraph after each long pause. */
export function transcriptText(sentences: Sentence[]): string {
  let paragraphChars = 0;
  const pieces = sentences.map(({ text, endMs }, at) => {
    const next = sentences.at(at + 1);
    if (!next) return text;
    paragraphChars += text.length;
    if (next.startMs - endMs < PARAGRAPH_PAUSE_MS && paragraphChars < PARAGRAPH_CHARS) {
      return text + (/\p{P}$/u.test(text) ? spaceAfter(text) : "\n");
    }
    paragraphChars = 0;
    return `${text}\n\n`;
  });
  return pieces.join("");
}
