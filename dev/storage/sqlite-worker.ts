import type { Sqlite3Static } from "@sqlite.org/sqlite-wasm";
import { expose } from "comlink";

import type { SqlDriver } from "@/packages/types/storage";

import { wrapWasmDatabase } from "./wasm-query";

type Instantiated = (instance: WebAssembly.Instance, module: WebAssembly.Module) => void;

declare const self: {
  importScripts(url: string): void;
  sqlite3ApiConfig: { warn(): void };
  sqlite3InitModule(options: {
    instantiateWasm(imports: WebAssembly.Imports, done: Instantiated): unknown;
  }): Promise<Sqlite3Static>;
};

async function open(): Promise<SqlDriver> {
  self.importScripts("/vendor/sqlite/sqlite3.js");
  // It warns about a storage backend that we do not use, and of errors that it also throws.
  self.sqlite3ApiConfig = { warn: () => {} };
  const sqlite = await self.sqlite3InitModule({
    instantiateWasm: (imports, done) =>
      WebAssembly.instantiateStreaming(fetch("/vendor/sqlite/sqlite3.wasm"), imports).then(
        ({ instance, module }) => done(instance, module),
      ),
  });
  const pool = await sqlite.installOpfsSAHPoolVfs({ directory: "database" });
  return wrapWasmDatabase(new pool.OpfsSAHPoolDb("/wrenkeep.db"));
}

const opening = open();

expose({
  query: async (statement, parameters) => (await opening).query(statement, parameters),
  execute: async (script) => (await opening).execute(script),
  close: async () => (await opening).close(),
} satisfies SqlDriver);
