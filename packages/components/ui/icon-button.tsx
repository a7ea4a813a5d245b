import { cx } from "class-variance-authority";
import type { ReactNode } from "react";
import { View } from "react-native";

import type { Tone } from "@/packages/constants/theme";
import type { IconName } from "@/packages/types/icon";

import { Icon } from "./icon";
import { surfaceClass, type Surface } from "./tones";
import { Touchable, type TouchableProps } from "./touchable";

const SIZES = {
  40: { disc: "size-10", glyph: 20 },
  56: { disc: "size-14", glyph: 28 },
  96: { disc: "size-24", glyph: 44 },
};

interface Props extends Omit<TouchableProps, "children"> {
  icon: IconName;
  variant?: Surface;
  tone?: Tone;
  size?: keyof typeof SIZES;
}

export function IconButton({
  icon,
  variant = "outlined",
  tone = "ink",
  size = 40,
  className,
  ...props
}: Props): ReactNode {
  const { disc, glyph } = SIZES[size];
  return (
    <Touchable className={cx("items-center justify-center rounded-full", className)} {...props}>
      <View
        className={cx(
          "items-center justify-center rounded-full",
          disc,
          surfaceClass(variant, tone),
        )}
      >
        <Icon name={icon} size={glyph} tone={variant === "solid" ? "onfill" : tone} />
      </View>
    </Touchable>
  );
}
