import type { FlashListRef } from "@shopify/flash-list";
import { useEffect, useEffectEvent, useRef, useState, type RefObject } from "react";
import { useReducedMotion } from "react-native-reanimated";

import { spokenAt, type Playback, type PlaybackState } from "@/packages/lib/transcript/playback";
import type { Sentence } from "@/packages/types/speech";

// Scroll events this soon after our own scrolling are taken for its echo.
const OWN_SCROLL_MS = 700;
// How long the list is left alone after the owner has moved it.
const HANDS_OFF_MS = 2500;

interface Following {
  /** The sentence being played is out of sight, and the list is not going after it. */
  isAway: boolean;
  /** Brings that sentence into view. */
  catchUp(options: { animated: boolean }): void;
  onScroll(): void;
}

/** Keeps the spoken sentence in view, for as long as the owner has not scrolled away from it. */
export function useFollowSpeech(
  list: RefObject<FlashListRef<Sentence> | null>,
  sentences: Sentence[],
  { state }: Playback,
): Following {
  const isStill = useReducedMotion();
  const [isAway, setAway] = useState(false);
  const scrolledAt = useRef({ byUs: 0, byOwner: 0 });

  function sightOf(index: number): "whole" | "part" | "none" {
    const row = index < 0 ? undefined : list.current?.getLayout(index);
    if (!list.current || !row) return "whole";
    const { height } = list.current.getWindowSize();
    const top =
      row.y + list.current.getFirstItemOffset() - list.current.getAbsoluteLastScrollOffset();
    if (top >= 0 && top + row.height <= height) return "whole";
    return top < height && top + row.height > 0 ? "part" : "none";
  }

  function catchUp({ animated }: { animated: boolean }): void {
    const now = state.getState();
    const index = Math.max(spokenAt(sentences, now), 0);
    const isUntouched = !now.isPlaying && now.jumps === 0;
    setAway(false);
    if (isUntouched || sightOf(index) === "whole") return;
    scrolledAt.current = { byUs: Date.now(), byOwner: 0 };
    void list.current?.scrollToIndex({ index, viewPosition: 0.25, animated: animated && !isStill });
  }

  const isOurScroll = () => Date.now() - scrolledAt.current.byUs < OWN_SCROLL_MS;

  function noteIfAway(): void {
    const now = state.getState();
    if (!isOurScroll()) setAway(now.isPlaying && sightOf(spokenAt(sentences, now)) === "none");
  }

  const follow = useEffectEvent((now: PlaybackState, before: PlaybackState) => {
    if (now.jumps !== before.jumps) return catchUp({ animated: false });
    const previous = spokenAt(sentences, before);
    const hasMovedOn = spokenAt(sentences, now) !== previous;
    const isLeftAlone = Date.now() - scrolledAt.current.byOwner > HANDS_OFF_MS;
    const wasInSight = sightOf(Math.max(previous, 0)) !== "none";
    if (hasMovedOn && isLeftAlone && wasInSight) catchUp({ animated: true });
    else noteIfAway();
  });
  useEffect(() => state.subscribe((now, before) => follow(now, before)), [state]);

  function onScroll(): void {
    if (!isOurScroll()) scrolledAt.current.byOwner = Date.now();
    noteIfAway();
  }

  return { isAway, catchUp, onScroll };
}
