import type { RecognitionSource, TranscriptSegment } from "@/packages/types/model";

import type { Sql } from "../db/database";
import { toPlainText } from "../text/markdown";
import { UNSPACED_SCRIPTS } from "../text/scripts";

export type SearchField = "title" | "name" | "tag" | "body" | "ocr" | "transcript" | "pdf";

/** What one index row says: a sentence, a line, a title, a file name or a tag. */
export type Passage = [field: SearchField, segment: number | null, content: string];

/**
 * A memory's passages by part. Part 0 is its tags, the odd parts are its title and main text, and
 * the even ones are its other versions, so a change to one of the three leaves the others in place.
 */
export type Parts = Map<number, Passage[]>;

export const TAG_PART = 0;
const FIRST_MAIN_PART = 1;
const FIRST_VERSION_PART = 2;
export const LAST_PART = 0xffff;

// A long text is erased far sooner from a few large parts, as each holds its common words anew.
const PART_CHARS = 60_000;
// But a transcript's last part is rewritten for each new sentence.
const TRANSCRIPT_PART_CHARS = 6000;
const LONGEST_PASSAGE = 1000;

const FIELDS: Record<RecognitionSource, SearchField> = {
  ocr: "ocr",
  speech: "transcript",
  pdf: "pdf",
};

// A stop after a short word is more often "Dr." or "e.g." than the end of a sentence.
const SENTENCE_END = /([.!?])(?<=[^\s.]{4}.) |([。！？।؟])/g;
const UP_TO_A_SPACE = new RegExp(`[^]{1,${LONGEST_PASSAGE}}[^\\s，、]*`, "g");
const WRAP_IN_A_WORD = new RegExp(`([${UNSPACED_SCRIPTS}])\\n(?=[${UNSPACED_SCRIPTS}])`, "gu");
const WRAP_IN_A_SENTENCE = /\n(?=\p{Ll})/gu;

function passagesOf(field: SearchField, text: string): Passage[] {
  return text
    .replace(SENTENCE_END, "$1$2\n")
    .split("\n")
    .flatMap((line) => (line.length > LONGEST_PASSAGE ? (line.match(UP_TO_A_SPACE) ?? []) : line))
    .map((line): Passage => [field, null, line.trim()])
    .filter(([, , content]) => content !== "");
}

/** A page's lines end where its margin is, not where its words or sentences do. */
const unwrap = (text: string) =>
  text.replace(WRAP_IN_A_WORD, "$1").replace(WRAP_IN_A_SENTENCE, " ");

export function spoken({ position, text }: Pick<TranscriptSegment, "position" | "text">): Passage {
  return ["transcript", position, text];
}

/** Fills every other part from `first` on. A title takes no room, so renaming moves nothing. */
export function packParts(first: number, passages: Passage[]): Parts {
  const parts: Parts = new Map();
  let filling: Passage[] = [];
  let chars = Infinity;
  for (const passage of passages) {
    const [field, segment, content] = passage;
    if (chars >= (segment === null ? PART_CHARS : TRANSCRIPT_PART_CHARS)) {
      parts.set(first + parts.size * 2, (filling = []));
      chars = 0;
    }
    filling.push(passage);
    if (field !== "title") chars += content.length;
  }
  return parts;
}

const TAGS = `(SELECT json_group_array(json_array('tag', NULL, name) ORDER BY name)
  FROM memory_tags JOIN tags ON tags.key = tagKey WHERE memoryKey = m.key)`;

/** What the index should hold for the memory with this key. */
export interface Wanted {
  key: number;
  parts: Parts;
}

export async function readTagPart(sql: Sql, memoryId: string): Promise<Wanted | undefined> {
  const row = await sql.first<{ key: number; tags: string }>(
    `SELECT key, ${TAGS} AS tags FROM memories m WHERE id = ?`,
    memoryId,
  );
  return row && { key: row.key, parts: new Map([[TAG_PART, JSON.parse(row.tags)]]) };
}

type Sources = Record<"title" | "name" | "body" | "recognized" | "shown", string | null> & {
  key: number;
  source: RecognitionSource | null;
  tags: string;
  sentences: string;
};

export async function readParts(sql: Sql, memoryId: string): Promise<Wanted | undefined> {
  const row = await sql.first<Sources>(
    `SELECT m.key, title, originalName AS name, body, source, r.text AS recognized, ${TAGS} AS tags,
       (SELECT text FROM text_versions v
        WHERE memoryId = m.id AND isShown AND v.text IS NOT body AND v.text IS NOT r.text) AS shown,
       (SELECT json_group_array(json_array('transcript', position, s.text) ORDER BY position)
        FROM transcript_segments s WHERE memoryId = m.id) AS sentences
     FROM memories m
     LEFT JOIN assets a ON a.memoryId = m.id
     LEFT JOIN recognized_texts r ON r.memoryId = m.id
     WHERE m.id = ?`,
    memoryId,
  );
  if (!row) return undefined;

  const field = row.source ? FIELDS[row.source] : "body";
  const written = (text: string | null) => (text ? passagesOf(field, toPlainText(text)) : []);
  const heading = (["title", "name"] as const).flatMap((name): Passage[] =>
    row[name] ? [[name, null, row[name]]] : [],
  );
  const sentences: Passage[] = JSON.parse(row.sentences);
  const recognized =
    sentences.length > 0 ? sentences : passagesOf(field, unwrap(row.recognized ?? ""));
  const [main, others] =
    recognized.length > 0 ? [recognized, written(row.body)] : [written(row.body), []];

  const parts: Parts = new Map([
    [TAG_PART, JSON.parse(row.tags)],
    ...packParts(FIRST_MAIN_PART, heading.concat(main)),
    ...packParts(FIRST_VERSION_PART, others.concat(written(row.shown))),
  ]);
  return { key: row.key, parts };
}
