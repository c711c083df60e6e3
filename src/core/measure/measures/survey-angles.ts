import { HORIZONTAL_REFERENCE, PLUMB_REFERENCE, type SurveyAngle } from "../../model/survey";
import { computeAngle, computeLean } from "../formulas";
import { getLandmarkName } from "../landmarks";
import type { Formula, Measure } from "../types";

/** A value further than this outside the user's normal range is marked. */
const MILD_MARGIN_DEG = 10;

/** The same threshold as range of motion, since the landmarks are arbitrary. */
const CHANGE_THRESHOLD_DEG = 10;

type AngleGeometry = Pick<Measure, "landmarks" | "compute" | "scale" | "overlay" | "description">;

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
    scale: [0, 90],
    overlay: { path: [vertex, p1], reference },
    description: `The angle between the ${reference} and the line from ${getLandmarkName(vertex)} to ${getLandmarkName(p1)}.`,
  };
}

function defineThreePointAngle({ p1, vertex, p2 }: SurveyAngle): AngleGeometry {
  return {
    landmarks: [p1, vertex, p2],
    compute: (getPoint) => computeAngle(getPoint(p1), getPoint(vertex), getPoint(p2)),
    scale: [0, 180],
    overlay: { path: [p1, vertex, p2] },
    description: `The angle at ${getLandmarkName(vertex)} between ${getLandmarkName(p1)} and ${getLandmarkName(p2)}.`,
  };
}

/** Converts a user-defined angle into a measure for the engine. */
export function defineSurveyMeasure(angle: SurveyAngle): Measure {
  const { id, label, p2, normalRange } = angle;
  const usesReference = p2 === HORIZONTAL_REFERENCE || p2 === PLUMB_REFERENCE;
  return {
    ...(usesReference ? defineReferenceAngle(angle) : defineThreePointAngle(angle)),
    key: `angle_${id}`,
    name: label,
    unit: "deg",
    changeThreshold: CHANGE_THRESHOLD_DEG,
    optimum: normalRange && (normalRange.min + normalRange.max) / 2,
    bands: normalRange && {
      normal: [normalRange.min, normalRange.max],
      mild: [normalRange.min - MILD_MARGIN_DEG, normalRange.max + MILD_MARGIN_DEG],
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
