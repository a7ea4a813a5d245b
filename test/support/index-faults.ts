import type { Sql } from "@/packages/lib/db/database";
import { INDEX_COLUMNS } from "@/packages/lib/search/indexing";
import { readParts } from "@/packages/lib/search/passages";
import { toTerms } from "@/packages/lib/search/tokens";

async function findRowFaults(sql: Sql): Promise<string[]> {
  const faults: string[] = [];
  for (const { id } of await sql.all<{ id: string }>("SELECT id FROM memories")) {
    const { key, parts } = (await readParts(sql, id))!;
    const wanted = [...parts]
      .sort(([a], [b]) => a - b)
      .flatMap(([part, passages]) =>
        passages.map(([field, segment, content]) => {
          return { part, field, segment, content, ...toTerms(content) };
        }),
      );
    const stored = await sql.all(
      `SELECT part, field, segment, content, terms, variants FROM search_rows
       WHERE memoryKey = ? ORDER BY part, line`,
      key,
    );
    const [has, needs] = [stored, wanted].map((rows) => JSON.stringify(rows));
    if (has !== needs) faults.push(`Memory ${id} has the index rows ${has} but needs ${needs}`);
  }
  return faults;
}

async function findTermFaults(sql: Sql): Promise<string[]> {
  const faults: string[] = [];
  const parts = await sql.all<{ id: number } & Record<string, string>>(
    "SELECT * FROM search_parts",
  );
  let termCount = 0;
  for (const part of parts) {
    for (const column of INDEX_COLUMNS) {
      const terms = part[column].split(" ").filter(Boolean);
      termCount += terms.length;
      if (terms.length === 0) continue;
      const whole = `${column}: ^"${terms.join(" ").replace(/( \^)+$/, "")}"`;
      if (!(await sql.first("SELECT 1 FROM search_index(?) WHERE rowid = ?", whole, part.id))) {
        faults.push(`The ${column} of part ${part.id} is not found by its own words`);
      }
    }
  }
  const [{ held }] = await sql.all<{ held: number }>(
    "SELECT count(*) AS held FROM search_vocabulary",
  );
  if (held !== termCount) faults.push(`The index holds ${held} terms, and its rows ${termCount}`);
  return faults;
}

/** How the index differs from what the memories' rows call for. Empty when all is well. */
export async function findIndexFaults(sql: Sql): Promise<string[]> {
  const checks = await sql.all<{ integrity_check: string }>("PRAGMA integrity_check(search_index)");
  return [
    ...checks.map((row) => row.integrity_check).filter((verdict) => verdict !== "ok"),
    ...(await findRowFaults(sql)),
    ...(await findTermFaults(sql)),
  ];
}
