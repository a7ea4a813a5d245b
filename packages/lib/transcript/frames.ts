export const SAMPLE_RATE = 16_000;
export const SAMPLES_PER_MS = SAMPLE_RATE / 1000;
export const FRAME_SAMPLES = 512;
export const FRAME_MS = FRAME_SAMPLES / SAMPLES_PER_MS;
export const FULL_SCALE = 32_768;

// Every seventh sample tells loudness well enough, and a phone's JavaScript is slow.
const STRIDE = 7;
const SILENCE_DB = -66;
const BACKGROUND_SHARE = 0.02;
const MARGIN_DB = 8;

/** The loudness (RMS) of each frame, from 0 to 1. */
export function frameLevels(samples: Int16Array): Float32Array {
  const levels = new Float32Array(Math.ceil(samples.length / FRAME_SAMPLES));
  return levels.map((_, frame) => {
    const from = frame * FRAME_SAMPLES;
    const to = Math.min(from + FRAME_SAMPLES, samples.length);
    let energy = 0;
    for (let at = from; at < to; at += STRIDE) energy += samples[at] * samples[at];
    return Math.sqrt(energy / Math.ceil((to - from) / STRIDE)) / FULL_SCALE;
  });
}

/**
 * Takes whatever rises above the background for a voice. That suits engines which themselves
 * stay quiet on noise and music: where nothing stands out, they get to hear it all.
 */
export function detectVoiceByLoudness(samples: Int16Array): Float32Array {
  const decibels = frameLevels(samples).map((level) => 20 * Math.log10(level + 1e-6));
  const sorted = decibels.slice().sort();
  const background = sorted[Math.floor(sorted.length * BACKGROUND_SHARE)];
  const margin = Math.min(MARGIN_DB, (sorted[sorted.length - 1] - background) / 4);
  const threshold = Math.max(SILENCE_DB, background + margin);
  const softness = Math.max(margin / 2, 0.5);
  return decibels.map((level) => 1 / (1 + Math.exp((threshold - level) / softness)));
}
