import type { Speech } from "@/packages/types/speech";
import type { FileStore } from "@/packages/types/storage";

export function createFakeSpeech(_files: FileStore): Speech {
  return {};
}
