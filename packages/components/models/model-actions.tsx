import type { ReactNode } from "react";

import { confirm } from "@/packages/hooks/dialog";
import { attempt } from "@/packages/hooks/toast";
import { useNotebook } from "@/packages/hooks/use-notebook";
import { activateModel } from "@/packages/lib/models/shelf";
import { formatBytes } from "@/packages/lib/text/format";
import type { LocalModel } from "@/packages/types/models";

import { Button } from "../ui/button";

interface Props {
  model: LocalModel;
  canDownload: boolean;
}

export function ModelActions({ model, canDownload }: Props): ReactNode {
  const notebook = useNotebook();
  const { id, name, state, receivedBytes } = model;
  const remove = () => attempt(notebook.downloads.remove(id));

  async function askAndRemove(): Promise<void> {
    const isSure = await confirm({
      title: `Delete ${name}?`,
      message: `This frees ${formatBytes(receivedBytes)}. The versions that it wrote stay, and you can download it again.`,
      action: "Delete",
    });
    if (isSure) await remove();
  }

  if (state === "downloading") return <Button label="Cancel" variant="tinted" onPress={remove} />;
  return (
    <>
      {state === "failed" && receivedBytes === 0 && (
        <Button label="Dismiss" variant="plain" onPress={remove} />
      )}
      {receivedBytes > 0 && (
        <Button label="Delete" variant="tinted" tone="danger" onPress={askAndRemove} />
      )}
      {state !== "ready" && (
        <Button
          label={state === "failed" ? "Retry" : "Download"}
          icon={state === "failed" ? "refresh" : "download"}
          haptic="light"
          disabled={!canDownload}
          onPress={() => attempt(notebook.downloads.start(id))}
        />
      )}
      {state === "ready" && !model.isActive && (
        <Button
          label="Set active"
          haptic="light"
          onPress={() => attempt(activateModel(notebook, id))}
        />
      )}
    </>
  );
}
