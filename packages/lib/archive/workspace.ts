import { FOLDERS } from "@/packages/constants/folders";
import type { OnProgress } from "@/packages/types/archiver";
import type { Device } from "@/packages/types/device";

/** Lends an empty folder. After a kill, the next launch removes it. */
export async function inWorkspace<Result>(
  { files, system }: Device,
  work: (folder: string) => Promise<Result>,
): Promise<Result> {
  const folder = `${FOLDERS.scratch}/${system.newId()}`;
  return work(folder).finally(() => files.remove(folder));
}

/** Reports one step's progress as its share of the whole. */
export function between(from: number, to: number, onProgress: OnProgress): OnProgress {
  return (progress) => onProgress(from + (to - from) * progress);
}
