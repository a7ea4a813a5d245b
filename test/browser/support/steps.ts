import type { Locator, Page } from "@playwright/test";

export const button = (within: Page | Locator, name: string | RegExp): Locator =>
  within.getByRole("button", { name, exact: true });

/** Hidden screens stay in the page, so text is looked for only where it shows. */
export const shown = (within: Page | Locator, text: string | RegExp): Locator =>
  within.getByText(text, { exact: true }).filter({ visible: true });

export const cards = (page: Page): Locator =>
  page.getByTestId("memory-card").filter({ visible: true });

export const sentences = (page: Page): Locator =>
  page.getByTestId("sentence").filter({ visible: true });

export const noteField = (page: Page): Locator => page.getByRole("textbox", { name: "Note" });

export const openTab = (page: Page, name: string): Promise<void> =>
  page.getByRole("tab", { name }).click();

export const answerDialog = (page: Page, name: string): Promise<void> =>
  button(page.getByRole("dialog"), name).click();

/** From the Timeline, picks a way in the capture sheet. */
export async function capture(page: Page, way: string): Promise<void> {
  await button(page, "Capture").click();
  await answerDialog(page, way);
}

/** From the Timeline, and back to it. */
export async function writeNote(page: Page, body: string, title = ""): Promise<void> {
  await capture(page, "Text");
  await page.getByRole("textbox", { name: "Title" }).fill(title);
  await noteField(page).fill(body);
  await button(page, "Save").click();
  await button(page, "Capture").waitFor();
}

/** Closes the page with no warning, as a kill would, and opens the app again. */
export async function killAndReopen(page: Page): Promise<Page> {
  const reopened = await page.context().newPage();
  await page.close();
  await reopened.goto("/");
  return reopened;
}
