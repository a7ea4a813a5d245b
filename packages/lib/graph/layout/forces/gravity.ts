import type { Outline } from "../outline";
import type { Force } from "../simulation";

const COAST = 1.05;
// A phone is held upright, so the map is squeezed from the sides. Islands are squeezed harder,
// which herds them above and below the mainland.
const MAINLAND_SQUEEZE = 0.25;
const ISLAND_SQUEEZE = 0.3;

export interface Gravity {
  /** On the mainland; islands get from this up to `mostPull`. */
  pull: number;
  mostPull: number;
  /** 1 for each node of the largest component. */
  isOnMainland: Uint8Array;
  mainlandCharge: number;
}

/**
 * Pulls towards the origin. Islands and orphans would fly to a far ring, so they are pulled just
 * as hard as the mainland repels at its coast, and come to rest there.
 */
export function gravityForce(outline: Outline, gravity: Gravity): Force {
  const { pull, mostPull, isOnMainland, mainlandCharge } = gravity;
  return {
    on: (bodies) => (alpha) => {
      const { x, y, radius } = outline.mainland;
      const atCoast = Math.max(pull, Math.min(mainlandCharge / (COAST * radius) ** 2, mostPull));
      const mainlandX = alpha * (pull + atCoast * MAINLAND_SQUEEZE);
      const mainlandY = alpha * pull;
      const islandX = alpha * atCoast * (1 + ISLAND_SQUEEZE / 2);
      const islandY = alpha * atCoast * (1 - ISLAND_SQUEEZE / 2);
      // Or a small mainland would float up out of a sea of islands.
      const centringX = alpha * atCoast * x;
      const centringY = alpha * atCoast * y;
      for (let at = 0; at < bodies.length; at++) {
        const body = bodies[at];
        if (isOnMainland[body.node]) {
          body.vx -= body.x * mainlandX + centringX;
          body.vy -= body.y * mainlandY + centringY;
        } else {
          body.vx -= body.x * islandX;
          body.vy -= body.y * islandY;
        }
      }
    },
  };
}
