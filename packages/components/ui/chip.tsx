import { cx } from "class-variance-authority";
import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";

import { Text } from "./text";
import { Touchable, type TouchableProps } from "./touchable";

const LOOKS = {
  resting: { surface: "border-line bg-panel", tone: "soft" },
  solid: { surface: "border-accent bg-accent", tone: "onfill" },
  tinted: { surface: "border-accent bg-accent/12", tone: "accent" },
} as const;

interface Props extends Omit<TouchableProps, "children"> {
  /** Leave it out for a chip that acts and holds no state. */
  isChosen?: boolean;
  variant?: "solid" | "tinted";
  leading?: ReactNode;
}

export function Chip({ isChosen, variant = "tinted", leading, ...props }: Props): ReactNode {
  const { surface, tone } = LOOKS[isChosen ? variant : "resting"];
  return (
    <Touchable
      role={isChosen === undefined ? "button" : "checkbox"}
      aria-checked={isChosen}
      haptic="light"
      className="justify-center"
      {...props}
    >
      <View
        className={cx(
          "min-h-8 flex-row items-center justify-center gap-1.5 rounded-full border px-3",
          surface,
        )}
      >
        {leading}
        <Text variant="chip" tone={tone} numberOfLines={1} className="max-w-56">
          {props.label}
        </Text>
      </View>
    </Touchable>
  );
}

/** Chips that scroll sideways, from the gutter. */
export function ChipRow({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="shrink-0 grow-0"
      contentContainerClassName="gap-2 px-5"
    >
      {children}
    </ScrollView>
  );
}
