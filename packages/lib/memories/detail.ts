import type { Asset, ChecklistItem, Job, Memory, TextVersion } from "@/packages/types/model";

import type { Core } from "../core";
import type { Sql } from "../db/database";
import { readChecklist } from "./checklist";
import { readShownVersion } from "./versions";

export type VersionSummary = Omit<TextVersion, "text" | "sourceItems">;

export interface MemoryDetail {
  memory: Memory;
  asset: Asset | null;
  /** Oldest first. */
  versions: VersionSummary[];
  shown: TextVersion | null;
  checklist: ChecklistItem[];
  /** The jobs that are not done. */
  jobs: Job[];
}

export async function readAsset(sql: Sql, memoryId: string): Promise<Asset | null> {
  return (await sql.first<Asset>("SELECT * FROM assets WHERE memoryId = ?", memoryId)) ?? null;
}

/** Null once the memory is deleted. */
export function readDetail({ db }: Core, memoryId: string): Promise<MemoryDetail | null> {
  return db.read(async (sql) => {
    const [memory, asset, versions, shown, checklist, jobs] = await Promise.all([
      sql.first<Memory>("SELECT * FROM memories WHERE id = ?", memoryId),
      readAsset(sql, memoryId),
      sql.all<VersionSummary>(
        `SELECT id, memoryId, kind, language, modelId, createdAt, isShown
         FROM text_versions WHERE memoryId = ? ORDER BY key`,
        memoryId,
      ),
      readShownVersion(sql, memoryId),
      readChecklist(sql, memoryId),
      sql.all<Job>(
        "SELECT * FROM jobs WHERE memoryId = ? AND state != 'done' ORDER BY key",
        memoryId,
      ),
    ]);
    if (!memory) return null;
    const summaries = versions.map((row) => ({ ...row, isShown: Boolean(row.isShown) }));
    return { memory, asset, versions: summaries, shown, checklist, jobs };
  });
}
