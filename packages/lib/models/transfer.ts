import type { LocalModel } from "@/packages/types/models";
import type { SqlValue } from "@/packages/types/storage";

import type { Core } from "../core";
import { explain, Refusal, STORAGE_FULL } from "../errors";
import { receiveRange } from "./receive-range";
import { changeModels } from "./shelf";
import { pause, untilAborted, untilOnline } from "./waiting";

export interface Pace {
  /** The phone's fetch cannot slow a sender, so this is also the most that waits in memory. */
  rangeBytes: number;
  stallMs: number;
  /** The waits between tries that bring nothing. After the last, the download fails. */
  retryDelaysMs: number[];
}

export const USUAL_PACE: Pace = {
  rangeBytes: 16_000_000,
  stallMs: 30_000,
  retryDelaysMs: [1000, 3000, 8000, 15_000],
};

const UNREACHABLE = "The server couldn’t be reached. Check your connection and try again.";
const DAMAGED = "The file arrived damaged, so it was deleted. Try again.";

/** Takes a model from wherever its file ends to ready or failed, unless the signal fires first. */
export async function transferModel(
  core: Core,
  model: LocalModel,
  { rangeBytes, stallMs, retryDelaysMs }: Pace,
  signal: AbortSignal,
): Promise<void> {
  const { files, models } = core.device;
  const { id, localPath, sizeBytes } = model;
  const storedBytes = async () => (await files.sizeOf(localPath)) ?? 0;
  const update = (assignments: string, ...values: SqlValue[]) =>
    changeModels(core, (tx) =>
      tx.run(`UPDATE local_models SET ${assignments} WHERE id = ?`, ...values, id),
    );

  async function fillFile(): Promise<void> {
    // A kill can come between a write to the file and the one to its row, so the file decides.
    let offset = await storedBytes();
    if (offset !== model.receivedBytes) await update("receivedBytes = ?", offset);

    async function store(bytes: Uint8Array): Promise<void> {
      await files.append(localPath, bytes);
      offset += bytes.length;
      await update("receivedBytes = ?", offset);
    }

    let emptyTries = 0;
    while (offset < sizeBytes) {
      await untilOnline(models, signal);
      // Stopping before the disk fills leaves room to go on taking notes.
      if ((await files.freeBytes()) < sizeBytes - offset) throw new Refusal(STORAGE_FULL);
      if (signal.aborted) return;
      const range = { first: offset, last: Math.min(offset + rangeBytes, sizeBytes) - 1 };
      await receiveRange(models, { model, range, stallMs, signal, store });
      if (offset > range.first) emptyTries = 0;
      else if (emptyTries < retryDelaysMs.length) await pause(retryDelaysMs[emptyTries++], signal);
      else throw new Refusal(UNREACHABLE);
    }
  }

  async function verifyFile(): Promise<void> {
    const hash = await Promise.race([models.sha256(localPath), untilAborted(signal)]);
    if (signal.aborted) return;
    if (hash === model.sha256) return update("state = 'ready'");
    await files.remove(localPath);
    throw new Refusal(DAMAGED);
  }

  try {
    await fillFile();
    if (!signal.aborted) await verifyFile();
  } catch (error) {
    if (signal.aborted) return;
    const kept = await storedBytes();
    await update("state = 'failed', error = ?, receivedBytes = ?", explain(error), kept);
  }
}
