import type { Adjacency } from "../links";

/** Nodes are numbered from 0, and link `i` joins `sources[i]` to `targets[i]`, once. */
export interface LayoutGraph extends Adjacency {
  nodeCount: number;
  /** 1 for a memory, 0 for a tag or an entity. Memories never link to each other. */
  isMemory: Uint8Array;
  sources: Int32Array;
  targets: Int32Array;
  /** Every node, the best linked first. */
  ranked: Int32Array;
}

export interface Points {
  x: Float64Array;
  y: Float64Array;
}

/** Positions from an earlier layout. A node that has none has NaN. */
export interface Placement extends Points {
  /** 1 for a node that the owner placed; the layout never moves it. */
  isPinned: Uint8Array;
  /**
   * How many links each node had when it came to rest, or `UNSETTLED`. A memory that has gained
   * links since is placed anew. Without this, every node that has a position counts as settled.
   */
  settledLinks?: Int32Array;
}

/** Its arrays change in place. Neighbouring nodes end up about `NODE_SPACING` apart or more. */
export interface Layout extends Required<Placement> {
  /** True once every node has a position worth drawing, well before it has settled. */
  isDrawable(): boolean;
  /**
   * Works for about this long, also on a huge graph, and says whether more remains. It returns
   * sooner when it has a new picture, so that a call each frame makes an animation.
   */
  advance(budgetMs: number): boolean;
  /** Pins a node at a point. Its neighbours give way on later calls of `advance`; the rest stay. */
  hold(node: number, x: number, y: number): void;
  /** Unpins a node, which then finds its way back to its neighbours. */
  release(node: number): void;
}

export const NODE_SPACING = 24;

/** In `settledLinks`, a node that is still on its way. */
export const UNSETTLED = -1;
