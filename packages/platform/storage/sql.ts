import { openDatabaseAsync } from "expo-sqlite";

import type { SqlDriver } from "@/packages/types/storage";

export async function openPhoneSql(): Promise<SqlDriver> {
  // Finalising FTS5's own statements on close crashes (expo/expo#38168).
  const database = await openDatabaseAsync("wrenkeep.db", {
    finalizeUnusedStatementsBeforeClosing: false,
  });
  return {
    query: (statement, parameters) => database.getAllAsync(statement, parameters),
    execute: (script) => database.execAsync(script),
    close: () => database.closeAsync(),
  };
}
