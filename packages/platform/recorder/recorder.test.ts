// The stand-in follows expo-audio's Swift and Kotlin. It shows that our side makes the calls that
// we mean and copes with those answers, not that a phone gives them.
import { afterEach, beforeEach, expect, test, vi } from "vitest";

import { createFakeFiles } from "@/test/fakes/files";

beforeEach(() => void vi.useFakeTimers().resetModules());
afterEach(() => void vi.useRealTimers());

async function openPhone(OS, { microphone = true, notifications = true, isInCall = false } = {}) {
  const phone = { isInCall, isAwake: false, prompts: 0, mode: undefined, native: undefined };

  class AudioRecorder {
    isRecording = false;
    status = { isRecording: false, durationMillis: 1200, metering: -20 };
    release = vi.fn();
    stop = vi.fn(async () => this.pause());
    constructor(public options) {
      phone.native = this;
    }
    async prepareToRecordAsync() {
      if (phone.isInCall) throw new Error("Failed to configure audio session");
      if (phone.mode.allowsBackgroundRecording && !notifications) throw new Error("No permission");
      this.uri = `file:///documents/${OS === "ios" ? "ExpoAudio" : "Audio"}/recording-1.aac`;
    }
    record() {
      if (this.isRecording && OS === "android") throw new Error("start called in an invalid state");
      if (this.status.isRecording) return;
      this.status.isRecording = true;
      this.isRecording = phone.mode.allowsRecording && !phone.isInCall;
    }
    pause = () => void (this.isRecording = this.status.isRecording = false);
    getStatus = () => ({ ...this.status });
    addListener(_name, listener) {
      this.emit = listener;
      return { remove: () => (this.emit = undefined) };
    }
  }

  const repackage = vi.fn(async () => 1234);
  vi.doMock("react-native", () => ({
    Platform: { OS },
    PermissionsAndroid: {
      request: async () => (OS === "android" && notifications ? "granted" : "denied"),
    },
  }));
  vi.doMock("expo", () => ({ requireNativeModule: () => ({ repackage }) }));
  vi.doMock("expo-keep-awake", () => ({
    activateKeepAwakeAsync: async () => (phone.isAwake = true),
    deactivateKeepAwake: async () => (phone.isAwake = false),
  }));
  vi.doMock("expo-audio", () => ({
    AudioModule: { AudioRecorder },
    AudioQuality: { HIGH: 96 },
    IOSOutputFormat: { MPEG4AAC: "aac " },
    setAudioModeAsync: async (mode) => void (phone.mode = mode),
    getRecordingPermissionsAsync: async () => ({ granted: microphone }),
    async requestRecordingPermissionsAsync() {
      phone.prompts++;
      return { granted: microphone };
    },
  }));

  const recorder = (await import(".")).createPhoneRecorder(createFakeFiles());
  const request = { maxBytes: 5000, readEveryMs: 100, onReading: vi.fn(), onEnd: vi.fn() };
  return { phone, recorder, request, repackage, prepare: () => recorder.prepare(request) };
}

const PLAYBACK = {
  playsInSilentMode: true,
  allowsRecording: false,
  shouldRouteThroughEarpiece: false,
};

test.each([
  ["ios", "ExpoAudio", { outputFormat: "aac " }, -20],
  ["android", "Audio", { outputFormat: "aac_adts", maxFileSize: 5000 }, -30],
])("%s records ADTS, awake and in the background", async (OS, folder, encoding, decibels) => {
  const { phone, recorder, request, prepare } = await openPhone(OS);
  expect(phone.mode).toMatchObject(PLAYBACK);

  const take = await prepare();
  expect(phone.prompts).toBe(0);
  expect([recorder.folder, take.path]).toEqual([folder, `${folder}/recording-1.aac`]);
  expect(phone.native).toMatchObject({
    isRecording: false,
    options: { ...encoding, extension: ".aac", directory: "document", isMeteringEnabled: true },
  });

  await take.record();
  await take.record();
  expect(phone).toMatchObject({ isAwake: true, mode: { allowsBackgroundRecording: true } });
  vi.advanceTimersByTime(100);
  await take.stop();
  vi.advanceTimersByTime(1000);
  expect(request.onReading.mock.calls).toEqual([
    [{ isCapturing: true, elapsedMs: 1200, decibels }],
  ]);
  expect(phone).toMatchObject({ isAwake: false, mode: PLAYBACK, native: { emit: undefined } });
  expect(phone.native.release).toHaveBeenCalledOnce();
});

test("a denied microphone opens no recorder", async () => {
  const { phone, recorder, prepare } = await openPhone("ios", { microphone: false });
  expect(await prepare()).toBeNull();
  expect(await recorder.isAllowed()).toBe(false);
  expect(phone).toMatchObject({ prompts: 1, native: undefined, mode: PLAYBACK });
});

test("Android without notifications still records, though only in sight", async () => {
  const { phone, prepare } = await openPhone("android", { notifications: false });
  const take = await prepare();
  await take.record();
  expect([take.worksInBackground, phone.native.isRecording]).toEqual([false, true]);
});

test("starting during a call is refused in plain words, and frees the recorder", async () => {
  const { phone, prepare } = await openPhone("ios", { isInCall: true });
  await expect(prepare()).rejects.toThrow("The microphone is busy");
  expect(phone.native.release).toHaveBeenCalledOnce();
  expect(phone.mode).toMatchObject(PLAYBACK);
});

test("a recorder that iOS halted behind the library's back is reported, and resumes", async () => {
  const { phone, request, prepare } = await openPhone("ios");
  const take = await prepare();
  await take.record();
  phone.isInCall = true;
  phone.native.isRecording = false;
  vi.advanceTimersByTime(100);
  expect(request.onReading.mock.lastCall[0].isCapturing).toBe(false);
  await expect(take.record()).rejects.toThrow("The microphone is busy");

  Object.assign(phone, { isInCall: false, mode: PLAYBACK });
  await take.record();
  expect(phone.native.isRecording).toBe(true);
});

test.each([
  ["the notification's Stop", { hasError: false, error: null, url: "file:///a" }, "stopped"],
  ["the largest size", { hasError: true, error: null, url: "file:///a" }, "maxBytes"],
  ["an encoder error", { hasError: true, error: "No space", url: null }, new Error("No space")],
  ["a media reset", { hasError: false, error: null, url: null }, expect.any(Error)],
])("%s ends the take", async (_, status, end) => {
  const { phone, request, prepare } = await openPhone("android");
  await (await prepare()).record();
  phone.native.emit({ ...status, isFinished: true });
  expect(request.onEnd).toHaveBeenCalledExactlyOnceWith(end);
});

test("a recorder that fails to stop still gives the audio session back", async () => {
  const { phone, prepare } = await openPhone("ios");
  const take = await prepare();
  await take.record();
  phone.native.stop.mockRejectedValue(new Error("Permission was withdrawn"));
  await expect(take.stop()).rejects.toThrow("withdrawn");
  expect(phone).toMatchObject({ isAwake: false, mode: PLAYBACK });
});

test("repackaging is handed addresses under today's document directory", async () => {
  const { recorder, repackage } = await openPhone("ios");
  expect(await recorder.repackage("a.aac", "a.m4a")).toBe(1234);
  expect(repackage).toHaveBeenCalledWith("file:///documents/a.aac", "file:///documents/a.m4a");
});
