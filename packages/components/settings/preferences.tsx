import type { ReactNode } from "react";

import { chooseLanguage } from "@/packages/hooks/choose-language";
import { useActiveModel } from "@/packages/hooks/use-models";
import { useScreens } from "@/packages/hooks/use-screens";
import { languageName } from "@/packages/lib/text/format";
import type { Settings } from "@/packages/types/model";

import { Group } from "../ui/group";
import { LinkRow } from "./link-row";
import { SwitchRow } from "./switch-row";

interface Props {
  settings: Settings;
  onChange(changes: Partial<Settings>): void;
}

export function Preferences({ settings, onChange }: Props): ReactNode {
  const screens = useScreens();
  const activeModel = useActiveModel();

  async function pickSpeechLanguage(): Promise<void> {
    const chosen = await chooseLanguage("Speech language", settings.speechLanguage);
    // Choosing the same language again must not trade the device's region for the usual one.
    if (!chosen || chosen.name === languageName(settings.speechLanguage)) return;
    onChange({ speechLanguage: chosen.locale });
  }

  async function pickTranslationLanguage(): Promise<void> {
    const chosen = await chooseLanguage("Translate into", settings.translationLanguage);
    if (chosen) onChange({ translationLanguage: chosen.code });
  }

  return (
    <>
      <Group caption="Capture">
        <LinkRow
          label="Speech language"
          icon="mic"
          value={languageName(settings.speechLanguage)}
          onPress={pickSpeechLanguage}
        />
        <SwitchRow
          label="Auto-transcribe"
          hint="Write down what is said in new memos and videos."
          icon="graphic-eq"
          isOn={settings.autoTranscribe}
          onChange={(autoTranscribe) => onChange({ autoTranscribe })}
        />
        <SwitchRow
          label="Auto-tagging"
          hint="Find topics, names and mood in new and edited text."
          icon="sell"
          isOn={settings.autoTagging}
          onChange={(autoTagging) => onChange({ autoTagging })}
        />
      </Group>
      <Group caption="Polish and Translate">
        <LinkRow
          label="Models"
          icon="auto-awesome"
          tone="ai"
          value={activeModel === null ? "None yet" : (activeModel?.name ?? "")}
          onPress={() => screens.navigate("Models")}
        />
        <LinkRow
          label="Translate into"
          icon="translate"
          tone="ai"
          value={languageName(settings.translationLanguage)}
          onPress={pickTranslationLanguage}
        />
      </Group>
    </>
  );
}
