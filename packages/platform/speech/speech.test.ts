import { beforeEach, expect, test, vi } from "vitest";

import { speechModule as native } from "@/modules/wrenkeep-engines/src/speech";
import { Refusal } from "@/packages/lib/errors";
import { createTranscriber } from "@/packages/lib/transcript/transcriber";

import { createPhoneSpeech } from ".";

vi.mock("expo", () => ({ requireNativeModule: () => ({}) }));

const said = (...words) => ({
  text: words.map(([text]) => text).join(" "),
  confidence: 0,
  words: words.map(([text, startMs]) => ({ text, startMs, endMs: startMs + 300 })),
});
const answer = (utterances, fault = null) =>
  native.recognize.mockResolvedValue({ utterances, fault });
const transcribe = async (language = "en-US") =>
  (await createTranscriber(createPhoneSpeech()).transcribe("file:///memo.m4a", language)).segments;

beforeEach(() => {
  const sound = new Int16Array(4000 * 16).fill(0x1234, 0, 3000 * 16);
  Object.assign(native, {
    measure: vi.fn(async () => 4000.4),
    decode: vi.fn(async () => new Uint8Array(sound.buffer)),
    requestPermission: vi.fn(async () => ({ granted: true })),
    offlineLocales: async () => ["en-IN", "en_GB", "en-US", "cmn-Hans-CN", "cmn-Hant-TW", "es-US"],
    recognize: vi.fn(),
  });
  answer([]);
});

test("the engine gets the window's bytes, and its word times place the rows", async () => {
  answer([said(["Go.", 100], ["Stop.", 2000])]);
  expect(await transcribe()).toEqual([
    { startMs: 100, endMs: 400, text: "Go.", confidence: null },
    { startMs: 2000, endMs: 2300, text: "Stop.", confidence: null },
  ]);
  expect(native.decode).toHaveBeenCalledWith("file:///memo.m4a", 0, 4000);
  expect(native.recognize.mock.calls[0][0].slice(0, 2)).toEqual(Uint8Array.of(0x34, 0x12));
});

test.each([
  ["afresh", [said(["Go.", 100]), said(["Go.", 2000]), said()]],
  ["with all before it", [said(["Go.", 100]), said(["Go.", 100], ["Go.", 2000])]],
  ["twice", [said(["Go.", 100]), said(["Go.", 2000]), said(["Go.", 2000])]],
])("an utterance that is reported %s is written once", async (_way, utterances) => {
  answer(utterances);
  expect(await transcribe()).toMatchObject([{ startMs: 100 }, { startMs: 2000 }]);
});

test.each([
  ["en-GB", "en_GB"],
  ["en-DE", "en-US"],
  ["zh-Hant-TW", "cmn-Hant-TW"],
  ["es", "es-US"],
])("%s is recognised as %s", async (language, locale) => {
  await transcribe(language);
  expect(native.recognize.mock.calls[0][1]).toBe(locale);
});

test("no sound reaches the engine in a language that is not on the device", async () => {
  await expect(transcribe("fi-FI")).rejects.toEqual(new Refusal("Language not available offline"));
  expect(native.recognize).not.toHaveBeenCalled();
});

test("a refused permission and an unreadable file each name their cause", async () => {
  native.requestPermission.mockResolvedValue({ granted: false });
  await expect(transcribe()).rejects.toThrow("Allow Wrenkeep");
  native.measure.mockRejectedValue(new Error("Failed to instantiate extractor."));
  await expect(transcribe()).rejects.toThrow("damaged");
});

test.each(["kAFAssistantErrorDomain 1110", "SpeechRecognizer 7"])(
  "%s is no failure",
  async (fault) => {
    answer([], fault);
    expect(await transcribe()).toEqual([]);
  },
);

test.each([
  ["SpeechRecognizer 13", true],
  ["kLSRErrorDomain 201", true],
  ["timeout", false],
  ["unread", false],
])("%s fails the window, whatever was heard", async (fault, isFinal) => {
  answer([said(["Go.", 100])], fault);
  await expect(transcribe()).rejects.toSatisfy((error) => error instanceof Refusal === isFinal);
});

test.each([null, "SpeechRecognizer 7"])(
  "an engine that listened to the room and ended with %s gives no transcript",
  async (fault) => {
    const utterances = [said(["Overheard.", 100])];
    native.recognize.mockResolvedValue({ utterances, fault, wasIgnored: true });
    await expect(transcribe()).rejects.toThrow("didn’t take the recording");
  },
);
