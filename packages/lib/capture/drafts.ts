import type { LocalMoment } from "@/packages/types/model";

import type { Core } from "../core";
import type { Transaction } from "../db/database";
import { storable } from "../text/storable";
import { localMoment } from "./new-memory";

export interface NoteText {
  title: string;
  body: string;
}

/** Unsaved typing, dated when it began. `memoryId` is null for a new note. */
export interface Draft extends NoteText, LocalMoment {
  memoryId: string | null;
}

export function keepDraft(
  { db, device }: Core,
  memoryId: string | null,
  { title, body }: NoteText,
): Promise<void> {
  const { capturedAt, utcOffsetMinutes } = localMoment(device.system);
  return db.write((tx) =>
    tx.run(
      `INSERT INTO drafts VALUES (coalesce(?1, ''), ?1, ?2, ?3, ?4, ?5)
       ON CONFLICT DO UPDATE SET title = ?4, body = ?5`,
      memoryId,
      capturedAt,
      utcOffsetMinutes,
      storable(title),
      storable(body),
    ),
  );
}

export function readDraft({ db }: Core, memoryId: string | null): Promise<Draft | undefined> {
  return db.first("SELECT * FROM drafts WHERE slot = ?", memoryId ?? "");
}

/** The draft that was open when the app was last killed. */
export function readInterruptedDraft({ db }: Core): Promise<Pick<Draft, "memoryId"> | undefined> {
  return db.first("SELECT memoryId FROM drafts ORDER BY capturedAt DESC LIMIT 1");
}

export function takeDraft(
  tx: Transaction,
  memoryId: string | null,
): Promise<LocalMoment | undefined> {
  return tx.first(
    "DELETE FROM drafts WHERE slot = ? RETURNING capturedAt, utcOffsetMinutes",
    memoryId ?? "",
  );
}

export function discardDraft({ db }: Core, memoryId: string | null): Promise<void> {
  return db.write(async (tx) => {
    if (await takeDraft(tx, memoryId)) tx.erases();
  });
}
