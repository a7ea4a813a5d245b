import type { Scene } from "./scene";
import { each, type Steps } from "./steps";

const SHARE_PER_PICTURE = 0.25;
const ARRIVAL = [0.3, 0.35, 0.4, 0.5, 0.65, 1];

/** One picture, in which nodes are shown a part of the way to where they are. New ones appear there. */
export function* glide(scene: Scene, nodes: number[], share = SHARE_PER_PICTURE): Steps {
  const { x, y, isPinned } = scene;
  const { x: shownX, y: shownY } = scene.shown;
  const lag = 1 - share;
  yield* each(nodes, (node) => {
    if (isPinned[node]) return;
    shownX[node] = x[node] + ((shownX[node] - x[node]) * lag || 0);
    shownY[node] = y[node] + ((shownY[node] - y[node]) * lag || 0);
  });
  yield "picture";
}

/** A few pictures, after which nodes are shown exactly where they are. */
export function* arrive(scene: Scene, nodes: number[]): Steps {
  for (const share of ARRIVAL) yield* glide(scene, nodes, share);
}
