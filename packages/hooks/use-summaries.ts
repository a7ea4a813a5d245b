import { describeNodes, type NodeSummary } from "@/packages/lib/graph/describe";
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
  return useLive((notebook) => describeNodes(notebook, graph, nodes), {
    topics: ["memories"],
    key: JSON.stringify(stamps),
  });
}
