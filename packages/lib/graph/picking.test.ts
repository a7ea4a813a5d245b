import * as fc from "fast-check";
import { expect, test } from "vitest";

import { graphOf, PLAIN_CAMERA, SCREEN, subjectOf } from "@/test/support/graph";

import { cameraFor } from "./aim";
import { centreOf, contains, MAX_SCALE, toMap, toScreen, zoomed } from "./camera";
import { FINGER_REACH, gripsOf, pick } from "./picking";
import { composeScene } from "./scene";

const graph = await graphOf(Array.from({ length: 20 }, (_, at) => [`tag${at % 10}`]));
const anyPoint = fc.record({ x: fc.nat(SCREEN.right), y: fc.nat(SCREEN.bottom) });
const anyPoints = fc.array(anyPoint, { minLength: graph.nodeCount, maxLength: graph.nodeCount });
const anyScale = fc.double({ min: 0.05, max: MAX_SCALE, noNaN: true });

test("graph: a tap 10 dp off a small node selects it at any zoom, and one far off selects none", () =>
  fc.assert(
    fc.property(anyScale, (scale) => {
      const memory = graph.nodeById.get(1)!;
      const camera = { x: 100, y: 100, scale };
      const subject = subjectOf(graph, (node) => ({ x: 0, y: node === memory ? 0 : 5000 }));
      const scene = composeScene(subject, camera, SCREEN);
      const rim = 100 + scene.dots.find(({ node }) => node === memory)!.radius * scale;
      expect(pick(scene, toMap(camera, { x: rim + 10, y: 103 }))).toBe(memory);
      expect(pick(scene, toMap(camera, { x: rim + 30, y: 100 }))).toBeUndefined();
    }),
  ));

test("a tap picks the node whose rim is nearest, if any is in reach", () =>
  fc.assert(
    fc.property(anyPoints, anyPoint, (points, tap) => {
      const scene = composeScene(
        subjectOf(graph, (node) => points[node]),
        PLAIN_CAMERA,
        SCREEN,
      );
      const gaps = new Map<number | undefined, number>(
        scene.dots.map(({ node, x, y, radius }) => [
          node,
          Math.hypot(x - tap.x, y - tap.y) - radius,
        ]),
      );
      const least = Math.min(...gaps.values());
      expect(gaps.get(pick(scene, tap))).toBe(least <= FINGER_REACH ? least : undefined);
    }),
  ));

test("a lit neighbour wins against a faded node that is only a little nearer", () => {
  const [selected, lit, faded] = ["tag0", 1, 2].map((id) => graph.nodeById.get(id)!);
  const points = { [lit]: { x: 100, y: 100 }, [faded]: { x: 130, y: 100 } };
  const subject = subjectOf(graph, (node) => points[node] ?? { x: 300, y: 600 }, selected);
  const scene = composeScene(subject, PLAIN_CAMERA, SCREEN);
  expect(pick(scene, { x: 117, y: 100 })).toBe(lit);
  expect(pick(scene, { x: 128, y: 100 })).toBe(faded);
});

test("in a crowd only the selected and the labelled nodes can be dragged, so the rest pans", () => {
  const subject = subjectOf(graph, (node) => ({ x: 10 * node, y: 10 }), 5);
  const crowd = composeScene(subject, PLAIN_CAMERA, SCREEN);
  const closeUp = composeScene(subject, { ...PLAIN_CAMERA, scale: 5 }, SCREEN);
  expect(gripsOf(crowd, [crowd.dots[0]]).map(({ node }) => node)).toEqual([5, crowd.dots[0].node]);
  expect(new Set(gripsOf(closeUp, []).map(({ node }) => node)).size).toBe(graph.nodeCount);
});

test("zooming keeps the point between the fingers still, and stops at its limits", () =>
  fc.assert(
    fc.property(anyPoint, anyScale, anyScale, anyPoint, (offset, scale, factor, about) => {
      const before = { ...offset, scale };
      const after = zoomed(before, factor, about, 0.05);
      expect(toScreen(after, toMap(before, about))).toEqual({
        x: expect.closeTo(about.x),
        y: expect.closeTo(about.y),
      });
      expect(after.scale >= 0.05 && after.scale <= MAX_SCALE).toBe(true);
    }),
  ));

test("fitting shows every node, visiting centres one, and revealing brings it from under the card", () =>
  fc.assert(
    fc.property(anyPoints, (points) => {
      const area = { ...SCREEN, top: 44, bottom: 400 };
      const subject = subjectOf(graph, (node) => points[node], 0);
      const seen = (aim: Parameters<typeof cameraFor>[0]) =>
        points.map((point) => toScreen(cameraFor(aim, subject, area, PLAIN_CAMERA), point));
      const { x, y } = centreOf(area);
      expect(seen("fit").every((point) => contains(area, point))).toBe(true);
      expect(seen("visit")[0]).toEqual({ x: expect.closeTo(x), y: expect.closeTo(y) });
      expect(contains(area, seen("reveal")[0])).toBe(true);
    }),
  ));
