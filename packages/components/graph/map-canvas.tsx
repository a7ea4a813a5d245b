import { Canvas, Fill, Group, Picture } from "@shopify/react-native-skia";
import type { ReactNode, WheelEvent } from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { useDerivedValue } from "react-native-reanimated";
import { useStore } from "zustand";

import { useNotebook } from "@/packages/hooks/use-notebook";
import { usePalette } from "@/packages/hooks/use-palette";
import { zoomed, type Point } from "@/packages/lib/graph/camera";
import type { LiveMap } from "@/packages/lib/graph/live-map";
import type { NodeId } from "@/packages/lib/graph/model";

import { LabelLayer } from "./label-layer";
import { moveCamera, readCamera } from "./use-camera";
import { useGestures } from "./use-gestures";
import type { Rig } from "./use-stage";

const WHEEL_PIXELS_PER_DOUBLING = 300;

function Drawing({ camera, pictures, veil }: Pick<Rig, "camera" | "pictures" | "veil">): ReactNode {
  const { page } = usePalette();
  const transform = useDerivedValue(() => {
    const { x, y, scale } = readCamera(camera);
    return [{ translateX: x }, { translateY: y }, { scale }];
  });
  return (
    <Canvas colorSpace="srgb" style={StyleSheet.absoluteFill}>
      <Group transform={transform}>
        <Picture picture={pictures.map} />
        <Fill color={page} opacity={veil} />
        <Picture picture={pictures.highlight} />
      </Group>
    </Canvas>
  );
}

interface Props {
  live: LiveMap;
  rig: Rig;
  selectedId: NodeId | undefined;
  onSelect(id: NodeId | undefined): void;
}

export function MapCanvas({ live, rig, selectedId, onSelect }: Props): ReactNode {
  const { stage, camera } = rig;
  const { system } = useNotebook().device;
  const isSettling = useStore(live.state, (state) => state.isSettling);

  function choose(id: NodeId | undefined): void {
    if (id === selectedId) return;
    if (id !== undefined) system.haptic("light");
    onSelect(id);
  }

  const gesture = useGestures(rig, {
    onTap: (point: Point) => choose(stage.idAt(point)),
    // A finger that rests on the background before it pans keeps the selection.
    onLongPress: (point: Point) => choose(stage.idAt(point) ?? selectedId),
    onDrag(id, to) {
      stage.yieldCamera();
      live.hold(id, to);
    },
    onDrop: live.drop,
  });

  // Spread, because React Native's types know no wheel; only a browser sends it.
  const wheel = {
    onWheel({ currentTarget, clientX, clientY, deltaY }: WheelEvent) {
      const { left, top } = currentTarget.getBoundingClientRect();
      const factor = 2 ** (-deltaY / WHEEL_PIXELS_PER_DOUBLING);
      const about = { x: clientX - left, y: clientY - top };
      stage.yieldCamera();
      moveCamera(
        camera,
        zoomed(readCamera(camera), factor, about, camera.range.get().minScale),
        false,
      );
    },
  };

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label="Map of your memories"
        accessibilityHint="Show as a list has the same items and links."
        aria-busy={isSettling}
        collapsable={false}
        className="absolute inset-0"
        {...wheel}
      >
        <Drawing camera={camera} pictures={rig.pictures} veil={rig.veil} />
        <LabelLayer camera={camera} spots={rig.spots} captions={rig.captions} />
      </View>
    </GestureDetector>
  );
}
