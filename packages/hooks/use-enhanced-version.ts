import { useEffect } from "react";
import { create } from "zustand";

import type { VersionSummary } from "@/packages/lib/memories/detail";

// Outside the component, which a memo mounts anew when it changes between transcript and text.
const useLastSeen = create<{ id?: string }>(() => ({}));

/** Where "Enhanced" leads: back to the version that was last looked at, or else to the newest. */
export function useEnhancedVersion(versions: VersionSummary[]): VersionSummary | undefined {
  const lastSeen = useLastSeen();
  const enhanced = versions.filter(({ kind }) => kind !== "original");
  const shownId = enhanced.find(({ isShown }) => isShown)?.id;
  useEffect(() => {
    if (shownId) useLastSeen.setState({ id: shownId });
  }, [shownId]);
  return enhanced.find(({ id }) => id === (shownId ?? lastSeen.id)) ?? enhanced.at(-1);
}
