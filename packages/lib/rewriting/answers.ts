import { parseLine } from "../text/markdown";
import { storable } from "../text/storable";
import { splitLines, withoutChatter } from "./chatter";
import { isFaithfulPolish, isLikelyTranslation } from "./faithfulness";
import { withTagsOf, type Rewrite } from "./prompts";
import { UnusableAnswer } from "./unusable-answer";

// A model breaks a line this long, such as a transcript, into paragraphs whatever it is told.
const LONG_LINE_CHARS = 600;

/** The model's answer as one line for each line of the source. Throws if it must not be saved. */
export function readAnswer({ kind }: Rewrite, source: string[], answer: string): string[] {
  const passage = source.join("\n");
  const given = splitLines(withTagsOf(passage, withoutChatter(storable(answer), passage)));
  if (given.length === 0) throw new UnusableAnswer("empty");

  const isOneLongLine = source.length === 1 && passage.length > LONG_LINE_CHARS;
  const matched = isOneLongLine ? [given.join(" ")] : given;
  if (matched.length !== source.length) throw new UnusableAnswer("strayed");

  // The note's own markers are put back later, so bullets that the model adds would be doubled.
  // A number stays, since "3 May" is "3. Mai" in German.
  const lines = matched.map((line, at) => {
    const block = parseLine(line);
    return block.kind === "numbered" || parseLine(source[at]).marker ? line : block.text;
  });
  if (lines.includes("")) throw new UnusableAnswer("empty");
  const isSound = kind === "polish" ? isFaithfulPolish : isLikelyTranslation;
  if (!isSound(source, lines)) throw new UnusableAnswer("strayed");
  return lines;
}
