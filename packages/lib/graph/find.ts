import type { Core } from "../core";
import { headlineOf } from "../memories/cards";
import { fold } from "../search/fold";
import { findMarks } from "../search/marks";
import { searchMemories } from "../search/search";
import type { Graph, NodeId } from "./model";
import { createSlicedLoop } from "./slices";

/** Names that are the query, start with it or hold it, the best linked first; then memories by title. */
export async function findNodes(core: Core, graph: Graph, typed: string): Promise<NodeId[]> {
  const query = typed.trim().replace(/^#/, "").replace(/\s+/g, " ");
  const wanted = fold(query);
  const hits = await searchMemories(core, query);

  const [exact, starting, holding]: NodeId[][] = [[], [], []];
  await createSlicedLoop()(graph.nodeCount, (place) => {
    const node = graph.ranked[place];
    if (graph.isMemory[node]) return;
    const name = fold(graph.names[node].name);
    const at = name.indexOf(wanted);
    if (at >= 0) (name === wanted ? exact : at === 0 ? starting : holding).push(graph.ids[node]);
  });

  const memories = hits
    .filter(({ card }) => findMarks(headlineOf(card).headline, query).length > 0)
    .map(({ card }) => card.key);
  return exact.concat(starting, holding, memories);
}
