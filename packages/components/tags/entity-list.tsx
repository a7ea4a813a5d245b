import type { ReactNode } from "react";
import { View } from "react-native";

import type { Tagging } from "@/packages/lib/tagging/tags";
import type { IconName } from "@/packages/types/icon";
import type { EntityKind } from "@/packages/types/model";

import { Icon } from "../ui/icon";
import { Text } from "../ui/text";
import { TimelineLink } from "./timeline-link";

const KINDS: { kind: EntityKind; heading: string; icon: IconName }[] = [
  { kind: "person", heading: "People", icon: "person" },
  { kind: "place", heading: "Places", icon: "place" },
  { kind: "organization", heading: "Organizations", icon: "business" },
  { kind: "topic", heading: "Topics", icon: "lightbulb" },
];

export function EntityList({ entities }: Pick<Tagging, "entities">): ReactNode {
  if (entities.length === 0) return null;

  return (
    <View className="rounded-lg border border-line bg-panel px-4 py-1">
      {KINDS.map(({ kind, heading, icon }) => {
        const ofKind = entities.filter((entity) => entity.kind === kind);
        if (ofKind.length === 0) return null;
        return (
          <View key={kind} role="group" aria-label={heading} className="flex-row items-start gap-3">
            <View className="min-h-11 min-w-28 flex-row items-center gap-2">
              <Icon name={icon} size={16} tone="soft" />
              <Text variant="meta" tone="soft">
                {heading}
              </Text>
            </View>
            <View className="flex-1 flex-row flex-wrap gap-x-4">
              {ofKind.map(({ name, tagName }) => (
                <TimelineLink key={tagName} name={name} tagName={tagName} tone="ai" />
              ))}
            </View>
          </View>
        );
      })}
    </View>
  );
}
