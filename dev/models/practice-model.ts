import { Refusal } from "@/packages/lib/errors";
import type { LanguageModel } from "@/packages/types/models";

/** The lines under a [heading] of a rules file. */
function section(rules: string, heading: string): string[] | undefined {
  const blocks = rules.split("\n\n").map((block) => block.trim().split("\n"));
  return blocks.find(([first]) => first === `[${heading}]`)?.slice(1);
}

function proofread(line: string, rules: string[]): string {
  return rules.reduce((text, rule) => {
    const [source, replacement] = rule.split(/ -> ?/);
    const pattern = new RegExp(source, "giu");
    return replacement === "\\U"
      ? text.replace(pattern, (match) => match.toUpperCase())
      : text.replace(pattern, replacement);
  }, line);
}

function translate(passage: string, entries: string[]): string {
  const pairs = entries.flatMap((line) => line.split(", ")).map((entry) => entry.split("="));
  const dictionary = new Map(pairs.map(([english, foreign]) => [english, foreign]));
  const longestFirst = [...dictionary.keys()].sort((a, b) => b.length - a.length);
  const known = new RegExp(`(?<![\\p{L}#/'’])(?:${longestFirst.join("|")})(?![\\p{L}'’])`, "giu");
  return passage.replace(known, (phrase) => {
    const foreign = dictionary.get(phrase.toLowerCase()) ?? phrase;
    return /^\p{Lu}/u.test(phrase) ? foreign[0].toUpperCase() + foreign.slice(1) : foreign;
  });
}

/** Stands in for llama.rn. All that it knows comes from the downloaded file of rules. */
export function createPracticeModel(open: (path: string) => Promise<Uint8Array>): LanguageModel {
  return {
    countTokens: async (text) => Math.ceil(text.length / 4),
    async generate({ instruction, material }, modelPath) {
      const language = /^Translate the note into (.+?)\./.exec(instruction)?.[1];
      const file = new TextDecoder().decode(await open(modelPath));
      const rules = section(file, language ?? "proofread");
      if (!rules) throw new Refusal(`This practice model has no rules for ${language}.`);
      const lines = material.split("\n").slice(1, -1);
      return language
        ? translate(lines.join("\n"), rules)
        : lines.map((line) => proofread(line, rules) || line).join("\n");
    },
  };
}
