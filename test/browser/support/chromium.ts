import { existsSync } from "node:fs";
import { delimiter, join } from "node:path";

import type { LaunchOptions } from "@playwright/test";

const NAMES = ["chromium", "chromium-browser", "google-chrome"];

export const PHONE = { viewport: { width: 390, height: 844 }, hasTouch: true, locale: "en-GB" };

/** The installed Chromium, from the CHROMIUM setting or the PATH. */
export function chromiumOptions(...args: string[]): LaunchOptions {
  const folders = (process.env.PATH ?? "").split(delimiter);
  const onPath = NAMES.flatMap((name) => folders.map((folder) => join(folder, name)));
  const executablePath = process.env.CHROMIUM ?? onPath.find((path) => existsSync(path));
  if (!executablePath) throw new Error("Install Chromium, or set CHROMIUM to its path.");
  return { executablePath, args: ["--disable-quic", ...args] };
}
