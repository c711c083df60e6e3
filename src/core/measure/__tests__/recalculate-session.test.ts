import { buildPhoto, buildSession } from "../../../../test/support/builders";
import { recalculateSession } from "../recalculate-session";

const BEND_POINTS = { acromion_L: [300, 400], acromion_R: [700, 400] };
const RULER = { id: "ruler", a: { x: 0, y: 0 }, b: { x: 60, y: 80 } };

const recalculateBendTest = (photos) =>
  recalculateSession(buildSession("bend", { photos, status: "complete" }));

function findRulerMetric(referenceCm) {
  const calibration = { a: { x: 0, y: 0 }, b: { x: 0, y: 200 }, lengthCm: referenceCm };
  const { metrics } = recalculateBendTest([
    buildPhoto("bend", BEND_POINTS, { calibration, rulers: [RULER] }),
  ]);
  return metrics.find(({ unit }) => unit === "cm");
}

test("a 100 px ruler reads 10 cm against 20 cm over 200 px", () => {
  expect(findRulerMetric(20).value).toBe(10);
});

test("a reference under 10 cm leaves the photo uncalibrated", () => {
  expect(findRulerMetric(9.9)).toBeUndefined();
});

test("removing a photo removes its metrics", () => {
  const session = recalculateBendTest([buildPhoto("bend", BEND_POINTS)]);
  expect(session.metrics).toHaveLength(1);
  expect(recalculateSession({ ...session, photos: [] }).metrics).toEqual([]);
});

test("a session that loses a required landmark becomes a draft", () => {
  expect(recalculateBendTest([buildPhoto("bend", { acromion_L: [300, 400] })]).status).toBe(
    "draft",
  );
});

describe("with left and right swapped", () => {
  const points = { acromion_L: BEND_POINTS.acromion_R, acromion_R: BEND_POINTS.acromion_L };

  test("a session is a draft without metrics", () => {
    expect(recalculateBendTest([buildPhoto("bend", points)])).toMatchObject({
      status: "draft",
      metrics: [],
    });
  });

  test("a session is complete once the user dismisses the warning", () => {
    const photo = buildPhoto("bend", points, { dismissedWarnings: ["acromion"] });
    expect(recalculateBendTest([photo]).status).toBe("complete");
  });
});
