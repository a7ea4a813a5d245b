import { describe, expect, test, vi } from "vitest";

import { MAX_IMPORT_BYTES, MAX_PDF_TEXT_BYTES } from "@/packages/constants/limits";
import { openTestNotebook, relaunch } from "@/test/fakes/device";
import { fixtureBytes, photoWithExif } from "@/test/fixtures/imports";

import { STORAGE_FULL } from "../errors";
import { deleteMemory } from "../memories/delete";
import { readDetail } from "../memories/detail";
import { searchMemories } from "../search/search";
import { importFile, importFiles } from "./import-file";
import { EMPTY_FILE } from "./inspect";
import { NO_TEXT } from "./ocr-job";
import { canShowPdf, PDF_NOTICES } from "./pdf-job";

async function setUp() {
  const notebook = await openTestNotebook();
  const { files, media } = notebook.device;
  async function keep(name, content, mimeType) {
    const id = await importFile(notebook, media.offer(name, content, mimeType));
    await notebook.jobs.idle();
    return readDetail(notebook, id);
  }
  const find = async (query) => (await searchMemories(notebook, query)).map(({ field }) => field);
  const column = async (query) => (await notebook.db.all(query)).flatMap(Object.values);
  return { notebook, files, media, keep, find, column };
}

describe("any file", () => {
  test("import: an awkward name is kept as it is, and never reaches the disk", async () => {
    const { keep, find } = await setUp();
    const { asset } = await keep("plan #2 100%.pdf", "%PDF-1.7");
    expect(asset.originalName).toBe("plan #2 100%.pdf");
    expect(asset.localPath).toMatch(/^media\/[\da-f-]{36}\.pdf$/);
    expect(await find("plan")).toEqual(["name"]);
    expect((await keep("../../SQLite/x", "text")).asset.localPath).toMatch(/^media\/[\da-f-]{36}$/);
  });

  test("import: deleting one of two files of the same name leaves the other intact", async () => {
    const { notebook, files, keep } = await setUp();
    const first = await keep("scan.pdf", "%PDF first");
    const { asset } = await keep("scan.pdf", "%PDF second");
    await deleteMemory(notebook, first.memory.id);
    expect([...files.stored]).toEqual([[asset.localPath, new TextEncoder().encode("%PDF second")]]);
  });

  test("files: media still opens after the document directory has moved", async () => {
    const { notebook, files, keep } = await setUp();
    const { memory } = await keep("moss.jpg", fixtureBytes("moss.jpg"));
    files.documentDirectory = "file:///after-the-update/";
    const { asset } = await readDetail(await relaunch(notebook), memory.id);
    expect(files.bytesAt(await files.uriOf(asset.localPath))).toEqual(fixtureBytes("moss.jpg"));
    expect(files.bytesAt(await files.uriOf(asset.thumbnailPath))).not.toHaveLength(0);
  });

  test("past the limit or the free space, nothing is copied", async () => {
    const { notebook, files, media } = await setUp();
    const copyIn = vi.spyOn(files, "copyIn");
    const sized = (sizeBytes) =>
      importFile(notebook, { ...media.offer("film.zip", "x"), sizeBytes });
    await expect(sized(MAX_IMPORT_BYTES + 1)).rejects.toThrow("over 2 GB");
    files.capacityBytes = MAX_IMPORT_BYTES - 1;
    await expect(sized(MAX_IMPORT_BYTES)).rejects.toThrow(STORAGE_FULL);
    expect(copyIn).not.toHaveBeenCalled();
    expect(files.outside.size).toBe(0);
  });

  test("a disk that fills during the copy leaves nothing behind", async () => {
    const { notebook, files, media, column } = await setUp();
    files.capacityBytes = 4;
    const picked = { ...media.offer("list.txt", "rope and tar"), sizeBytes: null };
    await expect(importFile(notebook, picked)).rejects.toThrow("ENOSPC");
    expect([
      ...files.stored,
      ...files.outside,
      ...(await column("SELECT id FROM memories")),
    ]).toEqual([]);
  });

  test("a kill during an import leaves nothing after the next launch", async () => {
    const { notebook, files, media } = await setUp();
    await new Promise((reached) => {
      media.durationOf = () => new Promise(reached);
      void importFile(notebook, media.offer("garden.webm", fixtureBytes("garden.webm")));
    });
    expect(files.stored.size).toBe(2);
    await relaunch(notebook);
    expect(files.stored.size).toBe(0);
  });

  test("one refusal in a batch stops no other file, and is named", async () => {
    const { notebook, media } = await setUp();
    const batch = ["a.txt", "b.mov", "c.txt"].map((name) => media.offer(name, name));
    batch[1].sizeBytes = 3e9;
    const { memoryIds, complaint } = await importFiles(notebook, batch, () => {});
    expect(memoryIds).toHaveLength(2);
    expect(complaint).toBe("Couldn’t import “b.mov”. Files over 2 GB are too large to keep.");
  });

  test.each(["memo.m4a", "photo.jpg", "form.pdf"])(
    "an empty %s is kept, and says so",
    async (name) => {
      const { keep, column } = await setUp();
      expect((await keep(name, "")).memory).toMatchObject({ status: "ready", notice: EMPTY_FILE });
      expect(await column("SELECT kind FROM jobs")).toEqual([]);
    },
  );

  test("a video gets a thumbnail, its length and a transcription", async () => {
    const { files, keep, column } = await setUp();
    const { memory, asset } = await keep("silent.mp4", fixtureBytes("silent.mp4"));
    expect([memory.type, asset.durationMs]).toEqual(["video", 2000]);
    expect(files.stored.has(asset.thumbnailPath)).toBe(true);
    expect(await column("SELECT kind FROM jobs")).toContain("transcribe");
  });
});

describe("a photo", () => {
  test.each(["II", "MM"])("takes its date and zone from EXIF in %s order", async (byteOrder) => {
    const { files, keep, find } = await setUp();
    const photo = photoWithExif({ byteOrder, date: "2026:05:10 00:30:00", offset: "-03:30" });
    const { memory, asset } = await keep("IMG_0412.JPG", photo);
    expect(memory).toMatchObject({ capturedAt: Date.UTC(2026, 4, 10, 4), utcOffsetMinutes: -210 });
    expect(photo.equals(files.stored.get(asset.localPath))).toBe(true);
    expect(await find("tide")).toEqual(["ocr"]);
  });

  test("with no zone keeps the time on its clock, also before 1970", async () => {
    const { notebook, keep } = await setUp();
    notebook.device.system.clock.utcOffsetMinutes = 120;
    const { memory } = await keep("slide.jpg", photoWithExif({ date: "1964:08:01 23:15:00" }));
    expect(memory).toMatchObject({
      capturedAt: Date.UTC(1964, 7, 1, 21, 15),
      utcOffsetMinutes: 120,
    });
  });

  test.each(["", "0000:00:00 00:00:00", "2099:01:01 12:00:00"])(
    'dated "%s" is filed under today',
    async (date) => {
      const { memory } = await (await setUp()).keep("a.jpg", photoWithExif({ date }));
      expect(Math.abs(memory.capturedAt - memory.createdAt)).toBeLessThan(1000);
    },
  );

  test("import: a HEIC with no type is a photo, kept even where it cannot be decoded", async () => {
    const { files, media, keep } = await setUp();
    vi.spyOn(media, "saveThumbnail").mockRejectedValue(new Error("No decoder"));
    const { memory, asset } = await keep("shelf.HEIC", fixtureBytes("shelf.HEIC"));
    expect(memory).toMatchObject({ type: "photo", status: "ready" });
    expect(memory.notice).toContain("can’t decode this HEIC");
    expect(files.stored.get(asset.localPath)).toEqual(fixtureBytes("shelf.HEIC"));
    expect((await keep("cut.jpg", "half a download")).memory.notice).toContain("damaged");
  });

  test("without text is ready, and says so", async () => {
    const { media, keep } = await setUp();
    media.printedText = "";
    const { memory, versions } = await keep("moss.jpg", fixtureBytes("moss.jpg"));
    expect([memory.status, memory.notice, versions]).toEqual(["ready", NO_TEXT, []]);
  });
});

describe("a PDF", () => {
  test("import: a locked one is kept with a notice, and the next photo is still read", async () => {
    const { media, keep } = await setUp();
    media.readPdf = async () => ({ obstacle: "locked" });
    const locked = await keep("bank.pdf", "%PDF");
    expect(locked.memory).toMatchObject({ status: "ready", notice: PDF_NOTICES.locked });
    expect(canShowPdf(locked)).toBe(false);
    expect((await keep("page.jpg", photoWithExif())).shown.text).toBe(media.printedText);
  });

  test("import: a scan says that it has no text layer, and is found by its name", async () => {
    const { media, keep, find } = await setUp();
    media.printedText = " \n\ufffc\n";
    const scan = await keep("lease.pdf", "%PDF");
    expect(scan.memory).toMatchObject({ status: "ready", notice: PDF_NOTICES.scanned });
    expect(canShowPdf(scan)).toBe(true);
    expect(await find("lease")).toEqual(["name"]);
  });

  test("import: a word split at the end of a line is found whole", async () => {
    const { media, keep, find } = await setUp();
    media.printedText = "Renew the insur-\nance in May";
    expect((await keep("boat.pdf", "%PDF")).shown.text).toBe("Renew the insurance in May");
    expect(await find("insurance")).toEqual(["pdf"]);
  });

  test.each([
    ["tooLarge", "/Root 1 0 R", true],
    ["locked", "/Encrypt 9 0 R", false],
  ])("past the limit is stored unread: %s", async (obstacle, entry, isShown) => {
    const { files, media, keep } = await setUp();
    const bytes = Buffer.alloc(MAX_PDF_TEXT_BYTES + 1);
    bytes.write(`%PDF-1.7\n<< ${entry} >>`);
    bytes.write("startxref\n9\n%%EOF", bytes.length - 20);
    const readPdf = vi.spyOn(media, "readPdf");
    const detail = await keep("atlas.pdf", bytes);
    expect(readPdf).not.toHaveBeenCalled();
    expect([detail.memory.notice, canShowPdf(detail)]).toEqual([PDF_NOTICES[obstacle], isShown]);
    expect(await files.sizeOf(detail.asset.localPath)).toBe(bytes.length);
  });
});
