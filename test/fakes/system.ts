import { randomUUID } from "node:crypto";

import type { System } from "@/packages/types/system";

export interface FakeSystem extends System {
  /** Set the time and the zone here. The time gains a millisecond at each reading. */
  clock: { now: number; utcOffsetMinutes: number };
}

export function createFakeSystem(): FakeSystem {
  const clock = { now: Date.UTC(2026, 5, 3, 9), utcOffsetMinutes: 0 };
  return {
    clock,
    appVersion: "0.0.0",
    now: () => clock.now++,
    utcOffsetMinutes: () => clock.utcOffsetMinutes,
    newId: () => randomUUID(),
    language: () => "en-US",
    haptic: () => {},
    openSettings: async () => {},
    shareText: async () => {},
    shareFile: async () => {},
  };
}
