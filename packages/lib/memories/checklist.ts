import type { ChecklistItem, TextVersion } from "@/packages/types/model";

import type { Core } from "../core";
import type { Sql, Transaction } from "../db/database";
import { insertMissing } from "../insert-missing";
import { isChecklistItem, isTicked, parseBlocks, type Block } from "../text/markdown";

/** Hands each row out once, by its words; rows with the same words go in their order. */
function takerByText<Row extends { text: string }>(rows: Row[]): (text: string) => Row | undefined {
  const waiting = new Map(rows.map(({ text }): [string, Row[]] => [text, []]));
  for (const row of [...rows].reverse()) waiting.get(row.text)?.push(row);
  return (text) => waiting.get(text)?.pop();
}

export async function readChecklist(sql: Sql, memoryId: string): Promise<ChecklistItem[]> {
  const rows = await sql.all<ChecklistItem>(
    "SELECT * FROM checklist_items WHERE memoryId = ? ORDER BY position",
    memoryId,
  );
  return rows.map((row) => ({ ...row, done: Boolean(row.done) }));
}

/**
 * Rebuilds the rows from the text. A tick follows its item's words, as the previous body or the
 * version that was edited has them, unless its box was retyped.
 */
export async function syncChecklist(
  tx: Transaction,
  memoryId: string,
  previousBody: string,
  body: string,
  editedFrom: VersionText | null,
): Promise<void> {
  const checklist = await readChecklist(tx, memoryId);
  const wordingsIn = (version: VersionText | null) =>
    (version && checklist.length > 0 ? pairWithItems(version, checklist) : []).flatMap(
      ({ block, item }) =>
        item ? { ...item, text: block.text.trim(), typedAsDone: isTicked(block) } : [],
    );
  const take = takerByText([
    ...wordingsIn(editedFrom),
    ...wordingsIn({ text: previousBody, sourceItems: null }),
  ]);
  const unclaimed = new Set(checklist.map(({ id }) => id));

  const rows = parseBlocks(body)
    .filter(isChecklistItem)
    .map((block, position) => {
      const text = block.text.trim();
      let earlier = take(text);
      while (earlier && !unclaimed.delete(earlier.id)) earlier = take(text);
      const done = earlier?.typedAsDone === isTicked(block) ? earlier.done : isTicked(block);
      return { id: earlier?.id ?? tx.newId(), memoryId, position, done, text };
    });
  if (checklist.length > 0)
    await tx.run("DELETE FROM checklist_items WHERE memoryId = ?", memoryId);
  await insertMissing(tx, "checklist_items", rows);
}

export function tickItem(
  { db }: Core,
  { memoryId, id }: Pick<ChecklistItem, "memoryId" | "id">,
  done: boolean,
): Promise<void> {
  return db.write(async (tx) => {
    await tx.run(
      "UPDATE checklist_items SET done = ? WHERE memoryId = ? AND id = ?",
      Number(done),
      memoryId,
      id,
    );
    tx.touch("memories", memoryId);
  });
}

export interface NoteLine {
  block: Block;
  item?: ChecklistItem;
}

type VersionText = Pick<TextVersion, "text" | "sourceItems">;

const itemsIn = (text: string) =>
  parseBlocks(text)
    .filter(isChecklistItem)
    .map((block) => block.text.trim());

/** The `sourceItems` for a rewording of a version, provided that it kept every item. */
export function sourceItemsFor(source: VersionText, reworded: string): string | null {
  const items = source.sourceItems?.split("\n") ?? itemsIn(source.text);
  return items.length > 0 && items.length === itemsIn(reworded).length ? items.join("\n") : null;
}

/** A version's lines, each checklist line with the row that holds its tick. */
export function pairWithItems(version: VersionText, checklist: ChecklistItem[]): NoteLine[] {
  const ownWords = version.sourceItems?.split("\n");
  const take = takerByText(checklist);
  let position = 0;
  return parseBlocks(version.text).map((block) =>
    isChecklistItem(block)
      ? { block, item: take(ownWords?.[position++] ?? block.text.trim()) }
      : { block },
  );
}

/** A version's text with each box as it is ticked now, for sharing and export. */
export function withTicks(version: VersionText, checklist: ChecklistItem[]): string {
  const lines = pairWithItems(version, checklist).map(({ block: { marker, text }, item }) =>
    item ? marker.replace(/\[.?\]/, item.done ? "[x]" : "[ ]") + text : marker + text,
  );
  return lines.join("\n");
}
