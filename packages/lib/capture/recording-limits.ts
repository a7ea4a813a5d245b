import { MAX_RECORDING_MS } from "@/packages/constants/limits";
import type { Device } from "@/packages/types/device";

// Left free for the database to write the memo.
const RESERVE_BYTES = 10_000_000;

/**
 * How long a recording may become, given what it has written so far. Its audio needs room twice,
 * since the raw file is kept until the packaged one is whole.
 */
export async function longestRecordingMs(
  { files, recorder }: Device,
  recordedMs: number,
): Promise<number> {
  const freeMs = (((await files.freeBytes()) - RESERVE_BYTES) / recorder.raw.bytesPerSecond) * 1000;
  return Math.min((freeMs + recordedMs) / 2, MAX_RECORDING_MS);
}
