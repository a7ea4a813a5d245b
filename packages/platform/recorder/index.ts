import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from "expo-audio";
import { PermissionsAndroid, Platform } from "react-native";

import { audioPackaging } from "@/modules/wrenkeep-engines/src/audio-packaging";
import type { Recorder } from "@/packages/types/recorder";
import type { FileStore } from "@/packages/types/storage";

import { enterPlaybackMode } from "./audio-mode";
import { ADTS, openTake, TAKES_FOLDER } from "./take";

const isAllowed = async () => (await getRecordingPermissionsAsync()).granted;

const mayNotify = async () =>
  (await PermissionsAndroid.request("android.permission.POST_NOTIFICATIONS")) === "granted";

export function createPhoneRecorder(files: FileStore): Recorder {
  // iOS refuses during a call. That must not stop the launch; memos then obey the silent switch.
  enterPlaybackMode().catch(() => undefined);

  return {
    folder: TAKES_FOLDER,
    raw: ADTS,
    packaged: { extension: "m4a", mimeType: "audio/mp4" },
    isAllowed,
    async prepare(request) {
      // Expo's requests open an activity even where the answer is known, which counts as leaving the app.
      if (!(await isAllowed()) && !(await requestRecordingPermissionsAsync()).granted) return null;
      // Android records out of sight only under a notification.
      const worksInBackground = Platform.OS !== "android" || (await mayNotify());
      return openTake(request, worksInBackground);
    },
    repackage: async (from, to) =>
      audioPackaging.repackage(await files.uriOf(from), await files.uriOf(to)),
  };
}
