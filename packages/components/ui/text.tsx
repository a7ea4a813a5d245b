import { cva, type VariantProps } from "class-variance-authority";
import type { ReactNode } from "react";
import { Text as NativeText, type TextProps } from "react-native";

const text = cva("min-w-0", {
  variants: {
    variant: {
      timer: "font-light text-56",
      tabTitle: "font-bold text-32 tracking-tight",
      heading: "font-semibold text-20",
      title: "font-semibold text-18",
      cardTitle: "font-semibold text-17",
      reading: "font-normal text-16",
      row: "font-medium text-16",
      body: "font-normal text-14",
      strong: "font-semibold text-14",
      meta: "font-normal text-13",
      chip: "font-medium text-13",
      caption: "font-semibold text-12 uppercase tracking-wider",
      badge: "font-semibold text-11",
    },
    tone: {
      ink: "text-ink",
      soft: "text-soft",
      accent: "text-accent",
      ai: "text-ai",
      good: "text-good",
      caution: "text-caution",
      danger: "text-danger",
      onfill: "text-onfill",
    },
  },
  defaultVariants: { variant: "body", tone: "ink" },
});

export interface Props extends TextProps, VariantProps<typeof text> {
  /** Gives every digit one width, so a running clock holds still. */
  fixedDigits?: boolean;
}

export function Text({ variant, tone, className, fixedDigits, ...props }: Props): ReactNode {
  return (
    <NativeText
      className={text({ variant, tone, className })}
      style={fixedDigits ? { fontVariant: ["tabular-nums"] } : undefined}
      maxFontSizeMultiplier={variant === "timer" || variant === "tabTitle" ? 1.3 : 2}
      // Unlike View, React Native's Text does not read aria-live.
      accessibilityLiveRegion={props["aria-live"] === "polite" ? "polite" : undefined}
      {...props}
    />
  );
}
