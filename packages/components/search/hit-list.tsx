import { useScrollToTop } from "@react-navigation/native";
import { useEffect, useRef, type ReactNode } from "react";
import { Keyboard } from "react-native";

import { MAX_SEARCH_RESULTS } from "@/packages/constants/limits";
import type { SearchResults } from "@/packages/hooks/use-search";
import type { SearchHit } from "@/packages/lib/search/search";
import { formatCount } from "@/packages/lib/text/format";

import { List, type ListHandle } from "../ui/list";
import { Column } from "../ui/page";
import { Text } from "../ui/text";
import { HitCard } from "./hit-card";

export function HitList({ query, hits }: SearchResults): ReactNode {
  const list = useRef<ListHandle<SearchHit>>(null);
  useScrollToTop(list);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [query]);

  return (
    <List
      ref={list}
      data={hits}
      keyExtractor={({ card }) => card.id}
      renderItem={({ item }) => (
        <Column className="px-5 pb-3">
          <HitCard hit={item} query={query} />
        </Column>
      )}
      ListHeaderComponent={
        <Column className="px-5 pb-2 pt-1">
          <Text aria-live="polite" variant="caption" tone="soft">
            {hits.length === MAX_SEARCH_RESULTS && "Best "}
            {formatCount(hits.length, "match", "matches")}
          </Text>
        </Column>
      }
      onScrollBeginDrag={Keyboard.dismiss}
    />
  );
}
