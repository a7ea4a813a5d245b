import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import type { ReactNode, Ref } from "react";

export type ListHandle<Item> = FlashListRef<Item>;

// A phone's default. A browser's is twice that, which delays the first frame.
const DRAW_AHEAD = 250;

/** Draws only the rows that are in view or nearly so. */
export function List<Item>(
  props: FlashListProps<Item> & { ref?: Ref<ListHandle<Item>> },
): ReactNode {
  return (
    <FlashList
      drawDistance={DRAW_AHEAD}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  );
}
