import type { NativeCompletionResult } from "llama.rn";
import { afterEach, beforeEach, expect, test, vi } from "vitest";

import { UnusableAnswer } from "@/packages/lib/rewriting/unusable-answer";

import { createLlamaModel } from "./llama";

// llama.rn's own JavaScript runs here. Only the functions that its C++ installs are stand-ins.
const native = vi.hoisted(() => ({
  llamaInitContext: vi.fn(),
  llamaReleaseContext: vi.fn(),
  llamaGetFormattedChat: vi.fn(),
  llamaCompletion: vi.fn(),
  llamaStopCompletion: vi.fn(),
  llamaTokenize: vi.fn(),
}));

vi.mock("llama.rn", () => import("@/node_modules/llama.rn/src/index"));
vi.mock("react-native", async () => {
  const { readFileSync } = await import("node:fs");
  const declared = readFileSync("node_modules/llama.rn/src/jsi.ts", "utf8").match(/(?<=var )\w+/g);
  const install = async () => declared.map((name) => vi.stubGlobal(name, native[name] ?? vi.fn()));
  return { Platform: { OS: "ios" }, TurboModuleRegistry: { get: () => ({ install }) } };
});

const PROMPT = { instruction: "Proofread.", material: "One. Two. Three." };

const ending = (result: Partial<NativeCompletionResult>): Partial<NativeCompletionResult> => ({
  text: "One. Tw",
  stopped_eos: false,
  ...result,
});
const WHOLE = ending({ text: "One. Two. Three.", stopped_eos: true });

function setUp() {
  const model = createLlamaModel(async (path) => `file:///documents/${path}`);
  const control = new AbortController();
  const generate = (path = "a.gguf") => model.generate(PROMPT, path, control.signal);
  return { model, control, generate };
}

beforeEach(() => {
  vi.useFakeTimers();
  vi.resetAllMocks();
  const model = { metadata: {}, chatTemplates: { jinja: { default: true } } };
  native.llamaInitContext.mockResolvedValue({ model });
  native.llamaGetFormattedChat.mockImplementation(async (_id, prompt) => ({ prompt }));
  native.llamaCompletion.mockResolvedValue(WHOLE);
  native.llamaTokenize.mockResolvedValue({ tokens: [7, 8, 9] });
});
afterEach(() => vi.useRealTimers());

test("the note goes as the user's message, with thinking off and room for a whole chunk", async () => {
  expect(await setUp().generate()).toBe("One. Two. Three.");
  const [, context] = native.llamaInitContext.mock.lastCall;
  const [, messages, , chat] = native.llamaGetFormattedChat.mock.lastCall;
  const [, { n_predict }] = native.llamaCompletion.mock.lastCall;

  expect(context).toMatchObject({ model: "/documents/a.gguf", ctx_shift: false });
  expect(JSON.parse(messages)).toEqual([
    { role: "system", content: PROMPT.instruction },
    { role: "user", content: PROMPT.material },
  ]);
  expect(chat).toMatchObject({ jinja: true, enable_thinking: false });
  expect(n_predict).toBeGreaterThan(1500);
  expect(context.n_ctx).toBeGreaterThan(1500 + n_predict);
});

test.each([
  ["stopped at the limit", ending({ stopped_limit: 1 })],
  ["out of context", ending({ context_full: true })],
  ["interrupted", ending({ interrupted: true })],
  ["from a truncated prompt", ending({ truncated: true, stopped_eos: true })],
  ["ended by a failed decode, with no flag", ending({})],
])("polish: `One. Tw`, %s, is not given out", async (_, result) => {
  native.llamaCompletion.mockResolvedValue(result);
  await expect(setUp().generate()).rejects.toThrow(UnusableAnswer);
});

test("a model loads when it is needed, once, and is released when idle", async () => {
  const { model, generate } = setUp();
  expect(native.llamaInitContext).not.toHaveBeenCalled();
  expect(await model.countTokens("One two three", "a.gguf")).toBe(3);
  await generate();
  expect(native.llamaInitContext).toHaveBeenCalledOnce();
  expect(native.llamaReleaseContext).not.toHaveBeenCalled();

  await vi.runAllTimersAsync();
  expect(native.llamaReleaseContext).toHaveBeenCalledOnce();
  await generate();
  expect(native.llamaInitContext).toHaveBeenCalledTimes(2);
});

test("calls never overlap, and one model is released before the next loads", async () => {
  const { generate } = setUp();
  native.llamaCompletion.mockImplementationOnce(
    () => new Promise((resolve) => setTimeout(resolve, 600_000, WHOLE)),
  );
  const both = Promise.all([generate("a.gguf"), generate("b.gguf")]);
  await vi.advanceTimersByTimeAsync(599_000);
  expect(native.llamaCompletion).toHaveBeenCalledOnce();
  expect(native.llamaReleaseContext).not.toHaveBeenCalled();

  await vi.advanceTimersByTimeAsync(1000);
  await both;
  expect(native.llamaReleaseContext.mock.invocationCallOrder[0]).toBeLessThan(
    native.llamaInitContext.mock.invocationCallOrder[1],
  );
});

test("an abort stops the model, even one that comes while the prompt is being formatted", async () => {
  const { control, generate } = setUp();
  native.llamaGetFormattedChat.mockImplementation(async (_id, prompt) => {
    control.abort();
    return { prompt };
  });
  native.llamaCompletion.mockImplementation(async (_id, _params, onToken) => {
    native.llamaStopCompletion.mockClear();
    onToken({ token: "One" });
    return native.llamaStopCompletion.mock.lastCall ? ending({ interrupted: true }) : WHOLE;
  });
  await expect(generate()).rejects.toThrow(UnusableAnswer);
  await expect(generate()).rejects.toThrow(UnusableAnswer);
  expect(native.llamaCompletion).toHaveBeenCalledOnce();
});

test("a model that fails to load says what to do, and is tried afresh next time", async () => {
  const { generate } = setUp();
  native.llamaInitContext.mockRejectedValueOnce(new Error("Failed to load model"));
  await expect(generate()).rejects.toThrow("choose a smaller model");
  expect(await generate()).toBe("One. Two. Three.");
});
