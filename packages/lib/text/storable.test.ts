import { expect, test } from "vitest";

import { openTestNotebook } from "@/test/fakes/device";
import { installModel } from "@/test/fakes/models";
import { findNotebookFaults } from "@/test/support/notebook-faults";

import { keepDraft, readDraft } from "../capture/drafts";
import { editMemory, saveNote } from "../capture/notes";
import { importFile } from "../imports/import-file";
import { readDetail } from "../memories/detail";
import { requestRewrite } from "../rewriting/request";
import { addTag, readTagging, removeTag } from "../tagging/tags";

const PASTED = "\ufeffpear\0plum \ud83c 🍐";
const KEPT = "pear plum \ufffd 🍐";

test("a note with a byte-order mark, a NUL or half an emoji reads back as it was kept", async () => {
  const notebook = await openTestNotebook();
  const note = { title: PASTED, body: PASTED };
  await keepDraft(notebook, null, note);
  expect(await readDraft(notebook, null)).toMatchObject({ title: KEPT, body: KEPT });

  const id = await saveNote(notebook, note);
  await editMemory(notebook, id, note);
  const { memory, versions } = await readDetail(notebook, id);
  expect(memory).toMatchObject({ title: KEPT, body: KEPT, preview: KEPT });
  expect(versions).toHaveLength(1);
  expect(await findNotebookFaults(notebook)).toEqual([]);
});

test("so does a file's name", async () => {
  const notebook = await openTestNotebook();
  const id = await importFile(notebook, notebook.device.media.offer(PASTED, "bytes"));
  expect((await readDetail(notebook, id)).asset.originalName).toBe(KEPT);
});

test("so does a model's answer", async () => {
  const notebook = await openTestNotebook();
  await installModel(notebook);
  notebook.device.models.reply = () => PASTED;
  const id = await saveNote(notebook, { title: "", body: "poire prune" });
  await requestRewrite(notebook, id, { kind: "translate", language: "en" });
  await notebook.jobs.idle();
  expect((await readDetail(notebook, id)).shown.text).toBe(KEPT);
});

test("such a tag can be removed again", async () => {
  const notebook = await openTestNotebook();
  const id = await saveNote(notebook, { title: "Fruit", body: "" });
  await addTag(notebook, id, PASTED);
  await removeTag(notebook, id, (await readTagging(notebook, id)).tags[0].name);
  expect((await readTagging(notebook, id)).tags).toEqual([]);
});

test("a preview never ends in half an emoji", async () => {
  const notebook = await openTestNotebook();
  const id = await saveNote(notebook, { title: "", body: `# a${"🍐".repeat(300)}` });
  expect((await readDetail(notebook, id)).memory.preview).toMatch(/^a🍐+$/u);
});
