import { FOLDERS } from "@/packages/constants/folders";

import type { Core } from "../core";
import { unindexMemory } from "../search/indexing";
import { readAsset } from "./detail";
import { discardFiles } from "./loose-files";

/** Foreign keys and triggers take the memory's other rows, and its orphan tags, with it. */
export async function deleteMemory(core: Core, memoryId: string): Promise<void> {
  const asset = await core.db.write(async (tx) => {
    const owned = await readAsset(tx, memoryId);
    await unindexMemory(tx, memoryId);
    await tx.run("DELETE FROM memories WHERE id = ?", memoryId);
    for (const topic of ["memories", "tags", "jobs"] as const) tx.touch(topic, memoryId);
    tx.erases();
    return owned;
  });
  // A shared copy or the last export may hold it too.
  await core.device.files.remove(FOLDERS.shared);
  if (asset) await discardFiles(core, [asset.localPath, asset.thumbnailPath ?? asset.localPath]);
}
