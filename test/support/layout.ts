import * as fc from "fast-check";
import { expect } from "vitest";

import { carryOver, distance, largestComponent, radiusOf } from "@/bench/layout/measures";
import { generateEntries } from "@/bench/support/entries";
import { linkNodes, rankByLinks } from "@/packages/lib/graph/links";
import { createSlicedLoop } from "@/packages/lib/graph/slices";
import { createLayout } from "@/packages/lib/graph/layout";
import { NODE_SPACING } from "@/packages/lib/graph/layout/types";

export const repeat = (length, make) => Array.from({ length }, (_, at) => make(at));
export const topical = (count) => generateEntries(count, 1).map(({ tags }) => tags);
export const anyTagLists = fc.array(fc.uniqueArray(fc.nat(30).map(String), { maxLength: 4 }), {
  maxLength: 25,
  size: "max",
});
// Each run lays out whole maps, so shrinking a failure would take minutes.
export const FEW_RUNS = { numRuns: 40, endOnFailure: true };

/** As `readGraph` numbers it, but without a database, since these tests need hundreds. */
export async function graphOf(tagLists) {
  const names = [...new Set(tagLists.flat())];
  const ids = [...names, ...tagLists.keys()];
  const nodeById = new Map(ids.map((id, node) => [id, node]));
  const loop = createSlicedLoop();
  const links = await linkNodes(loop, ids.length, names.length, {
    memories: tagLists.flatMap((tags, memory) => tags.map(() => nodeById.get(memory))),
    names: tagLists.flat().map((name) => nodeById.get(name)),
  });
  const isMemory = new Uint8Array(ids.length).fill(1, names.length);
  const ranked = await rankByLinks(loop, links);
  return { ...links, nodeCount: ids.length, isMemory, ranked, ids, nodeById };
}

export function finish(layout, budgetMs = Infinity) {
  while (layout.advance(budgetMs));
  return layout;
}

export async function mapOf(tagLists, earlier?) {
  const graph = await graphOf(tagLists);
  const saved = earlier && carryOver(earlier.layout, earlier.graph, graph);
  const layout = finish(createLayout(graph, saved));
  const between = (a, b) => distance(layout, graph.nodeById.get(a), graph.nodeById.get(b));
  return { graph, layout, saved, between, radius: radiusOf(layout, largestComponent(graph)) };
}

export const pointsOf = ({ x, y }) => ({ x: x.slice(), y: y.slice() });
export const movesOf = (from, to) =>
  [...from.x].map((x, node) => Math.hypot(to.x[node] - x, to.y[node] - from.y[node]));
export const gapsAmong = (layout, nodes) =>
  nodes.map((node) =>
    Math.min(...nodes.map((other) => (other === node ? Infinity : distance(layout, node, other)))),
  );

/** Only the owner may put one node on another. */
export function expectRoomForAll(layout) {
  const nodes = [...layout.x.keys()];
  expect([...layout.x, ...layout.y].every(Number.isFinite)).toBe(true);
  const gaps = gapsAmong(layout, nodes).filter((_, node) => !layout.isPinned[node]);
  expect(Math.min(...gaps)).toBeGreaterThan(NODE_SPACING - 1e-6);
}
