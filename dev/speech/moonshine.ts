import tokenizer from "llama-tokenizer-js";
import type { Tensor as Values } from "onnxruntime-web";

import { SAMPLE_RATE } from "@/packages/lib/transcript/frames";
import type { Speech } from "@/packages/types/speech";

import { toModelInput } from "./gain";
import { openModel, Tensor } from "./onnx";

const START_TOKEN = 1;
const END_TOKEN = 2;
// Faster than anyone speaks, so only a model that has lost its way gets there.
const MAX_TOKENS_PER_SECOND = 8;
// A token this far below the best adds nothing to the sum of chances.
const NEGLIGIBLE = 14;
const CACHE_INPUT = "past_key_values";
const EMPTY_CACHE_SHAPE = [0, 8, 1, 36];

function likeliest(logits: Float32Array): { token: number; logChance: number } {
  let token = 0;
  for (let at = 1; at < logits.length; at++) if (logits[at] > logits[token]) token = at;
  let total = 0;
  for (let at = 0; at < logits.length; at++) {
    if (logits[at] > logits[token] - NEGLIGIBLE) total += Math.exp(logits[at] - logits[token]);
  }
  return { token, logChance: -Math.log(total) };
}

/** A model that never ends is going round in a circle; one turn of it is kept. */
function withoutLoop(tokens: number[]): number[] {
  let kept = tokens.length;
  for (let period = 1; period <= tokens.length / 2; period++) {
    let end = tokens.length;
    while (end > period && tokens[end - 1] === tokens[end - 1 - period]) end--;
    if (tokens.length - end >= period) kept = Math.min(kept, end);
  }
  return tokens.slice(0, kept);
}

/** Moonshine Tiny: English only, punctuated, with no word times. */
export async function loadMoonshine(): Promise<Speech["recognize"]> {
  const encoder = await openModel("encoder");
  const decoder = await openModel("decoder");
  const cacheNames = decoder.inputNames.filter((name) => name.startsWith(CACHE_INPUT));

  return async (samples) => {
    const input = new Tensor(toModelInput(samples), [1, samples.length]);
    const encoded = await encoder.run({ input_values: input });
    const feeds: Record<string, Values> = { encoder_hidden_states: encoded.last_hidden_state };
    for (const name of cacheNames) feeds[name] = new Tensor("float32", [], EMPTY_CACHE_SHAPE);

    const limit = Math.ceil((samples.length / SAMPLE_RATE + 1) * MAX_TOKENS_PER_SECOND);
    const tokens: number[] = [];
    let logChance = 0;
    while (tokens.length < limit) {
      const isFirst = tokens.length === 0;
      feeds.input_ids = new Tensor("int64", [tokens.at(-1) ?? START_TOKEN], [1, 1]);
      feeds.use_cache_branch = new Tensor("bool", [!isFirst]);
      const result = await decoder.run(feeds);
      const next = likeliest(result.logits.data as Float32Array);
      if (next.token === END_TOKEN) break;
      tokens.push(next.token);
      logChance += next.logChance;
      // What the decoder makes of the sound is worked out once, on the first step.
      for (const name of cacheNames.filter((one) => isFirst || one.includes(".decoder."))) {
        feeds[name] = result[name.replace(CACHE_INPUT, "present")];
      }
    }

    const spoken = tokens.length < limit ? tokens : withoutLoop(tokens);
    // The model's vocabulary ends with markers that the tokenizer has no text for.
    const known = spoken.filter((token) => token < tokenizer.vocabById.length);
    return {
      text: tokenizer.decode(known, false, false),
      confidence: tokens.length > 0 ? Math.exp(logChance / tokens.length) : null,
      words: [],
    };
  };
}
