import { wrap, type Remote } from "comlink";

import { clamp } from "@/packages/lib/clamp";
import { Refusal } from "@/packages/lib/errors";
import { FULL_SCALE, SAMPLE_RATE } from "@/packages/lib/transcript/frames";
import { UNREADABLE_SOUND } from "@/packages/lib/transcript/transcriber";
import type { Speech } from "@/packages/types/speech";

import type { Decoder } from "./decoder-worker";
import type { Engine } from "./engine-worker";

function refuseFile(cause: unknown): never {
  throw new Refusal(UNREADABLE_SOUND, { cause });
}

/** Web Audio resamples well, but is not offered to workers. */
async function resample(wav: ArrayBuffer): Promise<Int16Array> {
  const sound = await new OfflineAudioContext(1, 1, SAMPLE_RATE).decodeAudioData(wav);
  const floats = sound.getChannelData(0);
  const samples = new Int16Array(floats.length);
  for (let at = 0; at < floats.length; at++) {
    samples[at] = clamp(floats[at], -1, 1) * (FULL_SCALE - 1);
  }
  return samples;
}

export function createBrowserSpeech(): Speech {
  const started: { decoder?: Remote<Decoder>; engine?: Remote<Engine> } = {};
  const decoder = () =>
    (started.decoder ??= wrap(new Worker(new URL("./decoder-worker", window.location.href))));
  const engine = () =>
    (started.engine ??= wrap(new Worker(new URL("./engine-worker", window.location.href))));

  return {
    measure: (uri) => decoder().measure(uri).catch(refuseFile),
    decode: (uri, span) => decoder().excerpt(uri, span).then(resample).catch(refuseFile),
    detectVoice: (samples) => engine().detectVoice(samples),
    // The weights know only English, and would write any other language as wrong English.
    prepare: async (language) => (language.split("-")[0] === "en" ? "ready" : "unavailable"),
    recognize: (samples, language) => engine().recognize(samples, language),
  };
}
