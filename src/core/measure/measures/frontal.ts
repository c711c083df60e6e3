import type { Side } from "../../model/primitives";
import { computeBend, computeLean } from "../formulas";
import { toPairKeys } from "../landmark-catalog";
import { toSideKey } from "../landmarks";
import type { Measure } from "../types";
import { createSymmetricBands } from "./bands";

function defineSidewaysLean(pelvisBaseKey: string, topKey: string): Measure {
  const pelvisKey = `mid_${pelvisBaseKey}`;
  const finding = {
    title: "Sideways trunk lean",
    text: "The upper body sits to one side of the pelvis. Habit, uneven weight on the feet or easing a sore spot can all cause this.",
  };
  return {
    key: "trunk_lean_sideways",
    name: "Sideways trunk lean",
    unit: "deg",
    landmarks: [topKey, ...toPairKeys(pelvisBaseKey)],
    compute: (getPoint) => computeLean(getPoint(pelvisKey), getPoint(topKey)),
    bands: createSymmetricBands(3, 5),
    scale: [-10, 10],
    changeThreshold: 2,
    optimum: 0,
    overlay: { path: [pelvisKey, topKey], reference: "vertical" },
    description: "How far the line from the pelvis to the base of the neck leans from vertical.",
    directions: { negative: "leaning left", zero: "upright", positive: "leaning right" },
    positiveSide: "right",
    findings: { low: finding, high: finding },
  };
}

export const TRUNK_LEAN_FRONT = defineSidewaysLean("asis", "sternal_notch");
export const TRUNK_LEAN_BACK = defineSidewaysLean("psis", "C7");

/** The signed bend of one leg at `middle`, measured on the outward axis. */
function defineLegBend(side: Side, lower: string, middle: string, upper: string) {
  const keys = [toSideKey(lower, side), toSideKey(middle, side), toSideKey(upper, side)] as const;
  return {
    side,
    unit: "deg",
    landmarks: keys,
    compute: (getPoint) => computeBend(getPoint(keys[0]), getPoint(keys[1]), getPoint(keys[2])),
    overlay: { path: keys },
  } satisfies Partial<Measure>;
}

const defineKneeAlignment = (side: Side): Measure => ({
  ...defineLegBend(side, "ankle", "knee", "hip"),
  key: "knee_alignment",
  name: "Knee alignment",
  bands: createSymmetricBands(5, 10, "mixed"),
  scale: [-15, 15],
  changeThreshold: 3,
  optimum: 0,
  description: "How far the hip, knee and ankle depart from a straight line, seen from the front.",
  directions: { negative: "knee outward", zero: "straight", positive: "knee inward" },
  findings: {
    low: {
      title: "Knee varus",
      text: "The knee sits outside the line from hip to ankle (varus, or bow leg), which puts more load on its inner side.",
    },
    high: {
      title: "Knee valgus",
      text: "The knee sits inside the line from hip to ankle (valgus, or knock knee), which puts more load on its outer side.",
    },
  },
});

const defineRearfoot = (side: Side): Measure => ({
  ...defineLegBend(side, "heel", "achilles", "calf"),
  key: "rearfoot",
  name: "Heel angle",
  bands: { normal: [0, 12], mild: [-5, 17], basis: "convention" },
  scale: [-10, 25],
  changeThreshold: 14,
  optimum: 6,
  description: "The angle between the lower leg and the heel. A slight outward angle is usual.",
  directions: { negative: "heel inward", zero: "straight", positive: "heel outward" },
  findings: {
    low: {
      title: "Heel varus",
      text: "The heel angles inward, so the foot tends to rest on its outer edge.",
    },
    high: {
      title: "Heel valgus",
      text: "The heel angles outward more than usual, which often goes with a lower arch.",
    },
  },
});

export const KNEE_ALIGNMENTS = [defineKneeAlignment("left"), defineKneeAlignment("right")];
export const REARFOOT_ANGLES = [defineRearfoot("left"), defineRearfoot("right")];
