export const WAVEFORM_LEVELS = 200;

/** Exactly `count` levels, each the mean of its share, and the loudest of them 1. */
function resampleLevels(levels: ArrayLike<number>, count: number): number[] {
  const means = Array.from({ length: count }, (_, place) => {
    const from = Math.floor((place * levels.length) / count);
    const to = Math.max(Math.floor(((place + 1) * levels.length) / count), from + 1);
    let sum = 0;
    for (let at = from; at < to; at++) sum += levels[at] || 0;
    return sum / (to - from);
  });
  const loudest = Math.max(...means) || 1;
  return means.map((level) => Math.round((level / loudest) * 100) / 100);
}

/** The value for `assets.waveform`, from evenly spaced levels of any number, each 0 or more. */
export function encodeWaveform(levels: ArrayLike<number>): string | null {
  if (levels.length === 0) return null;
  return JSON.stringify(resampleLevels(levels, Math.min(levels.length, WAVEFORM_LEVELS)));
}

/** A stored waveform as so many bars; flat where there is none yet. */
export function waveformBars(waveform: string | null, count: number): number[] {
  return resampleLevels(JSON.parse(waveform ?? "[]"), count);
}
