import { readFileSync } from "node:fs";

import catalog from "../../dev/models/practice-catalog.json";
import { createModelHost, type ModelHost } from "../fakes/model-host";
import { SPEECH_PATH } from "../fixtures/speech";
import { expectAccessible } from "./support/access";
import { expect, test } from "./support/fixtures";
import { importFile } from "./support/imports";
import { expectRows, rowTexts } from "./support/rows";
import { exportedApp, serve } from "./support/server";
import {
  answerDialog,
  button,
  cards,
  killAndReopen,
  openTab,
  sentences,
  shown,
  writeNote,
} from "./support/steps";

const [PRACTICE, MINI] = catalog;
const FORTY_PERCENT = Math.ceil(PRACTICE.sizeBytes * 0.4);

const card = (page, { name } = PRACTICE) => page.getByRole("group", { name, exact: true });
const radio = (within, name) => within.getByRole("radio", { name, exact: true });
const pick = (page, name) => radio(page.getByRole("dialog"), name).click();

async function openModels(page) {
  await openTab(page, "Settings");
  await button(page, /^Models: /).click();
}

/** From the Timeline, and back to it. */
async function installPracticeModel(page) {
  await openModels(page);
  await button(card(page), "Download").click();
  await expect(shown(card(page), "Active")).toBeVisible();
  await button(page, "Back").click();
  await openTab(page, "Timeline");
}

/** The app's own origin, with the practice model's file behind a host that the test controls. */
const hosted = test.extend<{ host: ModelHost }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  host: ({}, provide) => provide(createModelHost(readFileSync(`dev/public${PRACTICE.url}`))),
  baseURL: async ({ host }, provide) => {
    const app = exportedApp();
    const server = await serve((request, response) =>
      (request.url === PRACTICE.url ? host.listener : app)(request, response),
    );
    await provide(server.origin);
    server.close();
  },
});

/** A phone has the whole app installed, where a browser fetches the graph's code after its launch. */
async function goOffline(page) {
  await openTab(page, "Graph");
  await shown(page, "Nothing to connect yet").waitFor();
  await openTab(page, "Timeline");
  await page.context().setOffline(true);
}

test("check 5: Polish shows the enhanced version of a memo, and keeps the original exactly", async ({
  page,
}) => {
  await installPracticeModel(page);
  await importFile(page, SPEECH_PATH);
  await expect(button(page, "Polish")).toBeEnabled({ timeout: 90_000 });
  await expectRows(sentences(page), [
    "garden",
    "remember to bring",
    "kitchen",
    "bread",
    "September",
  ]);
  const original = await rowTexts(sentences(page));

  await button(page, "Polish").click();
  await expect(radio(page, "Enhanced")).toBeChecked();
  await expect(shown(page, /be sure to bring/)).toBeVisible();
  await expect(button(page, "2 versions")).toBeVisible();
  await expectAccessible(page, "detail-polished");

  await radio(page, "Original").click();
  await expect.poll(() => rowTexts(sentences(page))).toEqual(original);
});

test("check 6: with no connection, a note is translated into Spanish", async ({ page }) => {
  await writeNote(page, "Buy bread on Monday.\n- [ ] milk");
  await installPracticeModel(page);
  await expect(cards(page)).toContainText(["Ready"]);
  await goOffline(page);

  await cards(page).click();
  await button(page, "Translate").click();
  await radio(page, "Spanish").waitFor();
  await expectAccessible(page, "language-sheet");
  await pick(page, "Spanish");
  await expect(shown(page, "Spanish translation")).toBeVisible();
  await expect(shown(page, "Comprar pan el lunes.")).toBeVisible();
  await expect(page.getByRole("checkbox", { name: "leche" })).toBeEnabled();
  await expect(button(page, "2 versions")).toBeVisible();
});

test("check 7: with no model, Polish and Translate are disabled with a hint", async ({ page }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await writeNote(page, "we was late");
  await cards(page).click();
  const hint = page.getByRole("link", { name: "Download a model in Settings" });
  await expect(hint).toBeVisible();
  const edit = await button(page, "Edit").boundingBox();
  for (const name of ["Polish", "Translate"]) {
    await expect(button(page, name)).toBeDisabled();
    expect(await button(page, name).boundingBox()).toMatchObject({
      y: edit.y,
      height: edit.height,
    });
  }
  await expectAccessible(page, "detail-no-model");

  await hint.click();
  await button(card(page), "Download").click();
  await button(page, "Back").click();
  await expect(button(page, "Polish")).toBeEnabled();
  await expect(hint).toBeHidden();
});

test("check 9: offline, Download is disabled with “Needs internet”", async ({ page, context }) => {
  await button(page, "Capture").waitFor();
  await goOffline(page);
  await openModels(page);
  await expect(shown(card(page), "Needs internet")).toBeVisible();
  await expect(button(card(page), "Download")).toBeDisabled();
  await expectAccessible(page, "models-offline");

  await context.setOffline(false);
  await expect(button(card(page), "Download")).toBeEnabled();
  const phoneModel = card(page, { name: "Qwen3.5 0.8B" });
  await expect(phoneModel).toContainText(/533 MB.*Runs only on a phone/);
  await expect(button(phoneModel, "Download")).toBeDisabled();
});

hosted(
  "check 10: a download killed at 40% goes on from there and is verified",
  async ({ page, host }) => {
    host.mishaps.push(({ sendUpTo }) => sendUpTo(FORTY_PERCENT));
    await openModels(page);
    await button(card(page), "Download").click();
    await expect(shown(card(page), "Downloading 40%")).toBeVisible();
    await expectAccessible(page, "models-downloading");

    const reopened = await killAndReopen(page);
    await openModels(reopened);
    await expect(shown(card(reopened), "Active")).toBeVisible();
    const last = PRACTICE.sizeBytes - 1;
    expect(host.ranges).toEqual([`bytes=0-${last}`, `bytes=${FORTY_PERCENT}-${last}`]);
  },
);

hosted(
  "a model is cancelled, fails its hash, is retried, replaced and deleted",
  async ({ page, host }) => {
    host.mishaps.push(
      ({ sendUpTo }) => sendUpTo(FORTY_PERCENT),
      ({ sendUpTo, response }) => {
        sendUpTo(PRACTICE.sizeBytes - 1);
        response.end("!");
      },
    );
    await openModels(page);
    await button(card(page), "Download").click();
    await expect(shown(card(page), "Downloading 40%")).toBeVisible();
    await button(card(page), "Cancel").click();
    await button(card(page), "Download").click();
    await expect(card(page)).toContainText(/Failed.*arrived damaged/);
    await expectAccessible(page, "models-failed");
    await button(card(page), "Retry").click();
    await expect(shown(card(page), "Active")).toBeVisible();

    await button(card(page, MINI), "Download").click();
    await button(card(page, MINI), "Set active").click();
    await expect(shown(card(page), "Ready")).toBeVisible();
    await expectAccessible(page, "models-ready");
    await button(card(page, MINI), "Delete").click();
    await answerDialog(page, "Delete");
    await expect(shown(card(page, MINI), "Not downloaded")).toBeVisible();
    await expect(shown(card(page), "Active")).toBeVisible();
  },
);

test("the version menu shows any version, and deletes any but the original", async ({ page }) => {
  await writeNote(page, "we was late");
  await installPracticeModel(page);
  await cards(page).click();
  await button(page, "Polish").click();
  await expect(shown(page, "We were late.")).toBeVisible();
  await button(page, "Translate").click();
  await pick(page, "Spanish");
  await button(page, "3 versions").click();
  await expectAccessible(page, "version-menu");
  await pick(page, "Polished");
  await expect(shown(page, "We were late.")).toBeVisible();
  await radio(page, "Original").click();
  await expect(shown(page, "we was late")).toBeVisible();
  await radio(page, "Enhanced").click();
  await expect(shown(page, "We were late.")).toBeVisible();

  await button(page, "3 versions").click();
  await answerDialog(page, "Delete a version…");
  await expect(page.getByRole("dialog")).not.toContainText("Original");
  await answerDialog(page, "Polished");
  await answerDialog(page, "Delete");
  await expect(shown(page, "we was late")).toBeVisible();
  await expect(button(page, "2 versions")).toBeVisible();
});

test("settings are changed from their rows, and outlive a reload", async ({ page }) => {
  const setting = (name) => page.getByRole("switch", { name });
  await openTab(page, "Settings");
  await setting("Auto-tagging").click();
  await button(page, "Speech language: English").click();
  await pick(page, "German");
  await button(page, "Translate into: Spanish").click();
  await pick(page, "Portuguese");
  await expect(button(page, "Translate into: Portuguese")).toBeVisible();

  await page.reload();
  await openTab(page, "Settings");
  await expect(setting("Auto-transcribe")).toBeChecked();
  await expect(setting("Auto-tagging")).not.toBeChecked();
  await expect(button(page, "Speech language: German")).toBeVisible();
  await expect(button(page, "Translate into: Portuguese")).toBeVisible();
  await expect(shown(page, /^Wrenkeep \d+\.\d+\.\d+$/)).toBeVisible();
  await expectAccessible(page, "settings");
});
