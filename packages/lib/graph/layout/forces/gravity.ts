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
  /** True where even the largest component is too small to set the scale for the rest. */
  isAllIslands: boolean;
}

/**
 * Pulls towards the origin. Islands and orphans would fly to a far ring, so they are pulled just
 * as hard as the mainland repels at its coast, and come to rest there.
 */
export function gravityForce(outline: Outline, gravity: Gravity): Force {
  const { pull, mostPull, isOnMainland, mainlandCharge, isAllIslands } = gravity;
  return {
    on: (bodies) => (alpha) => {
      const { x, y, radius } = outline.mainland;
      const repulsion = mainlandCharge / (COAST * radius) ** 2;
      const atCoast = isAllIslands ? mostPull : Math.max(pull, Math.min(repulsion, mostPull));
      const mainlandX = alpha * (pull + atCoast * MAINLAND_SQUEEZE);
      const mainlandY = alpha * pull;
      const islandX = alpha * atCoast * (1 + ISLAND_SQUEEZE / 2);
      const islandY = alpha * atCoast * (1 - ISLAND_SQUEEZE / 2);
      // The mainland as a whole is pulled as an island is. A small one would otherwise float out
      // of a sea of islands, and an island that outgrew it would get a jolt.
      const centringX = (islandX - mainlandX) * x;
      const centringY = (islandY - mainlandY) * y;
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
