import type { ExpoConfig } from "expo/config";

import { version } from "./package.json";

const APP_ID = "app.wrenkeep.notebook";

export default {
  name: "Wrenkeep",
  slug: "wrenkeep",
  version,
  platforms: ["ios", "android"],
  userInterfaceStyle: "automatic",
  ios: { bundleIdentifier: APP_ID, supportsTablet: true },
  android: { package: APP_ID },
  experiments: { reactCompiler: true },
} satisfies ExpoConfig;
