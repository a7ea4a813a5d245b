import type { JobHandler } from "../jobs/handler";
import { readAsset } from "../memories/detail";
import { addRecognizedText, setNotice } from "../memories/versions";
import { createTextRecognizer } from "./text-recognizer";

export const NO_TEXT = "No text found";

export const ocrJob: JobHandler = async ({ db, device, job: { memoryId } }) => {
  const asset = await readAsset(db, memoryId);
  if (!asset) return async () => {};
  const recognizer = createTextRecognizer(device.media.textEngine);
  const { lang: language, text } = await recognizer.recognize(
    await device.files.uriOf(asset.localPath),
  );
  return (tx) =>
    text
      ? addRecognizedText(tx, { memoryId, source: "ocr", language, text })
      : setNotice(tx, memoryId, NO_TEXT);
};
