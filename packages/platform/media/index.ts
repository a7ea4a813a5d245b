import type { Media } from "@/packages/types/media";
import type { FileStore } from "@/packages/types/storage";

export function createPhoneMedia(_files: FileStore): Media {
  return {};
}
