import fc from "fast-check";
import { moveClipEnd, selectFrameTimes } from "../sampling";

const listTimes = (fps, seconds) =>
  Array.from({ length: Math.round(fps * seconds) }, (_, index) => Math.round((index * 1000) / fps));

test.each([
  [30, 10, 100],
  [30, 30, 300],
  [29.97, 30, 300],
  [60, 30, 300],
  [25, 10, 100],
  [5, 10, 50],
])("ten seconds at %d fps, sampled at %d fps, give %d frames", (sourceFps, fps, expectedCount) => {
  const timesMs = selectFrameTimes(listTimes(sourceFps, 10), { startMs: 0, endMs: 10_000, fps });
  expect(timesMs).toHaveLength(expectedCount);
});

test("keeps the real timestamps of a variable-rate video within the clip", () => {
  const timesMs = selectFrameTimes([0, 33, 100, 133, 400, 433, 467], {
    startMs: 50,
    endMs: 450,
    fps: 30,
  });
  expect(timesMs).toEqual([100, 133, 400, 433]);
});

test("a trimmed clip always lies in the video and lasts 0.5 to 60 s", () => {
  const move = fc.tuple(
    fc.constantFrom("startMs", "endMs"),
    fc.integer({ min: -1000, max: 200_000 }),
  );
  fc.assert(
    fc.property(fc.array(move), (moves) => {
      const { startMs, endMs } = moves.reduce(
        (clip, [end, timeMs]) => moveClipEnd(clip, end, timeMs, 150_000),
        { startMs: 0, endMs: 60_000 },
      );
      expect(startMs).toBeGreaterThanOrEqual(0);
      expect(endMs).toBeLessThanOrEqual(150_000);
      expect(endMs - startMs).toBeGreaterThanOrEqual(500);
      expect(endMs - startMs).toBeLessThanOrEqual(60_000);
    }),
  );
});
