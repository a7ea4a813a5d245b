// MediaRecorder's WebM has no length and no index. Its packets are copied into Ogg as they are.
import { expose } from "comlink";
import {
  BlobSource,
  EncodedAudioPacketSource,
  EncodedPacketSink,
  Input,
  OGG,
  OggOutputFormat,
  Output,
  StreamTarget,
  WEBM,
} from "mediabunny";

import { fileHandle } from "../storage/opfs";

async function open(path: string): Promise<Input> {
  const file = await (await fileHandle(path)).getFile();
  return new Input({ source: new BlobSource(file), formats: [WEBM, OGG] });
}

expose(async (from: string, to: string): Promise<number> => {
  const track = await (await open(from)).getPrimaryAudioTrack();
  const decoderConfig = await track?.getDecoderConfig();
  if (!track || !decoderConfig) throw new Error("The recording holds no audio.");

  const file = await (await fileHandle(to, true)).createWritable();
  const target = new StreamTarget(file, { chunked: true, chunkSize: 2 ** 20 });
  const output = new Output({ format: new OggOutputFormat(), target });
  const packets = new EncodedAudioPacketSource("opus");
  output.addAudioTrack(packets);
  await output.start();
  try {
    for await (const packet of new EncodedPacketSink(track).packets()) {
      await packets.add(packet, { decoderConfig });
    }
    await output.finalize();
  } catch (error) {
    // Unlocks the file, so that it can be removed.
    await output.cancel();
    throw error;
  }
  return (await (await open(to)).computeDuration()) * 1000;
});
