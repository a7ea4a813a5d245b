import * as fc from "fast-check";
import { describe, expect, test } from "vitest";

import { MAX_ANALYZED_CHARS, MAX_NOTE_CHARS } from "@/packages/constants/limits";

import { createAnalyzer } from "./analyzer";
import { sentimentOf } from "./rule";
import { toTagName } from "./tag-name";
import { createTextAnalyzer } from "./text-analyzer";

const { tag } = createTextAnalyzer();

describe("tags", () => {
  test.each([
    ["Lisbon's trams are yellow. Lisbon’s hills are steep.", ["lisbon"]],
    ["flew to lisbon with sarah, then new york", ["lisbon", "sarah", "new york"]],
    ["The Lisbon-Porto train was full.", ["lisbon", "porto"]],
    ["Landed at Lisbon Airport.", ["lisbon", "lisbon airport"]],
    ["Sintra was foggy.", ["sintra"]],
    ["Back from Sa\u0303o\u00A0Paulo.", ["são paulo"]],
    ["The plants need water. One plant is dead.", ["plant"]],
    ["Two knives and some berries. One knife, one berry.", ["knife", "berry"]],
    ["Book a table, then book the taxi. We need to book early.", []],
    ["Today one thing, on Tuesday two things. Today, not Tuesday. Two!", []],
    ["Call plumber Tuesday", []],
    ["Things To Buy At The Market", []],
    ["Day Trip To Sintra", ["sintra"]],
    ["Maya Birthday Ideas", ["maya"]],
    ["Rose bushes need pruning. Mark the date. Repotted the fern.", []],
    ["Mark called.", ["mark"]],
    ["Trip to China\n- [ ] Call Frank\n- [ ] Gas Bill", ["china", "frank"]],
    ["- [ ] Halloumi\n- [x] Courgettes\n- [ ] Ring **Helen**", ["helen"]],
    ["Shopping\nHummus\nQuinoa", []],
    ["CORNER GROCER\nMILK 1.20\nTOTAL 1.20\nCASH 5.00\nTOTAL VAT 0.00\nCOME AGAIN", []],
    ["See https://example.com/Paris/Guide and write to Helen@example.com about `FooBar`.", []],
    ["The constructor calls the other constructor.", ["constructor"]],
  ])("of %j are %j", async (text, tags) => {
    expect((await tag(text)).tags).toEqual(tags);
  });

  test("are the five most telling of at most ten entities", async () => {
    const cities = "Rome, Oslo, Berlin, Tokyo, Madrid, Cairo, Dublin, Vienna, Prague, Seoul, Porto";
    const { tags, entities } = await tag(`We could visit ${cities}. I like Porto best.`);
    expect(tags).toEqual(["porto", "rome", "oslo", "berlin", "tokyo"]);
    expect(entities).toHaveLength(10);
  });

  test("are few, distinct and well spelled for any text", async () => {
    const word = fc.oneof(
      fc.string({ unit: "binary" }),
      fc.constantFrom(..."Dr. of St and & 's n't - \n Lisbon Ana A Bank de __proto__ İ".split(" ")),
    );
    await fc.assert(
      fc.asyncProperty(fc.array(word, { maxLength: 40, size: "max" }), async (words) => {
        const { tags, sentimentScore } = await tag(words.join(" "));
        expect(tags).toEqual([...new Set(tags.map(toTagName).filter(Boolean))].slice(0, 5));
        expect(Math.abs(sentimentScore ?? 0)).toBeLessThanOrEqual(1);
      }),
    );
  });
});

test.each([
  ["Saw Dr. Okafor at St James's Park.", { Okafor: "person", "St James's Park": "place" }],
  ["Mr Hill lives on King Street.", { Hill: "person", "King Street": "place" }],
  ["Then Tamsyn said that she works at Monzo.", { Tamsyn: "person", Monzo: "organization" }],
  ["A letter from the Bank of Portugal.", { "Bank of Portugal": "organization" }],
  ["We liked Porto and Odeceixe.", { Porto: "place", Odeceixe: "place" }],
  ["The glaze for Zephyra is a blue glaze.", { Zephyra: "topic", glaze: "topic" }],
])("the entities of %j are %j", async (text, kinds) => {
  const { entities } = await tag(text);
  expect(Object.fromEntries(entities.map(({ name, kind }) => [name, kind]))).toEqual(kinds);
});

test.each([
  [
    "Ich war heute mit Anna in Berlin. Das Wetter war schön, das Wetter bleibt.",
    ["anna", "berlin"],
  ],
  ["Hoy estoy muy feliz en Madrid", ["madrid"]],
  ["今日は東京に行きました。", []],
])("%j keeps to known names and gets no sentiment", async (text, tags) => {
  expect(await tag(text)).toMatchObject({ tags, sentimentScore: null });
});

describe("sentiment", () => {
  test.each([
    ["What a wonderful day.", "positive"],
    ["It was not very good. I didn’t enjoy it.", "negative"],
    ["Pay rent. Cancel the gym.", "neutral"],
    ["It looks like rain.", "neutral"],
    ["A lovely morning. An awful afternoon.", "neutral"],
    ["", null],
  ])("of %j is %s", async (text, sentiment) => {
    expect(sentimentOf((await tag(text)).sentimentScore)).toBe(sentiment);
  });

  test("is neutral from -0.2 to 0.2", () => {
    const sentiments = [-0.21, -0.2, 0.2, 0.21].map(sentimentOf);
    expect(sentiments).toEqual(["negative", "neutral", "neutral", "positive"]);
  });
});

describe("long text", () => {
  test("is read to the end of the longest note", async () => {
    const text = "Back in Lisbon.".padStart(MAX_NOTE_CHARS, "and so it went on. ");
    expect((await tag(text)).tags).toContain("lisbon");
  });

  test("reaches the engine in small pieces, with a turn for the screen between, up to a bound", async () => {
    const lengths: number[] = [];
    let screenHadTurn = true;
    const analyzer = createAnalyzer({
      languageOf: async () => "en",
      async read(sentences) {
        expect(screenHadTurn).toBe(true);
        screenHadTurn = false;
        setTimeout(() => (screenHadTurn = true));
        lengths.push(sentences.join("").length);
        return [];
      },
    });
    await analyzer.tag("x".repeat(5_000_000));
    expect(Math.max(...lengths)).toBeLessThanOrEqual(2000);
    expect(lengths.reduce((sum, length) => sum + length)).toBe(MAX_ANALYZED_CHARS);
  });
});
