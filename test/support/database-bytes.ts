/** The raw bytes of the database file and its log, free pages and stale frames included. */
export function bytesOnDisk({ sqlite: { capi, wasm }, handle }): Buffer {
  function readFile(which: number): Buffer {
    const scope = wasm.scopedAllocPush();
    try {
      const answer = wasm.scopedAlloc(8);
      capi.sqlite3_file_control(handle, "main", which, answer);
      const file = wasm.peekPtr(answer);
      if (!wasm.peekPtr(file)) return Buffer.alloc(0);

      const methods = new capi.sqlite3_io_methods(wasm.peekPtr(file));
      wasm.functionEntry(methods.$xFileSize)(file, answer);
      const size = Number(wasm.peek64(answer));
      const bytes = wasm.scopedAlloc(size + 1);
      wasm.functionEntry(methods.$xRead)(file, bytes, size, 0n);
      return Buffer.from(wasm.heap8u().subarray(bytes, bytes + size));
    } finally {
      wasm.scopedAllocPop(scope);
    }
  }
  const files = [capi.SQLITE_FCNTL_FILE_POINTER, capi.SQLITE_FCNTL_JOURNAL_POINTER];
  return Buffer.concat(files.map(readFile));
}
