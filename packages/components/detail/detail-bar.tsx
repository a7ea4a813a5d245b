import type { ReactNode } from "react";

import { choose, confirm } from "@/packages/hooks/dialog";
import { attempt } from "@/packages/hooks/toast";
import { useNotebook } from "@/packages/hooks/use-notebook";
import { useScreens } from "@/packages/hooks/use-screens";
import { TYPE_NAMES } from "@/packages/lib/memories/cards";
import { deleteMemory } from "@/packages/lib/memories/delete";
import type { MemoryDetail } from "@/packages/lib/memories/detail";
import { fileToShare, textToShare } from "@/packages/lib/memories/sharing";
import { formatMoment } from "@/packages/lib/text/dates";

import { TYPE_ICONS } from "../memory/type-icons";
import { IconButton } from "../ui/icon-button";
import { TopBar } from "../ui/page";

export function DetailBar({ detail }: { detail: MemoryDetail }): ReactNode {
  const notebook = useNotebook();
  const screens = useScreens();
  const { system } = notebook.device;
  const { memory, asset } = detail;
  const typeName = TYPE_NAMES[memory.type];

  async function share(): Promise<void> {
    const file = fileToShare(detail);
    const shareText = () => system.shareText(textToShare(detail));
    if (!file) return shareText();
    const shareFile = () => system.shareFile(file);
    if (!detail.shown) return shareFile();
    const chosen = await choose({
      title: "Share",
      options: [
        { label: typeName, hint: file.name, icon: TYPE_ICONS[memory.type], value: shareFile },
        { label: "Text", hint: "The version that is shown", icon: "notes", value: shareText },
      ],
    });
    await chosen?.();
  }

  async function remove(): Promise<void> {
    const isSure = await confirm({
      title: `Delete this ${typeName.toLowerCase()}?`,
      message: "It will be erased from this device, with all its text. This can’t be undone.",
      action: "Delete",
    });
    if (!isSure) return;
    // Erasing a long text takes a moment, which need not be spent on this screen.
    screens.goBack();
    await deleteMemory(notebook, memory.id);
  }

  return (
    <TopBar title={memory.title ?? asset?.originalName ?? typeName} subtitle={formatMoment(memory)}>
      <IconButton label="Share" icon="share" onPress={() => attempt(share())} />
      <IconButton label="Delete" icon="delete" onPress={() => attempt(remove())} />
    </TopBar>
  );
}
