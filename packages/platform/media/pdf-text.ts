import { extractText } from "expo-pdf-text-extract";

import type { PdfReading } from "@/packages/types/media";

/** On Android our patch reads from the file itself, off the thread that all Expo modules share. */
export async function readPdf(uri: string): Promise<PdfReading> {
  try {
    // A plain path, as on Android the library does not decode an address.
    return { text: await extractText(decodeURIComponent(uri.replace("file://", ""))) };
  } catch (error) {
    const { code } = error as { code?: string };
    if (code === "PASSWORD_REQUIRED") return { obstacle: "locked" };
    if (code === "PDF_LOAD_ERROR" || code === "PDF_EXTRACTION_ERROR")
      return { obstacle: "damaged" };
    throw error;
  }
}
