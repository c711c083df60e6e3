import { computeBend, computeLean } from "../formulas";
import { wrapDegrees } from "../geometry";
import type { Measure } from "../types";
import { createSymmetricBands } from "./bands";

const SURFACE_CURVE_CAVEAT =
  "This follows the surface of the back. It is not the Cobb angle of an X-ray.";

export const CRANIOVERTEBRAL: Measure = {
  key: "craniovertebral",
  name: "Craniovertebral angle",
  unit: "deg",
  landmarks: ["tragus", "C7"],
  compute: (getPoint) => wrapDegrees(90 - computeLean(getPoint("C7"), getPoint("tragus"))),
  bands: { normal: [50, Infinity], mild: [45, Infinity], basis: "established" },
  scale: [30, 70],
  changeThreshold: 5,
  interExaminerThreshold: 5.5,
  optimum: 90,
  overlay: { path: ["C7", "tragus"], reference: "horizontal" },
  description:
    "The angle between the horizontal and the line from the base of the neck to the ear. The smaller it is, the further forward the head sits.",
  findings: {
    low: {
      title: "Forward head posture",
      text: "The head sits in front of the shoulders, a pattern known as forward head posture. It is common with long hours at a screen and asks more of the neck muscles.",
    },
  },
};

export const FORWARD_SHOULDER: Measure = {
  key: "forward_shoulder",
  name: "Forward shoulder angle",
  unit: "deg",
  landmarks: ["C7", "acromion"],
  compute: (getPoint) => -computeLean(getPoint("acromion"), getPoint("C7")),
  bands: { normal: [-Infinity, 52], mild: [-Infinity, 62], basis: "mixed" },
  scale: [10, 80],
  changeThreshold: 7,
  optimum: 0,
  overlay: { path: ["C7", "acromion"], reference: "vertical" },
  description:
    "The angle between the vertical and the line from the base of the neck to the shoulder tip. The larger it is, the rounder the shoulder.",
  findings: {
    high: {
      title: "Rounded shoulders",
      text: "The shoulder sits well in front of the base of the neck. Rounded shoulders often go with a tight chest and less active upper back muscles.",
    },
  },
};

export const TRUNK_LEAN_SIDE: Measure = {
  key: "trunk_lean_forward",
  name: "Trunk lean",
  unit: "deg",
  landmarks: ["acromion", "trochanter"],
  compute: (getPoint) => computeLean(getPoint("trochanter"), getPoint("acromion")),
  bands: createSymmetricBands(5, 10),
  scale: [-15, 15],
  changeThreshold: 2,
  optimum: 0,
  overlay: { path: ["trochanter", "acromion"], reference: "vertical" },
  description: "How far the line from the hip to the shoulder leans from vertical.",
  directions: { negative: "leaning back", zero: "upright", positive: "leaning forward" },
  findings: {
    low: {
      title: "Backward trunk lean",
      text: "The shoulders sit behind the hips, as when resting with the pelvis pushed forward.",
    },
    high: {
      title: "Forward trunk lean",
      text: "The shoulders sit in front of the hips, so the back muscles work harder to hold the trunk up.",
    },
  },
};

// Twice the bend is the angle of the circular arc through the three points.
export const KYPHOSIS: Measure = {
  key: "kyphosis",
  name: "Upper back curve",
  unit: "deg",
  landmarks: ["C7", "thoracic_apex", "T12"],
  compute: (getPoint) =>
    2 * computeBend(getPoint("T12"), getPoint("thoracic_apex"), getPoint("C7")),
  bands: { normal: [25, 60], mild: [15, 70], basis: "convention" },
  scale: [0, 80],
  changeThreshold: 16,
  optimum: 42.5,
  overlay: { path: ["T12", "thoracic_apex", "C7"] },
  description: "The outward curve of the upper back (kyphosis). Larger means rounder.",
  findings: {
    low: {
      title: "Flat back (upper)",
      text: "The upper back curves less than usual. A flat back can feel stiff when twisting or bending.",
    },
    high: {
      title: "Rounded upper back",
      text: "The upper back curves more than usual, which tends to carry the head and shoulders forward.",
    },
  },
  caveat: SURFACE_CURVE_CAVEAT,
};

export const LORDOSIS: Measure = {
  key: "lordosis",
  name: "Low back curve",
  unit: "deg",
  landmarks: ["T12", "lumbar_apex", "psis"],
  compute: (getPoint) =>
    -2 * computeBend(getPoint("psis"), getPoint("lumbar_apex"), getPoint("T12")),
  bands: { normal: [5, 50], mild: [-5, 60], basis: "convention" },
  scale: [-20, 80],
  changeThreshold: 26,
  optimum: 27.5,
  overlay: { path: ["psis", "lumbar_apex", "T12"] },
  description: "The inward curve of the low back (lordosis). Larger means hollower.",
  findings: {
    low: {
      title: "Flat back (lower)",
      text: "The low back curves less than usual. A flat back often goes with a pelvis that is tucked under.",
    },
    high: {
      title: "Hollow low back",
      text: "The low back curves more than usual, which often goes with a pelvis that tips forward.",
    },
  },
  caveat: SURFACE_CURVE_CAVEAT,
};

export const PELVIC_TILT: Measure = {
  key: "pelvic_tilt",
  name: "Pelvic tilt",
  unit: "deg",
  landmarks: ["psis", "asis"],
  compute: (getPoint) => wrapDegrees(computeLean(getPoint("psis"), getPoint("asis")) - 90),
  bands: { normal: [0, 23], mild: [-5, 28], basis: "convention" },
  scale: [-10, 40],
  changeThreshold: 4,
  optimum: 11.5,
  overlay: { path: ["psis", "asis"], reference: "horizontal" },
  description:
    "The slope of the pelvis from back to front. Some forward tilt is usual, and bone shape alone varies it widely.",
  directions: { negative: "tipped back", zero: "level", positive: "tipped forward" },
  findings: {
    low: {
      title: "Backward pelvic tilt",
      text: "The pelvis is tucked under, which flattens the low back.",
    },
    high: {
      title: "Forward pelvic tilt",
      text: "The pelvis tips forward more than usual, which deepens the hollow of the low back.",
    },
  },
};

export const KNEE_HYPEREXTENSION: Measure = {
  key: "knee_hyperextension",
  name: "Knee hyperextension",
  unit: "deg",
  landmarks: ["trochanter", "knee", "malleolus"],
  compute: (getPoint) =>
    computeBend(getPoint("malleolus"), getPoint("knee"), getPoint("trochanter")),
  bands: { normal: [-Infinity, 5], mild: [-Infinity, 10], basis: "convention" },
  scale: [-15, 15],
  changeThreshold: 3,
  optimum: 0,
  overlay: { path: ["malleolus", "knee", "trochanter"] },
  description: "How far the knee bows backward past straight when standing.",
  directions: { negative: "knee bent", zero: "straight", positive: "bowed backward" },
  findings: {
    high: {
      title: "Hyperextended knee",
      text: "The knee locks back past straight, resting on its ligaments more than on its muscles.",
    },
  },
};
