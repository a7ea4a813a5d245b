import type { EntityKind } from "@/packages/types/model";

import type { Core } from "../core";
import type { LayoutGraph } from "./layout/types";
import { linkNodes, rankByLinks, type Links, type Mentions } from "./links";
import { areSameRows, readRows, type GraphRows } from "./rows";
import { createSlicedLoop, type SlicedLoop } from "./slices";

export const NODE_KINDS = ["memory", "tag", "entity"] as const;
export type NodeKind = (typeof NODE_KINDS)[number];

/** A memory's key or a name. Unlike a node's number, it holds from one reading to the next. */
export type NodeId = number | string;

/** A tag, an entity, or the two as one. */
interface GraphName {
  /** As a tag spells it. */
  name: string;
  /** With its capitals, where it is an entity. */
  label: string;
  isTag: boolean;
  entityKind: EntityKind | null;
}

/** Names are the first nodes, and memories follow. */
export interface Graph extends LayoutGraph, Links {
  names: GraphName[];
  memoryCount: number;
  ids: NodeId[];
  nodeById: Map<NodeId, number>;
  /** Every node, the best linked first. */
  ranked: Int32Array;
  rows: GraphRows;
}

/** A name that is both a tag and an entity is drawn as a tag. */
export function kindOf({ names }: Graph, node: number): NodeKind {
  if (node >= names.length) return "memory";
  return names[node].isTag ? "tag" : "entity";
}

const parse = <Item = number>(column: string) => JSON.parse(column) as Item[];

async function gatherNames(loop: SlicedLoop, rows: GraphRows) {
  const names: GraphName[] = [];
  const nodeById = new Map<NodeId, number>();
  function nodeNamed(name: string, isTag: boolean): number {
    const node =
      nodeById.get(name) ?? names.push({ name, label: name, isTag, entityKind: null }) - 1;
    nodeById.set(name, node);
    return node;
  }

  const tagKeys = parse(rows.tagKeys);
  const tagNames = parse<string>(rows.tagNames);
  const nodeByTag = new Map<number, number>();
  await loop(tagKeys.length, (at) => nodeByTag.set(tagKeys[at], nodeNamed(tagNames[at], true)));

  const usedEntities = parse(rows.usedEntities);
  const entityUses = new Map<number, number>();
  await loop(usedEntities.length, (at) =>
    entityUses.set(usedEntities[at], (entityUses.get(usedEntities[at]) ?? 0) + 1),
  );

  const entityKeys = parse(rows.entityKeys);
  const entityTagNames = parse<string>(rows.entityTagNames);
  const entityNames = parse<string>(rows.entityNames);
  const entityKinds = parse<EntityKind>(rows.entityKinds);
  const nodeByEntity = new Map<number, number>();
  const mostUses = new Map<number, number>();
  await loop(entityKeys.length, (at) => {
    const uses = entityUses.get(entityKeys[at]);
    // The owner has removed its tag from every memory that names it.
    if (uses === undefined) return;
    const node = nodeNamed(entityTagNames[at], false);
    nodeByEntity.set(entityKeys[at], node);
    // "Jordan" may be both a person and a place; the node takes the commoner kind.
    if (uses <= (mostUses.get(node) ?? 0)) return;
    mostUses.set(node, uses);
    names[node].label = entityNames[at];
    names[node].entityKind = entityKinds[at];
  });

  const usedTags = parse(rows.usedTags);
  const mentioned: number[] = [];
  await loop(usedTags.length, (at) => mentioned.push(nodeByTag.get(usedTags[at])!));
  await loop(usedEntities.length, (at) => mentioned.push(nodeByEntity.get(usedEntities[at])!));
  return { names, nodeById, mentioned };
}

/** Reads the notebook as a graph. Where no node or link has changed, it gives `previous` back. */
export async function readGraph({ db }: Core, previous?: Graph): Promise<Graph> {
  const rows = await readRows(db);
  if (previous && areSameRows(rows, previous.rows)) return previous;

  const loop = createSlicedLoop();
  const { names, nodeById, mentioned } = await gatherNames(loop, rows);
  const memoryKeys = parse(rows.memoryKeys);
  await loop(memoryKeys.length, (at) => nodeById.set(memoryKeys[at], names.length + at));

  const memories = parse(rows.taggedMemories).concat(parse(rows.namingMemories));
  await loop(memories.length, (at) => void (memories[at] = nodeById.get(memories[at])!));
  const mentions: Mentions = { memories, names: mentioned };
  const nodeCount = nodeById.size;
  const links = await linkNodes(loop, nodeCount, names.length, mentions);

  return {
    ...links,
    nodeCount,
    isMemory: new Uint8Array(nodeCount).fill(1, names.length),
    names,
    memoryCount: memoryKeys.length,
    ids: names.map(({ name }): NodeId => name).concat(memoryKeys),
    nodeById,
    ranked: await rankByLinks(loop, links),
    rows,
  };
}
