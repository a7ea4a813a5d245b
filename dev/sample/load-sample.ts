import { parse, subDays } from "date-fns";

import { saveNote } from "@/packages/lib/capture/notes";
import type { Core } from "@/packages/lib/core";

import notes from "./notes.json";

export interface SampleMoment {
  daysAgo: number;
  /** On a 24-hour clock. */
  time: string;
}

/** The same notebook, on a device whose clock is set back. */
function backAt({ db, device }: Core, { daysAgo, time }: SampleMoment): Core {
  const today = device.system.now();
  const then = Math.min(parse(time, "HH:mm", subDays(today, daysAgo)).getTime(), today);
  return { db, device: { ...device, system: { ...device.system, now: () => then } } };
}

/** Captures each entry as its owner would have, and leaves the rest to the real jobs. */
export async function loadSample(core: Core): Promise<void> {
  for (const note of notes) await saveNote(backAt(core, note), note);
}
