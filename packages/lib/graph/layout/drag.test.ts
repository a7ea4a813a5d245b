import * as fc from "fast-check";
import { describe, expect, test } from "vitest";

import {
  anyTagLists,
  expectRoomForAll,
  FEW_RUNS,
  finish,
  graphOf,
  mapOf,
  movesOf,
  pointsOf,
  repeat,
  topical,
} from "@/test/support/layout";

import { neighboursOf } from "../links";
import { createLayout } from ".";
import { NODE_SPACING } from "./types";

const anyCoordinate = fc.oneof(fc.integer({ min: -200, max: 200 }), fc.constantFrom(0, 1e7, -1e7));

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
