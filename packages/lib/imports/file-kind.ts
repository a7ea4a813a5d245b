import { filetypeextension } from "magic-bytes.js";
import mime from "mime";

import type { PickedFile } from "@/packages/types/media";
import type { MemoryType } from "@/packages/types/model";

import { suffixOf } from "../text/file-name";
import { asLatin1, type ReadBytes } from "./bytes";
import { readMovieHeader } from "./movie-header";

export const PDF = "application/pdf";
const UNKNOWN = "application/octet-stream";
// Enough to reach the list of tracks in a WebM or Matroska file.
const HEAD_BYTES = 8192;

export interface FileKind {
  type: Exclude<MemoryType, "text">;
  mimeType: string;
  /** The one that fits the content, since Apple's players go by it alone. It may be empty. */
  extension: string;
}

/** In lower case, without its dot. */
export function extensionOf(name: string): string {
  return suffixOf(name.trim()).slice(1).toLowerCase();
}

function typeOf(mimeType: string): FileKind["type"] {
  if (/^image\/(jpeg|a?png|gif|webp|hei[cf]|avif|bmp|tiff|jxl|jp2)$/.test(mimeType)) return "photo";
  // Scores and playlists hold no sound.
  if (/midi|mpegurl|scpls/.test(mimeType)) return "file";
  if (mimeType.startsWith("audio/")) return "audio";
  return mimeType.startsWith("video/") ? "video" : "file";
}

function kindFor(extension: string, mimeType = mime.getType(extension) ?? UNKNOWN): FileKind {
  return { type: typeOf(mimeType), mimeType, extension };
}

function claimedKind({ name, mimeType }: Omit<PickedFile, "uri">): FileKind {
  const extension = extensionOf(name ?? "");
  // A real transport stream has a signature; any other ".ts" is TypeScript.
  if (/^m?ts$/.test(extension)) return kindFor(extension, UNKNOWN);
  if (mime.getType(extension) || !mimeType || mimeType === UNKNOWN) return kindFor(extension);
  const given = mimeType.split(";")[0].toLowerCase();
  return kindFor(mime.getExtension(given) ?? extension, given);
}

/** Only kinds that we can show or play: a signature cannot tell a spreadsheet from a zip. */
function sniffedKind(head: Uint8Array): FileKind | undefined {
  const text = asLatin1(head);
  if (/^.{4}ftyp(hei[xms]|hevc|msf1)/s.test(text)) return kindFor("heic");
  if (/^\x1aE\xdf\xa3.{0,60}webm/s.test(text)) return kindFor("webm");
  if (/^OggS.{24}Opus/s.test(text)) return kindFor("ogg");
  // Text can start like a picture ("BMW") or a film ("The free"), but it has no zero bytes.
  const isBinary = head.includes(0);
  return filetypeextension(head)
    .map((extension) => kindFor(extension))
    .find(({ type, mimeType }) => mimeType === PDF || (isBinary && type !== "file"));
}

/** What a file is: by its bytes where they tell, else by its name, else by the picker's word. */
export async function readKind(
  read: ReadBytes,
  sizeBytes: number,
  picked: Omit<PickedFile, "uri">,
): Promise<FileKind> {
  const claimed = claimedKind(picked);
  if (sizeBytes === 0) return { ...claimed, type: "file" };
  const head = await read(0, HEAD_BYTES);
  const sniffed = sniffedKind(head);
  // The tags that mark an MP3 may lead these two as well.
  const isTagged = sniffed?.extension === "mp3" && /^(aac|flac)$/.test(claimed.extension);
  const kind = !sniffed || sniffed.mimeType === claimed.mimeType || isTagged ? claimed : sniffed;

  // These containers hold sound alone as often as film, under either name.
  if (/^video\/(mp4|quicktime|3gpp2?)$/.test(kind.mimeType)) {
    const header = await readMovieHeader(read, sizeBytes);
    if (!header && claimed.type !== "file") return claimed;
    if (header && !header.hasPicture) return kindFor("m4a");
  } else if (sniffed && /webm|matroska/.test(kind.mimeType)) {
    const codecs = asLatin1(head).match(/\x86.[AV]_[A-Z]/gs) ?? [];
    const isSoundOnly = codecs.length > 0 && codecs.every((codec) => codec[2] === "A");
    if (isSoundOnly) return kindFor(kind.extension, kind.mimeType.replace("video", "audio"));
  }
  return kind;
}
