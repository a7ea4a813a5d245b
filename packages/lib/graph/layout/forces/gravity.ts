import type { Outline } from "../outline";
import type { Force } from "../simulation";
import { each, type Steps } from "../steps";

const ON_MAINLAND = 0.1;
const MOST_ON_ISLANDS = 0.6;
const COAST = 1.1;
const CENTRING = 0.3;
// Herds islands above and below the mainland, where an upright screen has room.
const SIDEWAYS = 1.15;

/**
 * Pulls towards the origin. Islands and orphans would fly to a far ring, so they are pulled just
 * as hard as the mainland repels at its coast, and come to rest there.
 */
export function* gravityForce(
  outline: Outline,
  mainland: number[],
  charges: Float64Array,
): Steps<Force> {
  const isOnMainland = new Uint8Array(charges.length);
  let mainlandCharge = 0;
  yield* each(mainland, (node) => {
    isOnMainland[node] = 1;
    mainlandCharge += charges[node];
  });

  return {
    on: (bodies) => (alpha) => {
      const { x, y, radius } = outline.mainland;
      const atCoast = Math.min(mainlandCharge / (COAST * radius) ** 2, MOST_ON_ISLANDS);
      const onIslands = alpha * Math.max(atCoast, ON_MAINLAND);
      const onMainland = alpha * ON_MAINLAND;
      const centringX = alpha * CENTRING * x;
      const centringY = alpha * CENTRING * y;
      for (let at = 0; at < bodies.length; at++) {
        const body = bodies[at];
        if (isOnMainland[body.node]) {
          body.vx -= body.x * onMainland + centringX;
          body.vy -= body.y * onMainland + centringY;
        } else {
          body.vx -= body.x * onIslands * SIDEWAYS;
          body.vy -= (body.y * onIslands) / SIDEWAYS;
        }
      }
    },
  };
}
