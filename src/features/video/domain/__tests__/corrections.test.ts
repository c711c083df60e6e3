import { buildFrames, buildVideo, poseSquat } from "../../../../../test/support/video-scenes";
import { applyCorrections } from "../corrections";
import { findNextGap, listGapStarts } from "../lost-frames";

test("manual mode fills in by time between key frames, and nowhere else", () => {
  const frames = [0, 100, 200, 500, 600].map((t) => ({ t, landmarks: [] }));
  const corrected = applyCorrections(frames, buildVideo({ mode: "manual" }), [
    { frameIndex: 1, key: "knee", position: { x: 100, y: 0 } },
    { frameIndex: 3, key: "knee", position: { x: 500, y: 80 } },
  ]);
  expect(corrected.map(({ landmarks }) => landmarks)).toMatchObject([
    [],
    [{ x: 100, y: 0, confirmed: true }],
    [{ x: 200, y: 20, confirmed: false }],
    [{ x: 500, y: 80, confirmed: true }],
    [],
  ]);
});

test("in auto mode a correction changes only its own frame", () => {
  const frames = buildFrames(3, 10, () => ({ knee: [1, 2] }));
  const corrected = applyCorrections(frames, buildVideo({ mode: "auto" }), [
    { frameIndex: 1, key: "knee", position: { x: 7, y: 8 } },
  ]);
  expect(corrected.map(({ landmarks }) => landmarks.map(({ x }) => x))).toEqual([[1], [7], [1]]);
});

test("Next lost visits the start of each gap, and wraps round", () => {
  const frames = buildFrames(10, 10, (index) => ([2, 3, 7].includes(index) ? {} : poseSquat(0)));
  const gapStarts = listGapStarts(frames, ["knee"]);
  expect([0, 2, 7].map((index) => findNextGap(gapStarts, index))).toEqual([2, 7, 2]);
});
