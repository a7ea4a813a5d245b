import type { ReactNode } from "react";
import { View } from "react-native";

import { attempt } from "@/packages/hooks/toast";
import { useNotebook } from "@/packages/hooks/use-notebook";
import { dismissJob, retryJob } from "@/packages/lib/jobs/queue";
import type { IconName } from "@/packages/types/icon";
import type { Job, JobKind } from "@/packages/types/model";

import { Button } from "../ui/button";
import { Meter } from "../ui/meter";
import { Notice } from "../ui/notice";

const WORDS: Record<JobKind, { todo: string; doing: string; icon: IconName }> = {
  transcribe: { todo: "transcribe", doing: "Transcribing", icon: "graphic-eq" },
  ocr: { todo: "read the photo", doing: "Reading the photo", icon: "document-scanner" },
  pdf: { todo: "read the PDF", doing: "Reading the PDF", icon: "document-scanner" },
  tag: { todo: "find tags", doing: "Finding tags", icon: "sell" },
  polish: { todo: "polish", doing: "Polishing", icon: "auto-awesome" },
  translate: { todo: "translate", doing: "Translating", icon: "translate" },
};

export function JobNotice({ job }: { job: Job }): ReactNode {
  const notebook = useNotebook();
  const { todo, doing, icon } = WORDS[job.kind];
  const dismiss = () => attempt(dismissJob(notebook, job));

  if (job.state === "failed") {
    return (
      <Notice tone="danger" icon="error" message={`Couldn’t ${todo}. ${job.error}`}>
        <View className="flex-row justify-end gap-2">
          <Button label="Dismiss" variant="plain" tone="danger" onPress={dismiss} />
          <Button label="Retry" tone="danger" onPress={() => attempt(retryJob(notebook, job))} />
        </View>
      </Notice>
    );
  }

  // Tagging is over in a moment, and a notice would only make the text jump.
  if (job.kind === "tag") return null;
  const tone = job.kind === "polish" || job.kind === "translate" ? "ai" : "accent";
  const message = job.state === "running" || job.progress > 0 ? `${doing}…` : `Waiting to ${todo}`;
  const canStartAgain = tone === "ai" || job.kind === "transcribe";
  return (
    <Notice tone={tone} icon={icon} message={message}>
      {canStartAgain && (
        <View className="-my-3 -mr-3 flex-row items-center">
          <View className="flex-1">
            <Meter label={doing} tone={tone} progress={job.progress} />
          </View>
          <Button label="Cancel" variant="plain" tone={tone} onPress={dismiss} />
        </View>
      )}
    </Notice>
  );
}
