import { createHash } from "node:crypto";

import type { Notebook } from "@/packages/lib/notebook";
import type { CatalogEntry, Models, Prompt } from "@/packages/types/models";

import type { FakeFiles } from "./files";

export interface FakeModels extends Models {
  /** What the model says to a passage. By default it gives it back in capitals. */
  reply(passage: string, signal: AbortSignal): string | Promise<string>;
  prompts: Prompt[];
  setOnline(isOnline: boolean): void;
}

/** The file of every model in the fake catalog. */
export const MODEL_BYTES = Uint8Array.from({ length: 1000 }, (_, at) => at % 251);

const sha256 = (bytes: Uint8Array) => createHash("sha256").update(bytes).digest("hex");

const entry = (id: string): CatalogEntry => ({
  id,
  name: `Model ${id}`,
  summary: "For tests.",
  languages: "Any language",
  quantization: "none",
  sizeBytes: MODEL_BYTES.length,
  sha256: sha256(MODEL_BYTES),
  url: `fake:${id}`,
});

export const passageOf = ({ material }: Prompt): string =>
  material.split("\n").slice(1, -1).join("\n");

export const countFakeTokens = (text: string): number => Math.ceil(Buffer.byteLength(text) / 4);

export function createFakeModels(files: FakeFiles): FakeModels {
  const listeners = new Set<(isOnline: boolean) => void>();
  const open = async (path: string) => files.bytesAt(await files.uriOf(path));
  let isOnline = true;

  const models: FakeModels = {
    catalog: [entry("first"), entry("second")],
    prompts: [],
    reply: (passage) => passage.replace(/‹.*?›|[a-z]/g, (at) => (at[1] ? at : at.toUpperCase())),
    languageModel: {
      countTokens: async (text) => countFakeTokens(text),
      async generate(prompt, modelPath, signal) {
        await open(modelPath);
        models.prompts.push(prompt);
        return models.reply(passageOf(prompt), signal);
      },
    },
    async fetchRange(_url, { first, last }) {
      const body = [MODEL_BYTES.slice(first, last + 1)];
      const contentRange = `bytes ${first}-${last}/${MODEL_BYTES.length}`;
      return { status: 206, contentRange, read: async () => body.pop() };
    },
    sha256: async (path) => sha256(await open(path)),
    watchConnection(listener) {
      listeners.add(listener);
      queueMicrotask(() => listeners.has(listener) && listener(isOnline));
      return () => void listeners.delete(listener);
    },
    setOnline(next) {
      isOnline = next;
      listeners.forEach((listener) => listener(next));
    },
  };
  return models;
}

/** Downloads a model of the fake catalog. The first to be ready becomes the active one. */
export async function installModel({ downloads }: Notebook, id = "first"): Promise<void> {
  await downloads.start(id);
  await downloads.idle();
}
