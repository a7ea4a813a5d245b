import { expect, test } from "vitest";

import { createPlayback, spokenAt } from "./playback";

const SENTENCES = [0, 4000, 9000].map((startMs) => ({ startMs, endMs: startMs + 1000 }));

function setUp() {
  const calls = [];
  const note = (name) => (value) => calls.push([name, value].join(" ").trim());
  const transport = { play: note("play"), pause: note("pause"), seek: note("seek") };
  const playback = createPlayback(12_000);
  const load = (durationMs = 12_000) => playback.loaded(transport, durationMs);
  return { playback, calls, load, spoken: () => spokenAt(SENTENCES, playback.state.getState()) };
}

test("what is asked for before the player has loaded is done once it has, and once only", () => {
  const { playback, calls, load, spoken } = setUp();
  expect(spoken()).toBe(-1);
  playback.playFrom(4000);
  playback.moved(0, false);
  load();
  load(Infinity);
  expect(calls).toEqual(["seek 4000", "play 1"]);
  expect(playback.state.getState().durationMs).toBe(12_000);
});

test("a tapped sentence stays lit through stale and slightly early reports", () => {
  const { playback, load, spoken } = setUp();
  load();
  playback.playFrom(9000);
  for (const reportedMs of [500, 8990, 9100]) {
    playback.moved(reportedMs, true);
    expect(spoken()).toBe(2);
  }
  playback.moved(4200, true);
  expect(spoken()).toBe(1);
});

test("skips stay inside the memo, and Play after its end starts again at the chosen speed", () => {
  const { playback, calls, load } = setUp();
  load();
  playback.skip(-15_000);
  playback.skip(15_000);
  playback.nextRate();
  playback.play();
  expect(calls).toEqual(["seek 0", "seek 12000", "seek 0", "play 1.25"]);
});
