import type { Photo } from "../../../core/model/photo";
import type { Rect } from "../../../core/model/primitives";
import type { Services } from "../../../core/services";
import { UserFacingError } from "../../../core/text/user-facing-error";
import { getChosenMode } from "../domain/placement-edits";
import { updateSamePhoto } from "./update-same-photo";

const FAILURE_MESSAGE =
  "A photo could not be checked for faces. Try again, or place its mask yourself.";

/** The detections in progress, by file path. */
const pendingDetections = new Map<string, Promise<Rect[]>>();

async function detectFaces({ device, poseDetector }: Services, path: string): Promise<Rect[]> {
  try {
    return [...(await poseDetector.detectFaces(await device.files.getUri(path)))];
  } catch (cause) {
    throw new UserFacingError(FAILURE_MESSAGE, { cause });
  } finally {
    pendingDetections.delete(path);
  }
}

/** True when the masks of `photo` depend on a face detection that has not finished. */
export function needsFaceDetection(photo: Photo): boolean {
  return !photo.placementDone && photo.maskEnabled && !photo.maskFixed && !photo.maskRects;
}

/**
 * Resolves with `photo` once its `faceRects` can be relied on, and stores them if the session is
 * open. Every export awaits this before it decides the masks. Rejects with a `UserFacingError`.
 */
export async function ensureFacesDetected(
  services: Services,
  sessionId: string,
  photo: Photo,
): Promise<Photo> {
  if (!photo.uri || !needsFaceDetection(photo)) return photo;
  const detection = pendingDetections.get(photo.uri) ?? detectFaces(services, photo.uri);
  pendingDetections.set(photo.uri, detection);
  const faceRects = await detection;
  updateSamePhoto(sessionId, photo, (session, draft) => {
    draft.faceRects = faceRects;
    draft.placementDone = draft.mode !== undefined || getChosenMode(session) === "manual";
  });
  return { ...photo, faceRects };
}
