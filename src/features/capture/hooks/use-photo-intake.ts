import { useEffect, useState } from "react";
import { useAsyncAction } from "../../../components/use-async-action";
import { importPicture } from "../../../core/device/pictures/import-picture";
import type { PhotoSlot } from "../../../core/measure/types";
import type { Photo } from "../../../core/model/photo";
import type { Session } from "../../../core/model/session";
import { useServices } from "../../../core/services";
import { WRITE_FAILURE_MESSAGE } from "../../../core/text/user-facing-error";
import {
  createPhoto,
  MAX_PHOTO_SIDE_PX,
  storePhotoFiles,
} from "../../sessions/domain/create-photo";
import { setSlotPhoto } from "../../sessions/domain/session-edits";
import { useSessionFlow } from "../../sessions/hooks/use-session-flow";
import { flushSession, updateSession } from "../../sessions/store/session-store";

export interface PhotoSource {
  /** A temporary file from the camera or the gallery. */
  readonly uri: string;
  readonly sensorRollDeg?: number;
}

/** Stores a captured or imported photo in `slot` and opens it for marking. */
export function usePhotoIntake(session: Session, slot: PhotoSlot, cameraEnd: Photo["cameraEnd"]) {
  const services = useServices();
  const { device } = services;
  const { switchToTask } = useSessionFlow();

  // The source outlives a failed write, so that the user can free space and retry.
  const [source, setSource] = useState<PhotoSource>();
  useEffect(() => () => source && void device.discardTemporaryFile(source.uri), [device, source]);

  const intake = useAsyncAction(async (getSource: () => Promise<PhotoSource | undefined>) => {
    const newSource = await getSource();
    if (!newSource) return;
    setSource(newSource);
    const picture = await importPicture(device.pictures, newSource.uri, {
      maxSidePx: MAX_PHOTO_SIDE_PX,
    });
    const files = await storePhotoFiles(services, session, picture);
    const photo = { ...createPhoto(slot, files, newSource.sensorRollDeg), cameraEnd };
    updateSession(session.id, (draft) => setSlotPhoto(draft, photo));
    await flushSession(session.id);
    switchToTask(session.id, slot.id);
  });

  return {
    addPhoto: intake.run,
    isBusy: intake.isRunning,
    errorMessage: intake.errorMessage,
    canRetry: source !== undefined && intake.errorMessage === WRITE_FAILURE_MESSAGE,
    retryIntake: () => intake.run(async () => source),
  };
}
