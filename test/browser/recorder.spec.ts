import type { Locator, Page } from "@playwright/test";

import { SPEECH_PATH } from "../fixtures/speech";
import { expectAccessible } from "./support/access";
import { chromiumOptions, PHONE } from "./support/chromium";
import { expect, test } from "./support/fixtures";
import { expectRows } from "./support/rows";
import { searchFor } from "./support/search";
import {
  answerDialog,
  button,
  capture,
  cards,
  killAndReopen,
  openTab,
  sentences,
  shown,
} from "./support/steps";

test.use({
  permissions: ["microphone"],
  launchOptions: chromiumOptions(
    "--use-fake-device-for-media-stream",
    `--use-file-for-fake-audio-capture=${SPEECH_PATH}%noloop`,
  ),
});

const WORD_OF_EACH_SENTENCE = ["garden", "passport", "kitchen", "breakfast", "mountains"];

const clock = (page: Page) => page.getByRole("timer");

/** The first time under a minute that an element shows, in seconds. */
const secondsIn = async (element: Locator) =>
  Number((await element.innerText()).match(/\b0:(\d\d)/)[1]);

const recordUntil = (page: Page, seconds: number) =>
  expect
    .poll(() => secondsIn(clock(page)), { intervals: [100], timeout: 60_000 })
    .toBeGreaterThanOrEqual(seconds);

const barHeights = (page: Page) =>
  page.getByTestId("level").evaluateAll((bars) => bars.map((bar) => bar.clientHeight));

/** Taps, and reports on the audio that this plays. Its element is not in the page, so `play` is watched. */
async function playBy(control: Locator) {
  const page = control.page();
  const heard = await page.evaluateHandle(() => {
    const heard = { audio: undefined };
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = function () {
      heard.audio = this;
      return play.call(this);
    };
    return heard;
  });
  await control.click();
  await page.waitForFunction(({ audio }) => audio?.played.length > 0, heard);
  return heard.evaluate(({ audio }) => ({ from: audio.played.start(0), length: audio.duration }));
}

async function expectToPlay(control: Locator, sentence: Locator) {
  const { from } = await playBy(control);
  await expect(sentence).toHaveAttribute("aria-current", "true");
  expect(from).toBeGreaterThan(1);
  expect(Math.floor(from)).toBe(await secondsIn(sentence));
}

test("check 3: 20 s of speech goes from queued to ready, and a row or a search hit plays its sentence", async ({
  page,
  context,
}) => {
  // An idle queue starts a job at once. So a short memo goes first, and waits for the engine.
  let loadEngine;
  const held = new Promise((resolve) => (loadEngine = resolve));
  await context.route("**/*.onnx", (route) => held.then(() => route.continue()));
  for (const seconds of [1, 20]) {
    await capture(page, "Voice");
    await recordUntil(page, seconds);
    await button(page, "Stop recording").click();
  }
  await expect(cards(page)).toHaveCount(2);
  const memo = cards(page).filter({ hasText: /· 0:[12]\d/ });
  await expect(shown(memo, "Queued")).toBeVisible();
  await expectAccessible(page, "timeline-queued");
  loadEngine();
  await expect(shown(memo, "Ready")).toBeVisible({ timeout: 60_000 });

  await memo.click();
  await expectRows(sentences(page), WORD_OF_EACH_SENTENCE);
  const second = sentences(page).filter({ hasText: WORD_OF_EACH_SENTENCE[1] });
  await expectToPlay(second, second);

  await button(page, "Back").click();
  const hits = await searchFor(page, "kitchen");
  await expect(hits).toHaveText([/Transcript/]);
  await expectToPlay(hits, sentences(page).filter({ hasText: "kitchen" }));
});

test("check 12: a denied microphone is explained with a settings link, and checked again on return", async ({
  page,
  context,
}) => {
  await context.clearPermissions();
  await context.grantPermissions([]);
  await capture(page, "Voice");
  await expect(shown(page, /needs the microphone to record/)).toBeVisible();
  await expectAccessible(page, "recorder-denied");
  await button(page, "Open settings").click();
  await expect(page.getByRole("alert")).toContainText("permissions");

  await context.grantPermissions(["microphone"]);
  await page.evaluate(() => document.dispatchEvent(new Event("visibilitychange")));
  await expect(shown(page, "Recording")).toBeVisible();
});

test("with no microphone it says so, and Discard asks before it drops a later try", async ({
  page,
}) => {
  await page.evaluate(() => {
    navigator.mediaDevices.getUserMedia = () => {
      delete navigator.mediaDevices.getUserMedia;
      return Promise.reject(new DOMException("Requested device not found", "NotFoundError"));
    };
  });
  await capture(page, "Voice");
  await expect(shown(page, /No microphone was found/)).toBeVisible();
  await expectAccessible(page, "recorder-failed");
  await button(page, "Try again").click();

  await button(page, "Discard recording").click();
  await answerDialog(page, "Keep it");
  await expect(shown(page, "Recording")).toBeVisible();
  await button(page, "Discard recording").click();
  await answerDialog(page, "Discard");
  await expect(shown(page, "Nothing captured yet")).toBeVisible();
  await expect(clock(page)).toBeHidden();
});

test("recording: after the tab is closed it is a playable memo that lacks at most two seconds", async ({
  page,
}) => {
  await capture(page, "Voice");
  await recordUntil(page, 4);
  const recorded = await secondsIn(clock(page));

  const reopened = await killAndReopen(page);
  await expect(reopened.getByRole("alert")).toContainText("An unfinished recording was saved");
  await cards(reopened).click();
  const { length } = await playBy(button(reopened, "Play"));
  expect(length).toBeGreaterThan(recorded - 2);
  expect(length).toBeLessThan(Infinity);
});

test("recording: rotated, paused and left for another screen, it is one memo without the pause", async ({
  page,
}) => {
  await capture(page, "Voice");
  await recordUntil(page, 2);
  expect(new Set(await barHeights(page)).size).toBeGreaterThan(3);
  await expectAccessible(page, "recorder");
  await page.setViewportSize({ width: 844, height: 390 });
  await expect(button(page, "Stop recording")).toBeInViewport({ ratio: 1 });

  await button(page, "Pause recording").click();
  await expect(shown(page, "Paused")).toBeVisible();
  await page.setViewportSize(PHONE.viewport);
  const pausedAt = await secondsIn(clock(page));
  // A shorter pause could hide in the rounding of the memo's length.
  const longEnoughToShow = page.waitForTimeout(3000);
  await expectAccessible(page, "recorder-paused");

  await button(page, "Back").click();
  await openTab(page, "Settings");
  await expect(shown(page, "Paused")).toBeVisible();
  await expectAccessible(page, "recording-bar");
  await longEnoughToShow;
  expect(await secondsIn(clock(page))).toBe(pausedAt);
  await button(page, "Resume recording").click();
  await button(page, "Open the recorder").click();
  await recordUntil(page, pausedAt + 2);
  await button(page, "Pause recording").click();
  await button(page, "Back").click();
  const recorded = await secondsIn(clock(page));
  await button(page, "Stop recording").click();
  await expect(page.getByRole("alert")).toHaveText("Voice memo saved");

  await openTab(page, "Timeline");
  await expect(cards(page)).toHaveCount(1);
  expect(Math.abs((await secondsIn(cards(page))) - recorded)).toBeLessThanOrEqual(1);
});

test("when storage runs out it stops with a toast, and the audio so far is kept", async ({
  page,
  context,
  baseURL: origin,
}) => {
  const browser = await context.newCDPSession(page);
  await capture(page, "Voice");
  await recordUntil(page, 2);
  await browser.send("Storage.overrideQuotaForOrigin", { origin, quotaSize: 1 });
  await expect(page.getByRole("alert")).toContainText("Storage is full");
  await expect(clock(page)).toBeHidden();

  await browser.send("Storage.overrideQuotaForOrigin", { origin });
  await page.reload();
  expect(await secondsIn(cards(page))).toBeGreaterThanOrEqual(1);
});
