import type { TranscriptStep } from "@/packages/types/speech";

import type { Core } from "../core";
import type { Sql } from "../db/database";
import type { JobHandler } from "../jobs/handler";
import { enqueueJob } from "../jobs/queue";
import { readAsset, type MemoryDetail } from "../memories/detail";
import { addRecognizedText, setNotice } from "../memories/versions";
import { readSettings } from "../settings";
import { FRAME_MS } from "./frames";
import { transcriptText } from "./joining";
import { appendSentences, clearSentences, readSentences } from "./segments";
import { createTranscriber, EMPTY_SOUND, UNREADABLE_SOUND } from "./transcriber";
import { encodeWaveform, WAVEFORM_LEVELS } from "./waveform";

export const NO_SPEECH = "No speech found";

interface Checkpoint {
  untilMs: number;
  /** The waveform so far, which spares a second pass over the file. */
  bars: number[];
}

function afterStep(before: Checkpoint, { levels, untilMs, durationMs }: TranscriptStep) {
  const framesPerBar = Math.ceil(durationMs / FRAME_MS / WAVEFORM_LEVELS);
  const bars = [...before.bars];
  levels.forEach((level, frame) => {
    const bar = Math.floor((before.untilMs / FRAME_MS + frame) / framesPerBar);
    // The root is nearer to how loud a sound seems.
    bars[bar] = (bars[bar] ?? 0) + Math.round(Math.sqrt(level) * 100);
  });
  return { untilMs, bars };
}

const isTranscribed = (sql: Sql, memoryId: string) =>
  sql.first("SELECT 1 FROM recognized_texts WHERE memoryId = ?", memoryId);

export const transcribeJob: JobHandler = async ({ db, device, job, signal, advance }) => {
  const { memoryId } = job;
  const asset = await readAsset(db, memoryId);
  if (!asset || (await isTranscribed(db, memoryId))) return async () => {};
  const language = job.language ?? (await readSettings(db, device.system)).speechLanguage;
  let reached: Checkpoint = job.checkpoint ? JSON.parse(job.checkpoint) : { untilMs: 0, bars: [] };

  function commit(step: TranscriptStep): Promise<void> {
    const { sentences, untilMs, durationMs } = step;
    const isFirstStep = reached.untilMs === 0;
    reached = afterStep(reached, step);
    const place = { progress: untilMs / durationMs, checkpoint: JSON.stringify(reached) };
    return advance(place, async (tx) => {
      // Rows left by a cancelled job, or in another language, stay until there is something newer.
      if (isFirstStep) await clearSentences(tx, memoryId);
      // A picker's or a recorder's idea of the length may be missing, or fall short of the sound.
      await tx.run(
        "UPDATE assets SET durationMs = ? WHERE memoryId = ? AND coalesce(durationMs, 0) < ?",
        durationMs,
        memoryId,
        sentences.at(-1)?.endMs ?? 1,
      );
      if (sentences.length > 0) await appendSentences(tx, memoryId, sentences);
    });
  }

  const uri = await device.files.uriOf(asset.localPath);
  const options = { fromMs: reached.untilMs, onWindow: commit, signal };
  await createTranscriber(device.speech).transcribe(uri, language, options);

  return async (tx) => {
    await tx.run(
      "UPDATE assets SET waveform = ? WHERE memoryId = ? AND waveform IS NULL",
      encodeWaveform(reached.bars),
      memoryId,
    );
    const text = transcriptText(await readSentences(tx, memoryId));
    if (text) await addRecognizedText(tx, { memoryId, source: "speech", language, text });
    else await setNotice(tx, memoryId, NO_SPEECH);
  };
};

/** True of a memo that failed, found no speech or was never transcribed, unless its file is at fault. */
export function canTranscribe({ versions, jobs }: MemoryDetail): boolean {
  if (versions.some(({ kind }) => kind === "original")) return false;
  const job = jobs.find(({ kind }) => kind === "transcribe");
  if (!job) return true;
  return job.state === "failed" && job.error !== UNREADABLE_SOUND && job.error !== EMPTY_SOUND;
}

export function requestTranscription(
  { db }: Core,
  memoryId: string,
  language: string,
): Promise<void> {
  return db.write(async (tx) => {
    const asset = await readAsset(tx, memoryId);
    if (!asset) return;
    await enqueueJob(tx, memoryId, { kind: "transcribe", language, effort: asset.durationMs ?? 0 });
    await setNotice(tx, memoryId, null);
  });
}
