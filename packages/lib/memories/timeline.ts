import type { MemoryType } from "@/packages/types/model";

import type { Core } from "../core";
import type { Change, Sql } from "../db/database";
import { readCards, type MemoryCard } from "./cards";

export interface TimelineFilter {
  type: MemoryType | null;
  /** A tag, or an entity by its `tagName`. */
  name: string | null;
}

export interface Timeline {
  filter: TimelineFilter;
  /** Newest first. */
  cards: MemoryCard[];
  hasMore: boolean;
  counts: Partial<Record<MemoryType, number>>;
  commonTags: string[];
}

const TAG_CHIPS = 12;

const HAS_NAME = `key IN (
  SELECT memoryKey FROM memory_entities JOIN entities ON entities.key = entityKey
  WHERE tagName = ?2 AND NOT EXISTS (
    SELECT 1 FROM removed_tags r WHERE r.memoryKey = memory_entities.memoryKey AND r.name = ?2)
  UNION ALL
  SELECT memoryKey FROM memory_tags JOIN tags ON tags.key = tagKey WHERE tags.name = ?2)`;

async function readKeys(sql: Sql, { type, name }: TimelineFilter, limit: number) {
  const rows = await sql.all<{ key: number }>(
    `SELECT key FROM memories WHERE ${type ? "type = ?1" : "1"} AND ${name ? HAS_NAME : "1"}
     ORDER BY wallTime DESC, key DESC LIMIT ?3`,
    type,
    name,
    limit,
  );
  return rows.map(({ key }) => key);
}

export interface TimelineReader {
  read(filter: TimelineFilter, limit: number): Promise<Timeline>;
  /** Must hear of every commit. */
  forget(changes: Change[]): void;
}

/** Keeps the cards it has read, so a further page or a new badge reads only what is new. */
export function createTimelineReader({ db }: Core): TimelineReader {
  let kept = new Map<string, MemoryCard>();

  return {
    read: (filter, limit) =>
      db.read(async (sql) => {
        const [found, counts, tags] = await Promise.all([
          readKeys(sql, filter, limit + 1),
          sql.all<{ type: MemoryType; count: number }>("SELECT * FROM memory_counts"),
          sql.all<{ name: string }>(
            "SELECT name FROM tag_uses CROSS JOIN tags ON key = tagKey ORDER BY uses DESC LIMIT ?",
            TAG_CHIPS,
          ),
        ]);
        const keys = found.slice(0, limit);
        const byKey = new Map([...kept.values()].map((card) => [card.key, card]));
        const missing = keys.filter((key) => !byKey.has(key));
        for (const card of await readCards(sql, missing)) byKey.set(card.key, card);

        const cards = keys.flatMap((key) => byKey.get(key) ?? []);
        kept = new Map(cards.map((card) => [card.id, card]));
        return {
          filter,
          cards,
          hasMore: found.length > limit,
          counts: Object.fromEntries(counts.map(({ type, count }) => [type, count])),
          commonTags: tags.map(({ name }) => name),
        };
      }),
    forget(changes) {
      for (const { topic, memoryId } of changes) {
        if (memoryId) kept.delete(memoryId);
        else if (topic !== "models" && topic !== "settings") kept.clear();
      }
    },
  };
}
