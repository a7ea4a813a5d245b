import { expect, test, vi } from "vitest";

import { openTestNotebook } from "@/test/fakes/device";
import { findNotebookFaults } from "@/test/support/notebook-faults";

import { editMemory, saveNote } from "../capture/notes";
import { importFile, importFiles } from "../imports/import-file";
import { deleteMemory } from "../memories/delete";
import { deleteVersion, readShownVersion } from "../memories/versions";
import { deleteAllData } from "./erase";
import { exportNotebook } from "./export";
import { restoreNotebook } from "./restore";

const ignore = () => {};

/** Starts `interruption` just after the first call of the method, and lets it get as far as it can. */
function interrupt(owner, method, interruption) {
  const usual = owner[method];
  return new Promise((resolve) => {
    vi.spyOn(owner, method).mockImplementationOnce(async (...given) => {
      const result = await usual(...given);
      resolve(interruption());
      await new Promise((resume) => setTimeout(resume));
      return result;
    });
  });
}

async function offerExport(notebook) {
  const { files, media, system } = notebook.device;
  const share = vi.spyOn(system, "shareFile");
  await exportNotebook(notebook, ignore);
  return media.offer("export.zip", files.stored.get(share.mock.lastCall[0].path));
}

async function expectNothingLeft(notebook) {
  const { stored, outside } = notebook.device.files;
  expect(await findNotebookFaults(notebook)).toEqual([]);
  expect(await notebook.db.all("SELECT type FROM memories")).toEqual([]);
  expect([...stored.keys(), ...outside.keys()]).toEqual([]);
}

test.each([
  ["files", "copyIn"],
  ["media", "saveThumbnail"],
])("Delete all stops an import at %s.%s, and the files behind it", async (part, method) => {
  const notebook = await openTestNotebook();
  const { media } = notebook.device;
  const deleting = interrupt(notebook.device[part], method, () => deleteAllData(notebook));
  const picked = ["a.jpg", "b.jpg"].map((name) => media.offer(name, "picture"));

  const { memoryIds } = await importFiles(notebook, picked, ignore);
  await deleting;
  await expectNothingLeft(notebook);
  expect(memoryIds).toEqual([]);

  await importFile(notebook, media.offer("c.jpg", "picture"));
  expect(await findNotebookFaults(notebook)).toEqual([]);
});

test("Delete all stops a restore", async () => {
  const notebook = await openTestNotebook();
  await importFile(notebook, notebook.device.media.offer("a.jpg", "picture"));
  const zip = await offerExport(notebook);
  await deleteAllData(notebook);

  const deleting = interrupt(notebook.device.files, "move", () => deleteAllData(notebook));
  await expect(restoreNotebook(notebook, zip, ignore)).rejects.toThrow("being deleted");
  await deleting;
  await expectNothingLeft(notebook);
});

test("Delete all stops an export before it is shared", async () => {
  const notebook = await openTestNotebook();
  await saveNote(notebook, { title: "", body: "quince" });
  const deleting = interrupt(notebook.device.archiver, "pack", () => deleteAllData(notebook));
  await expect(exportNotebook(notebook, ignore)).rejects.toThrow("being deleted");
  await deleting;
  await expectNothingLeft(notebook);
});

test("no recording or download starts while Delete all would take its file", async () => {
  const notebook = await openTestNotebook();
  const { recording, downloads, device } = notebook;
  const starting = interrupt(device.sql, "execute", () =>
    Promise.allSettled([downloads.start("first"), recording.start()]),
  );
  await deleteAllData(notebook);
  expect((await starting)[0].reason.message).toMatch("being deleted");
  expect(recording.state.getState().problem).toMatch("being deleted");
  await expectNothingLeft(notebook);
});

const DELETIONS = {
  memory: deleteMemory,
  version: async (notebook, id) => deleteVersion(notebook, await readShownVersion(notebook.db, id)),
};

async function notebookWithSecret() {
  const notebook = await openTestNotebook();
  await saveNote(notebook, { title: "", body: "quince" });
  const id = await saveNote(notebook, { title: "", body: "pears" });
  await editMemory(notebook, id, { title: "", body: "secret" });
  return { notebook, id };
}

test.each(Object.keys(DELETIONS))("a deleted %s takes the last export with it", async (what) => {
  const { notebook, id } = await notebookWithSecret();
  await exportNotebook(notebook, ignore);
  await DELETIONS[what](notebook, id);
  expect([...notebook.device.files.stored.keys()]).toEqual([]);
});

test.each(Object.keys(DELETIONS))("a %s deleted during an export is not in it", async (what) => {
  const { notebook, id } = await notebookWithSecret();
  void interrupt(notebook.device.archiver, "pack", () => DELETIONS[what](notebook, id));
  const zip = await offerExport(notebook);

  await deleteAllData(notebook);
  await restoreNotebook(notebook, zip, ignore);
  const texts = await notebook.db.all("SELECT text FROM text_versions");
  expect(texts).toContainEqual({ text: "quince" });
  expect(texts).not.toContainEqual({ text: "secret" });
});

test("a length or a level that the device could not tell does not spoil an export", async () => {
  const notebook = await openTestNotebook();
  const { media, recorder } = notebook.device;
  await notebook.jobs.stop();
  media.durationOf = async () => -1;
  await importFile(notebook, media.offer("stream.mp3", "sound"));
  await notebook.recording.start();
  await recorder.speak(1000, NaN);
  await notebook.recording.stop();

  const zip = await offerExport(notebook);
  await deleteAllData(notebook);
  expect(await restoreNotebook(notebook, zip, ignore)).toEqual({ added: 2, kept: 0 });
});
