import { useEffect, useEffectEvent } from "react";
import type { Photo } from "../../../core/model/photo";
import { useServices } from "../../../core/services";
import { ensureFacesDetected, needsFaceDetection } from "../store/face-detection";

/** Finds the faces of `photo` in the background. After a failure, the next export tries again. */
export function useFaceDetection(sessionId: string, photo: Photo, isEnabled = true): void {
  const services = useServices();
  const isNeeded = isEnabled && needsFaceDetection(photo);
  const detectFaces = useEffectEvent(() => ensureFacesDetected(services, sessionId, photo));
  useEffect(() => {
    if (isNeeded) detectFaces().catch(() => undefined);
  }, [isNeeded, photo.uri, photo.slotId]);
}
