import { wrap } from "comlink";

import { Refusal } from "@/packages/lib/errors";
import type { SqlDriver } from "@/packages/types/storage";

// Long enough for a page that is being reloaded to let go.
const HANDOVER_MS = 3000;

let driver: SqlDriver | undefined;

function becomeTheOnlyTab(): Promise<void> {
  return new Promise((granted, refused) => {
    const holdForever = () => new Promise(() => granted());
    navigator.locks
      .request("wrenkeep", { signal: AbortSignal.timeout(HANDOVER_MS) }, holdForever)
      .catch(() => refused(new Refusal("Wrenkeep is open in another tab. Close that one first.")));
  });
}

export async function openBrowserSql(): Promise<SqlDriver> {
  if (driver) return driver;
  await becomeTheOnlyTab();
  const worker = new Worker(new URL("./sqlite-worker", window.location.href));
  // Comlink's types drop the row type that `query` is given.
  driver = wrap<SqlDriver>(worker) as SqlDriver;
  return driver;
}
