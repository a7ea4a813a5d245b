import { execFileSync } from "node:child_process";
import { cpSync, mkdtempSync, readdirSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join, resolve } from "node:path";
import { expect, onTestFinished, test } from "vitest";

import { read } from "./generated";

test.each(readdirSync("patches"))("%s fits the installed library", (name) => {
  const copy = mkdtempSync(join(tmpdir(), "wrenkeep-patches-"));
  onTestFinished(() => rmSync(copy, { recursive: true }));
  const patch = join("patches", name);
  const manifest = join("node_modules", name.split("+")[0], "package.json");
  const patched = read(patch).match(/(?<=^\+\+\+ b\/).*/gm);
  for (const path of ["package.json", patch, manifest, ...patched]) cpSync(path, join(copy, path));

  const command = [resolve("node_modules/patch-package"), "--error-on-fail", "--error-on-warn"];
  expect(execFileSync(process.execPath, command, { cwd: copy }).toString()).toContain("✔");
});
