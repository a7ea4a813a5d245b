import { cx } from "class-variance-authority";
import type { ReactNode } from "react";
import { View } from "react-native";

import { attempt } from "@/packages/hooks/toast";
import { useEnhancedVersion } from "@/packages/hooks/use-enhanced-version";
import { useNotebook } from "@/packages/hooks/use-notebook";
import type { MemoryDetail, VersionSummary } from "@/packages/lib/memories/detail";
import { showVersion } from "@/packages/lib/memories/versions";
import { formatCount } from "@/packages/lib/text/format";

import { Badge } from "../ui/badge";
import { Icon } from "../ui/icon";
import { Text } from "../ui/text";
import { Touchable } from "../ui/touchable";
import { describeVersion, openVersionMenu } from "./version-menu";

function Segment({ label, version }: { label: string; version?: VersionSummary }): ReactNode {
  const notebook = useNotebook();
  const isShown = version?.isShown ?? false;
  return (
    <Touchable
      role="radio"
      label={label}
      aria-checked={isShown}
      disabled={!version}
      haptic="light"
      className="flex-1 p-1"
      onPress={() => version && !isShown && attempt(showVersion(notebook, version))}
    >
      <View className={cx("grow items-center justify-center rounded-md", isShown && "bg-accent")}>
        <Text variant="strong" tone={isShown ? "onfill" : "soft"} numberOfLines={1}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

/** Appears once there is a second version to switch to. */
export function VersionSwitch({ detail }: { detail: MemoryDetail }): ReactNode {
  const notebook = useNotebook();
  const { versions, shown } = detail;
  const enhanced = useEnhancedVersion(versions);
  if (!shown || versions.length < 2) return null;

  const count = formatCount(versions.length, "version");
  const { label, icon, tone } = describeVersion(notebook, shown);

  return (
    <View className="gap-3">
      <View className="flex-row items-center justify-between gap-3">
        <View
          role="radiogroup"
          aria-label="Version"
          className="max-w-80 flex-1 flex-row rounded-lg border border-line bg-panel"
        >
          <Segment label="Original" version={versions.find(({ kind }) => kind === "original")} />
          <Segment label="Enhanced" version={enhanced} />
        </View>
        <Touchable
          label={count}
          className="flex-row items-center"
          onPress={() => attempt(openVersionMenu(notebook, versions))}
        >
          <Text variant="chip" tone="accent">
            {count}
          </Text>
          <Icon name="expand-more" tone="accent" />
        </Touchable>
      </View>
      {shown.kind !== "original" && <Badge {...{ label, icon, tone }} className="self-start" />}
    </View>
  );
}
