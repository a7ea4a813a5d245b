import { Asset } from "expo-asset";

import { editMemory, saveNote } from "@/packages/lib/capture/notes";
import type { Core } from "@/packages/lib/core";
import { importFile } from "@/packages/lib/imports/import-file";

import { MEDIA, type SampleMoment } from "./media";
import notes from "./notes.json";

/** The same notebook, on a device whose clock is set back. */
function backAt(core: Core, { daysAgo, time }: SampleMoment): Core {
  const { device } = core;
  const today = device.system.now();
  const [hours, minutes] = time.split(":").map(Number);
  const then = Math.min(new Date(today).setHours(hours - 24 * daysAgo, minutes), today);
  return { ...core, device: { ...device, system: { ...device.system, now: () => then } } };
}

/** Captures each entry as its owner would have, and leaves the rest to the real jobs. */
export async function loadSample(core: Core): Promise<void> {
  // All at once and newest first, so the Timeline's first page settles early and is redrawn little.
  await Promise.all([...notes].reverse().map((note) => saveNote(backAt(core, note), note)));
  await Promise.all(
    MEDIA.map(async ({ asset, name, title, ...moment }) => {
      const { uri } = Asset.fromModule(asset);
      const memoryId = await importFile(backAt(core, moment), { uri, name });
      await editMemory(core, memoryId, { title });
    }),
  );
}
