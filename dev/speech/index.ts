import type { Speech } from "@/packages/types/speech";
import type { FileStore } from "@/packages/types/storage";

export function createBrowserSpeech(_files: FileStore): Speech {
  return {};
}
