import type { ReactNode } from "react";

import { chooseLanguage } from "@/packages/hooks/choose-language";
import { attempt } from "@/packages/hooks/toast";
import { useNotebook } from "@/packages/hooks/use-notebook";
import type { MemoryDetail } from "@/packages/lib/memories/detail";
import { readSettings } from "@/packages/lib/settings";
import { requestTranscription } from "@/packages/lib/transcript/transcribe-job";

import { Button } from "../ui/button";
import { Column } from "../ui/page";
import { Text } from "../ui/text";

function hintFor({ memory, jobs }: MemoryDetail, hasSentences: boolean): string {
  if (memory.notice !== null || jobs.some(({ kind }) => kind === "transcribe")) {
    return "Spoken in another language? Choose it and try again.";
  }
  return hasSentences
    ? "This transcript stops short. Transcribe again to get all of it."
    : "Turn the speech into text that you can read and search.";
}

interface Props {
  detail: MemoryDetail;
  hasSentences: boolean;
}

export function TranscribeAction({ detail, hasSentences }: Props): ReactNode {
  const notebook = useNotebook();

  async function transcribe(): Promise<void> {
    const { speechLanguage } = await readSettings(notebook.db, notebook.device.system);
    const chosen = await chooseLanguage("Language spoken", speechLanguage);
    if (!chosen) return;
    // The owner's own region suits their accent better than the language's usual one.
    const language = speechLanguage.split("-")[0] === chosen.code ? speechLanguage : chosen.locale;
    await requestTranscription(notebook, detail.memory.id, language);
  }

  return (
    <Column className="flex-row items-center gap-3 px-5 pb-3">
      <Text tone="soft" className="flex-1">
        {hintFor(detail, hasSentences)}
      </Text>
      <Button
        label="Transcribe"
        icon="graphic-eq"
        variant="tinted"
        onPress={() => attempt(transcribe())}
      />
    </Column>
  );
}
