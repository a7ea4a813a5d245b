import type { ReactNode } from "react";
import { View } from "react-native";

import { headlineOf, TYPE_NAMES, type MemoryCard } from "@/packages/lib/memories/cards";
import { formatBytes, formatDuration } from "@/packages/lib/text/format";

import { Badge } from "../ui/badge";
import { Icon } from "../ui/icon";
import { Text } from "../ui/text";
import { Touchable } from "../ui/touchable";
import { STATUSES, StatusBadge } from "./status-badge";
import { Tile } from "./tile";
import { TYPE_ICONS } from "./type-icons";

const TAGS_SHOWN = 3;

interface Props {
  card: MemoryCard;
  when: string;
  onPress(): void;
  /** A search hit puts these in place of the title, the state badge and the preview. */
  title?: ReactNode;
  badge?: ReactNode;
  excerpt?: ReactNode;
  /** What a screen reader says of the badge and the excerpt. */
  spoken?: string;
}

function factsOf({ type, durationMs, sizeBytes, itemCount, doneCount }: MemoryCard): string[] {
  return [
    durationMs !== null && formatDuration(durationMs),
    type === "file" && sizeBytes !== null && formatBytes(sizeBytes),
    itemCount > 0 && `${doneCount} of ${itemCount} done`,
  ].filter((fact) => fact !== false);
}

// Long tags give up their room first, and short ones none.
function shrinkFor({ length }: string): string {
  return length > 12 ? "shrink-[20]" : length > 5 ? "shrink" : "shrink-0";
}

/** A memory's card, on the Timeline and in Search. */
export function MemoryPanel({ card, when, onPress, ...hit }: Props): ReactNode {
  const { headline, rest } = headlineOf(card);
  const excerpt = hit.excerpt ?? (card.errorMessage || rest || card.notice);
  const facts = [when, ...factsOf(card)];
  const spoken = hit.spoken ?? STATUSES[card.status].label;

  return (
    <Touchable
      testID="memory-card"
      label={[...new Set([headline, TYPE_NAMES[card.type]]), ...facts, spoken].join(", ")}
      onPress={onPress}
      className="flex-row gap-3 rounded-lg border border-line bg-panel p-4"
    >
      <Tile card={card} />
      <View className="flex-1 gap-1">
        <View className="flex-row items-start justify-between gap-2">
          <Text variant="cardTitle" numberOfLines={2} className="shrink">
            {hit.title ?? headline}
          </Text>
          {hit.badge ?? <StatusBadge status={card.status} />}
        </View>
        <View className="flex-row items-center gap-1">
          {card.thumbnailPath !== null && (
            <Icon name={TYPE_ICONS[card.type]} size={14} tone="soft" />
          )}
          <Text variant="meta" tone="soft" className="shrink">
            {facts.join(" · ")}
          </Text>
        </View>
        {excerpt ? (
          <Text tone="soft" numberOfLines={hit.excerpt ? 3 : 2}>
            {excerpt}
          </Text>
        ) : null}
        {card.tags.length > 0 && (
          <View className="mt-1 flex-row gap-1">
            {card.tags.slice(0, TAGS_SHOWN).map((tag, place) => (
              <Badge key={place} label={tag} className={shrinkFor(tag)} />
            ))}
            {card.tags.length > TAGS_SHOWN && (
              <Badge tone="soft" label={`+${card.tags.length - TAGS_SHOWN}`} />
            )}
          </View>
        )}
      </View>
    </Touchable>
  );
}
