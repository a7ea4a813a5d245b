import type { ActivePhase, RecordingPhase } from "@/packages/lib/capture/recording";

export const PHASE_LABELS: Record<ActivePhase, string> = {
  starting: "Starting…",
  recording: "Recording",
  paused: "Paused",
  interrupted: "Interrupted",
  saving: "Saving…",
};

export const isActive = (phase: RecordingPhase): phase is ActivePhase => phase in PHASE_LABELS;

export const isBusy = (phase: ActivePhase): boolean => phase === "starting" || phase === "saving";

export const isHalted = (phase: ActivePhase): boolean =>
  phase === "paused" || phase === "interrupted";
