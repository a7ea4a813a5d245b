import { createHash } from "node:crypto";
import { readFile } from "node:fs/promises";

import { expect, test } from "vitest";

import { readAnswer } from "@/packages/lib/rewriting/answers";
import { promptFor } from "@/packages/lib/rewriting/prompts";

import catalog from "./practice-catalog.json";
import { createPracticeModel } from "./practice-model";

const open = (url) => readFile(`dev/public${url}`);
const [FULL, MINI] = catalog;
const SPANISH = { kind: "translate", language: "es" };

async function run({ url }, note, rewrite = { kind: "polish" }) {
  const answer = await createPracticeModel(open).generate(promptFor(rewrite, note), url);
  return readAnswer(rewrite, [note], answer)[0];
}

test.each(catalog)("the catalog has the size and hash of $name", async (entry) => {
  const file = await open(entry.url);
  const sha256 = createHash("sha256").update(file).digest("hex");
  expect(entry).toMatchObject({ sizeBytes: file.length, sha256 });
});

test.each([
  ["um we was late on friday , i dont mind", "We were late on Friday, I don't mind."],
  ["how long do eggs boil", "How long do eggs boil?"],
  ["rye bread", "Rye bread"],
  ["read it at https://example.test/a", "Read it at https://example.test/a."],
])("the practice model polishes %j", async (note, polished) => {
  expect(await run(FULL, note)).toBe(polished);
});

test("each practice model knows only what its own file holds", async () => {
  expect(await run(FULL, "Buy bread on Monday.", SPANISH)).toBe("Comprar pan el lunes.");
  expect(await run(MINI, "we was late")).toBe("We was late.");
  await expect(run(MINI, "Buy bread.", SPANISH)).rejects.toThrow("no rules for Spanish");
});
