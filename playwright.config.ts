import { defineConfig } from "@playwright/test";

import { chromiumOptions, PHONE } from "./test/browser/support/chromium";

export default defineConfig({
  testDir: "test/browser",
  testMatch: "*.spec.ts",
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  reporter: "list",
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: { ...PHONE, actionTimeout: 20_000, launchOptions: chromiumOptions() },
});
