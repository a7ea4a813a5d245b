import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs";
import type { ReactNode } from "react";

import { Page, TabTitle } from "@/packages/components/ui/page";
import { FailedState, LoadingState } from "@/packages/components/ui/states";
import { useLive } from "@/packages/hooks/use-live";
import { breathe } from "@/packages/lib/breathe";
import type { TabRoutes } from "@/packages/types/routes";

// Skia and d3 load after the launch, not during it. Suspense would hold the result back for 300 ms.
const loadGraph = () => import("@/packages/components/graph/graph-page");

/** In steps, since all of it at once would hold up the screen that is showing. */
export async function preloadGraph(): Promise<void> {
  await import("@shopify/react-native-skia");
  await breathe();
  await loadGraph();
}

export function GraphScreen({ route }: BottomTabScreenProps<TabRoutes, "Graph">): ReactNode {
  const { value: loaded, error, reload } = useLive(loadGraph, { topics: [] });
  if (loaded) return <loaded.GraphPage request={route.params} />;
  return (
    <Page inTabs>
      <TabTitle title="Graph" />
      {error ? (
        <FailedState heading="Couldn’t open the graph" reason={error} onRetry={reload} />
      ) : (
        <LoadingState />
      )}
    </Page>
  );
}
