import { clamp } from "../clamp";
import { centredOn, fitted, grown, revealing, type Box, type Camera } from "./camera";
import { NODE_SPACING } from "./layout/types";
import { neighboursOf } from "./links";
import type { Subject } from "./scene";

const PADDING = 24;
const NEIGHBOURS_IN_SIGHT = 0.8;
const MAX_VISITING_SCALE = 2.5;
// Even a node whose links span the map is flown to, not just centred.
const MIN_VISITING_ZOOM = 1.2;

/** Fit all that is shown, fly to the selected node, or only keep it from under the card. */
export type Aim = "fit" | "visit" | "reveal";

function boxAround({ layout: { x, y } }: Subject, nodes: ArrayLike<number>): Box {
  let left = Infinity;
  let top = Infinity;
  let right = -Infinity;
  let bottom = -Infinity;
  for (let at = 0; at < nodes.length; at++) {
    const node = nodes[at];
    if (x[node] < left) left = x[node];
    if (x[node] > right) right = x[node];
    if (y[node] < top) top = y[node];
    if (y[node] > bottom) bottom = y[node];
  }
  return grown({ left, top, right, bottom }, NODE_SPACING / 4);
}

export function boundsOf(subject: Subject): Box {
  const { nodes } = subject.shown;
  return boxAround(subject, nodes.length > 0 ? nodes : subject.graph.ranked);
}

export function fittedCamera(bounds: Box, area: Box): Camera {
  return fitted(bounds, grown(area, -PADDING));
}

/** `area` is the part of the screen that no control covers. */
export function cameraFor(aim: Aim, subject: Subject, area: Box, current: Camera): Camera {
  const { graph, layout, shown, selected } = subject;
  if (aim === "fit") return fittedCamera(boundsOf(subject), area);
  if (selected === undefined) return current;
  const centre = { x: layout.x[selected], y: layout.y[selected] };
  const neighbours = neighboursOf(graph, selected).filter((node) => shown.isShown[node]);
  if (aim === "reveal") {
    const lit = boxAround(subject, [selected].concat(Array.from(neighbours)));
    const inner = grown(area, -PADDING / 2);
    if (fitted(lit, inner).scale >= current.scale) {
      const halfway = revealing(current, { x: lit.left, y: lit.top }, inner);
      return revealing(halfway, { x: lit.right, y: lit.bottom }, inner);
    }
    // Not all neighbours fit, but well clear of the card some on each side do.
    const bottom = area.bottom - (area.bottom - area.top) / 4;
    return revealing(current, centre, { ...grown(area, -PADDING), bottom });
  }

  const distances = Float64Array.from(neighbours, (node) =>
    Math.hypot(layout.x[node] - centre.x, layout.y[node] - centre.y),
  ).sort();
  const reach = distances[Math.floor(distances.length * NEIGHBOURS_IN_SIGHT)] ?? NODE_SPACING;
  const around = fittedCamera({ left: -reach, top: -reach, right: reach, bottom: reach }, area);
  const least = fittedCamera(boundsOf(subject), area).scale * MIN_VISITING_ZOOM;
  return centredOn(centre, clamp(around.scale, least, MAX_VISITING_SCALE), area);
}
