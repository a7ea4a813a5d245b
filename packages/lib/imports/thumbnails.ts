import type { PictureSize } from "@/packages/types/media";

const SHORT_SIDE = 256;
const MAX_LONG_SIDE = 1024;

/** Sharp in a card's tile, and small even for a panorama. */
export function thumbnailSize({ width, height }: PictureSize): PictureSize {
  const scale = Math.min(
    SHORT_SIDE / Math.min(width, height),
    MAX_LONG_SIDE / Math.max(width, height),
    1,
  );
  return { width: Math.ceil(width * scale), height: Math.ceil(height * scale) };
}

/** Many videos open on black. */
export const THUMBNAIL_FRAME_MS = 500;
