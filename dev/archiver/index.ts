import type { Archiver } from "@/packages/types/archiver";
import type { FileStore } from "@/packages/types/storage";

export function createBrowserArchiver(_files: FileStore): Archiver {
  return {};
}
