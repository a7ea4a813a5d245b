import type { Core } from "../core";

export interface Downloads {
  /** Drops whatever is under way, for Delete all data. */
  discard(): Promise<void>;
  close(): Promise<void>;
}

export async function openDownloads(_core: Core): Promise<Downloads> {
  return { discard: async () => {}, close: async () => {} };
}
