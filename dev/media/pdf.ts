import type { PDFDocumentLoadingTask } from "pdfjs-dist";

import type { PdfReading } from "@/packages/types/media";

const FOLDER = "/vendor/pdfjs";

/** The caller destroys the task, which ends its worker. */
export async function openPdf(url: string): Promise<PDFDocumentLoadingTask> {
  const pdfjs: typeof import("pdfjs-dist") = await import(
    /* @metro-ignore */ `${FOLDER}/pdf.min.mjs`
  );
  pdfjs.GlobalWorkerOptions.workerSrc = `${FOLDER}/pdf.worker.min.mjs`;
  return pdfjs.getDocument({
    url,
    cMapUrl: `${FOLDER}/cmaps/`,
    iccUrl: `${FOLDER}/iccs/`,
    standardFontDataUrl: `${FOLDER}/standard_fonts/`,
    wasmUrl: `${FOLDER}/wasm/`,
    verbosity: pdfjs.VerbosityLevel.ERRORS,
  });
}

export async function readPdf(uri: string): Promise<PdfReading> {
  const task = await openPdf(uri);
  try {
    const pdf = await task.promise;
    const pages: string[] = [];
    for (let number = 1; number <= pdf.numPages; number++) {
      const { items } = await (await pdf.getPage(number)).getTextContent();
      const pieces = items.filter((item) => "str" in item);
      pages.push(pieces.map(({ str, hasEOL }) => (hasEOL ? `${str}\n` : str)).join(""));
    }
    return { text: pages.join("\n\n") };
  } catch (error) {
    return { obstacle: (error as Error).name === "PasswordException" ? "locked" : "damaged" };
  } finally {
    await task.destroy();
  }
}
