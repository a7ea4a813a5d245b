import * as fc from "fast-check";
import { describe, expect, test } from "vitest";

import { carryOver, measureDrift, measureQuality } from "@/bench/layout/measures";
import {
  anyTagLists,
  expectRoomForAll,
  FEW_RUNS,
  graphOf,
  mapOf,
  pointsOf,
  repeat,
  topical,
} from "@/test/support/layout";

import { createLayout } from ".";
import { NODE_SPACING } from "./types";

async function expectAsGoodAsNew(map, tagLists) {
  const fresh = await mapOf(tagLists);
  const [score, freshScore] = [map, fresh].map(
    ({ graph, layout }) => measureQuality(graph, layout, 1).neighbourhood,
  );
  expect(score).toBeGreaterThan(0.85 * freshScore);
  expect(Math.abs(map.radius / fresh.radius - 1)).toBeLessThan(0.2);
  expectRoomForAll(map.layout);
}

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
