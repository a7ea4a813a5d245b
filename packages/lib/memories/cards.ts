import type { Asset, Memory, MemoryType } from "@/packages/types/model";

import type { Sql } from "../db/database";

/** What a list shows of a memory. */
export interface MemoryCard
  extends
    Pick<
      Memory,
      "id" | "type" | "title" | "preview" | "status" | "notice" | "capturedAt" | "utcOffsetMinutes"
    >,
    Pick<Asset, "originalName" | "durationMs" | "thumbnailPath"> {
  key: number;
  errorMessage: string | null;
  mimeType: string | null;
  sizeBytes: number | null;
  tags: string[];
  itemCount: number;
  doneCount: number;
}

export const TYPE_NAMES: Record<MemoryType, string> = {
  text: "Note",
  audio: "Voice memo",
  photo: "Photo",
  video: "Video",
  file: "File",
};

type Nameable = Pick<Memory, "type" | "title" | "preview"> & { originalName?: string | null };

/** What to call a memory, and the part of its preview that this leaves unsaid. */
export function headlineOf(memory: Nameable): { headline: string; rest: string } {
  const { type, title, preview, originalName } = memory;
  // A camera's "IMG_0412" says less than the words in the picture.
  const name = title ?? (type === "file" || type === "audio" ? originalName : null);
  if (name) return { headline: name, rest: preview };
  const opening = /^.*?(?:(?<=[^\s.]{4})[.!?](?=\s)|[。！？]|$)/mu.exec(preview)?.[0] ?? "";
  const headline = opening || originalName || TYPE_NAMES[type];
  return { headline, rest: preview.slice(opening.length).trim() };
}

/** The cards for these memory keys, in the order given. */
export async function readCards(sql: Sql, keys: number[]): Promise<MemoryCard[]> {
  const rows = await sql.all<{ card: string }>(
    `SELECT json_object(
       'key', m.key, 'id', m.id, 'type', m.type, 'title', title, 'preview', preview,
       'status', status, 'notice', notice, 'errorMessage', errorMessage,
       'capturedAt', capturedAt, 'utcOffsetMinutes', utcOffsetMinutes,
       'originalName', originalName, 'durationMs', durationMs, 'thumbnailPath', thumbnailPath,
       'mimeType', mimeType, 'sizeBytes', sizeBytes,
       'tags', (SELECT json_group_array(name ORDER BY origin DESC, uses DESC)
                FROM memory_tags JOIN tag_uses USING (tagKey) JOIN tags ON tags.key = tagKey
                WHERE memoryKey = m.key),
       'itemCount', (SELECT count(*) FROM checklist_items c WHERE c.memoryId = m.id),
       'doneCount', (SELECT count(*) FROM checklist_items c WHERE c.memoryId = m.id AND done)
     ) AS card
     FROM json_each(?) wanted
     CROSS JOIN memories m ON m.key = wanted.value
     LEFT JOIN assets a ON a.memoryId = m.id`,
    JSON.stringify(keys),
  );
  // One JSON value crosses from SQLite faster than eighteen columns do.
  return rows.map(({ card }) => JSON.parse(card) as MemoryCard);
}
