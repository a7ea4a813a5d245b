import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { useEffect, type ReactNode } from "react";

import { RecordingBar } from "@/packages/components/recorder/recording-bar";
import { TabBar } from "@/packages/components/shell/tab-bar";
import { useIsWide } from "@/packages/hooks/use-is-wide";
import type { TabRoutes } from "@/packages/types/routes";

import { GraphScreen, preloadGraph } from "./graph-screen";
import { SearchScreen } from "./search-screen";
import { SettingsScreen } from "./settings-screen";
import { TimelineScreen } from "./timeline-screen";

const SETTLED_IN_MS = 1500;

const Tab = createBottomTabNavigator<TabRoutes>();

const withRecordingBar = ({ children }: { children: ReactNode }) => (
  <>
    {children}
    <RecordingBar />
  </>
);

export function Tabs(): ReactNode {
  const isWide = useIsWide();
  useEffect(() => {
    // If this fails, the Graph tab tries again and says why.
    const timer = setTimeout(() => preloadGraph().catch(() => undefined), SETTLED_IN_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false, tabBarPosition: isWide ? "left" : "bottom" }}
      screenLayout={withRecordingBar}
      tabBar={(props) => <TabBar {...props} isSidebar={isWide} />}
    >
      <Tab.Screen name="Timeline" component={TimelineScreen} />
      <Tab.Screen name="Search" component={SearchScreen} />
      <Tab.Screen name="Graph" component={GraphScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
