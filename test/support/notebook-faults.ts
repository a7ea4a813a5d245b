import { FOLDERS } from "@/packages/constants/folders";

import type { TestNotebook } from "../fakes/device";
import { findIndexFaults } from "./index-faults";

const hasJob = (state: string) =>
  `EXISTS (SELECT 1 FROM jobs WHERE memoryId = memories.id AND state = '${state}')`;

const BREACHES = {
  "does not show exactly one version":
    "SELECT memoryId FROM text_versions GROUP BY memoryId HAVING sum(isShown) != 1",
  "is a note with no original": `SELECT id FROM memories WHERE type = 'text'
    AND id NOT IN (SELECT memoryId FROM text_versions WHERE kind = 'original')`,
  "is media with no asset":
    "SELECT id FROM memories WHERE type != 'text' AND id NOT IN (SELECT memoryId FROM assets)",
  "has a status that its jobs do not bear out": `SELECT id, status FROM memories WHERE NOT CASE
    WHEN ${hasJob("failed")} THEN status = 'failed'
    WHEN ${hasJob("running")} THEN status = 'processing'
    WHEN ${hasJob("queued")} THEN status IN ('queued', 'processing')
    ELSE status = 'ready' END`,
  "has a sentence twice":
    "SELECT memoryId FROM transcript_segments GROUP BY memoryId, startMs HAVING count(*) > 1",
  "is an orphan tag": "SELECT name FROM tags WHERE key NOT IN (SELECT tagKey FROM memory_tags)",
  "is an orphan entity":
    "SELECT name FROM entities WHERE key NOT IN (SELECT entityKey FROM memory_entities)",
  "breaks a foreign key": "SELECT * FROM pragma_foreign_key_check",
};

/** Whatever is inconsistent among a notebook's rows, index and files. */
export async function findNotebookFaults({ db, device }: TestNotebook): Promise<string[]> {
  return db.read(async (sql) => {
    const faults = await findIndexFaults(sql);
    for (const [breach, statement] of Object.entries(BREACHES)) {
      faults.push(...(await sql.all(statement)).map((row) => `${JSON.stringify(row)} ${breach}`));
    }
    const rows = await sql.all<{ path: string }>(
      "SELECT localPath AS path FROM assets UNION SELECT thumbnailPath FROM assets EXCEPT SELECT NULL",
    );
    const owned = rows.map(({ path }) => path);
    const stored = [...device.files.stored.keys()].filter(
      (path) => !path.startsWith(FOLDERS.models),
    );
    return faults.concat(
      owned.filter((path) => !stored.includes(path)).map((path) => `${path} is missing`),
      stored.filter((path) => !owned.includes(path)).map((path) => `${path} is a stray file`),
    );
  });
}
