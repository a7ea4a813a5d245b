import phoneCatalog from "@/packages/constants/model-catalog.json";
import { watchConnection } from "@/packages/platform/models/connection";
import { fetchRange } from "@/packages/platform/models/fetch-range";
import type { Models } from "@/packages/types/models";
import type { FileStore } from "@/packages/types/storage";

import practiceCatalog from "./practice-catalog.json";
import { createPracticeModel } from "./practice-model";

export function createBrowserModels(files: FileStore): Models {
  // A practice model is a few kilobytes, so here a file can be read whole.
  const open = async (path: string) =>
    new Uint8Array(await files.read(path, 0, (await files.sizeOf(path)) ?? 0));

  return {
    catalog: [
      ...practiceCatalog,
      ...phoneCatalog.map((entry) => ({ ...entry, unsupported: "Runs only on a phone" })),
    ],
    languageModel: createPracticeModel(open),
    fetchRange,
    async sha256(path) {
      const digest = new Uint8Array(await crypto.subtle.digest("SHA-256", await open(path)));
      return Array.from(digest, (byte) => byte.toString(16).padStart(2, "0")).join("");
    },
    watchConnection,
  };
}
