import { expect, test } from "vitest";

import { openTestNotebook, relaunch } from "@/test/fakes/device";

import { tickItem, withTicks } from "../memories/checklist";
import { readDetail } from "../memories/detail";
import { addVersion, deleteVersion, showVersion } from "../memories/versions";
import { discardDraft, keepDraft, readDraft, readInterruptedDraft } from "./drafts";
import { editMemory, saveNote } from "./notes";

async function noteWith(body) {
  const notebook = await openTestNotebook();
  const id = await saveNote(notebook, { title: "", body });
  const edit = (text, title = "") => editMemory(notebook, id, { title, body: text });
  return { notebook, id, edit, detail: () => readDetail(notebook, id) };
}

const kinds = ({ versions }) => versions.map(({ kind, isShown }) => kind + (isShown ? "*" : ""));

test("an edit is a new version, and the original stays as it was", async () => {
  const { notebook, edit, detail } = await noteWith("Call plumber");
  await edit("Call the plumber");
  const edited = await detail();
  expect(kinds(edited)).toEqual(["original", "edit*"]);
  expect(edited.memory).toMatchObject({ body: "Call the plumber", preview: "Call the plumber" });

  await showVersion(notebook, edited.versions[0]);
  expect((await detail()).shown.text).toBe("Call plumber");
});

test("a new title adds no version", async () => {
  const { edit, detail } = await noteWith("Call plumber");
  await edit("Call plumber", " Chores ");
  expect(kinds(await detail())).toEqual(["original*"]);
  expect((await detail()).memory.title).toBe("Chores");
});

test("a title alone leaves text that arrived meanwhile showing", async () => {
  const { notebook, id, detail } = await noteWith("Buy rope.");
  await editMemory(notebook, id, { title: "Errands" });
  expect(await detail()).toMatchObject({
    memory: { title: "Errands" },
    shown: { text: "Buy rope." },
  });
});

test("deleting the shown version shows the original, which cannot be deleted", async () => {
  const { notebook, id, edit, detail } = await noteWith("one");
  const polish = { memoryId: id, kind: "polish", language: "en", text: "One." };
  await notebook.db.write((tx) => addVersion(tx, polish, { show: true }));
  await edit("two");
  const [original, , edited] = (await detail()).versions;

  await deleteVersion(notebook, edited);
  await expect(deleteVersion(notebook, original)).rejects.toThrow("cannot be deleted");
  expect(kinds(await detail())).toEqual(["original*", "polish"]);
  expect((await detail()).memory.body).toBe("one");
});

test("ticks add no version and follow their words through an edit", async () => {
  const { notebook, edit, detail } = await noteWith("- [ ] milk\n- [ ] eggs\n- [x] rice");
  await tickItem(notebook, (await detail()).checklist[1], true);
  expect(kinds(await detail())).toEqual(["original*"]);

  await edit("- [ ] eggs\n- [ ] tea\n- [ ] rice\n- [x] milk");
  const { checklist, shown } = await detail();
  expect(withTicks(shown, checklist)).toBe("- [x] eggs\n- [ ] tea\n- [ ] rice\n- [x] milk");
});

test("text pasted from Windows is saved like clean text", async () => {
  const { detail } = await noteWith("\uFEFF* [X] milk\r\n[] eggs\0and ham\r\n");
  expect((await detail()).checklist).toMatchObject([
    { text: "milk", done: true },
    { text: "eggs and ham", done: false },
  ]);
});

test("an empty or overlong note is refused and its draft is kept", async () => {
  const notebook = await openTestNotebook();
  const long = { title: "", body: "a".repeat(200_001) };
  await keepDraft(notebook, null, long);
  await expect(saveNote(notebook, long)).rejects.toThrow("A note can hold 200,000 characters");
  await expect(saveNote(notebook, { title: " ", body: "\n" })).rejects.toThrow("Write something");
  expect(await readDraft(notebook, null)).toMatchObject(long);
});

test("draft: typed on 3 June, killed, reopened and saved, it is back and dated 3 June", async () => {
  const killed = await openTestNotebook();
  killed.device.system.clock.now = Date.UTC(2026, 5, 3, 21);
  await keepDraft(killed, null, { title: "", body: "Seeds:" });
  await keepDraft(killed, null, { title: "", body: "Seeds: dill" });

  killed.device.system.clock.now = Date.UTC(2026, 5, 9);
  const notebook = await relaunch(killed);
  expect(await readInterruptedDraft(notebook)).toEqual({ memoryId: null });
  const id = await saveNote(notebook, await readDraft(notebook, null));

  const { memory } = await readDetail(notebook, id);
  expect(memory).toMatchObject({ body: "Seeds: dill", capturedAt: Date.UTC(2026, 5, 3, 21) });
  expect(await readInterruptedDraft(notebook)).toBeUndefined();
});

test("discarding an edit's draft leaves a new note's draft alone", async () => {
  const { notebook, id } = await noteWith("one");
  await keepDraft(notebook, null, { title: "", body: "new" });
  await keepDraft(notebook, id, { title: "", body: "edited" });
  await discardDraft(notebook, id);
  expect(await readDraft(notebook, id)).toBeUndefined();
  expect((await readDraft(notebook, null)).body).toBe("new");
});
