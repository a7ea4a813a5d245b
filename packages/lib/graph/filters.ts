import { MAX_LABELLED_NODES } from "@/packages/constants/limits";

import { linkCount, neighboursOf } from "./links";
import type { Graph, NodeKind } from "./model";

const MAX_REVEALED_NEIGHBOURS = 40;
const STEPS_PER_DECADE = [1, 1.5, 2, 3, 4, 5, 7];

export interface GraphFilter {
  kinds: Record<NodeKind, boolean>;
  /** Counted on the whole graph, so hiding one node never hides another. */
  minLinks: number;
}

export interface Shown {
  /** The best linked first. */
  nodes: Int32Array;
  isShown: Uint8Array;
}

export const EVERYTHING: GraphFilter = {
  kinds: { memory: true, tag: true, entity: true },
  minLinks: 0,
};
const NO_KINDS = { memory: false, tag: false, entity: false };
const NAMES_ONLY = { ...EVERYTHING.kinds, memory: false };

function isOfKinds({ names }: Graph, node: number, kinds: GraphFilter["kinds"]): boolean {
  if (node >= names.length) return kinds.memory;
  return (kinds.tag && names[node].isTag) || (kinds.entity && names[node].entityKind !== null);
}

/** The nodes within so many hops of one, the best linked first. */
export function nodesAround(graph: Graph, centre: number, hops: number): Int32Array {
  const { starts, neighbours } = graph;
  const isReached = new Uint8Array(graph.nodeCount);
  isReached[centre] = 1;
  let frontier = [centre];
  for (let hop = 0; hop < hops; hop++) {
    const next: number[] = [];
    for (const node of frontier) {
      for (let at = starts[node]; at < starts[node + 1]; at++) {
        if (!isReached[neighbours[at]]) next.push(neighbours[at]);
        isReached[neighbours[at]] = 1;
      }
    }
    frontier = next;
  }
  return graph.ranked.filter((node) => isReached[node]);
}

/** `scope` is ranked: the whole graph, or the part in focus. */
export function applyFilter(graph: Graph, scope: Int32Array, filter: GraphFilter): Shown {
  const isShown = new Uint8Array(graph.nodeCount);
  const nodes = new Int32Array(scope.length);
  let count = 0;
  for (let at = 0; at < scope.length && linkCount(graph, scope[at]) >= filter.minLinks; at++) {
    if (!isOfKinds(graph, scope[at], filter.kinds)) continue;
    isShown[scope[at]] = 1;
    nodes[count++] = scope[at];
  }
  return { nodes: nodes.subarray(0, count), isShown };
}

/** Everything where that can be read; otherwise the names, from the lowest link count that fits. */
export function openingFilter(graph: Graph, scope: Int32Array): GraphFilter {
  if (scope.length <= MAX_LABELLED_NODES) return EVERYTHING;
  const counts: number[] = [];
  for (let at = 0; at < scope.length && counts.length <= MAX_LABELLED_NODES; at++) {
    if (!graph.isMemory[scope[at]]) counts.push(linkCount(graph, scope[at]));
  }
  // Hiding the memories would leave no map to look at.
  if (counts.length < 2) return EVERYTHING;
  if (counts.length <= MAX_LABELLED_NODES) return { kinds: NAMES_ONLY, minLinks: 0 };
  // Where the best linked are all tied, too many is better than none.
  return { kinds: NAMES_ONLY, minLinks: Math.min(counts[MAX_LABELLED_NODES] + 1, counts[0]) };
}

/** Turning on a kind that the link count would wholly hide drops that count, so the chip does something. */
export function toggleKind(
  graph: Graph,
  scope: Int32Array,
  filter: GraphFilter,
  kind: NodeKind,
): GraphFilter {
  const kinds = { ...filter.kinds, [kind]: !filter.kinds[kind] };
  const onlyThis = { ...NO_KINDS, [kind]: true };
  const best = kinds[kind] ? scope.find((node) => isOfKinds(graph, node, onlyThis)) : undefined;
  const isAllHidden = best !== undefined && linkCount(graph, best) < filter.minLinks;
  return { kinds, minLinks: isAllHidden ? 0 : filter.minLinks };
}

/** The next link count up or down: 0, 1, 2, 3, 4, 5, 7, 10, 15, 20, 30 and so on. */
export function stepLinks(minLinks: number, direction: 1 | -1): number {
  let below = 0;
  for (let decade = 1; ; decade *= 10) {
    for (const step of STEPS_PER_DECADE) {
      const count = Math.ceil(step * decade);
      if (count > minLinks) return direction === 1 ? count : below;
      if (count < minLinks) below = count;
    }
  }
}

/** A node's neighbours: names before memories, the closest names and the latest memories first. */
export function rankNeighbours(graph: Graph, node: number): number[] {
  const neighbours = neighboursOf(graph, node);
  const weights = graph.weights.subarray(graph.starts[node]);
  const names: number[] = [];
  const memories: number[] = [];
  neighbours.forEach((other, at) =>
    graph.isMemory[other] ? memories.push(other) : names.push(at),
  );
  const links = (at: number) => linkCount(graph, neighbours[at]);
  names.sort((one, other) => weights[other] - weights[one] || links(other) - links(one));
  const latestFirst = Array.from(new Int32Array(memories).sort().reverse());
  return names.map((at) => neighbours[at]).concat(latestFirst);
}

/** A node that was found or hopped to shows despite the filter, and brings its closest neighbours. */
export function withSelection(graph: Graph, shown: Shown, selected: number | undefined): Shown {
  if (selected === undefined || shown.isShown[selected]) return shown;
  const isShown = shown.isShown.slice();
  isShown[selected] = 1;
  for (const node of rankNeighbours(graph, selected).slice(0, MAX_REVEALED_NEIGHBOURS)) {
    isShown[node] = 1;
  }
  return { nodes: graph.ranked.filter((node) => isShown[node]), isShown };
}
