export const WAVEFORM_LEVELS = 200;

/** Exactly `count` levels, each the mean of its share; fewer are stretched. */
export function resampleLevels(levels: ArrayLike<number>, count: number): number[] {
  return Array.from({ length: count }, (_, place) => {
    const from = Math.floor((place * levels.length) / count);
    const to = Math.max(Math.floor(((place + 1) * levels.length) / count), from + 1);
    let sum = 0;
    for (let at = from; at < to; at++) sum += levels[at] ?? 0;
    return sum / (to - from);
  });
}

/** The value for `assets.waveform`, from evenly spaced levels of any number, each 0 or more. */
export function encodeWaveform(levels: ArrayLike<number>): string | null {
  if (levels.length === 0) return null;
  const reduced = resampleLevels(levels, Math.min(levels.length, WAVEFORM_LEVELS));
  const loudest = Math.max(...reduced) || 1;
  return JSON.stringify(reduced.map((level) => Math.round((level / loudest) * 100) / 100));
}
