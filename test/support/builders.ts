import { readFileSync } from "node:fs";
import { listSlotLandmarks, listSlots } from "../../src/core/measure/slots";
import { getSessionDirectory } from "../../src/core/storage/file-paths";
import { createStorage } from "../../src/core/storage/storage";
import { createPhoto } from "../../src/features/sessions/domain/create-photo";
import { createSession, planSingleTest } from "../../src/features/sessions/domain/create-session";
import { createMemoryDevice } from "../stand-ins/memory-device";
import { getSamplePath, readSampleTruth } from "./samples";

/** Real repositories on an in-memory device. */
export function createMemoryServices(device = createMemoryDevice()) {
  return { device, storage: createStorage(device) };
}

/** Converts `{ C7: [500, 400] }` or `{ C7: { x, y } }` to confirmed, manual landmarks. */
export function buildLandmarks(pointsByKey) {
  return Object.entries(pointsByKey).map(([key, point]) => {
    const [x, y] = Array.isArray(point) ? point : [point.x, point.y];
    return { key, x, y, source: "manual", confirmed: true };
  });
}

/** A 1512×2016 photo record without files. */
export function buildPhoto(view, pointsByKey, overrides = {}) {
  return {
    ...createPhoto({ id: view, view }, { widthPx: 1512, heightPx: 2016 }, 0),
    landmarks: buildLandmarks(pointsByKey),
    placementDone: true,
    ...overrides,
  };
}

/** `step` is a test type, or a step without its id. */
export function buildSession(step, overrides = {}) {
  const plan = planSingleTest(typeof step === "string" ? { testType: step } : step);
  return { ...createSession("subject", plan, "manual"), ...overrides };
}

export function storeSubject({ storage }, overrides = {}) {
  return storage.subjects.create({
    name: "Test A",
    sex: "f",
    heightCm: 170,
    notes: "",
    ...overrides,
  });
}

async function storeSamplePhoto({ storage, device }, session, slot) {
  async function storeFile() {
    const path = await storage.database.reserveFile(getSessionDirectory(session), "jpg");
    await device.files.write(path, readFileSync(getSamplePath(slot.view)));
    return path;
  }
  const slotPoints = Object.entries(readSampleTruth(slot.view).landmarks).filter(([key]) =>
    listSlotLandmarks(slot).includes(key),
  );
  return buildPhoto(slot.view, Object.fromEntries(slotPoints), {
    slotId: slot.id,
    cameraEnd: slot.view === "bend" ? "head" : undefined,
    uri: await storeFile(),
    thumbnailUri: await storeFile(),
  });
}

/**
 * Stores a complete session with the sample photos and their true landmarks.
 * `slotIds` limits the photos, and `editSession` may mutate the session before it is saved.
 */
export async function storeSampleSession(services, subjectId, options = {}) {
  const { step = "view_analysis", slotIds, editSession, ...overrides } = options;
  const session = buildSession(step, { subjectId, status: "complete", ...overrides });
  for (const slot of listSlots(session.steps)) {
    if (slotIds && !slotIds.includes(slot.id)) session.skippedTaskIds.push(slot.id);
    else session.photos.push(await storeSamplePhoto(services, session, slot));
  }
  editSession?.(session);
  return services.storage.sessions.save(session);
}
