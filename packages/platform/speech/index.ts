import type { Speech } from "@/packages/types/speech";
import type { FileStore } from "@/packages/types/storage";

export function createPhoneSpeech(_files: FileStore): Speech {
  return {};
}
