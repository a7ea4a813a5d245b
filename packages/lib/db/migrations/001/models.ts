export const MODELS = `
  -- A model has a row from the start of its download. The row copies the catalog's entry, so the
  -- file can still be finished, used and deleted after a release that changes the catalog.
  CREATE TABLE local_models (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    summary TEXT NOT NULL,
    languages TEXT NOT NULL,
    quantization TEXT NOT NULL,
    sizeBytes INTEGER NOT NULL,
    sha256 TEXT NOT NULL,
    url TEXT NOT NULL,
    localPath TEXT NOT NULL,
    state TEXT NOT NULL CHECK (state IN ('downloading', 'ready', 'failed')),
    receivedBytes INTEGER NOT NULL,
    isActive INTEGER NOT NULL DEFAULT 0 CHECK (NOT isActive OR state = 'ready'),
    error TEXT
  );
  CREATE UNIQUE INDEX one_active_model ON local_models (isActive) WHERE isActive;

  -- What an unfinished polish or translation has written, up to "sourceEnd" in its source.
  CREATE TABLE rewritten_parts (
    jobId TEXT NOT NULL REFERENCES jobs (id) ON DELETE CASCADE,
    sourceEnd INTEGER NOT NULL,
    text TEXT NOT NULL,
    PRIMARY KEY (jobId, sourceEnd)
  );
`;
