import * as fc from "fast-check";
import { expect, test } from "vitest";

import { openTestNotebook } from "@/test/fakes/device";
import { addTagged, anyTagLists, graphOf, notebookOf } from "@/test/support/graph";

import { editMemory, saveNote } from "../capture/notes";
import { removeTag } from "../tagging/tags";
import { describeNodes } from "./describe";
import { linkCount, neighboursOf } from "./links";
import { kindOf, readGraph } from "./model";

async function threeNotesOnLisbon() {
  const notebook = await openTestNotebook();
  const ids = [];
  for (const body of ["Flew to Lisbon.", "Lisbon is steep.", "Last day in Lisbon."]) {
    ids.push(await saveNote(notebook, { title: "", body }));
  }
  await notebook.jobs.idle();
  return { notebook, ids };
}

test("graph: the tag lisbon and the place Lisbon on three notes are one node with three edges", async () => {
  const { notebook } = await threeNotesOnLisbon();
  const graph = await readGraph(notebook);

  expect(graph.names).toEqual([
    { name: "lisbon", label: "Lisbon", isTag: true, entityKind: "place" },
  ]);
  expect([graph.nodeCount, graph.sources.length, kindOf(graph, 0)]).toEqual([4, 3, "tag"]);
  expect(await describeNodes(notebook, graph, [0, graph.nodeById.get(1)!])).toMatchObject([
    { title: "Lisbon", facts: ["Tag", "Place", "3 links"], target: { name: "lisbon" } },
    { title: "Flew to Lisbon.", facts: ["Note", expect.any(String), "1 link"] },
  ]);
});

test("removing a tag removes the link, though the entity stays, and the last takes the node", async () => {
  const { notebook, ids } = await threeNotesOnLisbon();
  await removeTag(notebook, ids[0], "lisbon");
  expect(linkCount(await readGraph(notebook), 0)).toBe(2);

  await removeTag(notebook, ids[1], "lisbon");
  await removeTag(notebook, ids[2], "lisbon");
  expect(await readGraph(notebook)).toMatchObject({ names: [], nodeCount: 3 });
});

test("a change that touches no node or link gives the same graph back", async () => {
  const notebook = await notebookOf([["a"]]);
  const [id] = await addTagged(notebook, [[]]);
  const graph = await readGraph(notebook);

  await editMemory(notebook, id, { title: "Renamed", body: "" });
  expect(await readGraph(notebook, graph)).toBe(graph);
  await addTagged(notebook, [["a"]]);
  expect((await readGraph(notebook, graph)).memoryCount).toBe(3);
});

test("a tag that looks like a memory's key is a node of its own", async () => {
  const graph = await graphOf([["1"], ["1", "__proto__"]]);
  expect(new Set(graph.ids).size).toBe(4);
  expect(linkCount(graph, graph.nodeById.get("1")!)).toBe(2);
});

test("links join each memory to its tags, and tags that share two memories, once each", () =>
  fc.assert(
    fc.asyncProperty(anyTagLists, async (tagLists) => {
      const graph = await graphOf(tagLists);
      const pair = (...ends: unknown[]) => ends.sort().join();
      const tags = [...new Set(tagLists.flat())];
      const together = (one: string, other: string) =>
        tagLists.filter((list) => list.includes(one) && list.includes(other)).length;
      const expected = [
        ...tagLists.flatMap((list, at) => list.map((tag) => pair(at + 1, tag))),
        ...tags.flatMap((one) =>
          tags
            .filter((other) => one < other && together(one, other) >= 2)
            .map((other) => pair(one, other)),
        ),
      ].sort();

      const { ids, sources, targets, ranked } = graph;
      const listed = Array.from(sources, (source, at) => pair(ids[source], ids[targets[at]]));
      const adjacent = ids.flatMap((id, node) =>
        Array.from(neighboursOf(graph, node), (other) => pair(id, ids[other])),
      );
      const counts = Array.from(ranked, (node) => linkCount(graph, node));
      expect(listed.sort()).toEqual(expected);
      expect(adjacent.sort()).toEqual([...expected, ...expected].sort());
      expect(counts).toEqual([...counts].sort((one, other) => other - one));
      expect(new Set(ranked).size).toBe(graph.nodeCount);
    }),
    { numRuns: 30 },
  ));
