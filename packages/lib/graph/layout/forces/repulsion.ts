import type { Outline } from "../outline";
import type { Scene } from "../scene";
import type { Body, Force } from "../simulation";
import { each, type Steps } from "../steps";
import { NODE_SPACING } from "../types";
import { solvePotential } from "./potential";

const MARGIN_CELLS = 2;
// A phone is held upright, so the map is pushed out more in height than in width.
const TALLNESS = 1.12;

/** A square of cells about the origin. Nodes beyond it count as on its edge. */
interface Mesh {
  side: number;
  cellsPerUnit: number;
  /** The charge in each cell, and then the potential. */
  cells: Float64Array;
}

/** Where a node lies: in which cell, and how far across and down it. */
interface Footing {
  cellOf: Int32Array;
  acrossOf: Float64Array;
  downOf: Float64Array;
}

/** Finds the nodes' footing, and shares out any `charges` among the corners of their cells. */
function* locate(
  { x, y }: Scene,
  { side, cellsPerUnit, cells }: Mesh,
  { cellOf, acrossOf, downOf }: Footing,
  nodes: ArrayLike<number>,
  charges?: Float64Array,
): Steps {
  const middle = (side - 1) / 2;
  const last = side - MARGIN_CELLS - 0.5;
  const first = MARGIN_CELLS - 0.5;
  yield* each(nodes, (node) => {
    let column = x[node] * cellsPerUnit + middle;
    let row = y[node] * cellsPerUnit + middle;
    column = column < first ? first : column > last ? last : column;
    row = row < first ? first : row > last ? last : row;
    const cell = (cellOf[node] = (row | 0) * side + (column | 0));
    const across = (acrossOf[node] = column - (column | 0));
    const down = (downOf[node] = row - (row | 0));
    if (!charges) return;
    const charge = charges[node];
    const inBottomRight = charge * down * across;
    const inBottomLeft = charge * down - inBottomRight;
    const inRight = charge * across;
    cells[cell] += charge - inRight - inBottomLeft;
    cells[cell + 1] += inRight - inBottomRight;
    cells[cell + side] += inBottomLeft;
    cells[cell + side + 1] += inBottomRight;
  });
}

/** Sends each body down the slope of the potential. */
function push(
  { side, cellsPerUnit, cells }: Mesh,
  footing: Footing,
  bodies: Body[],
  alpha: number,
) {
  const { cellOf, acrossOf, downOf } = footing;
  const strengthX = (alpha * cellsPerUnit) / 2 / TALLNESS;
  const strengthY = ((alpha * cellsPerUnit) / 2) * TALLNESS;
  for (let at = 0; at < bodies.length; at++) {
    const body = bodies[at];
    const { node } = body;
    const top = cellOf[node];
    const bottom = top + side;
    const topLeft = cells[top];
    const topRight = cells[top + 1];
    const bottomLeft = cells[bottom];
    const bottomRight = cells[bottom + 1];
    // The corners' slopes are mixed by the shares that the charge was laid down in, or the node
    // would push itself.
    const across = acrossOf[node];
    const down = downOf[node];
    const inBottomRight = across * down;
    const inBottomLeft = down - inBottomRight;
    const inTopRight = across - inBottomRight;
    const inTopLeft = 1 - down - inTopRight;
    body.vx +=
      strengthX *
      (inTopLeft * (cells[top - 1] - topRight) +
        inTopRight * (topLeft - cells[top + 2]) +
        inBottomLeft * (cells[bottom - 1] - bottomRight) +
        inBottomRight * (bottomLeft - cells[bottom + 2]));
    body.vy +=
      strengthY *
      (inTopLeft * (cells[top - side] - bottomLeft) +
        inTopRight * (cells[top - side + 1] - bottomRight) +
        inBottomLeft * (topLeft - cells[bottom + side]) +
        inBottomRight * (topRight - cells[bottom + side + 1]));
  }
}

export interface Repulsion extends Required<Force> {
  /** The field as it was last prepared, for a few nodes whose moves would hardly change it. */
  frozenFor(nodes: number[]): Force;
}

/**
 * The law of d3's many-body force, where every node repels every other by the inverse of their
 * distance. It is worked out on a mesh, so a node costs the same in a graph of any size.
 */
export function repulsionForce(
  scene: Scene,
  outline: Outline,
  charges: Float64Array,
  cellsPerNode: number,
): Repulsion {
  const { nodeCount, ranked } = scene.graph;
  const side = 2 * (Math.ceil(Math.sqrt((nodeCount + 100) * cellsPerNode) / 2) + MARGIN_CELLS);
  const mesh: Mesh = { side, cellsPerUnit: 0, cells: new Float64Array(side * side) };
  const footing: Footing = {
    cellOf: new Int32Array(nodeCount),
    acrossOf: new Float64Array(nodeCount),
    downOf: new Float64Array(nodeCount),
  };
  const on: Force["on"] = (bodies) => (alpha) => push(mesh, footing, bodies, alpha);
  return {
    on,
    *prepare() {
      mesh.cellsPerUnit = (side / 2 - MARGIN_CELLS) / (outline.extent + NODE_SPACING);
      mesh.cells.fill(0);
      yield* locate(scene, mesh, footing, ranked, charges);
      mesh.cells = yield* solvePotential(mesh.cells, side);
    },
    frozenFor: (nodes) => ({ on, prepare: () => locate(scene, mesh, footing, nodes) }),
  };
}
