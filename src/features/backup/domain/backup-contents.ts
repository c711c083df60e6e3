import { getExportMasks } from "../../../core/device/pictures/masked-picture";
import { VIEW_LABELS } from "../../../core/measure/format";
import type { Photo } from "../../../core/model/photo";
import type { Session } from "../../../core/model/session";
import type { VideoAnalysis } from "../../../core/model/video-analysis";
import type { Storage } from "../../../core/storage/storage";
import { formatDate } from "../../../core/text/dates";
import type { SubjectRecords } from "./backup-format";

interface Omission {
  readonly id: string;
  readonly sessionId: string;
  readonly title: string;
  readonly reason: string;
}

export async function readCaseload(storage: Storage): Promise<SubjectRecords[]> {
  const caseload: SubjectRecords[] = [];
  for (const summary of await storage.subjects.list()) {
    const subject = await storage.subjects.get(summary.id);
    if (!subject) continue;
    const sessionIds = (await storage.sessions.listSummaries(subject.id)).map(({ id }) => id);
    caseload.push({ subject, sessions: await storage.sessions.getMany(sessionIds) });
  }
  return caseload;
}

export function removePicture(photo: Photo): Photo {
  return { ...photo, uri: undefined, thumbnailUri: undefined };
}

/** A backup is masked even where the user turned a photo's mask off for reports. */
function toArchivablePhoto(photo: Photo): Photo {
  const maskedPhoto = { ...photo, maskEnabled: true };
  return getExportMasks(maskedPhoto) ? maskedPhoto : removePicture(maskedPhoto);
}

function toArchivableVideo(video: VideoAnalysis): VideoAnalysis {
  const resultUri = video.resultMasked ? video.resultUri : undefined;
  return { ...video, uri: undefined, thumbnailUri: undefined, resultUri };
}

function describeVideoOmission(video: VideoAnalysis): string {
  if (video.status === "draft") return "An unfinished video analysis";
  if (video.resultUri && !video.resultMasked) return "The original video and its unmasked result";
  return "The original video, which is unmasked";
}

/** Returns `session` without its references to files that must stay on the device. */
export function toArchivableSession(session: Session): Session {
  return {
    ...session,
    photos: session.photos.map(toArchivablePhoto),
    videos: session.videos.filter(({ status }) => status === "complete").map(toArchivableVideo),
  };
}

/** Lists what a backup of `caseload` leaves out. */
export function listOmissions(caseload: readonly SubjectRecords[]): Omission[] {
  return caseload.flatMap(({ subject, sessions }) =>
    sessions.flatMap((session) => {
      const photoOmissions = session.photos
        .filter((photo) => photo.uri && !toArchivablePhoto(photo).uri)
        .map(({ id, view }) => ({ id, reason: `${VIEW_LABELS[view]}: its face mask is not set` }));
      const videoOmissions = session.videos
        .filter((video) => video.uri)
        .map((video) => ({ id: video.id, reason: describeVideoOmission(video) }));
      return [...photoOmissions, ...videoOmissions].map((omission) => ({
        ...omission,
        sessionId: session.id,
        title: `${subject.name}, ${formatDate(session.date)}`,
      }));
    }),
  );
}

export function countContents(caseload: readonly SubjectRecords[]) {
  const sessions = caseload.flatMap((records) => records.sessions).map(toArchivableSession);
  return {
    subjectCount: caseload.length,
    sessionCount: sessions.length,
    photoCount: sessions.flatMap((session) => session.photos).filter((photo) => photo.uri).length,
    videoCount: sessions.flatMap((session) => session.videos).length,
  };
}
