import type { ReactElement, ReactNode } from "react";

import type { MemoryDetail } from "@/packages/lib/memories/detail";

interface Props {
  detail: MemoryDetail;
  /** From a search hit: the words to mark, and the moment to play from. */
  query?: string;
  startMs?: number;
  /** These scroll with the sentence rows. */
  header: ReactElement;
  footer: ReactElement;
  /** When another version than the transcript is shown, this list stands under the player instead. */
  otherVersion: ReactElement | null;
}

/** The body of Detail for audio and video: the pinned player over the sentence rows. */
export function TimedMemory({ header, footer, otherVersion }: Props): ReactNode {
  return (
    otherVersion ?? (
      <>
        {header}
        {footer}
      </>
    )
  );
}
