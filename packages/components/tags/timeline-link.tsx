import { cx } from "class-variance-authority";
import type { ReactNode } from "react";

import type { Tone } from "@/packages/constants/theme";
import { useShowOnTimeline } from "@/packages/hooks/timeline-filter";

import { Text } from "../ui/text";
import { Touchable } from "../ui/touchable";

interface Props {
  name: string;
  tagName: string;
  label?: string;
  tone: Tone;
  className?: string;
}

export function TimelineLink({ name, tagName, label = name, tone, className }: Props): ReactNode {
  const showOnTimeline = useShowOnTimeline();
  return (
    <Touchable
      label={label}
      accessibilityHint="Shows its memories on the Timeline"
      className={cx("max-w-full shrink justify-center", className)}
      onPress={() => showOnTimeline(tagName)}
    >
      <Text variant="chip" tone={tone} numberOfLines={1}>
        {name}
      </Text>
    </Touchable>
  );
}
