import { AxeBuilder } from "@axe-core/playwright";
import { expect, type Page } from "@playwright/test";

const CONTROLS = ["button", "checkbox", "radio", "switch", "tab", "slider", "link"]
  .map((role) => `[role=${role}]`)
  .concat("button", "textarea", "input:not([type=file])")
  .join();

const SIZES = [
  { width: 360, height: 640 },
  { width: 390, height: 844 },
  { width: 1280, height: 800 },
];

async function savePictures(page: Page, prefix: string): Promise<void> {
  const viewport = page.viewportSize()!;
  for (const colorScheme of ["dark", "light"] as const) {
    for (const size of SIZES) {
      await page.emulateMedia({ colorScheme });
      await page.setViewportSize(size);
      await page.waitForTimeout(400);
      await page.screenshot({ path: `${prefix}-${size.width}-${colorScheme}.png` });
    }
  }
  await page.setViewportSize(viewport);
}

/**
 * Checks that axe finds nothing serious and that every control is 44 across.
 * With SCREENSHOTS set to a folder, it also saves the screen there at each size, light and dark.
 */
export async function expectAccessible(page: Page, screenName: string): Promise<void> {
  if (process.env.SCREENSHOTS) await savePictures(page, `${process.env.SCREENSHOTS}/${screenName}`);

  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  const serious = violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.failureSummary} ${node.html}`));
  expect.soft(serious, screenName).toEqual([]);

  const tooSmall = await page.locator(CONTROLS).evaluateAll((controls) =>
    controls
      .filter((control) => {
        const { width, height } = control.getBoundingClientRect();
        return (
          control.checkVisibility({ visibilityProperty: true }) &&
          Math.round(Math.min(width, height)) < 44
        );
      })
      .map((control) => control.getAttribute("aria-label") ?? control.outerHTML),
  );
  expect.soft(tooSmall, screenName).toEqual([]);
}
