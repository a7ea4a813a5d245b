const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

const inRoot = (name) => path.join(__dirname, "..", name);
const config = getDefaultConfig(__dirname);
config.watchFolders = [inRoot(".")];

module.exports = withNativeWind(config, {
  input: inRoot("global.css"),
  configPath: inRoot("tailwind.config.js"),
  disableTypeScriptGeneration: true,
});
