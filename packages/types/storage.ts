export type SqlValue = string | number | null | Uint8Array;

/** One SQLite connection. Transactions are the caller's business. */
export interface SqlDriver {
  /** Runs one statement and gives its rows. */
  query<Row>(statement: string, parameters: SqlValue[]): Promise<Row[]>;
  /** Runs any number of statements that take no parameters. */
  execute(script: string): Promise<void>;
  close(): Promise<void>;
}

/** The notebook's folder. Paths are relative to it, and parent folders are made as needed. */
export interface FileStore {
  /** An address that players, viewers and engines can open. */
  uriOf(path: string): Promise<string>;
  /** Copies an outside file in without reading it into memory. */
  copyIn(sourceUri: string, path: string): Promise<void>;
  /** Replaces whatever is at `to`. */
  move(from: string, to: string): Promise<void>;
  append(path: string, bytes: Uint8Array): Promise<void>;
  /** Gives fewer bytes where the file ends sooner. */
  read(path: string, offset: number, length: number): Promise<Uint8Array>;
  /** Null where there is no such file. */
  sizeOf(path: string): Promise<number | null>;
  /** Removes a file, or a folder with all it holds. A missing one is no error. */
  remove(path: string): Promise<void>;
  freeBytes(): Promise<number>;
}
