import { createStore, type StoreApi } from "zustand/vanilla";

import type { MicrophoneReading } from "@/packages/types/recorder";

import { clamp } from "../clamp";
import { encodeWaveform } from "../transcript/waveform";

export const READ_EVERY_MS = 100;
export const RECENT_LEVELS = 90;

const QUIET_ROOM_DB = -55;
const LOUD_VOICE_DB = -13;
const LEAST_METERED_SHARE = 0.9;
// A busy device misses a few readings in a row; one with its screen off misses them all.
const MAX_MISSED_READINGS = 20;

export interface MeterState {
  elapsedMs: number;
  /** The latest levels, from 0 to 1, the newest first. */
  recent: number[];
  /** How many levels there have been. */
  count: number;
}

interface Meter {
  store: StoreApi<MeterState>;
  add(reading: MicrophoneReading): void;
  /** Null where too much of that length went unmetered for a true picture. */
  waveform(durationMs: number): string | null;
  reset(): void;
}

function levelOf(decibels: number): number {
  const share = (decibels - QUIET_ROOM_DB) / (LOUD_VOICE_DB - QUIET_ROOM_DB);
  // Squared, since on a plain decibel scale all speech is about equally tall.
  return clamp(share, 0, 1) ** 2;
}

export function createMeter(): Meter {
  const store = createStore<MeterState>(() => ({ elapsedMs: 0, recent: [], count: 0 }));
  let levels: number[] = [];
  let unmetered = 0;

  return {
    store,
    add({ elapsedMs, decibels }) {
      const due = Math.round(elapsedMs / READ_EVERY_MS) - levels.length;
      const isGap = due > MAX_MISSED_READINGS;
      if (isGap) unmetered += due;
      for (let added = 0; added < due; added++) levels.push(isGap ? 0 : levelOf(decibels));
      store.setState(({ recent, count }) => ({
        elapsedMs,
        recent: [levelOf(decibels), ...recent].slice(0, RECENT_LEVELS),
        count: count + 1,
      }));
    },
    waveform: (durationMs) =>
      (levels.length - unmetered) * READ_EVERY_MS < durationMs * LEAST_METERED_SHARE
        ? null
        : encodeWaveform(levels),
    reset() {
      levels = [];
      unmetered = 0;
      store.setState(store.getInitialState());
    },
  };
}
