import { Gesture, type ComposedGesture } from "react-native-gesture-handler";
import { useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { toMap, zoomed, type Point } from "@/packages/lib/graph/camera";
import type { NodeId } from "@/packages/lib/graph/model";
import { nearest } from "@/packages/lib/graph/picking";

import { flingCamera, moveCamera, panCamera, readCamera } from "./use-camera";
import type { Rig } from "./use-stage";

// A finger may slide this far and still have tapped.
const SLOP = 10;
const DOUBLE_TAP_SLOP = 24;
const DOUBLE_TAP_GAP_MS = 250;
const DOUBLE_TAP_ZOOM = 2;
const LONG_PRESS_MS = 400;

/** Points are in the map's units. */
interface Handlers {
  onTap(point: Point): void;
  onLongPress(point: Point): void;
  onDrag(id: NodeId, to: Point): void;
  onDrop(): void;
}

/** Every callback here runs on the UI thread, so it captures only shared values and functions. */
export function useGestures(
  { camera, grips, stage: { yieldCamera } }: Rig,
  { onTap, onLongPress, onDrag, onDrop }: Handlers,
): ComposedGesture {
  const touchedAt = useSharedValue<Point>({ x: 0, y: 0 });
  const betweenFingers = useSharedValue<Point>({ x: 0, y: 0 });
  const hasPinched = useSharedValue(false);
  /** The node in hand, and where it lies from the finger. */
  const held = useSharedValue<(Point & { id: NodeId }) | null>(null);

  const pan = Gesture.Pan()
    .minDistance(SLOP)
    .averageTouches(true)
    .onBegin(({ x, y }) => {
      "worklet";
      // A touch catches the map in flight.
      moveCamera(camera, readCamera(camera), false);
      touchedAt.set({ x, y });
      hasPinched.set(false);
      scheduleOnRN(yieldCamera);
    })
    .onStart(({ numberOfPointers }) => {
      "worklet";
      const from = toMap(readCamera(camera), touchedAt.get());
      const grip = numberOfPointers === 1 ? nearest(grips.get(), from, 0) : undefined;
      held.set(grip ? { id: grip.id, x: grip.x - from.x, y: grip.y - from.y } : null);
    })
    .onChange(({ x, y, changeX, changeY, numberOfPointers }) => {
      "worklet";
      const node = held.get();
      if (!node) {
        panCamera(camera, { x: changeX, y: changeY });
      } else if (numberOfPointers > 1) {
        held.set(null);
        scheduleOnRN(onDrop);
      } else {
        const finger = toMap(readCamera(camera), { x, y });
        scheduleOnRN(onDrag, node.id, { x: finger.x + node.x, y: finger.y + node.y });
      }
    })
    .onEnd(({ velocityX, velocityY }, hasLifted) => {
      "worklet";
      if (held.get()) scheduleOnRN(onDrop);
      else if (hasLifted && !hasPinched.get()) flingCamera(camera, { x: velocityX, y: velocityY });
    });

  const pinch = Gesture.Pinch()
    // The event's own focal point is measured from the view on a phone, but from the page in a browser.
    .onTouchesMove(({ allTouches }) => {
      "worklet";
      if (allTouches.length < 2) return;
      const one = allTouches[0];
      const other = allTouches[1];
      betweenFingers.set({ x: (one.x + other.x) / 2, y: (one.y + other.y) / 2 });
    })
    .onChange(({ scaleChange }) => {
      "worklet";
      hasPinched.set(true);
      const { minScale } = camera.range.get();
      const to = zoomed(readCamera(camera), scaleChange, betweenFingers.get(), minScale);
      moveCamera(camera, to, false);
    });

  // It selects, and a selected node can be dragged, so holding picks any node out of a crowd.
  const longPress = Gesture.LongPress()
    .minDuration(LONG_PRESS_MS)
    .maxDistance(SLOP)
    .onStart(({ x, y }) => {
      "worklet";
      scheduleOnRN(onLongPress, toMap(readCamera(camera), { x, y }));
    });

  const tap = Gesture.Tap()
    .maxDistance(SLOP)
    .onStart(({ x, y }) => {
      "worklet";
      scheduleOnRN(onTap, toMap(readCamera(camera), { x, y }));
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDelay(DOUBLE_TAP_GAP_MS)
    .maxDistance(DOUBLE_TAP_SLOP)
    .onStart(({ x, y }) => {
      "worklet";
      moveCamera(camera, zoomed(readCamera(camera), DOUBLE_TAP_ZOOM, { x, y }, 0), true);
    });

  // A tap does not wait to see whether a second follows, so selecting feels immediate.
  return Gesture.Race(
    Gesture.Simultaneous(pan, pinch, longPress),
    Gesture.Simultaneous(tap, doubleTap),
  );
}
