import { Appearance } from "react-native";
import { create } from "zustand";

import { palettes, type Palette } from "@/packages/constants/theme";

const current = () => palettes[Appearance.getColorScheme() === "dark" ? "dark" : "light"];

// One listener for all: `useColorScheme` adds one for each icon, and in a browser can miss a change.
const usePaletteStore = create(current);
Appearance.addChangeListener(() => usePaletteStore.setState(current(), true));

/** For colours that a class cannot set, as on a canvas. */
export function usePalette(): Palette {
  return usePaletteStore();
}
