const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

const inRoot = (name) => path.join(__dirname, "..", name);
const config = getDefaultConfig(__dirname);
config.watchFolders = [inRoot(".")];
// On two cores Metro would use only one.
config.maxWorkers = Math.max(config.maxWorkers, 2);

module.exports = withNativeWind(config, {
  input: inRoot("global.css"),
  configPath: inRoot("tailwind.config.js"),
  disableTypeScriptGeneration: true,
});
