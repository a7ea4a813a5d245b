import type { Archiver } from "@/packages/types/archiver";

import { fileHandle, locate } from "../storage/opfs";
import { createZipJsArchiver } from "./zip-js";

const CHUNKS_PER_WRITE = 64;

async function list(path: string): Promise<string[]> {
  const [folder] = await locate(`${path}/`);
  const names: string[] = [];
  for await (const { kind, name } of folder.values()) {
    if (kind === "file") names.push(name);
    else for (const inner of await list(`${path}/${name}`)) names.push(`${name}/${inner}`);
  }
  return names;
}

/** Gathers small writes, since each one is a trip to the browser's own process. */
async function create(path: string): Promise<WritableStream<Uint8Array<ArrayBuffer>>> {
  const file = await (await fileHandle(path, true)).createWritable();
  const chunks: Uint8Array<ArrayBuffer>[] = [];
  const flush = () => file.write(new Blob(chunks.splice(0)));
  return new WritableStream({
    write: (chunk) => (chunks.push(chunk.slice()) < CHUNKS_PER_WRITE ? undefined : flush()),
    close: () => flush().then(() => file.close()),
    abort: (reason) => file.abort(reason),
  });
}

export function createBrowserArchiver(): Archiver {
  return createZipJsArchiver({
    list,
    open: async (path) => (await fileHandle(path)).getFile(),
    create,
  });
}
