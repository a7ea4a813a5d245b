import type { SharedFile } from "@/packages/types/system";

import { formatDate } from "../text/dates";
import { suffixOf } from "../text/file-name";
import { TYPE_NAMES } from "./cards";
import { withTicks } from "./checklist";
import type { MemoryDetail } from "./detail";

export function textToShare({ memory, shown, checklist }: MemoryDetail): string {
  return [memory.title, shown && withTicks(shown, checklist)].filter(Boolean).join("\n\n");
}

export function fileToShare({ memory, asset }: MemoryDetail): SharedFile | null {
  if (!asset) return null;
  const stem = memory.title ?? `${TYPE_NAMES[memory.type]} ${formatDate(memory)}`;
  const name = asset.originalName ?? stem + suffixOf(asset.localPath);
  return { path: asset.localPath, name, mimeType: asset.mimeType };
}
