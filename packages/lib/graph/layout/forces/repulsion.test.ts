import { forceManyBody, forceSimulation } from "d3-force";
import { expect, test } from "vitest";

import { repulsionForce } from "./repulsion";

test("the mesh repels nearly as d3's many-body force does", () => {
  // Two clouds of unequal size, each in d3's own sunflower.
  const cloud = (length, x, y) =>
    forceSimulation(Array.from({ length }, () => ({})))
      .stop()
      .nodes()
      .map((point) => ({ x: point.x + x, y: point.y + y }));
  const points = [...cloud(700, -150, 100), ...cloud(300, 300, -200)];
  const [ours, theirs] = [0, 1].map(() =>
    points.map((point, node) => ({ ...point, node, index: node, vx: 0, vy: 0 })),
  );

  const exact = forceManyBody().strength(-30).theta(0);
  exact.initialize(theirs, Math.random);
  exact(1);

  const scene = {
    graph: { nodeCount: points.length, ranked: [...points.keys()] },
    x: points.map(({ x }) => x),
    y: points.map(({ y }) => y),
  };
  const mesh = repulsionForce(scene, { extent: 500 }, 30, 1);
  Array.from(mesh.prepare());
  mesh.on(ours)(1);

  const size = Math.hypot(...theirs.flatMap(({ vx, vy }) => [vx, vy]));
  const error = Math.hypot(
    ...theirs.flatMap(({ vx, vy }, at) => [ours[at].vx - vx, ours[at].vy - vy]),
  );
  expect(error / size).toBeLessThan(0.1);
});
