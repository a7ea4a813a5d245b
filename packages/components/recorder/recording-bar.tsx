import type { ReactNode } from "react";
import { View } from "react-native";

import { showToast } from "@/packages/hooks/toast";
import { useNotebook } from "@/packages/hooks/use-notebook";
import { useRecordingNews, useRecordingState } from "@/packages/hooks/use-recording";
import { useScreens } from "@/packages/hooks/use-screens";

import { IconButton } from "../ui/icon-button";
import { Column } from "../ui/page";
import { Text } from "../ui/text";
import { Touchable } from "../ui/touchable";
import { ElapsedTime } from "./elapsed-time";
import { PauseButton } from "./pause-button";
import { PhaseDot } from "./phase-dot";
import { isActive, isBusy, PHASE_LABELS } from "./phases";

/** Stands at the foot of every screen but the recorder, and shows while a recording goes on. */
export function RecordingBar(): ReactNode {
  const { recording } = useNotebook();
  const { phase } = useRecordingState();
  const screens = useScreens();
  useRecordingNews();
  if (!isActive(phase)) return null;

  async function stop(): Promise<void> {
    if (await recording.stop()) showToast("Voice memo saved");
  }

  return (
    <View className="border-t border-line bg-panel">
      <Column className="min-h-14 flex-row gap-1 pr-[18px]">
        <Touchable
          label="Open the recorder"
          accessibilityHint={PHASE_LABELS[phase]}
          className="flex-1 flex-row items-center gap-3 pl-5"
          onPress={() => screens.navigate("Recorder")}
        >
          <PhaseDot phase={phase} />
          <ElapsedTime variant="cardTitle" />
          <Text tone="soft" numberOfLines={1} className="shrink">
            {PHASE_LABELS[phase]}
          </Text>
        </Touchable>
        <PauseButton phase={phase} size={40} />
        <IconButton
          label="Stop recording"
          icon="stop"
          variant="solid"
          tone="danger"
          disabled={isBusy(phase)}
          onPress={stop}
        />
      </Column>
    </View>
  );
}
