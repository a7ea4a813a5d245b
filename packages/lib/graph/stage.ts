import type { Palette } from "@/packages/constants/theme";

import { boundsOf, cameraFor, fittedCamera, type Aim } from "./aim";
import { centredOn, centreOf, contains, toMap, toScreen, zoomed } from "./camera";
import type { Box, Camera, Point } from "./camera";
import { carryLabels, chooseLabels, labelCandidates, type PlacedLabel } from "./labels";
import type { NodeId } from "./model";
import { pick } from "./picking";
import { composeScene, SCENE_MARGIN, type Scene, type Subject } from "./scene";

const REST_MS = 120;
const MAX_STRETCH = 1.03;
const MIN_ZOOM_OF_FIT = 0.5;
// After painting, it waits this many times as long, so a heavy scene leaves time for the rest.
const IDLE_PER_PAINT = 3;

export interface View extends Subject {
  screen: Box;
  /** The part of the screen that no control covers. */
  area: Box;
  /** Each new object is a new request. It is kept up until the owner moves the camera. */
  aim: { to: Aim };
  palette: Palette;
  fontScale: number;
  /** By memory key, for those that `showLabels` last asked for. */
  titles: Map<NodeId, string>;
}

/** How far the camera may go. */
export interface Range {
  bounds: Box;
  area: Box;
  minScale: number;
}

export interface StageOutput {
  paint(scene: Scene, labels: PlacedLabel[], view: View): void;
  /** Comes only when the view changes or all is at rest, never for each frame of a gesture. */
  showLabels(labels: PlacedLabel[], wantedTitles: number[], view: View): void;
  moveCamera(to: Camera, isAnimated: boolean): void;
  setRange(range: Range): void;
}

export interface Stage {
  show(view: View): void;
  nodesMoved(): void;
  cameraMoved(camera: Camera): void;
  /** The owner has taken the camera over. */
  yieldCamera(): void;
  fit(): void;
  zoomBy(factor: number): void;
  /** What a tap on this point of the map means: a node, its label, or the nearest in reach. */
  idAt(point: Point): NodeId | undefined;
  stop(): void;
}

function areAlike<Shape extends Box | Camera>(one: Shape, other: Shape | undefined): boolean {
  return (Object.keys(one) as (keyof Shape)[]).every((key) => one[key] === other?.[key]);
}

/** Decides when to paint, label and move the camera, none of which needs a render. */
export function createStage(output: StageOutput): Stage {
  let view: View | undefined;
  let scene: Scene | undefined;
  let labels: PlacedLabel[] = [];
  let camera: Camera = { x: 0, y: 0, scale: 1 };
  let destination: Camera | undefined;
  let aim: Aim | undefined;
  let minScale = 0;
  let haveNodesMoved = false;
  let nextPaintAt = 0;
  let restTimer: ReturnType<typeof setTimeout> | undefined;

  function moveCamera(to: Camera, isAnimated: boolean): void {
    destination = to;
    if (!isAnimated) camera = to;
    output.moveCamera(to, isAnimated);
  }

  function takeAim(current: View, isAnimated: boolean): void {
    const from = destination ?? camera;
    const to = aim && cameraFor(aim, current, current.area, from);
    if (to && !areAlike(to, from)) moveCamera(to, isAnimated);
  }

  function measureRange(current: View): void {
    const bounds = boundsOf(current);
    minScale = fittedCamera(bounds, current.area).scale * MIN_ZOOM_OF_FIT;
    output.setRange({ bounds, area: current.area, minScale });
  }

  function paintAndLabel(current: View): void {
    const { graph, titles, area, fontScale } = current;
    const textOf = (node: number) => graph.names[node]?.label ?? titles.get(graph.ids[node]);
    scene = composeScene(current, camera, current.screen);
    labels = chooseLabels(scene, { textOf, fontScale, area }, labels);
    const ids = labelCandidates(scene, area).map(({ node }) => graph.ids[node]);
    const wantedTitles = ids.filter((id) => typeof id === "number");
    output.paint(scene, labels, current);
    output.showLabels(labels, wantedTitles, current);
  }

  function rest(): void {
    if (!view) return;
    if (haveNodesMoved) {
      measureRange(view);
      takeAim(view, true);
    }
    haveNodesMoved = false;
    paintAndLabel(view);
  }

  /** Says whether a frame may be painted now. The last one is painted at rest in any case. */
  function stir(): boolean {
    clearTimeout(restTimer);
    restTimer = setTimeout(rest, REST_MS);
    return performance.now() >= nextPaintAt;
  }

  function paintInMotion(current: View): void {
    const startedAt = performance.now();
    scene = composeScene(current, camera, current.screen);
    output.paint(scene, carryLabels(scene, labels), current);
    const now = performance.now();
    nextPaintAt = now + (now - startedAt) * IDLE_PER_PAINT;
  }

  return {
    show(next) {
      const last = view;
      const isSameScreen = areAlike(next.screen, last?.screen);
      const isSameArea = areAlike(next.area, last?.area);
      view = next;
      if (next.aim !== last?.aim) aim = next.aim.to;
      if (next.graph !== last?.graph) labels = [];
      if (next.shown !== last?.shown || !isSameArea) measureRange(next);
      if (!last) moveCamera(cameraFor("fit", next, next.area, camera), false);
      else if (!isSameScreen) {
        // After a rotation, what was in the middle still is.
        const middle = toMap(camera, centreOf(last.screen));
        moveCamera(centredOn(middle, camera.scale, next.screen), false);
      }
      if (next.aim !== last?.aim || !isSameArea) {
        takeAim(next, isSameScreen);
      }
      paintAndLabel(next);
    },
    nodesMoved() {
      haveNodesMoved = true;
      if (!stir() || !view) return;
      if (aim === "fit") takeAim(view, false);
      paintInMotion(view);
    },
    cameraMoved(to) {
      if (areAlike(to, camera)) return;
      camera = to;
      if (!stir() || !view || !scene) return;
      const from = scene.camera;
      const stretch = Math.max(to.scale / from.scale, from.scale / to.scale);
      const slide = Math.max(Math.abs(to.x - from.x), Math.abs(to.y - from.y));
      if (stretch > MAX_STRETCH || slide > SCENE_MARGIN / 2) paintInMotion(view);
    },
    yieldCamera: () => void (aim = destination = undefined),
    fit() {
      aim = "fit";
      if (view) takeAim(view, true);
    },
    zoomBy(factor) {
      if (!view) return;
      aim = undefined;
      // Quick presses add up, as each starts from where the last was going.
      moveCamera(zoomed(destination ?? camera, factor, centreOf(view.area), minScale), true);
    },
    idAt(point) {
      if (!view || !scene) return undefined;
      const onScreen = toScreen(scene.camera, point);
      const label = carryLabels(scene, labels).find(({ box }) => contains(box, onScreen));
      const node = label?.dot.node ?? pick(scene, point);
      return node === undefined ? undefined : view.graph.ids[node];
    },
    stop: () => clearTimeout(restTimer),
  };
}
