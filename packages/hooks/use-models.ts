import { useEffect, useState } from "react";
import { AppState } from "react-native";

import { readActiveModel, readShelf, type Shelf } from "@/packages/lib/models/shelf";
import type { LocalModel } from "@/packages/types/models";

import { useLive, type Live } from "./use-live";
import { useNotebook } from "./use-notebook";

/** Null where there is none; undefined until that is known. */
export function useActiveModel(): LocalModel | null | undefined {
  return useLive(({ db }) => readActiveModel(db), { topics: ["models"] }).value;
}

export function useShelf(): Live<Shelf> {
  const live = useLive(readShelf, { topics: ["models"] });
  const { reload } = live;
  // The owner may have left the app to free some space.
  useEffect(() => {
    const subscription = AppState.addEventListener("change", reload);
    return () => subscription.remove();
  }, [reload]);
  return live;
}

export function useIsOnline(): boolean {
  const { models } = useNotebook().device;
  const [isOnline, setOnline] = useState(true);
  useEffect(() => models.watchConnection(setOnline), [models]);
  return isOnline;
}
