import type { Scene } from "../scene";
import type { Body, Force } from "../simulation";

// The middle of a hub's neighbours is known well enough from this many of them.
const MOST_LINKS = 24;

function pull({ graph, x, y }: Scene, bodies: Body[], alpha: number): void {
  const { starts, neighbours } = graph;
  for (let at = 0; at < bodies.length; at++) {
    const body = bodies[at];
    const start = starts[body.node];
    const end = starts[body.node + 1];
    if (start === end) continue;
    const stride = (((end - start - 1) / MOST_LINKS) | 0) + 1;
    let sumX = 0;
    let sumY = 0;
    let count = 0;
    for (let link = start; link < end; link += stride, count++) {
      const neighbour = neighbours[link];
      sumX += x[neighbour];
      sumY += y[neighbour];
    }
    body.vx += (sumX / count - body.x) * alpha;
    body.vy += (sumY / count - body.y) * alpha;
  }
}

/**
 * Pulls each node to the middle of its neighbours. d3's link force, with its default strengths,
 * comes to nearly the same, at the price of a square root for each link.
 */
export function linkForce(scene: Scene): Force {
  return { on: (bodies) => (alpha) => pull(scene, bodies, alpha) };
}
