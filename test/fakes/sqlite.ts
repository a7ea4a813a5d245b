import loadSqlite from "@sqlite.org/sqlite-wasm";

import { wrapWasmDatabase } from "@/dev/storage/wasm-query";

let loading: ReturnType<typeof loadSqlite> | undefined;

/** Real SQLite, on a file that lives in the wasm module's memory until `dropAllFiles`. */
export async function openSqlite(fileName: string) {
  const sqlite = await (loading ??= loadSqlite());
  const handle = new sqlite.oo1.DB(`/${fileName}`, "c");
  return { ...wrapWasmDatabase(handle), sqlite, handle };
}

/** Starts a new wasm module, since one runs out of memory and file handles in a very long test. */
export function dropAllFiles(): void {
  loading = undefined;
}
