import { findComponents } from "./components";
import { collisionForce } from "./forces/collision";
import { gravityForce } from "./forces/gravity";
import { linkForce } from "./forces/links";
import { repulsionForce } from "./forces/repulsion";
import { arrive, glide } from "./glide";
import { allowedShift, findChanges, placeNewcomers } from "./growth";
import { createOutline } from "./outline";
import type { Scene } from "./scene";
import { gridWithout, seat } from "./seating";
import { createSimulation, type Force } from "./simulation";
import { sketch } from "./sketch";
import { each, type Steps } from "./steps";
import { NODE_SPACING, UNSETTLED } from "./types";

const FEWEST_FOR_A_FRESH_START = 30;
const CHARGE = 330;
const HUB_COUNT = 300;
const HUB_CHARGE = 0.3;
const HUB_GAP = 1.1;
const GAP = 1.25;
const T1 = 14;
const T2 = 10;
const T3 = 6;
const T4 = 3;
const A1 = 1;
const A2 = 0.8;
const A3 = 0.3;
const A4 = 0.03;
const C1 = 0.25;
const C2 = 1.5;

interface Stage {
  ticks: number;
  alpha: [first: number, last: number];
  forces: Force[];
}

/** Brings the map to rest, from nothing or from the positions that it has. */
export function* settle(scene: Scene): Steps {
  const { graph, isPinned, settledLinks } = scene;
  const changes = yield* findChanges(scene);
  if (changes.unsettledCount === 0) return;

  const components = yield* findComponents(graph);
  const oldCount = graph.nodeCount - changes.newcomers.length;
  if (oldCount === 0 || changes.newcomers.length > Math.max(oldCount, FEWEST_FOR_A_FRESH_START)) {
    settledLinks.fill(UNSETTLED);
    yield* sketch(scene, components);
  } else yield* placeNewcomers(scene, components, changes.newcomers);

  const outline = createOutline(scene, components[0]);
  const leash = allowedShift(changes) * Math.max(outline.mainland.radius, 4 * NODE_SPACING);
  const shifting: number[] = [];
  const unsettled: number[] = [];
  const hubs: number[] = [];
  yield* each(graph.ranked, (node) => {
    if (hubs.length < HUB_COUNT && !graph.isMemory[node]) hubs.push(node);
    if (settledLinks[node] === UNSETTLED) unsettled.push(node);
    else if (leash > 0) shifting.push(node);
  });
  const movers = shifting.concat(unsettled);

  const roominess = 1 + 300 / (graph.nodeCount + 100);
  const charges = new Float64Array(graph.nodeCount).fill(CHARGE * roominess);
  for (const hub of hubs) charges[hub] *= 1 + (HUB_CHARGE * graph.nodeCount) / HUB_COUNT;
  const links = linkForce(scene);
  const gravity = yield* gravityForce(outline, components[0], charges);
  const rough = repulsionForce(scene, outline, charges, C1);
  const fine = repulsionForce(scene, outline, charges, C2);
  const collision = collisionForce(
    scene,
    graph.ranked,
    () => GAP * NODE_SPACING * Math.sqrt(roominess),
  );
  const hubRoom = collisionForce(
    scene,
    hubs,
    () => 1 + (HUB_GAP * outline.mainland.radius) / Math.sqrt(HUB_COUNT),
  );
  const care = Math.min(Math.max(750 / graph.nodeCount, 1), 2.5);

  let stages: Stage[] = [
    { ticks: T1, alpha: [A1, A1], forces: [links, gravity, rough] },
    { ticks: T2, alpha: [A2, A3], forces: [links, gravity, fine, hubRoom] },
    { ticks: T3, alpha: [A3, A4], forces: [links, gravity, fine, hubRoom, collision] },
    { ticks: T4, alpha: [1, 1], forces: [hubRoom, collision] },
  ];
  if (unsettled.length < graph.nodeCount / 2) stages.shift();
  if (movers.length < graph.nodeCount / 20) {
    yield* fine.prepare();
    stages = [{ ticks: T2, alpha: [A2, A4], forces: [links, gravity, fine.frozenFor(movers)] }];
  }

  const simulation = yield* createSimulation(scene, movers, leash);
  for (const { ticks, alpha, forces } of stages) {
    const count = Math.round(ticks * care);
    for (let tick = 0; tick < count; tick++) {
      outline.update();
      yield* simulation.tick(alpha[0] * (alpha[1] / alpha[0]) ** (tick / count), forces);
      yield* glide(scene, movers);
    }
  }

  const standing: number[] = [];
  yield* each(movers, (node) => void (isPinned[node] || standing.push(node)));
  yield* seat(scene, yield* gridWithout(scene, standing), standing);
  yield* arrive(scene, movers);
  yield* each(
    movers,
    (node) => void (settledLinks[node] = graph.starts[node + 1] - graph.starts[node]),
  );
}
