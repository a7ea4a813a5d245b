import { expect, test, vi } from "vitest";

import { MAX_RECORDING_MS } from "@/packages/constants/limits";
import { openTestNotebook, relaunch } from "@/test/fakes/device";

import { changeSettings } from "../settings";

const FULL_DISK = new Error("SQLITE_FULL: database or disk is full");
const forever = () => new Promise(() => {});

async function startRecording(arrange = (_device) => {}) {
  const notebook = await openTestNotebook();
  await notebook.jobs.stop();
  arrange(notebook.device);
  await notebook.recording.start();
  return { notebook, recording: notebook.recording, ...notebook.device };
}

async function reopen(killed) {
  const notebook = await relaunch(killed);
  await notebook.recording.recovery;
  return notebook;
}

const phaseOf = (recording) => recording.state.getState().phase;
const ended = (recording) => vi.waitFor(() => expect(phaseOf(recording)).toBe("idle"));

/** The memos, once it is sure that their files, and no others, are stored. */
async function memos({ db, device }) {
  const rows = await db.all(
    "SELECT * FROM assets JOIN memories ON memories.id = memoryId ORDER BY capturedAt",
  );
  const sizes = [...device.files.stored].map(([path, bytes]) => [path, bytes.length]);
  expect(sizes.sort()).toEqual(rows.map((row) => [row.localPath, row.sizeBytes]).sort());
  expect(await db.all("SELECT * FROM recordings")).toEqual([]);
  return rows;
}

test("Stop saves a queued memo with its waveform, dated when it began", async () => {
  const began = Date.UTC(2026, 4, 9, 14, 59);
  const { notebook, recording, recorder, system } = await startRecording(({ system }) =>
    Object.assign(system.clock, { now: began, utcOffsetMinutes: 540 }),
  );
  for (let step = 0; step < 400; step++) await recorder.speak(100, step < 200 ? -Infinity : -10);
  Object.assign(system.clock, { now: began + 3_600_000, utcOffsetMinutes: 0 });
  const id = await recording.stop();

  const [memo] = await memos(notebook);
  expect(memo).toMatchObject({ id, type: "audio", status: "queued", utcOffsetMinutes: 540 });
  expect(memo).toMatchObject({ mimeType: "audio/mp4", durationMs: 40_000 });
  expect(memo.capturedAt - began).toBeLessThan(100);
  expect(JSON.parse(memo.waveform)).toEqual([...Array(100).fill(0), ...Array(100).fill(1)]);
  expect(recording.takeNews()).toBeNull();
});

test("with auto-transcribe off the memo is ready at once", async () => {
  const { notebook, recording, recorder } = await startRecording();
  await changeSettings(notebook, { autoTranscribe: false });
  await recorder.speak(1000);
  await recording.stop();
  expect(await memos(notebook)).toMatchObject([{ status: "ready" }]);
});

test("recording: 90 s, killed and reopened, is a 90 s memo, and that is said once", async () => {
  const { notebook: killed, recorder } = await startRecording();
  await recorder.speak(90_000);

  const notebook = await reopen(killed);
  expect(await memos(notebook)).toMatchObject([{ durationMs: 90_000, mimeType: "audio/mp4" }]);
  expect(notebook.recording.takeNews()).toContain("unfinished recording was saved");
  expect(notebook.recording.takeNews()).toBeNull();
  expect(await memos(await reopen(notebook))).toHaveLength(1);
});

test("recording: locked at 10 s of 30, it keeps all 30 s and draws no false waveform", async () => {
  const { notebook, recording, recorder } = await startRecording();
  for (let second = 0; second < 10; second++) await recorder.speak(1000);
  await recorder.speakUnmetered(19_900);
  await recorder.speak(100);
  await recording.stop();
  expect(await memos(notebook)).toMatchObject([{ durationMs: 30_000, waveform: null }]);
});

test("recording: paused, it is still paused after the system resumes the recorder", async () => {
  const { notebook, recording, recorder } = await startRecording();
  await recorder.speak(5000);
  await recording.pause();
  recorder.take.isCapturing = true;
  await recorder.speak(0);
  await recorder.speak(60_000);
  expect(phaseOf(recording)).toBe("paused");

  await recording.resume();
  await recorder.speak(7000);
  await recording.stop();
  expect(await memos(notebook)).toMatchObject([{ durationMs: 12_000 }]);
});

test("a call interrupts the recording, which goes on after it", async () => {
  const { notebook, recording, recorder } = await startRecording();
  await recorder.speak(2000);
  recorder.take.isCapturing = false;
  await recorder.speak(30_000);
  expect(phaseOf(recording)).toBe("interrupted");
  recorder.take.isCapturing = true;
  await recorder.speak(1000);
  expect(phaseOf(recording)).toBe("recording");
  await recording.stop();
  expect(await memos(notebook)).toMatchObject([{ durationMs: 3000 }]);
});

test("double taps on Start and Stop make one memo", async () => {
  const notebook = await openTestNotebook();
  const { recording, device } = notebook;
  await Promise.all([recording.start(), recording.start()]);
  await device.recorder.speak(1000);
  await Promise.all([recording.stop(), recording.stop(), recording.discard()]);
  expect(await memos(notebook)).toHaveLength(1);
});

test.each(["discard", "stop"])("%s with nothing to keep leaves nothing behind", async (command) => {
  const { notebook, recording, recorder } = await startRecording();
  await recorder.speak(command === "discard" ? 4000 : 0);
  await recording[command]();
  expect(recorder.take).toBeUndefined();
  expect(await memos(notebook)).toEqual([]);
  expect(recording.takeNews()).toBe(command === "stop" ? "Nothing was recorded." : null);
});

test.each([
  ["in sight", "speak", MAX_RECORDING_MS],
  ["with the screen off", "speakUnmetered", MAX_RECORDING_MS + 60_000],
])("it stops and saves at two hours, %s", async (_, speak, ms) => {
  const { notebook, recording, recorder } = await startRecording();
  await recorder[speak](ms);
  await ended(recording);
  expect(recording.takeNews()).toBe("Recording stopped at the two-hour limit. The memo is saved.");
  expect(await memos(notebook)).toMatchObject([{ durationMs: MAX_RECORDING_MS }]);
});

test("when storage runs low it stops while there is room to package the audio", async () => {
  const { notebook, recording, recorder, files } = await startRecording();
  await recorder.speak(60_000);
  files.capacityBytes = 10_100_000;
  await recorder.speak(5000);
  await ended(recording);
  expect(recording.takeNews()).toBe("Storage is full, so recording stopped. The memo is saved.");
  expect(await memos(notebook)).toMatchObject([{ durationMs: 65_000, mimeType: "audio/mp4" }]);
});

test("when storage runs out at once, the part that fitted is saved as it is", async () => {
  const { notebook, recording, recorder, files } = await startRecording();
  files.capacityBytes = 2500;
  await recorder.speak(3000);
  await ended(recording);
  expect(recording.takeNews()).toBe("Storage is full, so recording stopped. The memo is saved.");
  expect(await memos(notebook)).toMatchObject([{ durationMs: 2500, mimeType: "audio/aac" }]);
});

async function stopWithNoRoomForRows() {
  const started = await startRecording();
  await started.recorder.speak(8000);
  vi.spyOn(started.notebook.db, "write").mockRejectedValueOnce(FULL_DISK);
  expect(await started.recording.stop()).toBeNull();
  return started;
}

test("audio whose rows cannot be written outlasts other recordings and is saved at a launch", async () => {
  const { notebook, recording, recorder } = await stopWithNoRoomForRows();
  expect(recording.takeNews()).toMatch(/^Storage is full.*The audio is safe/);
  await recording.start();
  await recorder.speak(1000);
  await recording.discard();
  expect(await memos(await reopen(notebook))).toMatchObject([{ durationMs: 8000 }]);
});

test("deleting all data also drops audio that waits for a launch", async () => {
  const { notebook, recording, recorder } = await stopWithNoRoomForRows();
  await recording.start();
  await recorder.speak(1000);
  await recording.discardAll();
  expect(await memos(notebook)).toEqual([]);
});

test("a microphone that fails midway, even to stop, leaves what it heard", async () => {
  const { notebook, recording, recorder } = await startRecording(({ recorder }) => {
    const { prepare } = recorder;
    const stop = () => Promise.reject(new Error("stop failed"));
    recorder.prepare = async (request) => ({ ...(await prepare(request)), stop });
  });
  await recorder.speak(3000);
  recorder.take.onEnd(new Error("The media server has crashed"));
  await ended(recording);
  expect(recording.takeNews()).toMatch(/microphone was cut off.*saved/);
  expect(await memos(notebook)).toMatchObject([{ durationMs: 3000 }]);
});

test("a denial or a full disk is shown, and starting works once it is mended", async () => {
  const { notebook, recording, recorder, files } = await startRecording(
    ({ recorder }) => (recorder.isMicrophoneAllowed = false),
  );
  expect(phaseOf(recording)).toBe("denied");
  const refusal = { phase: "failed", problem: expect.stringContaining("Storage is full") };

  recorder.isMicrophoneAllowed = true;
  files.capacityBytes = 1_000_000;
  await recording.start();
  expect(recording.state.getState()).toMatchObject(refusal);

  files.capacityBytes = 64e9;
  vi.spyOn(notebook.db, "write").mockRejectedValueOnce(FULL_DISK);
  await recording.start();
  expect(recording.state.getState()).toMatchObject(refusal);
  expect(recorder.take).toBeUndefined();
  expect(await memos(notebook)).toEqual([]);

  await recording.start();
  expect(phaseOf(recording)).toBe("recording");
});

test("a slow recovery holds back neither the launch nor a new recording", async () => {
  const { notebook: killed, recorder } = await startRecording();
  await recorder.speak(9000);
  let letGo;
  const held = new Promise((resolve) => (letGo = resolve));
  const { repackage } = recorder;
  const slow = vi
    .spyOn(recorder, "repackage")
    .mockImplementationOnce((from, to) => held.then(() => repackage(from, to)));

  const notebook = await relaunch(killed);
  await vi.waitFor(() => expect(slow).toHaveBeenCalled());
  await notebook.recording.start();
  await recorder.speak(2000);
  await notebook.recording.stop();
  letGo();
  await notebook.recording.recovery;
  expect(await memos(notebook)).toMatchObject([{ durationMs: 9000 }, { durationMs: 2000 }]);
});

test("a file that ends the app each time it is repackaged is kept raw", async () => {
  let { notebook, recorder } = await startRecording();
  await recorder.speak(9000);
  const repackage = vi.spyOn(recorder, "repackage").mockImplementation(forever);
  for (const launches of [1, 2]) {
    notebook = await relaunch(notebook);
    await vi.waitFor(() => expect(repackage).toHaveBeenCalledTimes(launches));
  }
  notebook = await reopen(notebook);
  expect(await memos(notebook)).toMatchObject([{ durationMs: 9000, mimeType: "audio/aac" }]);
});

/** Lets so many calls to storage through. Later ones never answer, as after a kill, or the next one fails. */
function breakAfter({ files, sql }, calls, fault) {
  const targets = ["append", "copyIn", "move", "remove"].map((name) => [files, name]);
  const broken = { isReached: false };
  broken.killed = new Promise((kill) => {
    for (const [target, name] of [...targets, [sql, "query"]]) {
      const real = target[name];
      vi.spyOn(target, name).mockImplementation((...given) => {
        if (calls-- > 0 || (broken.isReached && fault === "full disk")) return real(...given);
        broken.isReached = true;
        if (fault === "full disk") return Promise.reject(FULL_DISK);
        kill();
        return forever();
      });
    }
  });
  return broken;
}

test.each(["kill", "full disk"])(
  "a %s at any step from Start to Stop leaves one memo of what was heard, and no stray file",
  async (fault) => {
    for (let calls = 0, isReached = true; isReached; calls++) {
      const notebook = await openTestNotebook();
      const { recording, device } = notebook;
      await Promise.all([notebook.jobs.stop(), recording.recovery]);
      const broken = breakAfter(device, calls, fault);
      let heardMs = 0;
      async function record() {
        await recording.start();
        const path = device.recorder.take?.path;
        await device.recorder.speakUnmetered(3000);
        heardMs = device.files.stored.get(path)?.length ?? 0;
        await recording.stop();
      }
      await Promise.race([record(), broken.killed]);
      vi.restoreAllMocks();
      ({ isReached } = broken);

      const reopened = await reopen(notebook);
      const lengths = (await memos(reopened)).map(({ durationMs }) => durationMs);
      expect(lengths, `after ${calls} calls`).toEqual(heardMs || !isReached ? [3000] : []);
      await reopened.close();
    }
  },
);
