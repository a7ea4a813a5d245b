import { wrap } from "comlink";

import { Refusal } from "@/packages/lib/errors";
import type { SqlDriver } from "@/packages/types/storage";

// Long enough for a page that is being reloaded to let go.
const HANDOVER_MS = 3000;

let connect: (() => Promise<SqlDriver>) | undefined;

function becomeTheOnlyTab(): Promise<void> {
  return new Promise((granted, refused) => {
    const holdForever = () => new Promise(() => granted());
    navigator.locks
      .request("wrenkeep", { signal: AbortSignal.timeout(HANDOVER_MS) }, holdForever)
      .catch(() => refused(new Refusal("Wrenkeep is open in another tab. Close that one first.")));
  });
}

export async function openBrowserSql(): Promise<SqlDriver> {
  if (!connect) {
    await becomeTheOnlyTab();
    connect = wrap<() => SqlDriver>(new Worker(new URL("./sqlite-worker", window.location.href)));
  }
  return connect();
}
