import type { Steps } from "../steps";

const LARGEST_DIRECT_SIDE = 10;
const ROWS_BETWEEN_PAUSES = 16;
// What a cell's own charge adds to its potential: on a lattice, and beyond the coarser grid's share.
const OWN_POTENTIAL = 1.6;
const OWN_DETAIL = 3;

/** The potential of a unit charge, by the square of its distance in cells. */
const BY_SQUARED_DISTANCE = Array.from({ length: 2 * LARGEST_DIRECT_SIDE ** 2 }, (_, squared) =>
  squared === 0 ? OWN_POTENTIAL : -Math.log(squared) / 2,
);

function sumDirectly(charges: Float64Array, side: number): Float64Array {
  const potential = new Float64Array(charges.length);
  charges.forEach((charge, source) => {
    if (charge === 0) return;
    const column = source % side;
    const row = (source - column) / side;
    for (let dy = -row, cell = 0; dy < side - row; dy++) {
      for (let dx = -column; dx < side - column; dx++) {
        potential[cell++] += charge * BY_SQUARED_DISTANCE[dx * dx + dy * dy];
      }
    }
  });
  return potential;
}

/** Rows of `fine`, and the same rows at half the width, stored as the columns of `coarse`. */
interface Resampling {
  fine: Float64Array;
  coarse: Float64Array;
  width: number;
  rows: number;
}

/** Each cell goes three parts to the nearer coarse cell, and one part to the farther. */
function halveRow({ fine, coarse, width, rows }: Resampling, row: number): void {
  let to = row;
  let carried = 0;
  for (let from = row * width, end = from + width; from < end; from += 2, to += rows) {
    const left = fine[from];
    const right = fine[from + 1];
    const kept = 0.75 * left + 0.25 * right;
    coarse[to] = carried + kept;
    carried = left + right - kept;
  }
  coarse[to] = carried;
}

/** The way back, by the same shares. Each cell's own charge adds the detail that halving lost. */
function doubleRow({ fine, coarse, width, rows }: Resampling, row: number): void {
  let from = row;
  let left = coarse[from];
  for (let to = row * width, end = to + width; to < end; to += 2) {
    const right = coarse[(from += rows)];
    const quarter = 0.25 * (right - left);
    fine[to] = fine[to] * OWN_DETAIL + left + quarter;
    fine[to + 1] = fine[to + 1] * OWN_DETAIL + right - quarter;
    left = right;
  }
}

function* resample(resampleRow: typeof halveRow, resampling: Resampling): Steps {
  for (let row = 0; row < resampling.rows; row++) {
    resampleRow(resampling, row);
    if (row % ROWS_BETWEEN_PAUSES === 0) yield "pause";
  }
}

/**
 * The electric potential of a square grid of charges, whose side is even; `charges` is used up.
 * What comes from afar is smooth, so a grid of half the side can find it, and so on down. The
 * whole costs a few passes over the grid.
 */
export function* solvePotential(charges: Float64Array, side: number): Steps<Float64Array> {
  if (side <= LARGEST_DIRECT_SIDE) return sumDirectly(charges, side);

  const coarseSide = 2 * Math.ceil((side + 2) / 4);
  const narrow = new Float64Array(coarseSide * side);
  const coarseCharges = new Float64Array(coarseSide * coarseSide);
  const across = { fine: charges, coarse: narrow, width: side, rows: side };
  const down = { fine: narrow, coarse: coarseCharges, width: side, rows: coarseSide };

  yield* resample(halveRow, across);
  yield* resample(halveRow, down);
  const coarse = yield* solvePotential(coarseCharges, coarseSide);
  narrow.fill(0);
  yield* resample(doubleRow, { ...down, coarse });
  yield* resample(doubleRow, across);
  return charges;
}
