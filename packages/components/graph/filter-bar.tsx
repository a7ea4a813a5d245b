import type { ReactNode } from "react";
import { View } from "react-native";

import type { Exploring, Hops } from "@/packages/hooks/use-exploring";
import { NODE_KINDS, type NodeKind } from "@/packages/lib/graph/model";
import { formatCount } from "@/packages/lib/text/format";

import { Chip, ChipRow } from "../ui/chip";
import { Icon } from "../ui/icon";
import { KindMark } from "./kind-mark";

const PLURALS: Record<NodeKind, string> = { memory: "Memories", tag: "Tags", entity: "Entities" };
const HOPS: Hops[] = [1, 2];

/** The type chips, which are also the legend, and under them the focus. */
export function FilterBar({ exploring }: { exploring: Exploring }): ReactNode {
  const { filter, focus, toggleKind, setFocus } = exploring;
  return (
    <>
      <ChipRow>
        {NODE_KINDS.map((kind) => (
          <View key={kind}>
            {/* A chip's tint is see-through, and the map moves under it. */}
            <View className="absolute inset-x-0 inset-y-1.5 rounded-full bg-page" />
            <Chip
              label={PLURALS[kind]}
              isChosen={filter.kinds[kind]}
              leading={<KindMark kind={kind} isHollow={!filter.kinds[kind]} />}
              onPress={() => toggleKind(kind)}
            />
          </View>
        ))}
      </ChipRow>
      {focus && (
        <ChipRow>
          {HOPS.map((hops) => (
            <Chip
              key={hops}
              variant="solid"
              role="radio"
              label={formatCount(hops, "hop")}
              isChosen={focus.hops === hops}
              onPress={() => setFocus({ ...focus, hops })}
            />
          ))}
          <Chip
            label={`Around ${focus.title}`}
            aria-label={`Around ${focus.title}: leave focus`}
            leading={<Icon name="close" size={16} tone="soft" />}
            onPress={() => setFocus(undefined)}
          />
        </ChipRow>
      )}
    </>
  );
}
