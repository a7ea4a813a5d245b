import { useEffect, useState } from "react";
import { useWindowDimensions } from "react-native";
import {
  useAnimatedReaction,
  useReducedMotion,
  useSharedValue,
  withTiming,
  type SharedValue,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { createStore, type StoreApi } from "zustand";

import { useLive } from "@/packages/hooks/use-live";
import { usePalette } from "@/packages/hooks/use-palette";
import { readTitles } from "@/packages/lib/graph/describe";
import type { Spot } from "@/packages/lib/graph/labels";
import type { LiveMap } from "@/packages/lib/graph/live-map";
import type { NodeId } from "@/packages/lib/graph/model";
import { gripsOf, type Grip } from "@/packages/lib/graph/picking";
import { createStage, type Stage, type View } from "@/packages/lib/graph/stage";

import { drawHighlight, drawMap } from "./draw";
import type { Caption } from "./label-layer";
import { moveCamera, readCamera, useCamera, type SharedCamera } from "./use-camera";
import { usePictures, type Pictures } from "./use-pictures";

const VEIL_OPACITY = 0.8;
const FADE_MS = 160;
const NO_TITLES = new Map<NodeId, string>();

/** The stage, and the values through which it reaches the screen without a render. */
export interface Rig {
  stage: Stage;
  camera: SharedCamera;
  pictures: Pictures;
  /** How far all but the highlight has faded. */
  veil: SharedValue<number>;
  grips: SharedValue<(Grip & { id: NodeId })[]>;
  spots: SharedValue<Record<string, Spot | undefined>>;
  captions: StoreApi<Caption[]>;
}

// A tag may be called "7", as a memory's key is.
const keyOf = (id: NodeId) => `${typeof id} ${id}`;

export function useStage(live: LiveMap, view: Omit<View, "titles" | "fontScale" | "palette">): Rig {
  const palette = usePalette();
  const isMotionReduced = useReducedMotion();
  const { fontScale } = useWindowDimensions();
  const camera = useCamera();
  const pictures = usePictures();
  const veil = useSharedValue(0);
  const grips: Rig["grips"] = useSharedValue<(Grip & { id: NodeId })[]>([]);
  const spots = useSharedValue<Record<string, Spot | undefined>>({});
  const [captions] = useState(() => createStore<Caption[]>(() => []));
  const [wantedTitles, setWantedTitles] = useState("");
  const { value: titles = NO_TITLES } = useLive(
    async (notebook) =>
      wantedTitles ? readTitles(notebook, wantedTitles.split(",").map(Number)) : NO_TITLES,
    { topics: ["memories"], key: wantedTitles },
  );

  const [stage] = useState(() =>
    createStage({
      moveCamera: (to, isAnimated) => moveCamera(camera, to, isAnimated),
      setRange: (range) => camera.range.set(range),
      paint(scene, labels, { graph: { ids }, palette: colours }) {
        pictures.replace(drawMap(scene, colours), drawHighlight(scene, colours));
        spots.set(Object.fromEntries(labels.map(({ dot, spot }) => [keyOf(ids[dot.node]), spot])));
        const labelled = labels.map(({ dot }) => dot);
        grips.set(gripsOf(scene, labelled).map((grip) => ({ ...grip, id: ids[grip.node] })));
      },
      showLabels(labels, memoryKeys, { graph: { ids } }) {
        const next = labels.map(({ dot, text, size, width, height, side }) => {
          const spotKey = keyOf(ids[dot.node]);
          return {
            spotKey,
            text,
            size,
            width,
            height,
            lean: side.x,
            isSoft: dot.kind === "memory",
          };
        });
        captions.setState(next, true);
        setWantedTitles(memoryKeys.join());
      },
    }),
  );

  const { cameraMoved } = stage;
  useAnimatedReaction(
    () => readCamera(camera),
    (now) => scheduleOnRN(cameraMoved, now),
  );

  useEffect(() => {
    if (view.screen.right > 0) stage.show({ ...view, titles, fontScale, palette });
  }, [stage, view, titles, fontScale, palette]);

  useEffect(() => stage.stop, [stage]);

  // With reduced motion the map is seen before and after it settles, but not on the way.
  useEffect(
    () => live.onMove((isDrifting) => (isDrifting && isMotionReduced) || stage.nodesMoved()),
    [live, stage, isMotionReduced],
  );

  const hasSelection = view.selected !== undefined;
  useEffect(() => {
    veil.set(withTiming(hasSelection ? VEIL_OPACITY : 0, { duration: FADE_MS }));
  }, [veil, hasSelection]);

  return { stage, camera, pictures, veil, grips, spots, captions };
}
