import type { ReactNode } from "react";
import { useStore } from "zustand";

import { useLiveMap } from "@/packages/hooks/use-live-map";
import { useScreens } from "@/packages/hooks/use-screens";
import type { TabRoutes } from "@/packages/types/routes";

import { Button } from "../ui/button";
import { Page, TabTitle } from "../ui/page";
import { EmptyState, FailedState, LoadingState } from "../ui/states";
import { Explorer } from "./explorer";

const MIN_MEMORIES = 2;

export function GraphPage({ request }: { request: TabRoutes["Graph"] }): ReactNode {
  const screens = useScreens();
  const live = useLiveMap();
  const map = useStore(live.state, (state) => state.map);
  const error = useStore(live.state, (state) => state.error);

  if (map && map.graph.memoryCount >= MIN_MEMORIES && !error) {
    return (
      <Page inTabs>
        <Explorer live={live} map={map} request={request} />
      </Page>
    );
  }
  return (
    <Page inTabs>
      <TabTitle title="Graph" />
      {error ? (
        <FailedState heading="Couldn’t draw the graph" reason={error} onRetry={live.retry} />
      ) : map ? (
        <EmptyState
          icon="hub"
          heading="Nothing to connect yet"
          hint="With two memories or more, this map shows the people, places and topics that join them."
        >
          <Button
            pill
            icon="edit"
            label="Write a note"
            onPress={() => screens.navigate("Editor")}
          />
        </EmptyState>
      ) : (
        <LoadingState />
      )}
    </Page>
  );
}
