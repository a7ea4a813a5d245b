import type { Shown } from "./filters";
import type { Graph } from "./model";

const LINKS_KEPT_PER_NODE = 3;
const MAX_LINKS_PER_NODE = 4;
const MAX_LINKS = 1500;
const ALWAYS_READABLE_LINKS = 60;

/** The shown neighbours to which a node's links are drawn. */
export type Backbone = (node: number) => number[];

function isDense({ starts, neighbours }: Graph, { nodes, isShown }: Shown): boolean {
  const limit = Math.min(nodes.length * MAX_LINKS_PER_NODE + ALWAYS_READABLE_LINKS, MAX_LINKS);
  let ends = 0;
  return nodes.some((node) => {
    for (let at = starts[node]; at < starts[node + 1]; at++) ends += isShown[neighbours[at]];
    return ends / 2 > limit;
  });
}

/** All links where they can be told apart. Otherwise each node's strongest, which show the structure. */
export function createBackbone(graph: Graph, shown: Shown): Backbone {
  const { starts, neighbours, weights, uses } = graph;
  const { isShown } = shown;
  const limit = isDense(graph, shown) ? LINKS_KEPT_PER_NODE : Infinity;
  const known = new Map<number, number[]>();

  function strongest(node: number): number[] {
    const kept: number[] = [];
    const strengths: number[] = [];
    for (let at = starts[node]; at < starts[node + 1]; at++) {
      const other = neighbours[at];
      if (!isShown[other]) continue;
      // In the order of cosine similarity, so that a name on every memory is not everyone's closest.
      const strength = (weights[at] * weights[at]) / uses[other];
      let place = kept.length;
      while (place > 0 && strengths[place - 1] < strength) place--;
      if (place >= limit) continue;
      kept.splice(place, 0, other);
      strengths.splice(place, 0, strength);
      if (kept.length > limit) kept.length = strengths.length = limit;
    }
    known.set(node, kept);
    return kept;
  }

  return (node) => known.get(node) ?? strongest(node);
}
