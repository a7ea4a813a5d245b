import type { LanguageModule, TaggedWord } from "@/modules/wrenkeep-engines/src/language";
import { ENGLISH } from "@/packages/lib/tagging/analyzer";
import { spellAsTag } from "@/packages/lib/tagging/tag-name";
import type { LanguageEngine, Mention } from "@/packages/types/analyzer";
import type { EntityKind } from "@/packages/types/model";

const KINDS: Record<string, EntityKind | undefined> = {
  PersonalName: "person",
  PlaceName: "place",
  OrganizationName: "organization",
};

// The system names a language for any text, and for a few Latin words it is often wrong.
const TOO_SHORT_TO_TELL = /^[\s -~]{0,24}$/;

function sortWords(words: TaggedWord[], language: string) {
  const names: Mention[] = [];
  const nouns: string[] = [];
  // Without a model for the language, every word comes back as "OtherWord".
  const hasModel = words.some(({ lemma }) => lemma !== "");
  words.forEach(({ text, tag, lemma }, at) => {
    const name = text.replace(/'s$/, "");
    const kind = KINDS[tag];
    // NLTagger takes a name that it has never met for a noun, but has no lemma for it.
    const isUnknown = !lemma && (tag === "Noun" || (tag === "OtherWord" && hasModel));
    if (kind) {
      names.push({ kind, name, isGuess: false });
    } else if (language === ENGLISH && isUnknown && /^\p{Lu}\D+$/u.test(name)) {
      names.push({ kind: "topic", name, isGuess: at === 0 });
    } else if (tag === "Noun" && /^\p{L}\D+$/u.test(name)) {
      nouns.push(spellAsTag(lemma || name));
    }
  });
  return { names, nouns };
}

export function createAppleEngine(native: LanguageModule): LanguageEngine {
  return {
    languageOf: async (text) => (TOO_SHORT_TO_TELL.test(text) ? null : native.languageOf(text)),
    async read(sentences, language) {
      const { feelingOf } = await import("@/packages/lib/tagging/feeling");
      const tagged = await native.tagSentences(sentences, language);
      return tagged.map(({ words, sentiment }, at) => {
        // NLTagger scores plain English, such as a list of errands, as clearly negative.
        const isPlain = language === ENGLISH && feelingOf(sentences[at]) === null;
        const score = sentiment === "" ? null : Number(sentiment);
        return { ...sortWords(words, language), sentimentScore: isPlain ? 0 : score };
      });
    },
  };
}
