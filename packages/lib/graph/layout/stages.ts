import { MAX_LABELLED_NODES } from "@/packages/constants/limits";

import { collisionForce } from "./forces/collision";
import { gravityForce } from "./forces/gravity";
import { linkForce } from "./forces/links";
import { repulsionForce } from "./forces/repulsion";
import type { Outline } from "./outline";
import type { Scene } from "./scene";
import type { Force } from "./simulation";
import { each, select, type Steps } from "./steps";
import { NODE_SPACING } from "./types";

/**
 * A small map is read whole, labels and all, so it is roomy and even, and can afford more ticks.
 * In a large one, clusters must stand apart. Maps in between get a blend.
 */
const SMALL_MAP = {
  charge: 700,
  pull: 0.22,
  mostPull: 0.32,
  gap: 2.2 * NODE_SPACING,
  patience: 2.5,
};
const LARGE_MAP = {
  charge: 240,
  pull: 0.08,
  mostPull: 0.55,
  gap: 1.25 * NODE_SPACING,
  patience: 1,
};
const MIDDLING_NODE_COUNT = 300;

const CHIEF_HUB_COUNT = 20;
const CHIEF_HUB_GAP_PER_RADIUS = 0.13;
const LEAST_HUB_SHARE = 0.38;

const ROUGH_CELLS_PER_NODE = 0.12;
const FINE_CELLS_PER_NODE = 1;

export interface Stage {
  ticks: number;
  firstAlpha: number;
  lastAlpha: number;
  forces: Force[];
}

/** Whether most of the map is new, all of it shifts a little, or only a few nodes move at all. */
export type Scope = "fresh" | "shift" | "few";

/** A large graph opens on its best-linked names alone, so these keep apart, the chief ones most. */
function* roomForHubs(scene: Scene, outline: Outline): Steps<Force> {
  const { nodeCount, ranked, isMemory } = scene.graph;
  const hubs = (yield* select(ranked, (node) => !isMemory[node])).slice(0, MAX_LABELLED_NODES);
  const shares = new Float64Array(nodeCount);
  hubs.forEach((hub, rank) => {
    shares[hub] = LEAST_HUB_SHARE + (1 - LEAST_HUB_SHARE) / (1 + rank / CHIEF_HUB_COUNT);
  });
  const gap = () => Math.max(NODE_SPACING, CHIEF_HUB_GAP_PER_RADIUS * outline.mainland.radius);
  return collisionForce(scene, hubs, gap, shares);
}

/** Links and repulsion shape the map and fade out, while collisions come in and finish it. */
export function* planStages(
  scene: Scene,
  outline: Outline,
  mainland: number[],
  scope: Scope,
): Steps<Stage[]> {
  const { nodeCount, ranked } = scene.graph;
  const smallness = 1 / (1 + (nodeCount / MIDDLING_NODE_COUNT) ** 2);
  const blend = (key: keyof typeof SMALL_MAP) =>
    LARGE_MAP[key] + (SMALL_MAP[key] - LARGE_MAP[key]) * smallness;
  function stage(ticks: number, firstAlpha: number, lastAlpha: number, forces: Force[]): Stage {
    return { ticks: Math.round(ticks * blend("patience")), firstAlpha, lastAlpha, forces };
  }

  const isOnMainland = new Uint8Array(nodeCount);
  yield* each(mainland, (node) => void (isOnMainland[node] = 1));
  const charge = blend("charge");
  const gravity = gravityForce(outline, {
    pull: blend("pull"),
    mostPull: blend("mostPull"),
    isOnMainland,
    mainlandCharge: charge * mainland.length,
    isAllIslands: mainland.length < nodeCount / 10,
  });
  const pulls = [yield* linkForce(scene, outline), gravity];
  const repulsion = repulsionForce(scene, outline, charge, FINE_CELLS_PER_NODE);
  if (scope === "few") {
    yield* repulsion.prepare();
    return [stage(10, 0.8, 0.3, [...pulls, repulsion.frozen])];
  }

  const gap = blend("gap");
  const hubCollision = yield* roomForHubs(scene, outline);
  const collision = collisionForce(scene, ranked, () => gap);
  const spreading = stage(4, 0.8, 0.3, [...pulls, repulsion, hubCollision]);
  const everyForce = [...spreading.forces, collision];
  if (scope === "shift") return [spreading, stage(6, 0.3, 0.1, everyForce)];

  // Blurred repulsion is cheap, and lets clusters pass through each other to their places.
  const blurred = repulsionForce(scene, outline, charge, ROUGH_CELLS_PER_NODE);
  return [
    stage(16, 1, 1, [...pulls, blurred]),
    spreading,
    stage(5, 0.3, 0.03, everyForce),
    stage(3, 1, 1, [hubCollision, collision]),
  ];
}
