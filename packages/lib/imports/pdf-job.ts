import { UNKNOWN_LANGUAGE } from "@/packages/constants/languages";
import { MAX_PDF_TEXT_BYTES } from "@/packages/constants/limits";
import type { Device } from "@/packages/types/device";
import type { Asset } from "@/packages/types/model";
import type { FileStore } from "@/packages/types/storage";

import type { JobHandler } from "../jobs/handler";
import { readAsset, type MemoryDetail } from "../memories/detail";
import { addRecognizedText, setNotice } from "../memories/versions";
import { formatBytes } from "../text/format";
import { asLatin1 } from "./bytes";
import { PDF } from "./file-kind";
import { reflow } from "./reflow";

const TRAILER_BYTES = 4096;
const BY_NAME = "Search finds it by its name.";

export const PDF_NOTICES = {
  scanned: `This PDF has no text layer, as is usual for a scan. ${BY_NAME}`,
  locked: `This PDF is locked with a password, so its text can’t be read. ${BY_NAME}`,
  damaged: `This PDF is damaged, so its text can’t be read. ${BY_NAME}`,
  tooLarge: `Text isn’t read from PDFs over ${formatBytes(MAX_PDF_TEXT_BYTES)}. ${BY_NAME}`,
};

/** Looks only at the trailer, for a PDF too large to hand to the engine. */
async function isEncrypted(files: FileStore, { localPath, sizeBytes }: Asset): Promise<boolean> {
  const textAt = async (offset: number) =>
    asLatin1(await files.read(localPath, offset, TRAILER_BYTES));
  const end = await textAt(sizeBytes - TRAILER_BYTES);
  const index = Number([...end.matchAll(/startxref\s+(\d+)/g)].at(-1)?.[1] ?? 0);
  return [end, await textAt(index < sizeBytes ? index : 0)].some((part) =>
    part.includes("/Encrypt"),
  );
}

async function readText(
  { files, media }: Device,
  asset: Asset,
): Promise<{ text: string } | { obstacle: keyof typeof PDF_NOTICES }> {
  if (asset.sizeBytes > MAX_PDF_TEXT_BYTES) {
    return { obstacle: (await isEncrypted(files, asset)) ? "locked" : "tooLarge" };
  }
  const reading = await media.readPdf(await files.uriOf(asset.localPath));
  if ("obstacle" in reading) return reading;
  const text = reflow(reading.text);
  return /[\p{L}\p{N}]/u.test(text) ? { text } : { obstacle: "scanned" };
}

export const pdfJob: JobHandler = async ({ db, device, job: { memoryId } }) => {
  const asset = await readAsset(db, memoryId);
  if (!asset) return async () => {};
  const reading = await readText(device, asset);
  return (tx) =>
    "obstacle" in reading
      ? setNotice(tx, memoryId, PDF_NOTICES[reading.obstacle])
      : addRecognizedText(tx, {
          memoryId,
          source: "pdf",
          language: UNKNOWN_LANGUAGE,
          text: reading.text,
        });
};

/** True once reading has shown that the PDF opens without a password. */
export function canShowPdf({ memory, asset, versions }: MemoryDetail): boolean {
  return (
    asset?.mimeType === PDF &&
    (versions.some(({ kind }) => kind === "original") ||
      memory.notice === PDF_NOTICES.scanned ||
      memory.notice === PDF_NOTICES.tooLarge)
  );
}
