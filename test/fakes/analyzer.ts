import { createAnalyzer } from "@/packages/lib/tagging/analyzer";
import type { Analyzer, Entity } from "@/packages/types/analyzer";

/** The real tag rule over an engine that sees only `names`, which a test may add to, and no feeling. */
export function createFakeAnalyzer(): Analyzer & { names: Entity[] } {
  const names: Entity[] = [
    { kind: "place", name: "Lisbon" },
    { kind: "place", name: "Porto" },
    { kind: "place", name: "Sintra" },
    { kind: "person", name: "Maya" },
  ];
  const analyzer = createAnalyzer({
    languageOf: async () => "en",
    read: async (sentences) =>
      sentences.map((sentence) => ({
        names: names
          .filter(({ name }) => sentence.includes(name))
          .map((entity) => ({ ...entity, isGuess: false })),
        nouns: [],
        sentimentScore: 0,
      })),
  });
  return { ...analyzer, names };
}
