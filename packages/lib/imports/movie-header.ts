import { asLatin1, viewOf, type ReadBytes } from "./bytes";

/** The content of one box of an MP4, QuickTime or 3GP file. */
interface Box {
  name: string;
  start: number;
  end: number;
}

// What we look for comes early; a fragmented file has thousands of boxes after it.
const MAX_BOXES = 32;

async function boxesIn(read: ReadBytes, parent?: Omit<Box, "name">): Promise<Box[]> {
  const boxes: Box[] = [];
  if (!parent) return boxes;
  for (let at = parent.start; at < parent.end && boxes.length < MAX_BOXES;) {
    const header = await read(at, 16);
    if (header.length < 16) break;
    const given = viewOf(header).getUint32(0);
    const isWide = given === 1;
    const size = isWide ? Number(viewOf(header).getBigUint64(8)) : given || parent.end - at;
    const end = Math.min(at + size, parent.end);
    boxes.push({ name: asLatin1(header.subarray(4, 8)), start: at + (isWide ? 16 : 8), end });
    at = end;
  }
  return boxes;
}

const named = (boxes: Box[], wanted: string) => boxes.find(({ name }) => name === wanted);

export interface MovieHeader {
  hasPicture: boolean;
  durationMs: number | null;
}

/**
 * Asking a player instead would fail on a codec that it lacks, and on iOS would take the
 * microphone from a recording. Null where the file has no such header.
 */
export async function readMovieHeader(
  read: ReadBytes,
  sizeBytes: number,
): Promise<MovieHeader | null> {
  const parts = await boxesIn(
    read,
    named(await boxesIn(read, { start: 0, end: sizeBytes }), "moov"),
  );
  const times = named(parts, "mvhd");
  if (!times || times.end - times.start < 32) return null;

  let hasPicture = false;
  for (const track of parts.filter(({ name }) => name === "trak")) {
    const handler = named(await boxesIn(read, named(await boxesIn(read, track), "mdia")), "hdlr");
    if (handler) hasPicture ||= asLatin1(await read(handler.start + 8, 4)) === "vide";
  }

  const fields = viewOf(await read(times.start, 32));
  const seconds =
    fields.getUint8(0) === 1
      ? Number(fields.getBigInt64(24)) / fields.getUint32(20)
      : fields.getInt32(16) / fields.getUint32(12);
  // A file written as a stream gives 0 or -1.
  const isKnown = seconds > 0 && Number.isFinite(seconds);
  return { hasPicture, durationMs: isKnown ? Math.round(seconds * 1000) : null };
}
