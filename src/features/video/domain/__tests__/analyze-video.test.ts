import { createPoseDetectorStandIn } from "../../../../../test/stand-ins/pose-detector";
import { buildLandmarks } from "../../../../../test/support/builders";
import {
  buildVideo,
  FRAME_SIZE,
  poseSquat,
  renderMarkers,
} from "../../../../../test/support/video-scenes";
import { analyzeVideo } from "../analyze-video";

/** Half a second at 30 fps of a figure that faces left. */
function createFile({ readableCount = Infinity, blurPx = 0 } = {}) {
  async function renderFrame(index) {
    const points = Object.values(poseSquat(0.5, 400 + 2 * blurPx * index)).map(({ x, y }) => ({
      x: 1000 - x,
      y,
    }));
    return { ...renderMarkers(points, { blurPx }), toUpright: (point) => point };
  }
  return {
    ...FRAME_SIZE,
    frameTimesMs: Array.from({ length: 15 }, (_, index) => Math.round((index * 1000) / 30)),
    async readFrames(timesMs, visitFrame) {
      const readableTimesMs = timesMs.slice(0, readableCount);
      for (const [index, timeMs] of readableTimesMs.entries()) {
        const openPixels = async () => ({ ...FRAME_SIZE, close() {} });
        await visitFrame({ timeMs, readRawPixels: () => renderFrame(index), openPixels }, index);
      }
      return readableTimesMs.length;
    },
  };
}

const runAnalysis = (file, options = {}) =>
  analyzeVideo(file, buildVideo(), { poseDetector: createPoseDetectorStandIn(), ...options });

test("finds the direction from the joints when the pose model finds nobody", async () => {
  expect((await runAnalysis(createFile())).view).toBe("left");
});

test.each([0, 25])("tracks markers with %i px of blur from the first frame", async (blurPx) => {
  const { track } = await runAnalysis(createFile({ blurPx }));
  expect(track.frames.map(({ landmarks }) => landmarks.length)).toEqual([5, 5, 5, 5, 5]);
});

test("keeps the readable frames of a truncated file", async () => {
  const { track } = await runAnalysis(createFile({ readableCount: 2 }));
  expect(track).toMatchObject({ truncated: true, frames: [{ t: 0 }, { t: 100 }] });
});

test("a new analysis keeps the user's points, even on frames that its rate skips", async () => {
  const anchors = buildLandmarks({ knee: [10, 20] });
  const { track } = await runAnalysis(createFile(), {
    previousFrames: [{ t: 133, landmarks: [], anchors }],
  });
  expect(track.frames.find(({ t }) => t === 133).landmarks).toContainEqual(anchors[0]);
});

test("stops at the next frame when it is cancelled", async () => {
  const controller = new AbortController();
  const onProgress = jest.fn(() => controller.abort());
  await expect(
    runAnalysis(createFile(), { signal: controller.signal, onProgress }),
  ).rejects.toThrow();
  expect(onProgress).toHaveBeenCalledTimes(1);
});
