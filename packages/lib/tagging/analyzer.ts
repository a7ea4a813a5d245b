import { MAX_ANALYZED_CHARS } from "@/packages/constants/limits";
import type { Analyzer, Entity, LanguageEngine, Mention } from "@/packages/types/analyzer";

import { breathe } from "../breathe";
import { possibleNames } from "./known-names";
import { cutIntoPieces, sentencesOf } from "./pieces";
import { chooseTags, rankEntities, type Sightings } from "./rule";
import { spellAsTag } from "./tag-name";

export const ENGLISH = "en";

/** Engines find few names outside English, so there the notebook's own are looked for too. */
function knownNamesMissed(text: string, found: Mention[], known: Map<string, Entity>): Mention[] {
  return possibleNames(text)
    .filter((key) => known.has(key) && !found.some(({ name }) => spellAsTag(name).includes(key)))
    .flatMap((key) => known.get(key) ?? [])
    .map((entity) => ({ ...entity, isGuess: false }));
}

/** Rounded, or the error in a sum of fractions could tip a mean over a threshold. */
function meanOf(scores: number[]): number | null {
  if (scores.length === 0) return null;
  return Math.round((scores.reduce((sum, score) => sum + score) / scores.length) * 1000) / 1000;
}

/** Feeds any engine a text in small pieces, and applies the one tag rule to what it saw. */
export function createAnalyzer(engine: LanguageEngine): Analyzer {
  return {
    async tag(text, { likelyLanguage = ENGLISH, knownNames = [], settledTags = [] } = {}) {
      const known = new Map(knownNames.map((entity) => [spellAsTag(entity.name), entity]));
      const sightings: Sightings = { names: [], nounCounts: new Map() };
      const scores: number[] = [];
      let [language] = likelyLanguage.split("-");

      for (const [place, piece] of cutIntoPieces(text.slice(0, MAX_ANALYZED_CHARS)).entries()) {
        if (place > 0) await breathe();
        const sentences = sentencesOf(piece);
        const texts = sentences.map((sentence) => sentence.text);
        language = (await engine.languageOf(texts.join("\n"))) ?? language;

        (await engine.read(texts, language)).forEach(({ names, nouns, sentimentScore }, at) => {
          const { isListed } = sentences[at];
          const missed = language === ENGLISH ? [] : knownNamesMissed(texts[at], names, known);
          for (const name of [...names, ...missed]) sightings.names.push({ ...name, isListed });
          for (const noun of nouns) {
            sightings.nounCounts.set(noun, (sightings.nounCounts.get(noun) ?? 0) + 1);
          }
          if (sentimentScore !== null) scores.push(sentimentScore);
        });
      }

      const entities = rankEntities(sightings, known);
      return { tags: chooseTags(entities, settledTags), entities, sentimentScore: meanOf(scores) };
    },
  };
}
