import { createZipJsArchiver } from "@/dev/archiver/zip-js";
import type { Archiver } from "@/packages/types/archiver";

import type { FakeFiles } from "./files";

/** Real zip files, in the fake file store. */
export function createFakeArchiver(files: FakeFiles): Archiver {
  return createZipJsArchiver({
    list: async (folder) =>
      [...files.stored.keys()]
        .filter((path) => path.startsWith(`${folder}/`))
        .map((path) => path.slice(folder.length + 1)),
    open: async (path) => new Blob([(await files.read(path, 0, Infinity)).slice()]),
    async create(path) {
      files.stored.set(path, new Uint8Array());
      return new WritableStream({ write: (bytes) => files.append(path, bytes) });
    },
  });
}
