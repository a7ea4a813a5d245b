import { linkCount, neighboursOf } from "../links";
import { arrive, glide } from "./glide";
import type { Grid } from "./grid";
import type { Scene } from "./scene";
import { seat } from "./seating";
import { each, sampleOf, type Steps } from "./steps";
import { NODE_SPACING } from "./types";

const MOST_FOLLOWERS = 500;
const LEAST_SHARE = 0.02;
const SLACK = 2 * NODE_SPACING;
const PICTURES_BEFORE_RESTING = 8;

/** A node that goes some share of the way that the leader goes. */
interface Follower {
  node: number;
  share: number;
  fromX: number;
  fromY: number;
}

/**
 * The leader, its neighbours, and the leaves on those. A node lies in the middle of its links, so
 * one with four follows by a quarter.
 */
function* findFollowers({ graph, x, y, isPinned }: Scene, leader: number): Steps<Follower[]> {
  const follower = (node: number, share: number) => ({
    node,
    share,
    fromX: x[node],
    fromY: y[node],
  });
  const followers = [follower(leader, 1)];
  yield* each(sampleOf(neighboursOf(graph, leader), MOST_FOLLOWERS), (node) => {
    const links = linkCount(graph, node);
    if (isPinned[node] || 1 / links < LEAST_SHARE) return;
    const leaves = neighboursOf(graph, node).filter(
      (leaf) => leaf !== leader && !isPinned[leaf] && linkCount(graph, leaf) === 1,
    );
    for (const taken of [node, ...leaves]) followers.push(follower(taken, 1 / links));
    return 4 * links;
  });
  return followers;
}

function lead({ x, y }: Scene, followers: Follower[], dx: number, dy: number): void {
  for (const { node, share, fromX, fromY } of followers) {
    x[node] = fromX + share * dx;
    y[node] = fromY + share * dy;
  }
}

/** Follows a held node, which is shown under the finger, until it has lain still for a moment. */
export function* drag(scene: Scene, grid: Grid, held: number): Steps {
  const { x, y, shown, isPinned } = scene;
  const [{ fromX, fromY }, ...followers] = yield* findFollowers(scene, held);
  const moving = followers.map(({ node }) => node);
  yield* each([held, ...moving], grid.remove);

  for (let still = 0; still < PICTURES_BEFORE_RESTING; still++) {
    if (x[held] !== shown.x[held] || y[held] !== shown.y[held]) still = 0;
    x[held] = shown.x[held];
    y[held] = shown.y[held];
    lead(scene, followers, x[held] - fromX, y[held] - fromY);
    yield* glide(scene, moving);
  }

  const underneath = grid.found.slice(0, grid.findNear(x[held], y[held]));
  const evicted = [...underneath].filter((node) => !isPinned[node]);
  evicted.forEach(grid.remove);
  grid.add(held);
  yield* seat(scene, grid, [...evicted, ...moving]);
  yield* arrive(scene, [...evicted, ...moving]);
}

/** Undoes a drag: takes a node to where it lies amid its neighbours once they have followed it. */
export function* sendBack(scene: Scene, grid: Grid, released: number): Steps {
  const { graph, x, y } = scene;
  const followers = yield* findFollowers(scene, released);
  const shares = new Map(followers.map(({ node, share }) => [node, share]));
  let pullX = 0;
  let pullY = 0;
  let resistance = 0;
  for (const node of sampleOf(neighboursOf(graph, released), MOST_FOLLOWERS)) {
    // A leaf goes all the way along, so it says nothing about where to go.
    if (shares.get(node) === 1) continue;
    pullX += x[node] - x[released];
    pullY += y[node] - y[released];
    resistance += 1 - (shares.get(node) ?? 0);
  }
  const tautness = 1 - SLACK / Math.hypot(pullX, pullY);
  const stride = tautness > 0 ? tautness / resistance : 0;

  const moving = followers.map(({ node }) => node);
  yield* each(moving, grid.remove);
  lead(scene, followers, pullX * stride, pullY * stride);
  yield* seat(scene, grid, moving);
  yield* arrive(scene, moving);
}
