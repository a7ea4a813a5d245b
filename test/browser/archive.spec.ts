import { readFileSync } from "node:fs";

import { expectAccessible } from "./support/access";
import { expect, test } from "./support/fixtures";
import { importFile } from "./support/imports";
import { searchFor } from "./support/search";
import { answerDialog, button, cards, openTab, shown, writeNote } from "./support/steps";

async function restoreFrom(page, buffer) {
  const chooser = page.waitForEvent("filechooser");
  await button(page, "Restore").click();
  await (await chooser).setFiles({ name: "export.zip", mimeType: "application/zip", buffer });
}

test("an export brings the notebook back after Delete all data", async ({ page }) => {
  await writeNote(page, "Sharpen the shears #garden");
  const buffer = Buffer.alloc(300_000, "contour ");
  await importFile(page, { name: "survey.dat", mimeType: "application/octet-stream", buffer });
  await button(page, "Back").click();

  await openTab(page, "Settings");
  await expect(page.getByTestId("storage-file")).toContainText("300 KB");
  await expect(shown(page, "Never exported")).toBeVisible();
  const download = page.waitForEvent("download");
  await button(page, "Export").click();
  const zip = readFileSync(await (await download).path());
  await expect(shown(page, /^Last exported/)).toBeVisible();
  await button(page, "Delete all data").scrollIntoViewIfNeeded();
  await expectAccessible(page, "settings-exported");

  await button(page, "Delete all data").click();
  await expect(button(page.getByRole("dialog"), "Delete all")).toBeDisabled();
  await page.getByRole("textbox", { name: "Type DELETE to confirm" }).fill("DELETE");
  await expectAccessible(page, "delete-all");
  await answerDialog(page, "Delete all");
  await expect(page.getByTestId("storage-file")).toContainText("0 B");
  await page.reload();
  await expect(shown(page, "Nothing captured yet")).toBeVisible();

  await openTab(page, "Settings");
  await restoreFrom(page, zip.subarray(0, -100));
  await expect(shown(page, /is damaged/)).toBeVisible();
  await expectAccessible(page, "restore-failed");
  await restoreFrom(page, zip);
  await expect(shown(page, "Restored 2 memories.")).toBeVisible();
  await expect(page.getByTestId("storage-file")).toContainText("300 KB");

  await expect(await searchFor(page, "shears")).toHaveCount(1);
  await openTab(page, "Timeline");
  await expect(cards(page)).toHaveCount(2);
});
