import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactNode } from "react";

import { ImportProgress } from "@/packages/components/media/import-progress";
import { attempt } from "@/packages/hooks/toast";
import { useCompaction } from "@/packages/hooks/use-compaction";
import { useNotebook } from "@/packages/hooks/use-notebook";
import { usePalette } from "@/packages/hooks/use-palette";
import { readInterruptedDraft } from "@/packages/lib/capture/drafts";
import type { StackRoutes } from "@/packages/types/routes";

import { DetailScreen } from "./detail-screen";
import { EditorScreen } from "./editor-screen";
import { ModelsScreen } from "./models-screen";
import { RecorderScreen } from "./recorder-screen";
import { Tabs } from "./tabs";

const Stack = createNativeStackNavigator<StackRoutes>();

export function Navigator(): ReactNode {
  const notebook = useNotebook();
  const navigation = useNavigationContainerRef<StackRoutes>();
  const { page } = usePalette();
  useCompaction();

  async function reopenDraft(): Promise<void> {
    const draft = await readInterruptedDraft(notebook);
    if (!draft) return;
    navigation.navigate("Editor", draft.memoryId ? { memoryId: draft.memoryId } : undefined);
  }

  return (
    <NavigationContainer
      ref={navigation}
      theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: page, card: page } }}
      documentTitle={{ enabled: false }}
      onReady={() => void attempt(reopenDraft())}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="Detail" component={DetailScreen} />
        <Stack.Screen name="Models" component={ModelsScreen} />
        <Stack.Group screenOptions={{ animation: "slide_from_bottom" }}>
          <Stack.Screen name="Editor" component={EditorScreen} />
          <Stack.Screen name="Recorder" component={RecorderScreen} />
        </Stack.Group>
      </Stack.Navigator>
      <ImportProgress />
    </NavigationContainer>
  );
}
