/** The one home of the look. Tailwind turns it into classes; `usePalette` reads it for drawing. */
const palettes = {
  light: {
    page: "#FFFFFF",
    panel: "#F8FAFC",
    line: "#E2E8F0",
    ink: "#0F172A",
    soft: "#556377",
    edge: "#7C8BA1",
    accent: "#4F46E5",
    vivid: "#6366F1",
    ai: "#6D28D9",
    good: "#166534",
    caution: "#92400E",
    danger: "#B91C1C",
    onfill: "#FFFFFF",
    match: "#F59E0B",
  },
  dark: {
    page: "#0F172A",
    panel: "#1E293B",
    line: "#334155",
    ink: "#F8FAFC",
    soft: "#94A3B8",
    edge: "#64748B",
    accent: "#939DFA",
    vivid: "#6366F1",
    ai: "#B49CFB",
    good: "#4ADE80",
    caution: "#FBBF24",
    danger: "#FA8585",
    onfill: "#0F172A",
    match: "#F59E0B",
  },
};

/** Android cannot pick a weight from a loaded family, so each weight is a family. */
const typefaces = {
  light: "Inter_300Light",
  normal: "Inter_400Regular",
  slanted: "Inter_400Regular_Italic",
  medium: "Inter_500Medium",
  semibold: "Inter_600SemiBold",
  bold: "Inter_700Bold",
};

/** Each size with its line height. */
const typeScale = {
  11: 14,
  12: 16,
  13: 18,
  14: 20,
  16: 26,
  17: 22,
  18: 24,
  20: 28,
  32: 40,
  56: 64,
};

const measures = { wide: 768, sidebar: 220, column: 720 };

module.exports = { palettes, typefaces, typeScale, measures };
