import { expose, transfer } from "comlink";
import {
  ALL_FORMATS,
  BlobSource,
  BufferTarget,
  Conversion,
  Input,
  Output,
  WavOutputFormat,
} from "mediabunny";

import type { Speech, TimeSpan } from "@/packages/types/speech";

export interface Decoder extends Pick<Speech, "measure"> {
  /** A mono WAV file at the sound's own rate. */
  excerpt(uri: string, span: TimeSpan): Promise<ArrayBuffer>;
}

// Kept between ranges, as formats without an index would be scanned from the start for each.
let opened: { uri: string; input: Input } | undefined;

async function open(uri: string): Promise<Input> {
  if (opened?.uri === uri) return opened.input;
  const source = new BlobSource(await (await fetch(uri)).blob());
  opened?.input.dispose();
  opened = { uri, input: new Input({ source, formats: ALL_FORMATS }) };
  return opened.input;
}

expose({
  async measure(uri) {
    const input = await open(uri);
    if ((await input.getTracks()).length === 0) throw new Error("The file has no tracks.");
    const track = await input.getPrimaryAudioTrack();
    return track && (await track.computeDuration()) * 1000;
  },

  async excerpt(uri, { startMs, endMs }) {
    const target = new BufferTarget();
    const conversion = await Conversion.init({
      input: await open(uri),
      output: new Output({ format: new WavOutputFormat(), target }),
      tracks: "primary",
      video: { discard: true },
      audio: { numberOfChannels: 1, codec: "pcm-s16", forceTranscode: true },
      trim: { start: startMs / 1000, end: endMs / 1000 },
      tags: {},
    });
    await conversion.execute();
    return transfer(target.buffer!, [target.buffer!]);
  },
} satisfies Decoder);
