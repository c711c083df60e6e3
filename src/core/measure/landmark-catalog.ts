import type { PhotoView } from "../model/primitives";

export interface LandmarkDefinition {
  readonly name: string;
  readonly hint: string;
  readonly backHint?: string;
  readonly sideHint?: string;
}

/** Keyed by landmark key without its `_L` or `_R` suffix. */
export const LANDMARK_DEFINITIONS: Readonly<Record<string, LandmarkDefinition>> = {
  vertex: { name: "Top of head", hint: "The top of the skull, beneath the hair." },
  eye: { name: "Eye", hint: "The centre of the pupil." },
  canthus: { name: "Eye corner", hint: "The outer corner of the eye." },
  tragus: { name: "Ear (tragus)", hint: "The small flap just in front of the ear hole." },
  ear: { name: "Earlobe", hint: "The lowest tip of the earlobe." },
  C7: {
    name: "Neck base (C7)",
    hint: "The bump at the base of the neck that stays put when the head tips back.",
  },
  acromion: {
    name: "Shoulder tip",
    hint: "The bony outer edge on top of the shoulder (acromion).",
  },
  sternal_notch: { name: "Collarbone notch", hint: "The dip between the two collarbones." },
  axilla: { name: "Armpit", hint: "The top of the armpit crease." },
  scapula: { name: "Shoulder blade", hint: "The bottom tip of the shoulder blade." },
  waist: { name: "Waist", hint: "The deepest indent on this side, even if the other is higher." },
  navel: { name: "Navel", hint: "The centre of the belly button." },
  thoracic_apex: {
    name: "Upper back curve",
    hint: "The rearmost point of the upper spine. Ignore the shoulder blade.",
  },
  T12: { name: "Mid back (T12)", hint: "Follow the lowest rib round to the spine." },
  lumbar_apex: { name: "Low back hollow", hint: "The deepest point of the hollow of the back." },
  asis: { name: "Front hip bone (ASIS)", hint: "The bony point at the front of the hip crest." },
  psis: { name: "Back dimple (PSIS)", hint: "The bone under the dimple of the low back." },
  gluteal_cleft: { name: "Buttock crease", hint: "The top of the crease between the buttocks." },
  hip: { name: "Hip joint", hint: "The middle of the groin crease." },
  trochanter: {
    name: "Outer hip",
    hint: "The bump on the side of the hip that moves when the leg turns (trochanter).",
  },
  knee: {
    name: "Knee",
    hint: "The centre of the kneecap.",
    backHint: "The middle of the crease behind the knee.",
    sideHint: "The bony bump on the outside of the knee.",
  },
  calf: { name: "Calf", hint: "The middle of the leg, a third of the way from ankle to knee." },
  achilles: { name: "Heel tendon", hint: "The middle of the tendon, level with the ankle bones." },
  ankle: { name: "Ankle", hint: "Midway between the two ankle bones." },
  malleolus: { name: "Ankle bone", hint: "The centre of the outer ankle bone." },
  heel: {
    name: "Heel",
    hint: "The bottom centre of the heel.",
    sideHint: "The back of the heel, at the sole.",
  },
  toe: { name: "Toe", hint: "The tip of the second toe, at the sole." },
  floor: { name: "Floor", hint: "The ground directly below the ankles." },
  elbow: {
    name: "Elbow",
    hint: "The centre of the elbow crease.",
    sideHint: "The bony bump on the outside of the elbow.",
  },
  wrist: { name: "Wrist", hint: "Midway between the two bumps of the wrist." },
  hump: {
    name: "Rib contour",
    hint: "The highest outline of the back on this side, as far from the spine as on the other.",
  },
};

/** Expands each name to its left and right landmark keys. */
export function toPairKeys(...names: string[]): string[] {
  return names.flatMap((name) => [`${name}_L`, `${name}_R`]);
}

const SIDE_LANDMARKS = [
  ...["vertex", "canthus", "tragus", "C7", "acromion", "elbow", "wrist"],
  ...["thoracic_apex", "T12", "lumbar_apex", "psis", "asis"],
  ...["trochanter", "knee", "malleolus", "heel", "toe", "floor"],
];

/** Every landmark that a view has in any test, from head to foot. */
export const VIEW_LANDMARKS: Readonly<Record<PhotoView, readonly string[]>> = {
  front: [
    "vertex",
    ...toPairKeys("eye", "tragus", "acromion"),
    "sternal_notch",
    ...toPairKeys("axilla", "elbow", "wrist", "waist"),
    "navel",
    ...toPairKeys("asis", "hip", "knee", "ankle", "toe"),
    "floor",
  ],
  back: [
    "vertex",
    ...toPairKeys("ear"),
    "C7",
    ...toPairKeys("acromion", "axilla", "scapula", "waist", "psis"),
    "gluteal_cleft",
    ...toPairKeys("knee", "calf", "achilles", "heel"),
    "floor",
  ],
  left: SIDE_LANDMARKS,
  right: SIDE_LANDMARKS,
  bend: toPairKeys("acromion", "hump"),
  custom: [],
};

const SIDE_STICKERS = [
  ...["tragus", "C7", "acromion", "thoracic_apex", "T12", "lumbar_apex", "psis", "asis"],
  ...["trochanter", "knee", "malleolus"],
];

/** The landmarks that can carry a green marker in each standing view. */
export const VIEW_STICKERS: Readonly<Record<PhotoView, readonly string[]>> = {
  front: [
    ...toPairKeys("tragus", "acromion"),
    "sternal_notch",
    "navel",
    ...toPairKeys("asis", "knee", "ankle"),
  ],
  back: ["C7", ...toPairKeys("acromion", "scapula", "psis", "calf", "achilles", "heel")],
  left: SIDE_STICKERS,
  right: SIDE_STICKERS,
  bend: toPairKeys("acromion"),
  custom: [],
};

/** Landmarks that carry a green marker only in a test that measures them. */
export const MOTION_STICKERS = ["elbow", "wrist", ...toPairKeys("elbow", "wrist")];
