import type { Job, JobKind } from "@/packages/types/model";

import type { Core } from "../core";
import type { Transaction } from "../db/database";

export type JobRequest = { kind: JobKind } & Partial<
  Pick<Job, "language" | "sourceVersionId" | "effort">
>;

/** Makes a memory's status agree with its jobs. It stays "processing" between two of them. */
export async function refreshStatus(tx: Transaction, memoryId: string): Promise<void> {
  await tx.run(
    `UPDATE memories SET (status, errorMessage) = (
       SELECT CASE
         WHEN max(state = 'failed') THEN 'failed'
         WHEN max(state = 'running') THEN 'processing'
         WHEN max(state = 'queued') THEN iif(memories.status = 'processing', 'processing', 'queued')
         ELSE 'ready' END,
         max(iif(state = 'failed', error, NULL))
       FROM jobs WHERE memoryId = memories.id)
     WHERE id = ?`,
    memoryId,
  );
  tx.touch("jobs", memoryId);
}

/**
 * Queues a job in place of the memory's last one of that kind, unless that one is running.
 * Translations into different languages stand side by side.
 */
export async function enqueueJob(
  tx: Transaction,
  memoryId: string,
  { kind, language = null, sourceVersionId = null, effort = 0 }: JobRequest,
): Promise<void> {
  await tx.run(
    `DELETE FROM jobs WHERE memoryId = ? AND kind = ? AND state != 'running'
       AND (kind != 'translate' OR language = ?)`,
    memoryId,
    kind,
    language,
  );
  const id = tx.newId();
  const createdAt = tx.now;
  await tx.insert("jobs", { id, memoryId, kind, createdAt, language, sourceVersionId, effort });
  await refreshStatus(tx, memoryId);
}

type JobHandle = Pick<Job, "id" | "memoryId">;

/** Gives a failed job its attempts back. It goes on from its checkpoint. */
export function retryJob({ db }: Core, job: JobHandle): Promise<void> {
  return db.write(async (tx) => {
    await tx.run(
      `UPDATE jobs SET state = 'queued', attempts = 0, error = NULL
       WHERE id = ? AND state = 'failed'`,
      job.id,
    );
    await refreshStatus(tx, job.memoryId);
  });
}

/** Drops a job in any state; a running one is stopped. */
export function dismissJob({ db }: Core, job: JobHandle): Promise<void> {
  return db.write(async (tx) => {
    await tx.run("DELETE FROM jobs WHERE id = ?", job.id);
    await refreshStatus(tx, job.memoryId);
  });
}
