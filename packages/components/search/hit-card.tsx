import type { ReactNode } from "react";
import { Keyboard } from "react-native";

import { useScreens } from "@/packages/hooks/use-screens";
import { headlineOf } from "@/packages/lib/memories/cards";
import { findMarks } from "@/packages/lib/search/marks";
import { SOURCE_LABELS, type SearchHit } from "@/packages/lib/search/search";
import { formatDate } from "@/packages/lib/text/dates";
import { formatDuration } from "@/packages/lib/text/format";

import { MemoryPanel } from "../memory/memory-panel";
import { Badge } from "../ui/badge";
import { Marked } from "../ui/marked";
import { Text } from "../ui/text";

// So much of a headline fits its two lines on any phone.
const CHARS_IN_VIEW = 28;

export function HitCard({ hit, query }: { hit: SearchHit; query: string }): ReactNode {
  const screens = useScreens();
  const { card, field, snippet, startMs } = hit;
  const { headline, rest } = headlineOf(card);
  const label = SOURCE_LABELS[field];
  const time = startMs === null ? null : formatDuration(startMs);

  const titleMarks = findMarks(headline, query);
  const repeatsHeadline =
    snippet.text === headline && !time && titleMarks.every(({ end }) => end <= CHARS_IN_VIEW);
  const excerpt = repeatsHeadline ? { text: rest, marks: findMarks(rest, query) } : snippet;

  function open(): void {
    Keyboard.dismiss();
    screens.navigate("Detail", { memoryId: card.id, query, startMs: startMs ?? undefined });
  }

  return (
    <MemoryPanel
      card={card}
      when={formatDate(card)}
      title={<Marked text={headline} marks={titleMarks} />}
      badge={<Badge tone="soft" label={label} />}
      excerpt={
        excerpt.text && (
          <>
            {time && <Text variant="chip" tone="accent" fixedDigits>{`${time}  `}</Text>}
            {field === "tag" && !repeatsHeadline && "#"}
            <Marked {...excerpt} />
          </>
        )
      }
      spoken={`${time ? `${label} at ${time}` : label}: ${snippet.text}`}
      onPress={open}
    />
  );
}
