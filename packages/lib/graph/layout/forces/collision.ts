import { createGrid } from "../grid";
import type { Force } from "../simulation";
import { each } from "../steps";
import type { Points } from "../types";

const STIFFNESS = 0.4;

/**
 * Pushes apart those of `nodes` that are nearer to each other than `currentGap` says. With
 * `shares`, each node asks for only that much of the gap.
 */
export function collisionForce(
  points: Points,
  nodes: ArrayLike<number>,
  currentGap: () => number,
  shares?: Float64Array,
): Force {
  const { x, y } = points;
  const pushX = new Float64Array(x.length);
  const pushY = new Float64Array(x.length);

  return {
    *prepare() {
      const gap = currentGap();
      const { add, findNear, found } = createGrid(points, gap, nodes.length);
      // A node meets only those that were added before it, so each pair comes up once.
      yield* each(nodes, (node) => {
        const nodeX = x[node];
        const nodeY = y[node];
        const count = findNear(nodeX, nodeY);
        let sumX = 0;
        let sumY = 0;
        for (let at = 0; at < count; at++) {
          const other = found[at];
          const dx = nodeX - x[other];
          const dy = nodeY - y[other];
          const wanted = shares ? (gap * (shares[node] + shares[other])) / 2 : gap;
          const strength = STIFFNESS * (wanted / (Math.sqrt(dx * dx + dy * dy) || 1) - 1);
          if (strength < 0) continue;
          sumX += dx * strength;
          sumY += dy * strength;
          pushX[other] -= dx * strength;
          pushY[other] -= dy * strength;
        }
        pushX[node] = sumX;
        pushY[node] = sumY;
        add(node);
        return 8 * count;
      });
    },
    on: (bodies) => () => {
      for (let at = 0; at < bodies.length; at++) {
        const body = bodies[at];
        body.vx += pushX[body.node];
        body.vy += pushY[body.node];
      }
    },
  };
}
