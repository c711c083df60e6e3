import { readFileSync } from "node:fs";
import { findSlot } from "../../src/core/measure/slots";
import { getSessionDirectory } from "../../src/core/storage/file-paths";
import { setSlotPhoto } from "../../src/features/sessions/domain/session-edits";
import {
  addSession,
  getSession,
  updateSession,
} from "../../src/features/sessions/store/session-store";
import { updateSettings } from "../../src/features/settings/store/settings-store";
import { createPoseDetectorStandIn } from "../stand-ins/pose-detector";
import { buildPhoto, buildSession, createMemoryServices, storeSubject } from "./builders";
import { getSamplePath } from "./samples";

/** Opens an empty draft in `mode`, for a subscriber. */
export async function openDraft(mode, step = "view_analysis") {
  await updateSettings({ proActive: true });
  const services = createMemoryServices();
  const subject = await storeSubject(services);
  const session = buildSession(step, { subjectId: subject.id, mode });
  addSession(services.storage, session);
  return { services, session };
}

/**
 * Adds an unplaced photo to `draft`, which decodes to `pixels` and in which the detector finds
 * `detection`. Returns a placement job whose session, photo and slot are always current.
 */
export async function addPhotoJob({ services, session }, view, { pixels, detection }) {
  const uri = await services.storage.database.reserveFile(getSessionDirectory(session), "jpg");
  await services.device.files.write(uri, readFileSync(getSamplePath(view)));
  const photo = buildPhoto(view, {}, { uri, placementDone: false });
  updateSession(session.id, (draft) => setSlotPhoto(draft, photo));
  return {
    services: {
      device: { ...services.device, pictures: { openPixels: async () => pixels } },
      poseDetector: createPoseDetectorStandIn(detection),
    },
    get session() {
      return getSession(session.id);
    },
    get photo() {
      return this.session.photos.find(({ id }) => id === photo.id);
    },
    get slot() {
      return findSlot(session.steps, this.photo.slotId);
    },
  };
}
