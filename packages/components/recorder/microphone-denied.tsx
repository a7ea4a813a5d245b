import type { ReactNode } from "react";

import { attempt } from "@/packages/hooks/toast";
import { useNotebook } from "@/packages/hooks/use-notebook";
import { useStartOnceAllowed } from "@/packages/hooks/use-recording";

import { Button } from "../ui/button";
import { EmptyState } from "../ui/states";

export function MicrophoneDenied(): ReactNode {
  const { device, recording } = useNotebook();
  useStartOnceAllowed();
  return (
    <EmptyState
      icon="mic-off"
      heading="Microphone access is off"
      hint="Wrenkeep needs the microphone to record voice memos. Allow it in the system settings. Your audio never leaves this device."
    >
      <Button pill label="Open settings" onPress={() => attempt(device.system.openSettings())} />
      <Button pill variant="plain" label="Try again" onPress={recording.start} />
    </EmptyState>
  );
}
