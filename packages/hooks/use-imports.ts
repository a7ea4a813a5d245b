import { create } from "zustand";

import type { Core } from "@/packages/lib/core";
import { importFiles } from "@/packages/lib/imports/import-file";
import { formatCount } from "@/packages/lib/text/format";
import type { Device } from "@/packages/types/device";
import type { PickedFile } from "@/packages/types/media";

import { choose } from "./dialog";
import { attempt, showToast } from "./toast";
import { useNotebook } from "./use-notebook";
import { useScreens } from "./use-screens";

export type ImportSource = "camera" | "library" | "files";

export interface ImportBatch {
  picking: Promise<PickedFile[]>;
  /** Empty while the picker is still handing them over. */
  files: PickedFile[];
  place: number;
}

export const useImportBatches = create<{ batches: ImportBatch[] }>(() => ({ batches: [] }));

/** Keeps what a picker gives, shows how far that is, and tells the owner how it went. */
export async function keepPicked(
  core: Core,
  picking: Promise<PickedFile[]>,
  /** Shows a lone new memory, if it can. */
  open?: (memoryId: string) => boolean,
): Promise<void> {
  const show = (...current: ImportBatch[]) =>
    useImportBatches.setState(({ batches }) => ({
      batches: [...batches.filter((batch) => batch.picking !== picking), ...current],
    }));
  try {
    show({ picking, files: [], place: 0 });
    const files = await picking;
    const { memoryIds, complaint } = await importFiles(core, files, (place) =>
      show({ picking, files, place }),
    );
    if (complaint) return showToast(complaint);
    if (memoryIds.length === 0) return;
    core.device.system.haptic("success");
    if (memoryIds.length === 1 && open?.(memoryIds[0])) return;
    // An old photo goes under the day it was taken, which may be far down the Timeline.
    showToast(`${formatCount(memoryIds.length, "memory", "memories")} added`);
  } finally {
    show();
  }
}

/** The source to go on with when the camera is denied, if any. */
async function offerLibrary({ system }: Device): Promise<ImportSource | undefined> {
  const instead = await choose({
    title: "Camera access is off",
    options: [
      {
        value: "library",
        label: "Photo library",
        hint: "Pick a photo instead",
        icon: "photo-library",
      },
      {
        value: "settings",
        label: "Open settings",
        hint: "Allow Wrenkeep to use the camera",
        icon: "settings",
      },
    ],
  });
  if (instead === "settings") await system.openSettings();
  return instead === "library" ? instead : undefined;
}

/** Asks the system for photos or files, keeps them, and opens Detail if there was just one. */
export function useImports(): (source: ImportSource) => Promise<void> {
  const notebook = useNotebook();
  const screens = useScreens();
  const { picker } = notebook.device.media;
  const pickers = {
    camera: () => picker.fromCamera(),
    library: () => picker.fromLibrary(),
    files: () => picker.fromFiles({ multiple: true }),
  };

  function open(memoryId: string): boolean {
    // During a long copy the owner may have gone on to something else.
    const isWaiting = screens.isFocused();
    if (isWaiting) screens.navigate("Detail", { memoryId });
    return isWaiting;
  }

  async function importFrom(wanted: ImportSource): Promise<void> {
    const isDenied = wanted === "camera" && !(await picker.mayUseCamera());
    const source = isDenied ? await offerLibrary(notebook.device) : wanted;
    if (source) await keepPicked(notebook, pickers[source](), open);
  }

  return async (source) => void (await attempt(importFrom(source)));
}
