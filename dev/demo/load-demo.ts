import moment from "moment";
import type { Device } from "../../src/core/device/types";
import { listSlotLandmarks, listSlots } from "../../src/core/measure/slots";
import type { PhotoSlot } from "../../src/core/measure/types";
import type { Photo } from "../../src/core/model/photo";
import type { Session } from "../../src/core/model/session";
import type { AppServices } from "../../src/core/services";
import { createStorage } from "../../src/core/storage/storage";
import { createPhoto, storePhotoFiles } from "../../src/features/sessions/domain/create-photo";
import { createSession, planSingleTest } from "../../src/features/sessions/domain/create-session";
import { DEMO_CASES, type DemoCase, type DemoSession } from "./caseload";
import { type Framing, type PhotoRecipe, renderDemoPhoto } from "./render-demo-photo";

const FIRST_VISIT_HOUR = 9;

type DemoServices = Pick<AppServices, "device" | "storage">;

/** The camera stands a little differently at each visit, as it would in a real room. */
function getFraming(sessionIndex: number): Framing {
  return { zoom: 1.03 + 0.03 * (sessionIndex % 3), rollDeg: sessionIndex % 2 === 0 ? 1 : -0.5 };
}

/** Shifts a coordinate by up to one pixel, deterministically, so no two visits read alike. */
const addPlacementError = (coordinate: number) => coordinate + Math.sin(coordinate);

async function storePhoto(
  services: DemoServices,
  session: Session,
  slot: PhotoSlot,
  recipe: PhotoRecipe,
  framing: Framing,
): Promise<Photo> {
  const { picture, points } = await renderDemoPhoto(recipe, framing);
  const files = await storePhotoFiles(services, session, picture);
  return {
    ...createPhoto(slot, files, framing.rollDeg),
    placementDone: true,
    landmarks: points
      .filter(({ key }) => listSlotLandmarks(slot).includes(key))
      .map(({ key, x, y }) => ({
        key,
        x: addPlacementError(x),
        y: addPlacementError(y),
        source: "manual",
        confirmed: true,
      })),
  };
}

async function storeSession(
  services: DemoServices,
  subjectId: string,
  { daysAgo, testType, photos, visit, status = "complete", conclusion = "" }: DemoSession,
  sessionIndex: number,
): Promise<void> {
  const id = `${subjectId}-${sessionIndex}`;
  if (await services.storage.sessions.get(id)) return;

  const session = { ...createSession(subjectId, planSingleTest({ testType }), "manual"), id };
  for (const slot of listSlots(session.steps)) {
    const recipe = photos[slot.view];
    if (recipe) {
      const framing = getFraming(sessionIndex);
      session.photos.push(await storePhoto(services, session, slot, recipe, framing));
    } else if (status === "complete") {
      session.skippedTaskIds.push(slot.id);
    }
  }
  const day = moment().subtract(daysAgo, "days").startOf("day");
  await services.storage.sessions.save({
    ...session,
    status,
    conclusion,
    date: day.hour(FIRST_VISIT_HOUR + sessionIndex).toISOString(),
    visit: { ...session.visit, ...visit },
  });
}

async function storeCase(services: DemoServices, demoCase: DemoCase): Promise<void> {
  const { subjects } = services.storage;
  const { details, routineExerciseIds } = demoCase;
  let subjectId = (await subjects.list()).find(({ name }) => name === details.name)?.id;
  if (!subjectId) {
    subjectId = (await subjects.create(details)).id;
    await subjects.update(subjectId, { routineExerciseIds });
  }

  for (const [index, session] of demoCase.sessions.entries()) {
    await storeSession(services, subjectId, session, index);
  }
}

/**
 * Stores the demo caseload in a browser, before the app is rendered. It adds only what is missing,
 * so a second call changes nothing and an interrupted one is completed.
 */
export async function loadDemo(device: Device): Promise<void> {
  const services = { device, storage: createStorage(device) };
  await Promise.all(DEMO_CASES.map((demoCase) => storeCase(services, demoCase)));
}
