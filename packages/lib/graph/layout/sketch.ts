import { UNREACHED, walk } from "./components";
import { scatter, stepAside, type Scene } from "./scene";
import { each, type Steps } from "./steps";
import { NODE_SPACING, type Points } from "./types";

const SMALLEST_WITH_AXES = 8;
const SCATTER_SHARE = 0.3;

const radiusFor = (nodeCount: number) => 1.5 * NODE_SPACING * Math.sqrt(nodeCount);

/** By node, and shared by all components, since there may be thousands. */
interface Scratch {
  hops: Int32Array;
  /** Their product. */
  hopsToPoles: Float64Array;
  along: Int32Array;
}

/**
 * Lays a component along two axes, each between two nodes that are far apart, as FastMap does.
 * Chains and branches then start untangled, which forces alone would take many ticks to achieve.
 */
function* layAlongAxes({ graph, x, y }: Scene, members: number[], scratch: Scratch): Steps {
  const { hops, hopsToPoles, along } = scratch;
  let pole = members[members.length - 1];

  for (const axis of [y, x]) {
    for (const side of [1, -1]) {
      yield* each(members, (node) => void (hops[node] = UNREACHED));
      yield* walk(graph, pole, hops);
      // The next pole is the node that lies farthest from all the poles so far.
      let farthest = 0;
      yield* each(members, (node) => {
        along[node] = side === 1 ? hops[node] : along[node] - hops[node];
        hopsToPoles[node] *= hops[node];
        if (hopsToPoles[node] <= farthest) return;
        farthest = hopsToPoles[node];
        pole = node;
      });
    }

    let sum = 0;
    let squares = 0;
    yield* each(members, (node) => {
      sum += along[node];
      squares += along[node] * along[node];
    });
    const mean = sum / members.length;
    const deviation = Math.sqrt(squares / members.length - mean * mean);
    const scale = radiusFor(members.length) / 2 / Math.max(deviation, 1);
    yield* each(members, (node) => void (axis[node] += (along[node] - mean) * scale));
  }
}

/** Rough first positions: the largest component in the middle, and the others in a spiral round it. */
export function* sketch(scene: Scene, components: number[][]): Steps {
  const { nodeCount, ranked } = scene.graph;
  const draft: Points = { x: new Float64Array(nodeCount), y: new Float64Array(nodeCount) };
  const scratch: Scratch = {
    hops: new Int32Array(nodeCount),
    hopsToPoles: new Float64Array(nodeCount).fill(1),
    along: new Int32Array(nodeCount),
  };

  let nodesInside = 0;
  for (const [turn, members] of components.entries()) {
    const radius = radiusFor(members.length);
    const distance = turn === 0 ? 0 : radiusFor(nodesInside) + radius;
    yield* each(members, (node) => {
      stepAside(draft, node, turn, distance);
      if (node !== members[0]) scatter(draft, node, radius * SCATTER_SHARE);
    });
    if (members.length >= SMALLEST_WITH_AXES) {
      yield* layAlongAxes({ ...scene, ...draft }, members, scratch);
    }
    nodesInside += members.length;
  }

  yield* each(ranked, (node) => {
    if (scene.isPinned[node]) return;
    scene.x[node] = draft.x[node];
    scene.y[node] = draft.y[node];
  });
}
