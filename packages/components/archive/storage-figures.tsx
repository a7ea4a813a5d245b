import type { ReactNode } from "react";
import { View } from "react-native";

import type { Tone } from "@/packages/constants/theme";
import { useLive } from "@/packages/hooks/use-live";
import { readStorageUse, type StorageUse } from "@/packages/lib/archive/storage";
import { formatBytes } from "@/packages/lib/text/format";

import { Row } from "../ui/group";
import { Text } from "../ui/text";

const FIGURES: { kind: keyof StorageUse; caption: string; tone: Tone }[] = [
  { kind: "text", caption: "Text", tone: "ink" },
  { kind: "audio", caption: "Voice", tone: "accent" },
  { kind: "photo", caption: "Photos", tone: "good" },
  { kind: "video", caption: "Videos", tone: "caution" },
  { kind: "file", caption: "Files", tone: "accent" },
  { kind: "models", caption: "Models", tone: "ai" },
];

/** While paused it holds its figures, rather than add them up after each step of a restore. */
export function StorageFigures({ isPaused }: { isPaused: boolean }): ReactNode {
  const { value, error, reload } = useLive(({ db }) => readStorageUse(db), {
    topics: isPaused ? [] : ["memories", "models"],
    key: String(isPaused),
  });
  if (error) return <Row label="Measure again" hint={error} icon="refresh" onPress={reload} />;

  return (
    <View className="flex-row flex-wrap px-2 py-1">
      {FIGURES.map(({ kind, caption, tone }) => (
        <View key={kind} accessible testID={`storage-${kind}`} className="w-1/3 items-center py-2">
          <Text variant="heading" tone={value?.[kind] ? tone : "soft"} className="text-center">
            {value ? formatBytes(value[kind]) : "–"}
          </Text>
          <Text variant="meta" tone="soft">
            {caption}
          </Text>
        </View>
      ))}
    </View>
  );
}
