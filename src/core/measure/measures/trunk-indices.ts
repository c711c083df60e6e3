import { toPairKeys } from "../landmark-catalog";
import type { Formula, Measure, PointLookup } from "../types";

type IndexDetails = Pick<Measure, "key" | "name" | "bands" | "scale" | "description" | "caveat">;

/** The sum of three frontal and three height asymmetries about the vertical through `baseKey`. */
function defineTrunkIndex(topKey: string, baseKey: string, details: IndexDetails): Measure {
  const getOffset = (getPoint: PointLookup, key: string) =>
    Math.abs(getPoint(key).x - getPoint(baseKey).x);
  const getWidth = (getPoint: PointLookup, pair: string) =>
    getOffset(getPoint, `${pair}_L`) + getOffset(getPoint, `${pair}_R`);

  const computeNeckOffset: Formula = (getPoint) =>
    (100 * getOffset(getPoint, topKey)) / getWidth(getPoint, "axilla");

  function createWidthTerm(pair: string): Formula {
    return (getPoint) => {
      const difference = getOffset(getPoint, `${pair}_L`) - getOffset(getPoint, `${pair}_R`);
      return (100 * Math.abs(difference)) / getWidth(getPoint, pair);
    };
  }

  function createHeightTerm(pair: string): Formula {
    return (getPoint) => {
      const trunkHeight = getPoint(topKey).y - getPoint(baseKey).y;
      const difference = getPoint(`${pair}_L`).y - getPoint(`${pair}_R`).y;
      return trunkHeight > 0 ? (100 * Math.abs(difference)) / trunkHeight : NaN;
    };
  }

  const terms = [
    { name: `Neck offset (FAI-${topKey === "C7" ? "C7" : "SN"})`, compute: computeNeckOffset },
    { name: "Armpit width (FAI-A)", compute: createWidthTerm("axilla") },
    { name: "Waist width (FAI-T)", compute: createWidthTerm("waist") },
    { name: "Shoulder height (HDI-S)", compute: createHeightTerm("acromion") },
    { name: "Armpit height (HDI-A)", compute: createHeightTerm("axilla") },
    { name: "Waist height (HDI-T)", compute: createHeightTerm("waist") },
  ];
  return {
    ...details,
    unit: "pct",
    landmarks: [topKey, ...toPairKeys("acromion", "axilla", "waist"), baseKey],
    compute: (getPoint) => terms.reduce((sum, term) => sum + term.compute(getPoint), 0),
    terms,
    changeThreshold: 8,
    optimum: 0,
    overlay: {
      path: [
        ...[baseKey, "waist_L", "axilla_L", "acromion_L", topKey],
        ...["acromion_R", "axilla_R", "waist_R", baseKey],
      ],
      reference: "vertical",
    },
    findings: {
      high: {
        title: "Trunk asymmetry",
        text: "The two halves of the trunk differ more than usual. The six terms show where; a clinician can tell whether the spine is involved.",
      },
    },
  };
}

export const POTSI = defineTrunkIndex("C7", "gluteal_cleft", {
  key: "potsi",
  name: "Back trunk index (POTSI)",
  bands: { normal: [-Infinity, 28.1], mild: [-Infinity, 40], basis: "mixed" },
  scale: [0, 60],
  description: "The sum of six left-right differences of the back. 0 is perfectly symmetric.",
});

export const ATSI = defineTrunkIndex("sternal_notch", "navel", {
  key: "atsi",
  name: "Front trunk index (ATSI)",
  bands: { normal: [-Infinity, 49.7], mild: [-Infinity, 62.4], basis: "mixed" },
  scale: [0, 80],
  description:
    "The sum of six left-right differences of the front of the trunk. 0 is perfectly symmetric.",
  caveat: "The normal limit comes from a study of children aged 7 to 10.",
});
