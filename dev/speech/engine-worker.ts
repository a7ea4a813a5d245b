import { expose } from "comlink";

import type { Speech } from "@/packages/types/speech";

import { loadMoonshine } from "./moonshine";
import { loadSilero } from "./silero";

export type Engine = Pick<Speech, "detectVoice" | "recognize">;

let silero: Engine["detectVoice"] | undefined;
let moonshine: Engine["recognize"] | undefined;

expose({
  detectVoice: async (samples) => (silero ??= await loadSilero())(samples),
  recognize: async (...window) => (moonshine ??= await loadMoonshine())(...window),
} satisfies Engine);
