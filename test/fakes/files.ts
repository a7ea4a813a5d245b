import type { FileStore } from "@/packages/types/storage";

export interface FakeFiles extends FileStore {
  /** The store's files by path. */
  stored: Map<string, Uint8Array>;
  /** Files elsewhere on the device, by address. */
  outside: Map<string, Uint8Array>;
  documentDirectory: string;
  capacityBytes: number;
  /** The bytes at an address, inside the store or outside it. */
  bytesAt(uri: string): Uint8Array;
}

export function createFakeFiles(): FakeFiles {
  const stored = new Map<string, Uint8Array>();
  const usedBytes = () => [...stored.values()].reduce((sum, bytes) => sum + bytes.length, 0);

  function existing(bytes: Uint8Array | undefined, name: string): Uint8Array {
    if (!bytes) throw new Error(`ENOENT: ${name}`);
    return bytes;
  }

  function put(path: string, bytes: Uint8Array): void {
    const room = files.capacityBytes - usedBytes() + (stored.get(path)?.length ?? 0);
    // A full disk keeps the part that fitted.
    stored.set(path, bytes.slice(0, Math.max(room, stored.get(path)?.length ?? 0)));
    if (bytes.length > room) throw new Error("ENOSPC (No space left on device)");
  }

  const files: FakeFiles = {
    stored,
    outside: new Map(),
    documentDirectory: "file:///documents/",
    capacityBytes: 64e9,
    bytesAt: (uri) =>
      existing(files.outside.get(uri) ?? stored.get(uri.replace(files.documentDirectory, "")), uri),
    uriOf: async (path) => files.documentDirectory + path,
    copyIn: async (uri, path) => put(path, files.bytesAt(uri)),
    async move(from, to) {
      stored.set(to, existing(stored.get(from), from));
      stored.delete(from);
    },
    append: async (path, bytes) =>
      put(path, new Uint8Array(Buffer.concat([stored.get(path) ?? new Uint8Array(), bytes]))),
    read: async (path, offset, length) =>
      existing(stored.get(path), path).slice(offset, offset + length),
    sizeOf: async (path) => stored.get(path)?.length ?? null,
    async remove(path) {
      for (const name of stored.keys()) {
        if (name === path || name.startsWith(`${path}/`)) stored.delete(name);
      }
    },
    freeBytes: async () => files.capacityBytes - usedBytes(),
  };
  return files;
}
