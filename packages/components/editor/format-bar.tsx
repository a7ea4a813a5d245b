import type { ReactNode } from "react";
import { View } from "react-native";

import { toggleFence, toggleLineStyle, type Editing } from "@/packages/lib/text/editing";
import type { IconName } from "@/packages/types/icon";

import { IconButton } from "../ui/icon-button";
import { Column } from "../ui/page";

export type Format = (editing: Editing) => Editing;

const FORMATS: [string, IconName, Format][] = [
  ["Checklist", "check-box", (editing) => toggleLineStyle(editing, "task")],
  ["Bulleted list", "format-list-bulleted", (editing) => toggleLineStyle(editing, "bullet")],
  ["Heading", "title", (editing) => toggleLineStyle(editing, "heading")],
  ["Bold", "format-bold", (editing) => toggleFence(editing, "**")],
  ["Italic", "format-italic", (editing) => toggleFence(editing, "_")],
];

export function FormatBar({ onFormat }: { onFormat(format: Format): void }): ReactNode {
  return (
    <View className="border-t border-line">
      <Column role="toolbar" aria-label="Formatting" className="flex-row gap-1 px-2 py-1">
        {FORMATS.map(([label, icon, format]) => (
          <IconButton
            key={label}
            label={label}
            icon={icon}
            variant="plain"
            tone="soft"
            haptic="light"
            onPress={() => onFormat(format)}
          />
        ))}
      </Column>
    </View>
  );
}
