import type { ReactNode } from "react";

import { MicrophoneDenied } from "@/packages/components/recorder/microphone-denied";
import { isActive } from "@/packages/components/recorder/phases";
import { RecorderFace } from "@/packages/components/recorder/recorder-face";
import { Page, TopBar } from "@/packages/components/ui/page";
import { FailedState } from "@/packages/components/ui/states";
import { useNotebook } from "@/packages/hooks/use-notebook";
import { useLeaveWhenRecordingEnds, useRecordingState } from "@/packages/hooks/use-recording";

export function RecorderScreen(): ReactNode {
  const { recording } = useNotebook();
  const { phase, problem, worksInBackground } = useRecordingState();
  useLeaveWhenRecordingEnds();

  return (
    <Page>
      {isActive(phase) && <RecorderFace phase={phase} worksInBackground={worksInBackground} />}
      {(phase === "denied" || phase === "failed") && <TopBar title="Voice memo" />}
      {phase === "denied" && <MicrophoneDenied />}
      {phase === "failed" && (
        <FailedState
          heading="Couldn’t start recording"
          reason={problem}
          onRetry={recording.start}
        />
      )}
    </Page>
  );
}
