import type { Outline } from "../outline";
import type { Scene } from "../scene";
import type { Body, Force } from "../simulation";
import { each } from "../steps";
import { NODE_SPACING } from "../types";
import { solvePotential } from "./potential";

const MARGIN_CELLS = 2;
const FEWEST_NODES = 300;

/** A square of cells about the origin. Nodes beyond it count as on its edge. */
interface Mesh {
  side: number;
  cellsPerUnit: number;
  /** How much of the nodes lies at each cell's corner, and then the potential there. */
  cells: Float64Array;
  /** Each node's cell, and how far across and down it the node lies. */
  cellOf: Int32Array;
  acrossOf: Float64Array;
  downOf: Float64Array;
}

/** Makes a function that finds a node's cell, and can share the node out among its corners. */
function locator({ x, y }: Scene, mesh: Mesh, isDepositing: boolean): (node: number) => void {
  const { side, cellsPerUnit, cells, cellOf, acrossOf, downOf } = mesh;
  const middle = (side - 1) / 2;
  const first = MARGIN_CELLS - 0.5;
  const last = side - 1 - first;
  return (node) => {
    let column = x[node] * cellsPerUnit + middle;
    let row = y[node] * cellsPerUnit + middle;
    column = column < first ? first : column > last ? last : column;
    row = row < first ? first : row > last ? last : row;
    const cell = (cellOf[node] = (row | 0) * side + (column | 0));
    const across = (acrossOf[node] = column - (column | 0));
    const down = (downOf[node] = row - (row | 0));
    if (!isDepositing) return;
    const inBottomRight = across * down;
    cells[cell] += 1 - across - down + inBottomRight;
    cells[cell + 1] += across - inBottomRight;
    cells[cell + side] += down - inBottomRight;
    cells[cell + side + 1] += inBottomRight;
  };
}

/** Sends each body down the slope of the potential. */
function push(mesh: Mesh, bodies: Body[], charge: number): void {
  const { side, cellsPerUnit, cells, cellOf, acrossOf, downOf } = mesh;
  const strength = (charge * cellsPerUnit) / 2;
  for (let at = 0; at < bodies.length; at++) {
    const body = bodies[at];
    const { node } = body;
    const top = cellOf[node];
    const bottom = top + side;
    const topLeft = cells[top];
    const topRight = cells[top + 1];
    const bottomLeft = cells[bottom];
    const bottomRight = cells[bottom + 1];
    // The corners' slopes are mixed by the shares that the node was deposited in, or it would
    // push itself.
    const across = acrossOf[node];
    const down = downOf[node];
    const inBottomRight = across * down;
    const inBottomLeft = down - inBottomRight;
    const inTopRight = across - inBottomRight;
    const inTopLeft = 1 - down - inTopRight;
    body.vx +=
      strength *
      (inTopLeft * (cells[top - 1] - topRight) +
        inTopRight * (topLeft - cells[top + 2]) +
        inBottomLeft * (cells[bottom - 1] - bottomRight) +
        inBottomRight * (bottomLeft - cells[bottom + 2]));
    body.vy +=
      strength *
      (inTopLeft * (cells[top - side] - bottomLeft) +
        inTopRight * (cells[top - side + 1] - bottomRight) +
        inBottomLeft * (topLeft - cells[bottom + side]) +
        inBottomRight * (topRight - cells[bottom + side + 1]));
  }
}

export interface Repulsion extends Required<Force> {
  /** The field as it was last prepared, for a few nodes whose moves would hardly change it. */
  frozen: Force;
}

/**
 * The law of d3's many-body force, where every node repels every other by the inverse of their
 * distance. It is worked out on a mesh, so a node costs the same in a graph of any size.
 */
export function repulsionForce(
  scene: Scene,
  outline: Outline,
  charge: number,
  cellsPerNode: number,
): Repulsion {
  const { nodeCount, ranked } = scene.graph;
  const cellsToEdge = Math.ceil(Math.sqrt((nodeCount + FEWEST_NODES) * cellsPerNode) / 2);
  const side = 2 * (cellsToEdge + MARGIN_CELLS);
  const mesh: Mesh = {
    side,
    cellsPerUnit: 0,
    cells: new Float64Array(side * side),
    cellOf: new Int32Array(nodeCount),
    acrossOf: new Float64Array(nodeCount),
    downOf: new Float64Array(nodeCount),
  };

  return {
    *prepare() {
      mesh.cellsPerUnit = cellsToEdge / (outline.extent + NODE_SPACING);
      mesh.cells.fill(0);
      yield* each(ranked, locator(scene, mesh, true));
      mesh.cells = yield* solvePotential(mesh.cells, side);
    },
    on: (bodies) => (alpha) => push(mesh, bodies, alpha * charge),
    frozen: {
      on: (bodies) => (alpha) => {
        const locate = locator(scene, mesh, false);
        for (const { node } of bodies) locate(node);
        push(mesh, bodies, alpha * charge);
      },
    },
  };
}
