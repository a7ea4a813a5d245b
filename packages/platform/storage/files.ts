import { DocumentDirectoryPath, mkdir } from "@dr.pogodin/react-native-fs";
import { Directory, File, FileMode, Paths, type FileHandle } from "expo-file-system";

import type { FileStore } from "@/packages/types/storage";

const fileAt = (path: string) => new File(Paths.document, path);

function withItsFolder(file: File): File {
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

function whileOpen<Result>(file: File, mode: FileMode, work: (handle: FileHandle) => Result) {
  const handle = file.open(mode);
  try {
    return work(handle);
  } finally {
    handle.close();
  }
}

export async function openPhoneFiles(): Promise<FileStore> {
  // The database, media and models all lie under here. Android's backup rules do the same job.
  await mkdir(DocumentDirectoryPath, { NSURLIsExcludedFromBackupKey: true });

  return {
    uriOf: async (path) => fileAt(path).uri,
    copyIn: async (sourceUri, path) =>
      new File(sourceUri).copy(withItsFolder(fileAt(path)), { overwrite: true }),
    move: async (from, to) => fileAt(from).move(withItsFolder(fileAt(to)), { overwrite: true }),
    async append(path, bytes) {
      const file = fileAt(path);
      if (!file.exists) file.create({ intermediates: true });
      // On a full disk a handle throws, where `File.write` would end the app on iOS.
      whileOpen(file, FileMode.Append, (handle) => handle.writeBytes(bytes));
    },
    read: async (path, offset, length) =>
      whileOpen(fileAt(path), FileMode.ReadOnly, (handle) => {
        handle.offset = offset;
        return handle.readBytes(length);
      }),
    async sizeOf(path) {
      const file = fileAt(path);
      return file.exists ? file.size : null;
    },
    async remove(path) {
      const { exists, isDirectory } = Paths.info(fileAt(path).uri);
      if (exists) (isDirectory ? new Directory(Paths.document, path) : fileAt(path)).delete();
    },
    freeBytes: async () => Paths.availableDiskSpace,
  };
}
