import { useState, type ReactNode } from "react";

import { attempt } from "@/packages/hooks/toast";
import { useNotebook } from "@/packages/hooks/use-notebook";
import { canShowPdf } from "@/packages/lib/imports/pdf-job";
import { TYPE_NAMES } from "@/packages/lib/memories/cards";
import type { MemoryDetail } from "@/packages/lib/memories/detail";
import { fileToShare } from "@/packages/lib/memories/sharing";

import { Notice } from "../ui/notice";
import { FilePanel } from "./file-panel";
import { PdfViewer } from "./pdf-viewer";
import { PhotoViewer } from "./photo-viewer";

/** A photo or a PDF where the device can draw it; otherwise a way to open the file elsewhere. */
export function AssetViewer({ detail }: { detail: MemoryDetail }): ReactNode {
  const { system } = useNotebook().device;
  const [hasPdfFailed, setPdfFailed] = useState(false);
  const { memory, asset } = detail;
  const file = fileToShare(detail);
  if (!asset || !file) return null;
  const title = memory.title ?? asset.originalName ?? TYPE_NAMES[memory.type];

  if (asset.width && asset.height) {
    return (
      <PhotoViewer
        path={asset.localPath}
        title={title}
        pixels={{ width: asset.width, height: asset.height }}
      />
    );
  }
  if (canShowPdf(detail) && !hasPdfFailed) {
    return <PdfViewer asset={asset} title={title} onError={() => setPdfFailed(true)} />;
  }
  return (
    <>
      <FilePanel asset={asset} action="Open in…" onPress={() => attempt(system.shareFile(file))} />
      {hasPdfFailed && (
        <Notice message="These pages can’t be drawn here. Another app may open them." />
      )}
    </>
  );
}
