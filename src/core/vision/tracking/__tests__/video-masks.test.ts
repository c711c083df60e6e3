import fc from "fast-check";
import {
  buildFrames,
  FRAME_SIZE,
  poseSquat,
  PX_PER_CM,
} from "../../../../../test/support/video-scenes";
import { containsPoint } from "../../../measure/geometry";
import { decideVideoMasks } from "../video-masks";

const getPose = (index) => poseSquat((1 - Math.cos(index / 3)) / 2, 200 + 15 * index);
const isCovered = (masks, point) => masks.some((mask) => containsPoint(mask, point));

/** The forehead, nose and chin. */
function listFacePoints({ tragus }) {
  return [
    [9, -7],
    [12, 2],
    [9, 10],
  ].map(([forwardCm, downCm]) => ({
    x: tragus.x + forwardCm * PX_PER_CM,
    y: tragus.y + downCm * PX_PER_CM,
  }));
}

test("covers the face in every frame, whichever markers are lost, without the detector", () => {
  fc.assert(
    fc.property(fc.subarray(Object.keys(getPose(0))), fc.nat(20), (lostKeys, start) => {
      const frames = buildFrames(50, 10, getPose);
      for (const frame of frames.slice(start, start + 30)) {
        frame.landmarks = frame.landmarks.filter(({ key }) => !lostKeys.includes(key));
      }
      const exposedPoints = decideVideoMasks(frames, FRAME_SIZE).flatMap((masks, index) =>
        listFacePoints(getPose(index)).filter((point) => !isCovered(masks, point)),
      );
      expect(exposedPoints).toEqual([]);
    }),
  );
});

test("leaves the hip in view while the head is tracked", () => {
  const masksByFrame = decideVideoMasks(buildFrames(50, 10, getPose), FRAME_SIZE);
  expect(
    masksByFrame.filter((masks, index) => isCovered(masks, getPose(index).trochanter)),
  ).toEqual([]);
});

test("keeps a bystander covered just before and after the detector sees them", () => {
  const frames = buildFrames(11, 10, () => poseSquat(0));
  frames[5].faceRects = [{ x: 900, y: 200, w: 80, h: 80 }];
  const coverage = decideVideoMasks(frames, FRAME_SIZE).map((masks) =>
    isCovered(masks, { x: 940, y: 240 }),
  );
  expect(coverage).toEqual(Array(11).fill(true));
});

test("a detected face beside the subject does not stand in for the subject's own", () => {
  const { tragus, ...body } = poseSquat(0);
  const frames = buildFrames(30, 10, () => body).map((frame) => ({
    ...frame,
    faceRects: [{ x: tragus.x - 220, y: tragus.y - 40, w: 140, h: 140 }],
  }));
  const masks = decideVideoMasks(frames, FRAME_SIZE)[15];
  expect(listFacePoints({ tragus }).filter((point) => !isCovered(masks, point))).toEqual([]);
});

test("covers a bystander who walks in before the detector sees them", () => {
  const getFace = (index) => ({ x: 1200 - 35 * index, y: 240 });
  const frames = buildFrames(20, 10, () => poseSquat(0, 200)).map((frame, index) => ({
    ...frame,
    faceRects: index < 8 ? [] : [{ x: getFace(index).x - 40, y: 200, w: 80, h: 80 }],
  }));
  const coverage = decideVideoMasks(frames, FRAME_SIZE).map((masks, index) =>
    isCovered(masks, getFace(index)),
  );
  expect(coverage).toEqual(Array(20).fill(true));
});
