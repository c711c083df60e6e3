import { buildPhoto, buildSession } from "../../../../../test/support/builders";
import { listMotionCells } from "../motion-cells";
import { createReport } from "../report";

// atan(139 / 144) = 44.0° and atan(110 / 100) = 47.7°.
const MARKED_NECK = buildPhoto("left", { C7: [500, 400], tragus: [356, 261] });
const MILD_NECK = buildPhoto("right", { C7: [500, 400], tragus: [600, 290] });
const NORMAL_NECK = buildPhoto("right", { C7: [500, 400], tragus: [550, 300] });

// The right shoulder is 21 px lower: 3.0° over 400 px, and 1.4% of a height of 1500 px.
const SHOULDER_POINTS = {
  acromion_L: [700, 400],
  acromion_R: [300, 421],
  vertex: [500, 100],
  floor: [500, 1600],
};

function buildReport(step, photos, units = "metric") {
  return createReport(buildSession(step, { photos }), units);
}

function toEstimatedPhoto(photo) {
  return {
    ...photo,
    landmarks: photo.landmarks.map((landmark) => ({ ...landmark, confirmed: false })),
  };
}

describe("summary", () => {
  test("the worst finding comes first", () => {
    const { summary } = buildReport("view_analysis", [
      buildPhoto("front", SHOULDER_POINTS),
      MARKED_NECK,
    ]);
    expect(summary.findings.map(({ title }) => title)).toEqual([
      "Forward head posture",
      "Uneven shoulders",
    ]);
  });

  test("a finding from two views appears once, with the worse flag", () => {
    expect(buildReport("view_analysis", [MILD_NECK, MARKED_NECK]).summary.findings).toMatchObject([
      { status: { label: "Marked" }, evidenceText: "Left side: 44.0° · Right side: 47.7°" },
    ]);
  });

  test("a finding that two measures of a view can give names its measure", () => {
    // atan(30 / 200) = 8.5°
    const photo = buildPhoto("bend", { hump_L: [400, 300], hump_R: [600, 330] });
    expect(buildReport("bend", [photo]).summary.findings).toMatchObject([
      { evidenceText: "Rib hump (forward bend): 8.5° right side lower" },
    ]);
  });

  test("the headline counts the measures outside their range", () => {
    const { summary } = buildReport("view_analysis", [NORMAL_NECK, MARKED_NECK]);
    expect(summary.headline).toBe("1 of 2 measures outside the normal range");
  });

  test("an estimate never reads as a plain normal", () => {
    expect(buildReport("view_analysis", [toEstimatedPhoto(NORMAL_NECK)]).summary).toMatchObject({
      headline: "1 of 1 measure within the normal range (estimated)",
      counts: [{ label: "1 estimated normal" }],
    });
  });

  test("a session without values has no summary", () => {
    expect(buildReport("view_analysis", []).summary).toBeUndefined();
  });
});

test("a one-sided range names its direction, since the value has no sign", () => {
  // atan(17.5 / 200) = 5.0°, with the front of the pelvis higher.
  const photo = buildPhoto("right", { psis: [500, 900], asis: [700, 882.5] });
  expect(buildReport("view_analysis", [photo]).views[1].measures).toMatchObject([
    { valueText: "5.0°", detailText: "tipped back", rangeText: "Normal: 0° to 23° tipped forward" },
  ]);
});

test("swapped left and right points are named as the view's problem", () => {
  const photo = buildPhoto("front", { acromion_L: [300, 400], acromion_R: [700, 400] });
  expect(buildReport("view_analysis", [photo]).views[0].problemText).toContain("look swapped");
});

describe("golden ratio", () => {
  const buildGoldenReport = (navelHeight) =>
    buildReport("golden_ratio", [
      buildPhoto("front", { vertex: [0, 0], navel: [0, 1776 - navelHeight], floor: [0, 1776] }),
    ]);

  test.each([
    [1054, "1.685", "Above 1.618"],
    [1100, "1.615", "Close to 1.618"],
    [1200, "1.480", "Below 1.618"],
  ])("a navel height of %i reads %s, %s, without a flag", (navelHeight, valueText, label) => {
    const [{ status, ...measure }] = buildGoldenReport(navelHeight).views[0].measures;
    expect([measure.valueText, status]).toEqual([
      valueText,
      { label, tone: "primary", estimated: false },
    ]);
  });

  test("it is not counted as outside a normal range", () => {
    expect(buildGoldenReport(1054).summary).toMatchObject({
      headline: "1 measure taken",
      counts: [],
    });
  });
});

describe("lengths", () => {
  test.each([
    [undefined, "metric", "right side lower · uncalibrated"],
    [10, "metric", "right side lower · 2.1 cm"],
    [10, "imperial", "right side lower · 0.8 in"],
  ])("symmetry at %s px/cm in %s units reads %s", (scalePxPerCm, units, detailText) => {
    const report = buildReport(
      "symmetry",
      [buildPhoto("front", SHOULDER_POINTS, { scalePxPerCm })],
      units,
    );
    expect(report.views[0].measures).toMatchObject([{ valueText: "1.4%", detailText }]);
  });

  test("a symmetry pair shows the tilt that decides its flag on the scale", () => {
    const report = buildReport("symmetry", [buildPhoto("front", SHOULDER_POINTS)]);
    expect(report.views[0].measures).toMatchObject([
      { scaleResult: { value: 3 }, rangeText: "Shoulder level: 3.0°. Normal: within ±2.5°" },
    ]);
  });

  test.each([
    [10, "10.0 cm"],
    [undefined, "uncalibrated"],
  ])("a 100 px ruler at %s px/cm reads %s", (scalePxPerCm, valueText) => {
    const rulers = [{ id: "ruler", a: { x: 0, y: 0 }, b: { x: 60, y: 80 } }];
    const report = buildReport("knee", [buildPhoto("front", {}, { rulers, scalePxPerCm })]);
    expect(report.views[0].rulers).toMatchObject([{ name: "Ruler 1", valueText }]);
  });
});

describe("what was left out", () => {
  test("measures without landmarks read as not assessed", () => {
    const report = buildReport("bend", [
      buildPhoto("bend", { acromion_L: [300, 400], acromion_R: [700, 400] }),
    ]);
    expect(report.views[0].note).toBe("Not assessed: Rib hump.");
  });

  test("a movement without its start photo says that it needs one", () => {
    const step = { testType: "range_of_motion", motionKeys: ["trunk_sagittal"] };
    const points = { trochanter: [500, 900], C7: [900, 800] };
    const photo = buildPhoto("right", points, { slotId: "trunk_flexion" });
    expect(buildReport(step, [photo]).views[1].note).toContain("start photo");
  });

  test("views without a photo are named", () => {
    expect(buildReport("view_analysis", [MILD_NECK, MARKED_NECK]).skippedText).toBe(
      "Skipped: Front view, Back view.",
    );
  });

  test("a skipped step is named", () => {
    expect(buildReport({ testType: "bend", skipped: true }, []).skippedText).toBe(
      "Skipped: Bend test.",
    );
  });

  test("a limb keeps its column when only the other side was measured", () => {
    const rightAngleKnee = { trochanter: [500, 500], knee: [500, 900], malleolus: [100, 900] };
    const photo = buildPhoto("right", rightAngleKnee, { slotId: "knee_flexion-right" });
    const { motionRows } = buildReport(
      { testType: "range_of_motion", motionKeys: ["knee_sagittal"] },
      [photo],
    );
    expect(listMotionCells(motionRows[0])).toMatchObject([
      { label: "Left", text: "Not assessed" },
      { label: "Right", text: "?–0–90" },
    ]);
  });
});
