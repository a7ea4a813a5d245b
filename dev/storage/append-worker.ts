// Only a worker can write to a file in place; the page would copy all of it for each append.
import { expose } from "comlink";

import { fileHandle } from "./opfs";

interface WorkerFileHandle extends FileSystemFileHandle {
  createSyncAccessHandle(): Promise<{
    getSize(): number;
    write(bytes: Uint8Array, options: { at: number }): number;
    close(): void;
  }>;
}

expose((path: string, bytes: Uint8Array) =>
  navigator.locks.request(`append ${path}`, async () => {
    const handle = (await fileHandle(path, true)) as WorkerFileHandle;
    const access = await handle.createSyncAccessHandle();
    try {
      const written = access.write(bytes, { at: access.getSize() });
      if (written !== bytes.length) throw new Error("No space left on device");
    } finally {
      access.close();
    }
  }),
);
