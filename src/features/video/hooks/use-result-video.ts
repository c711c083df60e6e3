import { useEffect, useEffectEvent } from "react";
import type { Session } from "../../../core/model/session";
import type { VideoAnalysis } from "../../../core/model/video-analysis";
import { useServices } from "../../../core/services";
import { getSessionDirectory } from "../../../core/storage/file-paths";
import { UserFacingError } from "../../../core/text/user-facing-error";
import { renderResultVideo } from "../domain/result-video";
import { readTrack } from "../domain/track-file";
import { updateVideo } from "../domain/video-storage";
import { type TaskControl, useCancellableTask } from "./use-cancellable-task";

const FAILURE_MESSAGE =
  "The video could not be created. The device may be full: free some space, then try again.";

/** Renders and stores the result video on mount, unless `video` has a current one. */
export function useResultVideo(session: Session, video: VideoAnalysis) {
  const { device, storage, poseDetector } = useServices();
  const { run, progress, errorMessage } = useCancellableTask(FAILURE_MESSAGE);

  async function storeResultVideo(control: TaskControl): Promise<void> {
    if (!video.uri || !video.framesUri) {
      throw new UserFacingError("A result video needs the original video and its analysis.");
    }
    const { frames } = await readTrack(device.files, video.framesUri);
    const outputPath = await storage.database.reserveFile(getSessionDirectory(session), "mp4");
    const file = await device.videoCodec.open(await device.files.getUri(video.uri));
    try {
      await renderResultVideo({ video, file, frames, poseDetector }, { ...control, outputPath });
    } catch (error) {
      await device.files.remove(outputPath);
      throw error;
    } finally {
      file.close();
    }
    updateVideo(session.id, video.id, { resultUri: outputPath, resultMasked: video.maskEnabled });
  }

  const renderVideo = () => run(storeResultVideo);
  const renderIfMissing = useEffectEvent(() => video.resultUri ?? renderVideo());
  useEffect(() => void renderIfMissing(), []);

  return { progress, errorMessage, retry: renderVideo };
}
