import { useState, type ReactNode } from "react";
import { View } from "react-native";

import { attempt } from "@/packages/hooks/toast";
import { useLive } from "@/packages/hooks/use-live";
import { useNotebook } from "@/packages/hooks/use-notebook";
import { useScreens } from "@/packages/hooks/use-screens";
import type { MemoryDetail } from "@/packages/lib/memories/detail";
import { readTagging, rerunTagging } from "@/packages/lib/tagging/tags";

import { Button } from "../ui/button";
import { Chip } from "../ui/chip";
import { Icon } from "../ui/icon";
import { Notice } from "../ui/notice";
import { Text } from "../ui/text";
import { AddTagDialog } from "./add-tag-dialog";
import { EntityList } from "./entity-list";
import { SentimentChip } from "./sentiment-chip";
import { TagPill } from "./tag-pill";

export function TagPanel({ detail: { memory, jobs } }: { detail: MemoryDetail }): ReactNode {
  const memoryId = memory.id;
  const notebook = useNotebook();
  const screens = useScreens();
  const [isAdding, setAdding] = useState(false);
  const { value, error, reload } = useLive((core) => readTagging(core, memoryId), {
    topics: ["tags"],
    memoryId,
  });
  const isTagging = jobs.some(({ kind, state }) => kind === "tag" && state !== "failed");

  if (error) {
    return (
      <Notice tone="danger" icon="error" message={`Couldn’t read the tags. ${error}`}>
        <Button label="Try again" tone="danger" className="self-end" onPress={reload} />
      </Notice>
    );
  }
  if (!value) return null;

  return (
    <View testID="tag-panel" className="gap-3">
      <View>
        <View className="min-h-8 flex-row items-center justify-between">
          <Text role="heading" variant="caption" tone="soft">
            Tags
          </Text>
          {memory.sentiment && <SentimentChip sentiment={memory.sentiment} />}
        </View>
        <View className="flex-row flex-wrap gap-x-2">
          {value.tags.map(({ name }) => (
            <TagPill key={name} memoryId={memoryId} name={name} />
          ))}
          <Chip
            label="Add tag"
            leading={<Icon name="add" size={16} tone="soft" />}
            onPress={() => setAdding(true)}
          />
        </View>
      </View>
      <EntityList entities={value.entities} />
      <View className="-mx-4 flex-row flex-wrap">
        <Button
          label="Show in graph"
          icon="hub"
          variant="plain"
          onPress={() =>
            screens.navigate("Tabs", { screen: "Graph", params: { memoryId } }, { pop: true })
          }
        />
        <Button
          label="Re-run tagging"
          icon="refresh"
          variant="plain"
          disabled={isTagging}
          haptic="light"
          onPress={() => attempt(rerunTagging(notebook, memoryId))}
        />
      </View>
      {isAdding && <AddTagDialog memoryId={memoryId} onClose={() => setAdding(false)} />}
    </View>
  );
}
