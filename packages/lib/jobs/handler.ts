import type { Job } from "@/packages/types/model";

import type { Core } from "../core";
import type { Transaction } from "../db/database";

/** Writes that commit together with a change of the job's row, and only while that row exists. */
export type JobWrite = (tx: Transaction) => Promise<void>;

export interface JobRun extends Core {
  job: Job;
  /** Fires when the job is deleted, gives way to a shorter one, or the notebook closes. */
  signal: AbortSignal;
  /**
   * Commits a step and gives the job its attempts back. It rejects when the job must stop here;
   * let that pass. The handler is called again later with `job.checkpoint` as given.
   */
  advance(step: Pick<Job, "progress" | "checkpoint">, write?: JobWrite): Promise<void>;
}

/** Works outside any transaction and returns its last writes. Throwing a `Refusal` skips the retries. */
export type JobHandler = (run: JobRun) => Promise<JobWrite>;
