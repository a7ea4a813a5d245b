import { clamp } from "../clamp";

export interface Point {
  x: number;
  y: number;
}

export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** A point of the map is on the screen at `point * scale + (x, y)`. */
export interface Camera extends Point {
  scale: number;
}

export const MAX_SCALE = 6;
// A handful of nodes should not be blown up to fill the screen.
const MAX_FITTED_SCALE = 3;

export function toMap(camera: Camera, { x, y }: Point): Point {
  "worklet";
  return { x: (x - camera.x) / camera.scale, y: (y - camera.y) / camera.scale };
}

export function toScreen(camera: Camera, { x, y }: Point): Point {
  return { x: x * camera.scale + camera.x, y: y * camera.scale + camera.y };
}

/** Whatever is under the screen point `about` stays there. */
export function zoomed(camera: Camera, factor: number, about: Point, minScale: number): Camera {
  "worklet";
  const least = Math.min(minScale, camera.scale);
  const scale = Math.min(Math.max(camera.scale * factor, least), MAX_SCALE);
  const fixed = toMap(camera, about);
  return { x: about.x - fixed.x * scale, y: about.y - fixed.y * scale, scale };
}

export function centreOf({ left, top, right, bottom }: Box): Point {
  return { x: (left + right) / 2, y: (top + bottom) / 2 };
}

export function grown({ left, top, right, bottom }: Box, by: number): Box {
  return { left: left - by, top: top - by, right: right + by, bottom: bottom + by };
}

export function contains({ left, top, right, bottom }: Box, { x, y }: Point): boolean {
  return x >= left && x <= right && y >= top && y <= bottom;
}

/** The part of the map behind a part of the screen. */
export function boxOnMap(camera: Camera, { left, top, right, bottom }: Box): Box {
  const from = toMap(camera, { x: left, y: top });
  const to = toMap(camera, { x: right, y: bottom });
  return { left: from.x, top: from.y, right: to.x, bottom: to.y };
}

export function centredOn(point: Point, scale: number, area: Box): Camera {
  const { x, y } = centreOf(area);
  return { x: x - point.x * scale, y: y - point.y * scale, scale };
}

/** Shows these bounds of the map in that area of the screen. */
export function fitted(bounds: Box, area: Box): Camera {
  const scale = Math.min(
    Math.max(area.right - area.left, 1) / (bounds.right - bounds.left),
    Math.max(area.bottom - area.top, 1) / (bounds.bottom - bounds.top),
    MAX_FITTED_SCALE,
  );
  return centredOn(centreOf(bounds), scale, area);
}

/** Pans no further than it takes to bring a point of the map into the area. */
export function revealing(camera: Camera, point: Point, area: Box): Camera {
  const { x, y } = toScreen(camera, point);
  return {
    x: camera.x + (clamp(x, area.left, area.right) - x),
    y: camera.y + (clamp(y, area.top, area.bottom) - y),
    scale: camera.scale,
  };
}
