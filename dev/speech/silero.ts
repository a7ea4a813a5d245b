import type { Tensor as Values } from "onnxruntime-web";

import { FRAME_SAMPLES, SAMPLE_RATE } from "@/packages/lib/transcript/frames";
import type { Speech } from "@/packages/types/speech";

import { toModelInput } from "./gain";
import { openModel, Tensor } from "./onnx";

// The model wants the end of the previous frame in front of each one.
const LEAD_SAMPLES = 64;

/** Silero tells a voice from music and noise, for which Moonshine would invent words. */
export async function loadSilero(): Promise<Speech["detectVoice"]> {
  const model = await openModel("silero");
  const sr = new Tensor("int64", [SAMPLE_RATE]);

  return async (samples) => {
    const voice = new Float32Array(Math.ceil(samples.length / FRAME_SAMPLES));
    const sound = new Float32Array(LEAD_SAMPLES + voice.length * FRAME_SAMPLES);
    sound.set(toModelInput(samples), LEAD_SAMPLES);
    let state: Values = new Tensor(new Float32Array(2 * 128), [2, 1, 128]);
    for (let frame = 0; frame < voice.length; frame++) {
      const from = frame * FRAME_SAMPLES;
      const piece = sound.subarray(from, from + LEAD_SAMPLES + FRAME_SAMPLES);
      const result = await model.run({ input: new Tensor(piece, [1, piece.length]), state, sr });
      voice[frame] = Number(result.output.data[0]);
      state = result.stateN;
    }
    return voice;
  };
}
