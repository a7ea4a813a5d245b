import loadSqlite from "@sqlite.org/sqlite-wasm";

import { wrapWasmDatabase } from "@/dev/storage/wasm-query";

let loading: ReturnType<typeof loadSqlite> | undefined;

/** Real SQLite, on a file that lives in the wasm module's memory until the process ends. */
export async function openSqlite(fileName: string) {
  const sqlite = await (loading ??= loadSqlite());
  const handle = new sqlite.oo1.DB(`/${fileName}`, "c");
  const freeFile = () =>
    sqlite.capi.sqlite3_js_posix_create_file(`/${fileName}`, new Uint8Array(1));
  return { ...wrapWasmDatabase(handle), sqlite, handle, freeFile };
}
