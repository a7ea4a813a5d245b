import type { Core } from "../core";
import { Refusal } from "../errors";
import { enqueueJob } from "../jobs/queue";
import { readShownVersion } from "../memories/versions";
import { requireActiveModel } from "../models/shelf";
import { hasWords } from "./chunks";
import type { Rewrite } from "./prompts";

// A guess at a phone's pace. It only places the job in the queue.
const EFFORT_MS_PER_CHAR = 20;

/** Queues a polish or a translation of the version that is shown, unless that is under way. */
export function requestRewrite({ db }: Core, memoryId: string, rewrite: Rewrite): Promise<void> {
  return db.write(async (tx) => {
    await requireActiveModel(tx);
    const source = await readShownVersion(tx, memoryId);
    if (!source || !hasWords(source.text)) {
      throw new Refusal(`There are no words here to ${rewrite.kind}.`);
    }
    const isUnderWay = await tx.first(
      `SELECT 1 FROM jobs WHERE sourceVersionId = ? AND kind = ? AND language IS ?
         AND state IN ('queued', 'running')`,
      source.id,
      rewrite.kind,
      rewrite.kind === "translate" ? rewrite.language : null,
    );
    if (isUnderWay) return;
    const effort = source.text.length * EFFORT_MS_PER_CHAR;
    await enqueueJob(tx, memoryId, { ...rewrite, sourceVersionId: source.id, effort });
  });
}
