import type { Device } from "@/packages/types/device";

import type { Database } from "./db/database";
import type { ErasureGate } from "./erasure-gate";

/** What every notebook operation is handed. */
export interface Core {
  db: Database;
  device: Device;
  gate: ErasureGate;
}
