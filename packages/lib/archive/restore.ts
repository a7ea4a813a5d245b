import { FOLDERS } from "@/packages/constants/folders";
import type { OnProgress } from "@/packages/types/archiver";
import type { Device } from "@/packages/types/device";
import type { PickedFile } from "@/packages/types/media";
import type { FileStore } from "@/packages/types/storage";

import { breathe } from "../breathe";
import type { Core } from "../core";
import { isStorageFull, Refusal } from "../errors";
import { discardFiles, reserveFiles } from "../memories/loose-files";
import { suffixOf } from "../text/file-name";
import { NOT_AN_EXPORT, readDataFile } from "./data-file";
import { ARCHIVED_FILE, DATA_FILE, type ArchivedMemory } from "./format";
import { requireRoom } from "./storage";
import { between, inWorkspace } from "./workspace";
import { insertArchivedMemory, insertHeader, type StoredPaths } from "./write-rows";

export interface Restored {
  added: number;
  /** Memories that were here already, and are left as they are. */
  kept: number;
}

const DAMAGED = "This file is damaged, or is not a whole Wrenkeep export. Nothing was changed.";

// Rows and their search index take about this many times the room of their JSON.
const DATABASE_GROWTH = 4;

/** Unpacks all but the Markdown, and gives the folder that holds the data file. */
async function unpack(device: Device, zipPath: string, folder: string, onProgress: OnProgress) {
  const entries = await device.archiver.list(zipPath);
  // An export that was unzipped and zipped again lies a folder deeper.
  const dataFile = entries
    .filter(({ name }) => `/${name}`.endsWith(`/${DATA_FILE}`) && !name.split("/").includes(".."))
    .sort((a, b) => a.name.length - b.name.length)
    .at(0);
  if (!dataFile) throw new Refusal(NOT_AN_EXPORT);
  const root = dataFile.name.slice(0, -DATA_FILE.length);

  const wanted = new Set([dataFile.name]);
  let bytes = dataFile.sizeBytes * (1 + DATABASE_GROWTH);
  for (const { name, sizeBytes } of entries) {
    const match = name.startsWith(root) && ARCHIVED_FILE.exec(name.slice(root.length));
    if (!match) continue;
    wanted.add(root + match[1]);
    bytes += sizeBytes;
  }
  await requireRoom(device.files, bytes);
  await device.archiver.unpack(zipPath, [...wanted], folder, onProgress);
  return `${folder}/${root}`;
}

/** Reads the archive to its end, so that damage anywhere is met before the first write. */
function verify(files: FileStore, root: string, onProgress: OnProgress): Promise<unknown> {
  const seen = new Set<string>();
  function seeOnce(name: string): void {
    if (seen.has(name)) throw new Error(`${name} is named twice.`);
    seen.add(name);
  }

  async function check(memories: ArchivedMemory[]): Promise<void> {
    for (const { id, asset } of memories) {
      seeOnce(id);
      for (const name of [asset?.file, asset?.thumbnail]) {
        if (!name) continue;
        seeOnce(name);
        const size = await files.sizeOf(root + name);
        const isWhole = name === asset?.file ? size === asset.sizeBytes : size !== null;
        if (!isWhole) throw new Error(`${name} is missing or cut short.`);
      }
    }
    // The phone reads files on this thread, so nothing else would let the screen draw.
    await breathe();
  }
  return readDataFile(files, root + DATA_FILE, check, onProgress);
}

/** Gives how many of these memories were missing. Each arrives whole or not at all. */
async function addMissing(core: Core, root: string, memories: ArchivedMemory[]): Promise<number> {
  const { db, device } = core;
  const absent = await db.all<{ at: number }>(
    "SELECT key AS at FROM json_each(?) WHERE value NOT IN (SELECT id FROM memories)",
    JSON.stringify(memories.map(({ id }) => id)),
  );
  const missing = absent.map(({ at }) => memories[at]);
  if (missing.length === 0) return 0;

  const sources = new Map<string, string>();
  function pathFor(folder: string, name: string | null): string {
    const path = `${folder}/${device.system.newId()}${suffixOf(name ?? "")}`;
    if (name) sources.set(path, root + name);
    return path;
  }
  const paths = missing.map(({ asset }): StoredPaths | undefined => {
    if (!asset) return undefined;
    const thumbnailPath = asset.thumbnail && pathFor(FOLDERS.thumbnails, asset.thumbnail);
    return { localPath: pathFor(FOLDERS.media, asset.file), thumbnailPath };
  });

  await reserveFiles(core, [...sources.keys()]);
  try {
    for (const [path, source] of sources) await device.files.move(source, path);
    await db.write(async (tx) => {
      core.gate.refuseIfErasing();
      for (const [at, memory] of missing.entries()) {
        await insertArchivedMemory(tx, memory, paths[at]);
      }
      tx.touch("memories");
      tx.touch("tags");
    });
  } finally {
    await discardFiles(core, [...sources.keys()]);
  }
  return missing.length;
}

/** Adds what the notebook lacks and overwrites nothing. If it is cut short, a second run finishes it. */
export function restoreNotebook(
  core: Core,
  picked: PickedFile,
  onProgress: OnProgress,
): Promise<Restored> {
  const { db, device } = core;
  const { files } = device;
  return inWorkspace(core, async (workspace) => {
    const zipPath = `${workspace}/archive.zip`;
    try {
      core.gate.refuseIfErasing();
      await requireRoom(files, picked.sizeBytes ?? 0);
      // Android's picker gives an address that only the system can read.
      await files.copyIn(picked.uri, zipPath);
    } finally {
      await device.media.picker.release(picked);
    }

    let root: string;
    try {
      root = await unpack(device, zipPath, `${workspace}/unpacked`, between(0, 0.3, onProgress));
      await verify(files, root, between(0.3, 0.4, onProgress));
    } catch (cause) {
      throw cause instanceof Refusal || isStorageFull(cause)
        ? cause
        : new Refusal(DAMAGED, { cause });
    }
    await files.remove(zipPath);

    const restored: Restored = { added: 0, kept: 0 };
    async function add(memories: ArchivedMemory[]): Promise<void> {
      const added = await addMissing(core, root, memories);
      restored.added += added;
      restored.kept += memories.length - added;
    }
    const header = await readDataFile(files, root + DATA_FILE, add, between(0.4, 1, onProgress));
    await db.write((tx) => insertHeader(tx, header));
    return restored;
  });
}
