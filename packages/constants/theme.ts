import type { palettes } from "@/theme.config";

export { measures, palettes } from "@/theme.config";

export type Palette = typeof palettes.light;

/** The colours that text and icons come in. */
export type Tone = "ink" | "soft" | "accent" | "ai" | "good" | "caution" | "danger" | "onfill";
