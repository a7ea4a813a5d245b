// Takes a recording from its first byte to a memory. A kill may come between any two steps, so
// each can be done again, and the row owns every file until the memory does.
import { FOLDERS } from "@/packages/constants/folders";
import type { LocalMoment } from "@/packages/types/model";

import type { Core } from "../core";
import { discardFiles } from "../memories/loose-files";
import {
  insertMediaMemory,
  localMoment,
  queueAutoTranscription,
  type NewAsset,
} from "./new-memory";

export interface UnsavedRecording extends LocalMoment {
  id: string;
  takePath: string;
  /** How many launches have tried to save it. */
  recoveries: number;
}

type MemoAudio = NewAsset & { durationMs: number };

// A file that ends the app while it is repackaged must not do so at every launch.
const MAX_REPACKAGED_RECOVERIES = 2;
// A file that is shorter than this, and cannot be read, holds only its header.
const SHORTEST_RAW_MS = 100;

function mediaPaths({ device: { recorder } }: Core, { id }: UnsavedRecording) {
  const stem = `${FOLDERS.media}/${id}`;
  return {
    raw: `${stem}.${recorder.raw.extension}`,
    packaged: `${stem}.${recorder.packaged.extension}`,
  };
}

export function noteRecording({ db, device }: Core, takePath: string): Promise<UnsavedRecording> {
  return db.write(async (tx) => {
    const row = { id: tx.newId(), takePath, recoveries: 0, ...localMoment(device.system, tx.now) };
    await tx.insert("recordings", row);
    return row;
  });
}

export function readUnsavedRecordings({ db }: Core): Promise<UnsavedRecording[]> {
  return db.all("SELECT * FROM recordings ORDER BY capturedAt");
}

/** The files go first, so that a discarded recording cannot come back at the next launch. */
export async function dropRecording(core: Core, unsaved: UnsavedRecording): Promise<void> {
  const { packaged, raw } = mediaPaths(core, unsaved);
  for (const path of [packaged, raw, unsaved.takePath]) await core.device.files.remove(path);
  await core.db.write((tx) => tx.run("DELETE FROM recordings WHERE id = ?", unsaved.id));
}

async function moveToMedia(core: Core, unsaved: UnsavedRecording): Promise<void> {
  const { files } = core.device;
  if ((await files.sizeOf(unsaved.takePath)) === null) return;
  await files.move(unsaved.takePath, mediaPaths(core, unsaved).raw);
}

/**
 * Gives what earlier launches left unsaved, and empties the recorder's folder: it may hold a file
 * that was made just before a kill and never noted.
 */
export async function gatherRecordings(core: Core): Promise<UnsavedRecording[]> {
  const left = await readUnsavedRecordings(core);
  for (const unsaved of left) await moveToMedia(core, unsaved);
  await core.device.files.remove(core.device.recorder.folder);
  return left;
}

async function finishAudio(core: Core, unsaved: UnsavedRecording): Promise<MemoAudio | null> {
  const { files, recorder } = core.device;
  const { raw, packaged } = mediaPaths(core, unsaved);
  await moveToMedia(core, unsaved);
  const rawBytes = await files.sizeOf(raw);
  if (!rawBytes) return null;

  await files.remove(packaged);
  if (unsaved.recoveries < MAX_REPACKAGED_RECOVERIES) {
    const durationMs = Math.round(await recorder.repackage(raw, packaged).catch(() => 0));
    const sizeBytes = await files.sizeOf(packaged);
    const { mimeType } = recorder.packaged;
    if (durationMs && sizeBytes) return { localPath: packaged, mimeType, sizeBytes, durationMs };
    await files.remove(packaged);
  }

  // No copy could be made, as on a full disk. The raw file still plays, so it becomes the memo.
  const { mimeType, bytesPerSecond } = recorder.raw;
  const durationMs = Math.round((rawBytes / bytesPerSecond) * 1000);
  if (durationMs < SHORTEST_RAW_MS) return null;
  return { localPath: raw, mimeType, sizeBytes: rawBytes, durationMs };
}

/** Gives the new memory's id, or null where no audio had been written. */
export async function saveRecording(
  core: Core,
  unsaved: UnsavedRecording,
  waveformFor: (durationMs: number) => string | null,
): Promise<string | null> {
  const audio = await finishAudio(core, unsaved);
  if (!audio) return dropRecording(core, unsaved).then(() => null);

  const waveform = waveformFor(audio.durationMs);
  const paths = Object.values(mediaPaths(core, unsaved));
  const memoryId = await core.db.write(async (tx) => {
    await tx.run("DELETE FROM recordings WHERE id = ?", unsaved.id);
    // The asset claims one of the two; the other stays loose until it is removed.
    for (const path of paths) await tx.insert("loose_files", { path });
    const id = await insertMediaMemory(tx, { ...unsaved, type: "audio" }, { ...audio, waveform });
    await queueAutoTranscription(tx, core.device.system, id, audio.durationMs);
    return id;
  });
  // The memo is saved even if this fails; a launch removes loose files too.
  await discardFiles(core, paths).catch(() => undefined);
  return memoryId;
}

export async function recoverRecording(
  core: Core,
  unsaved: UnsavedRecording,
): Promise<string | null> {
  await core.db.write((tx) =>
    tx.run("UPDATE recordings SET recoveries = recoveries + 1 WHERE id = ?", unsaved.id),
  );
  return saveRecording(core, unsaved, () => null);
}
