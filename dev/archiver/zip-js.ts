import type { Archiver } from "@/packages/types/archiver";

/** The file store, as streams. */
export interface StreamedFiles {
  /** The files at any depth, by their paths within the folder. */
  list(folder: string): Promise<string[]>;
  open(path: string): Promise<Blob>;
  create(path: string): Promise<WritableStream<Uint8Array<ArrayBuffer>>>;
}

const loadZipJs = () => import("@zip.js/zip.js/lib/zip-core-custom.js");
const OPTIONS = { useWebWorkers: false, checkCrc32: true };

/** An archiver on zip.js, for the browser and the tests. */
export function createZipJsArchiver(files: StreamedFiles): Archiver {
  async function entriesOf(zipPath: string) {
    const { BlobReader, ZipReader } = await loadZipJs();
    const reader = new ZipReader(new BlobReader(await files.open(zipPath)), OPTIONS);
    return (await reader.getEntries()).filter((entry) => !entry.directory);
  }

  return {
    async pack(folder, zipPath, onProgress) {
      const { BlobReader, ZipWriter } = await loadZipJs();
      const names = await files.list(folder);
      const opened = await Promise.all(names.map((name) => files.open(`${folder}/${name}`)));
      const writer = new ZipWriter(await files.create(zipPath), OPTIONS);
      for (const [done, name] of names.entries()) {
        onProgress(done / names.length);
        await writer.add(name, new BlobReader(opened[done]));
      }
      await writer.close();
    },
    list: async (zipPath) =>
      (await entriesOf(zipPath)).map(({ filename, uncompressedSize }) => ({
        name: filename,
        sizeBytes: uncompressedSize,
      })),
    async unpack(zipPath, names, folder, onProgress) {
      const wanted = (await entriesOf(zipPath)).filter(({ filename }) =>
        names.some((name) => `${filename}/`.startsWith(`${name}/`)),
      );
      for (const [done, entry] of wanted.entries()) {
        onProgress(done / wanted.length);
        await entry.getData(await files.create(`${folder}/${entry.filename}`));
      }
    },
  };
}
