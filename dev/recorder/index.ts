import type { Recorder } from "@/packages/types/recorder";
import type { FileStore } from "@/packages/types/storage";

export function createBrowserRecorder(_files: FileStore): Recorder {
  return {};
}
