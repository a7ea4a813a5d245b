import { UNKNOWN_LANGUAGE } from "@/packages/constants/languages";
import { MAX_ANALYZED_CHARS } from "@/packages/constants/limits";

import type { Sql } from "../db/database";

interface Subject {
  key: number;
  text: string;
  language: string | null;
}

/** The title and the owner's latest text, else the original. A model's words are never tagged. */
export function readSubject(sql: Sql, memoryId: string): Promise<Subject | undefined> {
  return sql.first(
    `SELECT m.key, concat_ws(char(10), title, substr(text, 1, ?2)) AS text,
       nullif(language, ?3) AS language
     FROM memories m LEFT JOIN text_versions v ON v.key = (
       SELECT key FROM text_versions WHERE memoryId = ?1 AND kind IN ('edit', 'original')
       ORDER BY kind = 'edit' DESC, key DESC LIMIT 1)
     WHERE m.id = ?1`,
    memoryId,
    MAX_ANALYZED_CHARS,
    UNKNOWN_LANGUAGE,
  );
}
