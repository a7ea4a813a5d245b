import { useColorScheme } from "react-native";

import { palettes, type Palette } from "@/packages/constants/theme";

/** For colours that a class cannot set, as on a canvas. */
export function usePalette(): Palette {
  return useColorScheme() === "dark" ? palettes.dark : palettes.light;
}
