import { useKeepAwake } from "expo-keep-awake";
import type { ReactNode } from "react";

import type { LocalModel } from "@/packages/types/models";

import { Meter } from "../ui/meter";

/** Keeps the screen on while it shows, since a download pauses when the phone locks. */
export function DownloadProgress({ model }: { model: LocalModel }): ReactNode {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return (
    <Meter label={`Downloading ${model.name}`} progress={model.receivedBytes / model.sizeBytes} />
  );
}
