import type { LayoutGraph, Placement, Points } from "./types";

/** What the stages share. They work on `x` and `y`, and what is `shown` glides after. */
export interface Scene extends Required<Placement> {
  graph: LayoutGraph;
  shown: Points;
}

const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));

/** Moves a node some way off. Successive turns point in directions that never bunch up. */
export function stepAside({ x, y }: Points, node: number, turn: number, distance: number): void {
  x[node] += distance * Math.sin(turn * GOLDEN_ANGLE);
  y[node] += distance * Math.cos(turn * GOLDEN_ANGLE);
}

/** Moves a node to its own spot in a disc, so that nodes from one point fill the disc evenly. */
export function scatter(points: Points, node: number, radius: number): void {
  stepAside(points, node, node, radius * Math.sqrt(((node + 1) * Math.SQRT2) % 1));
}
