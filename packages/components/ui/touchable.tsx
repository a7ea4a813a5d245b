import { cx } from "class-variance-authority";
import { use, type ReactNode } from "react";
import { Pressable, type PressableProps } from "react-native";

import { NotebookContext } from "@/packages/hooks/use-notebook";
import type { Haptic } from "@/packages/types/system";

export interface TouchableProps extends Omit<PressableProps, "onPress"> {
  /** What a screen reader says. */
  label: string;
  haptic?: Haptic;
  onPress(): unknown;
}

/** The base of every control: a label, a target of at least 44, and a fade when pressed. */
export function Touchable({
  label,
  haptic,
  onPress,
  className,
  ...props
}: TouchableProps): ReactNode {
  const system = use(NotebookContext)?.device.system;
  return (
    <Pressable
      role="button"
      aria-label={label}
      className={cx(
        "min-h-11 min-w-11 active:opacity-70",
        props.disabled && "opacity-40",
        className,
      )}
      onPress={() => {
        if (haptic) system?.haptic(haptic);
        onPress();
      }}
      {...props}
    />
  );
}
