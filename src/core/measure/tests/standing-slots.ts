import type { PhotoView } from "../../model/primitives";
import { VIEW_LABELS } from "../format";
import { toPairKeys, VIEW_LANDMARKS } from "../landmark-catalog";
import {
  KNEE_ALIGNMENTS,
  REARFOOT_ANGLES,
  TRUNK_LEAN_BACK,
  TRUNK_LEAN_FRONT,
} from "../measures/frontal";
import {
  BEND_ROTATION,
  HEAD_TILT_BACK,
  HEAD_TILT_FRONT,
  PELVIS_LEVEL_BACK,
  PELVIS_LEVEL_FRONT,
  RIB_HUMP,
  SCAPULA_LEVEL,
  SHOULDER_LEVEL,
} from "../measures/levels";
import { defineSymmetry, GOLDEN_RATIO } from "../measures/proportions";
import {
  CRANIOVERTEBRAL,
  FORWARD_SHOULDER,
  KNEE_HYPEREXTENSION,
  KYPHOSIS,
  LORDOSIS,
  PELVIC_TILT,
  TRUNK_LEAN_SIDE,
} from "../measures/sagittal";
import { ATSI, POTSI } from "../measures/trunk-indices";
import type { LandmarkGroup, Measure, PhotoSlot } from "../types";

const SIDE_STANCE = "arms relaxed, eyes ahead. Camera 3 m away at shoulder height.";

const VIEW_INSTRUCTIONS: Readonly<Record<PhotoView, string>> = {
  front: "Face the camera, feet hip-width apart, eyes ahead. Camera 3 m away at hip height.",
  back: "Back to the camera, feet hip-width apart, hair up. Camera 3 m away at hip height.",
  left: `Left side to the camera, ${SIDE_STANCE}`,
  right: `Right side to the camera, ${SIDE_STANCE}`,
  bend: "Feet together, knees straight. Bend forward until the back is flat, arms hanging. Camera level with the back.",
  custom: "Hold the camera level and square to the angle that you want to measure.",
};

/** Creates a slot that requires every landmark of `measures` outside `optionalGroups`. */
export function defineSlot(
  view: PhotoView,
  measures: readonly Measure[],
  optionalGroups: readonly LandmarkGroup[] = [],
): PhotoSlot {
  const usedKeys = measures.flatMap((measure) => measure.landmarks);
  const optionalKeys = optionalGroups.flatMap((group) => group.landmarks);
  const keysFromHeadToFoot = [...new Set([...VIEW_LANDMARKS[view], ...usedKeys])];
  return {
    id: view,
    view,
    title: VIEW_LABELS[view],
    instruction: VIEW_INSTRUCTIONS[view],
    measures,
    requiredLandmarks: keysFromHeadToFoot.filter(
      (key) => usedKeys.includes(key) && !optionalKeys.includes(key),
    ),
    optionalGroups,
  };
}

const UPPER_BODY_MEASURES = [CRANIOVERTEBRAL, FORWARD_SHOULDER, KYPHOSIS, LORDOSIS];
const SIDE_MEASURES = [...UPPER_BODY_MEASURES, TRUNK_LEAN_SIDE, PELVIC_TILT, KNEE_HYPEREXTENSION];
const SIDE_GROUPS = [
  { name: "Spine", landmarks: ["thoracic_apex", "T12", "lumbar_apex", "psis"] },
  { name: "Pelvis", landmarks: ["psis", "asis"] },
];

// The order is that of a subject who makes a quarter turn between photos.
export const VIEW_ANALYSIS_SLOTS = [
  defineSlot(
    "front",
    [HEAD_TILT_FRONT, SHOULDER_LEVEL, TRUNK_LEAN_FRONT, PELVIS_LEVEL_FRONT, ...KNEE_ALIGNMENTS],
    [{ name: "Pelvis and trunk", landmarks: ["sternal_notch", ...toPairKeys("asis")] }],
  ),
  defineSlot("right", SIDE_MEASURES, SIDE_GROUPS),
  defineSlot(
    "back",
    [
      HEAD_TILT_BACK,
      SHOULDER_LEVEL,
      SCAPULA_LEVEL,
      TRUNK_LEAN_BACK,
      PELVIS_LEVEL_BACK,
      ...REARFOOT_ANGLES,
    ],
    [
      { name: "Shoulder blades", landmarks: toPairKeys("scapula") },
      { name: "Feet", landmarks: toPairKeys("calf", "achilles", "heel") },
    ],
  ),
  defineSlot("left", SIDE_MEASURES, SIDE_GROUPS),
];

export const HEAD_NECK_SHOULDERS_SLOTS = [
  defineSlot("right", UPPER_BODY_MEASURES),
  defineSlot("front", [HEAD_TILT_FRONT, SHOULDER_LEVEL]),
  defineSlot("left", UPPER_BODY_MEASURES),
];

const SHOULDER_SYMMETRY = defineSymmetry("acromion", "Shoulder", SHOULDER_LEVEL);
const WAIST_SYMMETRY = defineSymmetry("waist", "Waist");

export const SYMMETRY_SLOTS = [
  defineSlot("front", [
    defineSymmetry("eye", "Eye", HEAD_TILT_FRONT),
    SHOULDER_SYMMETRY,
    WAIST_SYMMETRY,
    defineSymmetry("asis", "Pelvis", PELVIS_LEVEL_FRONT),
    defineSymmetry("knee", "Knee"),
  ]),
  defineSlot("back", [
    defineSymmetry("ear", "Ear", HEAD_TILT_BACK),
    SHOULDER_SYMMETRY,
    defineSymmetry("scapula", "Shoulder blade", SCAPULA_LEVEL),
    WAIST_SYMMETRY,
    defineSymmetry("psis", "Pelvis", PELVIS_LEVEL_BACK),
  ]),
];

export const GOLDEN_RATIO_SLOTS = [defineSlot("front", [GOLDEN_RATIO])];

export const KNEE_SLOTS = [defineSlot("front", KNEE_ALIGNMENTS)];

export const BEND_SLOTS = [
  defineSlot(
    "bend",
    [BEND_ROTATION, RIB_HUMP],
    [{ name: "Rib hump", landmarks: toPairKeys("hump") }],
  ),
];

export const TRUNK_INDEX_SLOTS = [defineSlot("front", [ATSI]), defineSlot("back", [POTSI])];
