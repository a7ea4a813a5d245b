import { useState, type ReactNode } from "react";
import { View } from "react-native";

import { HitList } from "@/packages/components/search/hit-list";
import { Field } from "@/packages/components/ui/field";
import { Column, Page, TabTitle } from "@/packages/components/ui/page";
import { EmptyState, FailedState, LoadingState } from "@/packages/components/ui/states";
import { MAX_QUERY_CHARS } from "@/packages/constants/limits";
import { useSearch } from "@/packages/hooks/use-search";

export function SearchScreen(): ReactNode {
  const [typed, setTyped] = useState("");
  const { value: results, error, reload } = useSearch(typed);
  const { length } = typed.trim();

  function content(): ReactNode {
    if (length === 0) {
      return (
        <EmptyState
          icon="search"
          heading="Find anything"
          hint="Words you typed, said or photographed, and your tags and files. Put a phrase in quotes to match it exactly."
        />
      );
    }
    if (error && length > MAX_QUERY_CHARS) {
      return <EmptyState icon="short-text" heading="That’s too long" hint={error} />;
    }
    if (error) return <FailedState heading="Couldn’t search" reason={error} onRetry={reload} />;
    if (!results?.query) return <LoadingState />;
    if (results.hits.length > 0) return <HitList {...results} />;
    return (
      <EmptyState
        icon="search-off"
        heading="No matches"
        hint="Try fewer words, or only the start of one."
      />
    );
  }

  return (
    <Page inTabs>
      <Column>
        <TabTitle title="Search" />
        <Field
          autoFocus
          label="Search your memories"
          icon="search"
          returnKeyType="search"
          autoCapitalize="none"
          autoCorrect={false}
          className="mx-5 mb-3 mt-1"
          value={typed}
          onChangeText={setTyped}
        />
      </Column>
      <View className="flex-1">{content()}</View>
    </Page>
  );
}
