import { initLlama, type LlamaContext, type NativeCompletionResult } from "llama.rn";
import { Platform } from "react-native";

import { REWRITE_CHUNK_TOKENS } from "@/packages/constants/limits";
import { UnusableAnswer } from "@/packages/lib/rewriting/unusable-answer";
import { takeTurns } from "@/packages/lib/turns";
import type { LanguageModel, Prompt } from "@/packages/types/models";

const CONTEXT_TOKENS = 4096;
const INSTRUCTION_TOKENS = 256;
const ANSWER_TOKENS = CONTEXT_TOKENS - INSTRUCTION_TOKENS - REWRITE_CHUNK_TOKENS;
const IDLE_MS = 30_000;
const NOT_LOADED = "The model couldn’t be loaded. Close other apps, or choose a smaller model.";

function load(model: string): Promise<LlamaContext> {
  return initLlama({
    model,
    n_ctx: CONTEXT_TOKENS,
    n_parallel: 1,
    // Shifting would drop the start of the note without a word.
    ctx_shift: false,
    // Saved states serve a conversation, and each of our prompts stands alone.
    state_cache_budget_mb: 0,
    n_gpu_layers: Platform.OS === "ios" ? 99 : 0,
  }).catch((cause: unknown) => {
    throw new Error(NOT_LOADED, { cause });
  });
}

/** A failed decode sets no flag at all, so the model's own end must be seen too. */
function isWhole(result: NativeCompletionResult): boolean {
  const { stopped_limit, truncated, context_full, interrupted } = result;
  if (stopped_limit || truncated || context_full || interrupted) return false;
  return result.stopped_eos || Boolean(result.stopped_word);
}

async function complete(context: LlamaContext, prompt: Prompt, signal: AbortSignal) {
  if (signal.aborted) throw new UnusableAnswer("cutOff");
  const stopIfAborted = () => void (signal.aborted && context.stopCompletion());
  signal.addEventListener("abort", stopIfAborted);
  try {
    const result = await context.completion(
      {
        messages: [
          { role: "system", content: prompt.instruction },
          { role: "user", content: prompt.material },
        ],
        enable_thinking: false,
        n_predict: ANSWER_TOKENS,
        // Low, to stay close to the note; above zero, so that a retry can differ.
        temperature: 0.2,
      },
      // llama.rn forgets a stop that comes while it formats the prompt, so each token asks again.
      stopIfAborted,
    );
    if (!isWhole(result)) throw new UnusableAnswer("cutOff");
    return result.text;
  } finally {
    signal.removeEventListener("abort", stopIfAborted);
  }
}

/** Holds at most one model in memory, from its first use until it has been idle for a while. */
export function createLlamaModel(locate: (path: string) => Promise<string>): LanguageModel {
  const inTurn = takeTurns();
  let loaded: { path: string; context: LlamaContext } | undefined;
  let idleTimer: ReturnType<typeof setTimeout> | undefined;

  async function release(): Promise<void> {
    const context = loaded?.context;
    loaded = undefined;
    await context?.release();
  }

  const withModel = <Result>(path: string, work: (context: LlamaContext) => Promise<Result>) =>
    inTurn(async () => {
      clearTimeout(idleTimer);
      try {
        if (loaded?.path !== path) await release();
        loaded ??= { path, context: await load(await locate(path)) };
        return await work(loaded.context);
      } finally {
        idleTimer = setTimeout(() => void inTurn(release), IDLE_MS);
      }
    });

  return {
    countTokens: (text, path) =>
      withModel(path, async (context) => (await context.tokenize(text)).tokens.length),
    generate: (prompt, path, signal) =>
      withModel(path, (context) => complete(context, prompt, signal)),
  };
}
