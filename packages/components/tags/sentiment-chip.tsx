import { cx } from "class-variance-authority";
import type { ReactNode } from "react";
import { View } from "react-native";

import type { Tone } from "@/packages/constants/theme";
import type { IconName } from "@/packages/types/icon";
import type { Sentiment } from "@/packages/types/model";

import { Icon } from "../ui/icon";
import { Text } from "../ui/text";
import { TINTS } from "../ui/tones";

const LOOKS: Record<Sentiment, { label: string; tone: Tone; face: IconName }> = {
  positive: { label: "Positive", tone: "good", face: "sentiment-satisfied-alt" },
  neutral: { label: "Neutral", tone: "soft", face: "sentiment-neutral" },
  negative: { label: "Negative", tone: "caution", face: "sentiment-dissatisfied" },
};

export function SentimentChip({ sentiment }: { sentiment: Sentiment }): ReactNode {
  const { label, tone, face } = LOOKS[sentiment];
  return (
    <View className={cx("flex-row items-center gap-1.5 rounded-full py-1 pl-2 pr-3", TINTS[tone])}>
      <Icon name={face} size={18} tone={tone} />
      <Text variant="chip" tone={tone}>
        {label}
      </Text>
    </View>
  );
}
