import { FOLDERS } from "@/packages/constants/folders";
import type { RecognitionSource, TextVersion } from "@/packages/types/model";

import type { Core } from "../core";
import type { Sql, Transaction } from "../db/database";
import { Refusal } from "../errors";
import { enqueueJob, refreshStatus } from "../jobs/queue";
import { reindexMemory } from "../search/indexing";
import { isAutoTaggingOn } from "../settings";
import { syncHashtags } from "../tagging/hashtags";
import { syncChecklist } from "./checklist";
import { previewOf } from "./preview";

export type NewVersion = Pick<TextVersion, "memoryId" | "kind" | "language" | "text"> &
  Partial<Pick<TextVersion, "modelId" | "sourceItems">>;

export async function readShownVersion(sql: Sql, memoryId: string): Promise<TextVersion | null> {
  const row = await sql.first<TextVersion>(
    "SELECT * FROM text_versions WHERE memoryId = ? AND isShown",
    memoryId,
  );
  return row ? { ...row, isShown: true } : null;
}

/** Brings the preview and the search index in line with a memory's title and versions. */
export async function refreshText(tx: Transaction, memoryId: string): Promise<void> {
  const shown = await readShownVersion(tx, memoryId);
  await tx.run(
    "UPDATE memories SET preview = ?, updatedAt = ? WHERE id = ?",
    previewOf(shown?.text ?? ""),
    tx.now,
    memoryId,
  );
  await reindexMemory(tx, memoryId);
  tx.touch("memories", memoryId);
}

/** Follows a change of the memory's own words: its body, checklist, hashtags and auto tags. */
async function followOwnText(
  tx: Transaction,
  memoryId: string,
  editedFrom: TextVersion | null = null,
): Promise<void> {
  const [{ previous, latest }] = await tx.all<{ previous: string | null; latest: string | null }>(
    `SELECT body AS previous, (
       SELECT text FROM text_versions
       WHERE memoryId = memories.id AND (kind = 'edit' OR kind = 'original' AND type = 'text')
       ORDER BY key DESC LIMIT 1) AS latest
     FROM memories WHERE id = ?`,
    memoryId,
  );
  if (latest !== previous) {
    await tx.run("UPDATE memories SET body = ? WHERE id = ?", latest, memoryId);
    await syncChecklist(tx, memoryId, previous ?? "", latest ?? "", editedFrom);
    await syncHashtags(tx, memoryId, previous ?? "", latest ?? "");
  }
  await queueAutoTagging(tx, memoryId);
}

export async function queueAutoTagging(tx: Transaction, memoryId: string): Promise<void> {
  if (await isAutoTaggingOn(tx)) await enqueueJob(tx, memoryId, { kind: "tag" });
}

const hideAll = (tx: Transaction, memoryId: string) =>
  tx.run("UPDATE text_versions SET isShown = 0 WHERE memoryId = ? AND isShown", memoryId);

/** Where no version is shown, shows the original, or failing that the newest. */
const showFallback = (tx: Transaction, memoryId: string) =>
  tx.run(
    `UPDATE text_versions SET isShown = 1 WHERE NOT isShown AND key = (
       SELECT key FROM text_versions WHERE memoryId = ?
       ORDER BY isShown DESC, kind = 'original' DESC, key DESC LIMIT 1)`,
    memoryId,
  );

/** A memory's first version is shown whatever `show` says. */
export async function addVersion(
  tx: Transaction,
  { memoryId, kind, language, text, modelId = null, sourceItems = null }: NewVersion,
  { show }: { show: boolean },
): Promise<void> {
  const editedFrom = kind === "edit" ? await readShownVersion(tx, memoryId) : null;
  if (show) await hideAll(tx, memoryId);
  const version = { id: tx.newId(), memoryId, kind, language, text, modelId, sourceItems };
  await tx.insert("text_versions", { ...version, createdAt: tx.now, isShown: Number(show) });
  if (!show) await showFallback(tx, memoryId);
  if (kind === "original" || kind === "edit") await followOwnText(tx, memoryId, editedFrom);
  await refreshText(tx, memoryId);
}

/** Keeps what an engine read as the memory's original. An earlier original is never replaced. */
export async function addRecognizedText(
  tx: Transaction,
  recognized: Pick<NewVersion, "memoryId" | "language" | "text"> & { source: RecognitionSource },
): Promise<void> {
  const { memoryId, source, language, text } = recognized;
  if (await tx.first("SELECT 1 FROM recognized_texts WHERE memoryId = ?", memoryId)) return;
  const row = { id: tx.newId(), memoryId, source, language, text, createdAt: tx.now };
  await tx.insert("recognized_texts", row);
  await setNotice(tx, memoryId, null);
  await addVersion(tx, { memoryId, kind: "original", language, text }, { show: false });
}

/** Says why a memory has no recognised text. */
export async function setNotice(
  tx: Transaction,
  memoryId: string,
  notice: string | null,
): Promise<void> {
  await tx.run("UPDATE memories SET notice = ? WHERE id = ?", notice, memoryId);
  tx.touch("memories", memoryId);
}

type VersionHandle = Pick<TextVersion, "id" | "memoryId">;

export function showVersion({ db }: Core, { id, memoryId }: VersionHandle): Promise<void> {
  return db.write(async (tx) => {
    await hideAll(tx, memoryId);
    await tx.run("UPDATE text_versions SET isShown = 1 WHERE id = ?", id);
    await showFallback(tx, memoryId);
    await refreshText(tx, memoryId);
  });
}

export async function deleteVersion(
  { db, device }: Core,
  { id, memoryId }: VersionHandle,
): Promise<void> {
  await db.write(async (tx) => {
    const deleted = await tx.first<Pick<TextVersion, "kind">>(
      "DELETE FROM text_versions WHERE id = ? RETURNING kind",
      id,
    );
    if (!deleted) return;
    if (deleted.kind === "original") throw new Refusal("The original cannot be deleted.");
    await showFallback(tx, memoryId);
    if (deleted.kind === "edit") await followOwnText(tx, memoryId);
    await refreshText(tx, memoryId);
    // Jobs that were rewriting this version went with it.
    await refreshStatus(tx, memoryId);
    tx.erases();
  });
  // The last export may hold it too.
  await device.files.remove(FOLDERS.shared);
}
