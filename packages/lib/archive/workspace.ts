import { FOLDERS } from "@/packages/constants/folders";
import type { OnProgress } from "@/packages/types/archiver";

import type { Core } from "../core";

/** Lends an empty folder, which Delete all data waits for. After a kill, the next launch removes it. */
export async function inWorkspace<Result>(
  { gate, device: { files, system } }: Core,
  work: (folder: string) => Promise<Result>,
): Promise<Result> {
  const folder = `${FOLDERS.scratch}/${system.newId()}`;
  return gate.holdFor(work(folder).finally(() => files.remove(folder)));
}

/** Reports one step's progress as its share of the whole. */
export function between(from: number, to: number, onProgress: OnProgress): OnProgress {
  return (progress) => onProgress(from + (to - from) * progress);
}
