import { FOLDERS } from "@/packages/constants/folders";
import type { OnProgress } from "@/packages/types/archiver";
import type { FileStore } from "@/packages/types/storage";

import { localMoment } from "../capture/new-memory";
import type { Core } from "../core";
import { changeSettings } from "../settings";
import { suffixOf } from "../text/file-name";
import { appendText, createDataFile } from "./data-file";
import { DATA_FILE, type ArchivedMemory } from "./format";
import { claimMarkdownPath, toMarkdown } from "./markdown-file";
import { readHeader, readMemories } from "./read-rows";
import { isoStamp } from "./stamp";
import { readStorageUse, requireRoom } from "./storage";
import { between, inWorkspace } from "./workspace";

export interface Exported {
  memories: number;
  /** Memories that went in without their original, because it is no longer on the device. */
  missingFiles: number;
}

// Few enough that a save or a search made meanwhile does not wait for its turn.
const MEMORIES_PER_READ = 25;
// A deletion empties this folder, so an export that finds the file gone may hold deleted words.
const WITNESS = `${FOLDERS.shared}/export-under-way`;

/** Gives the memory with its files named as in the archive. Plain names survive any zip tool. */
async function copyFiles(files: FileStore, folder: string, memory: ArchivedMemory) {
  const { id, asset } = memory;
  if (!asset) return memory;

  async function copy(path: string | null, into: string) {
    const sizeBytes = path === null ? null : await files.sizeOf(path);
    if (path === null || sizeBytes === null) return { file: null };
    const file = `${into}/${id}${suffixOf(path)}`;
    await files.copyIn(await files.uriOf(path), `${folder}/${file}`);
    return { file, sizeBytes };
  }

  const original = await copy(asset.file, `originals-${isoStamp(memory).year}`);
  const { file: thumbnail } = await copy(asset.thumbnail, "thumbnails");
  return { ...memory, asset: { ...asset, ...original, thumbnail } };
}

async function layOut(core: Core, folder: string, exportedAt: number, onProgress: OnProgress) {
  const { db } = core;
  const { files } = core.device;
  const [{ total }] = await db.all<{ total: number }>(
    "SELECT total(count) AS total FROM memory_counts",
  );
  const header = await readHeader(db, exportedAt);
  const dataFile = await createDataFile(files, `${folder}/${DATA_FILE}`, header);
  const markdownPaths = new Set<string>();
  const writeMarkdown = (memory: ArchivedMemory) =>
    appendText(files, `${folder}/${claimMarkdownPath(memory, markdownPaths)}`, toMarkdown(memory));
  const exported: Exported = { memories: 0, missingFiles: 0 };

  let rows = await readMemories(db, 0, MEMORIES_PER_READ);
  while (rows.length > 0) {
    core.gate.refuseIfErasing();
    const memories: ArchivedMemory[] = [];
    for (const row of rows) {
      const memory = await copyFiles(files, folder, row.memory);
      if (memory.asset?.file === null) {
        const isDeleted = !(await db.first("SELECT 1 FROM memories WHERE key = ?", row.key));
        if (isDeleted) continue;
        exported.missingFiles++;
      }
      memories.push(memory);
    }
    await Promise.all(memories.map(writeMarkdown));
    await dataFile.add(memories);
    exported.memories += memories.length;
    onProgress(Math.min(exported.memories / total, 1));
    rows = await readMemories(db, rows[rows.length - 1].key, MEMORIES_PER_READ);
  }
  await dataFile.close();
  return exported;
}

/** Packs the whole notebook into one zip and offers it to the share sheet. */
export async function exportNotebook(core: Core, onProgress: OnProgress): Promise<Exported> {
  const { files, archiver, system } = core.device;
  const now = localMoment(system);
  const name = `Wrenkeep-${isoStamp(now).day}.zip`;
  const path = `${FOLDERS.shared}/${name}`;

  const exported = await inWorkspace(core, async (workspace) => {
    core.gate.refuseIfErasing();
    await files.remove(FOLDERS.shared);
    const { models, ...kept } = await readStorageUse(core.db);
    const bytes = Object.values(kept).reduce((sum, size) => sum + size);
    await requireRoom(files, bytes);

    const [folder, zipPath] = [`${workspace}/notebook`, `${workspace}/${name}`];
    try {
      await appendText(files, WITNESS, name);
      const laidOut = await layOut(core, folder, now.capturedAt, between(0, 0.5, onProgress));
      // Those copies take no room on iOS, and all of it on Android.
      await requireRoom(files, bytes);
      await archiver.pack(folder, zipPath, between(0.5, 1, onProgress));
      await files.move(zipPath, path);
      return (await files.sizeOf(WITNESS)) ? laidOut : null;
    } finally {
      await files.remove(WITNESS);
    }
  });
  core.gate.refuseIfErasing();
  if (!exported) return exportNotebook(core, onProgress);

  await system.shareFile({ path, name, mimeType: "application/zip" });
  await changeSettings(core, { lastExportAt: now.capturedAt });
  return exported;
}
