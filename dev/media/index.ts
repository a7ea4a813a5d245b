import { thumbnailSize } from "@/packages/lib/imports/thumbnails";
import { systemPickers } from "@/packages/platform/media/pickers";
import type { Media } from "@/packages/types/media";
import type { FileStore } from "@/packages/types/storage";

import { readPdf } from "./pdf";
import { PdfView } from "./pdf-view";
import { decodeFrame, decodePhoto, durationOf, redraw } from "./pictures";
import { createBrowserTextEngine } from "./text-engine";

export function createBrowserMedia(files: FileStore): Media {
  return {
    picker: {
      ...systemPickers,
      mayUseCamera: async () =>
        (await navigator.permissions.query({ name: "camera" })).state !== "denied",
      // Expo's web picker throws on a file whose type the browser does not know, such as HEIC.
      fromLibrary: () =>
        systemPickers.fromFiles({ multiple: true, mimeTypes: ["image/*", "video/*", ".heic"] }),
      release: async ({ uri }) => URL.revokeObjectURL(uri),
    },
    async saveThumbnail(uri, of, path) {
      const picture = await (of === "photo" ? decodePhoto : decodeFrame)(uri);
      const size = { width: picture.width, height: picture.height };
      const jpeg = await redraw(picture, thumbnailSize(size).width / size.width).convertToBlob({
        type: "image/jpeg",
      });
      await files.append(path, new Uint8Array(await jpeg.arrayBuffer()));
      return size;
    },
    durationOf,
    textEngine: createBrowserTextEngine(),
    readPdf,
    PdfView,
  };
}
