import { MAX_LABELLED_NODES } from "@/packages/constants/limits";

import { contains, grown, toScreen, type Box, type Camera, type Point } from "./camera";
import { measureLabel, type LabelSize } from "./label-size";
import type { Dot, Scene } from "./scene";

const MAX_LABELS = 70;
const SCREEN_AREA_PER_LABEL = 5500;
const NODES_PER_LARGE_LABEL = 25;
const MAX_LARGE_LABELS = 7;
// Titles are long, so they wait until the names have room to spare.
const MAX_NODES_FOR_TITLES = 90;
const GAP_TO_NODE = 1;
const GAP_TO_RING = 6;
const GAP_TO_LABEL = 2;

/** For each side of a node, the direction in which its label lies. */
const SIDES: Point[] = [
  { x: 0, y: 1 },
  { x: 0, y: -1 },
  { x: 1, y: 0 },
  { x: -1, y: 0 },
];

export interface Label {
  dot: Dot;
  text: string;
  size: LabelSize;
  width: number;
  height: number;
  side: Point;
}

/** A point of the map, and the offset on the screen from it to a label's corner. */
export interface Spot extends Point {
  left: number;
  top: number;
  /** Zoomed out further than this, the label would touch a more important one. */
  minScale: number;
}

export interface PlacedLabel extends Label {
  spot: Spot;
  box: Box;
}

export interface Lettering {
  /** Undefined for a memory whose title has not been read yet. */
  textOf(node: number): string | undefined;
  fontScale: number;
  /** The part of the screen that no control covers. */
  area: Box;
}

const overlaps = (one: Box, other: Box) =>
  one.left < other.right &&
  other.left < one.right &&
  one.top < other.bottom &&
  other.top < one.bottom;

function position({ camera, highlight }: Scene, label: Label): PlacedLabel {
  const { dot, side, width, height } = label;
  const hasRing = dot.isPinned || dot.node === highlight?.centre.node;
  const reach = dot.radius + (hasRing ? GAP_TO_RING : GAP_TO_NODE) / camera.scale;
  const spot = {
    x: dot.x + side.x * reach,
    y: dot.y + side.y * reach,
    left: ((side.x - 1) * width) / 2,
    top: ((side.y - 1) * height) / 2,
    minScale: 0,
  };
  const { x, y } = toScreen(camera, spot);
  const left = x + spot.left;
  const top = y + spot.top;
  return { ...label, spot, box: { left, top, right: left + width, bottom: top + height } };
}

/** The scale below which two labels that are apart now would meet. Zooming in only parts them. */
function meetingScale(one: PlacedLabel, other: PlacedLabel): number {
  function along(axis: "x" | "y", offset: "left" | "top", length: "width" | "height"): number {
    const first = one.spot[axis] < other.spot[axis] ? one : other;
    const second = first === one ? other : one;
    const needed = first.spot[offset] + first[length] - second.spot[offset];
    return needed <= 0 ? 0 : needed / (second.spot[axis] - first.spot[axis]);
  }
  return Math.min(along("x", "left", "width"), along("y", "top", "height"));
}

function admit(placed: PlacedLabel[], label: PlacedLabel, { scale }: Camera): void {
  const meeting = placed.reduce((most, other) => Math.max(most, meetingScale(label, other)), 0);
  label.spot.minScale = Math.min(meeting, scale);
  placed.push(label);
}

/** The nodes that may have a label, the most deserving first. */
export function labelCandidates(scene: Scene, area: Box): Dot[] {
  const { highlight, camera } = scene;
  const selected = highlight ? [highlight.centre] : [];
  if (scene.inViewCount > MAX_LABELLED_NODES) return selected;
  const dots = (highlight ?? scene).dots.filter((dot) => contains(area, toScreen(camera, dot)));
  const names = dots.filter(({ kind }) => kind !== "memory");
  const memories = dots.filter(({ kind }) => kind === "memory");
  return [...selected, ...names, ...(dots.length <= MAX_NODES_FOR_TITLES ? memories : [])];
}

/** Labels as many nodes as have room. A label stays on the side that it had, where it can. */
export function chooseLabels(
  scene: Scene,
  { textOf, fontScale, area }: Lettering,
  previous: Label[] = [],
): PlacedLabel[] {
  const { camera, highlight } = scene;
  const candidates = labelCandidates(scene, area);
  const room = ((area.right - area.left) * (area.bottom - area.top)) / SCREEN_AREA_PER_LABEL;
  const largeCount = highlight
    ? 1
    : Math.min(Math.ceil(candidates.length / NODES_PER_LARGE_LABEL), MAX_LARGE_LABELS);
  const formerSides = new Map(previous.map(({ dot, side }) => [dot.node, side]));
  const discs = candidates.map((dot) => {
    const { x, y } = toScreen(camera, dot);
    return grown({ left: x, top: y, right: x, bottom: y }, dot.radius * camera.scale * 0.8);
  });
  const placed: PlacedLabel[] = [];

  /** The rank of the best node that a label would cover, so higher is better; -1 if it has no room. */
  function merit({ box }: PlacedLabel): number {
    const isInside =
      box.left >= area.left &&
      box.right <= area.right &&
      box.top >= area.top &&
      box.bottom <= area.bottom;
    const padded = grown(box, GAP_TO_LABEL);
    if (!isInside || placed.some((other) => overlaps(padded, other.box))) return -1;
    const covered = discs.findIndex((disc) => overlaps(box, disc));
    return covered === -1 ? Infinity : covered;
  }

  for (const [rank, dot] of candidates.entries()) {
    const isSelected = dot === highlight?.centre;
    if (!isSelected && placed.length >= Math.min(room, MAX_LABELS)) break;
    const text = textOf(dot.node);
    if (text === undefined || placed.some(({ box }) => overlaps(box, discs[rank]))) continue;

    const isLarge = isSelected || (rank < largeCount && dot.kind !== "memory");
    const size = isLarge ? "large" : "small";
    const label = { dot, text, size, ...measureLabel(text, size, fontScale) } as const;
    let best = position(scene, { ...label, side: formerSides.get(dot.node) ?? SIDES[0] });
    let bestMerit = merit(best);
    for (let at = 0; at < SIDES.length && bestMerit < Infinity; at++) {
      const option = position(scene, { ...label, side: SIDES[at] });
      const optionMerit = merit(option);
      if (optionMerit > bestMerit) [best, bestMerit] = [option, optionMerit];
    }
    if (isSelected || bestMerit > rank) admit(placed, best, camera);
  }
  return placed;
}

/** Moves labels along with their nodes, and leaves out those that have lost their room. */
export function carryLabels(scene: Scene, labels: Label[]): PlacedLabel[] {
  const wanted = new Set(labels.map(({ dot }) => dot.node));
  const readable = scene.inViewCount > MAX_LABELLED_NODES ? [] : scene.dots;
  const dots = new Map(
    readable.filter(({ node }) => wanted.has(node)).map((dot) => [dot.node, dot]),
  );
  if (scene.highlight) dots.set(scene.highlight.centre.node, scene.highlight.centre);

  const placed: PlacedLabel[] = [];
  for (const label of labels) {
    const dot = dots.get(label.dot.node);
    if (!dot) continue;
    const moved = position(scene, { ...label, dot });
    if (!placed.some(({ box }) => overlaps(box, moved.box))) admit(placed, moved, scene.camera);
  }
  return placed;
}
