import type { Instant } from "@/packages/types/model";
import type { SqlDriver, SqlValue } from "@/packages/types/storage";
import type { System } from "@/packages/types/system";

import { takeTurns } from "../turns";

/** "memories" is their existence, title and text; "tags" takes in entities and sentiment. */
export const TOPICS = ["memories", "transcript", "jobs", "tags", "settings", "models"] as const;
export type Topic = (typeof TOPICS)[number];

/** Something that a commit touched. Without a memory, it may concern any. */
export interface Change {
  topic: Topic;
  memoryId?: string;
}

export interface Sql {
  all<Row>(statement: string, ...parameters: SqlValue[]): Promise<Row[]>;
  first<Row>(statement: string, ...parameters: SqlValue[]): Promise<Row | undefined>;
}

export interface Transaction extends Sql {
  now: Instant;
  newId(): string;
  run(statement: string, ...parameters: SqlValue[]): Promise<void>;
  /** The table and the row's keys go into the statement, so they must come from our own code. */
  insert(table: string, row: Record<string, SqlValue>): Promise<void>;
  /** Tells subscribers after the commit. */
  touch(topic: Topic, memoryId?: string): void;
  /** Says that this deletes the owner's words, so the log is emptied after the commit. */
  erases(): void;
}

/** Its own `all` and `first` wait their turn, so they must not be called inside `read` or `write`. */
export interface Database extends Sql {
  /** Several queries with no write between them. */
  read<Result>(work: (sql: Sql) => Promise<Result>): Promise<Result>;
  write<Result>(work: (tx: Transaction) => Promise<Result>): Promise<Result>;
  subscribe(listener: (changes: Change[]) => void): () => void;
  close(): Promise<void>;
}

export const EMPTY_THE_LOG = "PRAGMA wal_checkpoint(TRUNCATE)";

/** Takes turns on one connection, so no query lands inside another caller's transaction. */
export function createDatabase(driver: SqlDriver, system: System): Database {
  const listeners = new Set<(changes: Change[]) => void>();
  const inTurn = takeTurns();

  const sql: Sql = {
    all: (statement, ...parameters) => driver.query(statement, parameters),
    first: async <Row>(statement: string, ...parameters: SqlValue[]) =>
      (await driver.query<Row>(statement, parameters)).at(0),
  };

  async function transact<Result>(work: (tx: Transaction) => Promise<Result>): Promise<Result> {
    const changes: Change[] = [];
    let hasErased = false;
    const tx: Transaction = {
      ...sql,
      now: system.now(),
      newId: system.newId,
      run: async (statement, ...parameters) => void (await driver.query(statement, parameters)),
      insert: (table, row) => {
        const columns = Object.keys(row);
        const slots = columns.map(() => "?");
        return tx.run(`INSERT INTO ${table} (${columns}) VALUES (${slots})`, ...Object.values(row));
      },
      touch: (topic, memoryId) => void changes.push({ topic, memoryId }),
      erases: () => void (hasErased = true),
    };

    let result: Result;
    await tx.run("BEGIN IMMEDIATE");
    try {
      result = await work(tx);
      await tx.run("COMMIT");
    } catch (error) {
      // After a full disk SQLite has already rolled back, and says so with a second error.
      await tx.run("ROLLBACK").catch(() => undefined);
      throw error;
    }
    // The commit stands even if this fails; the next launch empties the log too.
    if (hasErased) await tx.run(EMPTY_THE_LOG).catch(() => undefined);
    if (changes.length > 0) listeners.forEach((listener) => listener(changes));
    return result;
  }

  return {
    all: (statement, ...parameters) => inTurn(() => sql.all(statement, ...parameters)),
    first: (statement, ...parameters) => inTurn(() => sql.first(statement, ...parameters)),
    read: (work) => inTurn(() => work(sql)),
    write: (work) => inTurn(() => transact(work)),
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    close: () => inTurn(() => driver.close()),
  };
}
