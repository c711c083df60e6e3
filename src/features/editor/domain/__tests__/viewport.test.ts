import fc from "fast-check";
import { changeViewport, fitViewport, toImagePoint } from "../viewport";

const GEOMETRY = {
  canvasSize: { width: 400, height: 400 },
  imageSize: { width: 3000, height: 4000 },
};
const FITTED = { scale: 0.1, x: 50, y: 0 };

const pointArbitrary = fc.record({ x: fc.nat(400), y: fc.nat(400) });
const changeArbitrary = fc.record({
  from: pointArbitrary,
  to: pointArbitrary,
  zoomFactor: fc.double({ min: 0.2, max: 5, noNaN: true }),
});

const applyChanges = (changes) =>
  changes.reduce((viewport, change) => changeViewport(viewport, change, GEOMETRY), FITTED);

test("the fitted image is whole and centred", () => {
  expect(fitViewport(GEOMETRY)).toEqual(FITTED);
});

test("zooming keeps the image point under the focus", () => {
  const focus = { x: 250, y: 100 };
  const viewport = applyChanges([{ from: focus, to: focus, zoomFactor: 4 }]);
  expect(toImagePoint(focus, viewport)).toEqual({ x: 2000, y: 1000 });
});

test("the image covers the centre of the canvas after any gestures", () => {
  fc.assert(
    fc.property(fc.array(changeArbitrary), (changes) => {
      const { x, y } = toImagePoint({ x: 200, y: 200 }, applyChanges(changes));
      return x >= 0 && x <= 3000 && y >= 0 && y <= 4000;
    }),
  );
});

test("zooming fully out restores the fitted view after any gestures", () => {
  fc.assert(
    fc.property(fc.array(changeArbitrary), changeArbitrary, (changes, lastChange) => {
      const { x, y, scale } = applyChanges([...changes, { ...lastChange, zoomFactor: 0.01 }]);
      return x === 50 && y === 0 && scale === 0.1;
    }),
  );
});
