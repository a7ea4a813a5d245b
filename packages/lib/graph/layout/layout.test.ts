import * as fc from "fast-check";
import { describe, expect, test } from "vitest";

import {
  carryOver,
  distance,
  largestComponent,
  measureDrift,
  measureQuality,
  radiusOf,
} from "@/bench/layout/measures";
import { percentile } from "@/bench/support/benchmark";
import { generateEntries } from "@/bench/support/entries";

import { linkNodes, neighboursOf, rankByLinks } from "../links";
import { createSlicedLoop } from "../slices";
import { createLayout } from ".";
import { NODE_SPACING } from "./types";

const repeat = (length, make) => Array.from({ length }, (_, at) => make(at));
const topical = (count) => generateEntries(count, 1).map(({ tags }) => tags);
const anyTagLists = fc.array(fc.uniqueArray(fc.nat(30).map(String), { maxLength: 4 }), {
  maxLength: 25,
  size: "max",
});
const anyCoordinate = fc.oneof(fc.integer({ min: -200, max: 200 }), fc.constantFrom(0, 1e7, -1e7));
// Each run lays out whole maps, so shrinking a failure would take minutes.
const FEW_RUNS = { numRuns: 40, endOnFailure: true };

/** As `readGraph` numbers it, but without a database, since these tests need hundreds. */
async function graphOf(tagLists) {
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

function finish(layout, budgetMs = Infinity) {
  while (layout.advance(budgetMs));
  return layout;
}

async function mapOf(tagLists, earlier?) {
  const graph = await graphOf(tagLists);
  const saved = earlier && carryOver(earlier.layout, earlier.graph, graph);
  const layout = finish(createLayout(graph, saved));
  const between = (a, b) => distance(layout, graph.nodeById.get(a), graph.nodeById.get(b));
  return { graph, layout, saved, between, radius: radiusOf(layout, largestComponent(graph)) };
}

const pointsOf = ({ x, y }) => ({ x: x.slice(), y: y.slice() });
const movesOf = (from, to) =>
  [...from.x].map((x, node) => Math.hypot(to.x[node] - x, to.y[node] - from.y[node]));
const gapsAmong = (layout, nodes) =>
  nodes.map((node) =>
    Math.min(...nodes.map((other) => (other === node ? Infinity : distance(layout, node, other)))),
  );

/** Only the owner may put one node on another. */
function expectRoomForAll(layout) {
  const nodes = [...layout.x.keys()];
  expect([...layout.x, ...layout.y].every(Number.isFinite)).toBe(true);
  const gaps = gapsAmong(layout, nodes).filter((_, node) => !layout.isPinned[node]);
  expect(Math.min(...gaps)).toBeGreaterThan(NODE_SPACING - 1e-6);
}

async function expectAsGoodAsNew(map, tagLists) {
  const fresh = await mapOf(tagLists);
  const [score, freshScore] = [map, fresh].map(
    ({ graph, layout }) => measureQuality(graph, layout, 1).neighbourhood,
  );
  expect(score).toBeGreaterThan(0.85 * freshScore);
  expect(Math.abs(map.radius / fresh.radius - 1)).toBeLessThan(0.2);
  expectRoomForAll(map.layout);
}

describe("a first layout", () => {
  test("gives every node of any graph a spot of its own", () =>
    fc.assert(
      fc.asyncProperty(anyTagLists, async (tagLists) =>
        expectRoomForAll((await mapOf(tagLists)).layout),
      ),
      FEW_RUNS,
    ));

  test.each([
    ["memories that share one tag", () => ["diary"]],
    ["a chain", (day) => [`${day}`, `${day + 1}`]],
    ["orphans", () => []],
    ["small islands", (day) => [`week ${Math.floor(day / 7)}`]],
  ])("packs %s without heaps or strays", async (_, tagsOf) => {
    const { graph, layout } = await mapOf(repeat(500, tagsOf));
    expectRoomForAll(layout);
    const reach = Math.max(...[...layout.x, ...layout.y].map(Math.abs));
    expect(reach).toBeLessThan(3 * NODE_SPACING * Math.sqrt(graph.nodeCount));
  });

  test("is the same every time, however it is sliced", async () => {
    const graph = await graphOf(topical(600));
    const [whole, ...sliced] = [Infinity, 0, 1].map((ms) =>
      pointsOf(finish(createLayout(graph), ms)),
    );
    expect(sliced).toEqual([whole, whole]);
  });

  test("can pause inside its set-up and its ticks, is drawable early, and eases to a stop", async () => {
    const graph = await graphOf(topical(1500));
    const layout = createLayout(graph);
    let callsToDraw = 0;
    for (; !layout.isDrawable(); callsToDraw++) layout.advance(0);
    expect(layout.x.every(Number.isFinite)).toBe(true);

    const strides = [];
    for (let last = pointsOf(layout); layout.advance(Infinity); last = pointsOf(layout)) {
      strides.push(percentile(movesOf(last, layout), 0.5));
    }
    let calls = 0;
    for (const again = createLayout(graph); again.advance(0);) calls++;

    expect(callsToDraw).toBeGreaterThan(50);
    expect(callsToDraw).toBeLessThan(calls / 5);
    expect(calls).toBeGreaterThan(30 * strides.length);
    expect(strides.length).toBeGreaterThan(25);
    expect(Math.max(...strides)).toBeLessThan(0.1 * radiusOf(layout, largestComponent(graph)));
    expect(strides.at(-1)).toBeLessThan(NODE_SPACING / 10);
    expect(layout.advance(Infinity)).toBe(false);
  });

  test("keeps topics together, islands close by, and the map upright", async () => {
    const strays = repeat(60, (at) => (at % 2 ? [] : [`stray ${at}`]));
    const { graph, layout, radius } = await mapOf([...topical(800), ...strays]);
    const [width, height] = [layout.x, layout.y].map(
      (axis) => Math.max(...axis) - Math.min(...axis),
    );
    expect(measureQuality(graph, layout, 1).neighbourhood).toBeGreaterThan(0.4);
    expect(height / 2).toBeLessThan(1.5 * radius);
    expect(height).toBeGreaterThan(width);
  });

  test("graph: the hubs that a large notebook opens on are spread out, even when all are interlinked", async () => {
    const names = generateEntries(2000, 1).map(({ body }) => [...new Set(body.split(" ", 6))]);
    const { graph, layout } = await mapOf(names);
    const hubs = [...graph.ranked].filter((node) => !graph.isMemory[node]).slice(0, 300);
    const pointsPerUnit = 180 / radiusOf(layout, hubs);
    expect(percentile(gapsAmong(layout, hubs), 0.05) * pointsPerUnit).toBeGreaterThan(8);
  });
});

describe("from saved positions", () => {
  test("nothing moves, also after the latest memory is deleted", () =>
    fc.assert(
      fc.asyncProperty(anyTagLists, fc.boolean(), async (tagLists, isDeleting) => {
        const earlier = await mapOf(tagLists);
        const graph = await graphOf(isDeleting ? tagLists.slice(0, -1) : tagLists);
        const saved = carryOver(earlier.layout, earlier.graph, graph);
        const layout = createLayout(graph, saved);
        expect(layout.isDrawable()).toBe(true);
        expect(layout.advance(Infinity)).toBe(false);
        expect(pointsOf(layout)).toEqual(pointsOf(saved));
      }),
      FEW_RUNS,
    ));

  test.each([1, 10])(
    "%i new memories appear beside their tags, and old nodes barely move",
    async (count) => {
      const tagLists = topical(1200);
      const earlier = await mapOf(tagLists);
      const added = repeat(count, (at) => [tagLists[at][0], `new ${at}`]);
      const { graph, layout, between, radius } = await mapOf([...tagLists, ...added], earlier);

      const gaps = added.flatMap((tags, at) =>
        tags.map((tag) => between(tag, tagLists.length + at)),
      );
      expect(Math.max(...gaps)).toBeLessThan(0.25 * radius);
      const after = carryOver(layout, graph, earlier.graph);
      expect(measureDrift(earlier.graph, earlier.layout, after)).toBeLessThan(0.005);
      expectRoomForAll(layout);
    },
  );

  test("a new memory stays with its island in a map of many", async () => {
    const weeks = repeat(300, (day) => [`week ${Math.floor(day / 7)}`]);
    const earlier = await mapOf(weeks);
    for (const tag of repeat(8, (at) => `week ${6 * at}`)) {
      const { between } = await mapOf([...weeks, [tag]], earlier);
      expect(between(300, tag)).toBeLessThan(4 * NODE_SPACING);
    }
  });

  test("a memory that was placed as an orphan goes to its tags when they arrive", async () => {
    const tagLists = topical(400);
    const [tag] = tagLists[0];
    const untagged = await mapOf([...tagLists, []], await mapOf(tagLists));
    const tagged = await mapOf([...tagLists, [tag]], untagged);
    expect(untagged.between(400, tag)).toBeGreaterThan(15 * NODE_SPACING);
    expect(tagged.between(400, tag)).toBeLessThan(8 * NODE_SPACING);
  });

  test("a small island moves over to what it is joined to", async () => {
    const tagLists = [...topical(400), ["kiln", "glaze"], ["kiln"]];
    const apart = await mapOf(tagLists);
    const [farthest] = tagLists
      .flat()
      .sort((a, b) => apart.between("kiln", b) - apart.between("kiln", a));
    const joined = await mapOf([...tagLists, ["kiln", farthest]], apart);
    expect(joined.between("glaze", farthest)).toBeLessThan(apart.between("glaze", farthest) / 3);
  });

  test("a map that grew a memory at a time, each tagged a moment later, is as good as a new one", async () => {
    const tagLists = topical(150);
    let map = await mapOf(tagLists.slice(0, 2));
    for (let count = 2; count < tagLists.length; count++) {
      map = await mapOf([...tagLists.slice(0, count), []], map);
      map = await mapOf(tagLists.slice(0, count + 1), map);
    }
    await expectAsGoodAsNew(map, tagLists);
  });

  test.each([5, 700])(
    "a restore on top of %i memories gives a map as good as a new one",
    async (count) => {
      const tagLists = topical(1200);
      await expectAsGoodAsNew(
        await mapOf(tagLists, await mapOf(tagLists.slice(0, count))),
        tagLists,
      );
    },
  );

  test("a layout that was cut short is finished at the next visit", async () => {
    const tagLists = topical(600);
    const graph = await graphOf(tagLists);
    const layout = createLayout(graph);
    layout.advance(Infinity);
    await expectAsGoodAsNew(await mapOf(tagLists, { graph, layout }), tagLists);
  });
});

describe("dragging", () => {
  test("neighbours follow a held node, the rest stay, and releasing it undoes the drag", async () => {
    const { graph, layout } = await mapOf(topical(600));
    const held = graph.ranked[20];
    const before = pointsOf(layout);
    for (let step = 1; step <= 10; step++) {
      layout.hold(held, before.x[held] + 60 * step, before.y[held]);
      layout.advance(Infinity);
    }
    const moves = movesOf(before, finish(layout));

    const neighbours = [...neighboursOf(graph, held)];
    const memories = neighbours.filter((node) => graph.isMemory[node]);
    expect(moves[held]).toBeCloseTo(600);
    expect(memories.every((node) => layout.x[node] > before.x[node] + NODE_SPACING)).toBe(true);
    expect(
      moves.filter((move, node) => move > 0 && !neighbours.includes(node)).length,
    ).toBeLessThan(8);
    expectRoomForAll(layout);

    layout.release(held);
    expect(layout.isPinned[held]).toBe(0);
    expect(movesOf(before, finish(layout))[held]).toBeLessThan(200);
    expectRoomForAll(layout);
  });

  test("a node that is dropped on another takes its spot", async () => {
    const { layout } = await mapOf([[], [], []]);
    const { x, y } = pointsOf(layout);
    layout.hold(0, x[1], y[1]);
    expectRoomForAll(finish(layout));
    expect([layout.x[0], layout.x[2]]).toEqual([x[1], x[2]]);
  });

  test("pins stay put through any handling, at any moment, and through any growth", () => {
    const anyTouch = fc.record({
      pick: fc.nat(),
      to: fc.option(fc.tuple(anyCoordinate, anyCoordinate), { freq: 3 }),
      callsBefore: fc.nat(40),
      budgetMs: fc.constantFrom(0, Infinity),
    });
    return fc.assert(
      fc.asyncProperty(
        anyTagLists,
        fc.array(anyTouch),
        anyTagLists,
        async (first, touches, later) => {
          const graph = await graphOf([["a"], ...first]);
          const layout = createLayout(graph);
          const pins = new Map();
          for (const { pick, to, callsBefore, budgetMs } of touches) {
            repeat(callsBefore, () => layout.advance(budgetMs));
            const node = to ? pick % graph.nodeCount : Math.max(layout.isPinned.indexOf(1), 0);
            if (to) layout.hold(node, ...to);
            else layout.release(node);
            pins.set(graph.ids[node], to);
          }
          finish(layout);

          const grown = await mapOf([["a"], ...first, ...later], { graph, layout });
          for (const map of [{ graph, layout }, grown]) {
            const { x, y, isPinned } = map.layout;
            expect(
              map.graph.ids.map((_, node) => (isPinned[node] ? [x[node], y[node]] : null)),
            ).toEqual(map.graph.ids.map((id) => pins.get(id) ?? null));
            expectRoomForAll(map.layout);
          }
        },
      ),
      FEW_RUNS,
    );
  });
});
