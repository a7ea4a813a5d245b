import type { Worker } from "tesseract.js";

import { TESSERACT_SURE_FROM, tesseractSettings } from "@/packages/lib/imports/tesseract";
import type { TextEngine } from "@/packages/types/media";

import { decodePhoto, redraw, untaper } from "./pictures";

async function startTesseract(): Promise<Worker> {
  const { createWorker, OEM } = await import("tesseract.js");
  return createWorker("eng", OEM.LSTM_ONLY, {
    workerPath: "/vendor/tesseract/worker.min.js",
    corePath: "/vendor/tesseract/core.wasm.js",
    langPath: "/vendor/tesseract",
    cacheMethod: "none",
    // Without a handler it throws each error a second time, where nothing can catch it.
    errorHandler: () => {},
  });
}

export function createBrowserTextEngine(): TextEngine {
  let started: Promise<Worker> | undefined;
  return {
    sureFrom: TESSERACT_SURE_FROM,
    async sketch(uri, side) {
      const photo = await decodePhoto(uri);
      const small = redraw(photo, side / Math.min(photo.width, photo.height));
      const [left, top] = [(small.width - side) / 2, (small.height - side) / 2];
      const { data } = small.getContext("2d")!.getImageData(left, top, side, side);
      return new Uint8Array(side * side).map((_, at) => data[at * 4 + 1]);
    },
    async read(uri, view) {
      const [tesseract, photo] = await Promise.all([
        (started ??= startTesseract()),
        decodePhoto(uri),
      ]);
      const scale = Math.min(Math.sqrt(view.maxPixels / photo.width / photo.height), 1);
      const shorterSide = Math.min(photo.width, photo.height) * scale;
      const page = untaper(redraw(photo, scale, view.degrees), view.taper, shorterSide);
      // It would print its remarks on each page as errors.
      await tesseract.setParameters({ ...tesseractSettings(view), debug_file: "/dev/null" });
      const { data } = await tesseract.recognize(page, {}, { blocks: true });
      return (data.blocks ?? [])
        .flatMap(({ paragraphs }) => paragraphs)
        .flatMap(({ lines }) => [...lines.map(({ words }) => words), []])
        .map((words) =>
          words.map(({ text, confidence }) => ({ text, confidence: confidence / 100 })),
        );
    },
  };
}
