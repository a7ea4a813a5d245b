const { measures, palettes, typefaces, typeScale } = require("./theme.config");

const mapEntries = (record, change) => Object.fromEntries(Object.entries(record).map(change));
const channels = (hex) => [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16)).join(" ");
const variables = (palette) => mapEntries(palette, ([name, hex]) => [`--${name}`, channels(hex)]);

/** @type {import("tailwindcss").Config} */
module.exports = {
  content: {
    relative: true,
    files: ["./{app,packages/components,packages/platform,dev/media,dev/sample}/**/*.{ts,tsx}"],
  },
  presets: [require("nativewind/preset")],
  // Colours follow the system through the variables below. In "media" mode NativeWind throws in a browser.
  darkMode: "class",
  corePlugins: { fontWeight: false, preflight: false },
  theme: {
    screens: { wide: `${measures.wide}px` },
    colors: {
      transparent: "transparent",
      black: "#000000",
      white: "#FFFFFF",
      ...mapEntries(palettes.light, ([name]) => [name, `rgb(var(--${name}) / <alpha-value>)`]),
    },
    fontFamily: mapEntries(typefaces, ([weight, family]) => [weight, [family, "sans-serif"]]),
    fontSize: mapEntries(typeScale, ([size, leading]) => [size, [`${size}px`, `${leading}px`]]),
    extend: { opacity: { 12: "0.12" }, maxWidth: { column: `${measures.column}px` } },
  },
  plugins: [
    ({ addBase }) =>
      addBase({
        ":root": variables(palettes.light),
        "@media (prefers-color-scheme: dark)": { ":root": variables(palettes.dark) },
      }),
  ],
};
