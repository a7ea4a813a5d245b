import { BEST_SPEED, listContents, subscribe, unzip, zip } from "react-native-zip-archive";

import type { Archiver, OnProgress } from "@/packages/types/archiver";
import type { FileStore } from "@/packages/types/storage";

import { plainUrisOf } from "../storage/plain-uri";

async function watch(work: Promise<unknown>, onProgress: OnProgress): Promise<void> {
  const subscription = subscribe(({ progress }) => onProgress(progress));
  await work.finally(() => subscription.remove());
}

export function createPhoneArchiver(files: FileStore): Archiver {
  const locate = plainUrisOf(files);

  return {
    pack: async (folder, zipPath, onProgress) =>
      watch(zip(await locate(folder), await locate(zipPath), BEST_SPEED), onProgress),
    list: async (zipPath) =>
      (await listContents(await locate(zipPath)))
        .filter(({ isDirectory }) => !isDirectory)
        .map(({ path, size }) => ({ name: path, sizeBytes: size })),
    unpack: async (zipPath, entries, folder, onProgress) =>
      watch(unzip(await locate(zipPath), await locate(folder), { entries }), onProgress),
  };
}
