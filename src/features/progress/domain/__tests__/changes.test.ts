import fc from "fast-check";
import { SHOULDER_LEVEL } from "../../../../core/measure/measures/levels";
import { defineSymmetry, GOLDEN_RATIO } from "../../../../core/measure/measures/proportions";
import {
  CRANIOVERTEBRAL,
  FORWARD_SHOULDER,
  KNEE_HYPEREXTENSION,
  KYPHOSIS,
  PELVIC_TILT,
} from "../../../../core/measure/measures/sagittal";
import { MOTIONS } from "../../../../core/measure/measures/motions";
import { defineSurveyMeasure } from "../../../../core/measure/measures/survey-angles";
import { listSlots } from "../../../../core/measure/slots";
import { stepTypeSchema } from "../../../../core/model/step";
import { PLUMB_REFERENCE } from "../../../../core/model/survey";
import {
  describeBaseline,
  formatDifference,
  formatVerdict,
  summarizeChanges,
} from "../change-text";
import { computeChange, listChanges } from "../changes";
import { buildMeasuredSession, buildMeasurement } from "./builders";

const motionKeys = MOTIONS.map(({ key }) => key);
const ALL_MEASURES = listSlots(
  stepTypeSchema.options.map((testType) => ({ id: testType, testType, motionKeys })),
).flatMap((slot) => slot.measures);

const findMeasure = (key) => ALL_MEASURES.find((measure) => measure.key === key);

const SURVEY_ANGLE = { id: "a", label: "Hip", p1: "acromion", vertex: "trochanter", p2: "knee" };

function buildChange(measure, beforeValue, afterValue, beforeOverrides, afterOverrides) {
  return computeChange(
    buildMeasurement(measure, beforeValue, beforeOverrides),
    buildMeasurement(measure, afterValue, afterOverrides),
  );
}

const withVisit = (visit) => ({ session: buildMeasuredSession("2026-03-05", visit) });

describe("computeChange", () => {
  test.each([
    ["a difference below the threshold", "within_error", CRANIOVERTEBRAL, 44, 48.9],
    ["a difference equal to the threshold", "improved", CRANIOVERTEBRAL, 44, 49],
    [
      "a difference that floating point understates",
      "improved",
      defineSymmetry("knee", "Knee"),
      2.3,
      1.6,
    ],
    ["a fall where larger is better", "worse", CRANIOVERTEBRAL, 52, 46],
    ["a fall where smaller is better", "improved", FORWARD_SHOULDER, 60, 50],
    ["a negative value that nears zero", "improved", SHOULDER_LEVEL, -5, -1],
    ["a mirrored value", "changed", SHOULDER_LEVEL, 3, -3],
    ["a crossing that ends much closer", "improved", SHOULDER_LEVEL, 5, -1],
    ["a crossing that ends much further", "worse", SHOULDER_LEVEL, 1, -5],
    ["a round back that becomes a flat one", "changed", KYPHOSIS, 66, 20],
    ["a move from the middle to the limit of a normal range", "changed", PELVIC_TILT, 12, 22],
    ["a move from the limit to the middle of a normal range", "changed", SHOULDER_LEVEL, 2.4, 0],
    ["a fall within a normal range where larger is better", "worse", CRANIOVERTEBRAL, 60, 51],
    ["a move on the open side of a range", "changed", KNEE_HYPEREXTENSION, -1, -8],
    ["a crossing to the open side of a range", "improved", KNEE_HYPEREXTENSION, 8, -8],
    ["more range of motion", "improved", findMeasure("knee_flexion"), 90, 110],
    ["a smaller extension deficit", "improved", findMeasure("knee_extension"), -15, -3],
    ["a proportion", "changed", GOLDEN_RATIO, 1.7, 1.62],
    ["a steady proportion", "within_error", GOLDEN_RATIO, 1.66, 1.68],
    ["an angle without a range", "changed", defineSurveyMeasure(SURVEY_ANGLE), 150, 170],
  ])("rates %s as %s", (_, expectedVerdict, measure, beforeValue, afterValue) => {
    expect(buildChange(measure, beforeValue, afterValue).verdict).toBe(expectedVerdict);
  });

  test.each([
    ["Examiner A", " examiner  a", 5, "improved"],
    ["Examiner A", "Examiner B", 5.5, "within_error"],
    ["", "Examiner B", 5.5, "within_error"],
  ])("uses for examiners %j and %j a threshold of %d°", (first, second, threshold, verdict) => {
    const visits = [withVisit({ examiner: first }), withVisit({ examiner: second })];
    expect(buildChange(CRANIOVERTEBRAL, 44, 49.2, ...visits)).toMatchObject({ threshold, verdict });
  });

  test("does not rate values from different modes", () => {
    expect(buildChange(CRANIOVERTEBRAL, 40, 55, { mode: "auto" }).verdict).toBe("incomparable");
  });

  test("has a threshold for every built-in measure", () => {
    expect(ALL_MEASURES.filter((measure) => !(measure.changeThreshold > 0))).toEqual([]);
  });

  const changeArbitrary = fc.constantFrom(...ALL_MEASURES).chain((measure) => {
    const [min, max] = measure.scale.map((limit) => Math.round(limit * 10));
    const valueArbitrary = fc.integer({ min, max }).map((tenths) => tenths / 10);
    return fc
      .tuple(valueArbitrary, valueArbitrary)
      .map((values) => buildChange(measure, ...values));
  });

  test("gives the opposite verdict for the opposite order", () => {
    const opposites = { improved: "worse", worse: "improved" };
    fc.assert(
      fc.property(changeArbitrary, ({ before, after, verdict }) => {
        expect(computeChange(after, before).verdict).toBe(opposites[verdict] ?? verdict);
      }),
    );
  });

  test("never rates a value that leaves the normal range as improved", () => {
    const leavesRange = ({ before, after }) => before.flag === "normal" && after.flag !== "normal";
    fc.assert(
      fc.property(changeArbitrary.filter(leavesRange), ({ verdict }) => {
        expect(verdict).not.toBe("improved");
      }),
    );
  });
});

describe("listChanges", () => {
  test("does not pair different views", () => {
    const before = [buildMeasurement(CRANIOVERTEBRAL, 40, { view: "left" })];
    expect(listChanges(before, [buildMeasurement(CRANIOVERTEBRAL, 50)])).toEqual([]);
  });

  test("does not pair survey angles with different reference lines", () => {
    const [before, after] = [SURVEY_ANGLE, { ...SURVEY_ANGLE, p2: PLUMB_REFERENCE }].map(
      (angle) => [buildMeasurement(defineSurveyMeasure(angle), 170)],
    );
    expect(listChanges(before, after)).toEqual([]);
  });
});

describe("change text", () => {
  test("marks a verdict that rests on an estimate", () => {
    const change = buildChange(CRANIOVERTEBRAL, 40, 50, { estimated: true });
    expect(formatVerdict(change)).toBe("Improved (estimated)");
  });

  test("names the direction, date and tags of the earlier value", () => {
    const change = buildChange(SHOULDER_LEVEL, -4, -1, withVisit({ tags: ["brace off"] }));
    expect(describeBaseline(change)).toBe("Was 4.0° left side lower on 5 Mar 2026 (brace off)");
  });

  test.each([
    ["+7.0°", CRANIOVERTEBRAL, 44, 51],
    ["−7.0°", CRANIOVERTEBRAL, 51, 44],
    ["3.0°", SHOULDER_LEVEL, -4, -1],
  ])("formats a difference as %s", (expectedText, measure, beforeValue, afterValue) => {
    expect(formatDifference(buildChange(measure, beforeValue, afterValue))).toBe(expectedText);
  });

  test("counts the verdicts", () => {
    const changes = [50, 52, 41].map((value) => buildChange(CRANIOVERTEBRAL, 40, value));
    expect(summarizeChanges(changes)).toBe(
      "3 measures compared: 2 improved, 1 within measurement error.",
    );
  });
});
