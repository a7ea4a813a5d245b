import type { Entity } from "@/packages/types/analyzer";

import type { Sql } from "../db/database";
import { spellAsTag } from "./tag-name";

const CAPITALISED_RUN = /\p{Lu}[\p{L}\p{M}-]+(?: \p{Lu}[\p{L}\p{M}-]+)*/gu;
const LONGEST_NAME_WORDS = 3;
const OPENING_CHARS = 10_000;

/** Every stretch of up to three capitalised words, as a tag would spell it. */
export function possibleNames(text: string): string[] {
  return (text.match(CAPITALISED_RUN) ?? []).flatMap((run) => {
    const words = spellAsTag(run).split(" ");
    return words.flatMap((_, from) => {
      const rest = words.slice(from, from + LONGEST_NAME_WORDS);
      return rest.map((_word, last) => rest.slice(0, last + 1).join(" "));
    });
  });
}

/** Names in a text's opening that are the owner's tags or other memories' names, by their usual kind. */
export function readKnownNames(sql: Sql, memoryKey: number, text: string): Promise<Entity[]> {
  return sql.all<Entity>(
    `WITH possible AS (SELECT value FROM json_each(?2)), known AS (
       SELECT 'topic' AS kind, name, name AS tagName, 1 AS uses FROM tags WHERE name IN possible
         AND EXISTS (SELECT 1 FROM memory_tags WHERE tagKey = key AND origin = 'user')
       UNION ALL
       SELECT kind, name, tagName,
         (SELECT count(*) FROM memory_entities WHERE entityKey = key AND memoryKey != ?1)
       FROM entities WHERE tagName IN possible AND name != tagName)
     SELECT kind, name FROM (
       SELECT kind, name, max(uses * 2 + (kind != 'topic')) FROM known WHERE uses GROUP BY tagName)`,
    memoryKey,
    JSON.stringify([...new Set(possibleNames(text.slice(0, OPENING_CHARS)))]),
  );
}
