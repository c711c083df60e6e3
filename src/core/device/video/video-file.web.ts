import {
  BlobSource,
  EncodedPacketSink,
  Input,
  type InputVideoTrack,
  MATROSKA,
  MP4,
  QTFF,
  VideoSampleSink,
  WEBM,
} from "mediabunny";
import { limitSize } from "../../drawing/sizes";
import { roundTo } from "../../measure/geometry";
import { UserFacingError } from "../../text/user-facing-error";
import { readBlob } from "../files/files.web";
import { STORED_JPEG_QUALITY } from "../pictures/encoding";
import { encodeSamples } from "./encode-samples.web";
import { MAX_FRAME_SIDE_PX, toSeekSeconds } from "./frames";
import { createSampleConverter, readSamples } from "./samples.web";
import type { VideoFile } from "./types";
import {
  createNoVideoTrackError,
  createUnreadableVideoError,
  createUnsupportedCodecError,
} from "./video-errors";

/** The duration that a container states can include a longer sound track. */
const DURATION_TOLERANCE_MS = 250;

/** Reads the packet index, because a browser's own recording states no duration. */
async function readTiming(track: InputVideoTrack) {
  const packets = new EncodedPacketSink(track).packets(undefined, undefined, {
    metadataOnly: true,
  });
  const frameTimesMs: number[] = [];
  let durationMs = 0;
  for await (const { timestamp, duration } of packets) {
    // An edit list hides the frames before time zero.
    if (timestamp >= 0) frameTimesMs.push(roundTo(timestamp * 1000, 2));
    durationMs = Math.max(durationMs, roundTo((timestamp + duration) * 1000, 2));
  }
  const statedDurationMs = 1000 * ((await track.getDurationFromMetadata()) ?? 0);
  return {
    durationMs,
    isTruncated: statedDurationMs > durationMs + DURATION_TOLERANCE_MS,
    frameTimesMs: frameTimesMs.sort((a, b) => a - b),
  };
}

async function createVideoFile(input: Input): Promise<VideoFile> {
  const track = await input.getPrimaryVideoTrack();
  if (!track) throw createNoVideoTrackError();
  if (!(await track.canDecode())) throw createUnsupportedCodecError(await track.getCodec());

  const timing = await readTiming(track);
  if (timing.durationMs === 0) throw createUnreadableVideoError();
  const [width, height] = await Promise.all([track.getDisplayWidth(), track.getDisplayHeight()]);
  const size = limitSize({ width, height }, MAX_FRAME_SIDE_PX);
  const sink = new VideoSampleSink(track);
  const converter = createSampleConverter(size);

  return {
    ...size,
    ...timing,
    sourceSidePx: Math.max(width, height),
    readFrames: (timesMs, visitFrame) =>
      readSamples(sink, timesMs, (sample, index) => visitFrame(converter.toFrame(sample), index)),
    async extractStill(timeMs) {
      const sample = await sink.getSample(toSeekSeconds(timeMs));
      if (!sample) throw createUnreadableVideoError();
      const { canvas } = converter.drawUpright(sample);
      sample.close();
      const blob = await canvas.convertToBlob({ type: "image/jpeg", quality: STORED_JPEG_QUALITY });
      return URL.createObjectURL(blob);
    },
    encode: (request) => encodeSamples(sink, size, request),
    close: () => input.dispose(),
  };
}

export async function openVideoFile(uri: string): Promise<VideoFile> {
  const source = new BlobSource(await readBlob(uri));
  const input = new Input({ source, formats: [MP4, QTFF, WEBM, MATROSKA] });
  try {
    return await createVideoFile(input);
  } catch (error) {
    input.dispose();
    throw error instanceof UserFacingError ? error : createUnreadableVideoError(error);
  }
}
