import { expect, test } from "vitest";

import { discardDraft, keepDraft } from "@/packages/lib/capture/drafts";
import { editMemory, saveNote } from "@/packages/lib/capture/notes";
import { compactAfterErasing } from "@/packages/lib/db/compact";
import { importFile } from "@/packages/lib/imports/import-file";
import { deleteMemory } from "@/packages/lib/memories/delete";
import { addTag, removeTag } from "@/packages/lib/tagging/tags";

import { openTestNotebook } from "./fakes/device";
import { soundFile } from "./fakes/speech";
import { bytesOnDisk } from "./support/database-bytes";
import { findNotebookFaults } from "./support/notebook-faults";

function wordsOnDisk({ device }, words) {
  const bytes = bytesOnDisk(device.sql).toString("latin1").toLowerCase();
  // The index stores a word without the letters that it shares with the one before.
  return words.filter((word) => bytes.includes(word.slice(2)));
}

async function rowCounts({ db }) {
  const tables = await db.all(
    `SELECT name FROM pragma_table_list
     WHERE type = 'table' AND name NOT LIKE 'sqlite%' AND name != 'memory_counts' ORDER BY name`,
  );
  return Promise.all(tables.map(({ name }) => db.first(`SELECT count(*) AS ${name} FROM ${name}`)));
}

test("a deleted memory leaves no row, no file, and no word in the database or its log", async () => {
  const notebook = await openTestNotebook();
  const { db, device } = notebook;
  for (let count = 0; count < 150; count++) {
    await saveNote(notebook, {
      title: `Walk ${count}`,
      body: `Lisbon again, lane${count * 7919}.`,
    });
  }
  await notebook.jobs.idle();
  const before = await rowCounts(notebook);

  device.analyzer.names.push(
    { kind: "place", name: "Zanzibarra" },
    { kind: "person", name: "Ysolde" },
  );
  const lines = [{ startMs: 0, endMs: 960, text: "Ysolde hid the marmalade in Zanzibarra." }];
  const picked = device.media.offer("confession.mp4", soundFile({ durationMs: 2000, lines }));
  const id = await importFile(notebook, picked);
  await notebook.jobs.idle();
  await editMemory(notebook, id, {
    title: "Clandestine",
    body: "- [ ] burglarize Zanzibarra, Ysolde",
  });
  await addTag(notebook, id, "embarrassing");
  await notebook.jobs.idle();
  await removeTag(notebook, id, "ysolde");
  await keepDraft(notebook, id, { title: "", body: "afterthought" });
  await db.write(async (tx) => {
    await tx.run(
      "INSERT INTO name_positions (name, x, y, isPinned) VALUES ('zanzibarra', 0, 0, 1)",
    );
    await tx.run(
      "INSERT INTO memory_positions (memoryKey, x, y, isPinned) SELECT key, 0, 0, 1 FROM memories WHERE id = ?",
      id,
    );
  });
  const words =
    "ysolde marmalade zanzibarra confession clandestine burglarize embarrassing afterthought".split(
      " ",
    );
  expect(wordsOnDisk(notebook, words)).toEqual(words);
  expect(device.files.stored.size).toBe(2);

  await deleteMemory(notebook, id);
  expect(wordsOnDisk(notebook, [...words, id])).toEqual([]);
  expect(device.files.stored.size).toBe(0);
  // Until then one row, with no words in it, says that a compaction is due.
  await compactAfterErasing(notebook);
  expect(await rowCounts(notebook)).toEqual(before);
  expect(await findNotebookFaults(notebook)).toEqual([]);
});

test("a discarded draft leaves no word either", async () => {
  const notebook = await openTestNotebook();
  await keepDraft(notebook, null, { title: "", body: "resignation" });
  expect(wordsOnDisk(notebook, ["resignation"])).toHaveLength(1);
  await discardDraft(notebook, null);
  expect(wordsOnDisk(notebook, ["resignation"])).toEqual([]);
});
