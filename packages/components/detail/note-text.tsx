import { useRef, type ReactElement, type ReactNode } from "react";

import { pairWithItems } from "@/packages/lib/memories/checklist";
import type { MemoryDetail } from "@/packages/lib/memories/detail";
import { findMarks } from "@/packages/lib/search/marks";

import { List, type ListHandle } from "../ui/list";
import { Column } from "../ui/page";
import { NoteLine } from "./note-line";
import { rowsOf, type NoteRow } from "./note-rows";

const TALL_ROW_CHARS = 400;

interface Props {
  detail: MemoryDetail;
  query?: string;
  header: ReactElement;
  footer: ReactElement;
}

function showFirstMatch(list: ListHandle<NoteRow>, rows: NoteRow[], query: string): void {
  const index = rows.findIndex(({ block }) => findMarks(block.text, query).length > 0);
  const row = index < 0 ? undefined : list.getLayout(index);
  const { height } = list.getWindowSize();
  if (!row || list.getFirstItemOffset() + row.y + row.height <= height) return;

  // A row may be taller than the screen. Then a match that is far down the row goes far down the screen.
  const { text } = rows[index].block;
  const share = findMarks(text, query)[0].start / text.length;
  void list.scrollToIndex({ index, viewPosition: text.length > TALL_ROW_CHARS ? share : 0.3 });
}

/** The shown version, a line to a row, so that a long text draws only what is in view. */
export function NoteText({ detail, query = "", header, footer }: Props): ReactNode {
  const list = useRef<ListHandle<NoteRow>>(null);
  const rows = detail.shown ? pairWithItems(detail.shown, detail.checklist).flatMap(rowsOf) : [];

  return (
    <List
      ref={list}
      testID="note-text"
      data={rows}
      getItemType={({ block }) => block.kind}
      renderItem={({ item: row }) => (
        <Column className="px-5">
          <NoteLine {...row} query={query} />
        </Column>
      )}
      onLoad={() => query && list.current && showFirstMatch(list.current, rows, query)}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
    />
  );
}
