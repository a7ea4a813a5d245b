import { createReader } from "exifreader/core";
import { allFormats } from "exifreader/formats";
import { DateTimeOriginal, OffsetTimeOriginal } from "exifreader/tags/exif";

import type { LocalMoment } from "@/packages/types/model";
import type { System } from "@/packages/types/system";

import { DAY_MS, MINUTE_MS } from "../text/dates";
import { viewOf, type ReadBytes } from "./bytes";

// Cameras write EXIF before the picture.
const EXIF_BYTES = 256 * 1024;

async function readExif(read: ReadBytes) {
  const reader = createReader({
    formats: allFormats,
    tags: [DateTimeOriginal, OffsetTimeOriginal],
  });
  return (await reader.load(viewOf(await read(0, EXIF_BYTES)))).exif;
}

function parseOffset(text = ""): number | undefined {
  const [, sign, hours, minutes] = /^([+-])(0\d|1[0-4]):([0-5]\d)/.exec(text) ?? [];
  return sign ? Number(sign + hours) * 60 + Number(sign + minutes) : undefined;
}

/** When the photo was taken, by the camera's clock. Null where it has no date that can be true. */
export async function readPhotoMoment(
  read: ReadBytes,
  system: System,
): Promise<LocalMoment | null> {
  const exif = await readExif(read).catch(() => undefined);
  const taken = /^(\d{4})\D(\d\d)\D(\d\d)\D(\d\d:\d\d:\d\d)/.exec(
    exif?.DateTimeOriginal?.description ?? "",
  );
  if (!taken) return null;
  const wallTime = Date.parse(`${taken[1]}-${taken[2]}-${taken[3]}T${taken[4]}Z`);
  // A date in the future would pin the photo to the top of the Timeline.
  if (Number.isNaN(wallTime) || wallTime > system.now() + DAY_MS) return null;

  // Older cameras note no zone; the owner's own on that day is the best guess.
  const utcOffsetMinutes =
    parseOffset(exif?.OffsetTimeOriginal?.description) ??
    system.utcOffsetMinutes(wallTime - system.utcOffsetMinutes(wallTime) * MINUTE_MS);
  return { capturedAt: wallTime - utcOffsetMinutes * MINUTE_MS, utcOffsetMinutes };
}
