import * as fc from "fast-check";
import { expect, test, vi } from "vitest";

import { createFakeFiles } from "@/test/fakes/files";
import { createFakeSpeech, soundFile } from "@/test/fakes/speech";

import { detectVoiceByLoudness, FRAME_MS, SAMPLES_PER_MS } from "./frames";
import { createTranscriber, RANGE_MS } from "./transcriber";
import { cutWindows, MAX_WINDOW_MS } from "./windows";

async function listenTo(script) {
  const files = createFakeFiles();
  await files.append("memo", soundFile(script));
  const speech = createFakeSpeech(files);
  const transcribe = async (options?) =>
    (await createTranscriber(speech).transcribe(await files.uriOf("memo"), "en", options)).segments;
  return { speech, transcribe };
}

/** Lines with a clear pause between each two, over several ranges. */
const scripts = fc
  .array(fc.tuple(fc.integer({ min: 800, max: 40_000 }), fc.integer({ min: 200, max: 12_000 })))
  .map((turns) => {
    let endMs = -800;
    const lines = turns.map(([pauseMs, lengthMs], at) => {
      endMs += pauseMs + lengthMs;
      return { startMs: endMs - lengthMs, endMs, text: `Line ${at}.` };
    });
    return { durationMs: Math.max(endMs, 1), lines };
  });

test("every line is heard once, where it was spoken, and a run can resume at any step", async () => {
  await fc.assert(
    fc.asyncProperty(scripts, fc.nat(), async (script, pick) => {
      const { transcribe } = await listenTo(script);
      const steps = [];
      const sentences = await transcribe({ onWindow: async (step) => steps.push(step) });

      expect(sentences.map(({ text }) => text)).toEqual(script.lines.map(({ text }) => text));
      sentences.forEach(({ startMs, endMs }, at) => {
        expect(script.lines[at].startMs - startMs).toSatisfy((early) => early >= 0 && early < 150);
        expect(endMs).toSatisfy((end) => end >= script.lines[at].endMs && end <= script.durationMs);
      });
      expect(steps.at(-1).untilMs).toBe(script.durationMs);

      const done = steps.slice(0, (pick % steps.length) + 1);
      const rest = await transcribe({ fromMs: done.at(-1).untilMs });
      expect([...done.flatMap((step) => step.sentences), ...rest]).toEqual(sentences);
    }),
    { numRuns: 30 },
  );
});

test("windows never overlap or pass their limit, and hold every lasting voice", () => {
  const run = fc.tuple(fc.constantFrom(0, 0.4, 0.6, 1), fc.integer({ min: 1, max: 400 }));
  fc.assert(
    fc.property(fc.array(run, { maxLength: 30, size: "max" }), (runs) => {
      const voice = Float32Array.from(runs.flatMap(([chance, count]) => Array(count).fill(chance)));
      const unheard = voice.slice();
      let reachedMs = 0;
      for (const { startMs, endMs, voiced } of cutWindows(voice)) {
        expect(startMs).toBeGreaterThanOrEqual(reachedMs);
        expect(endMs - startMs).toBeLessThanOrEqual(MAX_WINDOW_MS);
        expect(voiced).not.toEqual([]);
        unheard.fill(0, startMs / FRAME_MS, endMs / FRAME_MS);
        reachedMs = endMs;
      }
      expect(unheard.map(Math.round).join("")).not.toContain("1111");
    }),
  );
});

test("a sentence that outlasts a window is one row, cut where the speaker breathes", async () => {
  const lines = [
    { startMs: 0, endMs: 12_000, text: "We walked up the hill" },
    { startMs: 12_300, endMs: 24_000, text: "and down again." },
  ];
  const { transcribe } = await listenTo({ durationMs: 30_000, lines });
  expect(await transcribe()).toMatchObject([
    { startMs: 0, endMs: 24_000, text: "We walked up the hill and down again." },
  ]);
});

test("two hours are decoded a range at a time, and silence never reaches the engine", async () => {
  const lines = [{ startMs: 7_190_000, endMs: 7_192_000, text: "Good night." }];
  const { speech, transcribe } = await listenTo({ durationMs: 7_200_000, lines });
  const { decode } = speech;
  let longestMs = 0;
  speech.decode = (uri, span) => {
    longestMs = Math.max(longestMs, span.endMs - span.startMs);
    return decode(uri, span);
  };
  const recognize = vi.spyOn(speech, "recognize");

  expect(await transcribe()).toMatchObject([{ text: "Good night." }]);
  expect(longestMs).toBe(RANGE_MS);
  expect(recognize).toHaveBeenCalledOnce();
});

test("a signal stops it before the next window", async () => {
  const lines = [0, 3000].map((startMs) => ({ startMs, endMs: startMs + 900, text: "Hello." }));
  const { transcribe } = await listenTo({ durationMs: 5000, lines });
  const control = new AbortController();
  const onWindow = vi.fn(async () => control.abort());
  await expect(transcribe({ onWindow, signal: control.signal })).rejects.toThrow("stopped");
  expect(onWindow).toHaveBeenCalledOnce();
});

test.each([
  ["a whisper in a still room", 3, 120],
  ["a voice over traffic", 3000, 7000],
])("loudness finds %s", (_name, noise, voice) => {
  const samples = new Int16Array(9000 * SAMPLES_PER_MS).map((_, at) => {
    const isSpoken = Math.floor(at / SAMPLES_PER_MS / 3200) === 1;
    return noise * Math.sin(at * 1.1) + (isSpoken ? voice * Math.sin(at / 9) : 0);
  });
  expect(cutWindows(detectVoiceByLoudness(samples))).toMatchObject([
    { voiced: [{ startMs: 3200, endMs: 6400 }] },
  ]);
});
