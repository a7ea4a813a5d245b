import type { Locator, Page } from "@playwright/test";

import { palettes } from "@/packages/constants/theme";

export interface Point {
  x: number;
  y: number;
}

export const SETTLED_MAP = '[role=img][aria-busy="false"]';

export const nodeCard = (page: Page): Locator => page.getByTestId("node-card");

export const nodeLabel = (page: Page, text: string): Locator =>
  page.getByTestId("node-label").and(page.getByText(text, { exact: true }));

export const kindChip = (page: Page, name: string): Locator =>
  page.getByRole("checkbox", { name, exact: true });

/** Waits until the layout is saved, and no label has moved or changed for many frames. */
export async function mapAtRest(page: Page): Promise<void> {
  await page.locator(SETTLED_MAP).evaluate(
    async (map) => {
      let stillFrames = 0;
      const watcher = new MutationObserver(() => (stillFrames = 0));
      watcher.observe(map, { subtree: true, childList: true, attributes: true });
      while (stillFrames++ < 15) await new Promise(requestAnimationFrame);
      watcher.disconnect();
    },
    undefined,
    { timeout: 0 },
  );
}

/** Real touches: each finger goes down at its first point, slides to its second, and lifts. */
export async function slide(
  page: Page,
  fingers: [from: Point, to: Point][],
  { steps = 10, beforeLifting = async () => {} } = {},
): Promise<void> {
  const session = await page.context().newCDPSession(page);
  const send = (type: "touchStart" | "touchMove", share: number) =>
    session.send("Input.dispatchTouchEvent", {
      type,
      touchPoints: fingers.map(([from, to], id) => ({
        id,
        x: from.x + (to.x - from.x) * share,
        y: from.y + (to.y - from.y) * share,
      })),
    });
  await send("touchStart", 0);
  for (let step = 1; step <= steps; step++) await send("touchMove", step / steps);
  await beforeLifting();
  await session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
}

/** Two fingers that part, or close, about a point. */
export function pinch(page: Page, { x, y }: Point, from: number, to: number, steps = 12) {
  const finger = (side: number): [Point, Point] => [
    { x, y: y + side * from },
    { x, y: y + side * to },
  ];
  return slide(page, [finger(-1), finger(1)], { steps });
}

/** Sent all at once, so that a slow machine cannot stretch the gap between the taps. */
export async function doubleTap(page: Page, { x, y }: Point): Promise<void> {
  const session = await page.context().newCDPSession(page);
  const tap = () => [
    session.send("Input.dispatchTouchEvent", { type: "touchStart", touchPoints: [{ x, y }] }),
    session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] }),
  ];
  await Promise.all([...tap(), ...tap()]);
}

type Kind = "tag" | "memory";

/** Where the canvas has really drawn these nodes, from one picture of it. */
export async function drawnNodes(page: Page, texts: string[], kind: Kind = "tag") {
  await mapAtRest(page);
  for (const text of texts) await nodeLabel(page, text).waitFor();
  const picture = await page.screenshot({ style: "[data-testid=node-label] { opacity: 0 }" });
  return Promise.all(texts.map((text) => findPatch(nodeLabel(page, text), picture, kind)));
}

export const drawnNode = async (page: Page, text: string, kind?: Kind) =>
  (await drawnNodes(page, [text], kind))[0];

/** The patch of a node's colour that is nearest to its label. */
function findPatch(nodesLabel: Locator, picture: Buffer, kind: Kind) {
  const hex = kind === "tag" ? palettes.light.vivid : palettes.light.edge;

  return nodesLabel.evaluate(
    async (label, [png, colour]) => {
      const bytes = Uint8Array.from(atob(png), (byte) => byte.charCodeAt(0));
      const image = await createImageBitmap(new Blob([bytes]));
      const context = new OffscreenCanvas(image.width, image.height).getContext("2d", {
        willReadFrequently: true,
      })!;
      context.drawImage(image, 0, 0);
      const { data, width } = context.getImageData(0, 0, image.width, image.height);
      const wanted = [1, 3, 5].map((at) => parseInt(colour.slice(at, at + 2), 16));
      const matches = new Set<number>();
      for (let pixel = 0; pixel < data.length / 4; pixel++) {
        if (wanted.every((value, at) => Math.abs(data[pixel * 4 + at] - value) < 16))
          matches.add(pixel);
      }

      const pointOf = (pixel: number) => ({
        x: (pixel % width) + 0.5,
        y: Math.floor(pixel / width) + 0.5,
      });
      const { left, top, right, bottom } = label.getBoundingClientRect();
      const gap = ({ x, y }: Point) =>
        Math.hypot(Math.max(left - x, x - right, 0), Math.max(top - y, y - bottom, 0));
      const patch = new Set([
        [...matches].reduce((best, pixel) =>
          gap(pointOf(pixel)) < gap(pointOf(best)) ? pixel : best,
        ),
      ]);
      for (const pixel of patch) {
        for (const step of [1, -1, width, -width])
          if (matches.has(pixel + step)) patch.add(pixel + step);
      }
      const mean = (axis: "x" | "y") =>
        [...patch].reduce((sum, pixel) => sum + pointOf(pixel)[axis], 0) / patch.size;
      return { x: mean("x"), y: mean("y"), radius: Math.sqrt(patch.size / Math.PI) };
    },
    [picture.toString("base64"), hex],
  );
}
