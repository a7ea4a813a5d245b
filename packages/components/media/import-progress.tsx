import { useEffect, useState, type ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { attempt } from "@/packages/hooks/toast";
import { keepPicked, useImportBatches, type ImportBatch } from "@/packages/hooks/use-imports";
import { useNotebook } from "@/packages/hooks/use-notebook";
import { formatBytes } from "@/packages/lib/text/format";

import { Meter } from "../ui/meter";
import { Spinner } from "../ui/states";
import { Text } from "../ui/text";

// Most imports are over sooner.
const SHOW_AFTER_MS = 400;

function BatchCard({ files, place }: ImportBatch): ReactNode {
  const { top } = useSafeAreaInsets();
  const [isSlow, setSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(setSlow, SHOW_AFTER_MS, true);
    return () => clearTimeout(timer);
  }, []);
  if (!isSlow) return null;

  const { name, sizeBytes } = files.at(place) ?? {};
  const isSeveral = files.length > 1;
  const doing = isSeveral ? `Importing ${place + 1} of ${files.length}…` : "Importing…";
  return (
    <View className="pointer-events-none absolute inset-x-4 mt-4 items-center" style={{ top }}>
      <View
        role="status"
        aria-live="polite"
        className="w-full max-w-md gap-3 rounded-xl border border-line bg-panel p-4"
      >
        <View className="flex-row items-center gap-3">
          <Spinner label="Working" />
          <View className="flex-1">
            <Text variant="strong">{files.length > 0 ? doing : "Waiting for your files…"}</Text>
            {!!name && (
              <Text variant="meta" tone="soft" numberOfLines={1} ellipsizeMode="middle">
                {name}
              </Text>
            )}
          </View>
          {!!sizeBytes && (
            <Text variant="meta" tone="soft">
              {formatBytes(sizeBytes)}
            </Text>
          )}
        </View>
        {isSeveral && <Meter label="Files imported" progress={place / files.length} />}
      </View>
    </View>
  );
}

/** Shows a long import without getting in the way, and finishes one that the system cut short. */
export function ImportProgress(): ReactNode {
  const notebook = useNotebook();
  const batch = useImportBatches(({ batches }) => batches.at(-1));
  // Android hands the camera's answer to a new view tree, so this belongs to mounting and not to launch.
  useEffect(() => {
    void attempt(keepPicked(notebook, notebook.device.media.picker.fromInterruption()));
  }, [notebook]);
  return batch && <BatchCard {...batch} />;
}
