import { EMPTY_DETECTION } from "../../../../test/stand-ins/pose-detector";
import { buildLandmarks } from "../../../../test/support/builders";
import { getMarkerPicture } from "../../../../test/support/marker-pictures";
import { openNodePixels } from "../../../../test/support/node-pixels";
import { createNodePoseDetector } from "../../../../test/support/node-pose-detector";
import { addPhotoJob, openDraft } from "../../../../test/support/placement";
import { getSamplePath } from "../../../../test/support/samples";
import { findLandmark } from "../../../core/measure/landmarks";
import { listSlotLandmarks } from "../../../core/measure/slots";
import { updatePhoto, updateSession } from "../../sessions/store/session-store";
import { updateSettings } from "../../settings/store/settings-store";
import { movePhotoToSlot } from "../domain/placement-edits";
import { findCorrectSlot } from "../domain/view-correction";
import { cancelPlacement, getPlacementState, runPlacement } from "../store/placement-store";

jest.mock("../../../components/toast", () => ({}));

/** `front` wears every marker except that of the left ASIS. `back` wears none. */
const pictures = {};

beforeAll(async () => {
  const filePaths = { front: getMarkerPicture("dim-front").filePath, back: getSamplePath("back") };
  for (const [name, filePath] of Object.entries(filePaths)) {
    const pixels = await openNodePixels(filePath);
    pictures[name] = { pixels, detection: await createNodePoseDetector().detect(pixels) };
  }
  pictures.empty = { ...pictures.back, detection: EMPTY_DETECTION };
});

async function placePhoto(draft, view, picture) {
  const job = await addPhotoJob(draft, view, picture);
  await runPlacement({ ...job });
  return job;
}

const getMessage = (job) => getPlacementState(job.photo).notice?.message;
const listKeys = (landmarks) => landmarks.map(({ key }) => key).sort();

describe("auto-position", () => {
  test("places the landmarks of the slot", async () => {
    const job = await placePhoto(await openDraft("auto"), "front", pictures.front);
    expect(listKeys(job.photo.landmarks)).toEqual(listSlotLandmarks(job.slot).sort());
    expect(job.photo).toMatchObject({ mode: "auto", placementDone: true, markers: [] });
  });

  test("stores the detected face", async () => {
    const job = await placePhoto(await openDraft("auto"), "front", pictures.front);
    expect(job.photo.faceRects).toHaveLength(1);
  });

  test("raises no notice when every landmark is placed", async () => {
    const job = await placePhoto(await openDraft("auto"), "front", pictures.front);
    expect(getMessage(job)).toBeUndefined();
  });

  test("keeps a point that the user places meanwhile", async () => {
    const job = await addPhotoJob(await openDraft("auto"), "front", pictures.front);
    const placement = runPlacement({ ...job });
    const [knee] = buildLandmarks({ knee_L: [10, 20] });
    updatePhoto(job.session.id, job.photo.id, (photo) => photo.landmarks.push(knee));
    await placement;
    expect(job.photo.landmarks.filter(({ key }) => key === "knee_L")).toEqual([knee]);
    expect(findLandmark(job.photo.landmarks, "knee_R").source).toBe("auto");
  });

  test("drops its result when the photo is cropped meanwhile", async () => {
    const job = await addPhotoJob(await openDraft("auto"), "front", pictures.front);
    const placement = runPlacement({ ...job });
    updatePhoto(job.session.id, job.photo.id, (photo) => (photo.uri = "cropped.jpg"));
    await placement;
    expect(job.photo).toMatchObject({ landmarks: [], faceRects: [], placementDone: false });
  });

  test("places nothing after a cancellation", async () => {
    const job = await addPhotoJob(await openDraft("auto"), "front", pictures.front);
    const placement = runPlacement({ ...job });
    cancelPlacement(job);
    await placement;
    expect(job.photo).toMatchObject({ landmarks: [], mode: "manual" });
  });

  test("says when it chose between several people", async () => {
    const detection = { ...pictures.front.detection, personCount: 2 };
    const job = await placePhoto(await openDraft("auto"), "front", {
      ...pictures.front,
      detection,
    });
    expect(getMessage(job)).toBe("2 people are in this photo. The points are on the main one.");
  });

  test("does not run once Pro has lapsed", async () => {
    const draft = await openDraft("auto");
    await updateSettings({ proActive: false });
    const job = await placePhoto(draft, "front", pictures.front);
    expect(job.photo).toMatchObject({ landmarks: [], mode: "manual" });
    expect(getMessage(job)).toMatch(/needs Pro/);
  });
});

describe("the session's mode", () => {
  test("is manual while one photo is, although later photos are still placed", async () => {
    const draft = await openDraft("auto");
    expect(getMessage(await placePhoto(draft, "front", pictures.empty))).toMatch(/No person/);
    const job = await placePhoto(draft, "back", pictures.back);
    expect([job.photo.mode, job.session.mode]).toEqual(["auto", "manual"]);
  });

  test("returns to the chosen one after a successful retake", async () => {
    const draft = await openDraft("auto");
    await placePhoto(draft, "front", pictures.empty);
    expect((await placePhoto(draft, "front", pictures.front)).session.mode).toBe("auto");
  });

  test("is auto when green mode finds no marker", async () => {
    const job = await placePhoto(await openDraft("green"), "back", pictures.back);
    expect(getMessage(job)).toBe("No green markers were found.");
    expect(job.session.mode).toBe("auto");
  });
});

describe("green markers", () => {
  test("estimate and name a landmark whose marker is missing", async () => {
    const job = await placePhoto(await openDraft("green"), "front", pictures.front);
    const { landmarks, markers } = job.photo;
    expect(markers).toHaveLength(11);
    expect(findLandmark(landmarks, "asis_R")).toMatchObject({ source: "green", confirmed: true });
    expect(findLandmark(landmarks, "asis_L")).toMatchObject({ source: "auto", confirmed: false });
    expect(getMessage(job)).toBe("Matched 8 of 9 markers. Missing: Left front hip bone (ASIS).");
  });

  test("raise no notice about markers that the test does not use", async () => {
    const job = await placePhoto(await openDraft("green", "knee"), "front", pictures.front);
    expect(job.photo.mode).toBe("green");
    expect(getMessage(job)).toBeUndefined();
  });

  test("are labelled by their layout when no person is found", async () => {
    const picture = { ...pictures.front, detection: EMPTY_DETECTION };
    const job = await placePhoto(await openDraft("green"), "front", picture);
    const { stickers } = getMarkerPicture("dim-front").truth;
    expect(listKeys(job.photo.landmarks)).toEqual(Object.keys(stickers).sort());
  });
});

describe("a photo of another view", () => {
  test("gets no points until the user decides", async () => {
    const job = await placePhoto(await openDraft("auto"), "front", pictures.back);
    expect(getMessage(job)).toBe("This looks like the back view, not the front view.");
    expect(job.photo.landmarks).toEqual([]);
  });

  test("is placed once the user confirms its view", async () => {
    const job = await placePhoto(await openDraft("auto"), "front", pictures.back);
    await runPlacement({ ...job, isViewConfirmed: true });
    expect(job.photo.mode).toBe("auto");
  });

  test("swaps with another misfiled photo, and each keeps its settings", async () => {
    const draft = await openDraft("auto");
    const first = await placePhoto(draft, "front", pictures.back);
    const second = await placePhoto(draft, "back", pictures.front);
    updatePhoto(draft.session.id, first.photo.id, (photo) => (photo.rollDeg = 2));

    const slot = findCorrectSlot(second.session, second.slot, "front");
    updateSession(draft.session.id, (session) => movePhotoToSlot(session, second.photo.id, slot));
    expect(first.photo).toMatchObject({
      slotId: "back",
      view: "back",
      rollDeg: 2,
      placementDone: false,
    });
    expect(second.photo).toMatchObject({ slotId: "front", view: "front", rollDeg: 0 });
  });

  test("is not offered a slot whose photo is already marked", async () => {
    const draft = await openDraft("auto");
    await placePhoto(draft, "back", pictures.back);
    const job = await placePhoto(draft, "front", pictures.back);
    expect(findCorrectSlot(job.session, job.slot, "back")).toBeUndefined();
  });
});
