import { execFileSync } from "node:child_process";
import { describe, expect, test } from "vitest";

import { filesUnder, read, TRACKERS } from "./generated";

const REACHES_THE_NETWORK =
  /\bfetch\(|expo\/fetch|XMLHttpRequest|WebSocket|EventSource|sendBeacon|(down|up)load(File|Task|Async)|\.upload\(|openURL|["'`]https?:\/\/\w/i;

const HERMES_FOLDERS = { linux: "linux64-bin", darwin: "osx-bin", win32: "win64-bin" };

describe.each(["ios", "android"])("the %s bundle", (platform) => {
  const [bundle] = filesUnder(`dist/_expo/static/js/${platform}`, /\.js$/);
  const { sources, sourcesContent } = JSON.parse(read(`${bundle}.map`));
  const ours = sources
    .map((path, place) => ({ path: path.replace(/^\//, ""), code: sourcesContent[place] }))
    .filter(
      ({ path }) => /\.\w+$/.test(path) && !path.includes("node_modules/") && !path.includes("\0"),
    );

  test("holds only the app's own source: nothing from dev, test or bench", () => {
    const tops = new Set(ours.map(({ path }) => path.split("/")[0]));
    tops.delete("global.css");
    expect([...tops].sort()).toEqual(["app", "index.ts", "modules", "packages", "theme.config.js"]);
    expect(ours.filter(({ path }) => path.includes(".test."))).toEqual([]);
    expect(
      sources.filter((path) => /sqlite-wasm|onnxruntime|tesseract\.js|pdfjs/.test(path)),
    ).toEqual([]);
  });

  test("has one module of ours that can reach the network", () => {
    const online = ours.filter(
      ({ path, code }) => /\.tsx?$/.test(path) && REACHES_THE_NETWORK.test(code),
    );
    expect(online.map(({ path }) => path)).toEqual(["packages/platform/models/fetch-range.ts"]);
  });

  test("has no library that tracks, reports or updates", () => {
    const packages = sources.flatMap(
      (path) => path.match(/(?<=node_modules\/)(@[^/]+\/)?[^/]+/g) ?? [],
    );
    expect(packages).toContain("llama.rn");
    expect(packages.filter((name) => TRACKERS.test(name))).toEqual([]);
  });

  // Hermes ships no compiler for Linux on Arm.
  test.runIf(process.platform !== "linux" || process.arch === "x64")("compiles with Hermes", () => {
    const compiler = `node_modules/hermes-compiler/hermesc/${HERMES_FOLDERS[process.platform]}/hermesc`;
    const compile = () =>
      execFileSync(compiler, ["-w", "-O0", "-emit-binary", "-out", `${bundle}.hbc`, bundle]);
    expect(compile).not.toThrow();
  });
});
