import { expectAccessible } from "./support/access";
import { expect, test } from "./support/fixtures";
import { importFile } from "./support/imports";
import { searchFor } from "./support/search";
import { button, cards, shown, writeNote } from "./support/steps";

test.use({ viewport: { width: 360, height: 640 } });

const TITLE = `${"W".repeat(40)} and the day that we left the towels on the harbour wall 🌊`;
const TAG = "m".repeat(40);
const BODY = [
  "مشينا إلى الميناء بعد الغداء وانتظرنا القارب حتى غابت الشمس.",
  "- [ ] לקנות חבל",
  "  - [ ] למדוד קודם",
  `https://example.org/${"tides".repeat(20)}`,
  `#${TAG} #عطلة_الصيف #sea #harbour`,
].join("\n");

/** The text of whatever sticks out of its card or the screen. Rows of chips scroll sideways, and may. */
const overflowing = (page) =>
  page.locator("#root *").evaluateAll((elements) => {
    const scrollsSideways = (element) => {
      if (!element) return false;
      const { overflowX, overflowY } = getComputedStyle(element);
      return (
        (overflowX === "auto" && overflowY === "hidden") || scrollsSideways(element.parentElement)
      );
    };
    const sticksOut = (element) => {
      const frame = element.closest("[data-testid=memory-card]") ?? document.body;
      const [inner, outer] = [element, frame].map((box) => box.getBoundingClientRect());
      return inner.width > 0 && (inner.left < outer.left - 1 || inner.right > outer.right + 1);
    };
    return elements
      .filter((element) => sticksOut(element) && !scrollsSideways(element))
      .map((element) => element.textContent);
  });

async function expectToHoldUp(page, screenName) {
  expect.soft(await overflowing(page), screenName).toEqual([]);
  await expectAccessible(page, screenName);
}

for (const colorScheme of ["light", "dark"] as const) {
  test.describe(colorScheme, () => {
    test.use({ colorScheme });

    test("long and right-to-left text fits the Timeline, Detail and Search", async ({ page }) => {
      const name = `harbour${"_dues_FINAL".repeat(18)}.csv`;
      await importFile(page, { name, mimeType: "text/csv", buffer: Buffer.from("berth,12") });
      await button(page, "Open in…").waitFor();
      await expectToHoldUp(page, "long-file-name");
      await button(page, "Back").click();

      await writeNote(page, BODY, TITLE);
      await expect(cards(page)).toContainText(["Ready", "Ready"]);
      await expectToHoldUp(page, "long-timeline");

      const hits = await searchFor(page, "harbour");
      await expect(hits).toHaveCount(2);
      await expectToHoldUp(page, "long-search");

      await hits.filter({ hasText: "towels" }).click();
      await expect(shown(page.getByTestId("note-text"), TITLE)).toBeInViewport({ ratio: 1 });
      await button(page, `Remove tag ${TAG}`).waitFor();
      const rightEdge = (name) =>
        page.getByRole("checkbox", { name }).evaluate((item) => item.getBoundingClientRect().right);
      expect(await rightEdge("למדוד קודם")).toBeLessThan(await rightEdge("לקנות חבל"));
      await expectToHoldUp(page, "long-detail");
    });
  });
}

test("a wall of text starts on the first screen, and a search hit opens deep in it", async ({
  page,
}) => {
  const wall = "It went on and on. ".repeat(600);
  await writeNote(page, `#rain ${wall}Then a kingfisher. ${wall}`, "Wet");
  await cards(page).click();
  const text = page.getByTestId("note-text");
  await expect(text.getByText("#rain")).toBeInViewport({ ratio: 0.5 });
  await expectAccessible(page, "detail-long");
  await button(page, "Show tags").click();
  await expect(button(page, "Tag rain")).toBeInViewport();
  await button(page, "Back").click();

  await (await searchFor(page, "kingfisher")).click();
  await expect(text.getByTestId("match")).toBeInViewport();
});
