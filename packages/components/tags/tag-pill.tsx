import type { ReactNode } from "react";
import { View } from "react-native";

import { attempt } from "@/packages/hooks/toast";
import { useNotebook } from "@/packages/hooks/use-notebook";
import { removeTag } from "@/packages/lib/tagging/tags";

import { Icon } from "../ui/icon";
import { Touchable } from "../ui/touchable";
import { TimelineLink } from "./timeline-link";

/** Two full-size targets over one pill of a chip's height. */
export function TagPill({ memoryId, name }: { memoryId: string; name: string }): ReactNode {
  const notebook = useNotebook();
  return (
    <View className="max-w-full flex-row">
      <View className="absolute inset-x-0 inset-y-1.5 rounded-full bg-accent/12" />
      <TimelineLink
        name={name}
        tagName={name}
        label={`Tag ${name}`}
        tone="accent"
        className="pl-3.5"
      />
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
