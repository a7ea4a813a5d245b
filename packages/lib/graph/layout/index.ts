import { forceCenter, forceLink, forceManyBody, forceSimulation } from "d3-force";
import type { SimulationNodeDatum } from "d3-force";

import type { Layout, LayoutGraph, Placement } from "./types";

/** Does no heavy work itself. With every node placed already, nothing moves. */
export function createLayout(graph: LayoutGraph, saved?: Placement): Layout {
  const x = saved?.x.slice() ?? new Float64Array(graph.nodeCount).fill(NaN);
  const y = saved?.y.slice() ?? x.slice();
  const isPinned = saved?.isPinned.slice() ?? new Uint8Array(graph.nodeCount);
  const nodes = Array.from(x, (_, node): SimulationNodeDatum => ({ x: x[node], y: y[node] }));
  const links = Array.from(graph.sources, (source, at) => ({ source, target: graph.targets[at] }));
  const simulation = forceSimulation(nodes)
    .stop()
    .force("link", forceLink(links))
    .force("charge", forceManyBody())
    .force("centre", forceCenter());
  let ticksLeft = x.some(Number.isNaN) ? 120 : 0;
  return {
    x,
    y,
    isPinned,
    isDrawable: () => ticksLeft < 120,
    advance() {
      if (ticksLeft === 0) return false;
      simulation.tick();
      nodes.forEach((node, at) => ([x[at], y[at]] = [node.x ?? 0, node.y ?? 0]));
      return --ticksLeft > 0;
    },
    hold(node, fx, fy) {
      Object.assign(nodes[node], { fx, fy });
      isPinned[node] = 1;
      ticksLeft = 10;
    },
    release(node) {
      Object.assign(nodes[node], { fx: null, fy: null });
      isPinned[node] = 0;
      ticksLeft = 10;
    },
  };
}
