import type { Media } from "@/packages/types/media";
import type { FileStore } from "@/packages/types/storage";

export function createFakeMedia(_files: FileStore): Media {
  return {};
}
