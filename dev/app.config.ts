import type { ExpoConfig } from "expo/config";

import { version } from "../package.json";

export default {
  name: "Wrenkeep",
  slug: "wrenkeep",
  version,
  platforms: ["web"],
  userInterfaceStyle: "automatic",
  web: { bundler: "metro", output: "single" },
  experiments: { reactCompiler: true },
} satisfies ExpoConfig;
