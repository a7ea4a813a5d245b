import { linkCount } from "../links";
import { findComponents } from "./components";
import { arrive, glide } from "./glide";
import { allowedShift, findChanges, needsFreshStart, placeNewcomers } from "./growth";
import { createOutline } from "./outline";
import type { Scene } from "./scene";
import { gridWithout, seat } from "./seating";
import { createSimulation } from "./simulation";
import { sketch } from "./sketch";
import { planStages, type Scope } from "./stages";
import { each, select, type Steps } from "./steps";
import { UNSETTLED } from "./types";

function scopeOf(nodeCount: number, unsettledCount: number, moverCount: number): Scope {
  if (unsettledCount > nodeCount / 2) return "fresh";
  return moverCount > nodeCount / 20 ? "shift" : "few";
}

/** Brings the map to rest, from nothing or from the positions that it has. */
export function* settle(scene: Scene): Steps {
  const { graph, isPinned, settledLinks } = scene;
  const changes = yield* findChanges(scene);
  if (changes.unsettledCount === 0) return;

  const components = yield* findComponents(graph);
  const [mainland] = components;
  if (needsFreshStart(changes, graph.nodeCount)) {
    settledLinks.fill(UNSETTLED);
    yield* sketch(scene, components);
  } else yield* placeNewcomers(scene, components, changes.newcomers);

  const outline = createOutline(scene, mainland);
  const leash = allowedShift(changes, Math.max(outline.mainland.radius, outline.extent / 2));
  const isUnsettled = (node: number) => settledLinks[node] === UNSETTLED;
  const unsettled = yield* select(graph.ranked, isUnsettled);
  const shifting = leash > 0 ? yield* select(graph.ranked, (node) => !isUnsettled(node)) : [];
  // They are seated in this order too, so a newcomer never takes an older node's spot.
  const movers = shifting.concat(unsettled);

  const scope = scopeOf(graph.nodeCount, unsettled.length, movers.length);
  const stages = yield* planStages(scene, outline, mainland, scope);
  const simulation = yield* createSimulation(scene, movers, leash);
  for (const { ticks, firstAlpha, lastAlpha, forces } of stages) {
    for (let tick = 0; tick < ticks; tick++) {
      outline.update();
      yield* simulation.tick(firstAlpha * (lastAlpha / firstAlpha) ** (tick / ticks), forces);
      yield* glide(scene, movers);
    }
  }

  const unpinned = yield* select(movers, (node) => !isPinned[node]);
  yield* seat(scene, yield* gridWithout(scene, unpinned), unpinned);
  yield* arrive(scene, movers);
  yield* each(movers, (node) => void (settledLinks[node] = linkCount(graph, node)));
}
