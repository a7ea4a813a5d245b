import { createStore, type StoreApi } from "zustand/vanilla";

import { MAX_RECORDING_MS } from "@/packages/constants/limits";
import type { MicrophoneReading, Take, TakeEnd } from "@/packages/types/recorder";

import type { Core } from "../core";
import { explain, isStorageFull, Refusal, STORAGE_FULL } from "../errors";
import { takeTurns } from "../turns";
import {
  dropRecording,
  gatherRecordings,
  noteRecording,
  readUnsavedRecordings,
  recoverRecording,
  saveRecording,
  type UnsavedRecording,
} from "./recording-files";
import { longestRecordingMs } from "./recording-limits";
import { createMeter, READ_EVERY_MS, type MeterState } from "./recording-meter";

/** "paused" is the owner's choice. "interrupted" is the system's, as during a call, and ends with it. */
export type ActivePhase = "starting" | "recording" | "paused" | "interrupted" | "saving";
export type RecordingPhase = ActivePhase | "idle" | "denied" | "failed";

export interface RecordingState {
  phase: RecordingPhase;
  /** Why it failed to start. */
  problem: string;
  worksInBackground: boolean;
  /** What happened unasked, and the owner has not been told yet. */
  news: string | null;
}

type Watchable<State> = Omit<StoreApi<State>, "setState">;

/** The one recording under way. It belongs to the notebook, so it outlives every screen. */
export interface Recording {
  state: Watchable<RecordingState>;
  /** Changes ten times a second. */
  meter: Watchable<MeterState>;
  /** Resolves once what earlier launches left unsaved has been dealt with. */
  recovery: Promise<void>;
  /** Gives the news to its first caller only. */
  takeNews(): string | null;
  /** A denial or failure shows in `state`. */
  start(): Promise<void>;
  pause(): Promise<void>;
  resume(): Promise<void>;
  /** Gives the new memory's id. Where a recording ends without one, the news says why. */
  stop(): Promise<string | null>;
  discard(): Promise<void>;
  /** Also drops audio that waits for a later launch, for Delete all data. */
  discardAll(): Promise<void>;
  close(): Promise<void>;
}

const SHORTEST_ALLOWANCE_MS = 10_000;
const STORAGE_CHECK_MS = 5000;

const NEWS = {
  timeLimit: "Recording stopped at the two-hour limit.",
  storage: "Storage is full, so recording stopped.",
  stopped: "Recording stopped.",
  broken: "The microphone was cut off, so recording stopped.",
  saved: "The memo is saved.",
  savedLater: "The audio is safe, and will be added the next time Wrenkeep opens.",
  empty: "Nothing was recorded.",
  recovered: "An unfinished recording was saved to your Timeline.",
};

const limitNews = (limitMs: number) => (limitMs < MAX_RECORDING_MS ? NEWS.storage : NEWS.timeLimit);

const unsavedNews = (error: unknown) =>
  `${isStorageFull(error) ? "Storage is full. Free some space." : "A recording couldn’t be saved yet."} ${NEWS.savedLater}`;

function endNews(end: TakeEnd, limitMs: number): string {
  if (end === "maxBytes") return limitNews(limitMs);
  if (end === "stopped") return NEWS.stopped;
  return isStorageFull(end) ? NEWS.storage : NEWS.broken;
}

export async function openRecording(core: Core): Promise<Recording> {
  const { device } = core;
  const meter = createMeter();
  const state = createStore<RecordingState>(() => ({
    phase: "idle",
    problem: "",
    worksInBackground: true,
    news: null,
  }));
  const isIn = (...phases: RecordingPhase[]) => phases.includes(state.getState().phase);
  let live: { take: Take; unsaved: UnsavedRecording; checkedAtMs: number } | undefined;

  /** One command at a time, so that a double tap or a Stop during Start finds a settled state. */
  const inTurn = takeTurns();

  async function recover(): Promise<void> {
    // Only the gathering holds a new recording back. What it misses waits for the next launch.
    for (const unsaved of await inTurn(() => gatherRecordings(core)).catch(() => [])) {
      await recoverRecording(core, unsaved).then(
        (memoryId) => memoryId && state.setState({ news: NEWS.recovered }),
        (error: unknown) => state.setState({ news: unsavedNews(error) }),
      );
    }
  }

  async function checkLimit(elapsedMs: number): Promise<void> {
    const limitMs = await longestRecordingMs(device, elapsedMs).catch(() => MAX_RECORDING_MS);
    if (elapsedMs >= limitMs) await inTurn(() => finish(limitNews(limitMs)));
  }

  function onReading(reading: MicrophoneReading): void {
    if (!live || isIn("starting")) return;
    const { isCapturing, elapsedMs } = reading;
    if (isIn("paused")) {
      // The system resumes every recorder after an interruption, also one that the owner paused.
      if (isCapturing) live.take.pause();
      return;
    }
    const phase = isCapturing ? "recording" : "interrupted";
    if (!isIn(phase)) state.setState({ phase });
    if (isCapturing) meter.add(reading);
    if (elapsedMs >= Math.min(live.checkedAtMs + STORAGE_CHECK_MS, MAX_RECORDING_MS)) {
      live.checkedAtMs = elapsedMs;
      void checkLimit(elapsedMs);
    }
  }

  async function begin(): Promise<void> {
    core.gate.refuseIfErasing();
    const limitMs = await longestRecordingMs(device, 0);
    if (limitMs < SHORTEST_ALLOWANCE_MS) throw new Refusal(STORAGE_FULL);
    const take = await device.recorder.prepare({
      maxBytes: Math.floor((limitMs / 1000) * device.recorder.raw.bytesPerSecond),
      readEveryMs: READ_EVERY_MS,
      onReading,
      onEnd: (end) => void inTurn(() => finish(endNews(end, limitMs))),
    });
    if (!take) return state.setState({ phase: "denied" });

    let unsaved: UnsavedRecording | undefined;
    try {
      unsaved = await noteRecording(core, take.path);
      // Before the microphone opens, since iOS mutes haptics while it records.
      device.system.haptic("medium");
      await take.record();
    } catch (error) {
      await Promise.allSettled([take.stop()]);
      await (unsaved ? dropRecording(core, unsaved) : device.files.remove(take.path));
      throw error;
    }
    live = { take, unsaved, checkedAtMs: 0 };
    state.setState({ phase: "recording", worksInBackground: take.worksInBackground });
  }

  async function closeTake({ take, unsaved }: NonNullable<typeof live>) {
    live = undefined;
    // What has been written is good even if the recorder fails as it stops.
    await Promise.allSettled([take.stop()]);
    return unsaved;
  }

  async function finish(cause?: string): Promise<string | null> {
    if (!live) return null;
    state.setState({ phase: "saving" });
    try {
      const memoryId = await saveRecording(core, await closeTake(live), meter.waveform);
      if (memoryId) device.system.haptic("success");
      const outcome = memoryId ? NEWS.saved : NEWS.empty;
      if (cause || !memoryId) state.setState({ news: cause ? `${cause} ${outcome}` : outcome });
      return memoryId;
    } catch (error) {
      state.setState({ news: unsavedNews(error) });
      return null;
    } finally {
      state.setState({ phase: "idle" });
    }
  }

  async function discard(): Promise<void> {
    if (!live) return;
    state.setState({ phase: "idle" });
    await dropRecording(core, await closeTake(live));
  }

  const recovery = recover();

  return {
    state,
    meter: meter.store,
    recovery,
    takeNews() {
      const { news } = state.getState();
      if (news) state.setState({ news: null });
      return news;
    },
    async start() {
      if (!isIn("idle", "denied", "failed")) return;
      meter.reset();
      state.setState({ phase: "starting" });
      await inTurn(begin).catch((error: unknown) =>
        state.setState({ phase: "failed", problem: explain(error) }),
      );
    },
    pause: () =>
      inTurn(async () => {
        if (!live) return;
        live.take.pause();
        state.setState({ phase: "paused" });
      }),
    resume: () =>
      inTurn(async () => {
        if (!live) return;
        await live.take.record();
        state.setState({ phase: "recording" });
      }),
    stop: () => inTurn(() => finish()),
    discard: () => inTurn(discard),
    discardAll: () =>
      inTurn(async () => {
        await Promise.all([discard(), recovery]);
        for (const unsaved of await readUnsavedRecordings(core)) await dropRecording(core, unsaved);
      }),
    close: async () => void (await Promise.all([inTurn(() => finish()), recovery])),
  };
}
