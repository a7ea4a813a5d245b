import type { Archiver } from "@/packages/types/archiver";

import { fileHandle, locate } from "../storage/opfs";
import { createZipJsArchiver } from "./zip-js";

async function list(path: string): Promise<string[]> {
  const [folder] = await locate(`${path}/`);
  const names: string[] = [];
  for await (const { kind, name } of folder.values()) {
    if (kind === "file") names.push(name);
    else for (const inner of await list(`${path}/${name}`)) names.push(`${name}/${inner}`);
  }
  return names;
}

export function createBrowserArchiver(): Archiver {
  return createZipJsArchiver({
    list,
    open: async (path) => (await fileHandle(path)).getFile(),
    create: async (path) => (await fileHandle(path, true)).createWritable(),
  });
}
