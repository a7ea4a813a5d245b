/** Is told how much is done, from 0 to 1. */
export type OnProgress = (progress: number) => void;

interface ZipEntry {
  /** As the zip gives it, so not to be trusted. */
  name: string;
  /** Once unpacked. */
  sizeBytes: number;
}

/** Streams zip files of any size. Paths are those of the file store. */
export interface Archiver {
  /** Packs what the folder holds. The zip's own folder must exist. */
  pack(folder: string, zipPath: string, onProgress: OnProgress): Promise<void>;
  /** Files only. */
  list(zipPath: string): Promise<ZipEntry[]>;
  /** Unpacks the files and folders with these names. Rejects a wrong checksum, or a name that leaves `folder`. */
  unpack(zipPath: string, names: string[], folder: string, onProgress: OnProgress): Promise<void>;
}
