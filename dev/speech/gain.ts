import { FULL_SCALE } from "@/packages/lib/transcript/frames";

const PEAK = 0.7;
// Any more, and the hiss of a silent room would start to sound like something.
const MAX_GAIN = 20;

/** Samples as the models take them: floats, with a quiet recording turned up. */
export function toModelInput(samples: Int16Array): Float32Array {
  const peak = samples.reduce((loudest, sample) => Math.max(loudest, Math.abs(sample)), 1);
  const scale = Math.min(PEAK / peak, MAX_GAIN / FULL_SCALE);
  return new Float32Array(samples).map((sample) => sample * scale);
}
