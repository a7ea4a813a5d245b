import type { Levelling } from "@/packages/types/media";

export const SKETCH_SIDE = 384;
export const AS_IT_IS: Levelling = { degrees: 0, taper: 0 };

const RADIUS = SKETCH_SIDE / 2;
const STROKE_REACH = 3;
const MIN_CONTRAST = 12;
const MIN_POINTS = 200;
const MAX_POINTS = 2500;
const NEAR_DEGREES = 7;
const MAX_TAPER = 0.2;
const TAPER_STEPS = 10;
// How much sharper than the average angle lines of text are, and how much a correction must gain.
const MIN_PEAK = 2;
const MIN_GAIN = 1.5;

/** Measured from the middle of the sketch. */
interface Points {
  xs: number[];
  ys: number[];
}

type Trial = Levelling & { sharpness: number };

/** Pixels darker or lighter than both their sides, which leaves out the edges of pages and tables. */
function strokePoints(grey: Uint8Array): Points {
  const isStroke = (at: number, step: number) => {
    const before = grey[at - step] - grey[at];
    const after = grey[at + step] - grey[at];
    return before > MIN_CONTRAST
      ? after > MIN_CONTRAST
      : before < -MIN_CONTRAST && after < -MIN_CONTRAST;
  };
  const found: number[] = [];
  for (let y = STROKE_REACH - RADIUS + 1; y < RADIUS - STROKE_REACH; y++) {
    // A disc, unlike a square, looks the same from every angle.
    const reach = Math.floor(Math.sqrt((RADIUS - STROKE_REACH) ** 2 - y ** 2));
    for (let x = -reach; x < reach; x++) {
      const at = (y + RADIUS) * SKETCH_SIDE + x + RADIUS;
      if (isStroke(at, STROKE_REACH) || isStroke(at, STROKE_REACH * SKETCH_SIDE)) found.push(at);
    }
  }
  const count = Math.min(found.length, MAX_POINTS);
  const kept = Array.from(
    { length: count },
    (_, at) => found[Math.floor((at * found.length) / count)],
  );
  // Moved off the pixel grid, whose own rows would pass for lines.
  return {
    xs: kept.map((pixel, at) => (pixel % SKETCH_SIDE) - RADIUS + ((at * 0.7549) % 1)),
    ys: kept.map((pixel, at) => Math.floor(pixel / SKETCH_SIDE) - RADIUS + ((at * 0.5698) % 1)),
  };
}

/** How cleanly the points fall into rows once they are levelled so. */
function measure({ xs, ys }: Points, degrees: number, taper: number): Trial {
  const sine = Math.sin((degrees * Math.PI) / 180);
  const cosine = Math.cos((degrees * Math.PI) / 180);
  const spread = taper / RADIUS;
  const rows = new Int32Array(SKETCH_SIDE * 2);
  for (let at = 0; at < xs.length; at++) {
    const x = xs[at];
    const y = ys[at];
    rows[((x * sine + y * cosine) / (1 + spread * (x * cosine - y * sine)) + SKETCH_SIDE) | 0]++;
  }
  let sharpness = 0;
  // Pairs of rows, half a line of small print apart.
  for (let row = 5; row < rows.length; row++) {
    const step = rows[row] + rows[row - 1] - rows[row - 4] - rows[row - 5];
    sharpness += step * step;
  }
  return { degrees, taper, sharpness };
}

const sharpest = (trials: Trial[]) =>
  trials.reduce((best, trial) => (trial.sharpness > best.sharpness ? trial : best));
const eitherWay = (steps: number) => Array.from({ length: steps * 2 + 1 }, (_, at) => at - steps);

/**
 * What makes the lines of text in a sketch level, though perhaps upside down. Tesseract reads
 * nothing on a page tilted by eight degrees, and loses the top and bottom of one seen at a slant.
 */
export function findLevelling(sketch: Uint8Array): Levelling {
  const points = strokePoints(sketch);
  if (points.xs.length < MIN_POINTS) return AS_IT_IS;
  const turns = eitherWay(90)
    .slice(1)
    .map((degrees) => measure(points, degrees, 0));
  const mean = turns.reduce((sum, { sharpness }) => sum + sharpness, 0) / turns.length;
  const turn = sharpest(turns);
  if (turn.sharpness < mean * MIN_PEAK) return AS_IT_IS;

  const slant = sharpest(
    eitherWay(NEAR_DEGREES).flatMap((more) =>
      eitherWay(TAPER_STEPS).map((step) =>
        measure(points, turn.degrees + more, (step * MAX_TAPER) / TAPER_STEPS),
      ),
    ),
  );
  const { degrees, taper, sharpness } = slant.sharpness > turn.sharpness * MIN_GAIN ? slant : turn;
  return sharpness > measure(points, 0, 0).sharpness * MIN_GAIN ? { degrees, taper } : AS_IT_IS;
}
