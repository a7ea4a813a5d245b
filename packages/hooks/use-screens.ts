import { useNavigation } from "@react-navigation/native";
import type { NativeStackNavigationProp } from "@react-navigation/native-stack";

import type { StackRoutes } from "@/packages/types/routes";

/** Navigation, typed for our routes. */
export function useScreens(): NativeStackNavigationProp<StackRoutes> {
  return useNavigation();
}
