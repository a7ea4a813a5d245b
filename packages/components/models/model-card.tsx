import { cx } from "class-variance-authority";
import type { ComponentProps, ReactNode } from "react";
import { View } from "react-native";

import { formatBytes } from "@/packages/lib/text/format";
import type { LocalModel } from "@/packages/types/models";

import { Badge } from "../ui/badge";
import { Text } from "../ui/text";
import { DownloadProgress } from "./download-progress";
import { ModelActions } from "./model-actions";

interface Props {
  model: LocalModel;
  /** Why it cannot be downloaded, even when online. */
  obstacle?: string;
  isOnline: boolean;
}

function badgeOf(model: LocalModel): ComponentProps<typeof Badge> {
  if (model.isActive) return { label: "Active", icon: "check" };
  const percent = Math.floor((model.receivedBytes / model.sizeBytes) * 100);
  const badges = {
    available: { label: "Not downloaded", tone: "soft" },
    downloading: { label: `Downloading ${percent}%` },
    ready: { label: "Ready", tone: "good" },
    failed: { label: "Failed", tone: "danger" },
  } as const;
  return badges[model.state];
}

function noteOn({ model, obstacle, isOnline }: Props): string | undefined {
  const { state, receivedBytes, sizeBytes } = model;
  if (state === "ready") return model.isActive ? "Ready for Polish and Translate" : undefined;
  if (state !== "downloading") return obstacle ?? (isOnline ? undefined : "Needs internet");
  if (receivedBytes >= sizeBytes) return "Checking the file…";
  if (!isOnline) return "Waiting for internet";
  return `${formatBytes(receivedBytes)} of ${formatBytes(sizeBytes)}`;
}

export function ModelCard(props: Props): ReactNode {
  const { model, obstacle, isOnline } = props;
  return (
    <View
      role="group"
      aria-label={model.name}
      className={cx(
        "gap-3 rounded-lg border bg-panel p-4",
        model.isActive ? "border-accent" : "border-line",
      )}
    >
      <View className="gap-1">
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <Text role="heading" variant="cardTitle">
            {model.name}
          </Text>
          <Badge {...badgeOf(model)} />
        </View>
        <Text variant="meta" tone="soft">
          {formatBytes(model.sizeBytes)} · {model.languages}
        </Text>
        <Text>{model.summary}</Text>
      </View>
      {model.state === "downloading" && <DownloadProgress model={model} />}
      {model.error !== null && (
        <Text aria-live="polite" tone="danger">
          {model.error}
        </Text>
      )}
      <View className="flex-row items-center gap-2">
        <Text fixedDigits variant="meta" tone="soft" className="flex-1">
          {noteOn(props)}
        </Text>
        <ModelActions model={model} canDownload={isOnline && !obstacle} />
      </View>
    </View>
  );
}
