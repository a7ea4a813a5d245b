import { expectAccessible } from "./support/access";
import { expect, test } from "./support/fixtures";
import { expectRows } from "./support/rows";
import {
  answerDialog,
  button,
  capture,
  cards,
  killAndReopen,
  noteField,
  shown,
  writeNote,
} from "./support/steps";

/** Whether these words have reached any file that the app keeps. */
const isOnDisk = (page, words) =>
  page.evaluate(async (wanted) => {
    async function holdsThem(handle) {
      if (handle.kind === "file") return (await (await handle.getFile()).text()).includes(wanted);
      for await (const child of handle.values()) if (await holdsThem(child)) return true;
      return false;
    }
    return holdsThem(await navigator.storage.getDirectory());
  }, words);

test("check 1: a fresh install shows the empty state and asks nothing of the network", async ({
  page,
}) => {
  await expect(shown(page, "Nothing captured yet")).toBeVisible();
  for (const way of ["Text", "Voice", "Camera", "File or video"]) {
    await expect(button(page, way)).toBeVisible();
  }
  await expectAccessible(page, "timeline-empty");
  await button(page, "Capture").click();
  await expect(button(page.getByRole("dialog"), "Photo library")).toBeVisible();
  await expectAccessible(page, "capture-sheet");
});

test("a checklist is typed, ticked and edited, and outlives a reload", async ({ page }) => {
  await capture(page, "Text");
  await page.getByRole("textbox", { name: "Title" }).fill("Saturday market");
  await noteField(page).pressSequentially("Go **early** for these.\nfennel", { delay: 10 });
  await button(page, "Checklist").click();
  await page.keyboard.type("\nrye bread\n\nPay in cash.", { delay: 20 });
  const typed = "Go **early** for these.\n- [ ] fennel\n- [ ] rye bread\nPay in cash.";
  await expect(noteField(page)).toHaveValue(typed);
  await expectAccessible(page, "editor");
  await button(page, "Save").click();

  await cards(page).click();
  await expect(shown(page, "Go early for these.")).toBeVisible();
  const bread = page.getByRole("checkbox", { name: "rye bread" });
  await bread.click();
  await expect(bread).toBeChecked();

  await button(page, "Edit").click();
  await noteField(page).fill(`## Stalls\n- [ ] honey\n${typed}\n\n- اشتري الخبز\n> Closes at noon`);
  await button(page, "Save").click();
  await expect(page.getByRole("checkbox", { name: "honey" })).not.toBeChecked();
  await expect(bread).toBeChecked();
  await expectAccessible(page, "detail-note");

  await page.reload();
  await expect(cards(page)).toContainText(["1 of 3 done"]);
  await expectAccessible(page, "timeline");
});

test("with the keyboard alone, a checklist is written, opened and ticked", async ({ page }) => {
  async function tabTo(control, key = "Tab") {
    await expect(control).toBeEnabled();
    const hasFocus = () => control.evaluate((element) => element === document.activeElement);
    for (let stops = 0; stops < 30 && !(await hasFocus()); stops++) await page.keyboard.press(key);
    await expect(control).toBeFocused();
  }
  await tabTo(button(page, "Text"));
  await page.keyboard.press("Enter");
  await expect(noteField(page)).toBeFocused();
  await page.keyboard.type("[ ] stamps");
  await tabTo(button(page, "Save"), "Shift+Tab");
  await page.keyboard.press("Enter");
  await tabTo(cards(page));
  await page.keyboard.press("Enter");

  const stamps = page.getByRole("checkbox", { name: "stamps" });
  await tabTo(stamps);
  await page.keyboard.press("Space");
  await expect(stamps).toBeChecked();
});

test("Cancel asks before it drops typed text", async ({ page }) => {
  await capture(page, "Text");
  await button(page, "Cancel").click();
  await capture(page, "Text");
  await noteField(page).fill("Half a thought");
  await button(page, "Cancel").click();
  await expectAccessible(page, "confirmation");
  await answerDialog(page, "Keep editing");
  await expect(noteField(page)).toHaveValue("Half a thought");

  await button(page, "Cancel").click();
  await answerDialog(page, "Discard");
  await capture(page, "Text");
  await expect(noteField(page)).toHaveValue("");
});

test("the editor comes back with its draft after a kill", async ({ page }) => {
  await capture(page, "Text");
  await noteField(page).fill("Seeds: dill");
  await expect(async () => expect(await isOnDisk(page, "Seeds: dill")).toBe(true)).toPass();

  const reopened = await killAndReopen(page);
  await expect(noteField(reopened)).toHaveValue("Seeds: dill");
  await expectAccessible(reopened, "editor-restored");
  await button(reopened, "Save").click();
  await expect(cards(reopened)).toContainText(["Seeds: dill"]);
});

test("a note past the limit is refused and stays in the editor", async ({ page }) => {
  await capture(page, "Text");
  await noteField(page).fill("word ".repeat(40_001));
  await button(page, "Save").click();
  await expect(page.getByRole("alert")).toContainText("A note can hold 200,000 characters");
  expect(await noteField(page).inputValue()).toHaveLength(200_005);
});

test("the type chips filter the Timeline, and a deleted note leaves it", async ({ page }) => {
  await writeNote(page, "Oil the hinge");
  await writeNote(page, "<b>Post</b> the form");
  await page.getByRole("checkbox", { name: "Photos" }).click();
  await expect(shown(page, "Nothing here")).toBeVisible();
  await expectAccessible(page, "timeline-nothing-here");
  await button(page, "Show everything").click();
  await expectRows(cards(page), ["<b>Post</b> the form", "Oil the hinge"]);

  await cards(page).filter({ hasText: "the form" }).click();
  await button(page, "Delete").click();
  await answerDialog(page, "Delete");
  await expect(cards(page)).toHaveCount(1);
  await expect(shown(page, "1 memory")).toBeVisible();
});

test("a second tab says that the notebook is open elsewhere, and opens once it is not", async ({
  page,
  context,
}) => {
  await writeNote(page, "Oil the hinge");
  const second = await context.newPage();
  await second.goto("/");
  await expect(shown(second, /open in another tab/)).toBeVisible();
  await expectAccessible(second, "failed-launch");
  await page.close();
  await button(second, "Try again").click();
  await expect(cards(second)).toContainText(["Oil the hinge"]);
});
