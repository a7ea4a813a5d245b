import type { openSqlite } from "../fakes/sqlite";

type Connection = Awaited<ReturnType<typeof openSqlite>>;

// Where these stand in SQLite's sqlite3_io_methods.
const READ_OFFSET = 8;
const FILE_SIZE_OFFSET = 24;

/** The raw bytes of the database file and its log, free pages and stale frames included. */
export function filesOnDisk({ sqlite: { capi, wasm }, handle }: Connection): Uint8Array[] {
  function readFile(which: Parameters<typeof capi.sqlite3_file_control>[2]): Uint8Array {
    const scope = wasm.scopedAllocPush();
    try {
      const answer = wasm.scopedAlloc(8);
      capi.sqlite3_file_control(handle, "main", which, answer);
      const file = wasm.peekPtr(answer);
      if (!wasm.peekPtr(file)) return new Uint8Array();

      const method = (offset: number) =>
        wasm.functionEntry(wasm.peekPtr(wasm.peekPtr(file) + offset))!;
      method(FILE_SIZE_OFFSET)(file, answer);
      const size = Number(wasm.peek64(answer));
      const bytes = wasm.scopedAlloc(size + 1);
      method(READ_OFFSET)(file, bytes, size, 0n);
      return wasm.heap8u().slice(bytes, bytes + size);
    } finally {
      wasm.scopedAllocPop(scope);
    }
  }
  const files = [capi.SQLITE_FCNTL_FILE_POINTER, capi.SQLITE_FCNTL_JOURNAL_POINTER];
  return files.map(readFile);
}

export const bytesOnDisk = (connection: Connection): Buffer =>
  Buffer.concat(filesOnDisk(connection));
