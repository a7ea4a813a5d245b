import { randomUUID } from "node:crypto";

import { openNotebook, type Notebook } from "@/packages/lib/notebook";

import { filesOnDisk } from "../support/database-bytes";
import { createFakeAnalyzer } from "./analyzer";
import { createFakeArchiver } from "./archiver";
import { createFakeFiles } from "./files";
import { createFakeMedia } from "./media";
import { createFakeModels } from "./models";
import { createFakeRecorder } from "./recorder";
import { createFakeSpeech } from "./speech";
import { openSqlite } from "./sqlite";
import { createFakeSystem } from "./system";

export async function createFakeDevice() {
  const databaseName = randomUUID();
  const files = createFakeFiles();
  return {
    databaseName,
    sql: await openSqlite(databaseName),
    files,
    system: createFakeSystem(),
    recorder: createFakeRecorder(files),
    speech: createFakeSpeech(files),
    media: createFakeMedia(files),
    analyzer: createFakeAnalyzer(),
    models: createFakeModels(files),
    archiver: createFakeArchiver(files),
  };
}

export type FakeDevice = Awaited<ReturnType<typeof createFakeDevice>>;
export type TestNotebook = Notebook & { device: FakeDevice };

export async function openTestNotebook(given?: FakeDevice): Promise<TestNotebook> {
  const device = given ?? (await createFakeDevice());
  return { ...(await openNotebook(device)), device };
}

/** Kills the app, which gets no chance to tidy up, and launches it on the same storage. */
export async function relaunch({ device, jobs }: TestNotebook): Promise<TestNotebook> {
  const [database, log] = filesOnDisk(device.sql);
  await device.sql.close();
  void jobs.stop();
  // Closing rolled back and emptied the log, which a kill would not have done.
  const { sqlite3_js_posix_create_file: writeFile } = device.sql.sqlite.capi;
  writeFile(`/${device.databaseName}`, database);
  if (log.length > 0) writeFile(`/${device.databaseName}-wal`, log);
  return openTestNotebook({ ...device, sql: await openSqlite(device.databaseName) });
}
