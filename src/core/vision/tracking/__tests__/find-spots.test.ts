import fc from "fast-check";
import { renderMarkers } from "../../../../../test/support/video-scenes";
import { SpotFinder } from "../find-spots";

const coordinate = fc.integer({ min: 1000, max: 9000 }).map((tenths) => tenths / 10);
const position = fc.record({ x: coordinate, y: coordinate });
const CENTER = { x: 400.3, y: 500.6 };

const findSpots = (points, options) => new SpotFinder(1).findSpots(renderMarkers(points, options));

test("finds a marker's centre within half a pixel, at any position and blur", () => {
  fc.assert(
    fc.property(position, fc.integer({ min: 0, max: 40 }), (point, blurPx) => {
      const spots = findSpots([point], { blurPx });
      expect(spots).toHaveLength(1);
      expect(Math.hypot(spots[0].x - point.x, spots[0].y - point.y)).toBeLessThan(0.5);
    }),
    { numRuns: 30 },
  );
});

test("finds a marker that is smaller than the scan grid", () => {
  expect(findSpots([{ x: 403, y: 501 }], { radiusPx: 2.5 })).toHaveLength(1);
});

test("a blurred marker is faint but keeps most of its mass", () => {
  const [sharp] = findSpots([CENTER]);
  const [blurred] = findSpots([CENTER], { blurPx: 30 });
  expect([sharp.faint, blurred.faint]).toEqual([false, true]);
  expect(blurred.mass / sharp.mass).toBeGreaterThan(0.8);
});

test("ignores a large green area", () => {
  expect(findSpots([CENTER], { radiusPx: 45 })).toEqual([]);
});

test("finds the same marker again in the next frame", () => {
  const spotFinder = new SpotFinder(1);
  const pixels = renderMarkers([CENTER]);
  spotFinder.findSpots(pixels);
  expect(spotFinder.findSpots(pixels)).toHaveLength(1);
});
