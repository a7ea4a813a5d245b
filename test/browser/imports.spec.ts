import { expect, test } from "./support/fixtures";
import { importFile } from "./support/imports";
import { button } from "./support/steps";

test("import: any file is kept under its own name", async ({ page }) => {
  await importFile(page, {
    name: "plan #2 100%.txt",
    mimeType: "text/plain",
    buffer: Buffer.from("Dig"),
  });
  await button(page, "Delete").waitFor();
  await expect(page.getByRole("heading", { name: "plan #2 100%.txt" })).toBeVisible();
});
