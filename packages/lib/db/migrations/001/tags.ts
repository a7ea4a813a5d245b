export const TAGS = `
  CREATE TABLE tags (
    key INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    name TEXT NOT NULL UNIQUE CHECK (length(name) BETWEEN 1 AND 40)
  );
  CREATE TABLE memory_tags (
    memoryKey INTEGER NOT NULL REFERENCES memories (key) ON DELETE CASCADE,
    tagKey INTEGER NOT NULL REFERENCES tags (key) ON DELETE CASCADE,
    origin TEXT NOT NULL CHECK (origin IN ('auto', 'user')),
    -- An owner's tag that only a hashtag holds leaves with that text.
    isFromHashtag INTEGER NOT NULL DEFAULT 0,
    PRIMARY KEY (memoryKey, tagKey)
  ) WITHOUT ROWID;
  CREATE INDEX memories_by_tag ON memory_tags (tagKey);

  -- Kept by triggers, so the timeline's chips need not count every link.
  CREATE TABLE tag_uses (
    tagKey INTEGER PRIMARY KEY REFERENCES tags (key) ON DELETE CASCADE,
    uses INTEGER NOT NULL
  );
  CREATE INDEX tags_by_use ON tag_uses (uses);
  CREATE TRIGGER use_tag AFTER INSERT ON memory_tags BEGIN
    INSERT INTO tag_uses VALUES (new.tagKey, 1) ON CONFLICT DO UPDATE SET uses = uses + 1;
  END;
  CREATE TRIGGER drop_orphan_tag AFTER DELETE ON memory_tags BEGIN
    UPDATE tag_uses SET uses = uses - 1 WHERE tagKey = old.tagKey;
    DELETE FROM tags WHERE key = old.tagKey
      AND NOT EXISTS (SELECT 1 FROM memory_tags WHERE tagKey = old.tagKey);
  END;

  CREATE TABLE removed_tags (
    memoryKey INTEGER NOT NULL REFERENCES memories (key) ON DELETE CASCADE,
    name TEXT NOT NULL,
    PRIMARY KEY (memoryKey, name)
  ) WITHOUT ROWID;

  -- "tagName" is the name as a tag would spell it, which makes the two one node of the graph.
  CREATE TABLE entities (
    key INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    name TEXT NOT NULL,
    tagName TEXT NOT NULL,
    kind TEXT NOT NULL CHECK (kind IN ('person', 'place', 'organization', 'topic')),
    UNIQUE (tagName, kind)
  );
  CREATE TABLE memory_entities (
    memoryKey INTEGER NOT NULL REFERENCES memories (key) ON DELETE CASCADE,
    entityKey INTEGER NOT NULL REFERENCES entities (key) ON DELETE CASCADE,
    PRIMARY KEY (memoryKey, entityKey)
  ) WITHOUT ROWID;
  CREATE INDEX memories_by_entity ON memory_entities (entityKey);
  CREATE TRIGGER drop_orphan_entity AFTER DELETE ON memory_entities BEGIN
    DELETE FROM entities WHERE key = old.entityKey
      AND NOT EXISTS (SELECT 1 FROM memory_entities WHERE entityKey = old.entityKey);
  END;
`;
