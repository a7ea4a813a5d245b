import type { ReactNode } from "react";
import { View } from "react-native";

import { chooseLanguage } from "@/packages/hooks/choose-language";
import { attempt } from "@/packages/hooks/toast";
import { useActiveModel } from "@/packages/hooks/use-models";
import { useNotebook } from "@/packages/hooks/use-notebook";
import { useScreens } from "@/packages/hooks/use-screens";
import type { MemoryDetail } from "@/packages/lib/memories/detail";
import { NO_MODEL_HINT } from "@/packages/lib/models/shelf";
import { requestRewrite } from "@/packages/lib/rewriting/request";
import { readSettings } from "@/packages/lib/settings";

import { Button } from "../ui/button";
import { Icon } from "../ui/icon";
import { Text } from "../ui/text";
import { Touchable } from "../ui/touchable";

// The narrow padding lets both fit beside Edit on a small phone.
const LOOK = { variant: "tinted", tone: "ai", haptic: "light", className: "grow !px-2" } as const;

export function RewriteActions({ detail }: { detail: MemoryDetail }): ReactNode {
  const notebook = useNotebook();
  const screens = useScreens();
  const model = useActiveModel();
  const { memory, shown, jobs } = detail;
  const canRewrite = Boolean(model && shown?.text);
  const isPolishing = jobs.some(({ kind, state }) => kind === "polish" && state !== "failed");

  async function translate(): Promise<void> {
    const { translationLanguage } = await readSettings(notebook.db, notebook.device.system);
    const chosen = await chooseLanguage("Translate into", translationLanguage);
    if (!chosen) return;
    await requestRewrite(notebook, memory.id, { kind: "translate", language: chosen.code });
  }

  return (
    <View className="flex-1">
      <View className="flex-row flex-wrap gap-2">
        <Button
          {...LOOK}
          label="Polish"
          icon="auto-awesome"
          disabled={!canRewrite || isPolishing}
          onPress={() => attempt(requestRewrite(notebook, memory.id, { kind: "polish" }))}
        />
        <Button
          {...LOOK}
          label="Translate"
          icon="translate"
          disabled={!canRewrite}
          onPress={() => attempt(translate())}
        />
      </View>
      {model === null && (
        <Touchable
          role="link"
          label={NO_MODEL_HINT}
          className="-mb-3 -mt-1 flex-row items-center justify-center"
          onPress={() => screens.navigate("Models")}
        >
          <Text variant="chip" tone="ai" className="shrink">
            {NO_MODEL_HINT}
          </Text>
          <Icon name="chevron-right" size={18} tone="ai" />
        </Touchable>
      )}
    </View>
  );
}
