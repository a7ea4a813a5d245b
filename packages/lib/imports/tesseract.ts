import type { PhotoView } from "@/packages/types/media";

export const TESSERACT_SURE_FROM = 0.8;

const [OTSU, SAUVOLA] = ["0", "2"];

/** Shared by Android and the browser, so that what is measured in one holds for the other. */
export function tesseractSettings({ unevenLight }: PhotoView): Record<string, string> {
  return {
    // Find the columns and blocks; the default takes the whole photo for one block of text.
    tessedit_pageseg_mode: "3",
    // We turn a sideways page ourselves, which keeps its lines in order.
    textord_tabfind_vertical_text: "0",
    thresholding_method: unevenLight ? SAUVOLA : OTSU,
    // Wider and gentler than the defaults, which hollow out headings and drop grey print.
    thresholding_window_size: "0.5",
    thresholding_kfactor: "0.28",
  };
}
