import { useEffect, useState } from "react";
import { useAsyncAction } from "../../../components/use-async-action";
import type { Session } from "../../../core/model/session";
import { useServices } from "../../../core/services";
import { WRITE_FAILURE_MESSAGE } from "../../../core/text/user-facing-error";
import { updateSession } from "../../sessions/store/session-store";
import { storeVideo, type VideoSource } from "../domain/video-storage";

/** Stores a recorded or imported video as the draft analysis of the step `stepId`. */
export function useVideoIntake(session: Session, stepId: string) {
  const services = useServices();
  const { device } = services;

  // The source outlives a failed write, so that the user can free space and retry.
  const [source, setSource] = useState<VideoSource>();
  useEffect(() => () => source && void device.discardTemporaryFile(source.uri), [device, source]);

  const intake = useAsyncAction(async (getSource: () => Promise<VideoSource | undefined>) => {
    const newSource = await getSource();
    if (!newSource) return;
    setSource(newSource);
    const video = await storeVideo(services, session, stepId, newSource);
    updateSession(session.id, (draft) => {
      draft.videos = [...draft.videos.filter((other) => other.stepId !== stepId), video];
      draft.skippedTaskIds = draft.skippedTaskIds.filter((id) => id !== stepId);
    });
  });

  return {
    addVideo: intake.run,
    isBusy: intake.isRunning,
    errorMessage: intake.errorMessage,
    canRetry: source !== undefined && intake.errorMessage === WRITE_FAILURE_MESSAGE,
    retryIntake: () => intake.run(async () => source),
  };
}
