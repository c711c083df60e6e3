import { recalculateSession } from "../../../core/measure/recalculate-session";
import type { Photo } from "../../../core/model/photo";
import { findSlotPhoto, type Session } from "../../../core/model/session";

interface Versioned {
  readonly updatedAt: string;
}

export function isNewer(archived: Versioned, local: Versioned | undefined): boolean {
  return !local || Date.parse(archived.updatedAt) > Date.parse(local.updatedAt);
}

function mergePhoto(local: Photo, archived: Photo | undefined): Photo {
  if (!archived) return local;
  // Every crop or flip writes a new file, so the same path means the same pixels.
  if (archived.uri === local.uri) {
    const { thumbnailUri, maskEnabled, maskFixed } = local;
    return { ...archived, thumbnailUri, maskEnabled, maskFixed };
  }
  const isOriginal = local.uri !== undefined && !local.maskFixed;
  return isOriginal || !archived.uri ? local : archived;
}

/** Takes the newer, `archived` version of a session, but keeps every local original. */
export function mergeSession(local: Session | undefined, archived: Session): Session {
  if (!local) return recalculateSession(archived);
  const keptVideos = local.videos.filter(
    (video) => video.uri || !archived.videos.some(({ stepId }) => stepId === video.stepId),
  );
  // A photo that changed view elsewhere would otherwise be here twice, with one file.
  const archivedPhotos = archived.photos.filter(
    (photo) => !local.photos.some(({ id, slotId }) => id === photo.id && slotId !== photo.slotId),
  );
  const findArchived = ({ slotId }: Photo) =>
    archivedPhotos.find((photo) => photo.slotId === slotId);
  return recalculateSession({
    ...archived,
    photos: [
      ...local.photos.map((photo) => mergePhoto(photo, findArchived(photo))),
      ...archivedPhotos.filter((photo) => !findSlotPhoto(local, photo.slotId)),
    ],
    videos: [
      ...keptVideos,
      ...archived.videos.filter(
        (video) => !keptVideos.some(({ stepId }) => stepId === video.stepId),
      ),
    ],
  });
}
