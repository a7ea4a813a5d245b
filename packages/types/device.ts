import type { Analyzer } from "./analyzer";
import type { Archiver } from "./archiver";
import type { Media } from "./media";
import type { Models } from "./models";
import type { Recorder } from "./recorder";
import type { Speech } from "./speech";
import type { FileStore, SqlDriver } from "./storage";
import type { System } from "./system";

/** All that the notebook needs from the machine it runs on. An entry point hands it in. */
export interface Device {
  sql: SqlDriver;
  files: FileStore;
  system: System;
  recorder: Recorder;
  speech: Speech;
  media: Media;
  analyzer: Analyzer;
  models: Models;
  archiver: Archiver;
}
