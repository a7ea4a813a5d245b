import type { Models } from "@/packages/types/models";
import type { FileStore } from "@/packages/types/storage";

export function createBrowserModels(_files: FileStore): Models {
  return {};
}
