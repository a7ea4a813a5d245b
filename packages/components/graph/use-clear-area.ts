import { useState } from "react";
import type { LayoutChangeEvent, LayoutRectangle } from "react-native";

import type { Box } from "@/packages/lib/graph/camera";

// From this width the card keeps to a corner, and from the next the controls fit beside it.
const CORNER_CARD_WIDTH = 560;
const ROOMY_WIDTH = 780;
// How far the controls and the card lie from the bottom, and a corner card from the left.
const FLOAT = 12;
const GUTTER = 20;

type Size = Pick<LayoutRectangle, "width" | "height">;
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

/** Only the size, because a browser reports no layout when a view merely moves. */
function useSize(): [Size | undefined, Measure] {
  const [size, setSize] = useState<Size>();
  function measure({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const { width, height } = layout;
    // A screen that another one covers can report no size.
    if (height === 0) return;
    setSize((known) =>
      known?.width === width && known.height === height ? known : { width, height },
    );
  }
  return [size, measure];
}

const shortSideOf = ({ left, top, right, bottom }: Box) => Math.min(right - left, bottom - top);

export function useClearArea(hasCard: boolean): ClearArea {
  const [whole, screen] = useSize();
  const [top, filters] = useSize();
  const [bottom, controls] = useSize();
  const [cover, card] = useSize();

  const size = top && (bottom ?? cover) && whole;
  const box = { left: 0, top: 0, right: size?.width ?? 0, bottom: size?.height ?? 0 };
  const topOf = (floating?: Size) => box.bottom - FLOAT - (floating?.height ?? 0);
  const between = { ...box, top: top?.height ?? 0, bottom: topOf(bottom) };
  const above = hasCard && cover ? { ...between, bottom: topOf(cover) } : between;
  const beside = hasCard && cover ? { ...between, left: GUTTER + cover.width } : between;
  return {
    screen: box,
    area: shortSideOf(beside) > shortSideOf(above) ? beside : above,
    hasCornerCard: box.right >= CORNER_CARD_WIDTH,
    isRoomy: box.right >= ROOMY_WIDTH,
    measure: { screen, filters, controls, card },
  };
}
