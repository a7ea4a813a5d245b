import type { FileStore } from "@/packages/types/storage";

/** For libraries that take "file://" off an address but leave its escapes in. */
export function plainUrisOf(files: FileStore): (path: string) => Promise<string> {
  return async (path) => decodeURIComponent(await files.uriOf(path));
}
