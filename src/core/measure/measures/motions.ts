import type { Side } from "../../model/primitives";
import { computeBend, computeLean, computeLevel } from "../formulas";
import { wrapDegrees } from "../geometry";
import { toPairKeys } from "../landmark-catalog";
import { getOppositeSide, toSideKey } from "../landmarks";
import type { Measure, PointLookup } from "../types";

/** One direction of a motion, photographed at its end position. */
export interface Movement {
  readonly key: string;
  readonly name: string;
  readonly referenceDeg: number;
  readonly instruction: string;
}

/** A joint's movement in one plane. Its neutral-zero form reads `negative`–0–`positive`. */
export interface Motion {
  readonly key: string;
  readonly name: string;
  readonly plane: "side" | "front" | "back";
  /** A limb is measured on each side from anatomical zero; the spine, from a neutral photo. */
  readonly region: "limb" | "spine";
  readonly positive: Movement;
  readonly negative?: Movement;
  /** The joint angle, positive in the direction of `positive`. */
  defineGeometry(side: Side): Pick<Measure, "landmarks" | "compute" | "overlay">;
}

/** A raised arm can pass the vertical, so shoulder angles wrap here instead of at 180°. */
const SHOULDER_WRAP_DEG = 270;

const getLean = (getPoint: PointLookup, fromKey: string, toKey: string) =>
  computeLean(getPoint(fromKey), getPoint(toKey));

const getLevel = (getPoint: PointLookup, baseKey: string) =>
  computeLevel(getPoint(`${baseKey}_L`), getPoint(`${baseKey}_R`));

export const MOTIONS: readonly Motion[] = [
  {
    key: "neck_sagittal",
    name: "Neck forward and back",
    plane: "side",
    region: "spine",
    positive: {
      key: "neck_flexion",
      name: "Neck flexion",
      referenceDeg: 45,
      instruction: "Lower the chin towards the chest.",
    },
    negative: {
      key: "neck_extension",
      name: "Neck extension",
      referenceDeg: 45,
      instruction: "Tip the head back to look at the ceiling.",
    },
    defineGeometry: () => ({
      landmarks: ["canthus", "tragus", "acromion", "trochanter"],
      compute: (getPoint) =>
        getLean(getPoint, "tragus", "canthus") - getLean(getPoint, "trochanter", "acromion"),
      overlay: { path: ["canthus", "tragus", "acromion", "trochanter"] },
    }),
  },
  {
    key: "neck_frontal",
    name: "Neck side bend",
    plane: "front",
    region: "spine",
    positive: {
      key: "neck_bend_right",
      name: "Neck bend right",
      referenceDeg: 45,
      instruction: "Tip the right ear towards the shoulder.",
    },
    negative: {
      key: "neck_bend_left",
      name: "Neck bend left",
      referenceDeg: 45,
      instruction: "Tip the left ear towards the shoulder.",
    },
    defineGeometry: () => ({
      landmarks: toPairKeys("eye", "acromion"),
      compute: (getPoint) => getLevel(getPoint, "eye") - getLevel(getPoint, "acromion"),
      overlay: { path: ["eye_L", "eye_R"], reference: "horizontal" },
    }),
  },
  {
    key: "shoulder_sagittal",
    name: "Shoulder forward and back",
    plane: "side",
    region: "limb",
    positive: {
      key: "shoulder_flexion",
      name: "Shoulder flexion",
      referenceDeg: 180,
      instruction: "Raise the straight arm forward and up.",
    },
    negative: {
      key: "shoulder_extension",
      name: "Shoulder extension",
      referenceDeg: 60,
      instruction: "Reach the straight arm backward.",
    },
    defineGeometry: () => ({
      landmarks: ["acromion", "elbow", "trochanter"],
      compute: (getPoint) =>
        wrapDegrees(
          getLean(getPoint, "trochanter", "acromion") - getLean(getPoint, "elbow", "acromion"),
          SHOULDER_WRAP_DEG,
        ),
      overlay: { path: ["elbow", "acromion", "trochanter"] },
    }),
  },
  {
    key: "shoulder_frontal",
    name: "Shoulder sideways",
    plane: "front",
    region: "limb",
    positive: {
      key: "shoulder_abduction",
      name: "Shoulder abduction",
      referenceDeg: 180,
      instruction: "Raise the straight arm sideways and up.",
    },
    defineGeometry(side) {
      const acromion = toSideKey("acromion", side);
      const elbow = toSideKey("elbow", side);
      return {
        landmarks: [acromion, elbow, "sternal_notch", ...toPairKeys("asis")],
        compute: (getPoint) =>
          wrapDegrees(
            getLean(getPoint, "mid_asis", "sternal_notch") - getLean(getPoint, elbow, acromion),
            SHOULDER_WRAP_DEG,
          ),
        overlay: { path: [elbow, acromion, "sternal_notch", "mid_asis"] },
      };
    },
  },
  {
    key: "elbow_sagittal",
    name: "Elbow",
    plane: "side",
    region: "limb",
    positive: {
      key: "elbow_flexion",
      name: "Elbow flexion",
      referenceDeg: 150,
      instruction: "Bring the hand up towards the shoulder.",
    },
    negative: {
      key: "elbow_extension",
      name: "Elbow extension",
      referenceDeg: 0,
      instruction: "Straighten the elbow, palm facing forward.",
    },
    defineGeometry: () => ({
      landmarks: ["acromion", "elbow", "wrist"],
      compute: (getPoint) =>
        computeBend(getPoint("wrist"), getPoint("elbow"), getPoint("acromion")),
      overlay: { path: ["wrist", "elbow", "acromion"] },
    }),
  },
  {
    key: "trunk_sagittal",
    name: "Trunk forward and back",
    plane: "side",
    region: "spine",
    positive: {
      key: "trunk_flexion",
      name: "Trunk flexion",
      referenceDeg: 90,
      instruction: "Bend forward with the knees straight.",
    },
    negative: {
      key: "trunk_extension",
      name: "Trunk extension",
      referenceDeg: 30,
      instruction: "Lean back with the knees straight.",
    },
    defineGeometry: () => ({
      landmarks: ["C7", "trochanter"],
      compute: (getPoint) => getLean(getPoint, "trochanter", "C7"),
      overlay: { path: ["trochanter", "C7"], reference: "vertical" },
    }),
  },
  {
    key: "trunk_frontal",
    name: "Trunk side bend",
    plane: "back",
    region: "spine",
    positive: {
      key: "trunk_bend_right",
      name: "Trunk bend right",
      referenceDeg: 30,
      instruction: "Slide the right hand down the leg.",
    },
    negative: {
      key: "trunk_bend_left",
      name: "Trunk bend left",
      referenceDeg: 30,
      instruction: "Slide the left hand down the leg.",
    },
    defineGeometry: () => ({
      landmarks: ["C7", ...toPairKeys("psis")],
      compute: (getPoint) => getLean(getPoint, "mid_psis", "C7"),
      overlay: { path: ["mid_psis", "C7"], reference: "vertical" },
    }),
  },
  {
    key: "hip_sagittal",
    name: "Hip forward and back",
    plane: "side",
    region: "limb",
    positive: {
      key: "hip_flexion",
      name: "Hip flexion",
      referenceDeg: 125,
      instruction: "Hold a support and lift the knee to the chest.",
    },
    negative: {
      key: "hip_extension",
      name: "Hip extension",
      referenceDeg: 15,
      instruction: "Hold a support and move the straight leg back.",
    },
    defineGeometry: () => ({
      landmarks: ["acromion", "trochanter", "knee"],
      compute: (getPoint) =>
        computeBend(getPoint("knee"), getPoint("trochanter"), getPoint("acromion")),
      overlay: { path: ["knee", "trochanter", "acromion"] },
    }),
  },
  {
    key: "hip_frontal",
    name: "Hip sideways",
    plane: "front",
    region: "limb",
    positive: {
      key: "hip_abduction",
      name: "Hip abduction",
      referenceDeg: 45,
      instruction: "Hold a support and lift the leg sideways.",
    },
    defineGeometry(side) {
      const ownAsis = toSideKey("asis", side);
      const oppositeAsis = toSideKey("asis", getOppositeSide(side));
      const hip = toSideKey("hip", side);
      const knee = toSideKey("knee", side);
      return {
        landmarks: [...toPairKeys("asis"), hip, knee],
        compute: (getPoint) =>
          wrapDegrees(getLean(getPoint, oppositeAsis, ownAsis) - 90 - getLean(getPoint, knee, hip)),
        overlay: { path: [knee, hip, ownAsis, oppositeAsis] },
      };
    },
  },
  {
    key: "knee_sagittal",
    name: "Knee",
    plane: "side",
    region: "limb",
    positive: {
      key: "knee_flexion",
      name: "Knee flexion",
      referenceDeg: 130,
      instruction: "Hold a support and bring the heel up behind.",
    },
    negative: {
      key: "knee_extension",
      name: "Knee extension",
      referenceDeg: 0,
      instruction: "Straighten the knee.",
    },
    defineGeometry: () => ({
      landmarks: ["trochanter", "knee", "malleolus"],
      compute: (getPoint) =>
        -computeBend(getPoint("malleolus"), getPoint("knee"), getPoint("trochanter")),
      overlay: { path: ["malleolus", "knee", "trochanter"] },
    }),
  },
  {
    key: "ankle_sagittal",
    name: "Ankle",
    plane: "side",
    region: "limb",
    positive: {
      key: "ankle_dorsiflexion",
      name: "Ankle dorsiflexion",
      referenceDeg: 20,
      instruction: "Pull the toes up towards the shin.",
    },
    negative: {
      key: "ankle_plantarflexion",
      name: "Ankle plantarflexion",
      referenceDeg: 50,
      instruction: "Point the toes down.",
    },
    defineGeometry: () => ({
      landmarks: ["knee", "malleolus", "heel", "toe"],
      compute: (getPoint) =>
        wrapDegrees(90 + getLean(getPoint, "malleolus", "knee") - getLean(getPoint, "heel", "toe")),
      overlay: { path: ["knee", "malleolus", "heel", "toe"] },
    }),
  },
];
