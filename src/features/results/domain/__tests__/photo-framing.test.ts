import fc from "fast-check";
import { buildPhoto } from "../../../../../test/support/builders";
import { transformPoint } from "../../../../core/drawing/drawing";
import { framePhoto } from "../photo-framing";

const FRAME = { width: 360, height: 500 };

test("the crop keeps every landmark in the frame", () => {
  const pointArbitrary = fc.tuple(fc.nat(1512), fc.nat(2016));
  const pointsArbitrary = fc.record({
    tragus: pointArbitrary,
    C7: pointArbitrary,
    knee: pointArbitrary,
  });
  fc.assert(
    fc.property(pointsArbitrary, (points) => {
      const photo = buildPhoto("right", points);
      const transform = framePhoto(photo, FRAME);
      const outsidePoints = photo.landmarks
        .map((landmark) => transformPoint(landmark, transform))
        .filter(({ x, y }) => Math.min(x, y, FRAME.width - x, FRAME.height - y) < -0.001);
      expect(outsidePoints).toEqual([]);
    }),
  );
});

test("a standing body in a landscape photo fills most of the frame's height", () => {
  const photo = buildPhoto(
    "right",
    { acromion: [3000, 800], malleolus: [3000, 2600] },
    { widthPx: 4000, heightPx: 3000 },
  );
  expect(1800 * framePhoto(photo, FRAME).scale).toBeGreaterThan(0.8 * FRAME.height);
});

test("a photo without landmarks is shown whole", () => {
  expect(framePhoto(buildPhoto("front", {}), FRAME).scale).toBeCloseTo(360 / 1512);
});
