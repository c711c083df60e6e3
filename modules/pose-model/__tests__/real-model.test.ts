import sharp from "sharp";
import {
  containsPoint,
  getDistance,
  toDegrees,
  wrapDegrees,
} from "../../../src/core/measure/geometry";
import { VIEW_LANDMARKS } from "../../../src/core/measure/landmark-catalog";
import { detectView } from "../../../src/core/vision/estimation/detect-view";
import { estimateLandmarks } from "../../../src/core/vision/estimation/estimate-landmarks";
import { openNodePixels } from "../../../test/support/node-pixels";
import { createNodePoseDetector } from "../../../test/support/node-pose-detector";
import { getSamplePath, readSampleTruth } from "../../../test/support/samples";

const STANDING_VIEWS = ["front", "back", "left", "right"];
const VIEWS = [...STANDING_VIEWS, "bend"];

const detector = createNodePoseDetector();
const samples = {};

async function placeLandmarks(image, view) {
  const pixels = await openNodePixels(image);
  const detection = await detector.detect(pixels);
  const landmarks = estimateLandmarks(detection, { view, cameraEnd: "head" }, pixels);
  return {
    detection,
    landmarks,
    points: Object.fromEntries(landmarks.map((point) => [point.key, point])),
  };
}

const cropFrontSample = (left, top, width, height) =>
  sharp(getSamplePath("front")).extract({ left, top, width, height });

/** The direction of a line of two points, or the bend in a line of three. */
function getAngleDeg([a, b, c]) {
  const getHeading = (from, to) => toDegrees(Math.atan2(to.y - from.y, to.x - from.x));
  return c ? getHeading(b, c) - getHeading(a, b) : getHeading(a, b);
}

beforeAll(async () => {
  jest.spyOn(console, "warn").mockImplementationOnce(() => {});
  for (const view of VIEWS) samples[view] = await placeLandmarks(getSamplePath(view), view);
});

describe("the sample photos", () => {
  test.each(VIEWS)("every landmark of the %s view is placed", (view) => {
    expect(Object.keys(samples[view].points)).toEqual(VIEW_LANDMARKS[view]);
  });

  test.each(STANDING_VIEWS)("the %s view's landmarks are within 1.5 cm on average", (view) => {
    const { landmarks, pxPerCm } = readSampleTruth(view);
    const errorsPx = Object.entries(landmarks).map(([key, point]) =>
      getDistance(point, samples[view].points[key]),
    );
    expect(errorsPx.reduce((sum, error) => sum + error) / errorsPx.length / pxPerCm).toBeLessThan(
      1.5,
    );
  });

  test.each([
    ["front", ["eye_L", "eye_R"], 0.5],
    ["front", ["acromion_L", "acromion_R"], 1],
    ["front", ["ankle_L", "knee_L", "hip_L"], 1.15],
    ["front", ["ankle_R", "knee_R", "hip_R"], 1.15],
    ["back", ["acromion_L", "acromion_R"], 1],
    ["left", ["C7", "tragus"], 5],
    ["right", ["C7", "tragus"], 5],
    ["bend", ["acromion_L", "acromion_R"], 2],
  ])("in the %s view, the angle of %j is within %d°", (view, keys, toleranceDeg) => {
    const [actual, expected] = [samples[view].points, readSampleTruth(view).landmarks].map(
      (points) => getAngleDeg(keys.map((key) => points[key])),
    );
    expect(Math.abs(wrapDegrees(actual - expected))).toBeLessThan(toleranceDeg);
  });

  test.each([
    ["front", ["vertex", "eye", "acromion", "elbow", "wrist", "ankle"]],
    ["back", ["vertex", "acromion"]],
    ["left", ["vertex", "canthus", "elbow", "wrist"]],
    ["bend", []],
  ])("the %s view confirms only %j", (view, expectedNames) => {
    const confirmed = samples[view].landmarks.filter((landmark) => landmark.confirmed);
    expect([...new Set(confirmed.map(({ key }) => key.replace(/_[LR]$/, "")))]).toEqual(
      expectedNames,
    );
  });

  test.each(STANDING_VIEWS)("the %s view is recognised", (view) => {
    expect(detectView(samples[view].detection)).toBe(view);
  });

  // The bounds of each head, from the crown to the chin and around the nose and the ears.
  test.each([
    ["front", { x: 655, y: 158 }, { x: 838, y: 385 }],
    ["back", { x: 700, y: 220 }, { x: 882, y: 410 }],
    ["left", { x: 593, y: 290 }, { x: 788, y: 492 }],
    ["bend", { x: 668, y: 1077 }, { x: 862, y: 1307 }],
  ])(
    "a faces-only call covers the whole head in the %s view",
    async (view, topLeft, bottomRight) => {
      const faceRects = await detector.detectFaces(getSamplePath(view));
      expect(
        faceRects.map((rect) => containsPoint(rect, topLeft) && containsPoint(rect, bottomRight)),
      ).toEqual([true]);
    },
  );
});

describe("awkward pictures", () => {
  test("an empty room has no person and no face", async () => {
    const { detection } = await placeLandmarks(
      await cropFrontSample(1130, 600, 380, 1400).toBuffer(),
      "front",
    );
    expect(detection).toMatchObject({ landmarks: [], faceRects: [], personCount: 0 });
  });

  test("a face alone is masked but not measured", async () => {
    const { detection } = await placeLandmarks(
      await cropFrontSample(620, 130, 260, 290).toBuffer(),
      "front",
    );
    expect(detection).toMatchObject({ landmarks: [], faceRects: [expect.any(Object)] });
  });

  test("a picture cut at the hips leaves the legs unplaced", async () => {
    const { points } = await placeLandmarks(
      await cropFrontSample(0, 0, 1512, 1060).toBuffer(),
      "front",
    );
    expect(VIEW_LANDMARKS.front.filter((key) => !points[key])).toEqual([
      "knee_L",
      "knee_R",
      "ankle_L",
      "ankle_R",
      "toe_L",
      "toe_R",
      "floor",
    ]);
  });

  test("a rolled picture is not straightened", async () => {
    const { points } = await placeLandmarks(
      await sharp(getSamplePath("front")).rotate(4).toBuffer(),
      "front",
    );
    const { landmarks } = readSampleTruth("front");
    const turnDeg =
      getAngleDeg([points.acromion_R, points.acromion_L]) -
      getAngleDeg([landmarks.acromion_R, landmarks.acromion_L]);
    expect(Math.abs(turnDeg - 4)).toBeLessThan(1);
  });
});

describe("a picture with a distant bystander", () => {
  // The front sample at a third of its size puts the bridge of the nose, (747, 266), here.
  const bystanderFace = { x: 1116, y: 655 };
  let pixels, detection;

  beforeAll(async () => {
    const input = await cropFrontSample(400, 100, 690, 1800).resize(230).toBuffer();
    pixels = await openNodePixels(
      await sharp(getSamplePath("left"))
        .composite([{ input, left: 1000, top: 600 }])
        .toBuffer(),
    );
    detection = await detector.detect(pixels);
  });

  test("counts two people and measures the larger", () => {
    expect([detection.personCount, detectView(detection)]).toEqual([2, "left"]);
  });

  test("masks the bystander in a faces-only call", async () => {
    const faceRects = await detector.detectFaces(pixels);
    expect(faceRects.map((rect) => containsPoint(rect, bystanderFace))).toEqual([false, true]);
  });

  test("masks a bystander who enters a video", async () => {
    const { faceRects } = await detector.detectFrame(pixels, samples.left.detection);
    expect(faceRects.map((rect) => containsPoint(rect, bystanderFace))).toEqual([false, true]);
  });

  test("drops a bystander who leaves a video", async () => {
    const frame = await openNodePixels(getSamplePath("left"));
    expect((await detector.detectFrame(frame, detection)).personCount).toBe(1);
  });
});
