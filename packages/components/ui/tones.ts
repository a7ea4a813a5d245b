import type { Tone } from "@/packages/constants/theme";

// Spelled out, because Tailwind finds classes by reading the source.
export const TINTS: Record<Tone, string> = {
  ink: "bg-ink/12",
  soft: "bg-soft/12",
  accent: "bg-accent/12",
  ai: "bg-ai/12",
  good: "bg-good/12",
  caution: "bg-caution/12",
  danger: "bg-danger/12",
  onfill: "bg-onfill/12",
};

export const FILLS: Record<Tone, string> = {
  ink: "bg-ink",
  soft: "bg-soft",
  accent: "bg-accent",
  ai: "bg-ai",
  good: "bg-good",
  caution: "bg-caution",
  danger: "bg-danger",
  onfill: "bg-onfill",
};

export type Surface = "solid" | "tinted" | "outlined" | "plain";

export function surfaceClass(surface: Surface, tone: Tone): string {
  const outlined = "border border-line bg-panel";
  return { solid: FILLS[tone], tinted: TINTS[tone], outlined, plain: "" }[surface];
}
