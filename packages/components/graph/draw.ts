import { PaintStyle, PointMode, Skia, StrokeCap } from "@shopify/react-native-skia";
import type { SkCanvas, SkPaint, SkPicture } from "@shopify/react-native-skia";

import type { Palette } from "@/packages/constants/theme";
import { clamp } from "@/packages/lib/clamp";
import { type Point } from "@/packages/lib/graph/camera";
import type { NodeKind } from "@/packages/lib/graph/model";
import type { Dot, Scene } from "@/packages/lib/graph/scene";

// Skia's default bounds start at zero, and would cull the map's other three quarters.
const EVERYWHERE = { x: -1e6, y: -1e6, width: 2e6, height: 2e6 };

const BACK_TO_FRONT: NodeKind[] = ["memory", "entity", "tag"];
const COLOURS: Record<NodeKind, keyof Palette> = { memory: "edge", tag: "vivid", entity: "ai" };
const SIDE_PER_RADIUS = 1.7;
// In points on the screen. A speck is too small to show a rim or round corners.
const SPECK_RADIUS = 3;
const SPECK_STEP = 0.25;
const RIM = 1;
const RING_GAP = 3.5;

interface Pen {
  canvas: SkCanvas;
  paint: SkPaint;
  palette: Palette;
  /** One point of the screen, in the map's units. */
  point: number;
}

export function record(draw: (canvas: SkCanvas, paint: SkPaint) => void): SkPicture {
  const recorder = Skia.PictureRecorder();
  const paint = Skia.Paint();
  draw(recorder.beginRecording(EVERYWHERE), paint);
  const picture = recorder.finishRecordingAsPicture();
  paint.dispose();
  recorder.dispose();
  return picture;
}

function dip({ paint, palette }: Pen, colour: keyof Palette, alpha = 1, strokeWidth = 0): void {
  paint.setColor(Skia.Color(palette[colour]));
  paint.setAlphaf(alpha);
  paint.setStyle(strokeWidth > 0 ? PaintStyle.Stroke : PaintStyle.Fill);
  paint.setStrokeWidth(strokeWidth);
  paint.setStrokeCap(StrokeCap.Butt);
}

// Skia batches a disc only if its bounds are exactly square in 32-bit floats, as sixteenths are.
const snap = (units: number) => Math.round(units * 16) / 16;

/** The more lines there are, the fainter each is. */
const fadeFor = (ends: number, least: number, most: number) =>
  clamp(13 / Math.sqrt(ends), least, most);

function drawLines(pen: Pen, ends: Point[], colour: keyof Palette, alpha: number, width: number) {
  // Skia throws on an empty list.
  if (ends.length === 0) return;
  dip(pen, colour, alpha, width * pen.point);
  pen.canvas.drawPoints(PointMode.Lines, ends, pen.paint);
}

/** One call for each size, since there can be thousands. */
function drawSpecks(pen: Pen, kind: NodeKind, specks: Dot[]): void {
  const step = SPECK_STEP * pen.point;
  const bySize: Point[][] = [];
  for (const { x, y, radius } of specks) {
    (bySize[Math.ceil(radius / step)] ??= []).push({ x: snap(x), y: snap(y) });
  }
  bySize.forEach((points, steps) => {
    dip(pen, COLOURS[kind], 0.85, snap(steps * step) * (kind === "tag" ? 2 : SIDE_PER_RADIUS));
    pen.paint.setStrokeCap(kind === "tag" ? StrokeCap.Round : StrokeCap.Square);
    pen.canvas.drawPoints(PointMode.Points, points, pen.paint);
  });
}

function drawShapes(pen: Pen, kind: NodeKind, dots: Dot[]): void {
  const { canvas, paint } = pen;
  function drawShape({ x, y }: Dot, radius: number, fill: SkPaint): void {
    if (kind === "tag") return canvas.drawCircle(snap(x), snap(y), snap(radius), fill);
    const side = radius * SIDE_PER_RADIUS;
    const rect = { x: x - side / 2, y: y - side / 2, width: side, height: side };
    canvas.drawRRect({ rect, rx: side / 5, ry: side / 5 }, fill);
  }

  dip(pen, "page");
  const rim = paint.copy();
  dip(pen, COLOURS[kind]);
  for (const dot of dots) {
    drawShape(dot, dot.radius + RIM * pen.point, rim);
    drawShape(dot, dot.radius, paint);
  }
  rim.dispose();
}

/** Where a dot must be drawn on a canvas that is turned by 45 degrees. */
const counterTurned = (dot: Dot): Dot => ({
  ...dot,
  x: (dot.x + dot.y) * Math.SQRT1_2,
  y: (dot.y - dot.x) * Math.SQRT1_2,
});

/** Memories are squares, tags are discs, and entities are squares stood on a corner. */
function drawDots(pen: Pen, dots: Dot[]): void {
  const { canvas, paint, point } = pen;
  for (const kind of BACK_TO_FRONT) {
    const isTurned = kind === "entity";
    const specks: Dot[] = [];
    const shapes: Dot[] = [];
    for (const dot of dots) {
      if (dot.kind !== kind) continue;
      (dot.radius < SPECK_RADIUS * point ? specks : shapes).push(
        isTurned ? counterTurned(dot) : dot,
      );
    }
    canvas.save();
    if (isTurned) canvas.rotate(45, 0, 0);
    drawSpecks(pen, kind, specks);
    drawShapes(pen, kind, shapes.reverse());
    canvas.restore();
  }

  dip(pen, "match", 1, 1.5 * point);
  for (const { x, y, radius, isPinned } of dots) {
    if (isPinned) canvas.drawCircle(x, y, radius + RING_GAP * point, paint);
  }
}

export function drawMap(scene: Scene, palette: Palette): SkPicture {
  return record((canvas, paint) => {
    const pen = { canvas, paint, palette, point: 1 / scene.camera.scale };
    const alpha = fadeFor(scene.memoryEdges.length + scene.nameEdges.length, 0.2, 0.5);
    drawLines(pen, scene.longEdges, "edge", fadeFor(scene.longEdges.length * 12, 0.08, 0.24), 1);
    drawLines(pen, scene.memoryEdges, "edge", alpha, 1);
    drawLines(pen, scene.nameEdges, "accent", alpha * 0.8, 1);
    drawDots(pen, scene.dots);
  });
}

/** Lies over the faded map: the selected node, its neighbours and the links to them. */
export function drawHighlight({ highlight, camera }: Scene, palette: Palette): SkPicture {
  return record((canvas, paint) => {
    if (!highlight) return;
    const pen = { canvas, paint, palette, point: 1 / camera.scale };
    const { centre, dots, edges } = highlight;
    const ring = centre.radius + RING_GAP * pen.point;
    drawLines(pen, edges, "accent", fadeFor(edges.length * 10, 0.14, 0.7), 1.25);
    drawDots(pen, dots);
    dip(pen, "accent", 0.12);
    canvas.drawCircle(centre.x, centre.y, ring + 8 * pen.point, paint);
    dip(pen, "page");
    canvas.drawCircle(centre.x, centre.y, ring, paint);
    dip(pen, "accent", 1, 1.5 * pen.point);
    if (!centre.isPinned) canvas.drawCircle(centre.x, centre.y, ring, paint);
    drawDots(pen, [centre]);
  });
}
