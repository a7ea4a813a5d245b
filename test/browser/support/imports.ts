import type { FileChooser, Page } from "@playwright/test";

import { capture } from "./steps";

type Files = Parameters<FileChooser["setFiles"]>[0];

/** From the Timeline. One file then opens in Detail; several stay on the Timeline. */
export async function importFile(page: Page, files: Files, way = "File or video"): Promise<void> {
  const chooser = page.waitForEvent("filechooser");
  await capture(page, way);
  await (await chooser).setFiles(files);
}
