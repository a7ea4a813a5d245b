import { Image } from "expo-image";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useFileUri } from "@/packages/hooks/use-file-uri";
import type { MemoryCard } from "@/packages/lib/memories/cards";
import type { IconName } from "@/packages/types/icon";

import { Icon } from "../ui/icon";
import { TYPE_ICONS } from "./type-icons";

function Thumbnail({ path }: { path: string }): ReactNode {
  return (
    <Image
      source={useFileUri(path)}
      recyclingKey={path}
      // A disk cache would outlive the memory's deletion.
      cachePolicy="memory"
      style={StyleSheet.absoluteFill}
    />
  );
}

function iconFor({ type, mimeType, itemCount }: MemoryCard): IconName {
  if (mimeType === "application/pdf") return "picture-as-pdf";
  return type === "text" && itemCount > 0 ? "checklist" : TYPE_ICONS[type];
}

export function Tile({ card }: { card: MemoryCard }): ReactNode {
  return (
    <View
      aria-hidden
      className="size-14 items-center justify-center overflow-hidden rounded-lg bg-accent/12"
    >
      <Icon name={iconFor(card)} size={26} tone="accent" />
      {card.thumbnailPath !== null && <Thumbnail path={card.thumbnailPath} />}
    </View>
  );
}
