import { expectAccessible } from "./support/access";
import { expect, test } from "./support/fixtures";
import { searchField, searchFor } from "./support/search";
import { button, cards, noteField, openTab, shown, writeNote } from "./support/steps";

const marks = (within) => within.getByTestId("match").filter({ visible: true });

test("check 2: a note is found by the start of a word, with the Note label", async ({ page }) => {
  await writeNote(page, "Call plumber Tuesday");
  await openTab(page, "Search");
  await expectAccessible(page, "search-idle");

  const hits = await searchFor(page, "plumb");
  await expect(hits).toHaveCount(1);
  await expect(shown(hits, "Note")).toBeVisible();
  await expect(marks(hits)).toHaveText(["plumber"]);

  await searchField(page).fill("plumb friday");
  await expect(shown(page, "No matches")).toBeVisible();
  await expectAccessible(page, "search-no-matches");

  await searchField(page).fill("plumb ".repeat(40));
  await expect(shown(page, /can hold 200 characters/)).toBeVisible();
  await expectAccessible(page, "search-too-long");
  await button(page, "Clear").click();
  await expect(shown(page, "Find anything")).toBeVisible();
});

test("a hit opens with its words marked, and the results follow an edit", async ({ page }) => {
  const dessert =
    "Eight of us this time.\nOnce the plates are cleared and the oven has cooled a little, the **Crème** brûlée goes under the grill until it spots.";
  await writeNote(page, dessert, "Sunday lunch");
  await writeNote(page, "- [ ] crème fraîche\n- [ ] leeks");
  await writeNote(page, "اشتريت علبة creme من الدكان القريب من البيت قبل أن يغلق");

  const hits = await searchFor(page, "creme");
  await expect(hits).toHaveCount(3);
  await expectAccessible(page, "search-hits");
  await hits.filter({ hasText: "Sunday lunch" }).click();
  await expect(marks(page.getByTestId("note-text"))).toHaveText(["Crème"]);

  await button(page, "Edit").click();
  await noteField(page).fill("Eight of us. Fruit instead.");
  await button(page, "Save").click();
  await expect(shown(page, "Eight of us. Fruit instead.")).toBeVisible();
  await button(page, "Back").click();
  await expect(cards(page)).toHaveCount(2);
});
