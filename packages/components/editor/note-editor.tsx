import { useRef, useState, type ReactNode } from "react";
import type { TextInput } from "react-native";

import { useNoteDraft } from "@/packages/hooks/use-note-draft";
import { useScreens } from "@/packages/hooks/use-screens";
import type { NoteText } from "@/packages/lib/capture/drafts";
import { continueList, type Editing } from "@/packages/lib/text/editing";
import type { TextRange } from "@/packages/types/model";

import { Button } from "../ui/button";
import { Input } from "../ui/field";
import { Column } from "../ui/page";
import { Text } from "../ui/text";
import { FormatBar } from "./format-bar";

interface Props {
  memoryId: string | null;
  saved: NoteText;
  draft: NoteText | undefined;
}

export function NoteEditor({ memoryId, saved, draft }: Props): ReactNode {
  const screens = useScreens();
  const { note, isChanged, change, save } = useNoteDraft(memoryId, saved, draft);
  const bodyInput = useRef<TextInput>(null);
  const selection = useRef<TextRange>({ start: note.body.length, end: note.body.length });
  // The caret is ours only just after a change that we made; otherwise keyboards would fight us for it.
  const [placedCaret, placeCaret] = useState<TextRange | undefined>({
    start: note.body.length,
    end: note.body.length,
  });

  function apply(edited: Editing): void {
    change({ body: edited.text });
    selection.current = edited.selection;
    placeCaret(edited.selection);
    bodyInput.current?.focus();
  }

  function type(body: string): void {
    const continued = continueList({ text: note.body, selection: selection.current }, body);
    if (continued) return apply(continued);
    placeCaret(undefined);
    change({ body });
  }

  return (
    <>
      <Column className="flex-row items-center justify-between gap-2 py-3 pl-1 pr-5">
        <Button label="Cancel" variant="plain" onPress={screens.goBack} />
        <Text role="heading" variant="title" numberOfLines={1} className="shrink">
          {draft ? "Restored draft" : memoryId ? "Edit" : "New note"}
        </Text>
        <Button pill label="Save" disabled={!isChanged} onPress={save} />
      </Column>
      <Column className="flex-1">
        <Input
          label="Title"
          className="min-h-11 px-5 font-semibold text-[20px]"
          value={note.title}
          returnKeyType="next"
          submitBehavior="submit"
          onChangeText={(title) => change({ title })}
          onSubmitEditing={() => bodyInput.current?.focus()}
        />
        <Input
          ref={bodyInput}
          multiline
          autoFocus
          label="Note"
          placeholder="What’s on your mind?"
          textAlignVertical="top"
          className="flex-1 px-5 py-2 font-normal text-16"
          value={note.body}
          selection={placedCaret}
          onChangeText={type}
          onSelectionChange={({ nativeEvent }) => {
            selection.current = nativeEvent.selection;
            placeCaret(undefined);
          }}
        />
      </Column>
      <FormatBar
        onFormat={(format) => apply(format({ text: note.body, selection: selection.current }))}
      />
    </>
  );
}
