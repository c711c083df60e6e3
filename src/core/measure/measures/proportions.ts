import type { Formula, Measure, PointLookup } from "../types";
import { createSymmetricBands } from "./bands";
import { LEVEL_DIRECTIONS } from "./levels";

const GOLDEN_RATIO_VALUE = 1.618;

/** NaN unless the landmark is above the floor. */
function getHeightAboveFloor(getPoint: PointLookup, key: string): number {
  const height = getPoint(key).y - getPoint("floor").y;
  return height > 0 ? height : NaN;
}

const computeNavelRatio: Formula = (getPoint) =>
  getHeightAboveFloor(getPoint, "vertex") / getHeightAboveFloor(getPoint, "navel");

const GOLDEN_DEVIATION: Measure = {
  key: "golden_deviation",
  name: "Difference from 1.618",
  unit: "pct",
  landmarks: ["vertex", "navel", "floor"],
  compute: (getPoint) => 100 * (computeNavelRatio(getPoint) / GOLDEN_RATIO_VALUE - 1),
  bands: createSymmetricBands(3, 8, "mixed"),
  scale: [-12, 12],
  overlay: { path: ["floor", "navel", "vertex"] },
  description: "Total height divided by the height of the navel, compared with 1.618.",
  findings: {
    low: {
      title: "Longer lower body",
      text: "The navel sits higher than the golden ratio would put it, so the legs are long in proportion.",
    },
    high: {
      title: "Longer upper body",
      text: "The navel sits lower than the golden ratio would put it, so the trunk is long in proportion.",
    },
  },
};

export const GOLDEN_RATIO: Measure = {
  ...GOLDEN_DEVIATION,
  key: "golden_ratio",
  name: "Golden ratio",
  unit: "ratio",
  compute: computeNavelRatio,
  gradedBy: GOLDEN_DEVIATION,
  bands: { normal: [1.569, 1.667], mild: [1.489, 1.747], basis: "mixed" },
  scale: [1.4, 1.8],
  changeThreshold: 0.03,
  caveat:
    "This is a proportion and says nothing about health. Nearly half of healthy adults fall outside the band.",
};

/**
 * The height difference between `<baseKey>_L` and `<baseKey>_R` as a share of body height.
 * A pair that has its own `tilt` measure takes that measure's flag.
 */
export function defineSymmetry(baseKey: string, partName: string, tilt?: Measure): Measure {
  const pairKeys = [`${baseKey}_L`, `${baseKey}_R`] as const;
  const computeDifference: Formula = (getPoint) =>
    getPoint(pairKeys[0]).y - getPoint(pairKeys[1]).y;
  const finding = {
    title: `Uneven ${partName.toLowerCase()} height`,
    text: "The two sides sit at different heights. Check that the weight was evenly on both feet.",
  };
  return {
    key: `symmetry_${baseKey}`,
    name: `${partName} height difference`,
    unit: "pct",
    landmarks: ["vertex", ...pairKeys, "floor"],
    compute: (getPoint) =>
      (100 * computeDifference(getPoint)) / getHeightAboveFloor(getPoint, "vertex"),
    computeLength: (getPoint) => Math.abs(computeDifference(getPoint)),
    bands: tilt ? undefined : createSymmetricBands(1, 2),
    gradedBy: tilt,
    scale: [-3, 3],
    changeThreshold: 0.7,
    optimum: 0,
    overlay: { path: pairKeys, reference: "horizontal" },
    description: "The difference in height between left and right, as a share of body height.",
    directions: LEVEL_DIRECTIONS,
    positiveSide: "right",
    findings: { low: finding, high: finding },
  };
}
