import type { Models } from "@/packages/types/models";

/** `begin` starts something that calls back later, and returns the way to call it off. */
function waitFor(signal: AbortSignal, begin: (done: () => void) => () => void): Promise<void> {
  return new Promise((resolve) => {
    if (signal.aborted) return resolve();
    const callOff = begin(finish);
    function finish(): void {
      callOff();
      signal.removeEventListener("abort", finish);
      resolve();
    }
    signal.addEventListener("abort", finish);
  });
}

// Each of these also ends, without an error, as soon as its signal fires.

export function pause(ms: number, signal: AbortSignal): Promise<void> {
  return waitFor(signal, (done) => {
    const timer = setTimeout(done, ms);
    return () => clearTimeout(timer);
  });
}

export function untilOnline(models: Models, signal: AbortSignal): Promise<void> {
  return waitFor(signal, (done) => models.watchConnection((isOnline) => isOnline && done()));
}

export function untilAborted(signal: AbortSignal): Promise<void> {
  return waitFor(signal, () => () => undefined);
}
