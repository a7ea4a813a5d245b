export const GRAPH = `
  -- Where each node of the graph lies, in tenths of a layout unit.
  -- "settledLinks" is how many links it had when it came to rest, or -1 if it has not.
  CREATE TABLE memory_positions (
    memoryKey INTEGER PRIMARY KEY REFERENCES memories (key) ON DELETE CASCADE,
    x INTEGER NOT NULL,
    y INTEGER NOT NULL,
    isPinned INTEGER NOT NULL,
    settledLinks INTEGER NOT NULL DEFAULT -1
  );

  -- "name" is a tag's name or an entity's tagName. The row goes with the last of the two.
  CREATE TABLE name_positions (
    name TEXT PRIMARY KEY,
    x INTEGER NOT NULL,
    y INTEGER NOT NULL,
    isPinned INTEGER NOT NULL,
    settledLinks INTEGER NOT NULL DEFAULT -1
  ) WITHOUT ROWID;
  CREATE TRIGGER unplace_tag AFTER DELETE ON tags BEGIN
    DELETE FROM name_positions WHERE name = old.name
      AND NOT EXISTS (SELECT 1 FROM entities WHERE tagName = old.name);
  END;
  CREATE TRIGGER unplace_entity AFTER DELETE ON entities BEGIN
    DELETE FROM name_positions WHERE name = old.tagName
      AND NOT EXISTS (SELECT 1 FROM entities WHERE tagName = old.tagName)
      AND NOT EXISTS (SELECT 1 FROM tags WHERE tags.name = old.tagName);
  END;
`;
