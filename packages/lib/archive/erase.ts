import { FOLDERS } from "@/packages/constants/folders";

import type { Recording } from "../capture/recording";
import type { Core } from "../core";
import { rewriteDatabase } from "../db/compact";
import { TOPICS, type Database } from "../db/database";
import { MIGRATIONS } from "../db/migrations";
import type { Downloads } from "../models/downloads";

// Two things outlast the tables: the last key, since keys only rise, and the list of files, so that
// after a kill the next launch removes them.
const REMEMBER = `
  CREATE TEMP TABLE last_keys AS SELECT name, seq FROM sqlite_sequence;
  CREATE TEMP TABLE old_files AS
    SELECT path FROM loose_files UNION SELECT localPath FROM assets
    UNION SELECT thumbnailPath FROM assets WHERE thumbnailPath IS NOT NULL`;
const RECALL = `
  INSERT INTO sqlite_sequence SELECT * FROM last_keys; DROP TABLE last_keys;
  INSERT INTO loose_files SELECT * FROM old_files; DROP TABLE old_files;
  INSERT INTO erasures VALUES (1)`;

/** For a launch: a kill may have come between dropping the tables and cutting off their pages. */
export function finishErasing(db: Database): Promise<void> {
  return db.read(async (sql) => {
    const isDue = await sql.first(
      "SELECT 1 FROM erasures WHERE NOT EXISTS (SELECT 1 FROM memories)",
    );
    if (isDue) await rewriteDatabase(sql);
  });
}

/** Deleting row by row would zero every page by way of the log, which takes long and needs room. */
function replaceTables({ db, device }: Core): Promise<void> {
  // These pragmas cannot change inside a transaction, so this takes a turn and opens its own.
  return db.read(async (sql) => {
    const tables = await sql.all<{ name: string; type: string }>(
      `SELECT name, iif(type = 'view', type, 'table') AS type FROM pragma_table_list
       WHERE schema = 'main' AND type != 'shadow' AND name NOT LIKE 'sqlite%'`,
    );
    const drops = tables.map(({ name, type }) => `DROP ${type} ${name}`);
    const steps = ["BEGIN IMMEDIATE", REMEMBER, ...drops, ...MIGRATIONS, RECALL, "COMMIT"];
    try {
      await device.sql.execute("PRAGMA foreign_keys = OFF; PRAGMA secure_delete = OFF");
      await device.sql.execute(steps.join(";\n"));
    } catch (error) {
      await device.sql.execute("ROLLBACK").catch(() => undefined);
      throw error;
    } finally {
      await device.sql.execute("PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON");
    }
    await rewriteDatabase(sql);
  });
}

type Erasable = Core & { recording: Recording; downloads: Downloads };

async function erase(notebook: Erasable): Promise<void> {
  const { db, device, recording, downloads } = notebook;
  await Promise.all([recording.discardAll(), downloads.discard()]);
  try {
    await replaceTables(notebook);
    for (const folder of Object.values(FOLDERS).reverse()) await device.files.remove(folder);
    await db.write((tx) => tx.run("DELETE FROM loose_files"));
  } finally {
    await db.write(async (tx) => {
      for (const topic of TOPICS) tx.touch(topic);
      tx.erases();
    });
  }
}

/** Leaves the app as it was when installed: no memory, model, setting or file. */
export function deleteAllData(notebook: Erasable): Promise<void> {
  return notebook.gate.closeFor(() => erase(notebook));
}
