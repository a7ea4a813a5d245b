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

async function prepare(driver: SqlDriver, db: Database, migrations: readonly string[]) {
  await driver.execute("PRAGMA locking_mode = EXCLUSIVE");
  const [{ user_version: version }] = await db.all<{ user_version: number }>("PRAGMA user_version");
  if (version > migrations.length) {
    throw new Refusal(
      "This notebook was saved by a newer Wrenkeep. Update the app to open it. Nothing was changed.",
    );
  }

  await driver.execute(PRAGMAS);
  for (let next = version; next < migrations.length; next++) {
    await db.write(() => driver.execute(`${migrations[next]}; PRAGMA user_version = ${next + 1}`));
  }
  // A kill may have come between a deletion and its checkpoint. A full disk must not stop the launch.
  await driver.execute(EMPTY_THE_LOG).catch(() => undefined);
}

export async function openDatabase(
  driver: SqlDriver,
  system: System,
  migrations: readonly string[] = MIGRATIONS,
): Promise<Database> {
  const db = createDatabase(driver, system);
  try {
    await prepare(driver, db, migrations);
    return db;
  } catch (error) {
    // Its exclusive lock would defeat a second try.
    await db.close();
    throw error;
  }
}
