import { breathe } from "../breathe";

const SLICE_MS = 16;
const STEPS_PER_LOOK_AT_CLOCK = 32;

/** Calls `step` with 0 to `count - 1`. */
export type SlicedLoop = (count: number, step: (index: number) => void) => Promise<void>;

/** Makes a loop that pauses between slices. Its runs share one clock. */
export function createSlicedLoop(): SlicedLoop {
  let pauseAt = performance.now() + SLICE_MS;

  // Kept out of the async function, whose locals Hermes reads more slowly.
  function runSlice(from: number, count: number, step: (index: number) => void): number {
    let next = from;
    while (next < count && performance.now() < pauseAt) {
      const end = Math.min(next + STEPS_PER_LOOK_AT_CLOCK, count);
      while (next < end) step(next++);
    }
    return next;
  }

  return async (count, step) => {
    for (let next = runSlice(0, count, step); next < count; next = runSlice(next, count, step)) {
      await breathe();
      pauseAt = performance.now() + SLICE_MS;
    }
  };
}
