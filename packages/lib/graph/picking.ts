import type { Point } from "./camera";
import type { Dot, Scene } from "./scene";

/** Half of a touch target, measured on the screen from a node's rim. */
export const FINGER_REACH = 22;

const CLOSE_REACH = 4;
// A lit node wins against a faded one that is this much nearer.
const LIT_ADVANTAGE = 8;
const UNCROWDED_NODES = 24;

/** A circle of the map in which a moving finger drags a node, and does not pan. */
export interface Grip extends Point {
  node: number;
  radius: number;
}

/** The circle whose rim is nearest, if that is within reach. */
export function nearest<Circle extends Grip>(
  circles: Circle[],
  point: Point,
  reach: number,
): Circle | undefined {
  "worklet";
  let best: Circle | undefined;
  let bestGap = reach;
  for (let at = 0; at < circles.length; at++) {
    const gap = Math.hypot(circles[at].x - point.x, circles[at].y - point.y) - circles[at].radius;
    if (gap > bestGap) continue;
    best = circles[at];
    bestGap = gap;
  }
  return best;
}

/** The node that a tap on this point of the map means. */
export function pick({ dots, highlight, camera }: Scene, point: Point): number | undefined {
  const reach = FINGER_REACH / camera.scale;
  const closest = nearest(dots, point, reach);
  if (!closest || !highlight) return closest?.node;
  const gap = Math.hypot(closest.x - point.x, closest.y - point.y) - closest.radius;
  const litReach = Math.min(gap + LIT_ADVANTAGE / camera.scale, reach);
  return (nearest([highlight.centre, ...highlight.dots], point, litReach) ?? closest).node;
}

/** In a crowd every touch is near some node, so only the selected and the labelled can be dragged. */
export function gripsOf(scene: Scene, labelled: Dot[]): Grip[] {
  const within = (reach: number) => (dot: Dot) => {
    const { node, x, y, radius } = dot;
    return { node, x, y, radius: radius + reach / scene.camera.scale };
  };
  const selected = scene.highlight ? [within(FINGER_REACH)(scene.highlight.centre)] : [];
  return scene.inViewCount <= UNCROWDED_NODES
    ? [...selected, ...scene.dots.map(within(FINGER_REACH / 2))]
    : [...selected, ...labelled.map(within(CLOSE_REACH))];
}
