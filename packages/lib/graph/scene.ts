import { MAX_LABELLED_NODES } from "@/packages/constants/limits";

import type { Backbone } from "./backbone";
import { clamp } from "../clamp";
import { boxOnMap, grown, type Box, type Camera, type Point } from "./camera";
import type { Shown } from "./filters";
import { NODE_SPACING, type Placement } from "./layout/types";
import { linkCount, neighboursOf } from "./links";
import { kindOf, type Graph, type NodeKind } from "./model";

/** How far past the screen's edges a scene reaches, so that a pan has something to bring in. */
export const SCENE_MARGIN = 240;

const MAX_DOTS = 8000;
const MAX_EDGES = 1500;
const MAX_LIT_EDGES = 400;
const ROOMS_PER_LONG_EDGE = 3.5;
const LARGE_DOTS = 60;
const MOST_SHRINKING = 0.6;

/** What there is to draw. */
export interface Subject {
  graph: Graph;
  layout: Placement;
  shown: Shown;
  backbone: Backbone;
  selected: number | undefined;
}

export interface Dot extends Point {
  node: number;
  kind: NodeKind;
  radius: number;
  isPinned: boolean;
}

/** In the map's units, sized for one camera. Edges are pairs of points; dots come best linked first. */
export interface Scene {
  camera: Camera;
  dots: Dot[];
  nameEdges: Point[];
  memoryEdges: Point[];
  /** Drawn fainter, since they cross the clusters that the short ones show. */
  longEdges: Point[];
  highlight: { centre: Dot; dots: Dot[]; edges: Point[] } | null;
  inViewCount: number;
}

/** The usual distance between the shown nodes, were they spread evenly. */
function roomPerNode({ layout: { x, y }, shown: { nodes } }: Subject): number {
  const sample = nodes.subarray(0, MAX_LABELLED_NODES);
  const meanOf = (value: (node: number) => number) =>
    sample.reduce((sum, node) => sum + value(node), 0) / sample.length;
  const spread =
    meanOf((node) => x[node] ** 2 + y[node] ** 2) -
    meanOf((node) => x[node]) ** 2 -
    meanOf((node) => y[node]) ** 2;
  return Math.max(Math.sqrt((2 * Math.PI * spread) / nodes.length) || 0, NODE_SPACING);
}

/** Nodes grow with their links, and more slowly than the zoom, so zooming in makes room. */
function dotMaker({ graph, layout }: Subject, room: number, scale: number): (node: number) => Dot {
  const unit = clamp(((room * scale) / 20) ** 0.6, 0.35, 2) / scale;
  // Hubs stay large enough to be landmarks in a cloud of specks.
  const hubUnit = Math.max(unit, 0.85 / scale);
  const mostLinks = Math.max(linkCount(graph, graph.ranked[0]), 12);
  return (node) => {
    const kind = kindOf(graph, node);
    const weight = (linkCount(graph, node) / mostLinks) ** 0.7;
    const radius = kind === "memory" ? unit * (1.8 + 2 * weight) : 2 * unit + 8 * hubUnit * weight;
    const isPinned = layout.isPinned[node] === 1;
    return { node, kind, x: layout.x[node], y: layout.y[node], radius, isPinned };
  };
}

/** The layout keeps one spacing between all nodes, so large neighbours shrink to stay apart. */
function shrinkToFit(dots: Dot[]): void {
  const large = dots.slice(0, LARGE_DOTS);
  const shares = large.map((dot) =>
    large.reduce((least, other) => {
      const share = Math.hypot(dot.x - other.x, dot.y - other.y) / (dot.radius + other.radius);
      return other === dot ? least : Math.min(least, share * 0.92);
    }, 1),
  );
  large.forEach((dot, at) => (dot.radius *= Math.max(shares[at], MOST_SHRINKING)));
}

function nodesIn({ left, top, right, bottom }: Box, { x, y }: Placement, nodes: ArrayLike<number>) {
  const inside: number[] = [];
  for (let at = 0; at < nodes.length; at++) {
    const node = nodes[at];
    if (x[node] >= left && x[node] <= right && y[node] >= top && y[node] <= bottom) {
      inside.push(node);
    }
  }
  return inside;
}

/** The first nodes, and an even share of the rest that stays the same from frame to frame. */
function thinned(nodes: number[], limit: number): number[] {
  if (nodes.length <= limit) return nodes;
  const stride = 2 ** Math.ceil(Math.log2(nodes.length / limit));
  return nodes.filter((node, place) => place < MAX_LABELLED_NODES || node % stride === 0);
}

function edgesOf({ graph, layout: { x, y }, backbone }: Subject, dots: Dot[], long: number) {
  const longEdges: Point[] = [];
  const nameEdges: Point[] = [];
  const memoryEdges: Point[] = [];
  const visited = new Set<number>();
  for (const dot of dots) {
    if (nameEdges.length + memoryEdges.length + longEdges.length >= MAX_EDGES * 2) break;
    for (const other of backbone(dot.node)) {
      if (visited.has(other) && backbone(other).includes(dot.node)) continue;
      const edges = dot.kind === "memory" || graph.isMemory[other] ? memoryEdges : nameEdges;
      const isLong = Math.hypot(x[other] - dot.x, y[other] - dot.y) > long;
      (isLong ? longEdges : edges).push(dot, { x: x[other], y: y[other] });
    }
    visited.add(dot.node);
  }
  return { nameEdges, memoryEdges, longEdges };
}

function highlightOf({ graph, layout: { x, y }, shown }: Subject, centre: Dot, dots: Dot[]) {
  const isLit = new Uint8Array(graph.nodeCount);
  const lit: number[] = [];
  neighboursOf(graph, centre.node).forEach((node) => {
    isLit[node] = 1;
    if (shown.isShown[node]) lit.push(node);
  });
  return {
    centre,
    dots: dots.filter(({ node }) => isLit[node]),
    edges: thinned(lit, MAX_LIT_EDGES).flatMap((node) => [centre, { x: x[node], y: y[node] }]),
  };
}

/** Its cost is bounded by what a screen can show, however large the graph. */
export function composeScene(subject: Subject, camera: Camera, screen: Box): Scene {
  const { layout, shown, selected } = subject;
  const room = roomPerNode(subject);
  const toDot = dotMaker(subject, room, camera.scale);
  // A small graph is drawn whole, so that no fling can outrun its picture.
  const margin = shown.nodes.length > MAX_LABELLED_NODES ? SCENE_MARGIN : Infinity;
  const near = nodesIn(boxOnMap(camera, grown(screen, margin)), layout, shown.nodes);
  const dots = thinned(near, MAX_DOTS).map(toDot);
  shrinkToFit(dots);
  const dotOf = (node: number) => dots.find((dot) => dot.node === node) ?? toDot(node);
  return {
    camera,
    dots,
    ...edgesOf(subject, dots, room * ROOMS_PER_LONG_EDGE),
    highlight: selected === undefined ? null : highlightOf(subject, dotOf(selected), dots),
    inViewCount: nodesIn(boxOnMap(camera, screen), layout, near).length,
  };
}
