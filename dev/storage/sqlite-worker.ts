import type { SAHPoolUtil, Sqlite3Static } from "@sqlite.org/sqlite-wasm";
import { expose, proxy } from "comlink";

import { wrapWasmDatabase } from "./wasm-query";

type Instantiated = (instance: WebAssembly.Instance, module: WebAssembly.Module) => void;

declare const self: {
  importScripts(url: string): void;
  sqlite3ApiConfig: { warn(): void };
  sqlite3InitModule(options: {
    instantiateWasm(imports: WebAssembly.Imports, done: Instantiated): unknown;
  }): Promise<Sqlite3Static>;
};

async function loadPool(): Promise<SAHPoolUtil> {
  self.importScripts("/vendor/sqlite/sqlite3.js");
  // It warns about a storage backend that we do not use, and of errors that it also throws.
  self.sqlite3ApiConfig = { warn: () => {} };
  const sqlite = await self.sqlite3InitModule({
    instantiateWasm: (imports, done) =>
      WebAssembly.instantiateStreaming(fetch("/vendor/sqlite/sqlite3.wasm"), imports).then(
        ({ instance, module }) => done(instance, module),
      ),
  });
  return sqlite.installOpfsSAHPoolVfs({ directory: "database" });
}

const pool = loadPool();

expose(async () => proxy(wrapWasmDatabase(new (await pool).OpfsSAHPoolDb("/wrenkeep.db"))));
