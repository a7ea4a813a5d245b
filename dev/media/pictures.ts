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

/** Draws the picture on white, scaled and turned clockwise, and frees it. */
export function redraw(picture: ImageBitmap, scale: number, degrees = 0): OffscreenCanvas {
  const [width, height] = [Math.ceil(picture.width * scale), Math.ceil(picture.height * scale)];
  const angle = (degrees * Math.PI) / 180;
  const span = (along: number, across: number) =>
    Math.round(along * Math.abs(Math.cos(angle)) + across * Math.abs(Math.sin(angle)));
  const canvas = new OffscreenCanvas(span(width, height), span(height, width));
  const pen = canvas.getContext("2d", { willReadFrequently: true })!;
  pen.fillStyle = "white";
  pen.fillRect(0, 0, canvas.width, canvas.height);
  pen.imageSmoothingQuality = "high";
  pen.translate(canvas.width / 2, canvas.height / 2);
  pen.rotate(angle);
  pen.drawImage(picture, -width / 2, -height / 2, width, height);
  picture.close();
  return canvas;
}
