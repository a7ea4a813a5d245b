import type { Points } from "./types";

const NONE = -1;
// Keeps a pile of nodes on one spot from costing the square of its size.
const MOST_FOUND = 48;

/** Finds the nodes within a fixed reach of a point. */
export interface Grid {
  add(node: number): void;
  /** Call it before the node moves. */
  remove(node: number): void;
  /** Writes the nodes to `found`, and returns how many there are. */
  findNear(x: number, y: number): number;
  found: Int32Array;
}

/** Its cells wrap around, so its size depends on `capacity` and not on how far nodes lie apart. */
export function createGrid({ x, y }: Points, reach: number, capacity: number): Grid {
  const shift = Math.ceil(Math.log2(capacity + 1) / 2) + 1;
  const mask = (1 << shift) - 1;
  const firstInCell = new Int32Array(1 << (2 * shift)).fill(NONE);
  const nextInCell = new Int32Array(x.length);
  const found = new Int32Array(MOST_FOUND);
  // Cells are twice the reach, so four of them cover it. The offset keeps truncation from
  // rounding negative coordinates the other way.
  const scale = 0.5 / reach;
  const offset = 1 << 24;
  const squaredReach = reach * reach;

  const cellOf = (node: number) =>
    (((y[node] * scale + offset) & mask) << shift) | ((x[node] * scale + offset) & mask);

  return {
    found,
    add(node) {
      const cell = cellOf(node);
      nextInCell[node] = firstInCell[cell];
      firstInCell[cell] = node;
    },
    remove(node) {
      const cell = cellOf(node);
      if (firstInCell[cell] === node) firstInCell[cell] = nextInCell[node];
      for (let other = firstInCell[cell]; other !== NONE; other = nextInCell[other]) {
        if (nextInCell[other] === node) nextInCell[other] = nextInCell[node];
      }
    },
    findNear(pointX, pointY) {
      const column = (pointX * scale + offset - 0.5) & mask;
      const row = (pointY * scale + offset - 0.5) & mask;
      let count = 0;
      for (let corner = 0; corner < 4; corner++) {
        const cell = (((row + (corner >> 1)) & mask) << shift) | ((column + (corner & 1)) & mask);
        for (let node = firstInCell[cell]; node !== NONE; node = nextInCell[node]) {
          const dx = x[node] - pointX;
          const dy = y[node] - pointY;
          if (dx * dx + dy * dy < squaredReach) found[count++] = node;
          if (count === MOST_FOUND) return count;
        }
      }
      return count;
    },
  };
}
