import { forceSimulation, type Simulation } from "d3-force";

import type { Scene } from "./scene";
import type { Steps } from "./steps";
import { UNSETTLED } from "./types";

const BATCH_SIZE = 128;
const VELOCITY_DECAY = 0.3;

export interface Body {
  node: number;
  x: number;
  y: number;
  vx: number;
  vy: number;
  homeX: number;
  homeY: number;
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

interface Batch {
  bodies: Body[];
  simulation: Simulation<Body, undefined>;
  forces: Force[];
}

/** Copies bodies to the scene. Nodes that had settled before stay within `leash` of home. */
function publish(scene: Scene, bodies: Body[], leash: number): void {
  const { x, y, shown, isPinned, settledLinks } = scene;
  for (let at = 0; at < bodies.length; at++) {
    const body = bodies[at];
    const { node } = body;
    if (isPinned[node]) {
      body.x = shown.x[node];
      body.y = shown.y[node];
      body.vx = body.vy = 0;
    } else if (settledLinks[node] !== UNSETTLED) {
      const dx = body.x - body.homeX;
      const dy = body.y - body.homeY;
      const allowed = leash / Math.sqrt(dx * dx + dy * dy);
      if (allowed < 1) {
        body.x = body.homeX + dx * allowed;
        body.y = body.homeY + dy * allowed;
        body.vx = body.vy = 0;
      }
    }
    x[node] = body.x;
    y[node] = body.y;
  }
}

/** A tick of d3's simulation cannot be interrupted, so each small batch of nodes has its own. */
export function* createSimulation(
  scene: Scene,
  nodes: number[],
  leash: number,
): Steps<SlicedSimulation> {
  const batches: Batch[] = [];
  for (let from = 0; from < nodes.length; from += BATCH_SIZE) {
    const bodies = nodes.slice(from, from + BATCH_SIZE).map((node): Body => {
      const x = scene.x[node];
      const y = scene.y[node];
      return { node, x, y, vx: 0, vy: 0, homeX: x, homeY: y };
    });
    const simulation = forceSimulation(bodies).stop().alphaDecay(0).velocityDecay(VELOCITY_DECAY);
    batches.push({ bodies, simulation, forces: [] });
    yield "pause";
  }

  function plugIn(batch: Batch, forces: Force[]): void {
    batch.forces.forEach((_, slot) => batch.simulation.force(`${slot}`, null));
    forces.forEach((force, slot) => batch.simulation.force(`${slot}`, force.on(batch.bodies)));
    batch.forces = forces;
  }

  return {
    *tick(alpha, forces) {
      for (const force of forces) if (force.prepare) yield* force.prepare();
      for (const batch of batches) {
        if (batch.forces !== forces) plugIn(batch, forces);
        batch.simulation.alpha(alpha).tick();
        publish(scene, batch.bodies, leash);
        yield "pause";
      }
    },
  };
}
