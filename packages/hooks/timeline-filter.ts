import { create } from "zustand";

import type { TimelineFilter } from "@/packages/lib/memories/timeline";

import { useScreens } from "./use-screens";

const NO_FILTER: TimelineFilter = { type: null, name: null };

export const useTimelineFilter = create<TimelineFilter>(() => NO_FILTER);

export const setTimelineFilter = useTimelineFilter.setState;

export const clearTimelineFilter = (): void => setTimelineFilter(NO_FILTER, true);

/** Goes to the Timeline, filtered by a tag or by an entity's `tagName`. */
export function useShowOnTimeline(): (name: string) => void {
  const screens = useScreens();
  return (name) => {
    setTimelineFilter({ type: null, name });
    screens.navigate("Tabs", { screen: "Timeline" }, { pop: true });
  };
}
