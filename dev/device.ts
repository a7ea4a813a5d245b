import type { Device } from "@/packages/types/device";

import { createBrowserAnalyzer } from "./analyzer";
import { createBrowserArchiver } from "./archiver";
import { createBrowserMedia } from "./media";
import { createBrowserModels } from "./models";
import { createBrowserRecorder } from "./recorder";
import { createBrowserSpeech } from "./speech";
import { createBrowserFiles } from "./storage/files";
import { openBrowserSql } from "./storage/sql";
import { createBrowserSystem } from "./system";

export async function openBrowserDevice(): Promise<Device> {
  const files = createBrowserFiles();
  return {
    sql: await openBrowserSql(),
    files,
    system: createBrowserSystem(files),
    recorder: createBrowserRecorder(files),
    speech: createBrowserSpeech(),
    media: createBrowserMedia(files),
    analyzer: createBrowserAnalyzer(),
    models: createBrowserModels(files),
    archiver: createBrowserArchiver(),
  };
}
