import type { ReactNode } from "react";
import { View } from "react-native";

import { useShowOnTimeline } from "@/packages/hooks/timeline-filter";
import { attempt } from "@/packages/hooks/toast";
import { useNotebook } from "@/packages/hooks/use-notebook";
import { removeTag } from "@/packages/lib/tagging/tags";

import { Icon } from "../ui/icon";
import { Text } from "../ui/text";
import { Touchable } from "../ui/touchable";

/** Two full-size targets over one pill of a chip's height. */
export function TagPill({ memoryId, name }: { memoryId: string; name: string }): ReactNode {
  const notebook = useNotebook();
  const showOnTimeline = useShowOnTimeline();
  return (
    <View className="max-w-full flex-row">
      <View className="absolute inset-x-0 inset-y-1.5 rounded-full bg-accent/12" />
      <Touchable
        label={`Tag ${name}`}
        accessibilityHint="Shows its memories on the Timeline"
        className="shrink justify-center pl-3.5"
        onPress={() => showOnTimeline(name)}
      >
        <Text variant="chip" tone="accent" numberOfLines={1}>
          {name}
        </Text>
      </Touchable>
      <Touchable
        label={`Remove tag ${name}`}
        haptic="light"
        className="items-center justify-center"
        onPress={() => attempt(removeTag(notebook, memoryId, name))}
      >
        <Icon name="close" size={16} tone="accent" />
      </Touchable>
    </View>
  );
}
