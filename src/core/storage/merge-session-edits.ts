import type { Session } from "../model/session";
import type { VideoAnalysis } from "../model/video-analysis";
import { isSameJson, mergeChanges } from "./merge-changes";

function keepFirstByKey<T>(items: readonly T[], key: keyof T): T[] {
  return items.filter((item) => items.find((other) => other[key] === item[key]) === item);
}

/** Merges the edits that two tabs made to `base`. Where they conflict, `local` wins. */
export function mergeSessionEdits(base: Session, local: Session, remote: Session): Session {
  // Neither tab rendered its result from the combined settings, which include the mask.
  function dropStaleResult(video: VideoAnalysis): VideoAnalysis {
    const findVersion = ({ videos }: Session) => videos.find(({ id }) => id === video.id);
    const isEditedInBoth = [local, remote].every(
      (session) => !isSameJson(findVersion(session), findVersion(base)),
    );
    return isEditedInBoth && video.uri ? { ...video, resultUri: undefined } : video;
  }

  const merged = mergeChanges(base, local, remote);
  return {
    ...merged,
    photos: keepFirstByKey(merged.photos, "slotId"),
    videos: keepFirstByKey(merged.videos, "stepId").map(dropStaleResult),
  };
}
