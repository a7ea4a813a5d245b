import type { ReactNode } from "react";
import { View } from "react-native";

import { useScreens } from "@/packages/hooks/use-screens";
import type { MemoryDetail } from "@/packages/lib/memories/detail";

import { AssetViewer } from "../media/asset-viewer";
import { TimedMemory } from "../playback/timed-memory";
import { RewriteActions } from "../rewriting/rewrite-actions";
import { VersionSwitch } from "../rewriting/version-switch";
import { TagPanel } from "../tags/tag-panel";
import { Button } from "../ui/button";
import { Notice } from "../ui/notice";
import { Column } from "../ui/page";
import { FoldedTags } from "./folded-tags";
import { JobNotice } from "./job-notice";
import { NoteText } from "./note-text";
import { WholeTitle } from "./whole-title";

// Past this, the end of the text is too far away to keep the tags there.
const LONG_TEXT_CHARS = 6000;

interface Props {
  detail: MemoryDetail;
  query?: string;
  startMs?: number;
}

export function DetailBody({ detail, query, startMs }: Props): ReactNode {
  const screens = useScreens();
  const { memory, shown, jobs } = detail;
  const isTimed = memory.type === "audio" || memory.type === "video";
  const isLong = (shown?.text.length ?? 0) > LONG_TEXT_CHARS;

  const header = (
    <Column className="gap-3 px-5 pb-3">
      {memory.title !== null && <WholeTitle title={memory.title} query={query} />}
      {(memory.type === "photo" || memory.type === "file") && <AssetViewer detail={detail} />}
      {jobs.map((job) => (
        <JobNotice key={job.id} job={job} />
      ))}
      {memory.notice !== null && <Notice message={memory.notice} />}
      {isLong && <FoldedTags detail={detail} />}
      <VersionSwitch detail={detail} />
    </Column>
  );
  const footer = <Column className="px-5 py-6">{!isLong && <TagPanel detail={detail} />}</Column>;
  const text = <NoteText {...{ detail, query, header, footer }} />;

  return (
    <>
      <View className="flex-1">
        {isTimed ? (
          <TimedMemory
            {...{ detail, query, startMs, header, footer }}
            otherVersion={shown && shown.kind !== "original" ? text : null}
          />
        ) : (
          text
        )}
      </View>
      <View className="border-t border-line">
        <Column className="flex-row items-start gap-2 px-5 py-3">
          <Button
            label="Edit"
            icon="edit"
            variant="tinted"
            onPress={() => screens.navigate("Editor", { memoryId: memory.id })}
          />
          <RewriteActions detail={detail} />
        </Column>
      </View>
    </>
  );
}
