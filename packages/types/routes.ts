import type { NavigatorScreenParams } from "@react-navigation/native";

export type TabRoutes = {
  Timeline: undefined;
  Search: undefined;
  Graph: { memoryId: string } | undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  /** A search hit passes its query, to mark, and the moment to play from. */
  Detail: { memoryId: string; query?: string; startMs?: number };
  Editor: { memoryId: string } | undefined;
  Recorder: undefined;
  Models: undefined;
};
