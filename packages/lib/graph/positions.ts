import type { Core } from "../core";
import { UNSETTLED, type Layout, type Placement } from "./layout/types";
import type { Graph, NodeId } from "./model";
import { createSlicedLoop } from "./slices";

const STEPS_PER_UNIT = 10;
const ROWS_PER_STATEMENT = 5000;

type Row = [id: NodeId, x: number, y: number, isPinned: number, settledLinks: number];

const READ = `
  SELECT json_group_array(json_array(name, x, y, isPinned, settledLinks)) AS json
  FROM name_positions UNION ALL
  SELECT json_group_array(json_array(memoryKey, x, y, isPinned, settledLinks)) FROM memory_positions`;

// Both skip what was deleted while the layout ran, so that no name comes back into the file.
const SAVE_MEMORIES = `
  INSERT OR REPLACE INTO memory_positions
  SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4 FROM json_each(?)
  WHERE EXISTS (SELECT 1 FROM memories WHERE memories.key = value ->> 0)`;
const SAVE_NAMES = `
  INSERT OR REPLACE INTO name_positions
  SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4 FROM json_each(?)
  WHERE EXISTS (SELECT 1 FROM tags WHERE name = value ->> 0)
     OR EXISTS (SELECT 1 FROM entities WHERE tagName = value ->> 0)`;

function place(placement: Required<Placement>, node: number, row: Row): void {
  placement.x[node] = row[1] / STEPS_PER_UNIT;
  placement.y[node] = row[2] / STEPS_PER_UNIT;
  placement.isPinned[node] = row[3];
  placement.settledLinks[node] = row[4];
}

export async function readPlacement({ db }: Core, graph: Graph): Promise<Required<Placement>> {
  const x = new Float64Array(graph.nodeCount).fill(NaN);
  const saved = {
    x,
    y: x.slice(),
    isPinned: new Uint8Array(graph.nodeCount),
    settledLinks: new Int32Array(graph.nodeCount).fill(UNSETTLED),
  };
  const tables = await db.all<{ json: string }>(READ);
  const loop = createSlicedLoop();
  for (const { json } of tables) {
    const rows = JSON.parse(json) as Row[];
    await loop(rows.length, (at) => {
      const node = graph.nodeById.get(rows[at][0]);
      if (node !== undefined) place(saved, node, rows[at]);
    });
  }
  return saved;
}

export interface GraphMap {
  graph: Graph;
  layout: Layout;
  /** What the database holds. Saving brings it up to date. */
  saved: Required<Placement>;
}

/** Writes the positions that have changed. */
export async function savePlacement(
  { db }: Core,
  { graph, layout, saved }: GraphMap,
): Promise<void> {
  const loop = createSlicedLoop();
  const toSteps = (units: number) => Math.round(units * STEPS_PER_UNIT);
  const names: Row[] = [];
  const memories: Row[] = [];
  await loop(graph.nodeCount, (node) => {
    const isPinned = layout.isPinned[node];
    const links = layout.settledLinks[node];
    const x = toSteps(layout.x[node]);
    const y = toSteps(layout.y[node]);
    const hasStayed = x === toSteps(saved.x[node]) && y === toSteps(saved.y[node]);
    if (hasStayed && isPinned === saved.isPinned[node] && links === saved.settledLinks[node])
      return;
    (graph.isMemory[node] ? memories : names).push([graph.ids[node], x, y, isPinned, links]);
  });
  const changed = names.concat(memories);
  if (changed.length === 0) return;

  await db.write(async (tx) => {
    async function save(statement: string, rows: Row[]): Promise<void> {
      for (let from = 0; from < rows.length; from += ROWS_PER_STATEMENT) {
        await tx.run(statement, JSON.stringify(rows.slice(from, from + ROWS_PER_STATEMENT)));
      }
    }
    await save(SAVE_NAMES, names);
    await save(SAVE_MEMORIES, memories);
  });
  await loop(changed.length, (at) =>
    place(saved, graph.nodeById.get(changed[at][0])!, changed[at]),
  );
}
