import { cx } from "class-variance-authority";
import type { ReactNode } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";

import { useScreens } from "@/packages/hooks/use-screens";
import type { ActivePhase } from "@/packages/lib/capture/recording";

import { IconButton } from "../ui/icon-button";
import { Notice } from "../ui/notice";
import { Column } from "../ui/page";
import { Text } from "../ui/text";
import { ElapsedTime } from "./elapsed-time";
import { LiveWaveform } from "./live-waveform";
import { PhaseDot } from "./phase-dot";
import { PHASE_LABELS } from "./phases";
import { RecorderControls } from "./recorder-controls";

// Lower than this, as on a phone turned sideways, the controls go beside the waveform.
const STACKED_HEIGHT = 500;

const INTERRUPTED =
  "A call or another sound took the microphone. What you said is safe. Tap Resume to go on.";
const ONLY_IN_SIGHT =
  "Recording pauses when you lock the screen or leave Wrenkeep. Allow its notifications to keep the next one going.";

interface Props {
  phase: ActivePhase;
  worksInBackground: boolean;
}

export function RecorderFace({ phase, worksInBackground }: Props): ReactNode {
  const screens = useScreens();
  const { width, height } = useWindowDimensions();
  const isSideways = height < STACKED_HEIGHT && width > height;
  const warning = phase === "interrupted" ? INTERRUPTED : !worksInBackground && ONLY_IN_SIGHT;

  return (
    <Column className="flex-1">
      <View className="flex-row items-center px-[18px] py-3">
        <IconButton
          label="Back"
          accessibilityHint="Recording goes on"
          icon="expand-more"
          onPress={screens.goBack}
        />
        <View className="mr-11 flex-1 flex-row items-center justify-center gap-2">
          <PhaseDot phase={phase} />
          <Text role="heading" aria-live="polite" variant="title">
            {PHASE_LABELS[phase]}
          </Text>
        </View>
      </View>
      <ScrollView
        contentContainerClassName={cx("grow gap-6 px-5 pb-8", isSideways ? "flex-row" : "flex-col")}
      >
        <View className={cx("grow justify-center gap-6", isSideways && "basis-0")}>
          <View className="items-center">
            <ElapsedTime variant="timer" />
          </View>
          <LiveWaveform />
          {warning && <Notice tone="caution" message={warning} />}
        </View>
        <RecorderControls phase={phase} />
      </ScrollView>
    </Column>
  );
}
