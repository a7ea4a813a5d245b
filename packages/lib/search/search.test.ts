import * as fc from "fast-check";
import { beforeEach, expect, test, vi } from "vitest";

import { openTestNotebook } from "@/test/fakes/device";
import { findIndexFaults } from "@/test/support/index-faults";

import { insertMediaMemory } from "../capture/new-memory";
import { editMemory, insertNote } from "../capture/notes";
import { deleteMemory } from "../memories/delete";
import { readDetail } from "../memories/detail";
import { addRecognizedText, addVersion, showVersion } from "../memories/versions";
import { changeSettings } from "../settings";
import { addTags } from "../tagging/tags";
import { appendSentences } from "../transcript/segments";
import { searchMemories, SOURCE_LABELS } from "./search";

let notebook;
beforeEach(async () => {
  notebook = await openTestNotebook();
  await changeSettings(notebook, { autoTagging: false });
  return async () => expect(await findIndexFaults(notebook.db)).toEqual([]);
});

const write = (work) => notebook.db.write(work);
const at = (capturedAt) => ({ capturedAt, utcOffsetMinutes: 0 });
const note = (body, title = "", time = 0) =>
  write((tx) => insertNote(tx, { title, body }, at(time)));
const tag = (id, ...names) => write((tx) => addTags(tx, id, names, "user"));
const search = (query) => searchMemories(notebook, query);
const idsFor = async (query) => (await search(query)).map(({ card }) => card.id);
const found = async (query) =>
  (await search(query)).map(({ field, snippet }) => `${SOURCE_LABELS[field]}: ${snippet.text}`);

const media = (type, originalName = null, recognized = null) =>
  write(async (tx) => {
    const asset = { localPath: tx.newId(), mimeType: "x/y", sizeBytes: 1, originalName };
    const memoryId = await insertMediaMemory(tx, { type, ...at(0) }, asset);
    if (recognized) await addRecognizedText(tx, { memoryId, language: "en", ...recognized });
    return memoryId;
  });

function say(id, texts, fromSecond = 0) {
  const sentences = texts.map((text, place) => {
    const startMs = (fromSecond + place) * 1000;
    return { text, startMs, endMs: startMs + 900, confidence: null };
  });
  return write((tx) => appendSentences(tx, id, sentences));
}

test("each source is searched and labelled, without its markup", async () => {
  await tag(await note("# Shed\n- [ ] oil the **hinges**", "Weekend"), "chores");
  await media("photo", null, { source: "ocr", text: "Platform nine" });
  await media("file", "lease_2025.pdf", { source: "pdf", text: "The tenant\npays.\n图书\n馆" });
  await say(await media("audio"), ["Feed the hens."]);

  expect(await found("weekend")).toEqual(["Note: Weekend"]);
  expect(await found("hinges")).toEqual(["Note: oil the hinges"]);
  expect(await found("#chores")).toEqual(["Tag: chores"]);
  expect(await found("platform")).toEqual(["Photo text: Platform nine"]);
  expect(await found("lease 2025")).toEqual(["File: lease_2025.pdf"]);
  expect(await found('"tenant pays"')).toEqual(["File: The tenant pays."]);
  expect(await found("图书馆")).toEqual(["File: 图书馆"]);
  expect(await found("hens")).toEqual(["Transcript: Feed the hens."]);
});

test("words in different sentences and fields give one hit, at the best sentence", async () => {
  const id = await media("audio");
  await say(id, ["The ferry leaves early.", "Bring the ferry tickets.", "Lock the boathouse."]);
  await tag(id, "island", "boathouse");

  expect(await search("island tickets ferry lock")).toMatchObject([{ startMs: 1000 }]);
  expect(await search("boathouse")).toMatchObject([{ field: "transcript", startMs: 2000 }]);
  expect(await search("island tickets mainland")).toEqual([]);
});

test("the latest text, the recognised text and the shown version are searched, and no other", async () => {
  const memoryId = await media("photo", null, { source: "ocr", text: "scanned" });
  await editMemory(notebook, memoryId, { title: "", body: "superseded" });
  await editMemory(notebook, memoryId, { title: "", body: "corrected" });
  const translation = { memoryId, kind: "translation", language: "es", text: "traducido" };
  await write((tx) => addVersion(tx, translation, { show: true }));
  expect(await idsFor("scanned corrected traducido")).toEqual([memoryId]);
  expect(await idsFor("superseded")).toEqual([]);

  await showVersion(notebook, (await readDetail(notebook, memoryId)).versions[0]);
  expect(await idsFor("traducido")).toEqual([]);
  expect(await idsFor("corrected")).toEqual([memoryId]);
});

test("a title beats many mentions, which beat one, which beats a longer word", async () => {
  const ids = [
    await note("Booked her in for the vet", "Cat", 1),
    await note("One cat chased the other cat", "", 2),
    await note("One cat slept on the sill", "", 3),
    await note("One catalogue came in the post", "", 4),
  ];
  expect(await idsFor("cat")).toEqual(ids);
});

test("the best match is kept however old, and equal ones go by date, not order of arrival", async () => {
  const best = await note("pears pears", "", -1);
  const days = Array.from({ length: 200 }, (_, place) => (place * 37) % 200);
  for (const day of days) await note("ripe pears", "", day);

  const [first, ...rest] = await search("pears");
  expect(first.card.id).toBe(best);
  expect(rest.map(({ card }) => card.capturedAt)).toEqual(days.sort((a, b) => b - a).slice(0, 49));
});

test("a short prefix is ranked just as FTS5 would rank it from every mention", async () => {
  const words = ["the", "then", "that", "to", "tea", "a", "and", "rain"];
  const body = fc.array(fc.constantFrom(...words), { minLength: 1, maxLength: 300, size: "max" });
  await notebook.db.all("CREATE VIRTUAL TABLE temp.plain USING fts5 (id UNINDEXED, body)");
  for (const [time, picked] of fc.sample(body, 70).entries()) {
    const text = picked.join(" ");
    await notebook.db.all("INSERT INTO plain VALUES (?, ?)", await note(text, "", time), text);
  }
  for (const prefix of ["t", "th", "rai"]) {
    const statement = "SELECT id FROM plain(?) ORDER BY bm25(plain), rowid DESC LIMIT 50";
    const expected = await notebook.db.all(statement, `${prefix}*`);
    expect(await idsFor(prefix)).toEqual(expected.map(({ id }) => id));
  }
});

test("a snippet starts near its match, at a whole word", async () => {
  await note(`${"walking on ".repeat(30)}past the lighthouse ${"and further ".repeat(30)}`);
  const [{ snippet }] = await search("lighth");
  expect(snippet.text).toMatch(/^…(on )?walking on past the lighthouse and .* (and|further)…$/);
  expect(snippet.marks).toHaveLength(1);
  expect(snippet.text.slice(snippet.marks[0].start, snippet.marks[0].end)).toBe("lighthouse");
});

test("a transcript is found as it grows, and a late window costs no more than an early one", async () => {
  const id = await media("audio");
  const query = vi.spyOn(notebook.device.sql, "query");
  const traffic = [];
  for (let window = 0; window < 120; window++) {
    query.mockClear();
    await say(id, [`Marker w${window}x ${"and so the meeting went on ".repeat(10)}`], window);
    traffic.push(JSON.stringify([query.mock.calls, query.mock.settledResults]).length);
  }
  expect(Math.max(...traffic.slice(90))).toBeLessThan(Math.max(...traffic.slice(0, 30)) * 1.2);
  expect(await search("w119x")).toMatchObject([{ startMs: 119_000 }]);
  expect(await idsFor("w0x w119x")).toEqual([id]);
  expect(await idsFor("meeting")).toEqual([id]);
});

test("a note of one enormous word is found by its start, and can be deleted", async () => {
  for (const body of ["x7".repeat(99_000), "x7-".repeat(20_000)]) {
    const id = await note(body);
    expect(await idsFor("x7".repeat(50))).toEqual([id]);
    await deleteMemory(notebook, id);
  }
});

test("a memory's row takes its index with it", async () => {
  await tag(await note("Short lived"), "brief");
  await write((tx) => tx.run("DELETE FROM memories"));
  expect(await notebook.db.all("SELECT * FROM search_vocabulary")).toEqual([]);
});

test("a query past 200 characters is refused, and one of a hundred words is not", async () => {
  const words = Array.from({ length: 100 }, (_, place) => String.fromCharCode(0x4e00 + place));
  await note(words.join(" "));
  expect(await search(words.join(" "))).toHaveLength(1);
  await expect(search("a".repeat(201))).rejects.toThrow("200 characters");
});
