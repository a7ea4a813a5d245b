import { MAX_LABELLED_NODES } from "@/packages/constants/limits";

import type { Backbone } from "./backbone";
import { boxOnMap, clamp, grown, type Box, type Camera, type Point } from "./camera";
import type { Shown } from "./filters";
import { NODE_SPACING, type Placement } from "./layout/types";
import { linkCount, neighboursOf } from "./links";
import { kindOf, type Graph, type NodeKind } from "./model";

/** How far past the screen's edges a scene reaches, so that a pan has something to bring in. */
export const SCENE_MARGIN = 240;

const MAX_DOTS = 8000;
const MAX_EDGES = 2000;
const MAX_LIT_EDGES = 400;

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
function dotMaker(subject: Subject, scale: number): (node: number) => Dot {
  const { graph, layout } = subject;
  const unit = clamp(((roomPerNode(subject) * scale) / 20) ** 0.6, 0.35, 2) / scale;
  const mostLinks = Math.max(linkCount(graph, graph.ranked[0]), 12);
  return (node) => {
    const kind = kindOf(graph, node);
    const weight = (linkCount(graph, node) / mostLinks) ** 0.7;
    const radius = unit * (kind === "memory" ? 1.8 + 2 * weight : 2 + 8 * weight);
    const isPinned = layout.isPinned[node] === 1;
    return { node, kind, x: layout.x[node], y: layout.y[node], radius, isPinned };
  };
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

function edgesOf({ graph, layout: { x, y }, backbone }: Subject, dots: Dot[]) {
  const nameEdges: Point[] = [];
  const memoryEdges: Point[] = [];
  const visited = new Set<number>();
  for (const dot of dots) {
    if (nameEdges.length + memoryEdges.length >= MAX_EDGES * 2) break;
    for (const other of backbone(dot.node)) {
      if (visited.has(other) && backbone(other).includes(dot.node)) continue;
      const edges = dot.kind === "memory" || graph.isMemory[other] ? memoryEdges : nameEdges;
      edges.push(dot, { x: x[other], y: y[other] });
    }
    visited.add(dot.node);
  }
  return { nameEdges, memoryEdges };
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
  const toDot = dotMaker(subject, camera.scale);
  // A small graph is drawn whole, so that no fling can outrun its picture.
  const margin = shown.nodes.length > MAX_LABELLED_NODES ? SCENE_MARGIN : Infinity;
  const near = nodesIn(boxOnMap(camera, grown(screen, margin)), layout, shown.nodes);
  const dots = thinned(near, MAX_DOTS).map(toDot);
  return {
    camera,
    dots,
    ...edgesOf(subject, dots),
    highlight: selected === undefined ? null : highlightOf(subject, toDot(selected), dots),
    inViewCount: nodesIn(boxOnMap(camera, screen), layout, near).length,
  };
}
