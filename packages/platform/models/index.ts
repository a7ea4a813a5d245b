import { hash } from "@dr.pogodin/react-native-fs";

import catalog from "@/packages/constants/model-catalog.json";
import type { Models } from "@/packages/types/models";
import type { FileStore } from "@/packages/types/storage";

import { watchConnection } from "./connection";
import { fetchRange } from "./fetch-range";
import { createLlamaModel } from "./llama";

export function createPhoneModels(files: FileStore): Models {
  // Both libraries drop "file://" from an address, and neither decodes the rest.
  const locate = async (path: string) => decodeURIComponent(await files.uriOf(path));
  return {
    catalog,
    languageModel: createLlamaModel(locate),
    fetchRange,
    sha256: async (path) => hash(await locate(path), "sha256"),
    watchConnection,
  };
}
