import { execSync } from "node:child_process";
import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";

/** Names by which analytics, crash reporting, advertising, push and update components go. */
export const TRACKERS =
  /firebase|crashlytics|analytics|telemetry|android\.gms|play-services|mlkit|datatransport|sentry|bugsnag|amplitude|mixpanel|posthog|appsflyer|datadog|appcenter|codepush|onesignal|admob|netinfo|expo-(updates|insights|observe|notifications|dev-client|eas)/i;

export const read = (path: string) => readFileSync(path, "utf8");

export const filesUnder = (folder: string, pattern: RegExp) =>
  readdirSync(folder, { recursive: true, encoding: "utf8" })
    .map((name) => join(folder, name))
    .filter((path) => pattern.test(path));

const autolinking = (command: string, platform: string) =>
  JSON.parse(execSync(`npx expo-modules-autolinking ${command} -p ${platform} --json`).toString());

/** What a native build would link: Expo's modules, and React Native's own kind. */
export function linkedInto(platform: "ios" | "android") {
  const { modules } = autolinking("resolve", platform === "ios" ? "apple" : platform);
  const { dependencies } = autolinking("react-native-config", platform);
  return { modules, libraries: Object.values(dependencies) };
}
