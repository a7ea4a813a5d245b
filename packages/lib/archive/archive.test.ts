import * as fc from "fast-check";
import { describe, expect, test, vi } from "vitest";

import { createFakeDevice, openTestNotebook, relaunch } from "@/test/fakes/device";
import { bytesOnDisk } from "@/test/support/database-bytes";
import { findIndexFaults } from "@/test/support/index-faults";
import { anyMemory, contentsOf, notebookWith, PLAIN_MEMO } from "@/test/support/any-notebook";

import { editMemory, saveNote } from "../capture/notes";
import { deleteMemory } from "../memories/delete";
import { searchMemories } from "../search/search";
import { changeSettings, readSettings } from "../settings";
import { deleteAllData } from "./erase";
import { exportNotebook } from "./export";
import { restoreNotebook } from "./restore";
import { readStorageUse } from "./storage";

const ignore = () => {};
const LIST = { ...PLAIN_MEMO, type: "text", title: "Plan: a/b", words: "quince", tags: ["fruit"] };

async function exported(notebook) {
  const share = vi.spyOn(notebook.device.system, "shareFile");
  await exportNotebook(notebook, ignore);
  return notebook.device.files.stored.get(share.mock.lastCall[0].path);
}

const restore = (notebook, zip) =>
  restoreNotebook(notebook, notebook.device.media.offer("export.zip", zip), ignore);

/** The zip's files by name, each as text. */
async function unzip(zip) {
  const { files, archiver } = await createFakeDevice();
  files.stored.set("zip", zip);
  const names = (await archiver.list("zip")).map(({ name }) => name);
  await archiver.unpack("zip", names, "out", ignore);
  const textOf = (name) => new TextDecoder().decode(files.stored.get(`out/${name}`));
  return Object.fromEntries(names.map((name) => [name, textOf(name)]));
}

/** `change` gives a file's new name and text, or nothing to leave it out. */
async function rezip(zip, change) {
  const { files, archiver } = await createFakeDevice();
  for (const [name, text] of Object.entries(await unzip(zip))
    .map(change)
    .filter(Boolean)) {
    files.stored.set(`in/${name}`, new TextEncoder().encode(text));
  }
  await archiver.pack("in", "zip", ignore);
  return files.stored.get("zip");
}

const replacing = (from, to) => (zip) =>
  rezip(zip, ([name, text]) => [name, text.replace(from, to)]);

test("export, Delete all and Restore give back the same notebook, and a second Restore adds nothing", async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(anyMemory, { maxLength: 6 }), async (memories) => {
      const notebook = await notebookWith(memories);
      const zip = await exported(notebook);
      const before = await contentsOf(notebook);

      await deleteAllData(notebook);
      expect([...notebook.device.files.stored.keys()]).toEqual([]);
      expect(await restore(notebook, zip)).toEqual({ added: memories.length, kept: 0 });
      expect(await contentsOf(notebook)).toEqual(before);
      expect(await findIndexFaults(notebook.db)).toEqual([]);

      expect(await restore(notebook, zip)).toEqual({ added: 0, kept: memories.length });
      expect(await contentsOf(notebook)).toEqual(before);
      await notebook.close();
    }),
    { numRuns: 20 },
  );
});

test("many memories and long ones make the trip, each with its own Markdown file", async () => {
  const notebook = await notebookWith([
    ...Array(30).fill(LIST),
    { ...LIST, words: "żółw 🐢 ".repeat(9000) },
  ]);
  const zip = await exported(notebook);
  expect(Object.keys(await unzip(zip)).filter((name) => name.endsWith(".md"))).toHaveLength(31);

  const other = await notebookWith([]);
  await restore(other, zip);
  expect(await contentsOf(other)).toEqual(await contentsOf(notebook));
});

test("the Markdown shows ticks, tags, times and the original", async () => {
  const notebook = await notebookWith([LIST, PLAIN_MEMO]);
  const files = await unzip(await exported(notebook));
  const original = `originals-2026/${notebook.ids[1]}.bin`;

  expect(JSON.parse(files["notebook.json"])).toMatchObject({ version: 1, memories: [{}, {}] });
  expect(files["memories/2026/2026-05-10 00.30 Plan  a b.md"]).toBe(
    '---\ndate: "2026-05-10T00:30:00+09:00"\ntype: "Note"\ntags: ["fruit"]\n---\n\n# Plan: a/b\n\n- [x] first\n- [ ] second\nquince\n',
  );
  expect(files["memories/2026/2026-05-10 00.30 Walk.md"]).toContain(
    `[Voice memo](../../${original})\n\n[1:05] Herons by the weir.`,
  );
  expect(files[original]).toBe("sound");
});

test("Restore overwrites neither an edit nor a setting", async () => {
  const notebook = await notebookWith([LIST, PLAIN_MEMO]);
  const zip = await exported(notebook);
  await editMemory(notebook, notebook.ids[0], { title: "", body: "medlar" });
  await changeSettings(notebook, { speechLanguage: "de" });
  await deleteMemory(notebook, notebook.ids[1]);

  expect(await restore(notebook, zip)).toEqual({ added: 1, kept: 1 });
  expect(await searchMemories(notebook, "medlar")).toHaveLength(1);
  expect(await searchMemories(notebook, "herons")).toMatchObject([{ startMs: 65_000 }]);
  expect((await readSettings(notebook.db, notebook.device.system)).speechLanguage).toBe("de");
});

test("an export that was zipped again inside a folder, with Windows line ends, restores", async () => {
  const notebook = await notebookWith([LIST, PLAIN_MEMO]);
  const zip = await rezip(await exported(notebook), ([name, text]) => [
    `My backup (1)/${name}`,
    name.endsWith(".json") ? `\ufeff${text.replaceAll("\n", "\r\n")}` : text,
  ]);
  const other = await notebookWith([]);
  await restore(other, zip);
  expect(await contentsOf(other)).toEqual(await contentsOf(notebook));
});

function withFlippedByte(zip) {
  const header = Buffer.from(zip).indexOf("originals-") - 30;
  const view = new DataView(zip.buffer, header);
  const data = header + 30 + view.getUint16(26, true) + view.getUint16(28, true);
  return zip.map((byte, at) => (at === data + 2 ? byte ^ 1 : byte));
}

test.each([
  ["is no zip", () => "plain words", /damaged/],
  ["is cut short", (zip) => zip.slice(0, -200), /damaged/],
  ["has a flipped byte", withFlippedByte, /damaged/],
  [
    "lacks an original",
    (zip) => rezip(zip, (file) => !file[0].endsWith(".bin") && file),
    /damaged/,
  ],
  ["has a bad last memory", replacing('"endMs":', '"endMs":-'), /damaged/],
  ["has a note with no original", replacing('"kind":"original"', '"kind":"edit"'), /damaged/],
  ["lacks its last line", replacing(/\n]}\n$/, ""), /damaged/],
  ["names a file outside itself", replacing(/"thumbnails[^"]+/, '"../archive.zip'), /damaged/],
  ["holds no notebook", (zip) => rezip(zip, ([name]) => [`${name}.txt`, ""]), /not a Wrenkeep/],
  ["is another app's", replacing('"wrenkeep"', '"other"'), /not a Wrenkeep/],
  ["is from a newer release", replacing('"version":1', '"version":2'), /newer Wrenkeep/],
])("an archive that %s is refused and changes nothing", async (_, spoil, message) => {
  const zip = await spoil(await exported(await notebookWith([LIST, PLAIN_MEMO])));
  const notebook = await notebookWith([LIST]);
  const before = await contentsOf(notebook);
  await expect(restore(notebook, zip)).rejects.toThrow(message);
  expect(await contentsOf(notebook)).toEqual(before);
  expect([...notebook.device.files.stored.keys()]).toEqual([]);
});

test("with too little room, Export and Restore say how much to free", async () => {
  const zip = await exported(await notebookWith([LIST]));
  const notebook = await notebookWith([PLAIN_MEMO]);
  const before = await contentsOf(notebook);
  notebook.device.files.capacityBytes = 1_000_000;
  await expect(exportNotebook(notebook, ignore)).rejects.toThrow(/Free at least (19|20) MB/);
  await expect(restore(notebook, zip)).rejects.toThrow(/Free at least (19|20) MB/);
  expect(await contentsOf(notebook)).toEqual(before);
});

test("an original that is gone is reported, and its words are still exported", async () => {
  const notebook = await notebookWith([PLAIN_MEMO]);
  notebook.device.files.stored.clear();
  expect(await exportNotebook(notebook, ignore)).toEqual({ memories: 1, missingFiles: 1 });
  const other = await notebookWith([]);
  await restore(other, await exported(notebook));
  expect(await searchMemories(other, "herons")).toHaveLength(1);
});

describe("Delete all data", () => {
  async function expectNothingLeft(notebook) {
    expect([...notebook.device.files.stored.keys()]).toEqual([]);
    expect(/herons|quince|fruit/i.test(bytesOnDisk(notebook.device.sql).toString())).toBe(false);
    expect(await contentsOf(notebook)).toEqual(await contentsOf(await openTestNotebook()));
  }

  test("leaves no file and no word, and deleting is as thorough afterwards", async () => {
    const notebook = await notebookWith([LIST, PLAIN_MEMO]);
    expect(await readStorageUse(notebook.db)).toMatchObject({ audio: 5, photo: 0 });
    await deleteAllData(notebook);
    await expectNothingLeft(notebook);
    expect(Object.values(await readStorageUse(notebook.db))).toEqual([0, 0, 0, 0, 0, 0]);

    await deleteMemory(notebook, await saveNote(notebook, { title: "", body: "quince" }));
    await expectNothingLeft(notebook);
  });

  test("is finished by the next launch if it is cut short", async () => {
    const notebook = await notebookWith([{ ...LIST, words: "quince ".repeat(9000) }, PLAIN_MEMO]);
    const { sql } = notebook.device;
    const { query } = sql;
    sql.query = (text, values) =>
      text === "VACUUM" ? Promise.reject(new Error("Killed")) : query(text, values);
    await expect(deleteAllData(notebook)).rejects.toThrow("Killed");
    await expectNothingLeft(await relaunch(notebook));
  });
});
