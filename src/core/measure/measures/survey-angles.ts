import { HORIZONTAL_REFERENCE, PLUMB_REFERENCE, type SurveyAngle } from "../../model/survey";
import { computeAngle, computeLean } from "../formulas";
import { roundTo } from "../geometry";
import { getLandmarkName } from "../landmarks";
import type { Formula, Measure } from "../types";

/** A value further than this outside the user's normal range is marked. */
export const MILD_MARGIN_DEG = 10;

/** Derived limits are rounded, since 10.3 - 10 exceeds 0.3 in floating point. */
const LIMIT_DECIMALS = 2;

/** The same threshold as range of motion, since the landmarks are arbitrary. */
const CHANGE_THRESHOLD_DEG = 10;

const METRIC_KEY_PREFIX = "angle_";

export const REFERENCE_NAMES: Readonly<Record<string, string>> = {
  [HORIZONTAL_REFERENCE]: "Horizontal",
  [PLUMB_REFERENCE]: "Plumb line",
};

export function isReferenceKey(key: string): boolean {
  return key === HORIZONTAL_REFERENCE || key === PLUMB_REFERENCE;
}

/** A reference line has no direction, so an angle against it is the acute one. */
export function getMaxAngleDeg({ p2 }: Pick<SurveyAngle, "p2">): number {
  return isReferenceKey(p2) ? 90 : 180;
}

export function getAngleMetricKey({ id }: Pick<SurveyAngle, "id">): string {
  return METRIC_KEY_PREFIX + id;
}

export function isAngleMetricKey(metricKey: string): boolean {
  return metricKey.startsWith(METRIC_KEY_PREFIX);
}

type AngleGeometry = Pick<Measure, "landmarks" | "compute" | "overlay" | "description">;

function defineReferenceAngle({ p1, vertex, p2 }: SurveyAngle): AngleGeometry {
  const reference = p2 === PLUMB_REFERENCE ? "vertical" : "horizontal";
  const computeFromHorizontal: Formula = (getPoint) =>
    Math.abs(90 - Math.abs(computeLean(getPoint(vertex), getPoint(p1))));
  return {
    landmarks: [p1, vertex],
    compute:
      reference === "horizontal"
        ? computeFromHorizontal
        : (getPoint) => 90 - computeFromHorizontal(getPoint),
    overlay: { path: [vertex, p1], reference },
    description: `The angle between the ${reference} and the line from ${getLandmarkName(vertex)} to ${getLandmarkName(p1)}.`,
  };
}

function defineThreePointAngle({ p1, vertex, p2 }: SurveyAngle): AngleGeometry {
  return {
    landmarks: [p1, vertex, p2],
    compute: (getPoint) => computeAngle(getPoint(p1), getPoint(vertex), getPoint(p2)),
    overlay: { path: [p1, vertex, p2] },
    description: `The angle at ${getLandmarkName(vertex)} between ${getLandmarkName(p1)} and ${getLandmarkName(p2)}.`,
  };
}

/** Converts a user-defined angle into a measure for the engine. */
export function defineSurveyMeasure(angle: SurveyAngle): Measure {
  const { label, p2, normalRange } = angle;
  return {
    ...(isReferenceKey(p2) ? defineReferenceAngle(angle) : defineThreePointAngle(angle)),
    key: getAngleMetricKey(angle),
    name: label,
    unit: "deg",
    scale: [0, getMaxAngleDeg(angle)],
    changeThreshold: CHANGE_THRESHOLD_DEG,
    optimum: normalRange && (normalRange.min + normalRange.max) / 2,
    bands: normalRange && {
      normal: [normalRange.min, normalRange.max],
      mild: [
        roundTo(normalRange.min - MILD_MARGIN_DEG, LIMIT_DECIMALS),
        roundTo(normalRange.max + MILD_MARGIN_DEG, LIMIT_DECIMALS),
      ],
      basis: "mixed",
    },
    findings: {
      low: { title: `${label} below range`, text: "The angle is below the survey's normal range." },
      high: {
        title: `${label} above range`,
        text: "The angle is above the survey's normal range.",
      },
    },
  };
}
