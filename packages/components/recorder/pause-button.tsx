import type { ReactNode } from "react";

import { attempt } from "@/packages/hooks/toast";
import { useNotebook } from "@/packages/hooks/use-notebook";
import type { ActivePhase } from "@/packages/lib/capture/recording";

import { IconButton } from "../ui/icon-button";
import { isBusy } from "./phases";

const PAUSE = { label: "Pause", icon: "pause", variant: "outlined", tone: "ink" } as const;
const RESUME = { label: "Resume", icon: "mic", variant: "tinted", tone: "accent" } as const;

export const pauseAction = (phase: ActivePhase): typeof PAUSE | typeof RESUME =>
  phase === "paused" || phase === "interrupted" ? RESUME : PAUSE;

export function PauseButton({ phase, size }: { phase: ActivePhase; size: 40 | 56 }): ReactNode {
  const { recording } = useNotebook();
  const action = pauseAction(phase);
  return (
    <IconButton
      {...action}
      label={`${action.label} recording`}
      size={size}
      haptic="light"
      disabled={isBusy(phase)}
      onPress={() => attempt(action === RESUME ? recording.resume() : recording.pause())}
    />
  );
}
