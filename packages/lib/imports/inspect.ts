import type { Device } from "@/packages/types/device";

import { localMoment, type NewAsset, type NewMemory } from "../capture/new-memory";
import { isStorageFull } from "../errors";
import type { ReadBytes } from "./bytes";
import type { FileKind } from "./file-kind";
import { readMovieHeader } from "./movie-header";
import { readPhotoMoment } from "./photo-moment";

export const EMPTY_FILE = "This file is empty. It may not have finished downloading or copying.";

type StoredFile = FileKind & Pick<NewAsset, "localPath" | "sizeBytes">;

function nullUnlessFull(error: unknown): null {
  if (isStorageFull(error)) throw error;
  return null;
}

/** Learns a stored file's date, size and length, and draws its thumbnail. What cannot be decoded goes without. */
export async function inspect(
  { files, media, system }: Device,
  { type, mimeType, extension, localPath, sizeBytes }: StoredFile,
  thumbnailPath: string,
): Promise<{ memory: NewMemory; asset: NewAsset }> {
  const uri = await files.uriOf(localPath);
  const read: ReadBytes = (offset, length) => files.read(localPath, offset, length);
  const memory: NewMemory = { type, ...localMoment(system) };
  const asset: NewAsset = { localPath, mimeType, sizeBytes };
  if (sizeBytes === 0) memory.notice = EMPTY_FILE;

  if (type === "photo" || type === "video") {
    const size = await media.saveThumbnail(uri, type, thumbnailPath).catch(nullUnlessFull);
    if (size) Object.assign(asset, { ...size, thumbnailPath });
  }
  if (type === "photo") {
    Object.assign(memory, await readPhotoMoment(read, system));
    if (!asset.thumbnailPath) {
      const format = extension.toUpperCase();
      memory.notice = /^(jpeg|png|gif|webp)$/.test(mimeType.slice("image/".length))
        ? `This ${format} picture is damaged, so it can’t be shown or read. The file is kept.`
        : `This device can’t decode this ${format} picture, so it can’t be shown or read. The file is kept.`;
    }
  }
  if (type === "audio" || type === "video") {
    const header = await readMovieHeader(read, sizeBytes);
    // Transcription and the player each say so if they cannot open it.
    const durationMs = header?.durationMs ?? (await media.durationOf(uri).catch(() => null));
    if (durationMs && durationMs > 0) asset.durationMs = Math.ceil(durationMs);
  }
  return { memory, asset };
}
