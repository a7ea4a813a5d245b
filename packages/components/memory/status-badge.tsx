import type { ReactNode } from "react";

import type { Tone } from "@/packages/constants/theme";
import type { MemoryStatus } from "@/packages/types/model";

import { Badge } from "../ui/badge";

export const STATUSES: Record<MemoryStatus, { label: string; tone: Tone }> = {
  ready: { label: "Ready", tone: "good" },
  queued: { label: "Queued", tone: "caution" },
  processing: { label: "Processing", tone: "accent" },
  failed: { label: "Failed", tone: "danger" },
};

export function StatusBadge({ status }: { status: MemoryStatus }): ReactNode {
  return <Badge {...STATUSES[status]} />;
}
