import { expect, test, vi } from "vitest";

import catalog from "@/packages/constants/model-catalog.json";
import { openTestNotebook, relaunch } from "@/test/fakes/device";
import { installModel, MODEL_BYTES } from "@/test/fakes/models";

import { activateModel, readShelf } from "./shelf";

const states = async (notebook) =>
  (await readShelf(notebook)).models.map(({ state, isActive }) => (isActive ? "active" : state));

test("every catalog entry names a fixed revision over HTTPS, with a size and a hash", () => {
  expect(new Set(catalog.map(({ id }) => id)).size).toBe(catalog.length);
  for (const { url, sha256, sizeBytes } of catalog) {
    expect(url).toMatch(/^https:\/\/.+\/resolve\/[0-9a-f]{40}\/[^/]+\.gguf$/);
    expect(sha256).toMatch(/^[0-9a-f]{64}$/);
    expect(sizeBytes).toBeGreaterThan(0);
  }
});

test("a download needs its size and 500 MB, beside the room promised to other downloads", async () => {
  const { downloads, device } = await openTestNotebook();
  device.models.setOnline(false);
  device.files.capacityBytes = 500_000_999;
  await expect(downloads.start("first")).rejects.toThrow("Needs 1 B more free space");
  device.files.capacityBytes += 1;
  await downloads.start("first");
  await expect(downloads.start("second")).rejects.toThrow("Needs 1 KB more free space");
});

test("nothing is requested at launch, nor for a model that the device cannot run", async () => {
  const first = await openTestNotebook();
  await first.jobs.idle();
  const fetchRange = vi.spyOn(first.device.models, "fetchRange");
  const { downloads, device } = await relaunch(first);
  device.models.catalog[0].unsupported = "Not here";
  await expect(downloads.start("first")).rejects.toThrow("Not here");
  await downloads.idle();
  expect(fetchRange).not.toHaveBeenCalled();
});

test("one model is active, and deleting it hands over to another", async () => {
  const notebook = await openTestNotebook();
  await installModel(notebook, "first");
  await installModel(notebook, "second");
  expect(await states(notebook)).toEqual(["active", "ready"]);
  await activateModel(notebook, "second");
  expect(await states(notebook)).toEqual(["ready", "active"]);
  await notebook.downloads.remove("second");
  expect(await states(notebook)).toEqual(["active", "available"]);
  expect([...notebook.device.files.stored.keys()]).toEqual(["models/first.gguf"]);
});

test("hurried taps on Download and Cancel end in one whole file", async () => {
  const notebook = await openTestNotebook();
  const { start, remove, idle } = notebook.downloads;
  await Promise.all([start, start, remove, start, start].map((tap) => tap("first")));
  await idle();
  expect(await states(notebook)).toEqual(["active", "available"]);
  expect([...notebook.device.files.stored.values()]).toEqual([MODEL_BYTES]);
});

test("Cancel does not wait for the hash", async () => {
  const notebook = await openTestNotebook();
  const sha256 = vi.spyOn(notebook.device.models, "sha256").mockReturnValue(new Promise(() => {}));
  await notebook.downloads.start("first");
  await expect.poll(() => sha256.mock.calls, { timeout: 20_000 }).toHaveLength(1);
  await notebook.downloads.remove("first");
  expect(await states(notebook)).toEqual(["available", "available"]);
});

test("a launch forgets a model whose file is gone, and keeps one that left the catalog", async () => {
  const killed = await openTestNotebook();
  await installModel(killed, "first");
  await installModel(killed, "second");
  killed.device.files.stored.delete("models/first.gguf");
  killed.device.models.catalog.pop();

  const notebook = await relaunch(killed);
  await notebook.downloads.idle();
  expect(await states(notebook)).toEqual(["available", "active"]);
});
