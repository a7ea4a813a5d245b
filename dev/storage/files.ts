import { wrap } from "comlink";

import type { FileStore } from "@/packages/types/storage";

import { fileHandle, locate } from "./opfs";

interface MovableHandle extends FileSystemFileHandle {
  move(folder: FileSystemDirectoryHandle, name: string): Promise<void>;
}

const openFile = async (path: string) => (await fileHandle(path)).getFile();

function nullIfMissing(error: unknown): null {
  if (error instanceof DOMException && error.name === "NotFoundError") return null;
  throw error;
}

export function createBrowserFiles(): FileStore {
  const appender = new Worker(new URL("./append-worker", window.location.href));
  return {
    uriOf: async (path) => URL.createObjectURL(await openFile(path)),
    async copyIn(sourceUri, path) {
      const { body } = await fetch(sourceUri);
      await body?.pipeTo(await (await fileHandle(path, true)).createWritable());
    },
    move: async (from, to) =>
      ((await fileHandle(from)) as MovableHandle).move(...(await locate(to))),
    append: wrap<FileStore["append"]>(appender),
    read: async (path, offset, length) =>
      new Uint8Array(await (await openFile(path)).slice(offset, offset + length).arrayBuffer()),
    sizeOf: (path) => openFile(path).then(({ size }) => size, nullIfMissing),
    async remove(path) {
      const [folder, name] = await locate(path);
      await folder.removeEntry(name, { recursive: true }).catch(nullIfMissing);
    },
    async freeBytes() {
      const { quota = 0, usage = 0 } = await navigator.storage.estimate();
      return quota - usage;
    },
  };
}
