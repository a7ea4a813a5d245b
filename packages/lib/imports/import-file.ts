import { FOLDERS } from "@/packages/constants/folders";
import { MAX_IMPORT_BYTES } from "@/packages/constants/limits";
import type { PickedFile } from "@/packages/types/media";

import { insertMediaMemory, queueAutoTranscription } from "../capture/new-memory";
import type { Core } from "../core";
import { explain, Refusal, STORAGE_FULL } from "../errors";
import { enqueueJob } from "../jobs/queue";
import { discardFiles, reserveFiles } from "../memories/loose-files";
import { formatBytes, formatNumber } from "../text/format";
import { storable } from "../text/storable";
import { PDF, readKind } from "./file-kind";
import { inspect } from "./inspect";

const OCR_EFFORT_MS = 3000;
const PDF_BYTES_PER_MS = 2000;

function checkSize(sizeBytes: number): void {
  if (sizeBytes <= MAX_IMPORT_BYTES) return;
  throw new Refusal(`Files over ${formatBytes(MAX_IMPORT_BYTES)} are too large to keep.`);
}

async function keepFile(core: Core, picked: PickedFile): Promise<string> {
  const { files, media, system } = core.device;
  const stem = system.newId();
  const arrivalPath = `${FOLDERS.media}/${stem}-arriving`;
  const thumbnailPath = `${FOLDERS.thumbnails}/${stem}.jpg`;
  const reserved = [arrivalPath, thumbnailPath];
  try {
    core.gate.refuseIfErasing();
    checkSize(picked.sizeBytes ?? 0);
    if ((picked.sizeBytes ?? 0) > (await files.freeBytes())) throw new Refusal(STORAGE_FULL);
    await reserveFiles(core, reserved);
    await files.copyIn(picked.uri, arrivalPath);
    const sizeBytes = (await files.sizeOf(arrivalPath)) ?? 0;
    // Some of Android's providers give no size beforehand.
    checkSize(sizeBytes);

    const kind = await readKind(
      (offset, length) => files.read(arrivalPath, offset, length),
      sizeBytes,
      picked,
    );
    const localPath = `${FOLDERS.media}/${stem}${kind.extension && "."}${kind.extension}`;
    reserved.push(localPath);
    await reserveFiles(core, [localPath]);
    await files.move(arrivalPath, localPath);

    const { memory, asset } = await inspect(
      core.device,
      { ...kind, localPath, sizeBytes },
      thumbnailPath,
    );
    return await core.db.write(async (tx) => {
      core.gate.refuseIfErasing();
      const id = await insertMediaMemory(tx, memory, {
        ...asset,
        originalName: storable(picked.name ?? "") || null,
      });
      if (memory.notice) return id;
      if (kind.type === "photo") {
        await enqueueJob(tx, id, { kind: "ocr", effort: OCR_EFFORT_MS });
      } else if (kind.mimeType === PDF) {
        await enqueueJob(tx, id, { kind: "pdf", effort: Math.ceil(sizeBytes / PDF_BYTES_PER_MS) });
      } else if (kind.type !== "file") {
        await queueAutoTranscription(tx, system, id, asset.durationMs ?? null);
      }
      return id;
    });
  } finally {
    // Whatever this leaves behind goes at the next launch.
    await Promise.allSettled([discardFiles(core, reserved), media.picker.release(picked)]);
  }
}

/** Keeps an untouched copy of the file as a new memory, queues its reading, and gives its id. */
export function importFile(core: Core, picked: PickedFile): Promise<string> {
  return core.gate.holdFor(keepFile(core, picked));
}

export interface ImportOutcome {
  memoryIds: string[];
  /** What to tell the owner of the files that were not kept. */
  complaint: string | null;
}

async function keepFiles(
  core: Core,
  files: PickedFile[],
  onStart: (place: number) => void,
): Promise<ImportOutcome> {
  const memoryIds: string[] = [];
  const failures: { name: string; reason: string }[] = [];
  for (const [place, picked] of files.entries()) {
    onStart(place);
    try {
      memoryIds.push(await keepFile(core, picked));
    } catch (error) {
      failures.push({
        name: picked.name ? `“${picked.name}”` : "the file",
        reason: explain(error),
      });
    }
  }
  if (failures.length === 0) return { memoryIds, complaint: null };
  const [{ name, reason }, ...others] = failures;
  const more = others.length > 0 ? ` and ${formatNumber(others.length)} more` : "";
  return { memoryIds, complaint: `Couldn’t import ${name}${more}. ${reason}` };
}

/** Imports one file after another. A file that fails does not stop the rest. */
export function importFiles(
  core: Core,
  files: PickedFile[],
  onStart: (place: number) => void,
): Promise<ImportOutcome> {
  return core.gate.holdFor(keepFiles(core, files, onStart));
}
