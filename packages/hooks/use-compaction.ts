import { useEffect } from "react";
import { AppState } from "react-native";

import { compactAfterErasing } from "@/packages/lib/db/compact";

import { useNotebook } from "./use-notebook";

/** Clears the last scraps of deleted memories each time the owner leaves the app. */
export function useCompaction(): void {
  const notebook = useNotebook();
  useEffect(() => {
    const subscription = AppState.addEventListener("change", (state) => {
      // If it fails, it is still due the next time.
      if (state === "background") compactAfterErasing(notebook).catch(() => undefined);
    });
    return () => subscription.remove();
  }, [notebook]);
}
