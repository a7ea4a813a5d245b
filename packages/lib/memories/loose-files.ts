import type { Core } from "../core";

/**
 * Notes files before they are written. Inserting their asset claims them; if that never happens,
 * `discardFiles` or the next launch removes them.
 */
export function reserveFiles({ db }: Core, paths: string[]): Promise<void> {
  return db.write((tx) =>
    tx.run(
      "INSERT OR IGNORE INTO loose_files SELECT value FROM json_each(?)",
      JSON.stringify(paths),
    ),
  );
}

/** Removes those of the paths that no asset owns. With none given, at launch, it removes all such files. */
export async function discardFiles({ db, device }: Core, paths?: string[]): Promise<void> {
  const loose = await db.all<{ path: string }>(
    "SELECT path FROM loose_files WHERE ?1 IS NULL OR path IN (SELECT value FROM json_each(?1))",
    paths ? JSON.stringify(paths) : null,
  );
  if (loose.length === 0) return;
  for (const { path } of loose) await device.files.remove(path);
  await db.write((tx) =>
    tx.run(
      "DELETE FROM loose_files WHERE path IN (SELECT value ->> 'path' FROM json_each(?))",
      JSON.stringify(loose),
    ),
  );
}
