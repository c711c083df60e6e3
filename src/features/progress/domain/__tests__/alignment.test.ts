import fc from "fast-check";
import { buildPhoto } from "../../../../../test/support/builders";
import { readSampleTruth } from "../../../../../test/support/samples";
import { alignPhotos, applyTransform, estimateBodyScale } from "../alignment";

const PANE_SIZE = { width: 200, height: 400 };
const STANDING_SLOT = { id: "right" };

/** Returns the pane position of every landmark, by stage and key. */
function alignLandmarks(photos, slot = STANDING_SLOT) {
  const transforms = alignPhotos(photos, slot, PANE_SIZE);
  const transformLandmarks = (stage) =>
    Object.fromEntries(
      photos[stage].landmarks.map((point) => [point.key, applyTransform(point, transforms[stage])]),
    );
  return { before: transformLandmarks("before"), after: transformLandmarks("after") };
}

function buildSamplePhoto(view, { zoom, rollDeg, shift }) {
  const cos = Math.cos((rollDeg * Math.PI) / 180);
  const sin = Math.sin((rollDeg * Math.PI) / 180);
  const points = Object.entries(readSampleTruth(view).landmarks).map(([key, { x, y }]) => [
    key,
    [zoom * (x * cos - y * sin) + shift, zoom * (x * sin + y * cos) - shift],
  ]);
  return buildPhoto(view, Object.fromEntries(points), { rollDeg });
}

const cameraArbitrary = fc.record({
  zoom: fc.double({ min: 0.3, max: 3, noNaN: true }),
  rollDeg: fc.integer({ min: -10, max: 10 }),
  shift: fc.integer({ min: -300, max: 300 }),
});
const photosArbitrary = fc
  .tuple(
    fc.constantFrom("front", "back", "left", "right", "bend"),
    cameraArbitrary,
    cameraArbitrary,
  )
  .map(([view, first, second]) => ({
    before: buildSamplePhoto(view, first),
    after: buildSamplePhoto(view, second),
  }));

test("the same posture coincides whatever the camera's distance, position and roll", () => {
  fc.assert(
    fc.property(photosArbitrary, (photos) => {
      const { before, after } = alignLandmarks(photos);
      for (const [key, { x, y }] of Object.entries(before)) {
        expect(Math.hypot(after[key].x - x, after[key].y - y)).toBeLessThan(1e-6);
      }
    }),
  );
});

test("every landmark lies inside the pane", () => {
  fc.assert(
    fc.property(photosArbitrary, (photos) => {
      const points = Object.values(alignLandmarks(photos)).flatMap(Object.values);
      expect(points.filter(({ x, y }) => !(x > 0 && x < 200 && y > 0 && y < 400))).toEqual([]);
    }),
  );
});

test("keeps a lean of the whole body", () => {
  const { before, after } = alignLandmarks({
    before: buildPhoto("right", { malleolus: [500, 1800], acromion: [780, 840] }),
    after: buildPhoto("right", { malleolus: [700, 1500], acromion: [700, 1000] }),
  });
  const bodyLength = after.malleolus.y - after.acromion.y;
  expect((before.acromion.x - after.acromion.x) / bodyLength).toBeCloseTo(0.28);
});

const BENT_KNEE_PHOTOS = {
  before: buildPhoto("right", {
    trochanter: [500, 1000],
    knee: [500, 1400],
    malleolus: [500, 1800],
  }),
  after: buildPhoto("right", { trochanter: [600, 600], knee: [600, 800], malleolus: [400, 800] }),
};

test("a bent joint does not change the scale", () => {
  expect(estimateBodyScale(BENT_KNEE_PHOTOS)).toBe(0.5);
});

test("anchors a range-of-motion photo at the pelvis, not at the moving foot", () => {
  const { before, after } = alignLandmarks(BENT_KNEE_PHOTOS, { movement: "knee_flexion" });
  expect(before.trochanter.x).toBeCloseTo(after.trochanter.x);
  expect(before.trochanter.y).toBeCloseTo(after.trochanter.y);
});

test("fits photos that share no landmark", () => {
  const photos = {
    before: buildPhoto("front", { navel: [756, 1008] }),
    after: buildPhoto("front", { knee_L: [1512, 1008] }),
  };
  const { before, after } = alignLandmarks(photos);
  expect([before.navel, after.knee_L]).toEqual([
    { x: expect.closeTo(100), y: expect.closeTo(200) },
    { x: expect.closeTo(200), y: expect.closeTo(200) },
  ]);
});
