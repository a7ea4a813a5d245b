import { useState, type ReactNode } from "react";
import { View } from "react-native";

import { useFileUri } from "@/packages/hooks/use-file-uri";
import { useNotebook } from "@/packages/hooks/use-notebook";
import type { Asset } from "@/packages/types/model";

import { FilePanel } from "./file-panel";
import { FullScreen } from "./full-screen";

interface Props {
  asset: Asset;
  title: string;
  onError(): void;
}

/** The top of the first page. The pages get a screen of their own, as they cannot scroll inside Detail. */
export function PdfViewer({ asset, title, onError }: Props): ReactNode {
  const { PdfView } = useNotebook().device.media;
  const uri = useFileUri(asset.localPath);
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <FilePanel asset={asset} action="Read" onPress={() => setOpen(true)}>
        <View
          aria-hidden
          className="pointer-events-none h-48 overflow-hidden border-b border-line bg-white wide:h-72"
        >
          {uri !== undefined && <PdfView uri={uri} firstPageOnly onError={onError} />}
        </View>
      </FilePanel>
      {isOpen && uri !== undefined && (
        <FullScreen title={title} onClose={() => setOpen(false)}>
          <PdfView uri={uri} onError={onError} />
        </FullScreen>
      )}
    </>
  );
}
