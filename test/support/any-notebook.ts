import * as fc from "fast-check";

import { FOLDERS } from "@/packages/constants/folders";
import { insertMediaMemory } from "@/packages/lib/capture/new-memory";
import { insertNote } from "@/packages/lib/capture/notes";
import { enqueueJob, refreshStatus } from "@/packages/lib/jobs/queue";
import { addRecognizedText, addVersion, readShownVersion } from "@/packages/lib/memories/versions";
import { changeSettings } from "@/packages/lib/settings";
import { addTags } from "@/packages/lib/tagging/tags";
import { appendSentences } from "@/packages/lib/transcript/segments";

import { openTestNotebook } from "../fakes/device";

const SOURCES = { audio: "speech", video: "speech", photo: "ocr", file: "pdf" };
const text = fc.oneof(fc.string({ unit: "grapheme" }), fc.constant('"a",\n]}\n\u2028../\\'));

export const PLAIN_MEMO = {
  type: "audio",
  moment: { capturedAt: Date.UTC(2026, 4, 9, 15, 30), utcOffsetMinutes: 540 },
  title: "Walk",
  words: "Herons by the weir.",
  bytes: new TextEncoder().encode("sound"),
  versions: [],
  tags: [],
  score: null,
  job: null,
};

export const anyMemory = fc.record({
  type: fc.constantFrom("text", ...Object.keys(SOURCES)),
  moment: fc.record({
    capturedAt: fc.integer({ min: -1e13, max: 1e13 }),
    utcOffsetMinutes: fc.integer({ min: -720, max: 840 }),
  }),
  title: text,
  words: text,
  bytes: fc.uint8Array({ maxLength: 2000, size: "max" }),
  versions: fc.array(
    fc.record({ kind: fc.constantFrom("edit", "polish", "translation"), text, show: fc.boolean() }),
    { maxLength: 3 },
  ),
  tags: fc.array(fc.oneof(fc.constant("shared"), text), { maxLength: 3 }),
  score: fc.option(fc.integer({ min: -8, max: 8 }).map((eighths) => eighths / 8)),
  job: fc.option(fc.constantFrom("queued", "failed")),
});

async function capture(tx, files, { type, moment, title, words, bytes }) {
  if (type === "text") {
    return insertNote(tx, { title, body: `- [ ] first\n- [ ] second\n${words}` }, moment);
  }
  const localPath = `${FOLDERS.media}/${tx.newId()}.bin`;
  const thumbnailPath = `${FOLDERS.thumbnails}/${tx.newId()}.jpg`;
  await files.append(localPath, bytes);
  await files.append(thumbnailPath, bytes.slice(0, 3));
  const facts = { mimeType: "x/y", sizeBytes: bytes.length, durationMs: 9e4, waveform: "[0,7]" };
  const asset = { localPath, thumbnailPath, originalName: `${title}.bin`, width: 4, ...facts };
  const memoryId = await insertMediaMemory(tx, { type, title, ...moment }, asset);
  const source = SOURCES[type];
  const sentence = { text: words, startMs: 65_000, endMs: 67_000, confidence: 0.5 };
  if (source === "speech") await appendSentences(tx, memoryId, [sentence]);
  if (words) await addRecognizedText(tx, { memoryId, source, language: "en", text: words });
  return memoryId;
}

async function addMemory(tx, files, memory) {
  const memoryId = await capture(tx, files, memory);
  const { key } = await tx.first("SELECT key FROM memories WHERE id = ?", memoryId);
  await tx.run("UPDATE checklist_items SET done = 1 WHERE position = 0");
  for (const { show, ...version } of memory.versions) {
    await addVersion(tx, { memoryId, language: "fr", modelId: "small", ...version }, { show });
  }
  await addTags(tx, memoryId, memory.tags, "user");
  if (memory.score !== null) {
    await addTags(tx, memoryId, ["porto"], "auto");
    for (const statement of [
      `UPDATE memories SET sentiment = 'neutral', sentimentScore = ${memory.score} WHERE key = ${key}`,
      "INSERT OR IGNORE INTO entities (id, name, tagName, kind) VALUES ('e', 'Porto', 'porto', 'place')",
      `INSERT INTO memory_entities SELECT ${key}, key FROM entities`,
      `INSERT INTO removed_tags VALUES (${key}, 'unwanted')`,
      `INSERT INTO memory_positions VALUES (${key}, ${key * 10}, -7, ${key % 2}, 2)`,
      "INSERT OR IGNORE INTO name_positions VALUES ('porto', 3, 4, 1, 5)",
    ]) {
      await tx.run(statement);
    }
  }
  if (memory.job) {
    const sourceVersionId = (await readShownVersion(tx, memoryId))?.id;
    await enqueueJob(tx, memoryId, { kind: "translate", language: "es", sourceVersionId });
    await tx.run(
      `UPDATE jobs SET state = ?, error = 'Stalled', progress = 0.5, checkpoint = '12'
       WHERE memoryId = ? AND kind = 'translate'`,
      memory.job,
      memoryId,
    );
    await refreshStatus(tx, memoryId);
  }
  return memoryId;
}

/** A notebook of these memories, whose jobs stay as they are. */
export async function notebookWith(memories) {
  const notebook = await openTestNotebook();
  await notebook.jobs.stop();
  if (memories.length > 0) await changeSettings(notebook, { speechLanguage: "pt" });
  const ids = [];
  for (const memory of memories) {
    ids.push(await notebook.db.write((tx) => addMemory(tx, notebook.device.files, memory)));
  }
  return { ...notebook, ids };
}

/**
 * Every row of every table, so that a new column cannot be left out of the archive unnoticed.
 * Generated keys give way to what they stand for, and paths to their files' bytes.
 */
export async function contentsOf({ db, device: { files } }) {
  const lookUp = (statement) => (value) => db.first(statement, value);
  const bytesAt = (path) => path && Buffer.from(files.stored.get(path)).toString("base64");
  const meanings = {
    memoryKey: lookUp("SELECT id FROM memories WHERE key = ?"),
    tagKey: lookUp("SELECT name FROM tags WHERE key = ?"),
    entityKey: lookUp("SELECT tagName, kind FROM entities WHERE key = ?"),
    sourceVersionId: lookUp("SELECT kind, text, isShown FROM text_versions WHERE id = ?"),
    localPath: bytesAt,
    thumbnailPath: bytesAt,
  };
  const tables = await db.all(
    `SELECT name FROM pragma_table_list
     WHERE type = 'table' AND name NOT LIKE 'sqlite%' AND name NOT IN ('memory_counts', 'erasures')`,
  );
  const contents = {};
  for (const { name } of tables) {
    contents[name] = [];
    for (const { key, id, ...row } of await db.all(`SELECT * FROM ${name}`)) {
      for (const column in meanings) {
        if (column in row) row[column] = await meanings[column](row[column]);
      }
      contents[name].push(JSON.stringify(name === "memories" ? { id, ...row } : row));
    }
    contents[name].sort();
  }
  return contents;
}
