import { THUMBNAIL_FRAME_MS } from "@/packages/lib/imports/thumbnails";

/** Upright, whichever byte order its EXIF has. */
export async function decodePhoto(uri: string): Promise<ImageBitmap> {
  return createImageBitmap(await (await fetch(uri)).blob());
}

function until(video: HTMLVideoElement, event: "loadedmetadata" | "seeked"): Promise<unknown> {
  return new Promise((resolve, reject) => {
    video.addEventListener(event, resolve);
    video.addEventListener("error", () => reject(new Error(video.error?.message)));
  });
}

async function withVideo<Result>(uri: string, work: (video: HTMLVideoElement) => Promise<Result>) {
  const video = Object.assign(document.createElement("video"), { preload: "metadata", src: uri });
  try {
    await until(video, "loadedmetadata");
    return await work(video);
  } finally {
    video.removeAttribute("src");
    video.load();
  }
}

export function decodeFrame(uri: string): Promise<ImageBitmap> {
  return withVideo(uri, async (video) => {
    video.currentTime = THUMBNAIL_FRAME_MS / 1000;
    await until(video, "seeked");
    return createImageBitmap(video);
  });
}

export function durationOf(uri: string): Promise<number | null> {
  return withVideo(uri, async ({ duration }) =>
    Number.isFinite(duration) ? Math.round(duration * 1000) : null,
  );
}

function whitePage(width: number, height: number): OffscreenCanvasRenderingContext2D {
  const pen = new OffscreenCanvas(width, height).getContext("2d", { willReadFrequently: true })!;
  pen.fillStyle = "white";
  pen.fillRect(0, 0, width, height);
  return pen;
}

/** Draws the picture on white, scaled and turned clockwise, and frees it. */
export function redraw(picture: ImageBitmap, scale: number, degrees = 0): OffscreenCanvas {
  const [width, height] = [Math.ceil(picture.width * scale), Math.ceil(picture.height * scale)];
  const angle = (degrees * Math.PI) / 180;
  const span = (along: number, across: number) =>
    Math.round(along * Math.abs(Math.cos(angle)) + across * Math.abs(Math.sin(angle)));
  const pen = whitePage(span(width, height), span(height, width));
  const { canvas } = pen;
  pen.imageSmoothingQuality = "high";
  pen.translate(canvas.width / 2, canvas.height / 2);
  pen.rotate(angle);
  pen.drawImage(picture, -width / 2, -height / 2, width, height);
  picture.close();
  return canvas;
}

/** Applies a `Levelling`'s taper. A canvas has no perspective, so each column is scaled alone. */
export function untaper(
  source: OffscreenCanvas,
  taper: number,
  shorterSide: number,
): OffscreenCanvas {
  if (taper === 0) return source;
  const { width, height } = source;
  const shrink = 1 - Math.abs(taper);
  const scaleAt = (column: number) => shrink - ((2 * taper) / shorterSide) * (column - width / 2);
  const sourceOf = (column: number) => (column - width / 2) / scaleAt(column) + width / 2;
  const pen = whitePage(width, height);
  for (let column = 0; column < width; column++) {
    const [from, to] = [sourceOf(column), sourceOf(column + 1)];
    const drawn = height * Math.max(scaleAt(column), 0);
    pen.drawImage(source, from, 0, to - from, height, column, (height - drawn) / 2, 1, drawn);
  }
  return pen.canvas;
}
