import type { Transaction } from "./db/database";

export type JsonRow = Record<string, string | number | boolean | null>;

/**
 * Inserts any number of rows in one statement, but for those that are there already. The table and
 * the first row's keys go into the statement, so they must come from our own code.
 */
export async function insertMissing(
  tx: Transaction,
  table: string,
  rows: JsonRow[],
): Promise<void> {
  if (rows.length === 0) return;
  const columns = Object.keys(rows[0]);
  await tx.run(
    `INSERT INTO ${table} (${columns})
     SELECT ${columns.map((column) => `value ->> '${column}'`)} FROM json_each(?) WHERE true
     ON CONFLICT DO NOTHING`,
    JSON.stringify(rows),
  );
}
