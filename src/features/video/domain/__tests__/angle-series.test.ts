import fc from "fast-check";
import {
  buildFrames,
  buildVideo,
  poseFigure,
  poseSquat,
} from "../../../../../test/support/video-scenes";
import { computeAngleSeries, findSample } from "../angle-series";
import { smoothRun } from "../smoothing";

const KNEE_ONLY = buildVideo({ angleKeys: ["knee_flexion"] });

/** The knee follows 55° × (1 − cos πt): three squats of two seconds. */
const buildSquats = (fps) =>
  buildFrames(6 * fps + 1, fps, (_, seconds) => poseSquat((1 - Math.cos(Math.PI * seconds)) / 2));

const readFirstValues = (frames, video) =>
  Object.fromEntries(
    computeAngleSeries(frames, video).map(({ measure, runs }) => [measure.name, runs[0][0].value]),
  );

const SQUAT_ANGLES = { "Neck lean": 5, "Trunk lean": 40, "Hip flexion": 120, "Knee flexion": 110 };

test("measures the default angles of a squat", () => {
  expect(
    readFirstValues(
      buildFrames(1, 10, () => poseSquat(1)),
      buildVideo(),
    ),
  ).toEqual(SQUAT_ANGLES);
});

test("signs do not depend on the way the subject faces", () => {
  const frames = buildFrames(1, 10, () => poseSquat(1));
  for (const landmark of frames[0].landmarks) landmark.x = 1000 - landmark.x;
  expect(readFirstValues(frames, buildVideo({ view: "left" }))).toEqual(SQUAT_ANGLES);
});

test("measures a survey's angle", () => {
  const angle = { id: "a", label: "Inner knee", p1: "trochanter", vertex: "knee", p2: "malleolus" };
  const video = buildVideo({ angleKeys: [], surveyAngles: [angle] });
  expect(
    readFirstValues(
      buildFrames(1, 10, () => poseSquat(1)),
      video,
    ),
  ).toEqual({ "Inner knee": 70 });
});

test.each([5, 10, 30])("gives the statistics of three squats at %i fps", (fps) => {
  const [{ statistics }] = computeAngleSeries(buildSquats(fps), KNEE_ONLY);
  expect(Math.abs(statistics.minimum.value)).toBeLessThan(0.5);
  expect(Math.abs(statistics.maximum.value - 110)).toBeLessThan(0.5);
  expect(statistics.maximum.timeMs).toBe(1000);
  expect(statistics.repetitionCount).toBe(3);
});

test.each([10, 30])("peak speed is within 4%% at %i fps", (fps) => {
  const [{ statistics }] = computeAngleSeries(buildSquats(fps), KNEE_ONLY);
  expect(Math.abs(statistics.peakSpeed / (55 * Math.PI) - 1)).toBeLessThan(0.04);
});

test("sway is not a repetition", () => {
  const frames = buildFrames(60, 10, (index) => poseFigure({ thigh: 3 * Math.sin(index) }));
  expect(computeAngleSeries(frames, KNEE_ONLY)[0].statistics.repetitionCount).toBe(0);
});

test("a lost marker leaves a gap", () => {
  const frames = buildSquats(10);
  frames[7].landmarks = frames[7].landmarks.filter(({ key }) => key !== "knee");
  const [series] = computeAngleSeries(frames, KNEE_ONLY);
  expect([6, 7, 8].map((index) => findSample(series, index)?.timeMs)).toEqual([
    600,
    undefined,
    800,
  ]);
});

test("smoothing damps a spike and keeps its raw value", () => {
  const frames = buildFrames(21, 30, (index) => poseFigure({ thigh: index === 10 ? -8 : 0 }));
  const sample = findSample(computeAngleSeries(frames, KNEE_ONLY)[0], 10);
  expect(sample.rawValue).toBe(8);
  expect(sample.value).toBeLessThan(5);
});

test("smoothing leaves constant acceleration unchanged at any frame times", () => {
  const intervals = fc.array(fc.integer({ min: 20, max: 200 }), { minLength: 3, maxLength: 30 });
  fc.assert(
    fc.property(intervals, (intervalsMs) => {
      let timeMs = 0;
      const run = intervalsMs.map((intervalMs) => {
        timeMs += intervalMs;
        return { timeMs, value: 10 * (timeMs / 1000) ** 2 };
      });
      smoothRun(run).forEach(({ value, speed }, index) => {
        expect(value).toBeCloseTo(run[index].value, 4);
        expect(speed).toBeCloseTo((20 * run[index].timeMs) / 1000, 4);
      });
    }),
  );
});
