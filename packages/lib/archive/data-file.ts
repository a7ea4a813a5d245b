// The data file is one JSON document with each memory on a line of its own, so that a notebook of
// any size is written and read a piece at a time.
import type { OnProgress } from "@/packages/types/archiver";
import type { FileStore } from "@/packages/types/storage";

import { Refusal } from "../errors";
import {
  FORMAT_VERSION,
  headerSchema,
  identitySchema,
  memorySchema,
  type ArchivedMemory,
  type ArchiveHeader,
} from "./format";

export const NOT_AN_EXPORT = "This file is not a Wrenkeep export. Nothing was changed.";
const TOO_NEW = "This export is from a newer Wrenkeep. Update the app to restore it.";

const CLOSING = "]}";
const READ_BYTES = 64 * 1024;

export interface DataFileWriter {
  add(memories: ArchivedMemory[]): Promise<void>;
  close(): Promise<void>;
}

export function appendText(files: FileStore, path: string, text: string): Promise<void> {
  return files.append(path, new TextEncoder().encode(text));
}

export async function createDataFile(
  files: FileStore,
  path: string,
  header: ArchiveHeader,
): Promise<DataFileWriter> {
  const empty = JSON.stringify({ ...header, memories: [] });
  await appendText(files, path, empty.slice(0, -CLOSING.length));
  let written = 0;
  const toLine = (memory: ArchivedMemory) => `${written++ ? "," : ""}\n${JSON.stringify(memory)}`;
  return {
    add: (memories) => appendText(files, path, memories.map(toLine).join("")),
    close: () => appendText(files, path, `\n${CLOSING}\n`),
  };
}

function parseHeader(line: string): ArchiveHeader {
  const opening: unknown = JSON.parse(line.endsWith("[") ? line + CLOSING : line);
  const identity = identitySchema.safeParse(opening);
  if (!identity.success) throw new Refusal(NOT_AN_EXPORT);
  if (identity.data.version > FORMAT_VERSION) throw new Refusal(TOO_NEW);
  return headerSchema.parse(opening);
}

/** Hands over the memories a few at a time, and throws at the first thing that is amiss. */
export async function readDataFile(
  files: FileStore,
  path: string,
  take: (memories: ArchivedMemory[]) => Promise<void>,
  onProgress: OnProgress,
): Promise<ArchiveHeader> {
  const size = (await files.sizeOf(path)) ?? 0;
  const decoder = new TextDecoder();
  let header: ArchiveHeader | undefined;
  let isClosed = false;
  let unfinished = "";

  for (let offset = 0; offset < size; offset += READ_BYTES) {
    const hasMore = offset + READ_BYTES < size;
    const bytes = await files.read(path, offset, READ_BYTES);
    const lines = decoder.decode(bytes, { stream: hasMore }).split("\n");
    lines[0] = unfinished + lines[0];
    if (hasMore) unfinished = lines.pop() ?? "";

    const memories: ArchivedMemory[] = [];
    for (const line of lines.map((raw) => raw.trim()).filter(Boolean)) {
      isClosed = line === CLOSING;
      if (!header) header = parseHeader(line);
      else if (!isClosed) memories.push(memorySchema.parse(JSON.parse(line.replace(/,$/, ""))));
    }
    if (memories.length > 0) await take(memories);
    onProgress((offset + bytes.length) / size);
  }
  if (!header || !isClosed) throw new Error("The data file ends early.");
  return header;
}
