import type { Core } from "../core";
import { EMPTY_THE_LOG, type Sql } from "./database";

// The copy and the log each take the database's size, and a recording may be under way.
const ROOM_FACTOR = 4;

/** Writes the database afresh from its rows, so that it holds nothing else. */
export async function rewriteDatabase(sql: Sql): Promise<void> {
  await sql.all("VACUUM");
  await sql.all("DELETE FROM erasures");
  await sql.all(EMPTY_THE_LOG);
}

/**
 * When SQLite moves rows between pages it can leave a scrap of one in a page's unused middle, which
 * a later secure delete does not know of. Only a rewrite reaches those, and that takes longer as the
 * notebook grows, so call this when the owner has left the app.
 */
export async function compactAfterErasing({ db, device }: Core): Promise<void> {
  const freeBytes = await device.files.freeBytes();
  await db.read(async (sql) => {
    const isDue = await sql.first(
      "SELECT 1 FROM erasures, pragma_page_count, pragma_page_size WHERE page_count * page_size < ?",
      freeBytes / ROOM_FACTOR,
    );
    if (!isDue) return;
    // Otherwise the whole copy is made in memory.
    await device.sql.execute("PRAGMA temp_store = FILE");
    await rewriteDatabase(sql).finally(() => device.sql.execute("PRAGMA temp_store = MEMORY"));
  });
}
