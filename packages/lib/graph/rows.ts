import type { Sql } from "../db/database";

// Each column comes as one JSON array, which crosses from SQLite far faster than its rows would.
const COLUMNS = `SELECT * FROM
  (SELECT json_group_array(key) AS memoryKeys FROM memories),
  (SELECT json_group_array(key) AS tagKeys, json_group_array(name) AS tagNames FROM tags),
  (SELECT json_group_array(key) AS entityKeys, json_group_array(tagName) AS entityTagNames,
     json_group_array(name) AS entityNames, json_group_array(kind) AS entityKinds FROM entities),
  (SELECT json_group_array(memoryKey) AS taggedMemories, json_group_array(tagKey) AS usedTags
   FROM memory_tags),
  (SELECT json_group_array(memoryKey) AS namingMemories, json_group_array(entityKey) AS usedEntities
   FROM memory_entities link WHERE NOT EXISTS (
     SELECT 1 FROM removed_tags removed CROSS JOIN entities ON entities.key = link.entityKey
     WHERE removed.memoryKey = link.memoryKey AND removed.name = entities.tagName))`;

/** All that the graph is made from, still as JSON text, so that two readings compare cheaply. */
export type GraphRows = Record<
  | "memoryKeys"
  | "tagKeys"
  | "tagNames"
  | "entityKeys"
  | "entityTagNames"
  | "entityNames"
  | "entityKinds"
  | "taggedMemories"
  | "usedTags"
  | "namingMemories"
  | "usedEntities",
  string
>;

export async function readRows(sql: Sql): Promise<GraphRows> {
  return (await sql.all<GraphRows>(COLUMNS))[0];
}

export function areSameRows(one: GraphRows, other: GraphRows): boolean {
  return (Object.keys(one) as (keyof GraphRows)[]).every((column) => one[column] === other[column]);
}
