import Constants from "expo-constants";
import { randomUUID } from "expo-crypto";
import * as Haptics from "expo-haptics";
import { openSettings } from "expo-linking";
import { getLocales } from "expo-localization";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";

import { FOLDERS } from "@/packages/constants/folders";
import { safeFileName } from "@/packages/lib/text/file-name";
import type { FileStore } from "@/packages/types/storage";
import type { Haptic, System } from "@/packages/types/system";

const HAPTICS: Record<Haptic, () => Promise<void>> = {
  light: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  medium: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
};

export function createPhoneSystem(files: FileStore): System {
  return {
    appVersion: Constants.expoConfig?.version ?? "",
    now: () => Date.now(),
    utcOffsetMinutes: (at) => Math.round(-new Date(at).getTimezoneOffset()),
    newId: randomUUID,
    language: () => getLocales()[0].languageTag,
    // A phone without a motor refuses, and that is no fault.
    haptic: (kind) => void HAPTICS[kind]().catch(() => undefined),
    openSettings,
    shareText: async (message) => void (await Share.share({ message })),
    async shareFile({ path, name, mimeType }) {
      // The sheet shows a file's name on disk, and ours are generated.
      const isNamed = path.endsWith(`/${name}`);
      const sharedPath = isNamed ? path : `${FOLDERS.shared}/${safeFileName(name)}`;
      if (!isNamed) {
        await files.remove(FOLDERS.shared);
        await files.copyIn(await files.uriOf(path), sharedPath);
      }
      await shareAsync(await files.uriOf(sharedPath), { mimeType, dialogTitle: name });
    },
  };
}
