import type { Core } from "../core";

export interface Recording {
  /** Drops whatever is under way, for Delete all data. */
  discard(): Promise<void>;
  close(): Promise<void>;
}

export async function openRecording(_core: Core): Promise<Recording> {
  return { discard: async () => {}, close: async () => {} };
}
