/** A refusal that the owner can read as it is. Trying again would not help, so no job retries it. */
export class Refusal extends Error {}

export const STORAGE_FULL = "Storage is full. Free some space and try again.";

// How SQLite, Android, iOS and browsers each say it.
const FULL_DISK = /disk is full|SQLITE_FULL|ENOSPC|no space left|enough space|out of space|quota/i;

export function isStorageFull(error: unknown): boolean {
  return (
    error instanceof Error &&
    (error instanceof Refusal
      ? error.message === STORAGE_FULL
      : FULL_DISK.test(`${error.name} ${error.message}`))
  );
}

/** What to tell the owner about any thrown value. */
export function explain(error: unknown): string {
  if (isStorageFull(error)) return STORAGE_FULL;
  return (error instanceof Error ? error.message : String(error)) || "Something went wrong.";
}
