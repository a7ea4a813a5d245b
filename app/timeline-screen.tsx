import type { ReactNode } from "react";
import { View } from "react-native";

import { CaptureButton, FirstCapture } from "@/packages/components/timeline/capture";
import { FilterChips } from "@/packages/components/timeline/filter-chips";
import { TimelineList } from "@/packages/components/timeline/timeline-list";
import { Button } from "@/packages/components/ui/button";
import { Column, Page, TabTitle } from "@/packages/components/ui/page";
import { EmptyState, FailedState, LoadingState } from "@/packages/components/ui/states";
import { clearTimelineFilter } from "@/packages/hooks/timeline-filter";
import { useTimeline } from "@/packages/hooks/use-timeline";
import { formatCount } from "@/packages/lib/text/format";

export function TimelineScreen(): ReactNode {
  const { value: timeline, error, reload, loadMore } = useTimeline();
  const total = Object.values(timeline?.counts ?? {}).reduce((sum, count) => sum + count, 0);

  function content(): ReactNode {
    if (error) return <FailedState heading="Couldn’t load" reason={error} onRetry={reload} />;
    if (!timeline) return <LoadingState />;
    if (total === 0) return <FirstCapture />;
    if (timeline.cards.length > 0) {
      return <TimelineList timeline={timeline} onEndReached={loadMore} />;
    }
    return (
      <EmptyState icon="filter-alt" heading="Nothing here" hint="No memory fits these filters.">
        <Button pill label="Show everything" onPress={clearTimelineFilter} />
      </EmptyState>
    );
  }

  return (
    <Page inTabs>
      <Column>
        <TabTitle
          title="Timeline"
          subtitle={total > 0 ? formatCount(total, "memory", "memories") : undefined}
        />
        {timeline && total > 0 && <FilterChips commonTags={timeline.commonTags} />}
      </Column>
      <View className="flex-1">
        {content()}
        <CaptureButton />
      </View>
    </Page>
  );
}
