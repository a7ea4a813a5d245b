import { forceSimulation, type Simulation } from "d3-force";

import type { Scene } from "./scene";
import type { Steps } from "./steps";
import { UNSETTLED, type Points } from "./types";

const BATCH_SIZE = 128;

export interface Body {
  node: number;
  x: number;
  y: number;
  vx: number;
  vy: number;
}

export interface Force {
  /** Looks at the whole map, once before each tick. */
  prepare?(): Steps;
  /** Makes the d3 force for one batch. */
  on(bodies: Body[]): (alpha: number) => void;
}

export interface SlicedSimulation {
  tick(alpha: number, forces: Force[]): Steps;
}

type Batch = Simulation<Body, undefined>;

function halt(body: Body, x: number, y: number): void {
  body.x = x;
  body.y = y;
  body.vx = body.vy = 0;
}

/** Copies bodies to the scene. Nodes that had settled before stay within `leash` of home. */
function publish(scene: Scene, bodies: Body[], home: Points, leash: number): void {
  const { x, y, shown, isPinned, settledLinks } = scene;
  for (let at = 0; at < bodies.length; at++) {
    const body = bodies[at];
    const { node } = body;
    if (isPinned[node]) halt(body, shown.x[node], shown.y[node]);
    else if (settledLinks[node] !== UNSETTLED) {
      const dx = body.x - home.x[node];
      const dy = body.y - home.y[node];
      const allowed = leash / Math.sqrt(dx * dx + dy * dy);
      if (allowed < 1) halt(body, home.x[node] + dx * allowed, home.y[node] + dy * allowed);
    }
    x[node] = body.x;
    y[node] = body.y;
  }
}

/**
 * A tick of d3's simulation cannot be interrupted, so each small batch of nodes has its own. Forces
 * read the scene, which changes only after every batch has ticked, so the batches act as one.
 */
export function* createSimulation(
  scene: Scene,
  nodes: number[],
  leash: number,
): Steps<SlicedSimulation> {
  const home: Points = { x: scene.x.slice(), y: scene.y.slice() };
  const toBody = (node: number): Body => ({ node, x: home.x[node], y: home.y[node], vx: 0, vy: 0 });
  const batches: Batch[] = [];
  for (let from = 0; from < nodes.length; from += BATCH_SIZE) {
    const bodies = nodes.slice(from, from + BATCH_SIZE).map(toBody);
    batches.push(forceSimulation(bodies).stop().alphaDecay(0));
    yield "pause";
  }

  let pluggedIn: Force[] = [];
  return {
    *tick(alpha, forces) {
      for (const force of forces) if (force.prepare) yield* force.prepare();
      for (const batch of batches) {
        if (forces !== pluggedIn) {
          pluggedIn.forEach((_, slot) => batch.force(`${slot}`, null));
          forces.forEach((force, slot) => batch.force(`${slot}`, force.on(batch.nodes())));
        }
        batch.alpha(alpha).tick();
        yield "pause";
      }
      pluggedIn = forces;
      for (const batch of batches) {
        publish(scene, batch.nodes(), home, leash);
        yield "pause";
      }
    },
  };
}
