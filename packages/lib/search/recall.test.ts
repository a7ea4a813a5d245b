import * as fc from "fast-check";
import { beforeAll, expect, test } from "vitest";

import { openTestNotebook } from "@/test/fakes/device";
import { findIndexFaults } from "@/test/support/index-faults";

import { saveNote } from "../capture/notes";
import { deleteMemory } from "../memories/delete";
import { changeSettings } from "../settings";
import { findMarks } from "./marks";
import { searchMemories } from "./search";

let notebook;
beforeAll(async () => {
  notebook = await openTestNotebook();
  await changeSettings(notebook, { autoTagging: false });
});

async function withNote(body, work) {
  const id = await saveNote(notebook, { title: "", body });
  return work().finally(() => deleteMemory(notebook, id));
}

const wordsAt = ({ text, marks }) => marks.map(({ start, end }) => text.slice(start, end));

// The kind, the note, the query, and the words to mark. With none, the note must not be found.
const CASES = [
  ["prefix", "Return the ladder on Monday", "MON ladd", "ladder", "Monday"],
  ["prefix", "Return the ladder on Monday", "adder"],
  ["prefix", "Return the ladder on Monday", "ladder sunday"],
  ["prefix", "Return the ladder on Monday", "monday,ladder", "ladder", "Monday"],
  ["accents", "Jalapeño and açaí", "jalapeno acai", "Jalapeño", "açaí"],
  ["accents", "A rose\u0301 for the host", "rosé", "rose\u0301"],
  ["accents", "Bánh mì ở Huế", "hue", "Huế"],
  [
    "stroked letters",
    "Wrocław, then Bodø, then Đà Nẵng",
    "wroclaw bodo da",
    "Wrocław",
    "Bodø",
    "Đà",
  ],
  ["stroked letters", "Þingvellir and Ærø", "thingvellir aero", "Þingvellir", "Ærø"],
  ["sharp s", "Fußball am Fluss", "fussball fluß", "Fußball", "Fluss"],
  ["sharp s", "SCHLIEẞFACH", "schliess", "SCHLIEẞFACH"],
  ["Turkish i", "İstanbul ILIK", "istanbul ılık", "İstanbul", "ILIK"],
  ["Greek", "Η θάλασσα", "ΘΑΛΑΣ", "θάλασσα"],
  ["Cyrillic", "Свежий мёд", "мед", "мёд"],
  ["Cyrillic", "Твой ход", "твои"],
  ["Cyrillic", "Твои\u0306 ход", "твой", "Твои\u0306"],
  ["ligatures and width", "Wafﬂes in ＲＯＯＭ７", "waffles room7", "Wafﬂes", "ＲＯＯＭ７"],
  ["ligatures and width", "ﾊﾟﾝを焼く", "パン", "ﾊﾟﾝ"],
  ["apostrophes", "Can’t find the lid", "cant", "Can’t"],
  ["apostrophes", "cant find the lid", "can't", "cant"],
  ["apostrophes", "Un verre d’eau", "eau", "eau"],
  ["apostrophes", "Hawaiʻi in May", "hawaii", "Hawaiʻi"],
  ["hyphens", "Send the e‑mail", "email", "e‑mail"],
  ["hyphens", "Send the email", "e-mail", "email"],
  ["hyphens", "A follow up visit", "follow-up", "follow up"],
  ["hyphens", "Allow 4-5 days", "45"],
  ["query syntax", "Tea OR coffee", "tea OR", "Tea", "OR"],
  ["query syntax", "Tea for two", "tea OR coffee"],
  ["query syntax", "Text: near (the) pier", 'text: NEAR( ^pier* "', "Text", "near", "pier"],
  ["empty query", "Tea for two", '" - * "'],
  ["numbers", "It came to €7.25", "7.25", "7.25"],
  ["numbers", "It came to €7.25", "725"],
  ["numbers", "कमरा ३१ و ۴۵ ห้อง ๖๗", "31 45 67", "३१", "۴۵", "๖๗"],
  ["numbers", "Ask ada@mill.example today", "ada@mill", "ada@mill"],
  ["emoji", "Done👏🏿at last ☀️", "👏 ☀ at", "👏🏿at", "☀️"],
  ["emoji", "Flags 🇩🇪🇸🇪", "🇪🇸"],
  ["Chinese", "周末去超市买USB线", "超市 usb", "超市", "USB"],
  ["Chinese", "雨很大，学校停课", "大学"],
  ["Japanese", "金曜に郵便局へ寄る", "郵便局", "郵便局"],
  ["Japanese", "まどを開ける", "まと"],
  ["Korean", "중앙우체국에 들르기", "우체구", "우체국"],
  ["Korean", "나도 시간이 없다", "도시"],
  ["Thai", "วันนี้ซื้อกาแฟเย็น", "กาแฟ", "กาแฟ"],
  ["Thai", "ขี่ม้า", "มา"],
  ["Hindi", "ताज़ा सब्ज़ी लाओ", "सब्जी", "सब्ज़ी"],
  ["Hindi", "नया पुल", "पल"],
  ["Arabic", "ذهبت إلى المَكْتَبـــة بالسيارة", "الى مكتبه سيارة", "إلى", "المَكْتَبـــة", "بالسيارة"],
  ["Persian", "فردا می\u200cروم", "میروم", "می\u200cروم"],
  ["Hebrew", "הַשֻּׁלְחָן גדול", "שלחן", "הַשֻּׁלְחָן"],
  ["invisible", "Mort\u00adgage\0deed", "\ufeffmortgage deed\u200e", "Mort\u00adgage", "deed"],
  ["phrases", "Oil the back gate, not the back door", "„back gate“", "back gate"],
  ["phrases", "The gate at the back", '"back gate"'],
  ["phrases", "A back gateway", '"back gate"'],
].map(([kind, note, query, ...marked]) => ({ kind, note, query, marked }));

test.each(CASES)("$kind: $query in $note", async ({ note, query, marked }) => {
  const hits = await withNote(note, () => searchMemories(notebook, query));
  expect(hits.map(({ snippet }) => wordsAt(snippet))).toEqual(marked.length > 0 ? [marked] : []);
});

test.each([
  ["حَدِيقَة واسعة", "واسعة", "واسعة"],
  ["Pâté en croûte", "pate", "Pâté"],
  ["Straße ﬁrst, İ and 𝐀 then café", "cafe", "café"],
])("highlight: in %s exactly %s is marked, as it was typed", (text, query, word) => {
  expect(wordsAt({ text, marks: findMarks(text, query) })).toEqual([word]);
});

const awkward = fc.constantFrom(
  ..."\"“'-*^:(){}+|\\\0\n \u0301\u200d\ud83da1上ก한ا",
  " NOT ",
  "🍕",
);
const anyText = fc.oneof(
  fc.string({ unit: "binary", maxLength: 30 }),
  fc.string({ unit: "grapheme", maxLength: 20 }),
  fc.string({ unit: awkward, maxLength: 30, size: "max" }),
);

test("no query throws, and marks are always in order and within the text", async () => {
  await fc.assert(
    fc.asyncProperty(anyText, anyText, (text, query) =>
      withNote(`note ${text}`, async () => {
        const hits = await searchMemories(notebook, query);
        const whole = { text, marks: findMarks(text, query) };
        for (const marked of [whole, ...hits.map(({ snippet }) => snippet)]) {
          const edges = marked.marks.flatMap(({ start, end }) => [start, end]);
          const bounded = [0, ...edges, marked.text.length];
          expect(bounded).toEqual([...bounded].sort((a, b) => a - b));
        }
        expect(await findIndexFaults(notebook.db)).toEqual([]);
      }),
    ),
    { numRuns: 200 },
  );
});

test("any word of a note finds it and is marked", async () => {
  const character = fc.oneof(
    fc.integer({ min: 0x21, max: 0x1fff }).map((code) => String.fromCodePoint(code)),
    fc.string({ unit: "grapheme", minLength: 1, maxLength: 1 }),
    fc.constantFrom(..."aZ9-'."),
  );
  const word = fc
    .string({ unit: character, maxLength: 8 })
    .filter((text) => /[\p{Lu}\p{Ll}\p{Lo}\p{Nd}]/u.test(text.normalize("NFKD")));
  await fc.assert(
    fc.asyncProperty(fc.array(word, { minLength: 1, maxLength: 6 }), (words) =>
      withNote(words.join(" "), async () => {
        for (const query of words) {
          expect(await searchMemories(notebook, query)).toHaveLength(1);
          expect(findMarks(words.join(" "), query)).not.toEqual([]);
        }
      }),
    ),
    { numRuns: 200 },
  );
});
