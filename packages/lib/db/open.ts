import type { SqlDriver } from "@/packages/types/storage";
import type { System } from "@/packages/types/system";

import { Refusal } from "../errors";
import { createDatabase, EMPTY_THE_LOG, type Database } from "./database";
import { MIGRATIONS } from "./migrations";

// Exclusive locking lets WAL work without shared memory, which SQLite's wasm build lacks.
// FULL makes an acknowledged save outlast a power cut.
const PRAGMAS = `
  PRAGMA secure_delete = ON;
  PRAGMA foreign_keys = ON;
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL;
  PRAGMA temp_store = MEMORY;
  PRAGMA cache_size = -32000;
`;

export async function openDatabase(
  driver: SqlDriver,
  system: System,
  migrations: readonly string[] = MIGRATIONS,
): Promise<Database> {
  await driver.execute("PRAGMA locking_mode = EXCLUSIVE");
  const [{ user_version: version }] = await driver.query<{ user_version: number }>(
    "PRAGMA user_version",
    [],
  );
  if (version > migrations.length) {
    await driver.close();
    throw new Refusal(
      "This notebook was saved by a newer Wrenkeep. Update the app to open it. Nothing was changed.",
    );
  }

  await driver.execute(PRAGMAS);
  const db = createDatabase(driver, system);
  for (let next = version; next < migrations.length; next++) {
    await db.write(() => driver.execute(`${migrations[next]}; PRAGMA user_version = ${next + 1}`));
  }
  // A kill may have come between a deletion and its checkpoint. A full disk must not stop the launch.
  await driver.execute(EMPTY_THE_LOG).catch(() => undefined);
  return db;
}
