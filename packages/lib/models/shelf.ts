import { FOLDERS } from "@/packages/constants/folders";
import { MODEL_HEADROOM_BYTES } from "@/packages/constants/limits";
import type { CatalogEntry, LocalModel } from "@/packages/types/models";

import type { Core } from "../core";
import type { Sql, Transaction } from "../db/database";
import { Refusal } from "../errors";
import { formatBytes } from "../text/format";

export const NO_MODEL_HINT = "Download a model in Settings";

export interface Shelf {
  /** In the catalog's order, then any that the catalog has since dropped. */
  models: LocalModel[];
  freeBytes: number;
}

const notDownloaded = (entry: CatalogEntry): LocalModel => ({
  ...entry,
  localPath: `${FOLDERS.models}/${entry.id}.gguf`,
  state: "available",
  receivedBytes: 0,
  isActive: false,
  error: null,
});

export async function readShelf({ db, device }: Core): Promise<Shelf> {
  const models = new Map(device.models.catalog.map((entry) => [entry.id, notDownloaded(entry)]));
  for (const row of await db.all<LocalModel>("SELECT * FROM local_models")) {
    models.set(row.id, { ...row, isActive: Boolean(row.isActive) });
  }
  return { models: [...models.values()], freeBytes: await device.files.freeBytes() };
}

export async function readActiveModel(sql: Sql): Promise<LocalModel | null> {
  const row = await sql.first<LocalModel>("SELECT * FROM local_models WHERE isActive");
  return row ? { ...row, isActive: true } : null;
}

export async function requireActiveModel(sql: Sql): Promise<LocalModel> {
  const model = await readActiveModel(sql);
  if (!model) throw new Refusal(`${NO_MODEL_HINT}.`);
  return model;
}

/** Why a model cannot be downloaded, if it cannot. Other downloads' room counts as taken. */
export function obstacleTo(model: LocalModel, { models, freeBytes }: Shelf): string | undefined {
  if (model.unsupported) return model.unsupported;
  const bytesToCome = models
    .filter(({ id, state }) => id === model.id || state === "downloading")
    .reduce((sum, { sizeBytes, receivedBytes }) => sum + sizeBytes - receivedBytes, 0);
  const lacking = bytesToCome + MODEL_HEADROOM_BYTES - freeBytes;
  return lacking > 0 ? `Needs ${formatBytes(lacking)} more free space` : undefined;
}

export function activateModel({ db }: Core, id: string): Promise<void> {
  return db.write(async (tx) => {
    await tx.run("UPDATE local_models SET isActive = 0");
    const activated = await tx.first(
      "UPDATE local_models SET isActive = 1 WHERE id = ? AND state = 'ready' RETURNING id",
      id,
    );
    if (!activated) throw new Refusal("This model has not finished downloading.");
    tx.touch("models");
  });
}

/** Commits a change to the models' rows. While any model is ready, one is left active. */
export function changeModels(
  { db }: Core,
  change: (tx: Transaction) => Promise<void>,
): Promise<void> {
  return db.write(async (tx) => {
    await change(tx);
    await tx.run(
      `UPDATE local_models SET isActive = 1 WHERE NOT isActive AND id = (
         SELECT id FROM local_models WHERE state = 'ready' ORDER BY isActive DESC, rowid DESC)`,
    );
    tx.touch("models");
  });
}
