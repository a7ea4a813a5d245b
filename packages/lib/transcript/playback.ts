import { createStore, type StoreApi } from "zustand/vanilla";

import type { Sentence } from "@/packages/types/speech";

import { clamp } from "../clamp";

export const SKIP_MS = 15_000;
const RATES = [1, 1.25, 1.5, 2, 0.75];
// A player may tell its old place a few more times before a seek has landed.
const STALE_REPORTS = 4;
const LANDED_WITHIN_MS = 700;

/** What an audio or video player does once it has loaded. */
export interface Transport {
  play(rate: number): void;
  pause(): void;
  seek(ms: number): void;
}

export interface PlaybackState {
  positionMs: number;
  durationMs: number;
  rate: number;
  isPlaying: boolean;
  hasFailed: boolean;
  /** How often the owner has chosen a place, as opposed to reaching it by listening. */
  jumps: number;
}

/** One memo's playback. It lives outside React, so that only what shows the position follows it. */
export interface Playback {
  state: StoreApi<PlaybackState>;
  play(): void;
  pause(): void;
  seek(ms: number): void;
  playFrom(ms: number): void;
  skip(ms: number): void;
  nextRate(): void;
  /** The player calls the rest. What was asked for before it had loaded is done now. */
  loaded(transport: Transport, durationMs: number): void;
  /** While it buffers, a player cannot say whether it is playing. */
  moved(positionMs: number, isPlaying: boolean | null): void;
  ended(): void;
  failed(): void;
  unloaded(): void;
}

export function createPlayback(knownDurationMs: number | null): Playback {
  const state = createStore<PlaybackState>(() => ({
    positionMs: 0,
    durationMs: knownDurationMs ?? 0,
    rate: 1,
    isPlaying: false,
    hasFailed: false,
    jumps: 0,
  }));
  const { getState: get, setState: set } = state;
  let transport: Transport | null = null;
  let staleReports = 0;

  function seek(ms: number): void {
    const { durationMs, jumps } = get();
    const positionMs = clamp(ms, 0, durationMs || Infinity);
    staleReports = STALE_REPORTS;
    set({ positionMs, jumps: jumps + 1 });
    transport?.seek(positionMs);
  }

  function play(): void {
    const { positionMs, durationMs, rate, hasFailed } = get();
    if (hasFailed) return;
    if (durationMs > 0 && positionMs >= durationMs) seek(0);
    set({ isPlaying: true });
    transport?.play(rate);
  }

  function pause(): void {
    set({ isPlaying: false });
    transport?.pause();
  }

  return {
    ...{ state, play, pause, seek },
    playFrom(ms) {
      seek(ms);
      play();
    },
    skip: (ms) => seek(get().positionMs + ms),
    nextRate() {
      set({ rate: RATES[(RATES.indexOf(get().rate) + 1) % RATES.length] });
      if (get().isPlaying) transport?.play(get().rate);
    },
    loaded(player, durationMs) {
      // A recording that was cut short states no length.
      if (durationMs > 0 && durationMs < Infinity) set({ durationMs });
      if (transport) return;
      transport = player;
      const { positionMs, isPlaying, rate } = get();
      if (positionMs > 0) player.seek(positionMs);
      if (isPlaying) player.play(rate);
    },
    moved(positionMs, isHeard) {
      if (!transport) return;
      const isPlaying = isHeard ?? get().isPlaying;
      const aheadMs = positionMs - get().positionMs;
      const isStale = staleReports > 0 && Math.abs(aheadMs) > LANDED_WITHIN_MS;
      staleReports = isStale ? staleReports - 1 : 0;
      // Landing a hair before a sentence must not light the one before it.
      const isJustShort = aheadMs < 0 && aheadMs >= -LANDED_WITHIN_MS;
      if (!isStale) set(isJustShort ? { isPlaying } : { isPlaying, positionMs });
    },
    ended() {
      if (get().isPlaying) pause();
      set({ positionMs: get().durationMs });
    },
    failed: () => set({ hasFailed: true, isPlaying: false }),
    unloaded: () => void (transport = null),
  };
}

/** The place of the sentence that playback has reached; -1 before it starts and after it ends. */
export function spokenAt(sentences: Sentence[], state: PlaybackState): number {
  const { positionMs, durationMs, isPlaying } = state;
  if (!isPlaying && (positionMs === 0 || positionMs === durationMs)) return -1;
  let [low, high] = [0, sentences.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (sentences[middle].startMs <= positionMs) low = middle + 1;
    else high = middle;
  }
  return low - 1;
}
