import type { Database, PreparedStatement } from "@sqlite.org/sqlite-wasm";

import type { SqlValue } from "@/packages/types/storage";

/** Queries on SQLite's wasm build, for the browser's worker, the tests and the benchmarks. */
export function wrapWasmDatabase(database: Database) {
  const prepared = new Map<string, PreparedStatement>();

  return {
    async query<Row>(text: string, parameters: SqlValue[]): Promise<Row[]> {
      const statement = prepared.get(text) ?? database.prepare(text);
      prepared.set(text, statement);
      try {
        if (parameters.length > 0) statement.bind(parameters);
        const rows: Row[] = [];
        while (statement.step()) rows.push(statement.get({}) as Row);
        statement.reset(true);
        return rows;
      } catch (error) {
        prepared.delete(text);
        statement.finalize();
        throw error;
      }
    },
    execute: async (script: string): Promise<void> => void database.exec(script),
    close: async (): Promise<void> => database.close(),
  };
}
