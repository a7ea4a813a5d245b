import { hash } from "@dr.pogodin/react-native-fs";

import catalog from "@/packages/constants/model-catalog.json";
import type { Models } from "@/packages/types/models";
import type { FileStore } from "@/packages/types/storage";

import { plainUrisOf } from "../storage/plain-uri";
import { watchConnection } from "./connection";
import { fetchRange } from "./fetch-range";
import { createLlamaModel } from "./llama";

export function createPhoneModels(files: FileStore): Models {
  const locate = plainUrisOf(files);
  return {
    catalog,
    languageModel: createLlamaModel(locate),
    fetchRange,
    sha256: async (path) => hash(await locate(path), "sha256"),
    watchConnection,
  };
}
