import * as fc from "fast-check";

import { insertNote } from "@/packages/lib/capture/notes";
import type { Core } from "@/packages/lib/core";
import { createBackbone } from "@/packages/lib/graph/backbone";
import type { Point } from "@/packages/lib/graph/camera";
import { applyFilter, EVERYTHING } from "@/packages/lib/graph/filters";
import { readGraph, type Graph } from "@/packages/lib/graph/model";
import type { Subject } from "@/packages/lib/graph/scene";
import { changeSettings } from "@/packages/lib/settings";
import { addTags } from "@/packages/lib/tagging/tags";
import { openTestNotebook, type TestNotebook } from "@/test/fakes/device";

export const SCREEN = { left: 0, top: 0, right: 390, bottom: 700 };
export const PLAIN_CAMERA = { x: 0, y: 0, scale: 1 };

/** The tags of each memory of a small notebook. */
export const anyTagLists = fc.array(fc.subarray([..."abcdefgh"]), { maxLength: 12 });

/** Adds a note for each list of tags, and gives their ids. */
export function addTagged({ db }: Core, tagLists: string[][]): Promise<string[]> {
  return db.write(async (tx) => {
    const ids: string[] = [];
    for (const tags of tagLists) {
      const note = { title: `Entry ${ids.length + 1}`, body: "" };
      const id = await insertNote(tx, note, { capturedAt: 0, utcOffsetMinutes: 0 });
      await addTags(tx, id, tags, "user");
      ids.push(id);
    }
    return ids;
  });
}

export async function notebookOf(tagLists: string[][]): Promise<TestNotebook> {
  const notebook = await openTestNotebook();
  await changeSettings(notebook, { autoTagging: false });
  await addTagged(notebook, tagLists);
  return notebook;
}

export async function graphOf(tagLists: string[][]): Promise<Graph> {
  const notebook = await notebookOf(tagLists);
  return readGraph(notebook).finally(notebook.close);
}

/** The whole graph, with each node where `pointOf` says. */
export function subjectOf(
  graph: Graph,
  pointOf: (node: number) => Point,
  selected?: number,
): Subject {
  const shown = applyFilter(graph, graph.ranked, EVERYTHING);
  const layout = {
    x: Float64Array.from(graph.ids, (_, node) => pointOf(node).x),
    y: Float64Array.from(graph.ids, (_, node) => pointOf(node).y),
    isPinned: new Uint8Array(graph.nodeCount),
  };
  return { graph, layout, shown, backbone: createBackbone(graph, shown), selected };
}
