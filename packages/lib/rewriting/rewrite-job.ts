import type { Job, Memory, TextVersion } from "@/packages/types/model";

import type { Sql, Transaction } from "../db/database";
import { Refusal } from "../errors";
import type { JobHandler } from "../jobs/handler";
import { sourceItemsFor } from "../memories/checklist";
import { addVersion, type NewVersion } from "../memories/versions";
import { requireActiveModel } from "../models/shelf";
import { spaceAfter } from "../text/scripts";
import { readAnswer } from "./answers";
import { linesOf, sentencesFrom, takeChunk, withLines, type Chunk } from "./chunks";
import { promptFor, type Rewrite } from "./prompts";
import { UnusableAnswer } from "./unusable-answer";

type Source = Pick<TextVersion, "text" | "language" | "sourceItems">;

// On a printed page a long line that stops mid-sentence has only reached the margin.
const MARGIN_BREAK = /\n(?<=.{30}[\p{L},;]\n)(?=\p{Ll})/gu;

async function readSource(sql: Sql, job: Job): Promise<Source> {
  const source = await sql.first<Source & Pick<Memory, "type">>(
    `SELECT text, language, sourceItems, type
     FROM text_versions JOIN memories ON memories.id = memoryId
     WHERE text_versions.id = ?`,
    job.sourceVersionId,
  );
  if (!source) throw new Refusal("The text has been deleted.");
  const isPrinted = source.type === "photo" || source.type === "file";
  return isPrinted ? { ...source, text: source.text.replace(MARGIN_BREAK, " ") } : source;
}

async function takeParts(tx: Transaction, job: Job): Promise<string> {
  const parts = await tx.all<{ text: string }>(
    "SELECT text FROM rewritten_parts WHERE jobId = ? ORDER BY sourceEnd",
    job.id,
  );
  await tx.run("DELETE FROM rewritten_parts WHERE jobId = ?", job.id);
  // Chinese has no space between two sentences, where its English translation needs one.
  const gapBefore = (at: number) =>
    job.kind === "translate" && at > 0 && /^\S/.test(parts[at].text)
      ? spaceAfter(parts[at - 1].text)
      : "";
  return parts.map(({ text }, at) => gapBefore(at) + text).join("");
}

/** A result never takes the place of an edit that the owner made while waiting for it. */
async function saveResult(tx: Transaction, job: Job, version: NewVersion): Promise<void> {
  const laterEdit = await tx.first(
    "SELECT 1 FROM text_versions WHERE memoryId = ? AND kind = 'edit' AND createdAt > ?",
    job.memoryId,
    job.createdAt,
  );
  await addVersion(tx, version, { show: !laterEdit });
}

/** Polishes or translates a chunk at a time, and goes on after the last chunk that it committed. */
export const rewriteJob: JobHandler = async ({ db, device, job, signal, advance }) => {
  const { languageModel } = device.models;
  const { text, sourceItems, language: sourceLanguage } = await readSource(db, job);
  const language = job.language ?? sourceLanguage;
  const rewrite: Rewrite =
    job.kind === "polish" ? { kind: "polish" } : { kind: "translate", language };
  let model = await requireActiveModel(db);
  let [{ done }] = await db.all<{ done: number }>(
    "SELECT ifnull(max(sourceEnd), 0) AS done FROM rewritten_parts WHERE jobId = ?",
    job.id,
  );
  const sentences = sentencesFrom(text, done);
  // One garbled sentence need not cost a long transcript its polish: one in ten may stay as it is.
  let mayLeave = job.kind === "polish" ? Math.floor(sentences.length / 10) : 0;

  async function rewriteWhole(chunk: Chunk): Promise<void> {
    const lines = linesOf(text, chunk);
    const prompt = promptFor(rewrite, lines.join("\n"));
    const answer = await languageModel.generate(prompt, model.localPath, signal);
    const part = withLines(text, done, chunk, readAnswer(rewrite, lines, answer));
    done = chunk[chunk.length - 1].end;
    await advance({ progress: done / text.length, checkpoint: null }, (tx) =>
      tx.insert("rewritten_parts", { jobId: job.id, sourceEnd: done, text: part }),
    );
  }

  // A small model that loses its way in a long passage often manages each half of it.
  async function rewriteOrHalve(chunk: Chunk): Promise<void> {
    try {
      await rewriteWhole(chunk);
    } catch (error) {
      if (!(error instanceof UnusableAnswer) || signal.aborted) throw error;
      if (chunk.length === 1) {
        if (mayLeave-- > 0) return;
        throw error;
      }
      const middle = Math.ceil(chunk.length / 2);
      await rewriteOrHalve(chunk.slice(0, middle));
      await rewriteOrHalve(chunk.slice(middle));
    }
  }

  const countTokens = (passage: string) => languageModel.countTokens(passage, model.localPath);
  while (sentences.length > 0) {
    await rewriteOrHalve(await takeChunk(text, sentences, countTokens));
    // The owner may have changed or deleted the model meanwhile.
    if (sentences.length > 0) model = await requireActiveModel(db);
  }

  return async (tx) => {
    const reworded = (await takeParts(tx, job)) + text.slice(done);
    await saveResult(tx, job, {
      memoryId: job.memoryId,
      kind: job.kind === "polish" ? "polish" : "translation",
      language,
      text: reworded,
      sourceItems: sourceItemsFor({ text, sourceItems }, reworded),
      modelId: model.id,
    });
  };
};
