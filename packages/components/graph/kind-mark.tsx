import { cx } from "class-variance-authority";
import type { ReactNode } from "react";
import { View } from "react-native";

import type { NodeKind } from "@/packages/lib/graph/model";

const SHAPES: Record<NodeKind, string> = {
  memory: "size-2.5 rounded-sm",
  tag: "size-3 rounded-full",
  entity: "size-2.5 rotate-45 rounded-sm",
};
const FILLS: Record<NodeKind, string> = { memory: "bg-edge", tag: "bg-vivid", entity: "bg-ai" };

/** A kind of node as the map draws it. */
export function KindMark({ kind, isHollow }: { kind: NodeKind; isHollow?: boolean }): ReactNode {
  return (
    <View className="size-3.5 items-center justify-center">
      <View
        key={kind}
        className={cx(SHAPES[kind], isHollow ? "border border-edge" : FILLS[kind])}
      />
    </View>
  );
}
