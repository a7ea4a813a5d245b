import type { LocalMoment } from "@/packages/types/model";

export const MINUTE_MS = 60_000;
export const DAY_MS = 86_400_000;

/** Formatted as UTC, it reads as the owner's clock did, wherever the phone is now. */
export function wallTime({ capturedAt, utcOffsetMinutes }: LocalMoment): number {
  return capturedAt + utcOffsetMinutes * MINUTE_MS;
}

function formatter(options: Intl.DateTimeFormatOptions): (moment: LocalMoment) => string {
  let format: Intl.DateTimeFormat | undefined;
  return (moment) => {
    format ??= new Intl.DateTimeFormat(undefined, { ...options, timeZone: "UTC" });
    return format.format(wallTime(moment));
  };
}

export const formatTime = formatter({ hour: "numeric", minute: "2-digit" });
export const formatDate = formatter({ day: "numeric", month: "short", year: "numeric" });
const formatDayThisYear = formatter({ weekday: "long", day: "numeric", month: "long" });
const formatDayWithYear = formatter({ day: "numeric", month: "long", year: "numeric" });

export function formatMoment(moment: LocalMoment): string {
  return `${formatDate(moment)} · ${formatTime(moment)}`;
}

/** Counts calendar days, so a clock change cannot shift it. */
export function dayNumber(moment: LocalMoment): number {
  return Math.floor(wallTime(moment) / DAY_MS);
}

export function formatDayHeading(moment: LocalMoment, now: LocalMoment): string {
  const daysAgo = dayNumber(now) - dayNumber(moment);
  if (daysAgo === 0) return "Today";
  if (daysAgo === 1) return "Yesterday";
  const yearOf = (at: LocalMoment) => new Date(wallTime(at)).getUTCFullYear();
  return (yearOf(moment) === yearOf(now) ? formatDayThisYear : formatDayWithYear)(moment);
}
