import { createStore, type StoreApi } from "zustand/vanilla";

import { breathe } from "../breathe";
import type { Core } from "../core";
import { explain } from "../errors";
import type { Point } from "./camera";
import { createLayout } from "./layout";
import type { Layout } from "./layout/types";
import { readGraph, type NodeId } from "./model";
import { readPlacement, savePlacement, type GraphMap } from "./positions";

const MS_PER_FRAME = 8;
// Until there is something to draw, there are no frames to keep smooth.
const MS_PER_FIRST_SLICE = 24;

interface MapState {
  map?: GraphMap;
  pins: Set<NodeId>;
  /** True until the nodes have stopped and their places are saved. */
  isSettling: boolean;
  error?: string;
}

export interface LiveMap {
  state: StoreApi<MapState>;
  /** Starts noting the notebook's changes, until the result is called. */
  watch(): () => void;
  /** The result hides it again. While it is hidden, nothing is read or laid out. */
  show(): () => void;
  /** Nodes drift while they are on their way and no finger holds one. */
  onMove(listener: (isDrifting: boolean) => void): () => void;
  hold(id: NodeId, at: Point): void;
  drop(): void;
  release(id: NodeId): void;
  retry(): void;
}

interface Surroundings {
  nextFrame(): Promise<unknown>;
  onSaveFailed(error: unknown): void;
}

function pinsOf({ graph, layout: { isPinned } }: GraphMap): Set<NodeId> {
  const pins = new Set<NodeId>();
  for (let node = isPinned.indexOf(1); node >= 0; node = isPinned.indexOf(1, node + 1)) {
    pins.add(graph.ids[node]);
  }
  return pins;
}

/** Reads, settles, saves, and only then reads again, so a burst of changes costs few layouts. */
export function createLiveMap(core: Core, { nextFrame, onSaveFailed }: Surroundings): LiveMap {
  const state = createStore<MapState>(() => ({ pins: new Set(), isSettling: true }));
  const listeners = new Set<(isDrifting: boolean) => void>();
  let isVisible = false;
  let isWorking = false;
  let isStale = true;
  let isMoving = false;
  let isHeld = false;
  let hasJustAppeared = false;
  let handlings = 0;
  let saving = Promise.resolve();

  function save(): Promise<void> {
    const { map } = state.getState();
    if (map) saving = saving.then(() => savePlacement(core, map)).catch(onSaveFailed);
    return saving;
  }

  async function reread(): Promise<void> {
    isStale = hasJustAppeared = false;
    const handlingsBefore = handlings;
    const isOvertaken = () => !isVisible || handlings !== handlingsBefore;
    const known = state.getState().map?.graph;
    const graph = await readGraph(core, known);
    if (graph === known) return;

    await save();
    const saved = await readPlacement(core, graph);
    const layout = createLayout(graph, saved);
    while (!layout.isDrawable() && !isOvertaken() && layout.advance(MS_PER_FIRST_SLICE)) {
      await breathe();
    }
    if (isOvertaken()) return void (isStale = true);
    const map = { graph, layout, saved };
    isMoving = true;
    state.setState({ map, pins: pinsOf(map), isSettling: true });
  }

  async function advance({ layout }: GraphMap): Promise<void> {
    await nextFrame();
    hasJustAppeared = false;
    isMoving = layout.advance(MS_PER_FRAME);
    listeners.forEach((listener) => listener(isMoving && !isHeld));
    if (isMoving || isHeld) return;
    void save().then(() => state.setState({ isSettling: isMoving || isHeld }));
  }

  async function work(): Promise<void> {
    if (isWorking) return;
    isWorking = true;
    try {
      while (isVisible && !state.getState().error) {
        const { map } = state.getState();
        if (isStale && !isHeld && (!isMoving || hasJustAppeared)) await reread();
        else if (map && isMoving) await advance(map);
        else break;
      }
    } catch (error) {
      isStale = true;
      state.setState({ error: explain(error) });
    }
    isWorking = false;
  }

  function retry(): void {
    if (state.getState().error) state.setState({ error: undefined });
    void work();
  }

  function handle(id: NodeId, change: (layout: Layout, node: number) => void): void {
    const { map, pins, isSettling } = state.getState();
    const node = map?.graph.nodeById.get(id);
    if (!map || node === undefined) return;
    change(map.layout, node);
    handlings++;
    isMoving = true;
    if (!isSettling || pins.has(id) !== (map.layout.isPinned[node] === 1)) {
      state.setState({ pins: pinsOf(map), isSettling: true });
    }
    void work();
  }

  return {
    state,
    retry,
    watch: () =>
      core.db.subscribe((changes) => {
        isStale ||= changes.some(({ topic }) => topic === "memories" || topic === "tags");
        void work();
      }),
    show() {
      isVisible = hasJustAppeared = true;
      retry();
      return () => {
        isVisible = false;
        if (isMoving) void save();
      };
    },
    onMove(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    hold(id, { x, y }) {
      isHeld = true;
      handle(id, (layout, node) => layout.hold(node, x, y));
    },
    drop() {
      isHeld = false;
      isMoving = true;
      void save();
      void work();
    },
    release: (id) => handle(id, (layout, node) => layout.release(node)),
  };
}
