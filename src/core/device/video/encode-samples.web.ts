import {
  canEncodeVideo,
  CanvasSource,
  Mp4OutputFormat,
  Output,
  QUALITY_HIGH,
  StreamTarget,
  type VideoSampleSink,
} from "mediabunny";
import { throwIfAborted } from "../../cancellation";
import { drawShapes } from "../../drawing/canvas-shapes.web";
import type { Size } from "../../model/primitives";
import { UserFacingError } from "../../text/user-facing-error";
import { files } from "../files/files.web";
import { createCanvasContext } from "../pictures/canvas.web";
import { listFrameDurations } from "./frames";
import { readSamples } from "./samples.web";
import type { EncodeRequest } from "./types";
import { createUnreadableVideoError } from "./video-errors";

/** Streams the annotated frames into a file. `frameSize` is the size of an upright frame. */
export async function encodeSamples(
  sink: VideoSampleSink,
  frameSize: Size,
  { timesMs, outputSize, scale, getShapes, outputPath, onProgress, signal }: EncodeRequest,
): Promise<void> {
  if (!(await canEncodeVideo("avc", outputSize))) {
    throw new UserFacingError("This browser cannot write H.264 video. Try Chrome, Edge or Safari.");
  }
  const context = createCanvasContext(outputSize);
  context.scale(scale, scale);
  const source = new CanvasSource(context.canvas, { codec: "avc", quality: QUALITY_HIGH });
  const output = new Output({
    format: new Mp4OutputFormat({ fastStart: "reserve" }),
    target: new StreamTarget(await files.openWritable(outputPath)),
  });
  output.addVideoTrack(source, { maximumPacketCount: timesMs.length });

  const durationsMs = listFrameDurations(timesMs);
  let elapsedMs = 0;
  try {
    await output.start();
    const frameCount = await readSamples(sink, timesMs, async (sample, index) => {
      throwIfAborted(signal);
      sample.draw(context, 0, 0, frameSize.width, frameSize.height);
      drawShapes(context, getShapes(index));
      const durationMs = durationsMs[index] ?? 0;
      await source.add(elapsedMs / 1000, durationMs / 1000);
      elapsedMs += durationMs;
      onProgress(index / timesMs.length);
    });
    if (frameCount < timesMs.length) throw createUnreadableVideoError();
    await output.finalize();
  } catch (error) {
    await output.cancel();
    throw error;
  }
}
