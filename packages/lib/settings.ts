import type { Settings } from "@/packages/types/model";
import type { System } from "@/packages/types/system";

import type { Core } from "./core";
import type { Sql } from "./db/database";

const DEFAULTS = { autoTranscribe: true, autoTagging: true, lastExportAt: null };

async function readChoices(sql: Sql): Promise<Partial<Settings>> {
  const rows = await sql.all<{ name: string; value: string }>("SELECT name, value FROM settings");
  return Object.fromEntries(rows.map(({ name, value }) => [name, JSON.parse(value)]));
}

export async function readSettings(sql: Sql, system: System): Promise<Settings> {
  const speechLanguage = system.language();
  const translationLanguage = speechLanguage.startsWith("en") ? "es" : "en";
  return { ...DEFAULTS, speechLanguage, translationLanguage, ...(await readChoices(sql)) };
}

export async function isAutoTaggingOn(sql: Sql): Promise<boolean> {
  return (await readChoices(sql)).autoTagging ?? DEFAULTS.autoTagging;
}

export function changeSettings({ db }: Core, changes: Partial<Settings>): Promise<void> {
  return db.write(async (tx) => {
    for (const [name, value] of Object.entries(changes)) {
      await tx.run("REPLACE INTO settings VALUES (?, ?)", name, JSON.stringify(value));
    }
    tx.touch("settings");
  });
}
