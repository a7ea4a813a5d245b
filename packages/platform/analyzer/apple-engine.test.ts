import { expect, test, vi } from "vitest";

import type { LanguageModule } from "@/modules/wrenkeep-engines/src/language";
import { createAnalyzer } from "@/packages/lib/tagging/analyzer";

import { createAppleEngine } from "./apple-engine";

const WORDS: Record<string, [tag: string, lemma: string]> = {
  Lisbon: ["PlaceName", "Lisbon"],
  "Lisbon's": ["PlaceName", "Lisbon"],
  Ana: ["PersonalName", ""],
  Unesco: ["OrganizationName", ""],
  Sintra: ["Noun", ""],
  tram: ["Noun", "tram"],
  Trams: ["Noun", "tram"],
  plumber: ["Noun", "plumber"],
  Tuesday: ["Noun", "Tuesday"],
  Hafenfest: ["Noun", ""],
};

function mockAnalyzer(language: string, sentiment: string) {
  const native = {
    languageOf: vi.fn(async () => language),
    tagSentences: vi.fn(async (sentences: string[], _language: string) =>
      sentences.map((sentence) => ({
        sentiment,
        words: (sentence.match(/[\p{L}']+/gu) ?? []).map((text) => {
          const [tag, lemma] = WORDS[text] ?? ["Verb", text];
          return { text, tag, lemma };
        }),
      })),
    ),
  } satisfies LanguageModule;
  return { native, ...createAnalyzer(createAppleEngine(native)) };
}

test("NLTagger's words go through the same tag rule", async () => {
  const text = "Ana loves Lisbon's tram. Trams run to Sintra on Tuesday, says Unesco. Tuesday!";
  const { tags, entities } = await mockAnalyzer("en", "0.6").tag(text);
  expect(tags).toEqual(["ana", "lisbon", "unesco", "sintra", "tram"]);
  expect(entities.map(({ kind }) => kind).join()).toBe("person,place,organization,topic,topic");
});

test("English with no word of feeling is neutral, whatever NLTagger scores", async () => {
  const { tag } = mockAnalyzer("en", "-0.8");
  expect((await tag("Call plumber Tuesday")).sentimentScore).toBe(0);
  expect((await tag("Call plumber Tuesday. The smell is awful.")).sentimentScore).toBe(-0.4);
});

test("other languages keep NLTagger's score, or have none where it gives none", async () => {
  expect(
    await mockAnalyzer("de", "0.8").tag("Das Hafenfest in Lisbon war herrlich."),
  ).toMatchObject({
    tags: ["lisbon"],
    sentimentScore: 0.8,
  });
  const finnish = await mockAnalyzer("fi", "").tag("Huomenna lähdemme aikaisin mökille.");
  expect(finnish.sentimentScore).toBeNull();
});

test("a few words are taken to be in the likely language", async () => {
  const { tag, native } = mockAnalyzer("ro", "0.0");
  await tag("Call Ana", { likelyLanguage: "en-GB" });
  expect(native.languageOf).not.toHaveBeenCalled();
  expect(native.tagSentences).toHaveBeenCalledWith(["Call Ana"], "en");
});
