import { useEffect, useState } from "react";

import { createTimelineReader, type Timeline } from "@/packages/lib/memories/timeline";

import { useTimelineFilter } from "./timeline-filter";
import { useLive, type Live } from "./use-live";
import { useNotebook } from "./use-notebook";

const PAGE_SIZE = 30;

export function useTimeline(): Live<Timeline> & { loadMore(): void } {
  const notebook = useNotebook();
  const [reader] = useState(() => createTimelineReader(notebook));
  useEffect(() => notebook.db.subscribe(reader.forget), [notebook, reader]);

  const filter = useTimelineFilter();
  const [paged, setPaged] = useState({ filter, limit: PAGE_SIZE });
  const limit = paged.filter === filter ? paged.limit : PAGE_SIZE;
  const live = useLive(() => reader.read(filter, limit), {
    topics: ["memories", "jobs", "tags"],
    key: JSON.stringify([filter, limit]),
    evenWhenHidden: true,
  });

  function loadMore(): void {
    if (live.value?.hasMore) setPaged({ filter, limit: live.value.cards.length + PAGE_SIZE });
  }

  return { ...live, loadMore };
}
