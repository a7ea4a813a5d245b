import { useRef, useState, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";

import { useFollowSpeech } from "@/packages/hooks/use-follow-speech";
import { spokenAt, type Playback } from "@/packages/lib/transcript/playback";
import type { Sentence } from "@/packages/types/speech";

import { Button } from "../ui/button";
import { List, type ListHandle } from "../ui/list";
import { SentenceRow } from "./sentence-row";

interface Props {
  sentences: Sentence[];
  query: string;
  playback: Playback;
  header: ReactElement;
  footer: ReactElement;
}

export function SentenceList({ sentences, query, playback, header, footer }: Props): ReactNode {
  const list = useRef<ListHandle<Sentence>>(null);
  const { isAway, catchUp, onScroll } = useFollowSpeech(list, sentences, playback);
  // A search hit opens one row above its sentence, without drawing the rows on the way there.
  const [firstRow] = useState(() => spokenAt(sentences, playback.state.getState()) - 1);

  return (
    <View className="flex-1">
      <List
        ref={list}
        testID="transcript"
        data={sentences}
        initialScrollIndex={firstRow > 0 ? firstRow : undefined}
        renderItem={({ index }) => <SentenceRow {...{ sentences, index, query, playback }} />}
        onLoad={() => catchUp({ animated: false })}
        onScroll={onScroll}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
      />
      {isAway && (
        <Button
          pill
          label="Follow along"
          icon="graphic-eq"
          className="absolute top-1 self-center"
          onPress={() => catchUp({ animated: true })}
        />
      )}
    </View>
  );
}
