import * as fc from "fast-check";
import { expect, test } from "vitest";

import { openTestNotebook } from "@/test/fakes/device";
import { bytesOnDisk } from "@/test/support/database-bytes";
import { findIndexFaults } from "@/test/support/index-faults";

import { editMemory, saveNote } from "../capture/notes";
import { compactAfterErasing } from "../db/compact";
import { deleteMemory } from "../memories/delete";
import { changeSettings } from "../settings";
import { INDEX_COLUMNS } from "./indexing";

const NOTES = 60;
const letter = fc.constantFrom(..."ghijklmnopqrstuvwxyzжщф");
const stems = fc.uniqueArray(fc.string({ unit: letter, minLength: 7, maxLength: 7 }), {
  minLength: NOTES,
  maxLength: NOTES,
});

// Words that share a long stem make each page key in their midst spell that stem out.
const wordsOn = (stem, count) => Array.from({ length: count }, (_, at) => stem + at).join(" ");

const KEYS_OF_NO_TERM = `
  WITH live AS MATERIALIZED (
    SELECT CAST(concat(${INDEX_COLUMNS}) AS BLOB) AS terms FROM search_parts)
  SELECT hex(term) FROM search_index_idx page WHERE length(term) > 1 AND NOT EXISTS (
    SELECT 1 FROM live WHERE instr(terms, CAST(' ' || substr(page.term, 2) AS BLOB)))`;

test("no word or prefix of a deleted memory stays in the database, and the rest is still found", async () => {
  await fc.assert(
    fc.asyncProperty(fc.noBias(stems), async (all) => {
      const notebook = await openTestNotebook();
      await changeSettings(notebook, { autoTagging: false });
      const kept = [];
      const deleted = [];
      for (const [at, stem] of all.entries()) {
        const id = await saveNote(notebook, { title: stem, body: `usual ${wordsOn(stem, 200)}` });
        if (at % 5 === 0) await editMemory(notebook, id, { title: "", body: wordsOn(stem, 50) });
        kept.push({ id, stem });
        if (at < NOTES / 2) continue;
        deleted.push(...kept.splice((at * 7) % kept.length, 1));
        await deleteMemory(notebook, deleted.at(-1).id);
      }

      expect(await notebook.db.all(KEYS_OF_NO_TERM)).toEqual([]);
      await compactAfterErasing(notebook);
      const bytes = bytesOnDisk(notebook.device.sql);
      expect([...kept, ...deleted].filter(({ stem }) => bytes.includes(stem))).toEqual(kept);
      expect(await findIndexFaults(notebook.db)).toEqual([]);
      await notebook.close();
    }),
    { numRuns: 2, endOnFailure: true },
  );
});

test("with a page key for nearly every term, the index stays whole through saves, edits and deletes", async () => {
  const word = fc.string({ unit: fc.constantFrom(..."abzжщ"), minLength: 1, maxLength: 4 });
  const body = fc.array(word, { minLength: 1, maxLength: 150, size: "max" });
  const step = fc.tuple(fc.constantFrom("save", "save", "edit", "delete"), fc.nat(), body);
  await fc.assert(
    fc.asyncProperty(fc.noBias(fc.array(step, { minLength: 30, maxLength: 40 })), async (steps) => {
      const notebook = await openTestNotebook();
      await changeSettings(notebook, { autoTagging: false });
      await notebook.db.all("INSERT INTO search_index (search_index, rank) VALUES ('pgsz', 32)");
      const ids = [];
      for (const [action, pick, words] of steps) {
        const note = { title: "", body: words.join(" ") };
        if (action === "save" || ids.length === 0) ids.push(await saveNote(notebook, note));
        else if (action === "edit") await editMemory(notebook, ids[pick % ids.length], note);
        else await deleteMemory(notebook, ids.splice(pick % ids.length, 1)[0]);
        expect(await notebook.db.all(KEYS_OF_NO_TERM)).toEqual([]);
        expect(await findIndexFaults(notebook.db)).toEqual([]);
      }
      await notebook.close();
    }),
    { numRuns: 3, endOnFailure: true },
  );
});
