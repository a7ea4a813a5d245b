import { linkCount } from "../../links";
import type { Outline } from "../outline";
import type { Scene } from "../scene";
import type { Body, Force } from "../simulation";
import { each, type Steps } from "../steps";
import { NODE_SPACING } from "../types";

// The middle of a hub's neighbours is known well enough from this many of them.
const MOST_LINKS = 48;
const LEAST_SLACK_LENGTH = 8 * NODE_SPACING;
const SLACK_PER_RADIUS = 0.7;

interface Springs {
  /** How much each node counts with its neighbours. */
  weights: Float64Array;
  /** A link of this length counts half. */
  slackLength: number;
}

function pull({ graph, x, y }: Scene, springs: Springs, bodies: Body[], alpha: number): void {
  const { starts, neighbours } = graph;
  const { weights, slackLength } = springs;
  const squaredSlack = slackLength * slackLength;
  for (let at = 0; at < bodies.length; at++) {
    const body = bodies[at];
    const { node, x: bodyX, y: bodyY } = body;
    const start = starts[node];
    const end = starts[node + 1];
    const count = end - start;
    if (count === 0) continue;
    const stride = count > MOST_LINKS ? Math.ceil(count / MOST_LINKS) : 1;
    let sumX = 0;
    let sumY = 0;
    let total = 0;
    for (let link = start; link < end; link += stride) {
      const neighbour = neighbours[link];
      const dx = x[neighbour] - bodyX;
      const dy = y[neighbour] - bodyY;
      const weight = weights[neighbour] / (squaredSlack + dx * dx + dy * dy);
      sumX += weight * dx;
      sumY += weight * dy;
      total += weight;
    }
    const strength = alpha / total;
    body.vx += sumX * strength;
    body.vy += sumY * strength;
  }
}

/**
 * Pulls each node to the middle of its neighbours, as d3's link force nearly does. Near and
 * well-linked ones count for more, so one stray tag does not draw a memory out of its cluster.
 */
export function* linkForce(scene: Scene, outline: Outline): Steps<Force> {
  const { graph } = scene;
  const weights = new Float64Array(graph.nodeCount);
  yield* each(graph.ranked, (node) => void (weights[node] = linkCount(graph, node) ** 0.25));
  return {
    on: (bodies) => (alpha) => {
      const slackLength = SLACK_PER_RADIUS * outline.mainland.radius + LEAST_SLACK_LENGTH;
      pull(scene, { weights, slackLength }, bodies, alpha);
    },
  };
}
