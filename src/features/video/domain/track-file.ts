import type { FileStore } from "../../../core/device/files/types";
import type { VideoAnalysis } from "../../../core/model/video-analysis";
import { type VideoTrack, videoTrackSchema } from "../../../core/model/video-track";
import { type AngleSeries, computeAngleSeries } from "./angle-series";

export async function readTrack(files: FileStore, framesUri: string): Promise<VideoTrack> {
  return videoTrackSchema.parse(JSON.parse(await files.readText(framesUri)));
}

/** Reads the angles of every frame of `video`. Empty until it has been analysed. */
export async function readAngleSeries(
  files: FileStore,
  video: VideoAnalysis,
): Promise<AngleSeries[]> {
  if (!video.framesUri) return [];
  return computeAngleSeries((await readTrack(files, video.framesUri)).frames, video);
}
