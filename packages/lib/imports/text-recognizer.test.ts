import { createHash } from "node:crypto";
import { expect, test, vi } from "vitest";

import { AS_IT_IS, findLevelling, SKETCH_SIDE } from "./levelling";
import { createTextRecognizer } from "./text-recognizer";

/** Each word is followed by its confidence in percent. */
const lines = (...written) =>
  written.map((line) =>
    [...line.matchAll(/(\S+) (\d+)/g)].map(([, text, percent]) => ({
      text,
      confidence: percent / 100,
    })),
  );

/** Rules on paper that need this clockwise turn to be level. */
function ruledSketch(degrees) {
  const angle = (degrees * Math.PI) / 180;
  return new Uint8Array(SKETCH_SIDE ** 2).map((_, at) => {
    const height =
      (at % SKETCH_SIDE) * Math.sin(angle) + Math.floor(at / SKETCH_SIDE) * Math.cos(angle);
    return (height + 1000) % 20 < 2 ? 40 : 220;
  });
}

async function recognize(answer, sketch = ruledSketch(0)) {
  const read = vi.fn(async (_uri, view) => answer(view));
  const engine = { sureFrom: 0.8, sketch: async () => sketch, read };
  const { text } = await createTextRecognizer(engine).recognize("photo");
  return { text, passes: read.mock.calls.length };
}

const CLEAR = lines("North 96 pier 95");
const GRAVEL = lines("io 45 CR 85", "Sy 30 RAE 82", "nseir 41 ~ 90");

test("a clear page is read once", async () => {
  expect(await recognize(() => CLEAR)).toEqual({ text: "North pier", passes: 1 });
});

test("scraps seen in a texture are not text, but a lone clear label is", async () => {
  expect((await recognize(() => GRAVEL)).text).toBe("");
  expect((await recognize(() => lines("B42 94"))).text).toBe("B42");
});

test("scraps around real text are dropped, and a doubtful word within it is kept", async () => {
  const sign = lines("3 20 HARBOUR 95 & 92 PARKlNG 30", "¥ 50 Ee 35 el 60");
  expect((await recognize(() => sign)).text).toBe("HARBOUR & PARKlNG");
});

test.each([
  ["upside down", 0, 180],
  ["tilted", -12, -12],
  ["on its left side", 90, 90],
  ["on its right side", 90, 270],
  ["upright before slanting stripes", 40, 0],
])("a page that is %s is read", async (_how, linesAt, legibleAt) => {
  const answer = ({ degrees }) => (degrees === legibleAt ? CLEAR : GRAVEL);
  expect((await recognize(answer, ruledSketch(linesAt))).text).toBe("North pier");
});

test("a doubtful reading is tried with the other threshold, and the better one stays", async () => {
  const doubtful = lines("North 90 pler 50");
  expect((await recognize(({ unevenLight }) => (unevenLight ? doubtful : CLEAR))).text).toBe(
    "North pier",
  );
  expect((await recognize(({ unevenLight }) => (unevenLight ? doubtful : []))).text).toBe(
    "North pler",
  );
});

test("lines that fan out, as in an open book, are made parallel", () => {
  const fan = new Uint8Array(SKETCH_SIDE ** 2).map((_, at) => {
    const [x, y] = [at % SKETCH_SIDE, at / SKETCH_SIDE].map((pixel) => pixel - SKETCH_SIDE / 2);
    return (y / (1 + (0.1 * x) / (SKETCH_SIDE / 2)) + 1000) % 20 < 2 ? 40 : 220;
  });
  expect(findLevelling(fan)).toEqual({ degrees: 0, taper: 0.1 });
});

test("a blank or grainy photo is not turned", () => {
  const grain = createHash("shake128", { outputLength: SKETCH_SIDE ** 2 }).digest();
  expect(findLevelling(new Uint8Array(SKETCH_SIDE ** 2))).toBe(AS_IT_IS);
  expect(findLevelling(grain)).toBe(AS_IT_IS);
});
