import * as fc from "fast-check";
import { describe, expect, test } from "vitest";

import { largestComponent, measureQuality, radiusOf } from "@/bench/layout/measures";
import { percentile } from "@/bench/support/benchmark";
import { generateEntries } from "@/bench/support/entries";
import {
  anyTagLists,
  expectRoomForAll,
  FEW_RUNS,
  finish,
  gapsAmong,
  graphOf,
  mapOf,
  movesOf,
  pointsOf,
  repeat,
  topical,
} from "@/test/support/layout";

import { createLayout } from ".";
import { NODE_SPACING } from "./types";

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
