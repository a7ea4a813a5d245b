import type { LocalMoment } from "@/packages/types/model";

/** The pieces of a moment in ISO 8601, on the clock of the place where it happened. */
export function isoStamp({
  capturedAt,
  utcOffsetMinutes,
}: LocalMoment): Record<"year" | "day" | "time" | "offset", string> {
  const offsetMs = utcOffsetMinutes * 60_000;
  const [day, time] = new Date(capturedAt + offsetMs).toISOString().split(/[T.]/);
  const distance = new Date(Math.abs(offsetMs)).toISOString().slice(11, 16);
  return { year: day.slice(0, -6), day, time, offset: (offsetMs < 0 ? "-" : "+") + distance };
}
