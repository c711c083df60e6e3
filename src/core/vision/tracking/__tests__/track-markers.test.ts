import fc from "fast-check";
import { buildLandmarks } from "../../../../../test/support/builders";
import { FRAME_SIZE, poseSquat, renderMarkers } from "../../../../../test/support/video-scenes";
import { SpotFinder } from "../find-spots";
import { labelSpots } from "../label-spots";
import { trackMarkers } from "../track-markers";

const KEYS = ["tragus", "acromion", "trochanter", "knee", "malleolus"];

const toSpots = (points) =>
  Object.values(points).map((point) => ({ ...point, mass: 17_000, faint: false }));
const toPoints = (landmarks) =>
  Object.fromEntries(landmarks.map(({ key, x, y }) => [key, { x, y }]));
const omitKeys = (points, ...keys) =>
  Object.fromEntries(Object.entries(points).filter(([key]) => !keys.includes(key)));

/** One squat every two seconds. */
function listSquatPoses(frameCount, fps) {
  return Array.from({ length: frameCount }, (_, index) =>
    poseSquat((1 - Math.cos((Math.PI * index) / fps)) / 2),
  );
}

function createFrames(poses, fps, anchorIndex = 0) {
  return poses.map((points, index) => ({
    t: (index * 1000) / fps,
    landmarks: [],
    spots: toSpots(points),
    anchors: index === anchorIndex ? buildLandmarks(points) : [],
  }));
}

const trackPoints = (frames) =>
  trackMarkers(frames, FRAME_SIZE).map(({ landmarks }) => toPoints(landmarks));

/** Squats during which up to `maxHiddenCount` markers are hidden for a while. */
function generateOcclusions(maxHiddenCount, frameRates) {
  return fc
    .record({
      fps: fc.constantFrom(...frameRates),
      hiddenKeys: fc.subarray(KEYS, { minLength: 1, maxLength: maxHiddenCount }),
      start: fc.integer({ min: 1, max: 20 }),
      length: fc.integer({ min: 1, max: 15 }),
    })
    .map(({ fps, hiddenKeys, start, length }) => ({
      fps,
      poses: listSquatPoses(40, fps).map((points, index) =>
        index >= start && index < start + length ? omitKeys(points, ...hiddenKeys) : points,
      ),
    }));
}

test("a hidden marker is lost, and is picked up in the frame in which it returns", () => {
  fc.assert(
    fc.property(generateOcclusions(1, [10, 30]), ({ fps, poses }) => {
      expect(trackPoints(createFrames(poses, fps))).toEqual(poses);
    }),
  );
});

test("no marker is mislabelled while several are hidden", () => {
  fc.assert(
    fc.property(generateOcclusions(3, [5, 10, 30]), ({ fps, poses }) => {
      expect(poses).toMatchObject(trackPoints(createFrames(poses, fps)));
    }),
  );
});

test("a subject who leaves the picture is picked up again elsewhere", () => {
  const poses = [poseSquat(0, 200), ...Array(20).fill({}), poseSquat(0.3, 900)];
  expect(trackPoints(createFrames(poses, 10))).toEqual(poses);
});

test("a hidden marker does not jump to a spare sticker beside it", () => {
  const fullPoses = listSquatPoses(60, 30);
  const poses = fullPoses.map((points, index) =>
    index >= 10 && index < 40 ? omitKeys(points, "trochanter") : points,
  );
  const frames = createFrames(poses, 30);
  fullPoses.forEach(({ trochanter: { x, y } }, index) =>
    frames[index].spots.push(...toSpots([{ x: x + 30, y: y - 10 }])),
  );
  expect(trackPoints(frames)).toEqual(poses);
});

test("tracks backwards from a later anchor", () => {
  const poses = listSquatPoses(30, 10);
  expect(trackPoints(createFrames(poses, 10, 14))).toEqual(poses);
});

test("tracking goes on from a correction, and earlier frames stay as they were", () => {
  const poses = Array(10).fill(poseSquat(0));
  const otherSticker = { x: poses[0].knee.x + 60, y: poses[0].knee.y + 70 };
  const frames = createFrames(poses, 10);
  for (const frame of frames) frame.spots.push(...toSpots([otherSticker]));
  frames[4].anchors = buildLandmarks({ knee: otherSticker });
  expect(trackPoints(frames).map(({ knee }) => knee)).toEqual([
    ...Array(4).fill(poses[0].knee),
    ...Array(6).fill(otherSticker),
  ]);
});

test.each([0, 4])("a point placed beside its marker in frame %i does not end tracking", (index) => {
  const poses = listSquatPoses(20, 30);
  const frames = createFrames(poses, 30);
  const { knee } = poses[index];
  frames[index].anchors = buildLandmarks({ ...poses[index], knee: { x: knee.x + 60, y: knee.y } });
  expect(trackPoints(frames).slice(index + 1)).toEqual(poses.slice(index + 1));
});

test("keeps every label through 1,800 frames", () => {
  const poses = listSquatPoses(1800, 30);
  expect(trackPoints(createFrames(poses, 30))).toEqual(poses);
});

test("follows blurred markers that move 50 px a frame and reverse at once", () => {
  const poses = Array.from({ length: 24 }, (_, index) =>
    poseSquat(index / 24, 300 + 50 * Math.abs((index % 12) - 6)),
  );
  const spotFinder = new SpotFinder(KEYS.length);
  const frames = createFrames(poses, 30).map((frame, index) => ({
    ...frame,
    spots: spotFinder.findSpots(renderMarkers(Object.values(poses[index]), { blurPx: 25 })),
  }));
  const errorsPx = trackPoints(frames).flatMap((points, index) =>
    KEYS.map((key) =>
      Math.hypot(points[key].x - poses[index][key].x, points[key].y - poses[index][key].y),
    ),
  );
  expect(Math.max(...errorsPx)).toBeLessThan(0.5);
});

describe("labelSpots", () => {
  test("labels a deep squat by the pose estimates, and leaves a missing marker out", () => {
    const visiblePoints = omitKeys(poseSquat(1.2), "acromion");
    const estimates = buildLandmarks(poseSquat(1.2, 410));
    expect(
      toPoints(labelSpots(toSpots(visiblePoints), KEYS, { view: "right", estimates })),
    ).toEqual(visiblePoints);
  });

  test("labels a full set even when one estimate is far off", () => {
    const points = poseSquat(0.2);
    const estimates = buildLandmarks({ ...points, malleolus: { x: 550, y: 930 } });
    expect(toPoints(labelSpots(toSpots(points), KEYS, { view: "right", estimates }))).toEqual(
      points,
    );
  });

  test("without estimates, labels a full set from the top down", () => {
    const points = poseSquat(0.2);
    expect(toPoints(labelSpots(toSpots(points).reverse(), KEYS))).toEqual(points);
  });

  test("without estimates, refuses spots that do not have a body's proportions", () => {
    const points = { ...poseSquat(0), tragus: { x: 900, y: 800 } };
    expect(labelSpots(toSpots(points), KEYS)).toEqual([]);
  });
});
