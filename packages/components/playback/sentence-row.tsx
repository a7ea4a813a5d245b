import { cx } from "class-variance-authority";
import type { ReactNode } from "react";
import { useStore } from "zustand";

import { findMarks } from "@/packages/lib/search/marks";
import { formatDuration } from "@/packages/lib/text/format";
import { spokenAt, type Playback } from "@/packages/lib/transcript/playback";
import type { Sentence } from "@/packages/types/speech";

import { Marked } from "../ui/marked";
import { Column } from "../ui/page";
import { Text } from "../ui/text";
import { Touchable } from "../ui/touchable";

const HOUR_MS = 3_600_000;

interface Props {
  sentences: Sentence[];
  index: number;
  query: string;
  playback: Playback;
}

export function SentenceRow({ sentences, index, query, playback }: Props): ReactNode {
  const { startMs, text } = sentences[index];
  const isSpoken = useStore(playback.state, (state) => spokenAt(sentences, state) === index);
  const hasHours = sentences[sentences.length - 1].startMs >= HOUR_MS;
  const time = formatDuration(startMs);

  return (
    <Column className="px-5">
      <Touchable
        testID="sentence"
        label={`${time} ${text}`}
        accessibilityHint="Plays from here"
        aria-current={isSpoken}
        haptic="light"
        className={cx(
          "flex-row items-baseline rounded-lg px-3 py-[9px]",
          isSpoken ? "bg-accent/12" : "bg-transparent",
        )}
        onPress={() => playback.playFrom(startMs)}
      >
        <Text
          fixedDigits
          variant="chip"
          tone="accent"
          className={cx("pr-2", hasHours ? "min-w-16" : "min-w-12")}
        >
          {time}
        </Text>
        <Text variant="reading" className="flex-1">
          <Marked text={text} marks={query ? findMarks(text, query) : []} />
        </Text>
      </Touchable>
    </Column>
  );
}
