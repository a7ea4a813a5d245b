import * as fc from "fast-check";
import { expect, test } from "vitest";

import { MAX_HASHTAGS } from "@/packages/constants/limits";
import { openTestNotebook } from "@/test/fakes/device";
import { bytesOnDisk } from "@/test/support/database-bytes";

import { editMemory, saveNote } from "../capture/notes";
import { neighboursOf } from "../graph/links";
import { readGraph } from "../graph/model";
import { createTimelineReader } from "../memories/timeline";
import { addTag, readTagging, removeTag, rerunTagging } from "./tags";

async function noteOf(body) {
  const notebook = await openTestNotebook();
  const id = await saveNote(notebook, { title: "", body });
  await notebook.jobs.idle();
  return {
    notebook,
    id,
    edit: (text) => editMemory(notebook, id, { title: "", body: text }),
    add: (name) => addTag(notebook, id, name),
    remove: (name) => removeTag(notebook, id, name),
    async tags() {
      await notebook.jobs.idle();
      return (await readTagging(notebook, id)).tags.map(({ name }) => name);
    },
  };
}

test("a tag added by hand outlasts its hashtag, whichever came first", async () => {
  const note = await noteOf("Sow dill #herbs #spring");
  await note.add("herbs");
  await note.add("garden");
  await note.edit("Sow dill #herbs #spring #garden");
  await note.edit("Sow dill");
  expect(await note.tags()).toEqual(["garden", "herbs"]);
});

test("a hashtag that took over an auto tag gives it back", async () => {
  const { notebook, id, ...note } = await noteOf("Back in Lisbon.");
  await note.edit("Back in Lisbon. #lisbon");
  await note.edit("Back in Lisbon.");
  await notebook.jobs.idle();
  expect((await readTagging(notebook, id)).tags).toEqual([{ name: "lisbon", origin: "auto" }]);
});

test("a removed tag that is no word of its memory leaves nothing behind", async () => {
  const note = await noteOf("Back in Lisbon.");
  await note.add("embarrassing");
  await note.remove("embarrassing");
  expect(bytesOnDisk(note.notebook.device.sql).includes("barrassing")).toBe(false);
});

test("a removed tag that is one stays removed, though tagging had not seen it yet", async () => {
  const { notebook, id, ...note } = await noteOf("Back in Évora.");
  await note.add("évora");
  await note.remove("évora");
  notebook.device.analyzer.names.push({ kind: "place", name: "Évora" });
  await rerunTagging(notebook, id);
  expect(await note.tags()).toEqual([]);
});

test("only a note's first hashtags become tags, since the graph joins every two of them", async () => {
  const note = await noteOf(Array.from({ length: 2000 }, (_, at) => `#t${at}`).join(" "));
  expect(await note.tags()).toHaveLength(MAX_HASHTAGS);
});

test("Detail, the Timeline's filter and the graph agree on a memory's names", () => {
  const names = ["lisbon", "maya", "trips"];
  const words = fc.subarray(["Lisbon,", "Maya,", "#lisbon", "#trips"]);
  const step = fc.oneof(
    fc.tuple(fc.constantFrom("add", "remove"), fc.constantFrom(...names)),
    words.map((chosen) => ["edit", `Saw ${chosen.join(" ")}`]),
  );
  return fc.assert(
    fc.asyncProperty(fc.array(step), async (steps) => {
      const { notebook, id, ...note } = await noteOf("Saw Maya in Lisbon.");
      await saveNote(notebook, { title: "", body: "Maya left Lisbon. #trips" });
      for (const [action, text] of steps) await note[action](text);
      await notebook.jobs.idle();

      const { tags, entities } = await readTagging(notebook, id);
      const inDetail = [...tags.map(({ name }) => name), ...entities.map(({ tagName }) => tagName)];
      const graph = await readGraph(notebook);
      const inGraph = Array.from(neighboursOf(graph, graph.nodeById.get(1)), (at) => graph.ids[at]);
      expect(new Set(inGraph)).toEqual(new Set(inDetail));
      for (const name of names) {
        const { cards } = await createTimelineReader(notebook).read({ type: null, name }, 9);
        expect(cards.some((card) => card.id === id)).toBe(inDetail.includes(name));
      }
      await notebook.close();
    }),
    { numRuns: 30 },
  );
});
