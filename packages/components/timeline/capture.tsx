import type { ReactNode } from "react";
import { View } from "react-native";

import { choose, type Option } from "@/packages/hooks/dialog";
import { clearTimelineFilter } from "@/packages/hooks/timeline-filter";
import { useImports, type ImportSource } from "@/packages/hooks/use-imports";
import { useOpenRecorder } from "@/packages/hooks/use-recording";
import { useScreens } from "@/packages/hooks/use-screens";
import type { IconName } from "@/packages/types/icon";

import { Icon } from "../ui/icon";
import { IconButton } from "../ui/icon-button";
import { EmptyState } from "../ui/states";
import { Text } from "../ui/text";
import { Touchable } from "../ui/touchable";

type Way = "text" | "voice" | ImportSource;

const WAYS: (Option<Way> & { icon: IconName })[] = [
  { value: "text", label: "Text", hint: "A note or a checklist", icon: "edit" },
  { value: "voice", label: "Voice", hint: "Say it, read it later", icon: "mic" },
  { value: "camera", label: "Camera", hint: "A page or a moment", icon: "photo-camera" },
  { value: "library", label: "Photo library", hint: "Photos and videos", icon: "photo-library" },
  { value: "files", label: "File or video", hint: "PDFs, audio, anything", icon: "attach-file" },
];

function useCapture(): (way: Way | undefined) => void {
  const screens = useScreens();
  const openRecorder = useOpenRecorder();
  const importFrom = useImports();
  return (way) => {
    if (!way) return;
    // A filter could hide the new memory, which would look like a failed save.
    clearTimelineFilter();
    if (way === "text") screens.navigate("Editor");
    else if (way === "voice") openRecorder();
    else void importFrom(way);
  };
}

export function CaptureButton(): ReactNode {
  const capture = useCapture();
  return (
    <IconButton
      label="Capture"
      icon="add"
      variant="solid"
      tone="accent"
      size={56}
      haptic="light"
      className="absolute bottom-5 right-5 bg-accent shadow-lg"
      onPress={() => choose({ title: "Capture", options: WAYS }).then(capture)}
    />
  );
}

export function FirstCapture(): ReactNode {
  const capture = useCapture();
  return (
    <EmptyState
      icon="auto-stories"
      heading="Nothing captured yet"
      hint="Whatever you write, say or photograph becomes searchable, and stays on this device."
    >
      <View className="mb-14 w-full max-w-md flex-row flex-wrap gap-3">
        {WAYS.filter(({ value }) => value !== "library").map(({ value, label, hint, icon }) => (
          <Touchable
            key={value}
            label={label}
            accessibilityHint={hint}
            haptic="light"
            className="grow basis-2/5 items-center rounded-lg border border-line bg-panel px-2 py-4"
            onPress={() => capture(value)}
          >
            <Icon name={icon} size={28} tone="accent" />
            <Text variant="strong" className="mt-2">
              {label}
            </Text>
            <Text variant="meta" tone="soft" className="text-center">
              {hint}
            </Text>
          </Touchable>
        ))}
      </View>
    </EmptyState>
  );
}
