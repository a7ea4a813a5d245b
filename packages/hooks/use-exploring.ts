import { useState } from "react";

import type { Aim } from "@/packages/lib/graph/aim";
import { createBackbone, type Backbone } from "@/packages/lib/graph/backbone";
import {
  applyFilter,
  nodesAround,
  openingFilter,
  toggleKind,
  withSelection,
  type GraphFilter,
  type Shown,
} from "@/packages/lib/graph/filters";
import type { Graph, NodeId, NodeKind } from "@/packages/lib/graph/model";

export type Hops = 1 | 2;

interface Focus {
  id: NodeId;
  title: string;
  hops: Hops;
}

/** What the owner is looking at, and the ways to change it. */
export interface Exploring {
  filter: GraphFilter;
  shown: Shown;
  backbone: Backbone;
  selected: number | undefined;
  focus: Focus | undefined;
  aim: { to: Aim };
  select(id: NodeId | undefined, aim?: Aim): void;
  setFocus(focus: Focus | undefined): void;
  toggleKind(kind: NodeKind): void;
  setMinLinks(minLinks: number): void;
  reset(): void;
}

// Three hooks, so that the compiler keeps each stage's result while only a later stage's state changes.
function useScope(graph: Graph) {
  const [wanted, setFocus] = useState<Focus>();
  const centre = wanted && graph.nodeById.get(wanted.id);
  if (!wanted || centre === undefined) return { scope: graph.ranked, focus: undefined, setFocus };
  return { scope: nodesAround(graph, centre, wanted.hops), focus: wanted, setFocus };
}

function useFilter(graph: Graph, scope: Int32Array, isFocused: boolean) {
  // A focus has a filter of its own, so leaving it brings the earlier view back.
  const [wholeFilter, setWholeFilter] = useState<GraphFilter>();
  const [focusFilter, setFocusFilter] = useState<GraphFilter>();
  const filter = (isFocused ? focusFilter : wholeFilter) ?? openingFilter(graph, scope);
  return { filter, filtered: applyFilter(graph, scope, filter), setWholeFilter, setFocusFilter };
}

export function useExploring(graph: Graph): Exploring {
  const [selectedId, setSelectedId] = useState<NodeId>();
  const [aim, setAim] = useState<Exploring["aim"]>({ to: "fit" });
  const { scope, focus, setFocus: setWantedFocus } = useScope(graph);
  const { filter, filtered, setWholeFilter, setFocusFilter } = useFilter(graph, scope, !!focus);

  const selected = selectedId === undefined ? undefined : graph.nodeById.get(selectedId);
  const shown = withSelection(graph, filtered, selected);
  const backbone = createBackbone(graph, shown);

  function setFilter(next: GraphFilter): void {
    (focus ? setFocusFilter : setWholeFilter)(next);
    if (selected === undefined || applyFilter(graph, scope, next).isShown[selected]) return;
    setSelectedId(undefined);
  }

  function setFocus(next: Focus | undefined): void {
    setWantedFocus(next);
    setFocusFilter(undefined);
    // A selection would fade the second hop.
    if (next?.hops === 2) setSelectedId(undefined);
    setAim({ to: "fit" });
  }

  return {
    filter,
    shown,
    backbone,
    selected,
    focus,
    aim,
    setFocus,
    select(id, to = "visit") {
      setSelectedId(id);
      setAim({ to });
    },
    toggleKind: (kind) => setFilter(toggleKind(graph, scope, filter, kind)),
    setMinLinks: (minLinks) => setFilter({ ...filter, minLinks }),
    reset() {
      setWholeFilter(undefined);
      setFocus(undefined);
    },
  };
}
