// Puts the wasm and model files that each `dev/*/vendor.json` lists where the browser build
// serves them, so no engine turns to a CDN.
import { cpSync, existsSync, readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";

for (const folder of readdirSync("dev")) {
  const list = join("dev", folder, "vendor.json");
  if (!existsSync(list)) continue;
  const sources: Record<string, string> = JSON.parse(readFileSync(list, "utf8"));
  for (const [target, source] of Object.entries(sources)) {
    cpSync(join("node_modules", source), join("dev/public/vendor", target), { recursive: true });
  }
}
