import { useState } from "react";
import { useAnimatedReaction, useSharedValue, type SharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import type { SkPicture } from "@shopify/react-native-skia";

import { record } from "./draw";

export interface Pictures {
  map: SharedValue<SkPicture>;
  highlight: SharedValue<SkPicture>;
  replace(map: SkPicture, highlight: SkPicture): void;
}

// Shared by every visit and never freed, so that there is always something safe to draw.
const BLANK = record(() => undefined);

/** Drawing a freed picture throws, so each is freed only once the UI thread has taken up a later one. */
export function usePictures(): Pictures {
  const map = useSharedValue(BLANK);
  const highlight = useSharedValue(BLANK);
  const serial = useSharedValue(0);

  const [{ replace, freeBefore }] = useState(() => {
    const alive = new Map<number, SkPicture[]>();
    const counter = { latest: 0 };
    return {
      replace(nextMap: SkPicture, nextHighlight: SkPicture) {
        counter.latest += 1;
        alive.set(counter.latest, [nextMap, nextHighlight]);
        map.set(nextMap);
        highlight.set(nextHighlight);
        serial.set(counter.latest);
      },
      freeBefore(taken: number) {
        for (const [made, pictures] of alive) {
          if (made >= taken) return;
          pictures.forEach((picture) => picture.dispose());
          alive.delete(made);
        }
      },
    };
  });

  useAnimatedReaction(
    () => serial.get(),
    (taken) => scheduleOnRN(freeBefore, taken),
  );
  return { map, highlight, replace };
}
