import { FOLDERS } from "@/packages/constants/folders";
import type { Device } from "@/packages/types/device";

import { finishErasing } from "./archive/erase";
import { openRecording, type Recording } from "./capture/recording";
import type { Core } from "./core";
import { openDatabase } from "./db/open";
import { createErasureGate } from "./erasure-gate";
import { ocrJob } from "./imports/ocr-job";
import { pdfJob } from "./imports/pdf-job";
import { startJobRunner, type JobRunner } from "./jobs/runner";
import { discardFiles } from "./memories/loose-files";
import { openDownloads, type Downloads } from "./models/downloads";
import { rewriteJob } from "./rewriting/rewrite-job";
import { tagJob } from "./tagging/tag-job";
import { transcribeJob } from "./transcript/transcribe-job";

/** The open notebook, with the three things that go on while no screen is looking. */
export interface Notebook extends Core {
  jobs: JobRunner;
  recording: Recording;
  downloads: Downloads;
  close(): Promise<void>;
}

export async function openNotebook(device: Device): Promise<Notebook> {
  const db = await openDatabase(device.sql, device.system);
  const core: Core = { db, device, gate: createErasureGate() };
  // Tidying can wait for another launch; a full disk must not lock the owner out.
  await Promise.allSettled([
    device.files.remove(FOLDERS.scratch),
    discardFiles(core),
    finishErasing(db),
  ]);

  const recording = await openRecording(core);
  const downloads = await openDownloads(core);
  const jobs = startJobRunner(core, {
    transcribe: transcribeJob,
    ocr: ocrJob,
    pdf: pdfJob,
    tag: tagJob,
    polish: rewriteJob,
    translate: rewriteJob,
  });

  async function close(): Promise<void> {
    await Promise.all([recording.close(), downloads.close(), jobs.stop()]);
    await db.close();
  }

  return { ...core, jobs, recording, downloads, close };
}
