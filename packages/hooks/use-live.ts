import { NavigationContext } from "@react-navigation/native";
import { use, useEffect, useEffectEvent, useState } from "react";

import type { Topic } from "@/packages/lib/db/database";
import { explain } from "@/packages/lib/errors";
import type { Notebook } from "@/packages/lib/notebook";

import { useNotebook } from "./use-notebook";

interface Watch {
  topics: readonly Topic[];
  /** Ignores changes to other memories, and reads again when it differs. */
  memoryId?: string;
  /** Stands for whatever else `load` depends on. */
  key?: string;
  /** By default a hidden screen reads again only when it comes back. */
  evenWhenHidden?: boolean;
}

export interface Live<Value> {
  /** Undefined until the first answer. After `key` changes, the last answer stays until the next. */
  value?: Value;
  error?: string;
  reload(): void;
}

/** Reads from the notebook, and again after each commit that matters. A slow answer never replaces a newer one. */
export function useLive<Value>(
  load: (notebook: Notebook) => Promise<Value>,
  { topics, memoryId, key, evenWhenHidden = false }: Watch,
): Live<Value> {
  const notebook = useNotebook();
  const screen = use(NavigationContext);
  const [answer, setAnswer] = useState<Omit<Live<Value>, "reload">>({});
  const [reloads, setReloads] = useState(0);
  const read = useEffectEvent(() => load(notebook));
  const isWatched = useEffectEvent((topic: Topic) => topics.includes(topic));

  useEffect(() => {
    const state = { isCurrent: true, isReading: false, isStale: true };

    async function catchUp(): Promise<void> {
      if (state.isReading) return;
      state.isReading = true;
      while (state.isStale && state.isCurrent) {
        state.isStale = false;
        const next = await read().then(
          (value) => ({ value }),
          (error: unknown) => ({ error: explain(error) }),
        );
        if (state.isCurrent) setAnswer(next);
      }
      state.isReading = false;
    }

    const stopWatchingFocus = screen?.addListener("focus", () => void catchUp());
    const unsubscribe = notebook.db.subscribe((changes) => {
      state.isStale ||= changes.some(
        (change) =>
          isWatched(change.topic) && (!memoryId || (change.memoryId ?? memoryId) === memoryId),
      );
      if (evenWhenHidden || (screen?.isFocused() ?? true)) void catchUp();
    });
    void catchUp();

    return () => {
      state.isCurrent = false;
      stopWatchingFocus?.();
      unsubscribe();
    };
  }, [notebook, screen, memoryId, key, evenWhenHidden, reloads]);

  return { ...answer, reload: () => setReloads(reloads + 1) };
}
