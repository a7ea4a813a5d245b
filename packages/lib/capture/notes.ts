import { UNKNOWN_LANGUAGE } from "@/packages/constants/languages";
import { MAX_NOTE_CHARS, MAX_TITLE_CHARS } from "@/packages/constants/limits";
import type { LocalMoment, Memory } from "@/packages/types/model";

import type { Core } from "../core";
import type { Transaction } from "../db/database";
import { Refusal } from "../errors";
import { addVersion, queueAutoTagging, readShownVersion, refreshText } from "../memories/versions";
import { formatNumber } from "../text/format";
import { storable } from "../text/storable";
import { takeDraft, type NoteText } from "./drafts";
import { insertMemory, localMoment } from "./new-memory";

function refuseIfLonger(what: string, text: string, limit: number): void {
  if (text.length <= limit) return;
  throw new Refusal(
    `A ${what} can hold ${formatNumber(limit)} characters, and this one has ${formatNumber(text.length)}.`,
  );
}

function checked({ title, body }: NoteText): { title: string | null; text: string } {
  refuseIfLonger("title", title, MAX_TITLE_CHARS);
  refuseIfLonger("note", body, MAX_NOTE_CHARS);
  return { title: storable(title).trim() || null, text: storable(body) };
}

export async function insertNote(
  tx: Transaction,
  note: NoteText,
  moment: LocalMoment,
): Promise<string> {
  const { title, text } = checked(note);
  if (!title && !text.trim()) throw new Refusal("Write something first.");
  const memoryId = await insertMemory(tx, { ...moment, type: "text", title });
  const original = { memoryId, kind: "original", language: UNKNOWN_LANGUAGE, text } as const;
  await addVersion(tx, original, { show: true });
  return memoryId;
}

/** Saves the editor's new note, dated when its draft began, and gives its id. */
export function saveNote({ db, device }: Core, note: NoteText): Promise<string> {
  return db.write(async (tx) =>
    insertNote(tx, note, (await takeDraft(tx, null)) ?? localMoment(device.system)),
  );
}

/** Changed text becomes an edit version. With no body given, only the title changes. */
export function editMemory(
  { db }: Core,
  memoryId: string,
  note: Pick<NoteText, "title"> & Partial<NoteText>,
): Promise<void> {
  return db.write(async (tx) => {
    const { title, text } = checked({ title: note.title, body: note.body ?? "" });
    const before = await tx.first<Pick<Memory, "title">>(
      "SELECT title FROM memories WHERE id = ?",
      memoryId,
    );
    if (!before) throw new Refusal("This memory has been deleted.");
    await takeDraft(tx, memoryId);
    await tx.run("UPDATE memories SET title = ? WHERE id = ?", title, memoryId);

    const shown = await readShownVersion(tx, memoryId);
    if (note.body !== undefined && text !== (shown?.text ?? "")) {
      const language = shown?.language ?? UNKNOWN_LANGUAGE;
      await addVersion(tx, { memoryId, kind: "edit", language, text }, { show: true });
    } else if (title !== before.title) {
      await queueAutoTagging(tx, memoryId);
      await refreshText(tx, memoryId);
    }
  });
}
