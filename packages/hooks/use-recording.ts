import { useFocusEffect } from "@react-navigation/native";
import { useEffect } from "react";
import { AppState } from "react-native";
import { useStore } from "zustand";

import type { RecordingState } from "@/packages/lib/capture/recording";

import { clearTimelineFilter } from "./timeline-filter";
import { attempt, showToast } from "./toast";
import { useNotebook } from "./use-notebook";
import { useScreens } from "./use-screens";

export function useRecordingState(): RecordingState {
  return useStore(useNotebook().recording.state);
}

/** Opens the recorder, and starts recording unless that is already under way. */
export function useOpenRecorder(): () => void {
  const { recording } = useNotebook();
  const screens = useScreens();
  return () => {
    void recording.start();
    screens.navigate("Recorder");
  };
}

/** Shows the recording's news as a toast, once, however many screens use this. */
export function useRecordingNews(): void {
  const { recording } = useNotebook();
  useEffect(() => {
    function tell(): void {
      const news = recording.takeNews();
      if (news) showToast(news);
    }
    tell();
    return recording.state.subscribe(tell);
  }, [recording]);
}

/** Leaves the recorder when its recording ends, for the Timeline if there is a memo to watch. */
export function useLeaveWhenRecordingEnds(): void {
  const { recording } = useNotebook();
  const screens = useScreens();
  useFocusEffect(() =>
    recording.state.subscribe(({ phase }, before) => {
      if (phase !== "idle" || before.phase === "idle") return;
      const isOverEditor = screens.getState().routes.some(({ name }) => name === "Editor");
      if (before.phase !== "saving" || isOverEditor) return screens.goBack();
      clearTimelineFilter();
      screens.navigate("Tabs", { screen: "Timeline" }, { pop: true });
    }),
  );
}

/** Starts recording when the owner comes back from the settings having allowed the microphone. */
export function useStartOnceAllowed(): void {
  const { recording, device } = useNotebook();
  useEffect(() => {
    async function check(): Promise<void> {
      if (await device.recorder.isAllowed()) await recording.start();
    }
    const watch = AppState.addEventListener("change", (appState) => {
      if (appState === "active") void attempt(check());
    });
    return () => watch.remove();
  }, [recording, device]);
}
