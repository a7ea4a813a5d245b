export const RECORDINGS = `
  -- Audio that is not a memory yet. The row is written before the first sound, and goes in the
  -- transaction that makes the memory.
  CREATE TABLE recordings (
    id TEXT PRIMARY KEY,
    takePath TEXT NOT NULL,
    capturedAt INTEGER NOT NULL,
    utcOffsetMinutes INTEGER NOT NULL,
    recoveries INTEGER NOT NULL DEFAULT 0
  ) WITHOUT ROWID;
`;
