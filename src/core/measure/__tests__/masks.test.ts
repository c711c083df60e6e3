import { buildLandmarks, buildPhoto } from "../../../../test/support/builders";
import { readSampleTruth } from "../../../../test/support/samples";
import { containsPoint } from "../geometry";
import { decideMasks, estimateHeadRect } from "../masks";

const EYES = { eye_L: [531, 300], eye_R: [469, 300] };
const OWN_FACE = { x: 400, y: 200, w: 200, h: 250 };
const BYSTANDER_FACE = { x: 1200, y: 200, w: 100, h: 120 };

test.each([
  ["front", ["eye_L", "eye_R"], "eye_L"],
  ["front", ["vertex", "navel", "floor"], "eye_R"],
  ["left", ["tragus", "C7"], "canthus"],
  ["right", ["tragus", "acromion"], "canthus"],
])("in the %s view, %j give a mask that reaches the nose and chin", (view, placedKeys, eyeKey) => {
  const { landmarks, pxPerCm } = readSampleTruth(view);
  const mask = estimateHeadRect(
    buildLandmarks(landmarks).filter(({ key }) => placedKeys.includes(key)),
  );
  const { x, y } = landmarks[eyeKey];
  const faceCorners = [
    { x: x - 6 * pxPerCm, y: y - 8 * pxPerCm },
    { x: x + 6 * pxPerCm, y: y + 13 * pxPerCm },
  ];
  expect(faceCorners.map((corner) => containsPoint(mask, corner))).toEqual([true, true]);
});

test("the user's masks replace the detected ones", () => {
  const photo = buildPhoto("front", EYES, { faceRects: [OWN_FACE], maskRects: [BYSTANDER_FACE] });
  expect(decideMasks(photo)).toEqual([BYSTANDER_FACE]);
});

test("every detected face is masked", () => {
  const faceRects = [OWN_FACE, BYSTANDER_FACE];
  expect(decideMasks(buildPhoto("front", EYES, { faceRects }))).toEqual(faceRects);
});

test("the subject's head is masked when only a bystander was detected", () => {
  const masks = decideMasks(buildPhoto("front", EYES, { faceRects: [BYSTANDER_FACE] }));
  expect(masks).toEqual([BYSTANDER_FACE, { x: 340, y: 140, w: 320, h: 320 }]);
});

test("masks are undecided without a face or head landmarks", () => {
  expect(decideMasks(buildPhoto("front", { knee_L: [600, 1400] }))).toBeUndefined();
});
