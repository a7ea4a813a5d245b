import { useEffect, useState, type ReactElement, type ReactNode } from "react";

import { useLive } from "@/packages/hooks/use-live";
import { useRecordingState } from "@/packages/hooks/use-recording";
import { useScreens } from "@/packages/hooks/use-screens";
import type { MemoryDetail } from "@/packages/lib/memories/detail";
import { createPlayback } from "@/packages/lib/transcript/playback";
import { readSentences } from "@/packages/lib/transcript/segments";
import { canTranscribe } from "@/packages/lib/transcript/transcribe-job";

import { Notice } from "../ui/notice";
import { Column } from "../ui/page";
import { FailedState, LoadingState } from "../ui/states";
import { Player } from "./player";
import { SentenceList } from "./sentence-list";
import { TranscribeAction } from "./transcribe-action";

interface Props {
  detail: MemoryDetail;
  /** From a search hit: the words to mark, and the moment to play from. */
  query?: string;
  startMs?: number;
  /** These scroll with the sentence rows. */
  header: ReactElement;
  footer: ReactElement;
  /** When another version than the transcript is shown, this list stands under the player instead. */
  otherVersion: ReactElement | null;
}

/** The body of Detail for audio and video: the pinned player over the sentence rows. */
export function TimedMemory({ detail, query = "", startMs, ...parts }: Props): ReactNode {
  const { memory, asset } = detail;
  const screens = useScreens();
  const [playback] = useState(() => createPlayback(asset?.durationMs ?? null));
  const transcript = useLive(({ db }) => readSentences(db, memory.id), {
    topics: ["transcript"],
    memoryId: memory.id,
  });
  // On iOS either player would take the audio session from the recorder, and so end its recording.
  const isRecording = useRecordingState().phase !== "idle";

  useEffect(() => {
    if (startMs !== undefined) playback.playFrom(startMs);
  }, [playback, startMs]);
  // What was tapped during a recording must not start by itself afterwards.
  useEffect(() => (isRecording ? playback.pause : undefined), [playback, isRecording]);
  useEffect(() => screens.addListener("blur", playback.pause), [playback, screens]);

  const { value: sentences, error, reload } = transcript;
  const action = canTranscribe(detail) && (
    <TranscribeAction detail={detail} hasSentences={Boolean(sentences?.length)} />
  );
  const header = (
    <>
      {parts.header}
      {action}
    </>
  );

  return (
    <>
      <Column className="px-5 pb-3">
        {isRecording ? (
          <Notice icon="mic" message="You can play this once your recording has stopped." />
        ) : (
          asset && <Player asset={asset} isVideo={memory.type === "video"} playback={playback} />
        )}
      </Column>
      {parts.otherVersion ? (
        <>
          {action}
          {parts.otherVersion}
        </>
      ) : sentences ? (
        <SentenceList {...{ sentences, query, playback, header }} footer={parts.footer} />
      ) : error ? (
        <FailedState heading="Couldn’t open the transcript" reason={error} onRetry={reload} />
      ) : (
        <LoadingState />
      )}
    </>
  );
}
