import { LANGUAGES } from "@/packages/constants/languages";

const grouped = new Intl.NumberFormat("en-US", { maximumFractionDigits: 1 });

export function formatNumber(value: number): string {
  return grouped.format(value);
}

/** "1 memory", "2,400 memories". */
export function formatCount(count: number, one: string, many = `${one}s`): string {
  return `${formatNumber(count)} ${count === 1 ? one : many}`;
}

/** Decimal units, as the phones' own storage screens use. */
export function formatBytes(bytes: number): string {
  const units = ["B", "KB", "MB", "GB", "TB"];
  const step = Math.min(Math.floor(Math.log10(Math.max(bytes, 1)) / 3), units.length - 1);
  const size = bytes / 1000 ** step;
  return `${formatNumber(size < 10 ? size : Math.round(size))} ${units[step]}`;
}

/** A length or a place in a recording: "0:07", "12:40", "1:02:03". */
export function formatDuration(ms: number): string {
  const seconds = Math.floor(Math.max(ms, 0) / 1000);
  const minutes = Math.floor(seconds / 60);
  const pad = (value: number) => String(value % 60).padStart(2, "0");
  const lead = minutes < 60 ? minutes : `${Math.floor(minutes / 60)}:${pad(minutes)}`;
  return `${lead}:${pad(seconds)}`;
}

/** The English name for a BCP 47 tag, or the tag itself where we know none. */
export function languageName(tag: string): string {
  return LANGUAGES.find(({ code }) => code === tag.split("-")[0])?.name ?? tag;
}
