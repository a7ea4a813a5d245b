import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import type { ReactNode } from "react";

import { NoteEditor } from "@/packages/components/editor/note-editor";
import { RecordingBar } from "@/packages/components/recorder/recording-bar";
import { Page, TopBar } from "@/packages/components/ui/page";
import { FailedState, LoadingState } from "@/packages/components/ui/states";
import { useLive } from "@/packages/hooks/use-live";
import { readDraft } from "@/packages/lib/capture/drafts";
import type { Core } from "@/packages/lib/core";
import { readDetail } from "@/packages/lib/memories/detail";
import type { StackRoutes } from "@/packages/types/routes";

async function readStartingText(core: Core, memoryId: string | null) {
  const detail = memoryId ? await readDetail(core, memoryId) : null;
  return {
    saved: { title: detail?.memory.title ?? "", body: detail?.shown?.text ?? "" },
    draft: await readDraft(core, memoryId),
  };
}

export function EditorScreen({ route }: NativeStackScreenProps<StackRoutes, "Editor">): ReactNode {
  const memoryId = route.params?.memoryId ?? null;
  const { value, error, reload } = useLive((core) => readStartingText(core, memoryId), {
    topics: [],
  });

  if (error) {
    return (
      <Page>
        <TopBar title="Editor" />
        <FailedState heading="Couldn’t open the editor" reason={error} onRetry={reload} />
      </Page>
    );
  }
  return (
    <Page>
      {value ? <NoteEditor memoryId={memoryId} {...value} /> : <LoadingState />}
      <RecordingBar />
    </Page>
  );
}
