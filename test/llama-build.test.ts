import { execFileSync } from "node:child_process";
import { cpSync, existsSync, mkdtempSync, readdirSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join, resolve } from "node:path";

import { expect, onTestFinished, test } from "vitest";

import { scripts } from "../package.json";
import withLlamaFromSource from "../plugins/with-llama-from-source";

const LLAMA = "node_modules/llama.rn";
const read = (...path) => readFileSync(join(...path), "utf8");
const PATCH = `patches/llama.rn+${JSON.parse(read(LLAMA, "package.json")).version}.patch`;

/** The sources that hold a prompt or an answer as text. */
const SOURCES = readdirSync(join(LLAMA, "cpp"), { recursive: true })
  .map((path) => String(path).replaceAll("\\", "/"))
  .filter((path) => /^(rn-|jsi\/|common\/(chat|sampling|reasoning)).*\.(cpp|hpp|h)$/.test(path))
  .map((path) => join(LLAMA, "cpp", path));

const LIVE_LOG = /\b(?:LOG_(?:INFO?|WARNING|WRN|ERR(?:OR)?)|log(?:Info|Error|Debug))\([^]*?\);/g;
const NOTE =
  /\b(?:(?:full_)?prompt|\w*input|\w*_text|content|ss)\.(?!size)|tokens_to_\w+\(|token_to_piece/;

const loggedNotes = (root) =>
  SOURCES.flatMap((path) => read(root, path).match(LIVE_LOG) ?? []).filter((call) =>
    NOTE.test(call.replace(/"(?:\\.|[^"\\])*"/g, "")),
  );

test("the patch applies, and leaves no log line that prints a note or its token ids", () => {
  const copy = mkdtempSync(join(tmpdir(), "wrenkeep-patch-"));
  onTestFinished(() => rmSync(copy, { recursive: true }));
  for (const path of [...SOURCES, join(LLAMA, "package.json"), "package.json", PATCH]) {
    cpSync(path, join(copy, path), { recursive: true });
  }
  const patchPackage = (flag) =>
    execFileSync(process.execPath, [resolve("node_modules/patch-package"), flag], { cwd: copy });

  patchPackage("--error-on-fail");
  expect(loggedNotes(copy)).toEqual([]);
  patchPackage("--reverse");
  expect(loggedNotes(copy)).toHaveLength(5);
});

test("the patch was made for the installed llama.rn, whose debug logs are off", () => {
  expect(existsSync(PATCH)).toBe(true);

  expect(read(LLAMA, "cpp/common/log.h")).toContain("#define LOG_DEFAULT_LLAMA LOG_LEVEL_INFO");
  const cmake = ["", "rnllama"].map((folder) => `android/src/main/${folder}/CMakeLists.txt`);
  for (const build of ["llama-rn.podspec", "android/build.gradle", ...cmake]) {
    expect(read(LLAMA, build)).not.toContain("RNLLAMA_VERBOSE");
  }
});

test.each(["ios", "android"])("npm run %s builds only once the patch is in", (platform) => {
  expect(scripts[platform]).toMatch(/^npm run -s phone:prepare && /);
  expect(scripts["phone:prepare"]).toMatch(/^patch-package --error-on-fail --error-on-warn && /);
});

test("the plugin sets, once, the switches that llama.rn's two builds read", async () => {
  const config = withLlamaFromSource({ name: "App", slug: "app" });
  const run = async (mod, modResults) =>
    (await mod({ ...config, modRequest: {}, modResults })).modResults;
  const runTwice = async (mod, file) => run(mod, await run(mod, file));

  expect(await runTwice(config.mods.ios.podfile, { contents: "target 'App'" })).toEqual({
    contents: "ENV['RNLLAMA_BUILD_FROM_SOURCE'] = '1'\ntarget 'App'",
  });
  expect(read(LLAMA, "llama-rn.podspec")).toContain('if ENV["RNLLAMA_BUILD_FROM_SOURCE"] == "1"');

  expect(await runTwice(config.mods.android.gradleProperties, [])).toEqual([
    { type: "property", key: "rnllamaBuildFromSource", value: "true" },
  ]);
  expect(read(LLAMA, "android/build.gradle")).toContain('findProperty("rnllamaBuildFromSource")');
});
