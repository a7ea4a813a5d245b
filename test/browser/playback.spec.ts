import { readFileSync } from "node:fs";

import { SPEECH_PATH, SPEECH_SENTENCES } from "../fixtures/speech";
import { expectAccessible } from "./support/access";
import { expect, test } from "./support/fixtures";
import { importFile } from "./support/imports";
import { expectRows, rowTexts } from "./support/rows";
import { searchFor } from "./support/search";
import { button, cards, openTab, sentences, shown } from "./support/steps";

const ENGINE = { timeout: 60_000 };
const row = (page, hasText) => sentences(page).filter({ hasText });
const slider = (page) => page.getByRole("slider", { name: "Position" });

/** Notes where and how fast the browser's own player is each time it is told to play. */
async function watchPlayer(page) {
  const plays = await page.evaluateHandle(() => {
    const seen = [];
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = function () {
      seen.push({ seconds: this.currentTime, rate: this.playbackRate });
      return play.call(this);
    };
    return seen;
  });
  return () => plays.evaluate((seen) => seen.at(-1));
}

test("imported speech becomes rows that seek, and a search hit plays its sentence", async ({
  page,
}) => {
  const lastPlay = await watchPlayer(page);
  await importFile(page, SPEECH_PATH);
  await expectRows(
    sentences(page),
    ["garden", "tickets", "kitchen", "breakfast", "mountains"],
    ENGINE,
  );
  await expect(page.getByRole("progressbar")).toBeHidden();

  await row(page, "tickets").click();
  await expect.poll(lastPlay).toEqual({ seconds: expect.closeTo(4.3, 0), rate: 1 });
  await expect(row(page, "kitchen")).toHaveAttribute("aria-current", "true");
  await button(page, "Speed 1×").click();
  await expect.poll(lastPlay).toMatchObject({ rate: 1.25 });
  await button(page, "Pause").click();
  await expectAccessible(page, "transcript");

  await slider(page).click();
  await expect(slider(page)).toHaveAttribute("aria-valuenow", "10");
  await slider(page).press("ArrowRight");
  await expect(slider(page)).toHaveAttribute("aria-valuenow", "15");
  await expect(row(page, "breakfast")).toHaveAttribute("aria-current", "true");
  await button(page, "Back 15 seconds").click();
  await expect(slider(page)).toHaveAttribute("aria-valuenow", "0");
  await button(page, "Forward 15 seconds").click();
  await expect(slider(page)).toHaveAttribute("aria-valuenow", "15");
  await slider(page).dragTo(slider(page), { sourcePosition: { x: 9, y: 22 }, steps: 5 });
  await expect(slider(page)).toHaveAttribute("aria-valuenow", "10");

  await button(page, "Back").click();
  await page.setViewportSize({ width: 360, height: 520 });
  await (await searchFor(page, "mountains")).click();
  await expect.poll(lastPlay).toEqual({ seconds: expect.closeTo(16.3, 0), rate: 1 });
  await expect(sentences(page).getByTestId("match")).toHaveText("mountains");
  await expect(sentences(page).getByTestId("match")).toBeInViewport();

  await button(page, "Play").click();
  await expect.poll(lastPlay).toEqual({ seconds: 0, rate: 1 });
  await expect(shown(sentences(page), SPEECH_SENTENCES[0])).toBeInViewport();

  await page.getByTestId("transcript").hover();
  await page.mouse.wheel(0, 2000);
  await button(page, "Follow along").click();
  await expect(sentences(page).and(page.locator("[aria-current=true]"))).toBeInViewport();
});

test("a damaged or empty file says so, and stops no other job", async ({ page }) => {
  const speech = readFileSync(SPEECH_PATH);
  const wav = (name, buffer) => ({ name, mimeType: "audio/wav", buffer });
  await importFile(page, [
    wav("damaged.wav", Buffer.concat([speech.subarray(0, 16), Buffer.alloc(4000, 7)])),
    wav("empty.wav", speech.subarray(0, 44)),
    wav("cut-short.wav", speech.subarray(0, 128_000)),
  ]);
  const card = (text) => cards(page).filter({ hasText: text });
  await expect(card(SPEECH_SENTENCES[0])).toContainText("Ready", ENGINE);
  await expect(card("empty.wav")).toContainText("This recording is empty.");

  await card("damaged.wav").click();
  await expect(shown(page, /^Couldn’t transcribe. This file is damaged/)).toBeVisible();
  await expect(shown(page, /^This file can’t be played/)).toBeVisible();
  await expectAccessible(page, "damaged-audio");
});

test("with auto-transcribe off a memo waits to be asked, and its transcription can be cancelled", async ({
  page,
  context,
}) => {
  await openTab(page, "Settings");
  const setting = page.getByRole("switch", { name: "Auto-transcribe" });
  await setting.click();
  await expect(setting).not.toBeChecked();
  await openTab(page, "Timeline");
  await importFile(page, SPEECH_PATH);
  await expect(shown(page, /^Turn the speech into text/)).toBeVisible();
  await expectAccessible(page, "not-transcribed");

  // The engine never arrives, so the job stays running.
  await context.route("**/*.onnx", () => {});
  await button(page, "Transcribe").click();
  await page.getByRole("radio", { name: "English" }).click();
  await expect(shown(page, "Transcribing…")).toBeVisible();
  await expectAccessible(page, "transcribing");
  await button(page, "Cancel").click();
  await expect(button(page, "Transcribe")).toBeVisible();
});

test.describe("on a French device", () => {
  test.use({ locale: "fr-FR" });

  test("a memo that failed can be transcribed in a chosen language", async ({ page }) => {
    await importFile(page, SPEECH_PATH);
    await expect(shown(page, "Couldn’t transcribe. Language not available offline")).toBeVisible();
    await expectAccessible(page, "language-unavailable");

    await button(page, "Transcribe").click();
    await page.getByRole("radio", { name: "English" }).click();
    const firstRow = async () => (await rowTexts(sentences(page)))[0];
    await expect.poll(firstRow, ENGINE).toContain(SPEECH_SENTENCES[0]);
    await expect(button(page, "Transcribe")).toBeHidden();
  });
});
