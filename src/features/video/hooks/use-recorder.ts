import { useEffect, useRef, useState } from "react";
import type { ViewfinderHandle } from "../../../core/device/camera/types";
import { UserFacingError } from "../../../core/text/user-facing-error";
import { toPhotoRoll } from "../../capture/domain/device-tilt";
import type { TiltStore } from "../../capture/hooks/use-device-tilt";
import { getSettings } from "../../settings/store/settings-store";
import { MAX_CLIP_MS } from "../domain/sampling";
import type { VideoSource } from "../domain/video-storage";

export function useRecorder(tiltStore: TiltStore) {
  const viewfinderRef = useRef<ViewfinderHandle>(null);
  const [isRecording, setIsRecording] = useState(false);
  const [elapsedSeconds, setElapsedSeconds] = useState(0);

  useEffect(() => {
    if (!isRecording) return;
    const intervalId = setInterval(() => setElapsedSeconds((seconds) => seconds + 1), 1000);
    return () => clearInterval(intervalId);
  }, [isRecording]);

  /** Resolves when the user stops the recording or it reaches the length limit. */
  async function recordVideo(): Promise<VideoSource> {
    const { tilt } = tiltStore.getState();
    setElapsedSeconds(0);
    setIsRecording(true);
    const uri = await viewfinderRef.current?.recordVideo(MAX_CLIP_MS / 1000).catch(() => undefined);
    setIsRecording(false);
    if (!uri) throw new UserFacingError("The camera could not record the video. Try again.");
    return { uri, sensorRollDeg: tilt && toPhotoRoll(tilt, getSettings().cameraFacing) };
  }

  const stopRecording = () => viewfinderRef.current?.stopRecording();
  return { viewfinderRef, isRecording, elapsedSeconds, recordVideo, stopRecording };
}
