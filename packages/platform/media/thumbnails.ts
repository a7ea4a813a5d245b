import { File } from "expo-file-system";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { getThumbnailAsync } from "expo-video-thumbnails";

import { THUMBNAIL_FRAME_MS, thumbnailSize } from "@/packages/lib/imports/thumbnails";
import type { PictureSize } from "@/packages/types/media";
import type { FileStore } from "@/packages/types/storage";

export async function savePhotoThumbnail(
  files: FileStore,
  uri: string,
  path: string,
): Promise<PictureSize> {
  const context = ImageManipulator.manipulate(uri);
  // A decoded photo takes tens of megabytes, too much to leave to the garbage collector.
  const bitmaps: { release(): void }[] = [context];
  try {
    const full = await context.renderAsync();
    bitmaps.push(full);
    const size = { width: full.width, height: full.height };
    const small = await context.resize(thumbnailSize(size)).renderAsync();
    bitmaps.push(small);
    const saved = await small.saveAsync({ format: SaveFormat.JPEG, compress: 0.8 });
    await files.copyIn(saved.uri, path).finally(() => new File(saved.uri).delete());
    return size;
  } finally {
    for (const bitmap of bitmaps) bitmap.release();
  }
}

export async function saveVideoThumbnail(
  files: FileStore,
  uri: string,
  path: string,
): Promise<PictureSize> {
  const frame = await getThumbnailAsync(uri, { time: THUMBNAIL_FRAME_MS });
  return savePhotoThumbnail(files, frame.uri, path).finally(() => new File(frame.uri).delete());
}
