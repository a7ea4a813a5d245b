import { useWindowDimensions } from "react-native";

import { measures } from "@/packages/constants/theme";

export function useIsWide(): boolean {
  return useWindowDimensions().width >= measures.wide;
}
