import { drag, sendBack } from "./drag";
import type { Grid } from "./grid";
import type { Scene } from "./scene";
import { gridWithout } from "./seating";
import { settle } from "./settle";
import type { Steps } from "./steps";
import type { Layout, LayoutGraph, Placement } from "./types";

const MORE_LINKS_THAN_ANY = 2 ** 31 - 1;

/** Does no heavy work itself. With every node placed already, nothing moves. */
export function createLayout(graph: LayoutGraph, saved?: Placement): Layout {
  const { nodeCount } = graph;
  const x = saved?.x.slice() ?? new Float64Array(nodeCount).fill(NaN);
  const y = saved?.y.slice() ?? x.slice();
  const isPinned = saved?.isPinned.slice() ?? new Uint8Array(nodeCount);
  const settledLinks =
    saved?.settledLinks?.slice() ?? new Int32Array(nodeCount).fill(MORE_LINKS_THAN_ANY);
  const scene: Scene = {
    graph,
    x: x.slice(),
    y: y.slice(),
    isPinned,
    settledLinks,
    shown: { x, y },
  };

  let isDrawable = !x.includes(NaN);
  let work: Steps | undefined = settle(scene);
  let grid: Grid | undefined;
  /** Nodes that the owner has held or released, and whose neighbours have yet to answer. */
  const touched = new Set<number>();

  function* answerTouches(): Steps {
    grid ??= yield* gridWithout(scene, []);
    for (const node of touched) {
      touched.delete(node);
      if (x[node] !== scene.x[node] || y[node] !== scene.y[node]) yield* drag(scene, grid, node);
      if (!isPinned[node]) yield* sendBack(scene, grid, node);
    }
  }

  return {
    x,
    y,
    isPinned,
    settledLinks,
    isDrawable: () => isDrawable,
    advance(budgetMs) {
      const deadline = performance.now() + budgetMs;
      while (work || touched.size > 0) {
        work ??= answerTouches();
        const step = work.next();
        const hasPicture = step.value === "picture";
        isDrawable ||= hasPicture;
        if (step.done) work = undefined;
        else if (hasPicture || performance.now() >= deadline) return true;
      }
      return false;
    },
    hold(node, heldX, heldY) {
      // The stages take the point from what is shown, but only for a node that they have placed.
      if (Number.isNaN(scene.x[node])) [scene.x[node], scene.y[node]] = [heldX, heldY];
      x[node] = heldX;
      y[node] = heldY;
      isPinned[node] = 1;
      touched.add(node);
    },
    release(node) {
      if (isPinned[node]) touched.add(node);
      isPinned[node] = 0;
    },
  };
}
