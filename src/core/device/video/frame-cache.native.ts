import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import type { VideoPlayer, VideoThumbnail } from "expo-video";
import { createId } from "../../ids";
import { roundTo } from "../../measure/geometry";
import type { Size } from "../../model/primitives";
import { cache } from "../files/files.native";
import { STORED_JPEG_QUALITY } from "../pictures/encoding";
import { MAX_FRAME_SIDE_PX, toSeekSeconds } from "./frames";

/** A decoded 1080p frame takes 8 MB until it is released. */
const BATCH_SIZE = 5;

const THUMBNAIL_OPTIONS = { maxWidth: MAX_FRAME_SIDE_PX, maxHeight: MAX_FRAME_SIDE_PX };

export interface CachedFrame extends Size {
  readonly uri: string;
  /** The timestamp that the decoder reported. */
  readonly timeMs: number;
}

async function saveAsJpeg(thumbnail: VideoThumbnail) {
  const context = ImageManipulator.manipulate(thumbnail);
  try {
    const image = await context.renderAsync();
    const saveOptions = { format: SaveFormat.JPEG, compress: STORED_JPEG_QUALITY };
    return await image.saveAsync(saveOptions).finally(() => image.release());
  } finally {
    context.release();
  }
}

/** Decodes frames to JPEG files once, so that tracking, correction and export share them. */
export function createFrameCache(player: VideoPlayer) {
  const directory = `frames/${createId()}`;
  const framesByTime = new Map<number, CachedFrame>();

  async function storeThumbnail(thumbnail: VideoThumbnail, requestedTimeMs: number) {
    const { uri, width, height } = await saveAsJpeg(thumbnail);
    const path = `${directory}/${createId()}.jpg`;
    await cache.moveFrom(uri, path);
    const timeMs = roundTo(thumbnail.actualTime * 1000, 2);
    const frame = { uri: await cache.getUri(path), width, height, timeMs };
    framesByTime.set(requestedTimeMs, frame).set(timeMs, frame);
  }

  /** Caches those of `timesMs` that are missing. One undecodable frame fails the whole batch. */
  async function decodeBatch(timesMs: readonly number[]): Promise<void> {
    const missingTimesMs = timesMs.filter((timeMs) => !framesByTime.has(timeMs));
    if (missingTimesMs.length === 0) return;
    const thumbnails = await player
      .generateThumbnailsAsync(missingTimesMs.map(toSeekSeconds), THUMBNAIL_OPTIONS)
      .catch((): VideoThumbnail[] => []);
    try {
      for (const [index, timeMs] of missingTimesMs.entries()) {
        const thumbnail = thumbnails[index];
        if (thumbnail) await storeThumbnail(thumbnail, timeMs);
      }
    } finally {
      for (const thumbnail of thumbnails) thumbnail.release();
    }
  }

  /** Returns undefined when the frame cannot be decoded. */
  async function findFrame(timeMs: number): Promise<CachedFrame | undefined> {
    await decodeBatch([timeMs]);
    return framesByTime.get(timeMs);
  }

  /** Visits the frames at `timesMs` until one cannot be decoded, and returns how many it visited. */
  async function readFrames(
    timesMs: readonly number[],
    visitFrame: (frame: CachedFrame, index: number) => Promise<void>,
  ): Promise<number> {
    for (const [index, timeMs] of timesMs.entries()) {
      if (index % BATCH_SIZE === 0) await decodeBatch(timesMs.slice(index, index + BATCH_SIZE));
      const frame = await findFrame(timeMs);
      if (!frame) return index;
      await visitFrame(frame, index);
    }
    return timesMs.length;
  }

  return { findFrame, readFrames, clear: () => cache.remove(directory) };
}

export type FrameCache = ReturnType<typeof createFrameCache>;
