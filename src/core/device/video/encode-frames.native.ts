import {
  type EncoderFrame,
  videoEncoder,
} from "../../../../modules/video-encoder/video-encoder.native";
import { throwIfAborted } from "../../cancellation";
import type { Shape } from "../../drawing/shapes";
import { drawShapes, loadTypefaces, type Typefaces } from "../../drawing/skia-shapes.native";
import { createId } from "../../ids";
import { cache, files } from "../files/files.native";
import { decodeImage, encodeJpeg, renderRegion } from "../pictures/skia-images.native";
import type { FrameCache } from "./frame-cache.native";
import { listFrameDurations } from "./frames";
import type { EncodeRequest } from "./types";
import { createUnreadableVideoError } from "./video-errors";

/** The part of the progress that drawing takes. The hardware encoder reports none. */
const DRAWING_PROGRESS = 0.9;

async function renderFrame(
  uri: string,
  shapes: readonly Shape[],
  typefaces: Typefaces,
  { outputSize, scale }: EncodeRequest,
): Promise<Uint8Array> {
  const image = await decodeImage(uri);
  const region = { x: 0, y: 0, w: outputSize.width / scale, h: outputSize.height / scale };
  try {
    return renderRegion(image, region, outputSize, (surface) => {
      const canvas = surface.getCanvas();
      canvas.scale(scale, scale);
      drawShapes(canvas, shapes, typefaces);
      return encodeJpeg(surface);
    });
  } finally {
    image.dispose();
  }
}

/** Draws every annotated frame to a JPEG, then has the native encoder join them. */
export async function encodeFrames(frameCache: FrameCache, request: EncodeRequest): Promise<void> {
  const { timesMs, getShapes, outputPath, onProgress, signal } = request;
  const directory = `frames/${createId()}`;
  const durationsMs = listFrameDurations(timesMs);
  const typefaces = await loadTypefaces();
  const cancelEncoder = () => void videoEncoder.cancel();
  signal.addEventListener("abort", cancelEncoder);
  try {
    const encoderFrames: EncoderFrame[] = [];
    await frameCache.readFrames(timesMs, async ({ uri }, index) => {
      throwIfAborted(signal);
      const path = `${directory}/${index}.jpg`;
      await cache.write(path, await renderFrame(uri, getShapes(index), typefaces, request));
      encoderFrames.push({
        path: cache.getAbsolutePath(path),
        durationMs: durationsMs[index] ?? 0,
      });
      onProgress((DRAWING_PROGRESS * index) / timesMs.length);
    });
    if (encoderFrames.length < timesMs.length) throw createUnreadableVideoError();
    const absoluteOutputPath = await files.prepareWrite(outputPath);
    throwIfAborted(signal);
    await videoEncoder.encode(encoderFrames, absoluteOutputPath);
  } finally {
    signal.removeEventListener("abort", cancelEncoder);
    for (const typeface of Object.values(typefaces)) typeface.dispose();
    await cache.remove(directory);
  }
}
