import { FlashList } from "@shopify/flash-list";
import type { PDFDocumentProxy } from "pdfjs-dist";
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from "react";

import { Column } from "@/packages/components/ui/page";
import { LoadingState } from "@/packages/components/ui/states";
import type { PdfViewProps } from "@/packages/types/media";

import { openPdf } from "./pdf";

const MIN_PIXELS_ACROSS = 720;

async function drawPage(pdf: PDFDocumentProxy, number: number, canvas: HTMLCanvasElement) {
  const page = await pdf.getPage(number);
  const pixelsAcross = Math.max(canvas.clientWidth * 2, MIN_PIXELS_ACROSS);
  const viewport = page.getViewport({
    scale: pixelsAcross / page.getViewport({ scale: 1 }).width,
  });
  Object.assign(canvas, { width: viewport.width, height: viewport.height });
  await page.render({ canvas, viewport }).promise;
}

interface PageProps extends Pick<PdfViewProps, "onError"> {
  pdf: PDFDocumentProxy;
  number: number;
}

function PdfPage({ pdf, number, onError }: PageProps): ReactNode {
  const canvas = useRef<HTMLCanvasElement>(null);
  const fail = useEffectEvent(onError);
  useEffect(() => {
    drawPage(pdf, number, canvas.current!).catch(() => pdf.loadingTask.destroyed || fail());
  }, [pdf, number]);
  return (
    <canvas
      ref={canvas}
      role="img"
      aria-label={`Page ${number} of ${pdf.numPages}`}
      width={210}
      height={297}
      style={{ width: "100%", background: "white" }}
    />
  );
}

export function PdfView({ uri, firstPageOnly, onError }: PdfViewProps): ReactNode {
  const [pdf, setPdf] = useState<PDFDocumentProxy>();
  const fail = useEffectEvent(onError);
  useEffect(() => {
    let isShown = true;
    const opening = openPdf(uri);
    opening.then(({ promise }) => promise).then(setPdf, () => isShown && fail());
    return () => {
      isShown = false;
      void opening.then((task) => task.destroy());
    };
  }, [uri]);

  if (!pdf) return <LoadingState />;
  if (firstPageOnly) return <PdfPage pdf={pdf} number={1} onError={onError} />;
  return (
    <FlashList
      tabIndex={0}
      data={Array.from({ length: pdf.numPages }, (_, at) => at + 1)}
      renderItem={({ item: number }) => (
        <Column className="p-2">
          <PdfPage key={number} pdf={pdf} number={number} onError={onError} />
        </Column>
      )}
    />
  );
}
