import type { Device } from "@/packages/types/device";

import { createPhoneAnalyzer } from "./analyzer";
import { createPhoneArchiver } from "./archiver";
import { createPhoneMedia } from "./media";
import { createPhoneModels } from "./models";
import { createPhoneRecorder } from "./recorder";
import { createPhoneSpeech } from "./speech";
import { openPhoneFiles } from "./storage/files";
import { openPhoneSql } from "./storage/sql";
import { createPhoneSystem } from "./system";

export async function openPhoneDevice(): Promise<Device> {
  const files = await openPhoneFiles();
  return {
    sql: await openPhoneSql(),
    files,
    system: createPhoneSystem(files),
    recorder: createPhoneRecorder(files),
    speech: createPhoneSpeech(),
    media: createPhoneMedia(files),
    analyzer: createPhoneAnalyzer(),
    models: createPhoneModels(files),
    archiver: createPhoneArchiver(files),
  };
}
