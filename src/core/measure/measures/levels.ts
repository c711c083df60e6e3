import { computeLevel } from "../formulas";
import type { Finding, Measure } from "../types";
import { createSymmetricBands } from "./bands";

export const LEVEL_DIRECTIONS = {
  negative: "left side lower",
  zero: "level",
  positive: "right side lower",
};

type LevelDetails = Omit<Measure, "unit" | "landmarks" | "compute" | "overlay" | "findings"> & {
  readonly finding: Finding;
};

/** The tilt from horizontal of the line between `<baseKey>_L` and `<baseKey>_R`. */
function defineLevel(baseKey: string, { finding, ...details }: LevelDetails): Measure {
  const leftKey = `${baseKey}_L`;
  const rightKey = `${baseKey}_R`;
  return {
    unit: "deg",
    landmarks: [leftKey, rightKey],
    compute: (getPoint) => computeLevel(getPoint(leftKey), getPoint(rightKey)),
    overlay: { path: [leftKey, rightKey], reference: "horizontal" },
    directions: LEVEL_DIRECTIONS,
    positiveSide: "right",
    optimum: 0,
    findings: { low: finding, high: finding },
    ...details,
  };
}

const HEAD_TILT_DETAILS: LevelDetails = {
  key: "head_tilt",
  name: "Head tilt",
  bands: createSymmetricBands(4, 8),
  scale: [-12, 12],
  changeThreshold: 4,
  directions: { negative: "tilted left", zero: "level", positive: "tilted right" },
  description: "How far the head tips towards one shoulder.",
  finding: {
    title: "Tilted head",
    text: "The head tips to one side. This is often a habit, and can go with tighter neck muscles on that side.",
  },
};
export const HEAD_TILT_FRONT = defineLevel("eye", HEAD_TILT_DETAILS);
export const HEAD_TILT_BACK = defineLevel("ear", HEAD_TILT_DETAILS);

export const SHOULDER_LEVEL = defineLevel("acromion", {
  key: "shoulder_level",
  name: "Shoulder level",
  bands: createSymmetricBands(2.5, 5),
  scale: [-10, 10],
  changeThreshold: 2,
  description: "The slope of the line between the two shoulder tips.",
  finding: {
    title: "Uneven shoulders",
    text: "One shoulder sits lower than the other. A small difference is common, often on the side of the dominant hand.",
  },
});

export const SCAPULA_LEVEL = defineLevel("scapula", {
  key: "scapula_level",
  name: "Shoulder blade level",
  bands: createSymmetricBands(5, 8),
  scale: [-15, 15],
  changeThreshold: 4,
  description: "The slope of the line between the bottom tips of the shoulder blades.",
  finding: {
    title: "Uneven shoulder blades",
    text: "One shoulder blade sits lower than the other, which can reflect how the muscles around it hold it.",
  },
});

const PELVIS_LEVEL_DETAILS = {
  key: "pelvis_level",
  name: "Pelvis level",
  finding: {
    title: "Uneven pelvis",
    text: "One side of the pelvis sits lower. Standing with more weight on one leg has this effect, and so can a difference in leg length.",
  },
} as const;

export const PELVIS_LEVEL_FRONT = defineLevel("asis", {
  ...PELVIS_LEVEL_DETAILS,
  bands: createSymmetricBands(3, 6),
  scale: [-10, 10],
  changeThreshold: 3,
  description: "The slope of the line between the two front hip bones.",
});

export const PELVIS_LEVEL_BACK = defineLevel("psis", {
  ...PELVIS_LEVEL_DETAILS,
  bands: createSymmetricBands(5, 10),
  scale: [-15, 15],
  changeThreshold: 8,
  description: "The slope of the line between the two dimples of the low back.",
});

const TRUNK_ROTATION_DETAILS = {
  scale: [-15, 15],
  changeThreshold: 2,
  finding: {
    title: "Trunk rotation",
    text: "One side of the trunk stands higher in the forward bend, which can go with a sideways curve of the spine. Have a doctor examine anyone above 7°, and a child from 5°.",
  },
  caveat: "This is a screening aid only. A normal result does not rule out scoliosis.",
} as const;

// 5.0° is already mild, and values are rounded to 0.1°, so the normal range ends at 4.9°.
export const BEND_ROTATION = defineLevel("acromion", {
  ...TRUNK_ROTATION_DETAILS,
  key: "bend_rotation",
  name: "Trunk rotation",
  bands: createSymmetricBands(4.9, 7, "established"),
  description: "The slope of the shoulder line while bending forward (Adam's test).",
});

export const RIB_HUMP = defineLevel("hump", {
  ...TRUNK_ROTATION_DETAILS,
  key: "rib_hump",
  name: "Rib hump",
  bands: createSymmetricBands(4.9, 7),
  changeThreshold: 4,
  description: "The slope across the highest points of the back while bending forward.",
});
