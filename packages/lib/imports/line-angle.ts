export const SKETCH_SIDE = 384;

const STROKE_REACH = 3;
const MIN_CONTRAST = 12;
const MIN_POINTS = 200;
const MAX_POINTS = 4000;
// How much sharper than the average angle lines of text are, and than upright a turn must be.
const MIN_PEAK = 2.5;
const MIN_GAIN = 1.5;

type Point = [x: number, y: number];

/** Pixels darker or lighter than both their sides, which leaves out the edges of pages and tables. */
function strokePoints(grey: Uint8Array): Point[] {
  const radius = SKETCH_SIDE / 2;
  const isStroke = (at: number, step: number) => {
    const before = grey[at - step] - grey[at];
    const after = grey[at + step] - grey[at];
    return before > MIN_CONTRAST
      ? after > MIN_CONTRAST
      : before < -MIN_CONTRAST && after < -MIN_CONTRAST;
  };
  const points: Point[] = [];
  for (let y = STROKE_REACH - radius + 1; y < radius - STROKE_REACH; y++) {
    // A disc, unlike a square, looks the same from every angle.
    const reach = Math.floor(Math.sqrt((radius - STROKE_REACH) ** 2 - y ** 2));
    for (let x = -reach; x < reach; x++) {
      const at = (y + radius) * SKETCH_SIDE + x + radius;
      if (isStroke(at, STROKE_REACH) || isStroke(at, STROKE_REACH * SKETCH_SIDE))
        points.push([x, y]);
    }
  }
  const stride = Math.ceil(points.length / MAX_POINTS);
  // Moved off the pixel grid, whose own rows would pass for lines.
  return points
    .filter((_, at) => at % stride === 0)
    .map(([x, y], at) => [x + ((at * 0.7549) % 1), y + ((at * 0.5698) % 1)]);
}

/** How cleanly the points fall into rows once they are turned clockwise by this much. */
function sharpness(points: Point[], degrees: number): number {
  const sine = Math.sin((degrees * Math.PI) / 180);
  const cosine = Math.cos((degrees * Math.PI) / 180);
  const rows = new Int32Array(SKETCH_SIDE);
  for (const point of points) rows[(point[0] * sine + point[1] * cosine + SKETCH_SIDE / 2) | 0]++;
  let sum = 0;
  for (let row = 2; row < SKETCH_SIDE; row++) sum += (rows[row] - rows[row - 2]) ** 2;
  return sum;
}

/**
 * The clockwise turn that levels the lines of text in a sketch, perhaps upside down; 0 where none
 * stand out. Tesseract reads nothing at all on a page that is tilted by eight degrees.
 */
export function levellingAngle(sketch: Uint8Array): number {
  const points = strokePoints(sketch);
  if (points.length < MIN_POINTS) return 0;
  const scores = Array.from({ length: 180 }, (_, degrees) => sharpness(points, degrees));
  const peak = Math.max(...scores);
  const mean = scores.reduce((sum, score) => sum + score) / scores.length;
  if (peak < mean * MIN_PEAK || peak < scores[0] * MIN_GAIN) return 0;
  const degrees = scores.indexOf(peak);
  return degrees > 90 ? degrees - 180 : degrees;
}
