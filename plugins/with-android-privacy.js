// @ts-check
const { mkdirSync, writeFileSync } = require("node:fs");
const { join } = require("node:path");
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require("expo/config-plugins");

const DOMAINS = ["root", "file", "database", "sharedpref", "external"];

// A kind of transfer that has no section here stays on, so phone-to-phone transfer does.
const BACKUP_RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
${DOMAINS.map((domain) => `    <exclude domain="${domain}" path="." />`).join("\n")}
  </cloud-backup>
</data-extraction-rules>
`;

// With this, expo-image-picker has Play services fetch a photo picker, which Android 13 has built in.
const PLAY_SERVICES_REQUEST = "com.google.android.gms.metadata.ModuleDependencies";

/** @type {import("expo/config-plugins").ConfigPlugin} */
module.exports = (config) => {
  const withRules = withDangerousMod(config, [
    "android",
    (mod) => {
      const folder = join(mod.modRequest.platformProjectRoot, "app/src/main/res/xml");
      mkdirSync(folder, { recursive: true });
      writeFileSync(join(folder, "backup_rules.xml"), BACKUP_RULES);
      return mod;
    },
  ]);

  return withAndroidManifest(withRules, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$["android:dataExtractionRules"] = "@xml/backup_rules";
    const removal = { "android:name": PLAY_SERVICES_REQUEST, "tools:node": "remove" };
    application.service = (application.service ?? [])
      .filter(({ $ }) => $["android:name"] !== PLAY_SERVICES_REQUEST)
      .concat({ $: removal });
    return mod;
  });
};
