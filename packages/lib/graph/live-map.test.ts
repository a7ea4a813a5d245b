import { expect, test, vi } from "vitest";

import { MAX_LABELLED_NODES } from "@/packages/constants/limits";
import { relaunch } from "@/test/fakes/device";
import { addTagged, notebookOf, SCREEN } from "@/test/support/graph";

import type { Core } from "../core";
import { deleteMemory } from "../memories/delete";
import { cameraFor } from "./aim";
import { createBackbone } from "./backbone";
import { applyFilter, openingFilter } from "./filters";
import { chooseLabels } from "./labels";
import { NODE_SPACING } from "./layout/types";
import { createLiveMap } from "./live-map";
import type { NodeId } from "./model";
import { savePlacement } from "./positions";
import { composeScene } from "./scene";

const TRIP = [["lisbon", "tram"], ["lisbon", "tram"], ["lisbon", "ferry"], ["bread"], ["bread"]];
const PATIENTLY = { timeout: 50_000, interval: 5 };

function open(core: Core) {
  const onSaveFailed = vi.fn();
  const live = createLiveMap(core, { nextFrame: () => new Promise(setImmediate), onSaveFailed });
  live.watch();
  const hide = live.show();
  const state = live.state.getState;
  const settled = (memoryCount: number) =>
    vi.waitUntil(
      () => state().map?.graph.memoryCount === memoryCount && !state().isSettling,
      PATIENTLY,
    );
  function placeOf(id: NodeId) {
    const { graph, layout } = state().map!;
    const node = graph.nodeById.get(id)!;
    return { x: layout.x[node], y: layout.y[node] };
  }
  const distance = (id: NodeId, to: { x: number; y: number }) =>
    Math.hypot(placeOf(id).x - to.x, placeOf(id).y - to.y);
  return { live, hide, state, settled, placeOf, distance, onSaveFailed };
}

async function openTrip() {
  const notebook = await notebookOf(TRIP);
  const visit = open(notebook);
  await visit.settled(TRIP.length);
  return { notebook, ...visit };
}

test("the map and its pins are the same after a relaunch, until a pin is released", async () => {
  const { notebook, live, settled, state, placeOf } = await openTrip();
  live.hold("ferry", { x: 300, y: -200 });
  live.drop();
  await settled(5);

  const next = open(await relaunch(notebook));
  await next.settled(5);
  for (const id of state().map!.graph.ids) expect(next.distance(id, placeOf(id))).toBeLessThan(0.1);
  expect(next.placeOf("ferry")).toEqual({ x: 300, y: -200 });
  expect([...next.state().pins]).toEqual(["ferry"]);

  next.live.release("ferry");
  await next.settled(5);
  expect(next.state().pins.size).toBe(0);
  expect(next.distance("ferry", { x: 300, y: -200 })).toBeGreaterThan(NODE_SPACING);
});

test("a new memory appears beside its tag, and the rest barely move", async () => {
  const { notebook, settled, placeOf, distance } = await openTrip();
  const lisbon = placeOf("lisbon");
  await addTagged(notebook, [["bread"]]);
  await settled(6);
  expect(distance(6, placeOf("bread"))).toBeLessThan(5 * NODE_SPACING);
  expect(distance("lisbon", lisbon)).toBeLessThan(NODE_SPACING);
});

test("a hidden map reads nothing, and catches up when it shows again", async () => {
  const { notebook, live, hide, settled } = await openTrip();
  hide();
  const query = vi.spyOn(notebook.device.sql, "query");
  const readings = () => query.mock.calls.filter(([text]) => text.includes("memoryKeys")).length;
  await addTagged(notebook, [["bread"]]);
  await addTagged(notebook, [["tram"]]);
  expect(readings()).toBe(0);

  live.show();
  await settled(7);
  expect(readings()).toBe(1);
});

test("a deleted memory's position goes, with its orphan names', and a late save brings none back", async () => {
  const { notebook, hide, settled, state } = await openTrip();
  const [id] = await addTagged(notebook, [["secret", "lisbon"]]);
  await settled(6);
  hide();
  await deleteMemory(notebook, id);
  const map = state().map!;
  map.layout.x.fill(1000);
  await savePlacement(notebook, map);

  const rows = await notebook.db.all<{ id: NodeId }>(
    "SELECT name AS id FROM name_positions UNION SELECT memoryKey FROM memory_positions ORDER BY 1",
  );
  expect(rows.map((row) => row.id)).toEqual([1, 2, 3, 4, 5, "bread", "ferry", "lisbon", "tram"]);
});

test("a failed reading says why, and can be tried again", async () => {
  const notebook = await notebookOf(TRIP);
  vi.spyOn(notebook.db, "all").mockRejectedValueOnce(new Error("disk I/O error"));
  const { live, state, settled } = open(notebook);
  await expect.poll(() => state().error).toBe("disk I/O error");
  live.retry();
  await settled(5);
  expect(state().error).toBeUndefined();
});

test("a failed save is reported, and the next one makes up for it", async () => {
  const notebook = await notebookOf(TRIP);
  await notebook.jobs.idle();
  vi.spyOn(notebook.db, "write").mockRejectedValueOnce(new Error("database or disk is full"));
  const { live, settled, onSaveFailed } = open(notebook);
  await settled(5);
  expect(onSaveFailed).toHaveBeenCalledOnce();

  live.hold("bread", { x: 0, y: 400 });
  live.drop();
  await settled(5);
  expect(await notebook.db.all("SELECT 1 FROM memory_positions")).toHaveLength(5);
});

test("graph: 5,000 memories with five tags each open readable, and other work goes on during layout", async () => {
  const notebook = await notebookOf([]);
  await notebook.device.sql.execute(`
    CREATE TEMP TABLE numbers AS
      WITH RECURSIVE up (n) AS (SELECT 1 UNION ALL SELECT n + 1 FROM up LIMIT 5000) SELECT n FROM up;
    INSERT INTO memories (id, type, capturedAt, utcOffsetMinutes, createdAt, updatedAt)
      SELECT n, 'text', 0, 0, 0, 0 FROM numbers;
    INSERT INTO tags (key, id, name) SELECT n - 1, n, 'tag' || n FROM numbers WHERE n <= 1000;
    INSERT INTO memory_tags (memoryKey, tagKey, origin)
      SELECT n, n % 40 * 25 + value * value + (n / 40) % (2 * value + 1), 'user'
      FROM numbers, json_each('[0, 1, 2, 3, 4]');`);
  const { state, settled } = open(notebook);
  let turns = 0;
  const timer = setInterval(() => turns++);
  await settled(5000);
  clearInterval(timer);

  const { graph, layout } = state().map!;
  const shown = applyFilter(graph, graph.ranked, openingFilter(graph, graph.ranked));
  const subject = {
    graph,
    layout,
    shown,
    backbone: createBackbone(graph, shown),
    selected: undefined,
  };
  const camera = cameraFor("fit", subject, SCREEN, { x: 0, y: 0, scale: 1 });
  const scene = composeScene(subject, camera, SCREEN);
  const textOf = (node: number) => graph.names[node].label;
  expect(scene.inViewCount).toBeGreaterThan(100);
  expect(scene.inViewCount).toBeLessThanOrEqual(MAX_LABELLED_NODES);
  expect(chooseLabels(scene, { textOf, fontScale: 1, area: SCREEN }).length).toBeGreaterThan(20);
  expect(turns).toBeGreaterThan(10);
});
