import {
  BufferSource,
  BufferTarget,
  EncodedPacketSink,
  EncodedVideoPacketSource,
  Input,
  MP4,
  Mp4OutputFormat,
  Output,
} from "mediabunny";

/** Joins `repeatCount` copies of an H.264 MP4 without re-encoding it, so it also runs in Node. */
export async function repeatVideo(bytes: Uint8Array, repeatCount: number): Promise<Uint8Array> {
  const input = new Input({ source: new BufferSource(bytes), formats: [MP4] });
  const track = await input.getPrimaryVideoTrack();
  const decoderConfig = await track?.getDecoderConfig();
  if (!track || !decoderConfig) throw new Error("bytes holds no video track.");
  const durationSeconds = await track.computeDuration();

  const source = new EncodedVideoPacketSource("avc");
  const target = new BufferTarget();
  const output = new Output({ format: new Mp4OutputFormat(), target });
  output.addVideoTrack(source, { rotation: await track.getRotation() });
  await output.start();
  for (let repeatIndex = 0; repeatIndex < repeatCount; repeatIndex++) {
    for await (const packet of new EncodedPacketSink(track).packets()) {
      const timestamp = packet.timestamp + repeatIndex * durationSeconds;
      await source.add(packet.clone({ timestamp }), { decoderConfig });
    }
  }
  await output.finalize();
  return new Uint8Array(target.buffer ?? []);
}
