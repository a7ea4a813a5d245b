import type { ReactNode } from "react";

import { attempt } from "@/packages/hooks/toast";
import { useNotebook } from "@/packages/hooks/use-notebook";
import type { ActivePhase } from "@/packages/lib/capture/recording";

import { IconButton } from "../ui/icon-button";
import { isBusy, isHalted } from "./phases";

const PAUSE = {
  label: "Pause recording",
  icon: "pause",
  variant: "outlined",
  tone: "ink",
} as const;
const RESUME = {
  label: "Resume recording",
  icon: "mic",
  variant: "tinted",
  tone: "accent",
} as const;

export function PauseButton({ phase, size }: { phase: ActivePhase; size: 40 | 56 }): ReactNode {
  const { recording } = useNotebook();
  return (
    <IconButton
      {...(isHalted(phase) ? RESUME : PAUSE)}
      size={size}
      haptic="light"
      disabled={isBusy(phase)}
      onPress={() => attempt(isHalted(phase) ? recording.resume() : recording.pause())}
    />
  );
}
