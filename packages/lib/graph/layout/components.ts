import { each, type Steps } from "./steps";
import type { LayoutGraph } from "./types";

export const UNREACHED = -1;

/** Walks outwards through the nodes that are `UNREACHED` in `hops`, and lists them, nearest first. */
export function* walk(graph: LayoutGraph, start: number, hops: Int32Array): Steps<number[]> {
  const { starts, neighbours } = graph;
  const reached = [start];
  hops[start] = 0;
  yield* each(reached, (node) => {
    const end = starts[node + 1];
    for (let link = starts[node]; link < end; link++) {
      const next = neighbours[link];
      if (hops[next] !== UNREACHED) continue;
      hops[next] = hops[node] + 1;
      reached.push(next);
    }
    return end - starts[node];
  });
  return reached;
}

/** The connected pieces that remain without some nodes, largest first, each from its chief hub. */
export function* findComponents(graph: LayoutGraph, without: number[] = []): Steps<number[][]> {
  const hops = new Int32Array(graph.nodeCount).fill(UNREACHED);
  yield* each(without, (node) => void (hops[node] = 0));

  // Grouped by size, because sorting thousands of orphans at once would overrun a frame.
  const bySize = new Map<number, number[][]>();
  for (let rank = 0; rank < graph.nodeCount; rank++) {
    if (rank % 4096 === 0) yield "pause";
    if (hops[graph.ranked[rank]] !== UNREACHED) continue;
    const members = yield* walk(graph, graph.ranked[rank], hops);
    const sameSize = bySize.get(members.length) ?? [];
    bySize.set(members.length, sameSize);
    sameSize.push(members);
  }

  const components: number[][] = [];
  for (const [, sameSize] of [...bySize].sort(([a], [b]) => b - a)) {
    yield* each(sameSize, (members) => void components.push(members));
  }
  return components;
}
