import { useState } from "react";
import type { LayoutChangeEvent, LayoutRectangle } from "react-native";

import type { Box } from "@/packages/lib/graph/camera";

// From this width the card keeps to a corner, and from the next the controls fit beside it.
const CORNER_CARD_WIDTH = 560;
const ROOMY_WIDTH = 780;

type Measure = (event: LayoutChangeEvent) => void;

interface ClearArea {
  /** Empty until all has been measured, so that the first picture is fitted only once. */
  screen: Box;
  /** The part of it that the chips, the controls and the card leave free. */
  area: Box;
  hasCornerCard: boolean;
  isRoomy: boolean;
  measure: Record<"screen" | "filters" | "controls" | "card", Measure>;
}

function useFrame(): [LayoutRectangle | undefined, Measure] {
  const [frame, setFrame] = useState<LayoutRectangle>();
  function measure({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A screen that another one covers can report no size.
    if (layout.height === 0) return;
    const { x, y, width, height } = layout;
    setFrame((known) =>
      known?.y === y && known.width === width && known.height === height
        ? known
        : { x, y, width, height },
    );
  }
  return [frame, measure];
}

const shortSideOf = ({ left, top, right, bottom }: Box) => Math.min(right - left, bottom - top);

export function useClearArea(hasCard: boolean): ClearArea {
  const [whole, screen] = useFrame();
  const [top, filters] = useFrame();
  const [bottom, controls] = useFrame();
  const [cover, card] = useFrame();

  const size = top && (bottom ?? cover) && whole;
  const box = { left: 0, top: 0, right: size?.width ?? 0, bottom: size?.height ?? 0 };
  const between = { ...box, top: top?.height ?? 0, bottom: bottom?.y ?? box.bottom };
  const above = hasCard && cover ? { ...between, bottom: cover.y } : between;
  const beside = hasCard && cover ? { ...between, left: cover.x + cover.width } : between;
  return {
    screen: box,
    area: shortSideOf(beside) > shortSideOf(above) ? beside : above,
    hasCornerCard: box.right >= CORNER_CARD_WIDTH,
    isRoomy: box.right >= ROOMY_WIDTH,
    measure: { screen, filters, controls, card },
  };
}
