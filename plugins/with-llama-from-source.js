// @ts-check
// llama.rn's ready-made libraries write prompts to the device log. These two settings make it
// compile the source in node_modules instead, which our patch has silenced.
const { AndroidConfig, withGradleProperties, withPodfile } = require("expo/config-plugins");

const POD_SETTING = "ENV['RNLLAMA_BUILD_FROM_SOURCE'] = '1'\n";

/** @type {import("expo/config-plugins").ConfigPlugin} */
module.exports = (config) => {
  const withPods = withPodfile(config, (mod) => {
    mod.modResults.contents = POD_SETTING + mod.modResults.contents.replace(POD_SETTING, "");
    return mod;
  });
  return withGradleProperties(withPods, (mod) => {
    const { updateAndroidBuildProperty } = AndroidConfig.BuildProperties;
    mod.modResults = updateAndroidBuildProperty(mod.modResults, "rnllamaBuildFromSource", "true");
    return mod;
  });
};
