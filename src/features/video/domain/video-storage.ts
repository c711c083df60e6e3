import type { VideoFile } from "../../../core/device/video/types";
import type { Session } from "../../../core/model/session";
import type { VideoAnalysis } from "../../../core/model/video-analysis";
import type { AppServices } from "../../../core/services";
import { getSessionDirectory } from "../../../core/storage/file-paths";
import { getChosenMode } from "../../placement/domain/placement-edits";
import { THUMBNAIL_SIDE_PX } from "../../sessions/domain/create-photo";
import { updateSession } from "../../sessions/store/session-store";
import { createVideoAnalysis } from "./create-video";

type StorageServices = Pick<AppServices, "device" | "storage">;

export interface VideoSource {
  /** A temporary file from the camera or the gallery. */
  readonly uri: string;
  readonly sensorRollDeg?: number;
}

export function updateVideo(sessionId: string, videoId: string, changes: Partial<VideoAnalysis>) {
  updateSession(sessionId, ({ videos }) => {
    const video = videos.find(({ id }) => id === videoId);
    if (video) Object.assign(video, changes);
  });
}

async function storeThumbnail({ device }: StorageServices, file: VideoFile, path: string) {
  const stillUri = await file.extractStill(file.frameTimesMs[0] ?? 0);
  const thumbnail = await device.pictures
    .transform(stillUri, { maxSidePx: THUMBNAIL_SIDE_PX })
    .finally(() => device.discardTemporaryFile(stillUri));
  await device.files
    .moveFrom(thumbnail.uri, path)
    .finally(() => device.discardTemporaryFile(thumbnail.uri));
}

/** Checks that `source` can be analysed, moves it into the session's directory and returns a draft. */
export async function storeVideo(
  services: StorageServices,
  session: Session,
  stepId: string,
  source: VideoSource,
): Promise<VideoAnalysis> {
  const { device, storage } = services;
  const reserveFile = (extension: string) =>
    storage.database.reserveFile(getSessionDirectory(session), extension);

  const thumbnailUri = await reserveFile("jpg");
  const file = await device.videoCodec.open(source.uri);
  await storeThumbnail(services, file, thumbnailUri).finally(() => file.close());
  // AVFoundation chooses the container by the file's extension.
  const uri = await reserveFile(/\.mov$/i.test(source.uri) ? "mov" : "mp4");
  await device.files.moveFrom(source.uri, uri);

  const rollDeg = source.sensorRollDeg ?? 0;
  return {
    ...createVideoAnalysis(stepId, file, getChosenMode(session)),
    uri,
    thumbnailUri,
    rollDeg,
  };
}
