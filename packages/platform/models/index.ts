import type { Models } from "@/packages/types/models";
import type { FileStore } from "@/packages/types/storage";

export function createPhoneModels(_files: FileStore): Models {
  return {};
}
