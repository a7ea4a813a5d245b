import { useState, type ReactNode } from "react";

import type { MemoryDetail } from "@/packages/lib/memories/detail";

import { TagPanel } from "../tags/tag-panel";
import { Button } from "../ui/button";

/** The tags above a long text: folded at first, so that the text starts on the first screen. */
export function FoldedTags({ detail }: { detail: MemoryDetail }): ReactNode {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Button
        label={isOpen ? "Hide tags" : "Show tags"}
        icon={isOpen ? "expand-less" : "sell"}
        variant="plain"
        aria-expanded={isOpen}
        className="-mx-4 -mb-2 self-start"
        onPress={() => setOpen(!isOpen)}
      />
      {isOpen && <TagPanel detail={detail} />}
    </>
  );
}
