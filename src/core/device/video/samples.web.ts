import type { VideoSample, VideoSampleSink } from "mediabunny";
import { rotatePoint, roundTo } from "../../measure/geometry";
import type { Point, Size } from "../../model/primitives";
import { createCanvasContext, createPixelSource } from "../pictures/canvas.web";
import { toSeekSeconds } from "./frames";
import type { DecodedFrame, RawPixels } from "./types";

/** Visits the samples at `timesMs` until one cannot be decoded, and returns how many it visited. */
export async function readSamples(
  sink: VideoSampleSink,
  timesMs: readonly number[],
  visitSample: (sample: VideoSample, index: number) => Promise<void>,
): Promise<number> {
  const samples = sink.samplesAtTimestamps(timesMs.map(toSeekSeconds));
  try {
    for (let index = 0; ; index++) {
      // Only a decoding error ends the video early; an error of `visitSample` propagates.
      const { value: sample } = await samples.next().catch(() => ({ value: null }));
      if (!sample) return index;
      await visitSample(sample, index).finally(() => sample.close());
    }
  } finally {
    await samples.return();
  }
}

/** Converts samples to upright frames of `size`, reusing one canvas and one pixel buffer. */
export function createSampleConverter(size: Size) {
  const context = createCanvasContext(size);
  const data = new Uint8Array(size.width * size.height * 4);

  function drawUpright(sample: VideoSample) {
    sample.draw(context, 0, 0, size.width, size.height);
    return context;
  }

  async function readRawPixels(sample: VideoSample): Promise<RawPixels> {
    const { codedWidth: width, codedHeight: height, rotation, flip } = sample;
    if (flip || width * height !== size.width * size.height) {
      const imageData = drawUpright(sample).getImageData(0, 0, size.width, size.height);
      return { ...size, data: imageData.data, toUpright: (point) => point };
    }
    // Copying is several times faster than drawing, but neither scales nor rotates.
    await sample.copyTo(data, { format: "RGBA" });
    function toUpright({ x, y }: Point): Point {
      const offset = rotatePoint({ x: x - width / 2, y: y - height / 2 }, rotation);
      return { x: offset.x + size.width / 2, y: offset.y + size.height / 2 };
    }
    return { width, height, data, toUpright };
  }

  const toFrame = (sample: VideoSample): DecodedFrame => ({
    timeMs: roundTo(sample.timestamp * 1000, 2),
    readRawPixels: () => readRawPixels(sample),
    openPixels: async () => createPixelSource(drawUpright(sample).canvas.transferToImageBitmap()),
  });

  return { drawUpright, toFrame };
}
