import type { Recorder } from "@/packages/types/recorder";
import type { FileStore } from "@/packages/types/storage";

export function createPhoneRecorder(_files: FileStore): Recorder {
  return {};
}
