import { useState } from "react";

import { deleteAllData } from "@/packages/lib/archive/erase";
import type { Exported } from "@/packages/lib/archive/export";
import type { Restored } from "@/packages/lib/archive/restore";
import { explain } from "@/packages/lib/errors";
import { formatCount, formatNumber } from "@/packages/lib/text/format";
import type { OnProgress } from "@/packages/types/archiver";

import { confirm } from "./dialog";
import { clearTimelineFilter } from "./timeline-filter";
import { attempt, showToast } from "./toast";
import { useNotebook } from "./use-notebook";

export interface ArchiveActions {
  isBusy: boolean;
  transfer: { label: string; progress: number } | null;
  /** How the last export or restore ended. */
  outcome: { message: string; hasFailed: boolean } | null;
  exportAll(): Promise<unknown>;
  restore(): Promise<unknown>;
  deleteAll(): Promise<unknown>;
}

// Storage apps on Android give a zip any of these types.
const ZIP_TYPES = ["application/zip", "application/x-zip-compressed", "application/octet-stream"];

// Loaded on first use, so that building their schemas is no part of a launch.
const loadExport = () => import("@/packages/lib/archive/export");
const loadRestore = () => import("@/packages/lib/archive/restore");

const countMemories = (count: number) => formatCount(count, "memory", "memories");

function describeExport({ memories, missingFiles }: Exported): string {
  const exported = `Exported ${countMemories(memories)}.`;
  if (missingFiles === 0) return `${exported} Keep the file somewhere other than this device.`;
  return `${exported} ${formatCount(missingFiles, "original file")} could not be found.`;
}

function describeRestore({ added, kept }: Restored): string {
  if (added === 0) return "Everything in that export is already here.";
  const restored = `Restored ${countMemories(added)}.`;
  if (kept === 0) return restored;
  return `${restored} ${formatNumber(kept)} ${kept === 1 ? "was" : "were"} already here.`;
}

export function useArchive(): ArchiveActions {
  const notebook = useNotebook();
  const [transfer, setTransfer] = useState<ArchiveActions["transfer"]>(null);
  const [outcome, setOutcome] = useState<ArchiveActions["outcome"]>(null);
  const [isDeleting, setDeleting] = useState(false);

  async function run(label: string, work: (onProgress: OnProgress) => Promise<string>) {
    function onProgress(progress: number): void {
      setTransfer((last) =>
        last && progress >= last.progress + 0.01 ? { label, progress } : last,
      );
    }
    setOutcome(null);
    setTransfer({ label, progress: 0 });
    const ending = await work(onProgress).then(
      (message) => ({ message, hasFailed: false }),
      (error: unknown) => ({ message: explain(error), hasFailed: true }),
    );
    if (!ending.hasFailed) notebook.device.system.haptic("success");
    setOutcome(ending);
    setTransfer(null);
  }

  const exportAll = () =>
    run("Exporting", async (onProgress) => {
      const { exportNotebook } = await loadExport();
      return describeExport(await exportNotebook(notebook, onProgress));
    });

  async function pickAndRestore(): Promise<void> {
    const { picker } = notebook.device.media;
    const [picked] = await picker.fromFiles({ multiple: false, mimeTypes: ZIP_TYPES });
    if (!picked) return;
    await run("Restoring", async (onProgress) => {
      const { restoreNotebook } = await loadRestore();
      return describeRestore(await restoreNotebook(notebook, picked, onProgress));
    });
  }

  async function deleteAll(): Promise<void> {
    const isConfirmed = await confirm({
      title: "Delete all data?",
      message:
        "Every memory, downloaded model and setting is erased from this device. Only an export can bring your memories back.",
      action: "Delete all",
      typeToConfirm: "DELETE",
    });
    if (!isConfirmed) return;
    setOutcome(null);
    setDeleting(true);
    clearTimelineFilter();
    if (await attempt(deleteAllData(notebook))) showToast("All data deleted");
    setDeleting(false);
  }

  const isBusy = isDeleting || transfer !== null;
  const restore = () => attempt(pickAndRestore());
  return { isBusy, transfer, outcome, exportAll, restore, deleteAll };
}
