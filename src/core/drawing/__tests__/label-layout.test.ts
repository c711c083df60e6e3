import fc from "fast-check";
import { placeLabels } from "../label-layout";

const FRAME = { width: 288, height: 400 };

const requestsArbitrary = fc.array(
  fc.record({
    anchors: fc.array(fc.record({ x: fc.nat(FRAME.width), y: fc.nat(FRAME.height) }), {
      minLength: 1,
      maxLength: 3,
    }),
    size: fc.record({
      width: fc.integer({ min: 30, max: 110 }),
      height: fc.integer({ min: 30, max: 80 }),
    }),
  }),
  { maxLength: 40, size: "max" },
);

const doRectsOverlap = (a, b) =>
  a.x < b.x + b.w && b.x < a.x + a.w && a.y < b.y + b.h && b.y < a.y + a.h;

test("no two labels overlap", () => {
  fc.assert(
    fc.property(requestsArbitrary, (requests) => {
      const rects = placeLabels(requests, FRAME).map(({ rect }) => rect);
      expect(rects.filter((a) => rects.some((b) => a !== b && doRectsOverlap(a, b)))).toEqual([]);
    }),
  );
});

test("every label is placed inside the frame", () => {
  fc.assert(
    fc.property(requestsArbitrary, (requests) => {
      const insideLabels = placeLabels(requests, FRAME).filter(
        ({ rect: { x, y, w, h } }) =>
          x >= 0 && y >= 0 && x + w <= FRAME.width && y + h <= FRAME.height,
      );
      expect(insideLabels).toHaveLength(requests.length);
    }),
  );
});

test("a single label is level with its anchor, on the nearer side", () => {
  const [{ rect }] = placeLabels(
    [{ anchors: [{ x: 200, y: 120 }], size: { width: 80, height: 40 } }],
    FRAME,
  );
  expect(rect).toEqual({ x: 203, y: 100, w: 80, h: 40 });
});
