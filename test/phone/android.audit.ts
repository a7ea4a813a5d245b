import { XML } from "@expo/config-plugins";
import { expect, test } from "vitest";

import ourModule from "@/modules/wrenkeep-engines/expo-module.config.json";

import { filesUnder, linkedInto, read, TRACKERS } from "./generated";

const { modules, libraries } = linkedInto("android");
const projects = modules.flatMap((module) => module.projects ?? []);
const folders = [...projects, ...libraries.map(({ platforms }) => platforms.android)].map(
  ({ sourceDir }) => sourceDir,
);
const inProjects = (pattern) =>
  ["android/app", ...folders].flatMap((folder) => filesUnder(folder, pattern));

const manifests = await Promise.all(
  inProjects(/src\/main\/AndroidManifest\w*\.xml$/).map(
    async (path) => (await XML.readXMLAsync({ path })).manifest,
  ),
);

/** The names that are left once the manifests are merged. */
function merged(elementsOf) {
  const attributes = manifests.flatMap(elementsOf).flatMap((element) => element?.$ ?? []);
  const names = new Set(attributes.map((element) => element["android:name"]));
  for (const element of attributes) {
    if (element["tools:node"] === "remove") names.delete(element["android:name"]);
  }
  return [...names].sort();
}

test("autolinking finds our module", () => {
  const classes = projects.flatMap((project) => project.modules.map((module) => module.classifier));
  expect(classes).toEqual(expect.arrayContaining(ourModule.android.modules));
});

test("the app and its libraries ask for these permissions only", () => {
  const permissions = merged((root) =>
    [root["uses-permission"], root["uses-permission-sdk-23"]].flat(),
  );
  expect(permissions.map((name) => name.replace("android.permission.", ""))).toEqual([
    "ACCESS_NETWORK_STATE",
    "CAMERA",
    "FOREGROUND_SERVICE",
    "FOREGROUND_SERVICE_MICROPHONE",
    "INTERNET",
    "MODIFY_AUDIO_SETTINGS",
    "POST_NOTIFICATIONS",
    "RECORD_AUDIO",
    "VIBRATE",
  ]);
});

test("cloud backup is off, and phone-to-phone transfer is not", async () => {
  expect(manifests[0].application[0].$).toMatchObject({
    "android:allowBackup": "false",
    "android:dataExtractionRules": "@xml/backup_rules",
  });
  const path = "android/app/src/main/res/xml/backup_rules.xml";
  const rules = (await XML.readXMLAsync({ path }))["data-extraction-rules"];
  expect(Object.keys(rules)).toEqual(["cloud-backup"]);
  expect(rules["cloud-backup"][0].exclude.map(({ $ }) => `${$.domain}:${$.path}`)).toEqual([
    "root:.",
    "file:.",
    "database:.",
    "sharedpref:.",
    "external:.",
  ]);
});

test("no component or declared dependency tracks, reports or updates", () => {
  const components = merged(({ application: [application] = [{}] }) =>
    ["activity", "service", "receiver", "provider"].flatMap((kind) => application[kind]),
  );
  const dependencies = inProjects(/build\.gradle(\.kts)?$/).flatMap(
    (path) => read(path).match(/^\s*(implementation|api|runtimeOnly)\b.*/gm) ?? [],
  );
  expect(components).toContain("expo.modules.audio.service.AudioRecordingService");
  expect(dependencies.join()).toMatch(/tesseract4android/i);
  expect(
    [...components, ...dependencies, ...folders].filter((name) => TRACKERS.test(name)),
  ).toEqual([]);
});

test("the app needs Android 13", () => {
  expect(read("android/gradle.properties")).toContain("android.minSdkVersion=33");
});
