import { expectAccessible } from "./support/access";
import { expect, test } from "./support/fixtures";
import { button, cards, shown, writeNote } from "./support/steps";

test("Detail shows tags, entities and sentiment, and tags can be added and removed", async ({
  page,
}) => {
  await writeNote(page, "Pack the blue suitcase. #travel #trains");
  await writeNote(
    page,
    "Helen loved the tiles in Lisbon. The best tile was at the Bank of Portugal.",
    "A wonderful day",
  );
  await cards(page).filter({ hasText: "A wonderful day" }).click();
  const panel = page.getByTestId("tag-panel");
  await expect(button(panel, "Tag tile")).toBeVisible();
  await expect(button(panel.getByRole("group", { name: "People" }), "Helen")).toBeVisible();
  await expect(button(panel.getByRole("group", { name: "Places" }), "Lisbon")).toBeVisible();
  await expect(shown(panel, "Positive")).toBeVisible();
  await expectAccessible(page, "tags");

  await button(panel, "Remove tag helen").click();
  await expect(button(panel, "Tag helen")).toBeHidden();
  await expect(button(panel, "Helen")).toBeHidden();

  await button(panel, "Add tag").click();
  const dialog = page.getByRole("dialog");
  const field = dialog.getByRole("textbox", { name: "Tag name" });
  await expect(field).toBeFocused();
  await field.fill("x".repeat(41));
  await field.press("Enter");
  await expect(dialog.getByRole("alert")).toContainText("40 characters");
  await field.fill("Tra");
  await expect(button(dialog, "trains")).toBeVisible();
  await expectAccessible(page, "add-tag");
  await button(dialog, "travel").click();
  await expect(button(panel, "Tag travel")).toBeVisible();

  await button(panel, "Add tag").click();
  await field.fill("Azulejos");
  await field.press("Enter");
  await button(panel, "Tag azulejos").click();
  await expect(cards(page)).toHaveCount(1);
  await expect(cards(page)).toContainText("A wonderful day");
});

test("the sample notebook loads on request, and the real jobs tag it", async ({ page }) => {
  test.slow();
  await expect(shown(page, "Nothing captured yet")).toBeVisible();
  await expectAccessible(page, "sample-control");
  await button(page, "Load sample notebook").click();
  await expect(shown(page, "122 memories")).toBeVisible({ timeout: 90_000 });
  await expect(page.getByRole("checkbox", { name: "maya" })).toBeVisible({ timeout: 60_000 });
  await expect(button(page, /sample/)).toBeHidden();
});
