import * as fc from "fast-check";
import { expect, test } from "vitest";

import { MAX_LABELLED_NODES } from "@/packages/constants/limits";
import { openTestNotebook } from "@/test/fakes/device";
import { graphOf } from "@/test/support/graph";

import { saveNote } from "../capture/notes";
import { createBackbone } from "./backbone";
import {
  applyFilter,
  EVERYTHING,
  nodesAround,
  openingFilter,
  rankNeighbours,
  stepLinks,
  toggleKind,
  withSelection,
  type GraphFilter,
} from "./filters";
import { findNodes } from "./find";
import { readGraph, type Graph } from "./model";

const CHAIN = [["a", "b"], ["a", "b"], ["b", "c"], []];

const idsOf = (graph: Graph, nodes: ArrayLike<number>) =>
  Array.from(nodes, (node) => graph.ids[node]);
const show = (graph: Graph, filter: Partial<GraphFilter>) =>
  applyFilter(graph, graph.ranked, { ...EVERYTHING, ...filter });

test("links are counted on the whole graph, whatever is hidden", async () => {
  const graph = await graphOf(CHAIN);
  const kinds = { ...EVERYTHING.kinds, memory: false };
  expect(idsOf(graph, show(graph, { kinds, minLinks: 3 }).nodes)).toEqual(["b", "a"]);
  expect(show(graph, { minLinks: 1 }).nodes).toHaveLength(6);
});

test("a name that is a tag and an entity shows under either type", async () => {
  const notebook = await openTestNotebook();
  await saveNote(notebook, { title: "", body: "Lisbon #trip" });
  await notebook.jobs.idle();
  const graph = await readGraph(notebook);
  const namesUnder = (tag: boolean, entity: boolean) =>
    idsOf(graph, show(graph, { kinds: { memory: false, tag, entity } }).nodes).sort();

  expect(namesUnder(true, false)).toEqual(["lisbon", "trip"]);
  expect(namesUnder(false, true)).toEqual(["lisbon"]);
  expect(namesUnder(false, false)).toEqual([]);
});

test("300 nodes open whole, and one more hides the memories", async () => {
  const withNodes = (count: number) => graphOf(Array.from({ length: count - 2 }, () => ["a", "b"]));
  const [fitting, larger] = [await withNodes(300), await withNodes(301)];
  expect(openingFilter(fitting, fitting.ranked)).toEqual(EVERYTHING);
  expect(idsOf(larger, show(larger, openingFilter(larger, larger.ranked)).nodes)).toEqual([
    "a",
    "b",
  ]);
});

test("a large graph opens at the lowest link count that fits, and its memories can be brought back", async () => {
  const graph = await graphOf(
    Array.from({ length: 400 }, (_, at) => [
      `rare${at}`,
      `pair${at >> 1}`,
      `twin${at >> 1}`,
      `common${at % 20}`,
    ]),
  );
  const opening = openingFilter(graph, graph.ranked);
  const countAt = (minLinks: number) => show(graph, { ...opening, minLinks }).nodes.length;
  expect(countAt(opening.minLinks)).toBe(20);
  expect(countAt(opening.minLinks - 1)).toBeGreaterThan(MAX_LABELLED_NODES);
  expect(toggleKind(graph, graph.ranked, opening, "memory").minLinks).toBe(4);
  expect(toggleKind(graph, graph.ranked, { ...opening, minLinks: 5 }, "memory")).toEqual(
    EVERYTHING,
  );
});

test.each([
  ["no tags", () => []],
  ["tags that are all tied", (_: unknown, at: number) => [`tag${at}`]],
])("a large notebook with %s does not open empty", async (_, tagsOf) => {
  const graph = await graphOf(Array.from({ length: 310 }, tagsOf));
  expect(show(graph, openingFilter(graph, graph.ranked)).nodes).toHaveLength(310);
});

test("a focus reaches one or two hops", async () => {
  const graph = await graphOf(CHAIN);
  const around = (hops: number) => idsOf(graph, nodesAround(graph, graph.nodeById.get("c")!, hops));
  expect(around(1)).toEqual([3, "c"]);
  expect(around(2)).toEqual(["b", 3, "c"]);
});

test("a hidden node shows once selected, with its neighbours", async () => {
  const graph = await graphOf(CHAIN);
  const shown = show(graph, { minLinks: 4 });
  expect(withSelection(graph, shown, graph.nodeById.get("b"))).toBe(shown);
  expect(idsOf(graph, withSelection(graph, shown, graph.nodeById.get(3)).nodes)).toEqual([
    "b",
    3,
    "c",
  ]);
});

test("neighbours come as the closest names, then the latest memories", async () => {
  const graph = await graphOf([
    ["a", "b", "c"],
    ["a", "b", "c"],
    ["a", "c"],
  ]);
  expect(idsOf(graph, rankNeighbours(graph, graph.nodeById.get("a")!))).toEqual([
    "c",
    "b",
    3,
    2,
    1,
  ]);
});

test("a sparse graph is drawn with every link, and a dense one with each node's strongest", async () => {
  const drawnFrom = (graph: Graph, id: string) =>
    idsOf(graph, createBackbone(graph, show(graph, {}))(graph.nodeById.get(id)!));
  expect(drawnFrom(await graphOf(CHAIN), "b")).toHaveLength(4);

  const everyTag = [..."abcdefghijklmnopqrstuvwxyz"];
  const dense = await graphOf([everyTag, everyTag, ["a", "q"], ["a", "q"]]);
  expect(drawnFrom(dense, "a")).toEqual(["q", expect.any(String), expect.any(String)]);
});

test("the link count steps up and back down from anywhere", () => {
  expect([0, 1, 2, 5, 7, 10, 12].map((count) => stepLinks(count, 1))).toEqual([
    1, 2, 3, 7, 10, 15, 15,
  ]);
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 100_000 }), (count) => {
      expect(stepLinks(count, -1)).toBeLessThan(count);
      expect(stepLinks(stepLinks(count, -1), 1)).toBeGreaterThanOrEqual(count);
    }),
  );
});

test("finding ignores case, accents, spaces and a hash, and puts whole names before parts and titles", async () => {
  const notebook = await openTestNotebook();
  await saveNote(notebook, { title: "Best cafés", body: "#cybercafé #cafétéria #café #東京駅" });
  await saveNote(notebook, { title: "Monday", body: "The cafe was shut. #cybercafé" });
  await notebook.jobs.idle();
  const graph = await readGraph(notebook);

  expect(await findNodes(notebook, graph, " #CAFE ")).toEqual([
    "café",
    "cafétéria",
    "cybercafé",
    1,
  ]);
  expect(await findNodes(notebook, graph, "東京")).toEqual(["東京駅"]);
  expect(await findNodes(notebook, graph, '"*(')).toEqual([]);
});
