import type { ReactNode } from "react";
import type { MemoryDetail } from "@/packages/lib/memories/detail";

export function VersionSwitch(_props: { detail: MemoryDetail }): ReactNode {
  return null;
}
