import { truncateSync, writeFileSync } from "node:fs";

import { fixturePath, PAGE_TEXT, photoWithExif } from "../fixtures/imports";
import { expectAccessible } from "./support/access";
import { expect, test } from "./support/fixtures";
import { importFile, storedFiles } from "./support/imports";
import { searchFor } from "./support/search";
import { answerDialog, button, capture, cards, shown } from "./support/steps";

const WITH_AN_ENGINE = { timeout: 90_000 };

const jpeg = (buffer) => ({ name: "IMG_0412.jpg", mimeType: "image/jpeg", buffer });
const isWide = (image) => image.naturalWidth > image.naturalHeight;

test("check 4: a photo of printed text is kept unchanged, and its text is searchable", async ({
  page,
}) => {
  const original = photoWithExif({ byteOrder: "II" });
  await importFile(page, jpeg(original), "Camera");
  await expect(shown(page, PAGE_TEXT)).toBeVisible(WITH_AN_ENGINE);
  expect(await storedFiles(page, "media")).toEqual([original]);

  const photo = button(page, "View photo").locator("img");
  const drawn = await photo.evaluate(
    async ({ src }) => new Uint8Array(await (await fetch(src)).arrayBuffer()),
  );
  expect(original.equals(drawn)).toBe(true);
  expect(await photo.evaluate(isWide)).toBe(true);
  await expectAccessible(page, "photo");

  await button(page, "View photo").click();
  const zoomed = page.getByRole("dialog").locator("img");
  await zoomed.waitFor();
  await expectAccessible(page, "photo-full-screen");
  await answerDialog(page, "Zoom in");
  await expect
    .poll(async () => (await zoomed.boundingBox()).width)
    .toBeCloseTo(page.viewportSize().width * 2, 0);
  await answerDialog(page, "Close");

  await button(page, "Back").click();
  await expect(await searchFor(page, "lanterns")).toContainText(["Photo text"]);
});

test("import: a JPEG with big-endian EXIF is upright too, under the day it was taken", async ({
  page,
}) => {
  const original = photoWithExif({
    byteOrder: "MM",
    date: "2019:05:10 00:30:00",
    offset: "+09:00",
  });
  await importFile(page, jpeg(original), "Photo library");
  await expect(shown(page, PAGE_TEXT)).toBeVisible(WITH_AN_ENGINE);
  await expect(shown(page, /^10 May 2019 · 0?0:30$/)).toBeVisible();
  await button(page, "Back").click();
  await expect.poll(() => cards(page).locator("img").evaluate(isWide)).toBe(true);
});

test("import: tilted and sideways pages are read, and a file with no text says why", async ({
  page,
}) => {
  const filesByOutcome = {
    "locked with a password": ["locked.pdf"],
    [PAGE_TEXT]: ["tilted-page.jpg", "sideways-page.jpg"],
    "No text found": ["moss.jpg"],
    "no text layer": ["scan.pdf"],
    "No speech found": ["silent.mp4"],
  };
  await importFile(page, Object.values(filesByOutcome).flat().map(fixturePath));
  for (const [hasText, files] of Object.entries(filesByOutcome)) {
    await expect(cards(page).filter({ hasText })).toContainText(
      files.map(() => "Ready"),
      WITH_AN_ENGINE,
    );
  }
  await expectAccessible(page, "imported");

  await cards(page).filter({ hasText: "locked.pdf" }).click();
  await button(page, "Open in…").waitFor();
  await expectAccessible(page, "pdf-locked");
});

test("import: a PDF is shown, and a word split across its lines is found", async ({ page }) => {
  await importFile(page, fixturePath("agreement.pdf"));
  await expect(shown(page, /^The owner .* insurance for .* each spring\.$/)).toBeVisible(
    WITH_AN_ENGINE,
  );
  await button(page, "Read").locator("canvas").waitFor();
  await expectAccessible(page, "pdf");

  await button(page, "Read").click();
  const hasInk = (canvas) =>
    new Uint32Array(canvas.getContext("2d").getImageData(0, 0, 600, 600).data.buffer).includes(
      0xff000000,
    );
  await expect
    .poll(() => page.getByRole("img", { name: "Page 2 of 2" }).evaluate(hasInk))
    .toBe(true);
  await expectAccessible(page, "pdf-full-screen");
  await answerDialog(page, "Close");

  await button(page, "Back").click();
  await expect(await searchFor(page, "insurance dinghies")).toContainText(["File"]);
});

test("import: any other file is shared under its own name, and one over 2 GB is refused", async ({
  page,
}, testInfo) => {
  const huge = testInfo.outputPath("film.mov");
  writeFileSync(huge, "");
  truncateSync(huge, 2_000_000_001);
  await importFile(page, huge);
  await expect(page.getByRole("alert")).toContainText("Files over 2 GB");
  truncateSync(huge);

  const name = "plan #2 100%.csv";
  await importFile(page, { name, mimeType: "text/csv", buffer: Buffer.from("rope,4") });
  const download = page.waitForEvent("download");
  await button(page, "Open in…").click();
  expect((await download).suggestedFilename()).toBe(name);
  expect((await storedFiles(page, "media")).map(String)).toEqual(["rope,4"]);
  await expectAccessible(page, "file");
});

test("a slow copy shows that it is working", async ({ page }) => {
  await button(page, "Capture").waitFor();
  await page.evaluate(() => {
    const { createWritable } = FileSystemFileHandle.prototype;
    const diskIsFree = new Promise((resolve) => (window.freeTheDisk = resolve));
    FileSystemFileHandle.prototype.createWritable = function () {
      return diskIsFree.then(() => createWritable.call(this));
    };
  });
  const files = ["tides.txt", "crew.txt"].map((name) => ({
    name,
    mimeType: "text/plain",
    buffer: Buffer.from(name),
  }));
  await importFile(page, files);
  await expect(shown(page, "Importing 1 of 2…")).toBeVisible();
  await expectAccessible(page, "importing");
  await page.evaluate(() => window.freeTheDisk());
  await expect(cards(page)).toHaveCount(2);
  await expect(shown(page, /^Importing/)).toBeHidden();
});

test("with the camera denied, the photo library is offered", async ({ page, context }) => {
  // Granting one permission denies all the others.
  await context.grantPermissions(["microphone"]);
  await capture(page, "Camera");
  await shown(page, "Camera access is off").waitFor();
  await expectAccessible(page, "camera-denied");
  const chooser = page.waitForEvent("filechooser");
  await answerDialog(page, "Photo library");
  await (await chooser).setFiles(fixturePath("moss.jpg"));
  await expect(button(page, "View photo")).toBeVisible();
});

test("check 11: deleting a video removes its file and its words", async ({ page }) => {
  const countFiles = async () =>
    [...(await storedFiles(page, "media")), ...(await storedFiles(page, "thumbnails"))].length;
  await importFile(page, fixturePath("garden.webm"));
  await expect(page.getByTestId("sentence")).toContainText(["garden"], WITH_AN_ENGINE);
  expect(await countFiles()).toBe(2);
  await expectAccessible(page, "video");
  await button(page, "Share").click();
  await expect(button(page.getByRole("dialog"), "Video")).toContainText("garden.webm");
  await expectAccessible(page, "share-sheet");
  await answerDialog(page, "Close");

  await button(page, "Back").click();
  const hits = await searchFor(page, "morning");
  await expect(hits).toContainText(["Transcript"]);
  await hits.click();
  await button(page, "Delete").click();
  await answerDialog(page, "Delete");

  await expect(await searchFor(page, "morning")).toHaveCount(0);
  await expect.poll(countFiles).toBe(0);
});
