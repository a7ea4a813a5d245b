import type { LocalMoment } from "@/packages/types/model";

import { MINUTE_MS, wallTime } from "../text/dates";

/** The pieces of a moment in ISO 8601, on the clock of the place where it happened. */
export function isoStamp(moment: LocalMoment): Record<"year" | "day" | "time" | "offset", string> {
  const offsetMs = moment.utcOffsetMinutes * MINUTE_MS;
  const [day, time] = new Date(wallTime(moment)).toISOString().split(/[T.]/);
  const distance = new Date(Math.abs(offsetMs)).toISOString().slice(11, 16);
  return { year: day.slice(0, -6), day, time, offset: (offsetMs < 0 ? "-" : "+") + distance };
}
