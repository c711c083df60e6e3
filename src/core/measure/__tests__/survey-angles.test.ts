import fc from "fast-check";
import { buildPhoto } from "../../../../test/support/builders";
import { HORIZONTAL_REFERENCE, PLUMB_REFERENCE } from "../../model/survey";
import { evaluateMeasure } from "../engine";
import { defineSurveyMeasure } from "../measures/survey-angles";

const VERTEX = [700, 900];

/** The point at `degrees` anticlockwise from the image's rightward axis, seen from `VERTEX`. */
function getPointAt(degrees, distance = 300) {
  const radians = (degrees * Math.PI) / 180;
  return [VERTEX[0] + distance * Math.cos(radians), VERTEX[1] - distance * Math.sin(radians)];
}

function evaluateAngle(angleOverrides, points, photoOverrides = {}) {
  const angle = { id: "1", label: "Angle", p1: "a", vertex: "b", p2: "c", ...angleOverrides };
  const photo = buildPhoto("custom", { b: VERTEX, ...points }, photoOverrides);
  return evaluateMeasure(defineSurveyMeasure(angle), photo);
}

test("measures the smallest angle of a 3-4-5 triangle", () => {
  expect(evaluateAngle({}, { a: [1100, 900], c: [1100, 600] }).value).toBe(36.9);
});

test("a three-point angle is independent of view, roll, heading and arm length", () => {
  fc.assert(
    fc.property(
      fc.record({
        angleDeg: fc.integer({ min: -180, max: 180 }),
        headingDeg: fc.integer({ min: 0, max: 359 }),
        armLength: fc.integer({ min: 5, max: 600 }),
        rollDeg: fc.integer({ min: -45, max: 45 }),
        view: fc.constantFrom("front", "back", "left", "right", "bend", "custom"),
      }),
      ({ angleDeg, headingDeg, armLength, rollDeg, view }) => {
        const points = {
          a: getPointAt(headingDeg),
          c: getPointAt(headingDeg + angleDeg, armLength),
        };
        expect(evaluateAngle({}, points, { rollDeg, view }).value).toBe(Math.abs(angleDeg));
      },
    ),
  );
});

test.each([30, 150, 210, 330])(
  "a line at %d° is 30° from horizontal and 60° from plumb",
  (heading) => {
    const points = { a: getPointAt(heading) };
    expect(evaluateAngle({ p2: HORIZONTAL_REFERENCE }, points).value).toBe(30);
    expect(evaluateAngle({ p2: PLUMB_REFERENCE }, points).value).toBe(60);
  },
);

test("a reference line follows the photo's roll", () => {
  // The line leans 10° clockwise in the image, and the true vertical 4°.
  const result = evaluateAngle({ p2: PLUMB_REFERENCE }, { a: getPointAt(80) }, { rollDeg: 4 });
  expect(result.value).toBe(6);
});

test("coincident points give no value", () => {
  expect(evaluateAngle({}, { a: VERTEX, c: getPointAt(0) })).toBeUndefined();
});

test.each([
  [0.2, "marked"],
  [0.3, "mild"],
  [10.2, "mild"],
  [10.3, "normal"],
  [40, "normal"],
  [50, "mild"],
  [50.1, "marked"],
])("%d° against a normal range of 10.3° to 40° is %s", (angleDeg, expectedFlag) => {
  const points = { a: getPointAt(0), c: getPointAt(angleDeg) };
  expect(evaluateAngle({ normalRange: { min: 10.3, max: 40 } }, points).flag).toBe(expectedFlag);
});

test("an angle without a normal range has no flag or finding", () => {
  const result = evaluateAngle({}, { a: getPointAt(0), c: getPointAt(70) });
  expect(result).toMatchObject({ value: 70, flag: undefined, finding: undefined });
});
