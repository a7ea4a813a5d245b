import type { FakeDevice } from "../fakes/device";

export interface Fault {
  kind: "killed before" | "killed after" | "disk full";
  /** How many writes succeed first. */
  afterWrites: number;
}

// SQLite can always roll back, and removing a file needs no room.
const READS = /^\s*(SELECT|WITH|ROLLBACK)\b/;
const NEEDS_NO_ROOM = ["move", "remove"];

/**
 * Makes one write of the device, to the database or to a file, go wrong. After a kill nothing
 * reaches storage; a full disk stays full. `mend` puts the device back as it was.
 */
export function injectFault({ sql, files }: FakeDevice, fault: Fault) {
  const sound = { query: sql.query, files: { ...files } };
  let writes = 0;
  const hasStruck = () => writes > fault.afterWrites;
  const isDead = () => hasStruck() && fault.kind !== "disk full";

  async function write(name: string, whole: () => Promise<unknown>, half?: () => Promise<void>) {
    if (isDead()) throw new Error("Killed");
    if (writes++ < fault.afterWrites) return whole();
    if (fault.kind === "disk full" && NEEDS_NO_ROOM.includes(name)) return whole();
    await (fault.kind === "killed after" ? whole() : half?.());
    throw new Error(isDead() ? "Killed" : "database or disk is full");
  }

  const firstHalf = (path: string, bytes: Uint8Array) =>
    sound.files.append(path, bytes.slice(0, bytes.length >> 1));

  Object.assign(sql, {
    query: (statement, parameters) =>
      READS.test(statement) && !isDead()
        ? sound.query(statement, parameters)
        : write("query", () => sound.query(statement, parameters)),
  });
  Object.assign(files, {
    append: (path, bytes) =>
      write(
        "append",
        () => sound.files.append(path, bytes),
        () => firstHalf(path, bytes),
      ),
    copyIn: (uri, path) =>
      write(
        "copyIn",
        () => sound.files.copyIn(uri, path),
        () => firstHalf(path, files.bytesAt(uri)),
      ),
    move: (from, to) => write("move", () => sound.files.move(from, to)),
    remove: (path) => write("remove", () => sound.files.remove(path)),
  });

  function mend(): void {
    sql.query = sound.query;
    Object.assign(files, sound.files);
  }

  return { hasStruck, isDead, mend };
}
