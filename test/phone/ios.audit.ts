import { expect, test } from "vitest";

import ourModule from "@/modules/wrenkeep-engines/expo-module.config.json";

import { linkedInto, read, TRACKERS } from "./generated";

const { modules, libraries } = linkedInto("ios");
const plist = read("ios/Wrenkeep/Info.plist");

test("autolinking finds our module", () => {
  const ours = modules.find(({ pods }) => pods.some((pod) => pod.podName === "WrenkeepEngines"));
  expect(ours.modules.map((module) => module.class)).toEqual(ourModule.apple.modules);
});

test("the app asks for these permissions only, in our own words", () => {
  const reasons = [...plist.matchAll(/<key>NS(\w+)UsageDescription<\/key>\s*<string>(.*)</g)];
  expect(reasons.map(([, name]) => name).sort()).toEqual([
    "Camera",
    "Microphone",
    "PhotoLibrary",
    "SpeechRecognition",
  ]);
  for (const [, , words] of reasons) expect(words).toMatch(/^Wrenkeep /);
});

test("it runs in the background only for audio, and has no iCloud, push or file sharing", () => {
  const [, modes] = /UIBackgroundModes<\/key>\s*<array>(.*?)<\/array>/s.exec(plist);
  expect(modes.trim()).toBe("<string>audio</string>");
  expect(read("ios/Wrenkeep/Wrenkeep.entitlements")).not.toContain("<key>");
  expect(plist).not.toContain("UIFileSharingEnabled");
});

test("no pod or declared dependency tracks, reports or updates", () => {
  const podspecs = [
    ...modules.flatMap(({ pods }) => pods.map((pod) => `${pod.podspecDir}/${pod.podName}.podspec`)),
    ...libraries.map(({ platforms }) => platforms.ios.podspecPath),
  ];
  const dependencies = podspecs.flatMap((path) => read(path).match(/\.dependency\b.*/g) ?? []);
  expect(dependencies.join()).toContain("ExpoModulesCore");
  expect([...podspecs, ...dependencies].filter((name) => TRACKERS.test(name))).toEqual([]);
});
