import type { ReactNode } from "react";
import { View } from "react-native";

import { confirm } from "@/packages/hooks/dialog";
import { attempt } from "@/packages/hooks/toast";
import { useNotebook } from "@/packages/hooks/use-notebook";
import type { ActivePhase } from "@/packages/lib/capture/recording";

import { IconButton } from "../ui/icon-button";
import { Text } from "../ui/text";
import { PauseButton } from "./pause-button";
import { isBusy, isHalted } from "./phases";

function Captioned({ caption, children }: { caption: string; children: ReactNode }): ReactNode {
  return (
    <View className="min-w-20 items-center gap-2">
      {children}
      <Text aria-hidden variant="chip" tone="soft" maxFontSizeMultiplier={1.4}>
        {caption}
      </Text>
    </View>
  );
}

export function RecorderControls({ phase }: { phase: ActivePhase }): ReactNode {
  const { recording } = useNotebook();

  async function discard(): Promise<void> {
    const isSure = await confirm({
      title: "Discard this recording?",
      message: "The audio will be deleted. This can’t be undone.",
      action: "Discard",
      cancel: "Keep it",
      tone: "danger",
    });
    if (isSure) await attempt(recording.discard());
  }

  return (
    <View className="flex-row items-center justify-center gap-5">
      <Captioned caption="Discard">
        <IconButton
          label="Discard recording"
          icon="delete"
          tone="soft"
          size={56}
          disabled={isBusy(phase)}
          onPress={discard}
        />
      </Captioned>
      <Captioned caption="Stop">
        <IconButton
          label="Stop recording"
          accessibilityHint="Saves the memo"
          icon="stop"
          variant="solid"
          tone="accent"
          size={96}
          disabled={isBusy(phase)}
          onPress={recording.stop}
        />
      </Captioned>
      <Captioned caption={isHalted(phase) ? "Resume" : "Pause"}>
        <PauseButton phase={phase} size={56} />
      </Captioned>
    </View>
  );
}
