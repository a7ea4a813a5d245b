import { TemporaryDirectoryPath } from "@dr.pogodin/react-native-fs";
import { Directory, File, Paths } from "expo-file-system";

import type { PickedFile, Picker } from "@/packages/types/media";

import { systemPickers } from "./pickers";

// Where Expo's libraries, and the iOS document picker, leave copies of the owner's files.
const COPIES_FOLDER = /^(ImagePicker|ImageManipulator|VideoThumbnails|.+-Inbox)$/;

function removeAllCopies(): void {
  for (const parent of [Paths.cache, new Directory(`file://${TemporaryDirectoryPath}`)]) {
    for (const entry of parent.list()) if (COPIES_FOLDER.test(entry.name)) entry.delete();
  }
}

/**
 * The system's pickers, leaving no copy that could outlive its memory. Whenever nothing picked
 * is in use it empties their folders, which also covers a failure or a kill.
 */
export function createTidyPicker(): Picker {
  const inUse = new Set<string | Promise<unknown>>();

  function letGo(held: string | Promise<unknown>): void {
    inUse.delete(held);
    if (inUse.size === 0) removeAllCopies();
  }

  async function hold(picking: Promise<PickedFile[]>): Promise<PickedFile[]> {
    inUse.add(picking);
    try {
      const picked = await picking;
      for (const { uri } of picked) inUse.add(uri);
      return picked;
    } finally {
      letGo(picking);
    }
  }

  return {
    mayUseCamera: systemPickers.mayUseCamera,
    fromCamera: () => hold(systemPickers.fromCamera()),
    fromLibrary: () => hold(systemPickers.fromLibrary()),
    fromFiles: (options) => hold(systemPickers.fromFiles(options)),
    fromInterruption: () => hold(systemPickers.fromInterruption()),
    async release({ uri }) {
      // At once, so that a batch of videos never needs twice its size.
      const isCopy = uri.startsWith("file:") && COPIES_FOLDER.test(uri.split("/").at(-2) ?? "");
      if (isCopy && new File(uri).exists) new File(uri).delete();
      letGo(uri);
    },
  };
}
