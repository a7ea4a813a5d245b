import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { useRef, type ReactElement, type ReactNode } from "react";

import { pairWithItems, type NoteLine as Line } from "@/packages/lib/memories/checklist";
import type { MemoryDetail } from "@/packages/lib/memories/detail";
import { findMarks } from "@/packages/lib/search/marks";

import { Column } from "../ui/page";
import { NoteLine } from "./note-line";

// About a screenful: a match nearer the top than this is in view already.
const CHARS_IN_VIEW = 500;

interface Props {
  detail: MemoryDetail;
  query?: string;
  header: ReactElement;
  footer: ReactElement;
}

/** The shown version, a line to a row, so that a long text draws only what is in view. */
export function NoteText({ detail, query = "", header, footer }: Props): ReactNode {
  const list = useRef<FlashListRef<Line>>(null);
  const lines = detail.shown ? pairWithItems(detail.shown, detail.checklist) : [];

  function showFirstMatch(): void {
    const index = query ? lines.findIndex(({ block }) => findMarks(block.text, query).length) : -1;
    const above = lines.slice(0, Math.max(index, 0));
    if (above.reduce((sum, { block }) => sum + block.text.length + 20, 0) < CHARS_IN_VIEW) return;
    void list.current?.scrollToIndex({ index, viewPosition: 0.3 });
  }

  return (
    <FlashList
      ref={list}
      testID="note-text"
      data={lines}
      getItemType={({ block }) => block.kind}
      renderItem={({ item: line }) => (
        <Column className="px-5">
          <NoteLine {...line} query={query} />
        </Column>
      )}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      onLoad={showFirstMatch}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
    />
  );
}
