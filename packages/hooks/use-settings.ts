import { changeSettings, readSettings } from "@/packages/lib/settings";
import type { Settings } from "@/packages/types/model";

import { attempt } from "./toast";
import { useLive } from "./use-live";
import { useNotebook } from "./use-notebook";

export function useSettings(): [Settings | undefined, (changes: Partial<Settings>) => void] {
  const notebook = useNotebook();
  const { value } = useLive(({ db, device }) => readSettings(db, device.system), {
    topics: ["settings"],
  });
  return [value, (changes) => void attempt(changeSettings(notebook, changes))];
}
