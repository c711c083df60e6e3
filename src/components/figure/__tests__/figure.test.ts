import fc from "fast-check";
import { buildPhoto } from "../../../../test/support/builders";
import { getDistance } from "../../../core/measure/geometry";
import { VIEW_LANDMARKS } from "../../../core/measure/landmark-catalog";
import { MOTIONS } from "../../../core/measure/measures/motions";
import { evaluateSlot } from "../../../core/measure/session-results";
import { listRangeOfMotionSlots } from "../../../core/measure/tests/range-of-motion";
import { VIEW_ANALYSIS_SLOTS } from "../../../core/measure/tests/standing-slots";
import { locateLandmarks, poseFigure } from "../figure";
import { poseSlotFigure } from "../slot-figure";

const MOTION_SLOTS = listRangeOfMotionSlots({ motionKeys: MOTIONS.map(({ key }) => key) });

function buildFigurePhoto(slot) {
  const imagePoints = [...locateLandmarks(poseSlotFigure(slot))].map(([key, { x, y }]) => [
    key,
    [750 + 10 * x, 2000 - 10 * y],
  ]);
  return buildPhoto(slot.view, Object.fromEntries(imagePoints));
}

test.each(["front", "back", "left", "right", "bend"])(
  "the %s figure has every landmark of its view",
  (view) => {
    const keys = [...locateLandmarks(poseSlotFigure({ view })).keys()];
    expect(keys).toEqual(expect.arrayContaining(VIEW_LANDMARKS[view]));
  },
);

test.each([
  ["front", undefined, 1],
  ["back", undefined, -1],
  ["bend", "head", 1],
  ["bend", "behind", -1],
])(
  "view %s from camera end %s has its left landmarks at x of sign %d",
  (view, cameraEnd, expectedSign) => {
    const signs = [...locateLandmarks(poseSlotFigure({ view }, cameraEnd))]
      .filter(([key]) => key.endsWith("_L"))
      .map(([, { x }]) => Math.sign(x));
    expect(new Set(signs)).toEqual(new Set([expectedSign]));
  },
);

test.each(VIEW_ANALYSIS_SLOTS)("the standing figure measures normal in view $id", (slot) => {
  const results = evaluateSlot(slot, buildFigurePhoto(slot));
  expect(results.map(({ measure, flag }) => [measure.key, flag])).toEqual(
    slot.measures.map(({ key }) => [key, "normal"]),
  );
});

test.each(MOTION_SLOTS.filter(({ phase }) => phase === "end"))(
  "the silhouette of $id measures a normal range of motion",
  (slot) => {
    const neutralSlot = MOTION_SLOTS.find(({ id }) => id === slot.neutralSlotId);
    const [result] = evaluateSlot(
      slot,
      buildFigurePhoto(slot),
      neutralSlot && buildFigurePhoto(neutralSlot),
    );
    expect(result.flag).toBe("normal");
  },
);

test("an ankle reaches any target within the leg's length", () => {
  const offset = fc.integer({ min: -55, max: 55 });
  fc.assert(
    fc.property(offset, offset, fc.integer({ min: -120, max: 120 }), (x, y, pelvis) => {
      fc.pre(Math.hypot(x, y) > 10);
      const figure = poseFigure({ form: "side", hip: [0, 0], pelvis, leg: { target: [x, y] } });
      expect(getDistance(locateLandmarks(figure).get("malleolus"), { x, y })).toBeCloseTo(0);
    }),
  );
});
