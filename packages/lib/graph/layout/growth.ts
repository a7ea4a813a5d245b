import { linkCount, neighboursOf } from "../links";
import { findComponents } from "./components";
import { createOutline } from "./outline";
import { scatter, stepAside, type Scene } from "./scene";
import { each, type Steps } from "./steps";
import { NODE_SPACING, UNSETTLED } from "./types";

const FEWEST_FOR_A_FRESH_START = 30;
// A larger island is a part of the map that the owner knows, so it stays, at the price of a long link.
const LARGEST_TOWED_ISLAND = 12;
const NEAR_ENOUGH = 6 * NODE_SPACING;

const GROWTH_BETWEEN_SHIFTS = 0.004;
const LEAST_SHIFT = 0.003;
const MOST_SHIFT_PER_MEMORY = 0.9 * NODE_SPACING;
const GROWN_NOTEBOOK = 300;
const SUDDEN_GROWTH = 0.04;

/** How the graph differs from the one that its positions were made for. */
export interface Changes {
  /** Nodes without a position, and memories that have gained links. */
  newcomers: number[];
  /** The newcomers, and nodes that an earlier layout left on their way. */
  unsettledCount: number;
  unsettledMemories: number;
  memories: number;
  /** Of the nodes that have links. Orphans give a map no shape that is worth keeping. */
  linked: { old: number; new: number };
}

export function* findChanges({ graph, x, y, isPinned, settledLinks }: Scene): Steps<Changes> {
  const changes: Changes = {
    newcomers: [],
    unsettledCount: 0,
    unsettledMemories: 0,
    memories: 0,
    linked: { old: 0, new: 0 },
  };
  yield* each(graph.ranked, (node) => {
    const isMemory = graph.isMemory[node];
    const links = linkCount(graph, node);
    const isPlaced = !Number.isNaN(x[node] + y[node]);
    const isOnItsWay = settledLinks[node] === UNSETTLED;
    const isRelinked = isMemory && !isOnItsWay && links > settledLinks[node];
    const isNewcomer = !isPlaced || (isRelinked && !isPinned[node]);
    changes.memories += isMemory;
    if (links > 0) changes.linked[isNewcomer ? "new" : "old"]++;
    settledLinks[node] = links;
    if (!isNewcomer && (!isOnItsWay || isPinned[node])) return;

    isPinned[node] = 0;
    settledLinks[node] = UNSETTLED;
    changes.unsettledCount++;
    changes.unsettledMemories += isMemory;
    if (isNewcomer) changes.newcomers.push(node);
  });
  return changes;
}

/** True where so much is new, as after a restore, that the old positions would only be in the way. */
export function needsFreshStart({ newcomers, linked }: Changes, nodeCount: number): boolean {
  const isMostlyNew = linked.new > Math.max(linked.old, FEWEST_FOR_A_FRESH_START);
  return isMostlyNew || newcomers.length === nodeCount;
}

/**
 * How far settled nodes may shift to make room. A young map is still finding its shape. A grown
 * one shifts too little to see, and only every so many memories, which is just enough for it to
 * widen as fast as it fills.
 */
export function allowedShift({ memories, unsettledMemories }: Changes, radius: number): number {
  const shiftsBy = (count: number) => Math.floor(Math.log(count) / GROWTH_BETWEEN_SHIFTS);
  if (shiftsBy(memories) === shiftsBy(memories - unsettledMemories)) return 0;
  const growth = unsettledMemories / memories;
  const youth = Math.max(0, 1 - memories / GROWN_NOTEBOOK);
  const share = LEAST_SHIFT + 2 * growth * youth + 2 * Math.max(0, growth - SUDDEN_GROWTH);
  return Math.min(share * (radius + NODE_SPACING), unsettledMemories * MOST_SHIFT_PER_MEMORY);
}

/** The nodes of small islands that newcomers have joined to something larger. */
function* findTowed(scene: Scene, components: number[][], newcomers: number[]): Steps<number[]> {
  const componentOf = new Int32Array(scene.graph.nodeCount);
  for (const [component, members] of components.entries()) {
    yield* each(members, (node) => void (componentOf[node] = component));
  }
  const isAnchored = new Uint8Array(components.length);
  const towed: number[] = [];
  yield* each(yield* findComponents(scene.graph, newcomers), (island) => {
    const component = componentOf[island[0]];
    const isTowed = isAnchored[component] && island.length <= LARGEST_TOWED_ISLAND;
    if (isTowed && !island.some((node) => scene.isPinned[node])) towed.push(...island);
    isAnchored[component] = 1;
  });
  return towed;
}

/** Puts newcomers amid their neighbours, working out from the map, and new islands on its rim. */
export function* placeNewcomers(scene: Scene, components: number[][], newcomers: number[]): Steps {
  const { graph, x, y, settledLinks } = scene;
  const rim = createOutline(scene, []).extent + NODE_SPACING;
  const waiting = newcomers.concat(yield* findTowed(scene, components, newcomers));
  const elbowRoom = NODE_SPACING * (1 + Math.sqrt(waiting.length) / 8);
  const isWaiting = new Uint8Array(graph.nodeCount);
  yield* each(waiting, (node) => {
    isWaiting[node] = 1;
    settledLinks[node] = UNSETTLED;
  });

  const queue: number[] = [];
  const isQueued = new Uint8Array(graph.nodeCount);
  function enqueue(node: number): void {
    if (!isQueued[node]) queue.push(node);
    isQueued[node] = 1;
  }
  yield* each(waiting, (node) => {
    if (neighboursOf(graph, node).some((other) => !isWaiting[other])) enqueue(node);
    return linkCount(graph, node);
  });
  yield* each(components, (members) => {
    if (members.every((node) => isWaiting[node])) enqueue(members[0]);
    return members.length;
  });

  yield* each(queue, (node) => {
    let sumX = 0;
    let sumY = 0;
    let count = 0;
    for (const other of neighboursOf(graph, node)) {
      if (isWaiting[other]) enqueue(other);
      else {
        sumX += x[other];
        sumY += y[other];
        count++;
      }
    }
    const isNear = Math.hypot(x[node] - sumX / count, y[node] - sumY / count) < NEAR_ENOUGH;
    if (count === 0) {
      x[node] = y[node] = 0;
      stepAside(scene, node, graph.nodeCount + node, rim);
    } else if (!isNear) {
      x[node] = sumX / count;
      y[node] = sumY / count;
      scatter(scene, node, elbowRoom);
    }
    isWaiting[node] = 0;
    return 4 * linkCount(graph, node);
  });
}
