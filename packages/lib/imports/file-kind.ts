import { filetypemime } from "magic-bytes.js";
import mime from "mime";

import type { PickedFile } from "@/packages/types/media";
import type { MemoryType } from "@/packages/types/model";

export const PDF = "application/pdf";
const UNKNOWN = "application/octet-stream";

export interface FileKind {
  type: Exclude<MemoryType, "text">;
  mimeType: string;
  /** With its dot, or empty. Apple's players go by it alone. */
  extension: string;
}

function typeOf(mimeType: string): FileKind["type"] {
  if (/^image\/(jpeg|a?png|gif|webp|hei[cf]|avif|bmp|tiff|jxl|jp2)$/.test(mimeType)) return "photo";
  // Scores and playlists hold no sound.
  if (/midi|mpegurl|scpls/.test(mimeType)) return "file";
  if (mimeType.startsWith("audio/")) return "audio";
  return mimeType.startsWith("video/") ? "video" : "file";
}

/** What a file is: by its first bytes where they tell, else by its name, else by the picker's word. */
export function kindOf(head: Uint8Array, picked: Omit<PickedFile, "uri">): FileKind {
  const extension = /\.\w{1,10}$/.exec(picked.name ?? "")?.[0].toLowerCase() ?? "";
  const claimed = mime.getType(extension) ?? (picked.mimeType || UNKNOWN);
  const sniffed = filetypemime(head).find((type) => type === PDF || typeOf(type) !== "file");
  const isAudioInVideoBox = typeOf(claimed) === "audio" && sniffed?.startsWith("video/");
  if (!sniffed || sniffed === claimed || isAudioInVideoBox) {
    return { type: typeOf(claimed), mimeType: claimed, extension };
  }
  return { type: typeOf(sniffed), mimeType: sniffed, extension: `.${mime.getExtension(sniffed)}` };
}
