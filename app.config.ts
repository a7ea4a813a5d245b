import type { ExpoConfig } from "expo/config";

import { version } from "./package.json";
import { palettes } from "./theme.config";

const APP_ID = "app.wrenkeep.notebook";

const microphonePermission = "Wrenkeep records your voice memos. They stay on this device.";

export default {
  name: "Wrenkeep",
  slug: "wrenkeep",
  version,
  platforms: ["ios", "android"],
  icon: "./assets/icon.png",
  userInterfaceStyle: "automatic",
  primaryColor: palettes.light.accent,
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSSpeechRecognitionUsageDescription:
        "Wrenkeep turns your recordings into text on this device. It never sends audio anywhere.",
    },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/adaptive-icon.png",
      backgroundColor: palettes.light.accent,
    },
    // Libraries and the template ask for these; the system's pickers make them needless.
    blockedPermissions: [
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.WRITE_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.ACCESS_WIFI_STATE",
    ],
  },
  plugins: [
    [
      "expo-audio",
      { microphonePermission, enableBackgroundRecording: true, enableBackgroundPlayback: false },
    ],
    [
      "expo-image-picker",
      {
        microphonePermission,
        cameraPermission: "Wrenkeep takes photos for your notebook. They stay on this device.",
        photosPermission: "Wrenkeep copies the photos and videos you pick into your notebook.",
      },
    ],
    [
      "expo-splash-screen",
      {
        image: "./assets/splash.png",
        imageWidth: 160,
        backgroundColor: palettes.light.page,
        dark: { image: "./assets/splash-dark.png", backgroundColor: palettes.dark.page },
      },
    ],
    // Android 13 is the first whose on-device recogniser takes recorded audio.
    ["expo-build-properties", { android: { minSdkVersion: 33 } }],
    "./plugins/with-android-privacy",
    "./plugins/with-llama-from-source",
  ],
  experiments: { reactCompiler: true },
} satisfies ExpoConfig;
