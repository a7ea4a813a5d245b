import { expect, type Locator } from "@playwright/test";

/** Each row's text, from the top of the screen down. Lists reuse their rows, so the page's order says nothing. */
export const rowTexts = (rows: Locator): Promise<string[]> =>
  rows.evaluateAll((all) =>
    all
      .sort((one, other) => one.getBoundingClientRect().top - other.getBoundingClientRect().top)
      .map((row) => row.textContent),
  );

/** Waits for exactly one row for each of these texts, in this order on the screen. */
export const expectRows = (rows: Locator, texts: string[], wait?: { timeout: number }) =>
  expect
    .poll(() => rowTexts(rows), wait)
    .toEqual(texts.map((text) => expect.stringContaining(text)));
