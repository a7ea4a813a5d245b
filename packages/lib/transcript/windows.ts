import type { TimeSpan } from "@/packages/types/speech";

import { FRAME_MS } from "./frames";

/** A piece of sound for the engine: its voiced stretches, with a little room at each end. */
export interface SpeechWindow extends TimeSpan {
  voiced: TimeSpan[];
  /** It was cut for its length, so its last sentence may go on in the next. */
  runsOn: boolean;
}

// A voice must be likely to begin, and unlikely to end.
const VOICE_BEGINS = 0.5;
const VOICE_ENDS = 0.35;
const CLOSING_PAUSE_MS = 700;
// Shorter than any word: a click or a knock.
const MIN_VOICE_MS = 4 * FRAME_MS;
const MARGIN_MS = 8 * FRAME_MS;
export const MAX_WINDOW_MS = 20_000;

const lengthOf = ({ startMs, endMs }: TimeSpan) => endMs - startMs;
const spanOf = (stretches: TimeSpan[]): TimeSpan => ({
  startMs: stretches[0].startMs,
  endMs: stretches[stretches.length - 1].endMs,
});

export function totalLength(spans: TimeSpan[]): number {
  return spans.reduce((sum, span) => sum + lengthOf(span), 0);
}

/** The voiced stretches, grouped wherever no long pause parts them. */
function findUtterances(voice: Float32Array): TimeSpan[][] {
  const utterances: TimeSpan[][] = [];
  let last: TimeSpan = { startMs: -Infinity, endMs: -Infinity };
  voice.forEach((chance, frame) => {
    const startMs = frame * FRAME_MS;
    const pauseMs = startMs - last.endMs;
    if (pauseMs === 0 && chance >= VOICE_ENDS) last.endMs += FRAME_MS;
    else if (chance >= VOICE_BEGINS) {
      last = { startMs, endMs: startMs + FRAME_MS };
      if (pauseMs >= CLOSING_PAUSE_MS) utterances.push([]);
      utterances[utterances.length - 1].push(last);
    }
  });
  return utterances.filter((stretches) => totalLength(stretches) >= MIN_VOICE_MS);
}

/** The frame edge with the least voice around it, which is the middle of the longest pause. */
function quietestMoment(voice: Float32Array, fromMs: number, toMs: number): number {
  const reach = Math.floor(CLOSING_PAUSE_MS / FRAME_MS / 2);
  let best = { edge: 0, voice: Infinity };
  for (let edge = Math.ceil(fromMs / FRAME_MS); edge <= toMs / FRAME_MS; edge++) {
    let near = 0;
    for (let step = 1; step <= reach; step++) {
      near += (voice[edge - step] + voice[edge + step - 1]) / step;
    }
    if (near <= best.voice) best = { edge, voice: near };
  }
  return best.edge * FRAME_MS;
}

/** Cuts sound into windows at its pauses, in order and without overlap. Silence is left out. */
export function cutWindows(voice: Float32Array): SpeechWindow[] {
  return findUtterances(voice).flatMap((stretches) => {
    const whole = spanOf(stretches);
    const lastMs = Math.min(whole.endMs + MARGIN_MS, voice.length * FRAME_MS);
    const shortest = MAX_WINDOW_MS / 4;
    const windows: SpeechWindow[] = [];
    let endMs = Math.max(whole.startMs - MARGIN_MS, 0);
    while (endMs < lastMs) {
      const startMs = endMs;
      const runsOn = lastMs - startMs > MAX_WINDOW_MS;
      const latestCut = Math.min(startMs + MAX_WINDOW_MS, lastMs - shortest);
      endMs = runsOn ? quietestMoment(voice, startMs + shortest, latestCut) : lastMs;
      const voiced = stretches
        .map((stretch) => ({
          startMs: Math.max(stretch.startMs, startMs),
          endMs: Math.min(stretch.endMs, endMs),
        }))
        .filter((stretch) => lengthOf(stretch) > 0);
      windows.push({ startMs, endMs, voiced, runsOn });
    }
    return windows;
  });
}

/** Where the sound that follows could still change the windows, were it cut along with them. */
export function unsettledFrom(windows: SpeechWindow[], lengthMs: number): number {
  const tailMs = lengthMs - Math.ceil(CLOSING_PAUSE_MS / FRAME_MS) * FRAME_MS;
  const open = windows.find(({ endMs }) => endMs > tailMs);
  return Math.min(open?.startMs ?? tailMs, tailMs);
}
