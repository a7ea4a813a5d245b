import type { Scene } from "./scene";
import { sampleOf } from "./steps";

const SAMPLE_SIZE = 150;
const BEYOND_THE_SAMPLE = 1.08;

/** The map's rough shape, judged from a sample of its nodes. */
export interface Outline {
  /** How far the map reaches from the origin along either axis. */
  extent: number;
  /** The largest component, taken as an even disc. */
  mainland: { x: number; y: number; radius: number };
  update(): void;
}

export function createOutline({ graph, x, y, isPinned }: Scene, mainland: number[]): Outline {
  // The owner may have pinned a node anywhere.
  const unpinnedSample = (nodes: ArrayLike<number>) =>
    sampleOf(nodes, SAMPLE_SIZE).filter((node) => !isPinned[node] && !Number.isNaN(x[node]));
  const ofAll = unpinnedSample(graph.ranked);
  const ofMainland = unpinnedSample(mainland);
  const count = Math.max(ofMainland.length, 1);

  function measure(): Omit<Outline, "update"> {
    let extent = 0;
    for (const node of ofAll) extent = Math.max(extent, x[node], -x[node], y[node], -y[node]);
    let meanX = 0;
    let meanY = 0;
    let meanSquare = 0;
    for (const node of ofMainland) {
      meanX += x[node] / count;
      meanY += y[node] / count;
      meanSquare += (x[node] * x[node] + y[node] * y[node]) / count;
    }
    const radius = Math.sqrt(2 * Math.max(meanSquare - meanX * meanX - meanY * meanY, 0));
    return { extent: extent * BEYOND_THE_SAMPLE, mainland: { x: meanX, y: meanY, radius } };
  }

  const outline: Outline = { ...measure(), update: () => Object.assign(outline, measure()) };
  return outline;
}
