import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { createVideoPlayer, type VideoPlayer } from "expo-video";
import { toRect } from "../../drawing/sizes";
import { createId } from "../../ids";
import { roundTo } from "../../measure/geometry";
import { cache } from "../files/files.native";
import { openPixels } from "../pictures/skia-images.native";
import { encodeFrames } from "./encode-frames.native";
import { type CachedFrame, createFrameCache } from "./frame-cache.native";
import type { DecodedFrame, VideoCodec, VideoFile } from "./types";
import { createUnreadableVideoError } from "./video-errors";
import { loadVideoTrack } from "./video-source.native";

/** Assumed for a container that states no frame rate. */
const DEFAULT_FRAME_RATE = 30;

function listNominalFrameTimes(durationMs: number, frameRate: number): number[] {
  const frameCount = Math.max(1, Math.round((durationMs * frameRate) / 1000));
  return Array.from({ length: frameCount }, (_, index) => roundTo((index * 1000) / frameRate, 2));
}

function toDecodedFrame({ uri, timeMs }: CachedFrame): DecodedFrame {
  return {
    timeMs,
    openPixels: () => openPixels(uri),
    async readRawPixels() {
      const source = await openPixels(uri);
      try {
        return { ...source.read(toRect(source)), toUpright: (point) => point };
      } finally {
        source.close();
      }
    },
  };
}

/** The screen's auto-lock would suspend the app during a long `task`. */
async function runWithScreenOn<T>(task: () => Promise<T>): Promise<T> {
  const tag = createId();
  void activateKeepAwakeAsync(tag);
  try {
    return await task();
  } finally {
    void deactivateKeepAwake(tag);
  }
}

async function createVideoFile(player: VideoPlayer): Promise<VideoFile> {
  const { track, durationMs } = await loadVideoTrack(player);
  const frameCache = createFrameCache(player);
  async function getFrame(timeMs: number): Promise<CachedFrame> {
    const frame = await frameCache.findFrame(timeMs);
    if (!frame) throw createUnreadableVideoError();
    return frame;
  }

  // The track's size ignores its rotation, so a decoded frame gives the upright size.
  const { width, height } = await getFrame(0);
  return {
    width,
    height,
    durationMs,
    sourceSidePx: Math.max(track.size.width, track.size.height),
    frameTimesMs: listNominalFrameTimes(durationMs, track.frameRate || DEFAULT_FRAME_RATE),
    readFrames: (timesMs, visitFrame) =>
      runWithScreenOn(() =>
        frameCache.readFrames(timesMs, (frame, index) => visitFrame(toDecodedFrame(frame), index)),
      ),
    async extractStill(timeMs) {
      const path = `frames/${createId()}.jpg`;
      await cache.copyFrom((await getFrame(timeMs)).uri, path);
      return cache.getUri(path);
    },
    encode: (request) => runWithScreenOn(() => encodeFrames(frameCache, request)),
    close() {
      player.release();
      // The cache is emptied at the next launch if this fails.
      frameCache.clear().catch(() => undefined);
    },
  };
}

export const videoCodec: VideoCodec = {
  async open(uri) {
    const player = createVideoPlayer(uri);
    try {
      return await createVideoFile(player);
    } catch (error) {
      player.release();
      throw error;
    }
  },
};
