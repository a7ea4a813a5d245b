import { FOLDERS } from "@/packages/constants/folders";
import { MAX_IMPORT_BYTES } from "@/packages/constants/limits";
import type { PickedFile } from "@/packages/types/media";
import type { FileStore } from "@/packages/types/storage";

import { insertMediaMemory, localMoment, queueAutoTranscription } from "../capture/new-memory";
import type { Core } from "../core";
import { Refusal, STORAGE_FULL } from "../errors";
import { discardFiles, reserveFiles } from "../memories/loose-files";
import { formatBytes } from "../text/format";
import { kindOf } from "./file-kind";

const HEAD_BYTES = 1024;

async function checkRoom(files: FileStore, sizeBytes: number): Promise<void> {
  if (sizeBytes > MAX_IMPORT_BYTES) {
    throw new Refusal(`Files over ${formatBytes(MAX_IMPORT_BYTES)} can’t be imported.`);
  }
  if (sizeBytes > (await files.freeBytes())) throw new Refusal(STORAGE_FULL);
}

/** Keeps an untouched copy of the file as a new memory, queues its reading, and gives its id. */
export async function importFile(core: Core, picked: PickedFile): Promise<string> {
  const { files, media, system } = core.device;
  const name = system.newId();
  const arrivalPath = `${FOLDERS.media}/${name}-arriving`;
  const thumbnailPath = `${FOLDERS.thumbnails}/${name}.jpg`;
  const reserved = [arrivalPath, thumbnailPath];
  try {
    await checkRoom(files, picked.sizeBytes ?? 0);
    await reserveFiles(core, reserved);
    await files.copyIn(picked.uri, arrivalPath);
    const sizeBytes = (await files.sizeOf(arrivalPath)) ?? 0;
    const { type, mimeType, extension } = kindOf(
      await files.read(arrivalPath, 0, HEAD_BYTES),
      picked,
    );
    const localPath = `${FOLDERS.media}/${name}${extension}`;
    reserved.push(localPath);
    await reserveFiles(core, [localPath]);
    await files.move(arrivalPath, localPath);

    const uri = await files.uriOf(localPath);
    const isTimed = type === "audio" || type === "video";
    const durationMs = isTimed ? await media.durationOf(uri).catch(() => null) : null;
    const size =
      type === "photo" || type === "video"
        ? await media.saveThumbnail(uri, type, thumbnailPath).catch(() => null)
        : null;
    const asset = { localPath, originalName: picked.name, mimeType, sizeBytes, durationMs };
    return await core.db.write(async (tx) => {
      const memory = { type, ...localMoment(system) };
      const id = await insertMediaMemory(tx, memory, {
        ...asset,
        ...(size && { ...size, thumbnailPath }),
      });
      if (isTimed) await queueAutoTranscription(tx, system, id, durationMs);
      return id;
    });
  } finally {
    // Whatever is left here goes at the next launch.
    await Promise.allSettled([discardFiles(core, reserved), media.picker.release(picked)]);
  }
}
