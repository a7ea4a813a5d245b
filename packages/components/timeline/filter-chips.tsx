import type { ReactNode } from "react";

import {
  clearTimelineFilter,
  setTimelineFilter,
  useTimelineFilter,
} from "@/packages/hooks/timeline-filter";
import type { MemoryType } from "@/packages/types/model";

import { Chip, ChipRow } from "../ui/chip";

const TYPES: [MemoryType, string][] = [
  ["text", "Notes"],
  ["audio", "Voice"],
  ["photo", "Photos"],
  ["video", "Videos"],
  ["file", "Files"],
];

export function FilterChips({ commonTags }: { commonTags: string[] }): ReactNode {
  const { type, name } = useTimelineFilter();
  // The chosen name leads, so it is in view however the owner came by it.
  const names = name ? [name, ...commonTags.filter((tag) => tag !== name)] : commonTags;
  return (
    <>
      <ChipRow>
        <Chip label="All" variant="solid" isChosen={!type} onPress={clearTimelineFilter} />
        {TYPES.map(([value, label]) => (
          <Chip
            key={value}
            label={label}
            variant="solid"
            isChosen={value === type}
            onPress={() => setTimelineFilter({ type: value === type ? null : value })}
          />
        ))}
      </ChipRow>
      {names.length > 0 && (
        <ChipRow key={name}>
          {names.map((tag) => (
            <Chip
              key={tag}
              label={`#${tag}`}
              isChosen={tag === name}
              onPress={() => setTimelineFilter({ name: tag === name ? null : tag })}
            />
          ))}
        </ChipRow>
      )}
    </>
  );
}
