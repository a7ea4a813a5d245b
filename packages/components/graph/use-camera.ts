import { Easing, useSharedValue, withDecay, withTiming } from "react-native-reanimated";
import type { SharedValue } from "react-native-reanimated";

import type { Camera, Point } from "@/packages/lib/graph/camera";
import type { Range } from "@/packages/lib/graph/stage";

const FLIGHT_MS = 320;
// However far it is flung, this much of the map stays in sight.
const KEPT_IN_SIGHT = 96;
const NOWHERE = { left: 0, top: 0, right: 0, bottom: 0 };

/** Holds nothing but shared values, so a worklet may capture it whole. */
export interface SharedCamera {
  x: SharedValue<number>;
  y: SharedValue<number>;
  scale: SharedValue<number>;
  range: SharedValue<Range>;
}

export function useCamera(): SharedCamera {
  const x = useSharedValue(0);
  const y = useSharedValue(0);
  const scale = useSharedValue(1);
  const range = useSharedValue<Range>({ bounds: NOWHERE, area: NOWHERE, minScale: 1 });
  return { x, y, scale, range };
}

export function readCamera(camera: SharedCamera): Camera {
  "worklet";
  return { x: camera.x.get(), y: camera.y.get(), scale: camera.scale.get() };
}

export function moveCamera(camera: SharedCamera, to: Camera, isAnimated: boolean): void {
  "worklet";
  // With one easing for all three, the point that is zoomed about holds still on the way.
  const flight = { duration: FLIGHT_MS, easing: Easing.out(Easing.cubic) };
  camera.x.set(isAnimated ? withTiming(to.x, flight) : to.x);
  camera.y.set(isAnimated ? withTiming(to.y, flight) : to.y);
  camera.scale.set(isAnimated ? withTiming(to.scale, flight) : to.scale);
}

/** A camera that is already past a limit may stay there, so that it never jumps. */
function panLimits(camera: SharedCamera): Record<"x" | "y", [number, number]> {
  "worklet";
  const { x, y, scale } = readCamera(camera);
  const { bounds, area } = camera.range.get();
  return {
    x: [
      Math.min(area.left + KEPT_IN_SIGHT - bounds.right * scale, x),
      Math.max(area.right - KEPT_IN_SIGHT - bounds.left * scale, x),
    ],
    y: [
      Math.min(area.top + KEPT_IN_SIGHT - bounds.bottom * scale, y),
      Math.max(area.bottom - KEPT_IN_SIGHT - bounds.top * scale, y),
    ],
  };
}

export function panCamera(camera: SharedCamera, by: Point): void {
  "worklet";
  const { x, y } = panLimits(camera);
  camera.x.set(Math.min(Math.max(camera.x.get() + by.x, x[0]), x[1]));
  camera.y.set(Math.min(Math.max(camera.y.get() + by.y, y[0]), y[1]));
}

export function flingCamera(camera: SharedCamera, velocity: Point): void {
  "worklet";
  const { x, y } = panLimits(camera);
  camera.x.set(withDecay({ velocity: velocity.x, clamp: x }));
  camera.y.set(withDecay({ velocity: velocity.y, clamp: y }));
}
