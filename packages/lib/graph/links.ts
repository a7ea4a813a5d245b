import type { SlicedLoop } from "./slices";

const MIN_SHARED_MEMORIES = 2;

/** A node's neighbours are those from `starts[node]` up to `starts[node + 1]`. */
export interface Adjacency {
  starts: Int32Array;
  neighbours: Int32Array;
  /** How many memories stand behind the link to each neighbour. */
  weights: Int32Array;
}

export interface Links extends Adjacency {
  sources: Int32Array;
  targets: Int32Array;
  /** How many memories have each name; 1 for a memory. */
  uses: Int32Array;
}

/** Pairs of a memory's node and a name's node. A pair may come twice. */
export interface Mentions {
  memories: number[];
  names: number[];
}

async function toAdjacency(
  loop: SlicedLoop,
  nodeCount: number,
  sources: number[],
  targets: number[],
  linkWeights?: number[],
): Promise<Adjacency> {
  const starts = new Int32Array(nodeCount + 1);
  await loop(sources.length, (link) => {
    starts[sources[link] + 1]++;
    starts[targets[link] + 1]++;
  });
  await loop(nodeCount, (node) => void (starts[node + 1] += starts[node]));

  const free = starts.slice();
  const neighbours = new Int32Array(sources.length * 2);
  const weights = new Int32Array(neighbours.length);
  await loop(sources.length, (link) => {
    const out = free[sources[link]]++;
    const back = free[targets[link]]++;
    neighbours[out] = targets[link];
    neighbours[back] = sources[link];
    weights[out] = weights[back] = linkWeights ? linkWeights[link] : 1;
  });
  return { starts, neighbours, weights };
}

/** Joins each memory to its names, and names that share enough memories. Names are numbered first. */
export async function linkNodes(
  loop: SlicedLoop,
  nodeCount: number,
  nameCount: number,
  mentions: Mentions,
): Promise<Links> {
  const { starts, neighbours } = await toAdjacency(
    loop,
    nodeCount,
    mentions.memories,
    mentions.names,
  );
  const sources: number[] = [];
  const targets: number[] = [];
  const weights: number[] = [];
  function join(source: number, target: number, weight: number): void {
    sources.push(source);
    targets.push(target);
    weights.push(weight);
  }

  // Each memory's stretch is refilled as the names come by, so it lists the earlier ones, once each.
  const ends = starts.slice();
  const shared = new Int32Array(nameCount);
  const uses = new Int32Array(nodeCount).fill(1, nameCount);
  await loop(nameCount, (name) => {
    const met: number[] = [];
    for (let mention = starts[name]; mention < starts[name + 1]; mention++) {
      const memory = neighbours[mention];
      const end = ends[memory];
      if (end > starts[memory] && neighbours[end - 1] === name) continue;
      for (let at = starts[memory]; at < end; at++) {
        if (shared[neighbours[at]]++ === 0) met.push(neighbours[at]);
      }
      neighbours[ends[memory]++] = name;
      uses[name]++;
      join(memory, name, 1);
    }
    for (const other of met) {
      if (shared[other] >= MIN_SHARED_MEMORIES) join(other, name, shared[other]);
      shared[other] = 0;
    }
  });

  return {
    ...(await toAdjacency(loop, nodeCount, sources, targets, weights)),
    sources: new Int32Array(sources),
    targets: new Int32Array(targets),
    uses,
  };
}

export function linkCount({ starts }: Adjacency, node: number): number {
  return starts[node + 1] - starts[node];
}

export function neighboursOf({ starts, neighbours }: Adjacency, node: number): Int32Array {
  return neighbours.subarray(starts[node], starts[node + 1]);
}

/** Every node, the best linked first. */
export async function rankByLinks(loop: SlicedLoop, links: Adjacency): Promise<Int32Array> {
  const nodeCount = links.starts.length - 1;
  // A counting sort: no node has as many links as there are nodes.
  const ahead = new Int32Array(nodeCount + 1);
  await loop(nodeCount, (node) => void ahead[nodeCount - linkCount(links, node)]++);
  await loop(nodeCount, (place) => void (ahead[place + 1] += ahead[place]));
  const ranked = new Int32Array(nodeCount);
  await loop(nodeCount, (node) => {
    ranked[ahead[nodeCount - linkCount(links, node) - 1]++] = node;
  });
  return ranked;
}
