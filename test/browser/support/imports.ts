import type { FileChooser, Page } from "@playwright/test";

import { capture } from "./steps";

type Files = Parameters<FileChooser["setFiles"]>[0];

/** From the Timeline. One file then opens in Detail; several stay on the Timeline. */
export async function importFile(page: Page, files: Files, way = "File or video"): Promise<void> {
  const chooser = page.waitForEvent("filechooser");
  await capture(page, way);
  await (await chooser).setFiles(files);
}

/** The content of each file in one of the notebook's folders. */
export async function storedFiles(page: Page, folderName: string): Promise<Buffer[]> {
  const contents = await page.evaluate(async (name) => {
    const documents = await (
      await navigator.storage.getDirectory()
    ).getDirectoryHandle("documents");
    const found: Uint8Array[] = [];
    for await (const handle of (await documents.getDirectoryHandle(name)).values()) {
      const file = await (handle as FileSystemFileHandle).getFile();
      found.push(new Uint8Array(await file.arrayBuffer()));
    }
    return found;
  }, folderName);
  return contents.map((bytes) => Buffer.from(bytes));
}
