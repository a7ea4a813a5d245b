import { cx } from "class-variance-authority";
import type { ReactNode } from "react";

import type { Tone } from "@/packages/constants/theme";
import type { IconName } from "@/packages/types/icon";

import { Icon } from "./icon";
import { Text } from "./text";
import { surfaceClass, type Surface } from "./tones";
import { Touchable, type TouchableProps } from "./touchable";

interface Props extends Omit<TouchableProps, "children"> {
  variant?: Surface;
  tone?: Tone;
  icon?: IconName;
  /** Fully rounded, for a screen's call to action. */
  pill?: boolean;
}

export function Button({
  variant = "solid",
  tone = "accent",
  icon,
  pill,
  className,
  ...props
}: Props): ReactNode {
  const contentTone = variant === "solid" ? "onfill" : tone;
  return (
    <Touchable
      className={cx(
        "flex-row items-center justify-center gap-2 py-2",
        pill ? "rounded-full px-5" : "rounded-md px-4",
        surfaceClass(variant, tone),
        className,
      )}
      {...props}
    >
      {icon && <Icon name={icon} size={18} tone={contentTone} />}
      <Text variant="strong" tone={contentTone} className="shrink">
        {props.label}
      </Text>
    </Touchable>
  );
}
