import type { ReactNode } from "react";
import { useStore } from "zustand";

import { useNotebook } from "@/packages/hooks/use-notebook";
import { formatDuration } from "@/packages/lib/text/format";

import { Text } from "../ui/text";

export function ElapsedTime({ variant }: { variant: "timer" | "cardTitle" }): ReactNode {
  const { meter } = useNotebook().recording;
  const time = useStore(meter, ({ elapsedMs }) => formatDuration(elapsedMs));
  return (
    <Text role="timer" variant={variant} fixedDigits>
      {time}
    </Text>
  );
}
