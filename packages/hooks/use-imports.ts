import { importFile } from "@/packages/lib/imports/import-file";
import type { Device } from "@/packages/types/device";
import type { PickedFile } from "@/packages/types/media";

import { choose } from "./dialog";
import { attempt } from "./toast";
import { useNotebook } from "./use-notebook";
import { useScreens } from "./use-screens";

export type ImportSource = "camera" | "library" | "files";

async function pick(device: Device, source: ImportSource): Promise<PickedFile[]> {
  const { picker } = device.media;
  if (source === "files") return picker.fromFiles({ multiple: true });
  if (source === "library") return picker.fromLibrary();
  if (await picker.mayUseCamera()) return picker.fromCamera();

  const instead = await choose({
    title: "Camera access is off",
    options: [
      {
        value: "library",
        label: "Photo library",
        hint: "Pick a photo instead",
        icon: "photo-library",
      },
      { value: "settings", label: "Open settings", hint: "Allow the camera", icon: "settings" },
    ],
  });
  if (instead === "settings") await device.system.openSettings();
  return instead === "library" ? picker.fromLibrary() : [];
}

/** Asks the system for photos or files, keeps them, and opens Detail if there was just one. */
export function useImports(): (source: ImportSource) => Promise<void> {
  const notebook = useNotebook();
  const screens = useScreens();

  async function importFrom(source: ImportSource): Promise<void> {
    const memoryIds: string[] = [];
    for (const picked of await pick(notebook.device, source)) {
      await attempt(importFile(notebook, picked).then((id) => memoryIds.push(id)));
    }
    if (memoryIds.length > 0) notebook.device.system.haptic("success");
    if (memoryIds.length === 1) screens.navigate("Detail", { memoryId: memoryIds[0] });
  }

  return async (source) => void (await attempt(importFrom(source)));
}
