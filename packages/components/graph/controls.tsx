import type { ReactNode } from "react";
import { View } from "react-native";

import type { Exploring } from "@/packages/hooks/use-exploring";
import { stepLinks } from "@/packages/lib/graph/filters";
import type { Stage } from "@/packages/lib/graph/stage";
import { formatNumber } from "@/packages/lib/text/format";

import { IconButton } from "../ui/icon-button";
import { Text } from "../ui/text";

const ZOOM_STEP = 1.6;
const PILL = "flex-row items-center rounded-full border border-line bg-panel";

export function LinkStepper({ exploring }: { exploring: Exploring }): ReactNode {
  const { minLinks } = exploring.filter;
  return (
    <View className={PILL}>
      <IconButton
        variant="plain"
        icon="remove"
        label="Lower the minimum links"
        haptic="light"
        disabled={minLinks === 0}
        onPress={() => exploring.setMinLinks(stepLinks(minLinks, -1))}
      />
      <Text
        variant="chip"
        aria-live="polite"
        maxFontSizeMultiplier={1.3}
        className="min-w-16 text-center"
      >
        {minLinks === 0 ? "Any links" : `${formatNumber(minLinks)}+ links`}
      </Text>
      <IconButton
        variant="plain"
        icon="add"
        label="Raise the minimum links"
        haptic="light"
        disabled={exploring.shown.nodes.length === 0}
        onPress={() => exploring.setMinLinks(stepLinks(minLinks, 1))}
      />
    </View>
  );
}

export function ZoomButtons({ stage }: { stage: Stage }): ReactNode {
  return (
    <View className={PILL}>
      <IconButton
        variant="plain"
        icon="zoom-out"
        label="Zoom out"
        onPress={() => stage.zoomBy(1 / ZOOM_STEP)}
      />
      <IconButton
        variant="plain"
        icon="zoom-in"
        label="Zoom in"
        onPress={() => stage.zoomBy(ZOOM_STEP)}
      />
      <IconButton variant="plain" icon="crop-free" label="Fit to screen" onPress={stage.fit} />
    </View>
  );
}
