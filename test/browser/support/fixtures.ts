import { test as base, expect } from "@playwright/test";

import { exportedApp, serve } from "./server";

/** Opens a fresh install. Any console error, or request that leaves the app's origin, fails the test. */
export const test = base.extend<{ expectedErrors: RegExp | null }>({
  // Only for what Chromium itself logs when a test breaks a connection on purpose.
  expectedErrors: [null, { option: true }],

  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  baseURL: async ({}, provide) => {
    const server = await serve(exportedApp());
    await provide(server.origin);
    server.close();
  },

  context: async ({ context, baseURL, expectedErrors }, provide) => {
    const faults: string[] = [];
    context.on("weberror", (thrown) => faults.push(`Uncaught: ${thrown.error().stack}`));
    context.on("console", (message) => {
      if (message.type() !== "error" || expectedErrors?.test(message.text())) return;
      faults.push(`Console: ${message.text()} at ${message.location().url}`);
    });
    context.on("request", (request) => {
      const { origin, protocol, href } = new URL(request.url());
      if (origin !== baseURL && protocol !== "data:") faults.push(`Request to ${href}`);
    });
    await provide(context);
    expect(faults).toEqual([]);
  },

  page: async ({ page }, provide) => {
    await page.goto("/");
    await provide(page);
  },
});

export { expect };
