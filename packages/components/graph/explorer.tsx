import { useEffect, useEffectEvent, useState, type ReactNode } from "react";
import { View } from "react-native";

import { useExploring } from "@/packages/hooks/use-exploring";
import { useLive } from "@/packages/hooks/use-live";
import { readMemoryKey } from "@/packages/lib/graph/describe";
import type { LiveMap } from "@/packages/lib/graph/live-map";
import type { Graph } from "@/packages/lib/graph/model";
import type { GraphMap } from "@/packages/lib/graph/positions";
import { formatNumber } from "@/packages/lib/text/format";
import type { TabRoutes } from "@/packages/types/routes";

import { Button } from "../ui/button";
import { IconButton } from "../ui/icon-button";
import { TabTitle } from "../ui/page";
import { EmptyState } from "../ui/states";
import { LinkStepper, ZoomButtons } from "./controls";
import { FilterBar } from "./filter-bar";
import { MapCanvas } from "./map-canvas";
import { NodeCard } from "./node-card";
import { NodeList, type Listing } from "./node-list";
import { useClearArea } from "./use-clear-area";
import { useStage } from "./use-stage";

/** Answers each "Show in graph" once, as soon as the graph has that memory. */
function useRequest(graph: Graph, request: TabRoutes["Graph"], show: (key: number) => void): void {
  const memoryId = request?.memoryId;
  const { value: found } = useLive(
    async (notebook) =>
      memoryId ? { memoryId, key: await readMemoryKey(notebook, memoryId) } : undefined,
    { topics: [], memoryId },
  );
  const key = found?.memoryId === memoryId ? found?.key : undefined;
  const isOnMap = key !== undefined && graph.nodeById.has(key);
  const answer = useEffectEvent(show);
  useEffect(() => {
    if (isOnMap) answer(key);
  }, [request, key, isOnMap]);
}

interface Props {
  live: LiveMap;
  map: GraphMap;
  request: TabRoutes["Graph"];
}

export function Explorer({ live, map: { graph, layout }, request }: Props): ReactNode {
  const exploring = useExploring(graph);
  const { shown, backbone, selected, aim, select } = exploring;
  const [listing, setListing] = useState<Listing>();
  const { screen, area, hasCornerCard, isRoomy, measure } = useClearArea(selected !== undefined);
  const rig = useStage(live, { graph, layout, shown, backbone, selected, aim, screen, area });
  useRequest(graph, request, select);

  return (
    <>
      <TabTitle
        title="Graph"
        subtitle={`${formatNumber(shown.nodes.length)} of ${formatNumber(graph.nodeCount)} shown`}
      >
        <IconButton label="Find in graph" icon="search" onPress={() => setListing("found")} />
        <IconButton
          label="Show as a list"
          icon="format-list-bulleted"
          onPress={() => setListing("shown")}
        />
      </TabTitle>

      <View className="flex-1 overflow-hidden" onLayout={measure.screen}>
        <MapCanvas
          live={live}
          rig={rig}
          selectedId={selected === undefined ? undefined : graph.ids[selected]}
          onSelect={(id) => select(id, "reveal")}
        />
        {shown.nodes.length === 0 && (
          <View className="absolute inset-0">
            <EmptyState
              icon="filter-alt"
              heading="Nothing shown"
              hint="Nothing on the map fits these filters."
            >
              <Button pill label="Reset filters" onPress={exploring.reset} />
            </EmptyState>
          </View>
        )}
        <View className="absolute left-0 top-0 max-w-full" onLayout={measure.filters}>
          <FilterBar exploring={exploring} />
        </View>
        {(isRoomy || selected === undefined) && (
          <View className="absolute bottom-3 right-5 flex-row gap-3" onLayout={measure.controls}>
            <LinkStepper exploring={exploring} />
            <ZoomButtons stage={rig.stage} />
          </View>
        )}
        {selected !== undefined && (
          <View
            className={
              hasCornerCard ? "absolute bottom-3 left-5 w-[360px]" : "absolute inset-x-3 bottom-3"
            }
            onLayout={measure.card}
          >
            <NodeCard
              live={live}
              graph={graph}
              node={selected}
              exploring={exploring}
              onListLinks={() => setListing("linked")}
            />
          </View>
        )}
      </View>

      {listing && (
        <NodeList
          graph={graph}
          exploring={exploring}
          listing={listing}
          onClose={() => setListing(undefined)}
        />
      )}
    </>
  );
}
