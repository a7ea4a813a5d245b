import type { Instant } from "./model";

export type Haptic = "light" | "medium" | "success";

export interface SharedFile {
  path: string;
  name: string;
  mimeType: string;
}

/** The small services of the operating system. */
export interface System {
  appVersion: string;
  now(): Instant;
  utcOffsetMinutes(at: Instant): number;
  newId(): string;
  /** The device's first language, as a BCP 47 tag. */
  language(): string;
  haptic(kind: Haptic): void;
  openSettings(): Promise<void>;
  shareText(text: string): Promise<void>;
  shareFile(file: SharedFile): Promise<void>;
}
