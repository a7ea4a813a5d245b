import { useIsFocused } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import { useEffect, type ReactNode } from "react";

import { DetailBar } from "@/packages/components/detail/detail-bar";
import { DetailBody } from "@/packages/components/detail/detail-body";
import { RecordingBar } from "@/packages/components/recorder/recording-bar";
import { Page, TopBar } from "@/packages/components/ui/page";
import { FailedState, LoadingState } from "@/packages/components/ui/states";
import { useLive } from "@/packages/hooks/use-live";
import { readDetail } from "@/packages/lib/memories/detail";
import type { StackRoutes } from "@/packages/types/routes";

export function DetailScreen({
  route,
  navigation,
}: NativeStackScreenProps<StackRoutes, "Detail">): ReactNode {
  const { memoryId, query, startMs } = route.params;
  const live = useLive((core) => readDetail(core, memoryId), {
    topics: ["memories", "jobs", "tags"],
    memoryId,
    evenWhenHidden: true,
  });
  const { value: detail, error, reload } = live;

  // A card can still be tapped while its memory is being erased.
  const isDeleted = useIsFocused() && detail === null;
  useEffect(() => {
    if (isDeleted) navigation.goBack();
  }, [isDeleted, navigation]);

  return (
    <Page>
      {detail ? <DetailBar detail={detail} /> : error && <TopBar title="Memory" />}
      {detail ? (
        <DetailBody key={detail.memory.id} {...{ detail, query, startMs }} />
      ) : error ? (
        <FailedState heading="Couldn’t open this memory" reason={error} onRetry={reload} />
      ) : (
        <LoadingState />
      )}
      <RecordingBar />
    </Page>
  );
}
