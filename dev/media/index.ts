import { systemPickers } from "@/packages/platform/media/pickers";
import type { Media } from "@/packages/types/media";
import type { FileStore } from "@/packages/types/storage";

import { openVideo } from "./pictures";

export function createBrowserMedia(files: FileStore): Media {
  return {
    picker: { ...systemPickers, release: async ({ uri }) => URL.revokeObjectURL(uri) },
    async saveThumbnail(uri, of, path) {
      const picture = await createImageBitmap(
        of === "video" ? await openVideo(uri) : await (await fetch(uri)).blob(),
      );
      const { width, height } = picture;
      const scale = Math.min(256 / Math.min(width, height), 1);
      const canvas = new OffscreenCanvas(width * scale, height * scale);
      canvas.getContext("2d")?.drawImage(picture, 0, 0, canvas.width, canvas.height);
      const jpeg = await canvas.convertToBlob({ type: "image/jpeg" });
      await files.append(path, new Uint8Array(await jpeg.arrayBuffer()));
      return { width, height };
    },
    async durationOf(uri) {
      const { duration } = await openVideo(uri);
      return Number.isFinite(duration) ? Math.round(duration * 1000) : null;
    },
  };
}
