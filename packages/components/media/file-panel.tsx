import type { ReactNode } from "react";
import { View } from "react-native";

import { extensionOf, PDF } from "@/packages/lib/imports/file-kind";
import { formatBytes } from "@/packages/lib/text/format";
import type { IconName } from "@/packages/types/icon";
import type { Asset } from "@/packages/types/model";

import { Icon } from "../ui/icon";
import { Text } from "../ui/text";
import { Touchable } from "../ui/touchable";

interface Props {
  asset: Asset;
  action: string;
  onPress(): unknown;
  /** A cover, shown above the file's facts. */
  children?: ReactNode;
}

function iconFor({ mimeType }: Asset): IconName {
  if (mimeType === PDF) return "picture-as-pdf";
  return mimeType.startsWith("image/") ? "photo" : "insert-drive-file";
}

export function FilePanel({ asset, action, onPress, children }: Props): ReactNode {
  const format = extensionOf(asset.localPath).toUpperCase() || "File";
  const size = formatBytes(asset.sizeBytes);
  return (
    <Touchable
      label={action}
      accessibilityHint={`${format}, ${size}`}
      className="overflow-hidden rounded-lg border border-line bg-panel"
      onPress={onPress}
    >
      {children}
      <View className="flex-row items-center gap-3 p-4">
        <View className="size-11 items-center justify-center rounded-lg bg-accent/12">
          <Icon name={iconFor(asset)} size={24} tone="accent" />
        </View>
        <View className="flex-1 items-start">
          <Text variant="strong" numberOfLines={2} className="max-w-full">
            {asset.originalName ?? "Untitled"}
          </Text>
          <Text variant="meta" tone="soft">
            {format} · {size}
          </Text>
        </View>
        <Text variant="strong" tone="accent">
          {action}
        </Text>
      </View>
    </Touchable>
  );
}
