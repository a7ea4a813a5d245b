import { expect, onTestFinished, test, vi } from "vitest";

import { fetchRange } from "@/packages/platform/models/fetch-range";
import { serve } from "@/test/browser/support/server";
import { openTestNotebook, relaunch } from "@/test/fakes/device";
import { createModelHost } from "@/test/fakes/model-host";
import { installModel, MODEL_BYTES } from "@/test/fakes/models";

import { STORAGE_FULL } from "../errors";
import { openDownloads } from "./downloads";
import { activateModel, readShelf } from "./shelf";

vi.mock("expo/fetch", () => ({ fetch }));

const PATH = "models/first.gguf";
const BRISK = { rangeBytes: 1000, stallMs: 30_000, retryDelaysMs: [1, 1] };

const firstModel = async (notebook) => (await readShelf(notebook)).models[0];
const eventually = (read) => expect.poll(read, { timeout: 20_000 });
const stallAt = (offset) => (exchange) => exchange.sendUpTo(offset);
const answerWith = (status, headers?, body?) => (exchange) =>
  exchange.response.writeHead(status, headers).end(body);

/** A notebook whose first model comes from a real server, through the phone's own adapter. */
async function setUp({ file = MODEL_BYTES, ...pace } = {}) {
  const host = createModelHost(file);
  const server = await serve(host.listener);
  const opened = await openTestNotebook();
  const notebook = { ...opened, downloads: await openDownloads(opened, { ...BRISK, ...pace }) };
  const { files, models } = notebook.device;
  models.fetchRange = fetchRange;
  models.catalog[0].url = `${server.origin}/first.gguf`;
  onTestFinished(async () => {
    await notebook.downloads.close();
    server.close();
  });

  async function download(...mishaps) {
    host.mishaps.push(...mishaps);
    await installModel(notebook);
    return firstModel(notebook);
  }

  /** Gives the response, which is still open. */
  async function reach400() {
    const open = new Promise((resolve) => host.mishaps.push(resolve));
    await notebook.downloads.start("first");
    const { response, sendUpTo } = await open;
    sendUpTo(400);
    await eventually(() => firstModel(notebook)).toMatchObject({ receivedBytes: 400 });
    return response;
  }

  return { host, notebook, files, models, download, reach400 };
}

test("a model arrives range by range, is verified and becomes the active one", async () => {
  const { host, files, download } = await setUp({ rangeBytes: 384 });
  expect(await download()).toMatchObject({ state: "ready", receivedBytes: 1000, isActive: true });
  expect(host.ranges).toEqual(["bytes=0-383", "bytes=384-767", "bytes=768-999"]);
  expect(files.stored.get(PATH)).toEqual(MODEL_BYTES);
});

test("download: 1,000 bytes cut at 400 with no pause go on from 400", async () => {
  const { host, download, reach400 } = await setUp();
  (await reach400()).destroy();
  expect((await download()).state).toBe("ready");
  expect(host.ranges).toEqual(["bytes=0-999", "bytes=400-999"]);
});

test.each([
  ["200 with the whole file", answerWith(200, {}, MODEL_BYTES), "didn’t send the part"],
  ["416", answerWith(416, { "Content-Range": "bytes */300" }), "not the expected one"],
  ["404", answerWith(404, {}, "Not found"), "error 404"],
  ["206 with no range", answerWith(206, {}, "abc"), "not the expected one"],
  [
    "206 from the start",
    answerWith(206, { "Content-Range": "bytes 0-999/1000" }, MODEL_BYTES),
    "not the expected one",
  ],
  [
    "206 of a longer file",
    answerWith(206, { "Content-Range": "bytes 400-402/2000" }, "abc"),
    "not the expected one",
  ],
  [
    "206 with more than it states",
    answerWith(206, { "Content-Range": "bytes 400-401/1000" }, "abc"),
    "not the expected one",
  ],
])("download: with 400 bytes on disk, a %s appends nothing", async (_, mishap, message) => {
  const { host, notebook, files, download, reach400 } = await setUp();
  (await reach400()).destroy();
  host.mishaps.push(mishap);
  await notebook.downloads.idle();
  const error = expect.stringContaining(message);
  expect(await firstModel(notebook)).toMatchObject({ state: "failed", error });
  expect(files.stored.get(PATH)).toEqual(MODEL_BYTES.slice(0, 400));

  expect(await download()).toMatchObject({ state: "ready", error: null });
  expect(host.ranges).toEqual(["bytes=0-999", "bytes=400-999", "bytes=400-999"]);
});

test("download: reopened with 400 of 1,000 bytes, it is not ready and cannot be made active", async () => {
  const { host, notebook: killed, files, models, reach400 } = await setUp();
  await reach400();
  // The kill came after these bytes reached the file, and before they reached the row.
  await files.append(PATH, MODEL_BYTES.slice(400, 450));
  models.setOnline(false);
  const notebook = await relaunch(killed);
  await expect(activateModel(notebook, "first")).rejects.toThrow("not finished downloading");
  expect(await firstModel(notebook)).toMatchObject({ state: "downloading", isActive: false });

  models.setOnline(true);
  await notebook.downloads.idle();
  expect((await firstModel(notebook)).state).toBe("ready");
  expect(host.ranges).toEqual(["bytes=0-999", "bytes=450-999"]);
});

test("a download asks for nothing while offline, and goes on when the connection returns", async () => {
  const { host, models, download, reach400 } = await setUp();
  const response = await reach400();
  const watch = vi.spyOn(models, "watchConnection");
  models.setOnline(false);
  response.destroy();
  await eventually(() => watch.mock.calls).toHaveLength(1);
  expect(host.ranges).toHaveLength(1);

  models.setOnline(true);
  expect((await download()).state).toBe("ready");
});

test("a redirect is followed with its range, and the next range asks the catalog's address", async () => {
  const { host, download } = await setUp({ rangeBytes: 500 });
  const mirror = createModelHost(MODEL_BYTES);
  const server = await serve(mirror.listener);
  onTestFinished(server.close);

  const redirect = answerWith(302, { Location: `${server.origin}/signed` });
  expect((await download(redirect, redirect)).state).toBe("ready");
  expect(mirror.ranges).toEqual(["bytes=0-499", "bytes=500-999"]);
  expect(host.ranges).toEqual(mirror.ranges);
});

test("a connection that stalls, in the body or before the headers, is dropped and made again", async () => {
  const { host, download } = await setUp({ stallMs: 2000 });
  expect((await download(stallAt(400), () => {})).state).toBe("ready");
  expect(host.ranges).toEqual(["bytes=0-999", "bytes=400-999", "bytes=400-999"]);
});

test("a server that stays busy fails the download, which can be retried", async () => {
  const { download } = await setUp();
  const failed = await download(answerWith(503), answerWith(429), answerWith(500));
  expect(failed).toMatchObject({ state: "failed", error: expect.stringContaining("reached") });
  expect((await download(answerWith(503))).state).toBe("ready");
});

test("a wrong hash deletes the file and fails the model", async () => {
  const { files, download } = await setUp({ file: MODEL_BYTES.with(700, 0) });
  const error = expect.stringContaining("damaged");
  expect(await download()).toMatchObject({ state: "failed", receivedBytes: 0, error });
  expect(files.stored.has(PATH)).toBe(false);
});

test("a full disk fails the download, which goes on from what fitted once there is room", async () => {
  const { host, notebook, files, download, reach400 } = await setUp();
  const response = await reach400();
  files.capacityBytes = 650;
  response.end(MODEL_BYTES.slice(400));
  await notebook.downloads.idle();
  expect(await firstModel(notebook)).toMatchObject({ state: "failed", error: STORAGE_FULL });

  files.capacityBytes = 1e9;
  expect((await download()).state).toBe("ready");
  expect(host.ranges.at(-1)).toBe("bytes=650-999");
});

test.each(["remove", "discard"])("%s hangs up and leaves neither file nor row", async (action) => {
  const { notebook, files, reach400 } = await setUp();
  const response = await reach400();
  await notebook.downloads[action]("first");
  expect(await firstModel(notebook)).toMatchObject({ state: "available", receivedBytes: 0 });
  expect(files.stored.size).toBe(0);
  await eventually(() => response.destroyed).toBe(true);
});
