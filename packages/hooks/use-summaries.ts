import { describeNodes, summarizeNodes, type NodeSummary } from "@/packages/lib/graph/describe";
import { linkCount } from "@/packages/lib/graph/links";
import { kindOf, type Graph } from "@/packages/lib/graph/model";

import { useLive, type Live } from "./use-live";

/** These nodes in words, kept up to date. */
export function useSummaries(graph: Graph, nodes: number[]): Live<NodeSummary[]> {
  const stamps = nodes.map((node) => [
    graph.ids[node],
    kindOf(graph, node),
    linkCount(graph, node),
  ]);
  const read = useLive((notebook) => describeNodes(notebook, graph, nodes), {
    topics: ["memories"],
    key: JSON.stringify(stamps),
  });
  // Names need no reading, so they show in the frame of the tap.
  const isAllNames = nodes.every((node) => !graph.isMemory[node]);
  const atOnce = isAllNames ? summarizeNodes(graph, nodes, []) : undefined;
  return { ...read, value: atOnce ?? read.value };
}
