import { useEffect, type ReactNode } from "react";
import { AccessibilityInfo, View } from "react-native";
import { useStore } from "zustand";

import { useShowOnTimeline } from "@/packages/hooks/timeline-filter";
import type { Exploring } from "@/packages/hooks/use-exploring";
import { useScreens } from "@/packages/hooks/use-screens";
import { useSummaries } from "@/packages/hooks/use-summaries";
import { rankNeighbours } from "@/packages/lib/graph/filters";
import type { LiveMap } from "@/packages/lib/graph/live-map";
import type { Graph } from "@/packages/lib/graph/model";
import { formatNumber } from "@/packages/lib/text/format";

import { Button } from "../ui/button";
import { Chip, ChipRow } from "../ui/chip";
import { Icon } from "../ui/icon";
import { IconButton } from "../ui/icon-button";
import { Notice } from "../ui/notice";
import { Text } from "../ui/text";
import { KindMark } from "./kind-mark";

const NEIGHBOUR_CHIPS = 8;

interface Props {
  live: LiveMap;
  graph: Graph;
  node: number;
  exploring: Exploring;
  onListLinks(): void;
}

export function NodeCard({ live, graph, node, exploring, onListLinks }: Props): ReactNode {
  const screens = useScreens();
  const showOnTimeline = useShowOnTimeline();
  const pins = useStore(live.state, (state) => state.pins);
  const linked = rankNeighbours(graph, node);
  const { value, error } = useSummaries(graph, [node, ...linked.slice(0, NEIGHBOUR_CHIPS)]);
  const summary = value?.at(0);

  const spoken = summary && [summary.title, ...summary.facts].join(", ");
  useEffect(() => {
    if (spoken) AccessibilityInfo.announceForAccessibility(spoken);
  }, [spoken]);

  if (error) return <Notice tone="danger" icon="error" message={error} />;
  if (!value || !summary) return null;
  const { id, kind, title, facts, target } = summary;
  const isPinned = pins.has(id);
  const isInFocus = exploring.focus?.id === id;

  return (
    <View testID="node-card" className="gap-1 rounded-lg border border-line bg-panel pb-4 pt-2">
      <View className="flex-row items-start gap-2 pl-5 pr-2">
        <View className="flex-1 items-start gap-0.5 pt-2">
          <Text role="heading" variant="cardTitle" numberOfLines={2} className="max-w-full">
            {title}
          </Text>
          <View className="max-w-full flex-row items-center gap-1.5">
            <KindMark kind={kind} />
            <Text variant="meta" tone="soft" className="shrink">
              {(isPinned ? [...facts, "Pinned"] : facts).join(" · ")}
            </Text>
          </View>
        </View>
        <IconButton
          variant="plain"
          tone="soft"
          icon="close"
          label="Close"
          onPress={() => exploring.select(undefined)}
        />
      </View>

      {value.length > 1 && (
        <ChipRow key={id}>
          {linked.length > NEIGHBOUR_CHIPS && (
            <Chip
              label={`All ${formatNumber(linked.length)}`}
              accessibilityHint="Lists every link."
              leading={<Icon name="format-list-bulleted" size={16} tone="soft" />}
              onPress={onListLinks}
            />
          )}
          {value.slice(1).map((neighbour, place) => (
            <Chip
              key={place}
              label={neighbour.title}
              accessibilityHint={neighbour.facts.join(", ")}
              leading={<KindMark kind={neighbour.kind} />}
              onPress={() => exploring.select(neighbour.id)}
            />
          ))}
        </ChipRow>
      )}

      <View className="flex-row flex-wrap gap-2 px-5 pt-1">
        <Button
          label="Open"
          className="grow"
          onPress={() =>
            "name" in target ? showOnTimeline(target.name) : screens.navigate("Detail", target)
          }
        />
        <Button
          variant="tinted"
          label={isInFocus ? "Unfocus" : "Focus"}
          className="grow"
          onPress={() => exploring.setFocus(isInFocus ? undefined : { id, title, hops: 1 })}
        />
        {isPinned && (
          <Button
            variant="tinted"
            tone="caution"
            icon="push-pin"
            label="Release"
            className="grow"
            onPress={() => live.release(id)}
          />
        )}
      </View>
    </View>
  );
}
