const { defineConfig } = require("eslint/config");
const expo = require("eslint-config-expo/flat");

// Each layer may import only the ones after it.
const layers = ["app", "components", "hooks", "lib", "constants", "types"].map((name) =>
  name === "app" ? "./app" : `./packages/${name}`,
);
const phoneSide = ["./packages/platform", "./modules"];
const shipped = ["index.ts", "app/**", "packages/**", "modules/**"].map((path) =>
  path.replace("**", "**/*.{ts,tsx}"),
);
const missingFromHermes = "Hermes, the phone's engine, lacks this.";

module.exports = defineConfig([
  { ignores: ["**/dist", "**/.expo", "**/.cache", "ios", "android", "dev/public/vendor"] },
  expo,
  {
    settings: { "import/resolver": { typescript: { project: "tsconfig.json" } } },
    rules: { "no-console": ["error", { allow: ["warn", "error"] }] },
  },
  { files: ["**/*.{ts,tsx}"], rules: { "@typescript-eslint/no-explicit-any": "error" } },
  { files: ["**/*.config.js"], languageOptions: { globals: { __dirname: "readonly" } } },
  {
    files: shipped,
    ignores: ["**/*.test.ts"],
    rules: {
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "import/no-restricted-paths": [
        "error",
        {
          zones: [
            ...layers.slice(1).map((target, at) => ({ target, from: layers.slice(0, at + 1) })),
            { target: layers, from: phoneSide, message: "The entry hands the device in." },
            { target: phoneSide, from: layers.slice(0, 3) },
            { target: ".", from: ["./dev", "./test", "./bench"], message: "This does not ship." },
          ],
        },
      ],
      "no-restricted-properties": [
        "error",
        { property: "toSorted", message: missingFromHermes },
        { object: "Intl", property: "Segmenter", message: missingFromHermes },
        { object: "Intl", property: "DisplayNames", message: missingFromHermes },
        { object: "Intl", property: "ListFormat", message: missingFromHermes },
        { object: "Intl", property: "PluralRules", message: missingFromHermes },
        { object: "Intl", property: "RelativeTimeFormat", message: missingFromHermes },
        { property: "throwIfAborted", message: "React Native's AbortSignal lacks this." },
        { object: "Alert", property: "alert", message: "Use the app's own dialog." },
      ],
      "no-restricted-syntax": [
        "error",
        { selector: "Literal[regex.flags=/v/]", message: missingFromHermes },
        {
          selector: "BinaryExpression[left.object.name='Platform'][right.value='web']",
          message: "The dev entry hands the browser's stand-ins in.",
        },
      ],
    },
  },
  {
    files: ["packages/{lib,constants}/**/*.ts"],
    rules: {
      "no-restricted-imports": [
        "error",
        {
          patterns: [
            { regex: "^@?(react|expo)", message: "The notebook knows neither React nor Expo." },
          ],
        },
      ],
    },
  },
]);
