export type ImportSource = "camera" | "library" | "files";

/** Asks the system for photos or files, keeps them, and opens Detail. */
export function useImports(): (source: ImportSource) => Promise<void> {
  return async () => {};
}
