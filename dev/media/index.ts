import type { Media } from "@/packages/types/media";
import type { FileStore } from "@/packages/types/storage";

export function createBrowserMedia(_files: FileStore): Media {
  return {};
}
