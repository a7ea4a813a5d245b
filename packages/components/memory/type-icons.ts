import type { IconName } from "@/packages/types/icon";
import type { MemoryType } from "@/packages/types/model";

export const TYPE_ICONS: Record<MemoryType, IconName> = {
  text: "notes",
  audio: "mic",
  photo: "photo",
  video: "videocam",
  file: "insert-drive-file",
};
