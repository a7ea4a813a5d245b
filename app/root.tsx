import { loadAsync } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect, type ComponentType, type ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { createStore, useStore } from "zustand";

import { DialogHost } from "@/packages/components/shell/dialog-host";
import { ErrorBoundary } from "@/packages/components/shell/error-boundary";
import { ToastHost } from "@/packages/components/shell/toast-host";
import { FONTS } from "@/packages/components/ui/fonts";
import { Page } from "@/packages/components/ui/page";
import { FailedState, LoadingState } from "@/packages/components/ui/states";
import { NotebookContext } from "@/packages/hooks/use-notebook";
import { explain } from "@/packages/lib/errors";
import { openNotebook, type Notebook } from "@/packages/lib/notebook";
import type { Device } from "@/packages/types/device";

import { Navigator } from "./navigator";

/** The whole app on the given device. `Overlay` is drawn over it, with the notebook in reach. */
export function createApp(
  openDevice: () => Promise<Device>,
  Overlay?: ComponentType,
): ComponentType {
  // Kept outside React: Android can rebuild the view tree while a recording goes on.
  const launch = createStore<{ notebook?: Notebook; error?: string }>(() => ({}));

  async function open(): Promise<void> {
    launch.setState({ error: undefined });
    const [opened] = await Promise.allSettled([openDevice().then(openNotebook), loadAsync(FONTS)]);
    launch.setState(
      opened.status === "fulfilled"
        ? { notebook: opened.value }
        : { error: explain(opened.reason) },
    );
  }

  void SplashScreen.preventAutoHideAsync();
  void open();

  return function App(): ReactNode {
    const { notebook, error } = useStore(launch);
    useEffect(() => {
      if (notebook || error) SplashScreen.hide();
    }, [notebook, error]);

    return (
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <StatusBar style="auto" />
          {notebook ? (
            <NotebookContext value={notebook}>
              <ErrorBoundary>
                <Navigator />
                {Overlay && <Overlay />}
                <DialogHost />
              </ErrorBoundary>
              <ToastHost />
            </NotebookContext>
          ) : (
            <Page>
              {error ? (
                <FailedState heading="The notebook didn’t open" reason={error} onRetry={open} />
              ) : (
                <LoadingState />
              )}
            </Page>
          )}
        </SafeAreaProvider>
      </GestureHandlerRootView>
    );
  };
}
