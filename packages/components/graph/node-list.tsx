import { useRef, useState, type ReactNode } from "react";
import { View, type TextInput } from "react-native";

import { MAX_QUERY_CHARS } from "@/packages/constants/limits";
import type { Exploring } from "@/packages/hooks/use-exploring";
import { useLive } from "@/packages/hooks/use-live";
import { useSummaries } from "@/packages/hooks/use-summaries";
import type { NodeSummary } from "@/packages/lib/graph/describe";
import { rankNeighbours } from "@/packages/lib/graph/filters";
import { findNodes } from "@/packages/lib/graph/find";
import type { Graph, NodeId } from "@/packages/lib/graph/model";
import { formatCount } from "@/packages/lib/text/format";

import { Field } from "../ui/field";
import { IconButton } from "../ui/icon-button";
import { List } from "../ui/list";
import { Overlay } from "../ui/overlay";
import { Column, Page } from "../ui/page";
import { EmptyState, FailedState, LoadingState } from "../ui/states";
import { Text } from "../ui/text";
import { Touchable } from "../ui/touchable";
import { KindMark } from "./kind-mark";

const PAGE = 40;

/** What the list holds until something is typed. "found" is "shown" with the keyboard up. */
export type Listing = "shown" | "linked" | "found";

function NodeRow({ node, onPress }: { node: NodeSummary; onPress(): void }): ReactNode {
  return (
    <Column>
      <Touchable
        testID="node-row"
        label={[node.title, ...node.facts].join(", ")}
        haptic="light"
        className="flex-row items-center gap-3 px-5 py-2"
        onPress={onPress}
      >
        <View className="size-10 items-center justify-center rounded-lg bg-panel">
          <KindMark kind={node.kind} />
        </View>
        <View className="flex-1 items-start">
          <Text variant="row" numberOfLines={1} className="max-w-full">
            {node.title}
          </Text>
          <Text variant="meta" tone="soft">
            {node.facts.join(" · ")}
          </Text>
        </View>
      </Touchable>
    </Column>
  );
}

interface Props {
  graph: Graph;
  exploring: Exploring;
  listing: Listing;
  onClose(): void;
}

/** The map as a list, for finding by name and for screen readers. A row flies to its node. */
export function NodeList({ graph, exploring, listing, onClose }: Props): ReactNode {
  const { shown, selected, select } = exploring;
  const field = useRef<TextInput>(null);
  const [typed, setTyped] = useState("");
  const [limit, setLimit] = useState(PAGE);
  const query = typed.trim();
  const found = useLive(
    async (notebook) => (query ? findNodes(notebook, graph, query) : undefined),
    { topics: [], key: `${graph.nodeCount} ${query}` },
  );

  const isOfLinks = listing === "linked" && selected !== undefined;
  const listed = isOfLinks ? rankNeighbours(graph, selected) : shown.nodes;
  const matches = found.value?.flatMap((id) => graph.nodeById.get(id) ?? []);
  const nodes = matches ?? listed;
  const rows = useSummaries(graph, Array.from(nodes.slice(0, limit)));
  const caption = matches
    ? formatCount(nodes.length, "match", "matches")
    : formatCount(nodes.length, isOfLinks ? "link" : "item");

  function visit(id: NodeId | undefined): void {
    if (id === undefined) return;
    select(id);
    onClose();
  }

  function content(): ReactNode {
    const { error, reload } = found.error ? found : rows;
    if (error) return <FailedState heading="Couldn’t load" reason={error} onRetry={reload} />;
    if (nodes.length === 0) {
      const hint = "Type part of a tag, a name or a memory’s title.";
      return <EmptyState icon="search-off" heading="No matches" hint={hint} />;
    }
    if (!rows.value) return <LoadingState />;
    return (
      <List
        key={caption}
        data={rows.value}
        renderItem={({ item }) => <NodeRow node={item} onPress={() => visit(item.id)} />}
        onEndReached={() => limit < nodes.length && setLimit(limit + PAGE)}
        ListHeaderComponent={
          <Column className="px-5 pb-1 pt-2">
            <Text role="heading" variant="caption" tone="soft">
              {caption}
            </Text>
          </Column>
        }
      />
    );
  }

  return (
    <Overlay
      aria-label="The map as a list"
      // Android raises no keyboard for a field that takes the focus before its dialog shows.
      onShow={() => listing === "found" && field.current?.focus()}
      onRequestClose={onClose}
    >
      <Page>
        <Column className="flex-row items-center gap-2 py-3 pl-[18px] pr-5">
          <IconButton label="Back" icon="arrow-back" onPress={onClose} />
          <Field
            ref={field}
            icon="search"
            label="Find by name"
            className="flex-1"
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="go"
            maxLength={MAX_QUERY_CHARS}
            value={typed}
            onChangeText={setTyped}
            onSubmitEditing={() => visit(found.value?.at(0))}
          />
        </Column>
        {content()}
      </Page>
    </Overlay>
  );
}
