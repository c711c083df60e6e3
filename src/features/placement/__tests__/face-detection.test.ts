import { EMPTY_DETECTION } from "../../../../test/stand-ins/pose-detector";
import { addPhotoJob, openDraft } from "../../../../test/support/placement";
import { getExportMasks } from "../../../core/device/pictures/masked-picture";
import { UserFacingError } from "../../../core/text/user-facing-error";
import { ensureFacesDetected } from "../store/face-detection";
import { cancelPlacement, runPlacement } from "../store/placement-store";

jest.mock("../../../components/toast", () => ({}));

const FACE_RECTS = [
  { x: 600, y: 150, w: 300, h: 300 },
  { x: 100, y: 400, w: 120, h: 120 },
];

async function createJob(mode) {
  const detection = { ...EMPTY_DETECTION, faceRects: FACE_RECTS };
  return addPhotoJob(await openDraft(mode), "front", { pixels: { close() {} }, detection });
}

const ensureFaces = ({ services, session, photo }) =>
  ensureFacesDetected(services, session.id, photo);

test("stores the faces of a manual photo, and detects them only once", async () => {
  const job = await createJob("manual");
  const detectSpy = jest.spyOn(job.services.poseDetector, "detectFaces");
  await Promise.all([ensureFaces(job), ensureFaces(job)]);
  await ensureFaces(job);
  expect(job.photo).toMatchObject({ faceRects: FACE_RECTS, placementDone: true });
  expect(detectSpy).toHaveBeenCalledTimes(1);
});

test("masks a bystander after placement was cancelled", async () => {
  const job = await createJob("auto");
  const placement = runPlacement({ ...job });
  cancelPlacement(job);
  await placement;
  expect(getExportMasks(await ensureFaces(job))).toEqual(FACE_RECTS);
});

test("masks a bystander after placement failed", async () => {
  const job = await createJob("auto");
  jest.spyOn(job.services.poseDetector, "detect").mockRejectedValue(new Error("Out of memory"));
  await runPlacement({ ...job });
  expect(job.photo.mode).toBe("manual");
  expect(getExportMasks(await ensureFaces(job))).toEqual(FACE_RECTS);
});

test("rejects when the detector fails, and tries again on the next call", async () => {
  const job = await createJob("manual");
  jest.spyOn(job.services.poseDetector, "detectFaces").mockRejectedValueOnce(new Error("No model"));
  await expect(ensureFaces(job)).rejects.toThrow(UserFacingError);
  expect((await ensureFaces(job)).faceRects).toEqual(FACE_RECTS);
});

test("leaves automatic placement pending on a photo that was never opened", async () => {
  const job = await createJob("auto");
  await ensureFaces(job);
  expect(job.photo).toMatchObject({ faceRects: FACE_RECTS, placementDone: false });
});
