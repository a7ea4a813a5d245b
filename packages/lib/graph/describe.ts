import type { EntityKind } from "@/packages/types/model";

import type { Core } from "../core";
import { headlineOf, readCards, TYPE_NAMES, type MemoryCard } from "../memories/cards";
import { formatDate } from "../text/dates";
import { formatCount } from "../text/format";
import { linkCount } from "./links";
import { kindOf, type Graph, type NodeId, type NodeKind } from "./model";

const ENTITY_NAMES: Record<EntityKind, string> = {
  person: "Person",
  place: "Place",
  organization: "Organization",
  topic: "Topic",
};

/** A node in words, for its card and for the list. */
export interface NodeSummary {
  id: NodeId;
  kind: NodeKind;
  title: string;
  /** Such as "Tag", "Place" and "3 links". */
  facts: string[];
  /** What "Open" leads to. */
  target: { memoryId: string } | { name: string };
}

function summarize(graph: Graph, node: number, card?: MemoryCard): NodeSummary[] {
  const common = { id: graph.ids[node], kind: kindOf(graph, node) };
  const links = formatCount(linkCount(graph, node), "link");
  if (common.kind !== "memory") {
    const { name, label, isTag, entityKind } = graph.names[node];
    const kinds = [...(isTag ? ["Tag"] : []), ...(entityKind ? [ENTITY_NAMES[entityKind]] : [])];
    return [{ ...common, title: label, facts: [...kinds, links], target: { name } }];
  }
  if (!card) return [];
  const facts = [TYPE_NAMES[card.type], formatDate(card), links];
  return [{ ...common, title: headlineOf(card).headline, facts, target: { memoryId: card.id } }];
}

/** Without their cards, memories are left out. */
export function summarizeNodes(graph: Graph, nodes: number[], cards: MemoryCard[]): NodeSummary[] {
  const cardById = new Map<NodeId, MemoryCard>(cards.map((card) => [card.key, card]));
  return nodes.flatMap((node) => summarize(graph, node, cardById.get(graph.ids[node])));
}

/** The graph holds no titles, so they are read for the few nodes on show. Deleted memories drop out. */
export async function describeNodes(
  { db }: Core,
  graph: Graph,
  nodes: number[],
): Promise<NodeSummary[]> {
  const keys = nodes.map((node) => graph.ids[node]).filter((id) => typeof id === "number");
  return summarizeNodes(graph, nodes, await readCards(db, keys));
}

export async function readMemoryKey({ db }: Core, memoryId: string): Promise<number | undefined> {
  return (await db.first<{ key: number }>("SELECT key FROM memories WHERE id = ?", memoryId))?.key;
}

/** What to call each of these memories. */
export async function readTitles({ db }: Core, keys: number[]): Promise<Map<NodeId, string>> {
  return new Map((await readCards(db, keys)).map((card) => [card.key, headlineOf(card).headline]));
}
