import { expect, test, vi } from "vitest";

import { openTestNotebook } from "@/test/fakes/device";
import { installModel } from "@/test/fakes/models";

import { editMemory, saveNote } from "../capture/notes";
import { requestRewrite } from "../rewriting/request";
import { readChecklist, tickItem } from "./checklist";
import { readDetail } from "./detail";
import { textToShare } from "./sharing";
import { showVersion } from "./versions";

test("ticks carry into an edit of a polished list, each to one item", async () => {
  const notebook = await openTestNotebook();
  await installModel(notebook);
  const id = await saveNote(notebook, { title: "", body: "- [ ] rope\n- [ ] tar" });
  await tickItem(notebook, (await readChecklist(notebook.db, id))[0], true);
  await requestRewrite(notebook, id, { kind: "polish" });
  await notebook.jobs.idle();

  const body = "- [ ] nails\n- [ ] ROPE\n- [ ] TAR\n- [ ] rope";
  await editMemory(notebook, id, { title: "", body });
  const items = await readChecklist(notebook.db, id);
  expect(items.map(({ done }) => done)).toEqual([false, true, false, false]);
  expect(new Set(items.map((item) => item.id)).size).toBe(4);
});

test("a polished list shows each tick on its own item after the list is reordered", async () => {
  const notebook = await openTestNotebook();
  await installModel(notebook);
  const id = await saveNote(notebook, { title: "", body: "- [ ] rope\n- [ ] tar" });
  await requestRewrite(notebook, id, { kind: "polish" });
  await notebook.jobs.idle();
  await editMemory(notebook, id, { title: "", body: "- [x] tar\n- [ ] rope" });

  await showVersion(notebook, (await readDetail(notebook, id)).versions[1]);
  expect(textToShare(await readDetail(notebook, id))).toBe("- [ ] ROPE\n- [x] TAR");
});

test("a long list takes no more statements to save than a short one", async () => {
  const notebook = await openTestNotebook();
  await Promise.all([notebook.jobs.stop(), notebook.recording.recovery, notebook.downloads.idle()]);
  const query = vi.spyOn(notebook.device.sql, "query");
  async function statementsFor(count) {
    query.mockClear();
    await saveNote(notebook, { title: "", body: "- [ ] rope\n".repeat(count) });
    return query.mock.calls.length;
  }
  expect(await statementsFor(1000)).toBe(await statementsFor(1));
});
