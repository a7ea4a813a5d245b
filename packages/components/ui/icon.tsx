import MaterialIcons from "@expo/vector-icons/MaterialIcons";
import type { ReactNode } from "react";

import type { Palette } from "@/packages/constants/theme";
import { usePalette } from "@/packages/hooks/use-palette";
import type { IconName } from "@/packages/types/icon";

interface Props {
  name: IconName;
  size?: number;
  tone?: keyof Palette;
}

/** Decoration only: whatever holds it carries the label. */
export function Icon({ name, size = 20, tone = "ink" }: Props): ReactNode {
  return <MaterialIcons aria-hidden name={name} size={size} color={usePalette()[tone]} />;
}
