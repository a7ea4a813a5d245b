import { usePreventRemove } from "@react-navigation/native";
import { useRef, useState } from "react";

import { discardDraft, keepDraft, type NoteText } from "@/packages/lib/capture/drafts";
import { editMemory, saveNote } from "@/packages/lib/capture/notes";

import { confirm } from "./dialog";
import { attempt } from "./toast";
import { useNotebook } from "./use-notebook";
import { useScreens } from "./use-screens";

const DRAFT_EVERY_MS = 300;

interface NoteDraft {
  note: NoteText;
  isChanged: boolean;
  change(part: Partial<NoteText>): void;
  save(): Promise<void>;
}

/** The editor's text: kept as a draft while it is typed, and never left without a question. */
export function useNoteDraft(
  memoryId: string | null,
  saved: NoteText,
  restored: NoteText | undefined,
): NoteDraft {
  const notebook = useNotebook();
  const screens = useScreens();
  const [note, setNote] = useState(restored ?? saved);
  const latest = useRef(note);
  const draftTimer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const stage = useRef<"typing" | "saving" | "saved">("typing");

  const differs = ({ title, body }: NoteText) =>
    title.trim() !== saved.title.trim() || body.trim() !== saved.body.trim();

  function cancelDraft(): void {
    clearTimeout(draftTimer.current);
    draftTimer.current = undefined;
  }

  function writeDraft(): void {
    cancelDraft();
    if (stage.current !== "typing") return;
    void attempt(
      differs(latest.current)
        ? keepDraft(notebook, memoryId, latest.current)
        : discardDraft(notebook, memoryId),
    );
  }

  function change(part: Partial<NoteText>): void {
    latest.current = { ...latest.current, ...part };
    setNote(latest.current);
    if (!draftTimer.current) draftTimer.current = setTimeout(writeDraft, DRAFT_EVERY_MS);
  }

  async function save(): Promise<void> {
    if (stage.current !== "typing") return;
    stage.current = "saving";
    const text = latest.current;
    // Text that was left alone must not cover a transcript that arrived meanwhile.
    const edit = text.body === saved.body ? { title: text.title } : text;
    const saving = memoryId ? editMemory(notebook, memoryId, edit) : saveNote(notebook, text);
    stage.current = (await attempt(saving)) ? "saved" : "typing";
    if (stage.current === "typing") return writeDraft();
    notebook.device.system.haptic("success");
    screens.goBack();
  }

  usePreventRemove(note !== saved, async ({ data }) => {
    if (stage.current === "saving") return;
    if (stage.current === "typing") {
      const question = {
        title: memoryId ? "Discard your changes?" : "Discard this note?",
        message: "What you typed has not been saved.",
        action: "Discard",
        cancel: "Keep editing",
      };
      if (differs(note) && !(await confirm(question))) return;
      cancelDraft();
      await attempt(discardDraft(notebook, memoryId));
    }
    screens.dispatch(data.action);
  });

  return { note, isChanged: differs(note), change, save };
}
