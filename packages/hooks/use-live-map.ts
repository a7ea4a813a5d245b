import { useFocusEffect } from "@react-navigation/native";
import { useEffect, useState } from "react";

import { explain } from "@/packages/lib/errors";
import { createLiveMap, type LiveMap } from "@/packages/lib/graph/live-map";

import { showToast } from "./toast";
import { useNotebook } from "./use-notebook";

/** The notebook's graph and its layout, which follow the notebook while this screen shows. */
export function useLiveMap(): LiveMap {
  const notebook = useNotebook();
  const [live] = useState(() =>
    createLiveMap(notebook, {
      nextFrame: () => new Promise((resume) => requestAnimationFrame(resume)),
      onSaveFailed: (error) => showToast(`The map’s layout wasn’t saved. ${explain(error)}`),
    }),
  );
  useEffect(() => live.watch(), [live]);
  useFocusEffect(live.show);
  return live;
}
