export const MEMORIES = `
  -- "key" is the compact twin of "id" that the search index and the link tables use.
  -- Long text comes last in a row, so reading the other columns skips it.
  CREATE TABLE memories (
    key INTEGER PRIMARY KEY AUTOINCREMENT,
    id TEXT NOT NULL UNIQUE,
    type TEXT NOT NULL CHECK (type IN ('text', 'audio', 'photo', 'video', 'file')),
    capturedAt INTEGER NOT NULL,
    utcOffsetMinutes INTEGER NOT NULL,
    createdAt INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL,
    status TEXT NOT NULL DEFAULT 'ready'
      CHECK (status IN ('ready', 'queued', 'processing', 'failed')),
    errorMessage TEXT,
    notice TEXT,
    sentiment TEXT CHECK (sentiment IN ('positive', 'neutral', 'negative')),
    sentimentScore REAL CHECK (sentimentScore BETWEEN -1 AND 1),
    title TEXT,
    preview TEXT NOT NULL DEFAULT '',
    body TEXT,
    -- The time on the owner's own clock, which orders the timeline so that days stay whole.
    wallTime INTEGER AS (capturedAt + utcOffsetMinutes * 60000)
  );
  CREATE INDEX memories_by_time ON memories (wallTime);
  CREATE INDEX memories_by_type ON memories (type, wallTime);

  -- Kept by triggers, since counting rows takes longer as the notebook grows.
  CREATE TABLE memory_counts (type TEXT PRIMARY KEY, count INTEGER NOT NULL) WITHOUT ROWID;
  CREATE TRIGGER count_memory AFTER INSERT ON memories BEGIN
    INSERT INTO memory_counts VALUES (new.type, 1) ON CONFLICT DO UPDATE SET count = count + 1;
  END;
  CREATE TRIGGER uncount_memory AFTER DELETE ON memories BEGIN
    UPDATE memory_counts SET count = count - 1 WHERE type = old.type;
  END;

  CREATE TABLE assets (
    id TEXT PRIMARY KEY,
    memoryId TEXT NOT NULL UNIQUE REFERENCES memories (id) ON DELETE CASCADE,
    localPath TEXT NOT NULL UNIQUE,
    originalName TEXT,
    mimeType TEXT NOT NULL,
    sizeBytes INTEGER NOT NULL,
    durationMs INTEGER,
    width INTEGER,
    height INTEGER,
    thumbnailPath TEXT,
    waveform TEXT
  );

  -- Files that may exist but that no row owns, yet or any more. A launch removes them.
  CREATE TABLE loose_files (path TEXT PRIMARY KEY) WITHOUT ROWID;
  CREATE TRIGGER claim_files AFTER INSERT ON assets BEGIN
    DELETE FROM loose_files WHERE path IN (new.localPath, new.thumbnailPath);
  END;
  CREATE TRIGGER release_files AFTER DELETE ON assets BEGIN
    INSERT INTO loose_files SELECT old.localPath
    UNION SELECT old.thumbnailPath WHERE old.thumbnailPath IS NOT NULL
    ON CONFLICT DO NOTHING;
  END;

  CREATE TABLE checklist_items (
    id TEXT NOT NULL,
    memoryId TEXT NOT NULL REFERENCES memories (id) ON DELETE CASCADE,
    position INTEGER NOT NULL,
    done INTEGER NOT NULL,
    text TEXT NOT NULL,
    PRIMARY KEY (memoryId, position)
  );

  CREATE TABLE transcript_segments (
    id TEXT NOT NULL,
    memoryId TEXT NOT NULL REFERENCES memories (id) ON DELETE CASCADE,
    position INTEGER NOT NULL,
    startMs INTEGER NOT NULL CHECK (startMs >= 0),
    endMs INTEGER NOT NULL CHECK (endMs > startMs),
    confidence REAL,
    text TEXT NOT NULL,
    PRIMARY KEY (memoryId, position)
  );

  CREATE TABLE recognized_texts (
    id TEXT PRIMARY KEY,
    memoryId TEXT NOT NULL UNIQUE REFERENCES memories (id) ON DELETE CASCADE,
    source TEXT NOT NULL CHECK (source IN ('ocr', 'speech', 'pdf')),
    language TEXT NOT NULL,
    createdAt INTEGER NOT NULL,
    text TEXT NOT NULL
  );

  CREATE TABLE text_versions (
    key INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    memoryId TEXT NOT NULL REFERENCES memories (id) ON DELETE CASCADE,
    kind TEXT NOT NULL CHECK (kind IN ('original', 'polish', 'translation', 'edit')),
    language TEXT NOT NULL,
    modelId TEXT,
    createdAt INTEGER NOT NULL,
    isShown INTEGER NOT NULL,
    sourceItems TEXT,
    text TEXT NOT NULL
  );
  CREATE INDEX versions_by_memory ON text_versions (memoryId);
  CREATE UNIQUE INDEX one_shown_version ON text_versions (memoryId) WHERE isShown;
  CREATE UNIQUE INDEX one_original_version ON text_versions (memoryId) WHERE kind = 'original';
  CREATE TRIGGER versions_never_change BEFORE UPDATE OF text, kind ON text_versions BEGIN
    SELECT RAISE(ABORT, 'A version is never rewritten');
  END;

  CREATE TABLE jobs (
    key INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    memoryId TEXT NOT NULL REFERENCES memories (id) ON DELETE CASCADE,
    kind TEXT NOT NULL CHECK (kind IN ('transcribe', 'ocr', 'pdf', 'tag', 'polish', 'translate')),
    state TEXT NOT NULL DEFAULT 'queued' CHECK (state IN ('queued', 'running', 'done', 'failed')),
    attempts INTEGER NOT NULL DEFAULT 0,
    createdAt INTEGER NOT NULL,
    language TEXT,
    sourceVersionId TEXT REFERENCES text_versions (id) ON DELETE CASCADE,
    effort INTEGER NOT NULL DEFAULT 0,
    progress REAL NOT NULL DEFAULT 0,
    error TEXT,
    checkpoint TEXT,
    effortLeft REAL AS (effort * (1 - progress))
  );
  CREATE INDEX jobs_by_memory ON jobs (memoryId);
  CREATE INDEX jobs_by_source ON jobs (sourceVersionId) WHERE sourceVersionId IS NOT NULL;
  CREATE INDEX jobs_in_order ON jobs (state, effortLeft);

  -- "slot" is the memory's id, or '' for a new note.
  CREATE TABLE drafts (
    slot TEXT PRIMARY KEY,
    memoryId TEXT REFERENCES memories (id) ON DELETE CASCADE,
    capturedAt INTEGER NOT NULL,
    utcOffsetMinutes INTEGER NOT NULL,
    title TEXT NOT NULL,
    body TEXT NOT NULL
  );

  CREATE TABLE settings (name TEXT PRIMARY KEY, value TEXT NOT NULL) WITHOUT ROWID;
`;
