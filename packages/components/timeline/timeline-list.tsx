import { useScrollToTop } from "@react-navigation/native";
import { useEffect, useRef, useState, type ReactNode } from "react";
import { AppState } from "react-native";

import { useNotebook } from "@/packages/hooks/use-notebook";
import { useScreens } from "@/packages/hooks/use-screens";
import { localMoment } from "@/packages/lib/capture/new-memory";
import type { MemoryCard } from "@/packages/lib/memories/cards";
import type { Timeline } from "@/packages/lib/memories/timeline";
import { dayNumber, formatDayHeading, formatTime } from "@/packages/lib/text/dates";
import type { LocalMoment } from "@/packages/types/model";

import { MemoryPanel } from "../memory/memory-panel";
import { List, type ListHandle } from "../ui/list";
import { Column } from "../ui/page";
import { Text } from "../ui/text";

/** Some moment of today, renewed when the day has turned. */
function useToday(): LocalMoment {
  const { system } = useNotebook().device;
  const [today, setToday] = useState(() => localMoment(system));
  useEffect(() => {
    function check(): void {
      const now = localMoment(system);
      setToday((known) => (dayNumber(known) === dayNumber(now) ? known : now));
    }
    const timer = setInterval(check, 60_000);
    const subscription = AppState.addEventListener("change", check);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [system]);
  return today;
}

function Entry({ card, heading }: { card: MemoryCard; heading: string | null }): ReactNode {
  const screens = useScreens();
  return (
    <Column className="px-5 pb-3">
      {heading !== null && (
        <Text role="heading" variant="caption" tone="soft" className="pb-2 pt-3">
          {heading}
        </Text>
      )}
      <MemoryPanel
        card={card}
        when={formatTime(card)}
        onPress={() => screens.navigate("Detail", { memoryId: card.id })}
      />
    </Column>
  );
}

interface Props {
  timeline: Timeline;
  onEndReached(): void;
}

export function TimelineList({ timeline: { cards, filter }, onEndReached }: Props): ReactNode {
  const list = useRef<ListHandle<MemoryCard>>(null);
  const today = useToday();
  useScrollToTop(list);

  // Keys only rise, so a higher one at the top is a new capture, which should come into view.
  const [newestKey, setNewestKey] = useState(cards[0].key);
  if (cards[0].key > newestKey) setNewestKey(cards[0].key);
  useEffect(
    () => list.current?.scrollToOffset({ offset: 0, animated: false }),
    [filter, newestKey],
  );

  const startsDay = (index: number) =>
    index === 0 || dayNumber(cards[index - 1]) !== dayNumber(cards[index]);

  return (
    <List
      ref={list}
      data={cards}
      keyExtractor={(card) => card.id}
      renderItem={({ item, index }) => (
        <Entry card={item} heading={startsDay(index) ? formatDayHeading(item, today) : null} />
      )}
      onEndReached={onEndReached}
      onEndReachedThreshold={2}
      ListFooterComponent={<Column className="h-20" />}
    />
  );
}
