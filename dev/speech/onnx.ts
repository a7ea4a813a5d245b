import type { InferenceSession } from "onnxruntime-web";

declare const self: { importScripts(url: string): void; ort: typeof import("onnxruntime-web") };

const FOLDER = "/vendor/speech/";

// Its script loads its own wasm with a computed import(), which Metro cannot bundle.
self.importScripts(`${FOLDER}ort.wasm.min.js`);
self.ort.env.wasm.wasmPaths = FOLDER;
self.ort.env.wasm.numThreads = 1;

export const { Tensor } = self.ort;

export function openModel(name: string): Promise<InferenceSession> {
  return self.ort.InferenceSession.create(`${FOLDER}${name}.onnx`, {
    logSeverityLevel: 3,
    // Lets it unpack quantised constants once, not for every token.
    extra: { session: { disable_quant_qdq: "1" } },
  });
}
