import * as fc from "fast-check";
import { expect, test } from "vitest";

import { graphOf, PLAIN_CAMERA, SCREEN, subjectOf } from "@/test/support/graph";

import type { Point } from "./camera";
import { measureLabel } from "./label-size";
import { carryLabels, chooseLabels, type PlacedLabel } from "./labels";
import { composeScene } from "./scene";

const small = await graphOf(Array.from({ length: 30 }, (_, at) => ["hub", `tag${at}`]));
const large = await graphOf(Array.from({ length: 200 }, (_, at) => ["hub", `tag${at}`]));
const lettering = { textOf: () => "A label", fontScale: 1, area: SCREEN };

const forEachNode = <Value>(value: fc.Arbitrary<Value>) =>
  fc.array(value, { minLength: small.nodeCount, maxLength: small.nodeCount });
const anyPoints = forEachNode(fc.record({ x: fc.nat(SCREEN.right), y: fc.nat(SCREEN.bottom) }));
const anyTexts = forEachNode(fc.string({ unit: "grapheme", minLength: 1, maxLength: 20 }));
const sceneOf = (points: Point[], selected?: number) =>
  composeScene(
    subjectOf(small, (node) => points[node], selected),
    PLAIN_CAMERA,
    SCREEN,
  );

/** As the label layer places them when only the camera has changed. */
function countOverlaps(labels: PlacedLabel[], scale: number) {
  const boxes = labels
    .filter(({ spot }) => scale >= spot.minScale)
    .map(({ spot, width, height }) => {
      return { x: spot.x * scale + spot.left, y: spot.y * scale + spot.top, width, height };
    });
  const sharedLength = (from: number, length: number, otherFrom: number, otherLength: number) =>
    Math.min(from + length, otherFrom + otherLength) - Math.max(from, otherFrom);
  return boxes.flatMap((one, at) =>
    boxes
      .slice(0, at)
      .filter(
        (other) =>
          sharedLength(one.x, one.width, other.x, other.width) > 1e-6 &&
          sharedLength(one.y, one.height, other.y, other.height) > 1e-6,
      ),
  ).length;
}

test("labels never overlap, however far the camera zooms before they are chosen again", () =>
  fc.assert(
    fc.property(
      anyPoints,
      anyTexts,
      fc.constantFrom(1, 2),
      fc.constantFrom(undefined, 0),
      (points, texts, fontScale, selected) => {
        const textOf = (node: number) => texts[node];
        const labels = chooseLabels(sceneOf(points, selected), { ...lettering, textOf, fontScale });
        expect(labels.every(({ spot }) => spot.minScale <= 1)).toBe(true);
        for (const scale of [0.1, 0.5, 0.9, 1, 1.2, 2, 6])
          expect(countOverlaps(labels, scale)).toBe(0);
      },
    ),
  ));

test("labels never overlap while their nodes move", () =>
  fc.assert(
    fc.property(anyPoints, anyPoints, (before, after) => {
      const labels = carryLabels(sceneOf(after), chooseLabels(sceneOf(before), lettering));
      expect(countOverlaps(labels, 1)).toBe(0);
    }),
  ));

test("in a heap, the best linked node has the label", () => {
  const heap = small.ids.map((_, node) => ({ x: 200 + (node % 4), y: 300 + (node % 3) }));
  const labels = chooseLabels(sceneOf(heap), lettering);
  expect(small.ids[labels[0].dot.node]).toBe("hub");
  expect(labels.length).toBeLessThan(5);
});

test("with over 300 nodes in view only the selected one is labelled, until the camera zooms in", () => {
  const onGrid = (node: number) => ({
    x: 50 + (node % 20) * 15,
    y: 50 + Math.floor(node / 20) * 30,
  });
  const labelled = (scale: number, selected?: number) => {
    const scene = composeScene(subjectOf(large, onGrid, selected), { x: 0, y: 0, scale }, SCREEN);
    return chooseLabels(scene, lettering).map(({ dot }) => dot.node);
  };
  expect(labelled(1)).toEqual([]);
  expect(labelled(1, 77)).toEqual([77]);
  expect(labelled(3).length).toBeGreaterThan(10);
});

test("a label's box follows its script and the text size, up to a limit", () => {
  const widthOf = (text: string, fontScale = 1) => measureLabel(text, "small", fontScale).width;
  expect(widthOf("東京駅")).toBeGreaterThan(3 * 11);
  expect(widthOf("the\u0301")).toBe(widthOf("th\u00e9"));
  expect(widthOf("lisbon", 1.3)).toBeGreaterThan(widthOf("lisbon"));
  expect(widthOf("long ".repeat(1000))).toBeLessThan(SCREEN.right / 2);
});
