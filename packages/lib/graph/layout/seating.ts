import { createGrid, type Grid } from "./grid";
import { stepAside, type Scene } from "./scene";
import { each, type Steps } from "./steps";
import { NODE_SPACING } from "./types";

const SEARCH_STEP = NODE_SPACING / 12;
const COST_OF_A_TRY = 16;

/** A grid of every node but the given ones. */
export function* gridWithout(scene: Scene, absent: number[]): Steps<Grid> {
  const { nodeCount, ranked } = scene.graph;
  const isAbsent = new Uint8Array(nodeCount);
  yield* each(absent, (node) => void (isAbsent[node] = 1));
  const grid = createGrid(scene, NODE_SPACING, nodeCount);
  yield* each(ranked, (node) => {
    if (!isAbsent[node]) grid.add(node);
  });
  return grid;
}

/**
 * Adds each node to the grid where it stands or, if that is taken, at a free spot close by.
 * Forces only make overlaps rare; this rules them out.
 */
export function* seat(scene: Scene, grid: Grid, nodes: number[]): Steps {
  const { x, y } = scene;
  yield* each(nodes, (node) => {
    const wantedX = x[node];
    const wantedY = y[node];
    let tries = 1;
    for (; grid.findNear(x[node], y[node]) > 0; tries++) {
      x[node] = wantedX;
      y[node] = wantedY;
      stepAside(scene, node, node + tries, tries * SEARCH_STEP);
    }
    grid.add(node);
    return tries * COST_OF_A_TRY;
  });
}
