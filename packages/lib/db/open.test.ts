import { expect, test } from "vitest";

import { createFakeDevice } from "@/test/fakes/device";
import { openSqlite } from "@/test/fakes/sqlite";
import { bytesOnDisk } from "@/test/support/database-bytes";

import { openDatabase } from "./open";

const FIRST = "CREATE TABLE notes (text); INSERT INTO notes VALUES ('kept')";
const SECOND = "ALTER TABLE notes ADD COLUMN stars DEFAULT 0";

async function storedWith(migrations) {
  const { sql, system, databaseName } = await createFakeDevice();
  await (await openDatabase(sql, system, migrations)).close();
  const connect = () => openSqlite(databaseName);
  return { connect, open: async (known) => openDatabase(await connect(), system, known) };
}

test("an older database gets only the migrations it lacks", async () => {
  const db = await (await storedWith([FIRST])).open([FIRST, SECOND]);
  expect(await db.all("SELECT * FROM notes")).toEqual([{ text: "kept", stars: 0 }]);
});

test("a migration that fails halfway leaves the database as it was", async () => {
  const { open } = await storedWith([FIRST]);
  await expect(open([FIRST, "DELETE FROM notes; nonsense"])).rejects.toThrow("syntax error");
  expect(await (await open([FIRST])).all("SELECT * FROM notes")).toEqual([{ text: "kept" }]);
});

test("a database from a newer release is refused untouched", async () => {
  const { open, connect } = await storedWith([FIRST, SECOND]);
  async function bytes() {
    const sql = await connect();
    const found = bytesOnDisk(sql);
    await sql.close();
    return found;
  }
  const before = await bytes();
  expect(before.includes("kept")).toBe(true);
  await expect(open([FIRST])).rejects.toThrow("newer Wrenkeep");
  expect((await bytes()).equals(before)).toBe(true);
});

test("one caller's rollback takes no other caller's write with it", async () => {
  const db = await (await storedWith([FIRST])).open([FIRST]);
  const heard = [];
  db.subscribe((changes) => heard.push(...changes));
  const add = (text) =>
    db.write(async (tx) => {
      await tx.insert("notes", { text });
      tx.touch("memories", text);
      await new Promise((resume) => setTimeout(resume, 2));
      if (text === "doomed") throw new Error("No");
    });

  await Promise.allSettled([add("doomed"), add("safe")]);
  expect(await db.all("SELECT * FROM notes")).toEqual([{ text: "kept" }, { text: "safe" }]);
  expect(heard).toEqual([{ topic: "memories", memoryId: "safe" }]);
});
