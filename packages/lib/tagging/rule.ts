import { MAX_AUTO_TAGS } from "@/packages/constants/limits";
import type { Entity, Mention } from "@/packages/types/analyzer";
import type { Sentiment } from "@/packages/types/model";

import { DULL_WORDS } from "./dull-words";
import { fitsInTag, spellAsTag } from "./tag-name";

/** All that an engine saw in one text. */
export interface Sightings {
  names: (Mention & { isListed: boolean })[];
  nounCounts: Map<string, number>;
}

interface Candidate extends Entity {
  count: number;
  isName: boolean;
}

const NOUN_REPEATS = 2;
const FEELING_THRESHOLD = 0.2;
// The graph joins entities that share memories, so its edges grow with the square of this.
const MAX_ENTITIES = 10;

function gatherNames({ names, nounCounts }: Sightings, known: Map<string, Entity>) {
  const candidates = new Map<string, Candidate>();
  for (const { name, kind, isGuess, isListed } of names) {
    const key = spellAsTag(name);
    const count = nounCounts.get(key) ?? 0;
    const candidate = candidates.get(key) ?? { name, kind, count, isName: false };
    candidates.set(key, candidate);
    candidate.count++;
    if (candidate.kind === "topic") candidate.kind = kind;
    // Lists start each line with a capital, and a true name is not written in lower case nearby.
    candidate.isName ||= !isGuess || (count === 0 && (!isListed || known.has(key)));
  }
  for (const [key, candidate] of candidates) {
    if (candidate.kind === "topic") candidate.kind = known.get(key)?.kind ?? "topic";
  }
  return candidates;
}

/** "Ana Reis", and later "Ana" or "Reis", are one person. */
function mergeShortNames(candidates: Map<string, Candidate>): void {
  for (const [key, full] of candidates) {
    if (full.kind !== "person" || !key.includes(" ")) continue;
    for (const part of key.split(" ")) {
      const short = candidates.get(part);
      if (short?.kind !== "person" && short?.kind !== "topic") continue;
      full.count += short.count;
      candidates.delete(part);
    }
  }
}

/** A name seen once is worth a noun seen four times, or three if its kind is unknown. */
function weightOf({ count, isName, kind }: Candidate): number {
  return isName ? count * 2 + (kind === "topic" ? 1 : 2) : count;
}

/** Names, and nouns seen twice, the most telling first. */
export function rankEntities(sightings: Sightings, known: Map<string, Entity>): Entity[] {
  const candidates = gatherNames(sightings, known);
  for (const [name, count] of sightings.nounCounts) {
    if (count < NOUN_REPEATS || candidates.has(name)) continue;
    candidates.set(name, { name, kind: "topic", count, isName: false });
  }
  mergeShortNames(candidates);
  return [...candidates]
    .filter(([, { isName, count }]) => isName || count >= NOUN_REPEATS)
    .filter(([key]) => key !== "" && !DULL_WORDS.has(key) && fitsInTag(key))
    .sort(([, a], [, b]) => weightOf(b) - weightOf(a))
    .slice(0, MAX_ENTITIES)
    .map(([key, { kind, name, isName }]) =>
      isName ? { kind, name } : { kind: "topic", name: key },
    );
}

export function chooseTags(ranked: Entity[], settledTags: string[]): string[] {
  return ranked
    .map(({ name }) => spellAsTag(name))
    .filter((name) => !settledTags.includes(name))
    .slice(0, MAX_AUTO_TAGS);
}

export function sentimentOf(score: number | null): Sentiment | null {
  if (score === null) return null;
  if (Math.abs(score) <= FEELING_THRESHOLD) return "neutral";
  return score > 0 ? "positive" : "negative";
}
