import { MAX_JOB_RETRIES } from "@/packages/constants/limits";
import type { Job, JobKind } from "@/packages/types/model";
import type { SqlValue } from "@/packages/types/storage";

import type { Core } from "../core";
import type { Transaction } from "../db/database";
import { explain, isStorageFull, Refusal } from "../errors";
import type { JobHandler, JobRun, JobWrite } from "./handler";
import { refreshStatus } from "./queue";

export interface JobRunner {
  /** Resolves once no job is left to run. */
  idle(): Promise<void>;
  stop(): Promise<void>;
}

const INTERRUPTED = "Wrenkeep was interrupted each time it tried this.";
const STORAGE_RECHECK_MS = 30_000;

/** Settles jobs that a kill or a failed write left marked as running, then starts the shortest. */
async function claimNextJob(tx: Transaction): Promise<Job | undefined> {
  const interrupted = await tx.all<Pick<Job, "memoryId">>(
    `UPDATE jobs SET state = iif(attempts > ?1, 'failed', 'queued'), error = iif(attempts > ?1, ?2, NULL)
     WHERE state = 'running' RETURNING memoryId`,
    MAX_JOB_RETRIES,
    INTERRUPTED,
  );
  const started = await tx.all<Job>(
    `UPDATE jobs SET state = 'running', attempts = attempts + 1
     WHERE key = (SELECT key FROM jobs WHERE state = 'queued' ORDER BY effortLeft, key LIMIT 1)
     RETURNING *`,
  );
  for (const { memoryId } of [...interrupted, ...started]) await refreshStatus(tx, memoryId);
  return started.at(0);
}

async function runJob(core: Core, job: Job, handler: JobHandler, control: AbortController) {
  const { db } = core;
  const { signal } = control;

  const update = (assignments: string, values: SqlValue[], write?: JobWrite) =>
    db.write(async (tx) => {
      const statement = `UPDATE jobs SET ${assignments} WHERE id = ? RETURNING id`;
      if (!(await tx.first(statement, ...values, job.id))) return control.abort();
      await write?.(tx);
      await refreshStatus(tx, job.memoryId);
    });

  const advance: JobRun["advance"] = async ({ progress, checkpoint }, write) => {
    if (!signal.aborted) {
      await update("progress = ?, checkpoint = ?, attempts = 1", [progress, checkpoint], write);
      const shorterJob = await db.first(
        "SELECT 1 FROM jobs WHERE state = 'queued' AND effortLeft < ?",
        job.effort * (1 - progress),
      );
      if (shorterJob) control.abort();
    }
    if (signal.aborted) throw new Error("The job gave way.");
  };

  try {
    const write = await handler({ ...core, job, signal, advance });
    // A handler that was told to stop may return early, with its work unfinished.
    if (signal.aborted) throw new Error("The job gave way.");
    await update("state = 'done', progress = 1, checkpoint = NULL, error = NULL", [], write);
  } catch (error) {
    if (signal.aborted) return update("state = 'queued', attempts = attempts - 1", []);
    const retries = error instanceof Refusal || isStorageFull(error) ? 0 : MAX_JOB_RETRIES;
    await update("state = iif(attempts > ?, 'failed', 'queued'), error = ?", [
      retries,
      explain(error),
    ]);
  }
}

/** Runs queued jobs one at a time, now and after every commit that touches them. */
export function startJobRunner(core: Core, handlers: Record<JobKind, JobHandler>): JobRunner {
  const { db } = core;
  let current: { id: string; control: AbortController } | undefined;
  let draining: Promise<void> | undefined;
  let recheck: ReturnType<typeof setTimeout> | undefined;
  let mayHaveWork = false;
  let isStopped = false;

  async function drain(): Promise<void> {
    try {
      while (mayHaveWork && !isStopped) {
        mayHaveWork = false;
        const job = await db.write(claimNextJob);
        if (!job) continue;
        current = { id: job.id, control: new AbortController() };
        if (isStopped) current.control.abort();
        await runJob(core, job, handlers[job.kind], current.control);
        current = undefined;
        mayHaveWork = true;
      }
    } catch {
      // Not even the job's own row could be written, as on a full disk. The queue is intact.
      if (!isStopped) recheck = setTimeout(wake, STORAGE_RECHECK_MS);
    } finally {
      current = undefined;
      draining = undefined;
    }
  }

  function wake(): void {
    clearTimeout(recheck);
    mayHaveWork = true;
    // A tick late, so that screens which heard the same commit get their reads in first.
    draining ??= Promise.resolve().then(drain);
  }

  async function stopIfDeleted({ id, control }: NonNullable<typeof current>): Promise<void> {
    if (!(await db.first("SELECT 1 FROM jobs WHERE id = ?", id))) control.abort();
  }

  const unsubscribe = db.subscribe((changes) => {
    if (!changes.some(({ topic }) => topic === "jobs")) return;
    // Only a saving: the result of a deleted job is dropped anyway.
    if (current) stopIfDeleted(current).catch(() => undefined);
    wake();
  });
  wake();

  return {
    idle: async () => draining,
    async stop() {
      isStopped = true;
      unsubscribe();
      clearTimeout(recheck);
      current?.control.abort();
      await draining;
    },
  };
}
