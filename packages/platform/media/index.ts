import { Platform } from "react-native";

import { textRecognitionModule } from "@/modules/wrenkeep-engines/src/text-recognition";
import { TESSERACT_SURE_FROM, tesseractSettings } from "@/packages/lib/imports/tesseract";
import type { Media } from "@/packages/types/media";
import type { FileStore } from "@/packages/types/storage";

import { createPhoneSpeech } from "../speech";
import { readPdf } from "./pdf-text";
import { PdfView } from "./pdf-view";
import { savePhotoThumbnail, saveVideoThumbnail } from "./thumbnails";
import { createTidyPicker } from "./tidy-picker";

// Vision finds text before it reads it, and gives 0.3 to much Chinese and handwriting that it reads well.
const VISION_SURE_FROM = 0.29;

export function createPhoneMedia(files: FileStore): Media {
  return {
    picker: createTidyPicker(),
    saveThumbnail: (uri, of, path) =>
      (of === "photo" ? savePhotoThumbnail : saveVideoThumbnail)(files, uri, path),
    durationOf: createPhoneSpeech().measure,
    textEngine: {
      sureFrom: Platform.OS === "ios" ? VISION_SURE_FROM : TESSERACT_SURE_FROM,
      sketch: (uri, side) => textRecognitionModule.sketch(uri, side),
      read: (uri, view) =>
        textRecognitionModule.read(
          uri,
          view.degrees,
          view.taper,
          view.maxPixels,
          tesseractSettings(view),
        ),
    },
    readPdf,
    PdfView,
  };
}
