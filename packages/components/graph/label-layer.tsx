import type { ReactNode } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle, type SharedValue } from "react-native-reanimated";
import { useStore, type StoreApi } from "zustand";

import { MAX_LABEL_FONT_SCALE } from "@/packages/lib/graph/label-size";
import type { Label, Spot } from "@/packages/lib/graph/labels";

import { Text } from "../ui/text";
import type { SharedCamera } from "./use-camera";

const VARIANTS = { large: "strong", small: "badge" } as const;
const ALIGNMENTS = ["flex-end", "center", "flex-start"] as const;

export interface Caption extends Pick<Label, "text" | "size" | "width" | "height"> {
  spotKey: string;
  /** -1 to the left of its node, 1 to the right, 0 above or below. */
  lean: number;
  isSoft: boolean;
}

interface Anchors {
  camera: SharedCamera;
  spots: SharedValue<Record<string, Spot | undefined>>;
}

function NodeLabel({
  camera: { x, y, scale },
  spots,
  spotKey,
  text,
  size,
  width,
  height,
  lean,
  isSoft,
}: Caption & Anchors): ReactNode {
  const placement = useAnimatedStyle(() => {
    const spot = spots.get()[spotKey];
    const zoom = scale.get();
    return {
      opacity: spot && zoom >= spot.minScale ? 1 : 0,
      transform: [
        { translateX: spot ? spot.x * zoom + x.get() + spot.left : 0 },
        { translateY: spot ? spot.y * zoom + y.get() + spot.top : 0 },
      ],
    };
  });
  const box = { position: "absolute", width, height, alignItems: ALIGNMENTS[lean + 1] } as const;
  return (
    <Animated.View style={[box, placement]}>
      <Text
        testID="node-label"
        variant={VARIANTS[size]}
        tone={isSoft && size === "small" ? "soft" : "ink"}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
        className="rounded bg-page/70 px-0.5"
      >
        {text}
      </Text>
    </Animated.View>
  );
}

/** Labels are the platform's own text, which has a font for every script. Skia's in a browser has none. */
export function LabelLayer({
  captions,
  camera,
  spots,
}: Anchors & { captions: StoreApi<Caption[]> }): ReactNode {
  const shown = useStore(captions);
  return (
    // The map is not mirrored for a right-to-left language, so its labels must not be.
    <View aria-hidden className="pointer-events-none absolute inset-0" style={{ direction: "ltr" }}>
      {shown.map((caption) => (
        <NodeLabel key={caption.spotKey} {...caption} camera={camera} spots={spots} />
      ))}
    </View>
  );
}
