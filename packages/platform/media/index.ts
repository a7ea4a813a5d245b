import { File, Paths } from "expo-file-system";
import { ImageManipulator } from "expo-image-manipulator";
import { createVideoPlayer } from "expo-video";
import { getThumbnailAsync } from "expo-video-thumbnails";

import type { Media } from "@/packages/types/media";
import type { FileStore } from "@/packages/types/storage";

import { systemPickers } from "./pickers";

export function createPhoneMedia(files: FileStore): Media {
  return {
    picker: {
      ...systemPickers,
      async release({ uri }) {
        if (uri.startsWith(Paths.cache.uri)) new File(uri).delete();
      },
    },
    async saveThumbnail(uri, of, path) {
      const source = of === "video" ? (await getThumbnailAsync(uri)).uri : uri;
      const context = ImageManipulator.manipulate(source);
      const { width, height } = await context.renderAsync();
      const saved = await (await context.resize({ width: 256 }).renderAsync()).saveAsync();
      await files.copyIn(saved.uri, path);
      return { width, height };
    },
    durationOf(uri) {
      const player = createVideoPlayer(uri);
      return new Promise<number>((resolve, reject) => {
        player.addListener("sourceLoad", ({ duration }) => resolve(Math.round(duration * 1000)));
        player.addListener(
          "statusChange",
          ({ error }) => error && reject(new Error(error.message)),
        );
      }).finally(() => player.release());
    },
  };
}
