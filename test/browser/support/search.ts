import type { Locator, Page } from "@playwright/test";

import { cards, openTab, shown } from "./steps";

export const searchField = (page: Page): Locator =>
  page.getByRole("textbox", { name: "Search your memories" });

/** From any tab, searches afresh and waits for the answer. Gives the hits' cards. */
export async function searchFor(page: Page, query: string): Promise<Locator> {
  await openTab(page, "Search");
  await searchField(page).clear();
  await shown(page, "Find anything").waitFor();
  await searchField(page).fill(query);
  await shown(page, /^(No|(Best )?\d+) match(es)?$/).waitFor();
  return cards(page);
}
