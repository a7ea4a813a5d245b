// Variants come after all the terms, so that a phrase can run on from one row into the next.
const termsWhere = (condition: string) => `(
  SELECT concat(group_concat(terms, '' ORDER BY line), group_concat(variants, '' ORDER BY line))
  FROM search_rows WHERE memoryKey = whole.memoryKey AND part = whole.part AND ${condition})`;

export const SEARCH = `
  -- A sentence, line, title, file name or tag. "content" is as the owner reads it, "terms" is that
  -- folded, and "variants" holds the other spellings that find it. "segment" is a transcript position.
  CREATE TABLE search_rows (
    memoryKey INTEGER NOT NULL REFERENCES memories (key) ON DELETE CASCADE,
    part INTEGER NOT NULL CHECK (part < 1 << 16),
    line INTEGER NOT NULL,
    field TEXT NOT NULL
      CHECK (field IN ('title', 'name', 'tag', 'body', 'ocr', 'transcript', 'pdf')),
    segment INTEGER,
    terms TEXT NOT NULL,
    variants TEXT NOT NULL,
    content TEXT NOT NULL,
    PRIMARY KEY (memoryKey, part, line)
  );

  -- The first letters of a part's terms, counted for ranking. lib/search/beginnings.ts says how.
  CREATE TABLE search_beginnings (
    memoryKey INTEGER NOT NULL REFERENCES memories (key) ON DELETE CASCADE,
    part INTEGER NOT NULL,
    padding INTEGER NOT NULL,
    heading TEXT, tags TEXT, x32 TEXT, x16 TEXT, x8 TEXT, x4 TEXT, x2 TEXT, x1 TEXT,
    PRIMARY KEY (memoryKey, part)
  );

  -- The rows of one part are ranked together, as one document.
  CREATE VIEW search_parts AS SELECT memoryKey, part, (memoryKey << 16) + part AS id,
    concat(${termsWhere("field IN ('title', 'name')")}, heading) AS heading,
    concat(${termsWhere("field = 'tag'")}, tags) AS tags,
    ${termsWhere("field NOT IN ('title', 'name', 'tag')")} AS text,
    x32, x16, x8, x4, x2, x1 || replace(hex(zeroblob(padding)), '00', ' ^') AS x1
  FROM search_beginnings whole;

  -- Terms arrive already cut and folded, so the tokenizer splits at spaces and nowhere else.
  CREATE VIRTUAL TABLE search_index USING fts5 (
    heading, tags, text, x32, x16, x8, x4, x2, x1, content = '',
    tokenize = "unicode61 remove_diacritics 2 categories 'L* M* N* P* S* C*'"
  );
  -- Erasing a term reads a page of every segment and rewrites one, so small pages make it quick.
  INSERT INTO search_index (search_index, rank) VALUES ('secure-delete', 1), ('pgsz', 1000);
  CREATE VIRTUAL TABLE search_vocabulary USING fts5vocab (search_index, instance);

  CREATE TRIGGER unindex_memory BEFORE DELETE ON memories BEGIN
    INSERT INTO search_index (search_index, rowid, heading, tags, text, x32, x16, x8, x4, x2, x1)
    SELECT 'delete', id, heading, tags, text, x32, x16, x8, x4, x2, x1
    FROM search_parts WHERE memoryKey = old.key;
  END;

  -- Holds a row from when a memory or a version is deleted until the database is next rewritten.
  CREATE TABLE erasures (isDue INTEGER PRIMARY KEY);
  CREATE TRIGGER note_erased_memory AFTER DELETE ON memories BEGIN
    INSERT INTO erasures VALUES (1) ON CONFLICT DO NOTHING;
  END;
  CREATE TRIGGER note_erased_version AFTER DELETE ON text_versions BEGIN
    INSERT INTO erasures VALUES (1) ON CONFLICT DO NOTHING;
  END;
`;
