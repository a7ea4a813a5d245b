import { copyFile, DocumentDirectoryPath, mkdir } from "@dr.pogodin/react-native-fs";
import { Directory, File, FileMode, Paths, type FileHandle } from "expo-file-system";

import type { FileStore } from "@/packages/types/storage";

// A web address may hold these four as they are, but on Android java.net.URI rejects them.
const fileAt = (path: string) =>
  new File(Paths.join(Paths.document, path).replace(/[[\]^|]/g, encodeURIComponent));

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
    async copyIn(sourceUri, path) {
      const copy = withItsFolder(fileAt(path));
      await new File(sourceUri).copy(copy, { overwrite: true });
      // Some of Android's providers hand over a pipe, which Expo's fast copy takes for an empty file.
      if (sourceUri.startsWith("content:") && copy.size === 0) {
        await copyFile(sourceUri, decodeURIComponent(copy.uri));
      }
    },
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
      const file = fileAt(path);
      const { exists, isDirectory } = Paths.info(file.uri);
      if (exists) (isDirectory ? new Directory(file.uri) : file).delete();
    },
    freeBytes: async () => Paths.availableDiskSpace,
  };
}
